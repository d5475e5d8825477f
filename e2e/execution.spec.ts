import { getCard } from './support/library';
import { expect, getButton, getHeading, getVisibleText, openApp, test } from './support/test';
import { clickRepeatedly, startRun } from './support/training';

const THREE_STEP_TITLE = 'Greet and take an order';

test.beforeEach(async ({ page }) => {
  await openApp(page, 'sample');
  await startRun(page, THREE_STEP_TITLE);
});

test('Acceptance check 6: Execute mode', async ({ page }) => {
  for (const stepNumber of [1, 2, 3]) {
    await expect(getVisibleText(page, `Step ${stepNumber} of 3`)).toBeVisible();
    await getButton(page, 'Confirm').click();
  }

  await expect(getHeading(page, 'All done')).toBeVisible();
  await expect(getVisibleText(page, 'Duration').locator('..')).toContainText(/\d+ s/);
  await openApp(page);
  await getCard(page, THREE_STEP_TITLE).click();
  await expect(getVisibleText(page, /^Done$/)).toBeVisible();
});

test('the viewer lists a run that was left as abandoned', async ({ page }) => {
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave').click();

  await expect(getVisibleText(page, /^Abandoned$/)).toBeVisible();
});

test('another run can be started after Done', async ({ page }) => {
  await clickRepeatedly(page, 'Confirm', 3);
  await getButton(page, 'Done').click();

  await getButton(page, 'Execute').click();

  await expect(getVisibleText(page, 'Step 1 of 3')).toBeVisible();
});

test('a double tap on Confirm ticks one step', async ({ page }) => {
  await getButton(page, 'Confirm').dblclick();

  await expect(getButton(page, 'Confirm')).toBeEnabled();
  await expect(getVisibleText(page, 'Step 2 of 3')).toBeVisible();
});

test('a tap that is held from the previous step ticks nothing', async ({ page }) => {
  await getButton(page, 'Confirm').click();
  await page.mouse.down();
  await expect(getButton(page, 'Confirm')).toBeEnabled();

  await page.mouse.up();

  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, 'Steps confirmed: 1 of 3.')).toBeVisible();
});
