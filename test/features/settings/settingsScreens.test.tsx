import { act, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { updateSettings } from '../../../src/domain/settings';
import { AboutScreen } from '../../../src/features/settings/screens/AboutScreen';
import { LicensesScreen } from '../../../src/features/settings/screens/LicensesScreen';
import { SettingsScreen } from '../../../src/features/settings/screens/SettingsScreen';
import { buildLearner } from '../../fixtures/builders';
import { BlankScreen, renderScreens } from '../../support/renderScreens';

// A virtualized list updates on a timer, which would fire outside act().
jest.useFakeTimers();

const SCREENS = {
  Tabs: SettingsScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
  Backup: BlankScreen,
  Restore: BlankScreen,
  LearnerList: BlankScreen,
};

function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

test.each([
  ['Backup now', 'Backup'],
  ['Restore from file', 'Restore'],
  ['Learners', 'LearnerList'],
  ['About', 'About'],
])('%s opens the route %s', async (title, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderScreens(SCREENS);

  await user.press(getRow(title));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a phone that was never backed up says so', async () => {
  await renderScreens(SCREENS);

  expect(getRow('Backup now')).toHaveTextContent(/No backup yet/);
});

describe('after a backup late on 8 January', () => {
  const BACKUP_TIME = new Date(2026, 0, 8, 23, 50);

  async function renderSettingsAt(now: Date) {
    jest.setSystemTime(now);
    const app = await renderScreens(SCREENS);
    const lastBackupAt = BACKUP_TIME.toISOString();
    await act(() => app.store.commit((state) => updateSettings(state, { lastBackupAt })));
    return app;
  }

  test.each([
    ['the same evening', 'today', new Date(2026, 0, 8, 23, 59)],
    ['just past midnight', 'yesterday', new Date(2026, 0, 9, 0, 5)],
    ['on 11 January', '3 days ago', new Date(2026, 0, 11, 9)],
    ['four weeks later', '28 days ago', new Date(2026, 1, 5, 9)],
    ['over four weeks later', '8 Jan', new Date(2026, 1, 6, 9)],
    ['with the clock set back', '8 Jan', new Date(2026, 0, 5, 9)],
  ])('%s the row says "Last backup %s"', async (_, expectedText, now) => {
    await renderSettingsAt(now);

    expect(screen.getByText(`Last backup ${expectedText}`)).toBeVisible();
  });

  test('the day count is current on returning to Settings', async () => {
    const { navigate, goBack } = await renderSettingsAt(BACKUP_TIME);
    await navigate('LearnerList');
    jest.setSystemTime(new Date(2026, 0, 10));

    await goBack();

    expect(screen.getByText('Last backup 2 days ago')).toBeVisible();
  });
});

test('the learners are counted', async () => {
  await renderScreens(SCREENS, { learners: [buildLearner()] });

  expect(getRow('Learners')).toHaveTextContent(/1 person/);
});

test('the phone can be named', async () => {
  const { user } = await renderScreens(SCREENS);
  await user.press(getRow('Phone name'));

  await user.paste(screen.getByLabelText('Name'), ' Counter phone ');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('Counter phone')).toBeVisible();
});

test('the phone’s language is selected by default', async () => {
  const { user } = await renderScreens(SCREENS);

  await user.press(getRow('Language'));

  expect(screen.getByRole('radio', { name: /Phone’s language/ })).toBeChecked();
});

test('a language that could not be stored is reported', async () => {
  const { user, disk } = await renderScreens(SCREENS);
  disk.freeByteCount = 0;
  await user.press(getRow('Language'));

  await user.press(screen.getByRole('radio', { name: 'Español' }));

  expect(screen.getByText(/storage is full/)).toBeVisible();
});

test.each([
  ['the version in package.json', `Version ${version}`],
  ['the privacy promise', 'Our privacy promise'],
  ['that the translations are a model’s', /Spanish and Vietnamese are model-translated/],
])('About states %s', async (_, expectedText) => {
  const { navigate } = await renderScreens(SCREENS);

  await navigate('About');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a licence opens with its text', async () => {
  const { user, navigate } = await renderScreens(SCREENS);
  await navigate('About');
  await user.press(getRow('Licences'));

  await user.press(getRow('Inter'));

  expect(screen.getByText(/^Copyright 2020 The Inter Project Authors/)).toBeOnTheScreen();
});
