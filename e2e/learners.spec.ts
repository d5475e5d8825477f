import type { Page } from '@playwright/test';
import { createI18n } from '../src/shared/i18n/createI18n';
import { openLearner } from './scenes/learners';
import { expect, getButton, getVisibleText, openApp, test } from './support/test';

const { t } = createI18n('en');

function getRegisterRow(page: Page) {
  return getButton(page, /^Close the register/);
}

test('the grid has date columns on a standard phone', async ({ page }) => {
  await openApp(page, 'sample');

  await openLearner(page, t, 'Sam');

  await expect(getRegisterRow(page).getByText(/^\d+ \w+/)).toHaveCount(2);
});

test('at 200% text the dates stand under the title with their labels', async ({ page }) => {
  await openApp(page, 'sample&fontScale=2');

  await openLearner(page, t, 'Sam');

  await expect(getRegisterRow(page).getByText(/^Learned \d+ \w+/)).toBeVisible();
});

test('the grid draws only the rows near the screen', async ({ page }) => {
  await openApp(page, 'sample=300');

  await openLearner(page, t, 'Learner 1');

  await expect(getVisibleText(page, 'Clean the register 1').first()).toBeVisible();
  expect(await page.getByRole('button').count()).toBeLessThan(60);
});
