import { act, screen } from '@testing-library/react-native';
import { formatProcedureLink } from '../../../src/domain/qrPayload';
import { buildContent, createSequentialId } from '../../fixtures/builders';
import { setAppState } from '../../support/appState';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';

const FOREIGN_MESSAGE = 'Not a code from this app';
const content = buildContent();
const procedureUrl = formatProcedureLink({ procedureId: content.procedure.id });

async function openScanTab(services = createFakeServices()) {
  const { user } = await renderApp({ contents: [content] }, services);
  await user.press(screen.getByRole('tab', { name: 'Scan' }));
  return {
    ...services,
    press: (role: string, name: string) => user.press(screen.getByRole(role, { name })),
    scan: (text: string) => act(async () => services.scanner.emitCode(text)),
  };
}

jest.useFakeTimers();

test('a code that stays in view opens its procedure with one haptic pulse', async () => {
  const { scan, device } = await openScanTab();

  await scan(procedureUrl);

  expect(screen.getByRole('button', { name: 'Train' })).toBeVisible();
  expect(device.triggeredHaptics).toEqual(['success']);
});

test('the same code opens again after Back', async () => {
  const { scan, press } = await openScanTab();
  await scan(procedureUrl);
  await press('button', 'Back');

  await scan(procedureUrl);

  expect(screen.getByRole('button', { name: 'Train' })).toBeVisible();
});

test.each([
  ['a foreign code', 'https://example.com', FOREIGN_MESSAGE],
  [
    'a missing procedure',
    formatProcedureLink({ procedureId: createSequentialId() }),
    'This procedure is not on this phone — ask the owner to share it',
  ],
  ['a newer pair code', '{"t":"pair","version":2}', /Update the app/],
])('%s shows its message', async (_, text, expectedMessage) => {
  const { scan } = await openScanTab();

  await scan(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('foreign codes that stay in view pulse once each', async () => {
  const { scan, device } = await openScanTab();

  for (const text of ['first', 'second', 'first', 'second']) {
    await scan(text);
  }

  expect(device.triggeredHaptics).toEqual(['warning', 'warning']);
});

test('a valid code opens while the message of a foreign one shows', async () => {
  const { scan } = await openScanTab();
  await scan('foreign');

  await scan(procedureUrl);

  expect(screen.getByRole('button', { name: 'Train' })).toBeVisible();
});

test('Close removes the message', async () => {
  const { scan, press } = await openScanTab();
  await scan('foreign');

  await press('button', 'Close');

  expect(screen.queryByText(FOREIGN_MESSAGE)).toBeNull();
});

test('the message is gone after a visit to another tab', async () => {
  const { scan, press } = await openScanTab();
  await scan('foreign');

  await press('tab', 'Library');
  await press('tab', 'Scan');

  expect(screen.queryByText(FOREIGN_MESSAGE)).toBeNull();
});

test('the torch button switches the torch on', async () => {
  const { press, scanner } = await openScanTab();

  await press('switch', 'Flashlight');

  expect(scanner.viewProps?.isTorchOn).toBe(true);
});

test('a camera without a torch has no torch button', async () => {
  const services = createFakeServices();
  services.scanner.device = { hasTorch: false };

  await openScanTab(services);

  expect(screen.queryByRole('switch', { name: 'Flashlight' })).toBeNull();
});

test('leaving the tab stops the camera and the torch', async () => {
  const { press, scanner } = await openScanTab();
  await press('switch', 'Flashlight');

  await press('tab', 'Library');

  expect(scanner.viewProps).toMatchObject({ isActive: false, isTorchOn: false });
});

test('the camera stops while the app is in the background', async () => {
  const { scanner } = await openScanTab();

  await setAppState('background');

  expect(scanner.viewProps?.isActive).toBe(false);
});

test('a phone without a camera says so', async () => {
  const services = createFakeServices();
  services.scanner.device = null;

  await openScanTab(services);

  expect(screen.getByRole('heading', { name: 'No camera found' })).toBeVisible();
});

test('Try again restarts a camera that failed', async () => {
  const { press, scanner } = await openScanTab();
  act(() => scanner.emitError());

  await press('button', 'Try again');

  expect(scanner.viewProps?.isActive).toBe(true);
});

describe('with the camera denied', () => {
  function openDeniedScanTab() {
    const services = createFakeServices();
    services.permissions.deniedNames.add('camera');
    return openScanTab(services);
  }

  test('the camera is not mounted', async () => {
    const { scanner } = await openDeniedScanTab();

    expect(scanner.viewProps).toBeNull();
  });

  test('the settings button opens the system settings', async () => {
    const { press, permissions } = await openDeniedScanTab();

    await press('button', 'Open settings');

    expect(permissions.openSettingsCallCount).toBe(1);
  });

  test('scanning starts on return from the settings', async () => {
    const { permissions, scanner } = await openDeniedScanTab();
    await setAppState('background');
    permissions.deniedNames.clear();

    await setAppState('active');

    expect(scanner.viewProps?.isActive).toBe(true);
  });
});
