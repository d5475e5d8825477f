import { screen } from '@testing-library/react-native';
import { SCHEMA_VERSION } from '../../src/data/migrations';
import { DATABASE_PATH } from '../fakes/SqlJsDatabase';
import { createFakeServices } from '../support/createFakeServices';
import { renderApp } from '../support/renderApp';

async function createNewerPhone() {
  const services = createFakeServices();
  const connection = await services.database.open();
  await connection.executeBatch([{ sql: `PRAGMA user_version = ${SCHEMA_VERSION + 1}` }]);
  connection.close();
  return services;
}

async function createDamagedPhone() {
  const services = createFakeServices();
  await services.fileStore.setFile(DATABASE_PATH, new Uint8Array(4096).fill(1));
  return services;
}

test('a fresh install opens on the Library tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('a fresh install stores no sample data', async () => {
  const { readRecords } = await renderApp();

  expect(await readRecords()).toMatchObject({ procedures: [], categories: [], learners: [] });
});

test('a database from a newer version asks for an update', async () => {
  await renderApp(undefined, await createNewerPhone());

  expect(screen.getByRole('heading', { name: 'Update Shopstep' })).toBeVisible();
});

test('a damaged database says that it could not be opened', async () => {
  await renderApp(undefined, await createDamagedPhone());

  expect(screen.getByText('Your procedures could not be opened')).toBeVisible();
});

test.each([
  ['newer', createNewerPhone],
  ['damaged', createDamagedPhone],
])('a %s database is left untouched', async (_, createPhone) => {
  const services = await createPhone();
  const expectedBytes = services.fileStore.getFile(DATABASE_PATH).slice();

  await renderApp(undefined, services);

  expect(services.fileStore.getFile(DATABASE_PATH)).toEqual(expectedBytes);
});

test('a first launch on a full disk starts after space is freed', async () => {
  const services = createFakeServices();
  services.fileStore.disk.freeByteCount = 0;
  const { user } = await renderApp(undefined, services);
  services.fileStore.disk.freeByteCount = 1e9;

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a launch removes the partial copy of a picked document', async () => {
  const services = createFakeServices();
  services.documentPicker.hasPartialCopy = true;

  await renderApp(undefined, services);

  expect(services.documentPicker.hasPartialCopy).toBe(false);
});
