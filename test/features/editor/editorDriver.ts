import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContent, type ContentFields, type ShopFixture } from '../../fixtures/builders';
import { renderApp } from '../../support/renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Lets the commits that an event started settle, without running the debounce timer. */
export function flushCommits() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushCommits();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

/** Changes the text and leaves the field focused, with the save still pending. */
export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function typeAndBlur(label: string, text: string) {
  typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur', {});
  await flushCommits();
}

export async function openNewProcedure() {
  const app = await renderApp();
  await pressButtons('New blank');
  return app;
}

/** Stores "Close the register" with `fields`, and opens its editor from its viewer. */
export async function openProcedure(fields: ContentFields = {}, fixture: ShopFixture = {}) {
  const content = buildContent(fields);
  const app = await renderApp({ ...fixture, contents: [content, ...(fixture.contents ?? [])] });
  await pressButtons(/^Close the register/, 'Edit');
  return { ...app, content };
}

/** With the clock stopped, a stored change cannot be the debounce's doing. */
export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}
