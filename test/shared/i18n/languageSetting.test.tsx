import { screen, type UserEventInstance } from '@testing-library/react-native';
import { createDefaultSettings } from '../../../src/domain/settings';
import { createSequentialId, FIXTURE_TIME } from '../../fixtures/builders';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';

function buildSettingsFixture(fields: object) {
  return { settings: [{ ...createDefaultSettings(createSequentialId()), ...fields }] };
}

async function selectVietnamese(user: UserEventInstance) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(screen.getByRole('button', { name: /^Language/ }));
  await user.press(screen.getByRole('radio', { name: 'Tiếng Việt' }));
}

test('a fresh install is in the phone’s language', async () => {
  const services = createFakeServices();
  services.device.languageTags = ['es-MX'];

  await renderApp(undefined, services);

  expect(await screen.findByRole('tab', { name: 'Biblioteca' })).toBeVisible();
});

test('a change of language applies at once', async () => {
  const { user } = await renderApp();

  await selectVietnamese(user);

  expect(await screen.findByRole('tab', { name: 'Thư viện' })).toBeVisible();
});

test('dates on screen follow a change of language', async () => {
  const { user } = await renderApp(buildSettingsFixture({ lastBackupAt: FIXTURE_TIME }));

  await selectVietnamese(user);

  expect(await screen.findByText(/8 thg 1/)).toBeVisible();
});

test('a stored language applies at launch', async () => {
  await renderApp(buildSettingsFixture({ language: 'vi' }));

  expect(screen.getByRole('tab', { name: 'Thư viện' })).toBeVisible();
});

test('choosing the phone’s language undoes a choice', async () => {
  const { user } = await renderApp(buildSettingsFixture({ language: 'es' }));
  await user.press(screen.getByRole('tab', { name: 'Ajustes' }));
  await user.press(screen.getByRole('button', { name: /^Idioma/ }));

  await user.press(screen.getByRole('radio', { name: /Idioma del teléfono/ }));

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeVisible();
});
