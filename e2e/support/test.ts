import { test as baseTest, expect, type Page } from '@playwright/test';

const LOCAL_URL_PATTERN = /^(blob:|data:|about:|(http|ws):\/\/localhost[:/])/;

/** Fails a test in which any page logs an error or makes a request beyond localhost. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const violations: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') {
        violations.push(`console error: ${message.text()}`);
      }
    });
    context.on('weberror', (webError) => violations.push(`uncaught: ${webError.error().stack}`));
    context.on('request', (request) => {
      if (!LOCAL_URL_PATTERN.test(request.url())) {
        violations.push(`request beyond localhost: ${request.url()}`);
      }
    });
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export { expect };

/** Opens the preview with the URL options in `query`, such as "sample&disk=full". */
export async function openApp(page: Page, query = '') {
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** A string must equal the whole accessible name; a pattern may match part of it. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Leaves out covered screens, and the invisible copy that sizes a text input. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'));
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}
