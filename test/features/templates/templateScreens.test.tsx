import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContent } from '../../fixtures/builders';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';

// The list and the tab bar update on timers, which must not fire between a test's steps.
jest.useFakeTimers();

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function openPreview() {
  const app = await renderApp({});
  await app.user.press(getButton('Templates'));
  await app.user.press(getButton(/^Bakery/));
  await app.user.press(getButton(/^Preheat and load the oven/));
  return app;
}

test('the preview shows each note in a warning block', async () => {
  await openPreview();

  expect(screen.getByRole('note', { name: /Use only dry oven mitts/ })).toBeVisible();
});

test('previewing stores nothing', async () => {
  const { readRecords } = await openPreview();

  expect(await readRecords()).toMatchObject({ procedures: [], categories: [] });
});

test('a double tap on Use makes one copy', async () => {
  const { readRecords } = await openPreview();
  const button = getButton('Use');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect((await readRecords()).procedures).toHaveLength(1);
});

test('Back from the editor of a copy leads to the Library', async () => {
  const { user } = await openPreview();
  await user.press(getButton('Use'));
  await screen.findByRole('heading', { name: 'Edit procedure' });

  await user.press(getButton('Back'));

  expect(await screen.findByRole('button', { name: 'Bakery, 1 procedure' })).toBeVisible();
});

test('Use on a full disk says so and stays on the preview', async () => {
  const { user, services } = await openPreview();
  services.fileStore.disk.freeByteCount = 0;

  await user.press(getButton('Use'));

  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(getButton('Use')).toBeEnabled();
});

test('Use copies the template in the language of the app', async () => {
  const services = createFakeServices();
  services.device.languageTags = ['es-MX'];
  const { user, readRecords } = await renderApp({}, services);
  await user.press(await screen.findByRole('button', { name: 'Plantillas' }));
  await user.press(getButton(/^Panadería/));
  await user.press(getButton(/^Precalentar/));

  await user.press(getButton('Usar'));

  expect(await readRecords()).toMatchObject({
    categories: [{ name: 'Panadería' }],
    procedures: [{ title: expect.stringMatching(/^Precalentar/) }],
  });
});

test('the list marks a template that has been used', async () => {
  const { user } = await renderApp({
    contents: [buildContent({ templateKey: 'bakery.mixBreadDough' })],
  });
  await user.press(getButton('Add'));
  await user.press(getButton('From template'));

  await user.press(getButton(/^Bakery/));

  expect(getButton(/In your Library/)).toHaveTextContent(/Mix bread dough/);
});
