import { act, screen } from '@testing-library/react-native';
import { formatProcedureLink } from '../../src/domain/qrPayload';
import { buildContent, createSequentialId } from '../fixtures/builders';
import { createFakeServices } from '../support/createFakeServices';
import { renderApp } from '../support/renderApp';

const register = buildContent({ steps: [{}, {}] });
const fridge = buildContent({ title: 'Check the fridge', steps: [{ title: 'Read the dial' }] });
const registerUrl = formatProcedureLink({ procedureId: register.procedure.id });
const fridgeUrl = formatProcedureLink({ procedureId: fridge.procedure.id });

async function launchApp(initialUrl: string | null = null) {
  const services = createFakeServices();
  services.incomingLinks.initialUrl = initialUrl;
  const { user, readRecords } = await renderApp({ contents: [register, fridge] }, services);
  return {
    readRecords,
    press: async (role: string, name: string) =>
      user.press(await screen.findByRole(role, { name })),
    sendLink: (url: string) => act(async () => services.incomingLinks.emitUrl(url)),
  };
}

jest.useFakeTimers();

test('a link that launches the app opens its procedure', async () => {
  await launchApp(fridgeUrl);

  expect(await screen.findByText('Read the dial')).toBeVisible();
});

test('Back from a launch link leads to the Library', async () => {
  const { press } = await launchApp(fridgeUrl);

  await press('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('a link opens its procedure in the running app', async () => {
  const { sendLink } = await launchApp();

  await sendLink(fridgeUrl);

  expect(screen.getByText('Read the dial')).toBeVisible();
});

test('Back from a link that arrived on another tab leads to the Library', async () => {
  const { press, sendLink } = await launchApp();
  await press('tab', 'Settings');
  await sendLink(fridgeUrl);

  await press('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('a second link replaces the procedure of the first', async () => {
  const { press, sendLink } = await launchApp();
  await sendLink(registerUrl);
  await sendLink(fridgeUrl);

  await press('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('a link closes the open sheet', async () => {
  const { press, sendLink } = await launchApp();
  await press('button', 'Add');

  await sendLink(fridgeUrl);

  expect(screen.queryByRole('button', { name: /New category/ })).toBeNull();
});

test('a link to a missing procedure says so', async () => {
  await launchApp(formatProcedureLink({ procedureId: createSequentialId() }));

  expect(await screen.findByText(/not on this phone — ask the owner/)).toBeVisible();
});

test('a malformed link says that it is foreign', async () => {
  const { sendLink } = await launchApp();

  await sendLink('procapp://settings');

  expect(screen.getByText('Not a code from this app')).toBeVisible();
});

test('Back from a link that arrived during a run returns to that run', async () => {
  const { press, sendLink, readRecords } = await launchApp(registerUrl);
  await press('button', 'Execute');
  await sendLink(fridgeUrl);

  await press('button', 'Back');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeVisible();
  expect((await readRecords()).executionRuns).toMatchObject([{ state: 'running' }]);
});

test('a link that arrives at the prompt to leave a run keeps that run', async () => {
  const { press, sendLink } = await launchApp(registerUrl);
  await press('button', 'Execute');
  await press('button', 'Close');
  await sendLink(fridgeUrl);

  await press('button', 'Back');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeVisible();
});

test('a link that arrives before the app has started opens afterwards', async () => {
  const services = createFakeServices();
  services.fileStore.disk.freeByteCount = 0;
  const { user } = await renderApp(undefined, services);
  act(() => services.incomingLinks.emitUrl(fridgeUrl));
  services.fileStore.disk.freeByteCount = 1e9;

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/not on this phone/)).toBeVisible();
});
