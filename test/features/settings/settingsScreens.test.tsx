import { act, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { updateSettings } from '../../../src/domain/settings';
import { AboutScreen } from '../../../src/features/settings/screens/AboutScreen';
import { LicensesScreen } from '../../../src/features/settings/screens/LicensesScreen';
import { SettingsScreen } from '../../../src/features/settings/screens/SettingsScreen';
import { buildLearner, FIXTURE_TIME } from '../../fixtures/builders';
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

test('the date of the last backup is shown', async () => {
  const { store } = await renderScreens(SCREENS);

  await act(() => store.commit((state) => updateSettings(state, { lastBackupAt: FIXTURE_TIME })));

  expect(getRow('Backup now')).toHaveTextContent(/Last backup 8 Jan/);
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
