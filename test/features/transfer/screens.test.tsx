import { screen, waitFor } from '@testing-library/react-native';
import { buildContent, buildLearner, type ShopFixture } from '../../fixtures/builders';
import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

const register = buildContent({ steps: [{ mediaItems: [{ bytes: 2_000_000 }] }] });
const fridge = buildContent({
  title: 'Check the fridge',
  steps: [{ mediaItems: [{ bytes: 1_000_000 }] }],
});

async function openShareScreen(fixture: ShopFixture = { contents: [register, fridge] }) {
  const app = await renderApp(fixture);
  await app.user.press(screen.getByRole('button', { name: 'Share' }));
  await screen.findByRole('checkbox', { name: /^Select all/ });
  return app;
}

async function showPairCode() {
  const app = await openShareScreen();
  await app.user.press(screen.getByRole('checkbox', { name: /^Select all/ }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Show code' })).toBeEnabled());
  await app.user.press(screen.getByRole('button', { name: 'Show code' }));
  await screen.findByRole('img', { name: 'Pair code' });
  return app;
}

test('a draft is not offered, and the screen says why', async () => {
  await openShareScreen({ contents: [register, buildContent({ title: 'Unwritten', steps: [] })] });

  expect(screen.queryByRole('checkbox', { name: /^Unwritten/ })).toBeNull();
  expect(screen.getByText('1 draft is not listed. It needs a title and a step.')).toBeVisible();
});

test('Show code is disabled with a reason until a procedure is ticked', async () => {
  await openShareScreen();

  expect(screen.getByRole('button', { name: 'Show code' })).toBeDisabled();
  expect(screen.getByText('Tick at least one procedure.')).toBeVisible();
});

test('Select all shows the total size, which leaves out media that is switched off', async () => {
  const { user } = await openShareScreen();
  expect(screen.getByText('2 procedures · 3 MB')).toBeVisible();

  await user.press(screen.getByRole('switch', { name: 'Include media' }));

  expect(screen.queryByText('2 procedures · 3 MB')).toBeNull();
});

test('learner progress is off by default', async () => {
  await openShareScreen({ contents: [register], learners: [buildLearner()] });

  expect(screen.getByRole('switch', { name: 'Include learner progress' })).not.toBeChecked();
});

test('the screen stays awake while the pair code shows', async () => {
  const { services } = await showPairCode();

  expect(services.device.wakeLockCount).toBe(1);
});

test('leaving Share closes the port and lets the screen sleep', async () => {
  const { services, user } = await showPairCode();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(services.sockets.handlersByPort.size).toBe(0);
  expect(services.device.wakeLockCount).toBe(0);
});
