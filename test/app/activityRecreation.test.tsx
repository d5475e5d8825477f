import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { useStartup } from '../../src/app/useStartup';
import type { ShopStore } from '../../src/data/ShopStore';
import { ServicesContext } from '../../src/shared/contexts';
import { buildLearner } from '../fixtures/builders';
import { createFakeServices } from '../support/createFakeServices';

async function mountStartup(services: ReturnType<typeof createFakeServices>) {
  const { result, unmount } = renderHook(useStartup, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(result.current.startup.status).toBe('ready'));
  const { store } = result.current.startup as { store: ShopStore };
  return { store, unmount };
}

test('the app starts again when it is unmounted during startup', async () => {
  const services = createFakeServices();
  const open = services.database.open.bind(services.database);
  const firstOpen = new Promise<void>((resolve) => {
    jest.spyOn(services.database, 'open').mockImplementationOnce(() => open().finally(resolve));
  });
  const { unmount } = render(<App services={services} />);
  await firstOpen;
  unmount();

  render(<App services={services} />);

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a commit that is queued at unmount is stored before the next startup', async () => {
  const services = createFakeServices();
  const learners = [buildLearner()];
  const firstMount = await mountStartup(services);
  void firstMount.store.commit(() => ({ put: { learners } }));
  firstMount.unmount();

  const { store } = await mountStartup(services);

  expect(store.getState().learners).toEqual(learners);
});
