import type { Locator, Page } from '@playwright/test';
import { getCard } from './support/library';
import { waitForStableLayout } from './support/scene';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  openApp,
  test,
} from './support/test';

const NOTE = 'Lock the front door first.';

async function openSampleEditor(page: Page) {
  await getCard(page, 'Close the register').click();
  await getButton(page, 'Edit').click();
}

/** The rows of steps and questions that are on screen, in order. */
function getRows(page: Page) {
  return getButton(page, /^\d+ /);
}

async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragElement(page: Page, source: Locator, target: Locator) {
  await source.hover();
  await waitForStableLayout(page);
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await page.mouse.down();
  await expect(page.getByTestId('drag-list').last()).toHaveCSS('overflow-y', 'hidden');
  await page.mouse.move(start.x, end.y, { steps: 30 });
  await waitForStableLayout(page);
  await page.mouse.up();
}

function dragRow(page: Page, row: Locator, target: Locator) {
  return dragElement(page, row.locator('..').getByTestId('drag-handle'), target);
}

test('Acceptance check 2: Create a procedure', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'New blank').click();
  await getField(page, 'Title').fill('Close the register');
  await getButton(page, 'Add step').click();
  await getHeading(page, 'Step 1 of 1').waitFor();
  await getField(page, 'Title').fill('Print the report');
  await getButton(page, 'Add next step').click();
  await getHeading(page, 'Step 2 of 2').waitFor();
  await getField(page, 'Title').fill('Count the drawer');
  await page.getByRole('switch', { name: 'Highlight a note' }).click();
  await getField(page, 'Important note').fill(NOTE);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Done').click();
  await getHeading(page, 'New procedure').waitFor();
  await getButton(page, 'Back').click();

  const card = getCard(page, 'Close the register');
  await expect(card).toContainText('2 steps');
  await card.click();
  await expect(page.getByRole('note')).toContainText(NOTE);
  const photo = getButton(page, 'Photo 1').locator('img').last();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('ten steps are written without leaving the step editor', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New blank').click();
  await getButton(page, 'Add step').click();

  for (let stepNumber = 1; stepNumber <= 10; stepNumber++) {
    await getHeading(page, `Step ${stepNumber} of ${stepNumber}`).waitFor();
    await page.keyboard.type(`Task ${stepNumber}`);
    await getButton(page, 'Add next step').click();
  }
  await getHeading(page, 'Step 11 of 11').waitFor();
  await getButton(page, 'Done').click();

  await expect(getRows(page)).toContainText(
    Array.from({ length: 10 }, (_, index) => `Task ${index + 1}`),
  );
  await expect(getHeading(page, 'Steps · 10')).toBeVisible();
});

test('text typed just before Back is there after a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New blank').click();

  await getField(page, 'Title').pressSequentially('Open the shop');
  await getButton(page, 'Back').click();
  await getCard(page, 'Open the shop').waitFor();
  await openApp(page);

  await expect(getCard(page, 'Open the shop')).toBeVisible();
});

test('Return in the title moves on to the next field', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New blank').click();

  await getField(page, 'Title').press('Enter');

  await expect(getField(page, 'Description')).toBeFocused();
});

test('switching the note on lets the author type into the block at once', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New blank').click();
  await getButton(page, 'Add step').click();

  await page.getByRole('switch', { name: 'Highlight a note' }).click();

  await expect(getField(page, 'Important note')).toBeFocused();
});

test('the focused field and the main button stay in view when the screen shrinks', async ({
  page,
}) => {
  await openApp(page, 'sample');
  await openSampleEditor(page);
  await getButton(page, /Count the drawer/).click();
  await getField(page, 'Important note').click();

  // A keyboard takes the same height from the screen.
  await page.setViewportSize({ width: 390, height: 360 });

  await expect(getField(page, 'Important note')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Add next step')).toBeInViewport({ ratio: 1 });
});

test('the focused description stays in view when the screen shrinks', async ({ page }) => {
  await openApp(page, 'sample');
  await openSampleEditor(page);
  await getField(page, 'Description').fill('Every night.\n'.repeat(5));

  await page.setViewportSize({ width: 390, height: 320 });

  await expect(getField(page, 'Description')).toBeInViewport({ ratio: 1 });
});

test.describe('dragging', () => {
  test.use({ viewport: { width: 390, height: 1200 } });

  test.beforeEach(async ({ page }) => {
    await openApp(page, 'sample');
    await openSampleEditor(page);
  });

  test('a dragged step keeps its position after a restart', async ({ page }) => {
    await dragRow(page, getButton(page, /Print the day/), getButton(page, /Fill in the slip/));
    await getButton(page, /^3 Print the day/).waitFor();
    await getVisibleText(page, 'Saved').waitFor();

    await openApp(page, 'sample');
    await openSampleEditor(page);

    await expect(getButton(page, /^3 Print the day/)).toBeVisible();
  });

  test('a long press on a step drags it without its handle', async ({ page }) => {
    await dragElement(page, getButton(page, /Print the day/), getButton(page, /Fill in the slip/));

    await expect(getButton(page, /^3 Print the day/)).toBeVisible();
  });

  test('a step dropped among the questions becomes the last step', async ({ page }) => {
    await dragRow(page, getButton(page, /Drop it in the safe/), getButton(page, /What do you do/));

    await expect(getRows(page).nth(4)).toHaveAccessibleName(/^5 Drop it in the safe/);
  });

  test('a dragged question changes the order of the quiz', async ({ page }) => {
    await dragRow(page, getButton(page, /How much float/), getButton(page, /What do you do/));

    await expect(getButton(page, /^1 How much float/)).toBeVisible();
  });
});
