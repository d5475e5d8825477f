import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { parseSections } from './backupFrames';
import { buildSmallShop } from './backupSupport';
import {
  findEnabledButton,
  findHeading,
  openSettingsRow,
  pressButton,
  stallHashing,
} from './screenSupport';

async function openBackupScreen(fixture: Parameters<typeof renderApp>[0] = buildSmallShop()) {
  const app = await renderApp(fixture);
  await openSettingsRow(app.user, /Backup now/);
  const readLastBackupAt = async () => (await app.readRecords()).settings[0]?.lastBackupAt;
  return { ...app, readLastBackupAt };
}

async function startStalledBackup() {
  const app = await openBackupScreen();
  stallHashing(app.services);
  await pressButton(app.user, 'Save to a folder');
  await findHeading('Making your backup');
  return app;
}

test('an empty shop has nothing to back up', async () => {
  await openBackupScreen({});

  expect(await findHeading('Nothing to back up yet')).toBeVisible();
});

test('the screen says where to keep the file and what it reveals', async () => {
  await openBackupScreen();

  expect(screen.getByText('Keep the file off this phone')).toBeVisible();
  expect(screen.getByText('It holds staff names and scores')).toBeVisible();
});

test('a saved backup stores the time of its snapshot as the last backup', async () => {
  const { user, services, readLastBackupAt } = await openBackupScreen();

  await pressButton(user, 'Save to a folder');
  await findHeading('Backup saved');

  const [header] = parseSections(services.documentPicker.savedFiles[0]!.bytes);
  expect(await readLastBackupAt()).toBe(header?.frame.createdAt);
});

test('a shared backup is called sent, not saved', async () => {
  const { user } = await openBackupScreen();

  await pressButton(user, 'Send to another app');

  expect(await screen.findByText(/sent to the app you chose/)).toBeVisible();
});

test.each([
  ['cancelled', 'Cancelled. No backup was saved.'],
  ['failed', 'The backup was not saved'],
] as const)('a %s save leaves the last backup as it was', async (saveOutcome, expectedText) => {
  const { user, services, readLastBackupAt } = await openBackupScreen();
  services.documentPicker.saveOutcome = saveOutcome;

  await pressButton(user, 'Save to a folder');
  await screen.findByText(expectedText);

  expect(await readLastBackupAt()).toBeNull();
});

test('a full disk has its own message', async () => {
  const { user, services } = await openBackupScreen();
  services.fileStore.disk.freeByteCount = 0;

  await pressButton(user, 'Save to a folder');

  expect(await findHeading('Not enough space')).toBeVisible();
});

test('a double tap makes one backup', async () => {
  const { services } = await openBackupScreen();
  const button = await findEnabledButton('Save to a folder');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await findHeading('Backup saved');

  expect(services.documentPicker.savedFiles).toHaveLength(1);
});

test('the display stays awake during a backup', async () => {
  const { services } = await startStalledBackup();

  expect(services.device.wakeLockCount).toBe(1);
});

test('Cancel returns to the start and releases the wake lock', async () => {
  const { user, services } = await startStalledBackup();

  await pressButton(user, 'Cancel');

  expect(screen.getByRole('button', { name: 'Save to a folder' })).toBeVisible();
  expect(services.device.wakeLockCount).toBe(0);
});

test('Back during a backup leaves only after a confirmation', async () => {
  const { user } = await startStalledBackup();

  await pressButton(user, 'Back');
  await findHeading('Stop the backup?');
  await pressButton(user, 'Stop');

  await waitFor(() => expect(screen.queryByText('Making your backup')).toBeNull());
});

describe('the Library reminder', () => {
  test('opens the Backup screen, and is gone after a backup', async () => {
    const { user } = await renderApp(buildSmallShop());

    await pressButton(user, /Make a backup/);
    await pressButton(user, 'Save to a folder');
    await pressButton(user, 'Done');

    await findHeading('Library');
    expect(screen.queryByText('Make a backup')).toBeNull();
  });

  test('can be dismissed', async () => {
    const { user } = await renderApp(buildSmallShop());

    await pressButton(user, 'Remind me in a week');

    await waitFor(() => expect(screen.queryByText('Make a backup')).toBeNull());
  });
});
