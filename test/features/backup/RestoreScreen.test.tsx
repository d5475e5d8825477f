import { screen, waitFor } from '@testing-library/react-native';
import { DATABASE_PATH } from '../../fakes/SqlJsDatabase';
import { buildContent, type ShopFixture } from '../../fixtures/builders';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { parseSections, serializeSections } from './backupFrames';
import { buildSmallShop, createBackupBytes, listTemporaryFiles } from './backupSupport';
import { findHeading, openSettingsRow, pressButton, stallHashing } from './screenSupport';

const phoneShop = {
  contents: ['Mop the floor', 'Wash hands'].map((title) => buildContent({ title })),
};
const backupShop = buildSmallShop('Close the register');

async function openRestoreScreen(bytes: Uint8Array | null, fixture: ShopFixture = phoneShop) {
  const app = await renderApp(fixture);
  app.services.documentPicker.fileToPick = bytes && { name: 'shop.procbackup', bytes };
  await openSettingsRow(app.user, /Restore from file/);
  const readTitles = async () =>
    (await app.readRecords()).procedures.map(({ title }) => title).sort();
  return { ...app, readTitles };
}

async function chooseBackup(bytes?: Uint8Array, fixture?: ShopFixture) {
  const app = await openRestoreScreen(bytes ?? (await createBackupBytes(backupShop)), fixture);
  await pressButton(app.user, 'Choose a file');
  return app;
}

test('a cancelled file dialog stays at the start', async () => {
  const { user } = await openRestoreScreen(null);

  await pressButton(user, 'Choose a file');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled());
});

test('a checked backup shows its date and its contents beside those of the phone', async () => {
  await chooseBackup();

  expect(await screen.findByText(/^Backup from /)).toBeVisible();
  expect(screen.getByLabelText('Procedures. Backup: 1, This phone: 2')).toBeVisible();
});

test('Replace all changes nothing before it is confirmed', async () => {
  const { user, readTitles } = await chooseBackup();

  await pressButton(user, 'Replace all');
  await findHeading('Replace everything on this phone?');

  expect(await readTitles()).toEqual(['Mop the floor', 'Wash hands']);
});

test('a confirmed Replace all leaves only the backup', async () => {
  const { user, readTitles } = await chooseBackup();

  await pressButton(user, 'Replace all');
  await user.press(screen.getAllByRole('button', { name: 'Replace all' }).at(-1)!);
  await findHeading('Backup restored');
  await waitFor(() =>
    expect(screen.queryByText(/^Replace everything/, { hidden: true })).toBeNull(),
  );

  expect(await readTitles()).toEqual(['Close the register']);
});

test('Merge without a conflict adds the backup at once', async () => {
  const { user, readTitles } = await chooseBackup();

  await pressButton(user, 'Merge');
  await findHeading('Backup restored');

  expect(await readTitles()).toEqual(['Close the register', 'Mop the floor', 'Wash hands']);
});

test('Merge applies the answer to a conflict', async () => {
  const content = buildContent({ title: 'Mine' });
  const procedure = { ...content.procedure, title: 'Theirs', revision: 2 };
  const bytes = await createBackupBytes({ contents: [{ ...content, procedure }] });
  const { user, readTitles } = await chooseBackup(bytes, { contents: [content] });

  await pressButton(user, 'Merge');
  await user.press(await screen.findByText('Keep both'));
  await pressButton(user, 'Merge');
  await findHeading('Backup restored');

  expect(await readTitles()).toEqual(['Mine', 'Theirs (copy)']);
});

test('the result counts the missing files', async () => {
  const sections = parseSections(await createBackupBytes(backupShop));
  const { user } = await chooseBackup(
    serializeSections(sections.filter(({ frame }) => frame.type !== 'media')),
  );

  await pressButton(user, 'Merge');

  expect(await screen.findByText('Attachments without a file')).toBeVisible();
  expect(screen.getByText('2')).toBeVisible();
});

test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  ['This file is damaged', (bytes) => bytes.subarray(0, -1)],
  ['This is not a Shopstep backup', () => Buffer.from('Opening hours')],
  [
    'This backup needs a newer Shopstep',
    () => serializeSections([{ frame: { type: 'header', format: 'procbackup', version: 2 } }]),
  ],
])('a refused file says "%s"', async (expectedTitle, changeBytes) => {
  await chooseBackup(changeBytes(await createBackupBytes(backupShop)));

  expect(await findHeading(expectedTitle)).toBeVisible();
});

test('a disk that fills before the commit says that space is short', async () => {
  const { user, services } = await chooseBackup();
  await screen.findByText(/^Backup from /);
  services.fileStore.disk.freeByteCount = 0;

  await pressButton(user, 'Merge');

  expect(await findHeading('Not enough space')).toBeVisible();
});

test('Back during the check asks first', async () => {
  const { user, services } = await openRestoreScreen(await createBackupBytes(backupShop));
  stallHashing(services);
  await pressButton(user, 'Choose a file');
  await findHeading('Checking the backup');

  await pressButton(user, 'Back');

  expect(await findHeading('Stop restoring?')).toBeOnTheScreen();
});

test('Back is refused while the backup is being stored', async () => {
  const { user, services } = await chooseBackup();
  await screen.findByText(/^Backup from /);
  jest.spyOn(services.fileStore, 'move').mockReturnValue(new Promise(() => {}));
  await pressButton(user, 'Merge');

  await pressButton(user, 'Back');

  expect(await screen.findByText('Almost done. Wait a moment.')).toBeVisible();
});

test('leaving without a choice removes the staged files', async () => {
  const { user, services } = await chooseBackup();
  await screen.findByText(/^Backup from /);

  await pressButton(user, 'Back');

  await waitFor(() => expect(listTemporaryFiles(services.fileStore)).toEqual([]));
});

describe('with an unreadable database', () => {
  async function chooseFileAtStartup(bytes: Uint8Array) {
    const services = createFakeServices();
    await services.fileStore.setFile(DATABASE_PATH, new Uint8Array(4096).fill(1));
    services.documentPicker.fileToPick = { name: 'shop.procbackup', bytes };
    const app = await renderApp(undefined, services);
    await pressButton(app.user, 'Restore from file');
    await pressButton(app.user, 'Choose a file');
    return app;
  }

  test('a damaged backup sets nothing aside', async () => {
    const bytes = await createBackupBytes(backupShop);

    const { services } = await chooseFileAtStartup(bytes.subarray(0, -1));
    await findHeading('This file is damaged');

    expect([...services.fileStore.bytesByPath.keys()]).toEqual([DATABASE_PATH]);
  });

  test('a valid backup starts the app on its procedures', async () => {
    const { user } = await chooseFileAtStartup(await createBackupBytes(backupShop));

    await pressButton(user, 'Restore this backup');
    await pressButton(user, 'Open the Library');

    expect(await screen.findByText('Close the register')).toBeVisible();
  });
});
