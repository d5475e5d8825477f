import type { Page } from '@playwright/test';
import { dragCardBelow, getCard, getCategoryHeader, liftCard } from './support/library';
import { waitForStableLayout } from './support/scene';
import { expect, getButton, getField, getHeading, openApp, test } from './support/test';

function getCards(page: Page) {
  return getButton(page, /\d steps?/);
}

async function dropCardBelow(page: Page, title: string, row: ReturnType<typeof getButton>) {
  const card = getCard(page, title);
  await liftCard(page, card);
  await dragCardBelow(page, card, row);
  await page.mouse.up();
  await expect(page.getByTestId('drag-list')).toHaveCSS('overflow-y', 'auto');
}

test('Acceptance check 1: Empty start', async ({ page }) => {
  await openApp(page);

  await expect(getHeading(page, 'No procedures yet')).toBeVisible();
  await expect(getButton(page, 'New blank')).toBeVisible();
  await expect(getButton(page, 'Templates')).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
});

test('Acceptance check 4: Drag between categories', async ({ page }) => {
  await openApp(page, 'sample');

  await dropCardBelow(page, 'Close the register', getCard(page, 'Take a delivery'));
  await expect(page.getByText('Moved to “Kitchen”')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Kitchen, 3 procedures')).toBeVisible();
  await getCategoryHeader(page, 'Counter').click();
  await getCategoryHeader(page, 'Bakery').click();
  await expect(getCards(page)).toHaveText([
    /Take a delivery/,
    /Close the register/,
    /Check the fridge/,
  ]);
});

test('Acceptance check 5: Search by label', async ({ page }) => {
  await openApp(page, 'sample');

  await getField(page, 'Search by name or label').fill('HYG');

  await expect(getCards(page)).toHaveText([/Clean the espresso machine.*hygiene/]);
});

test('New blank from the Add menu puts the cursor in the title', async ({ page }) => {
  await openApp(page, 'sample');

  await getButton(page, 'Add').click();
  await getButton(page, 'New blank').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await expect(getField(page, 'Title')).toBeFocused();
});

test('dragging a card within its category changes the order', async ({ page }) => {
  await openApp(page, 'sample');

  await dropCardBelow(page, 'Greet and take an order', getCategoryHeader(page, 'Counter'));

  await expect(getCards(page).first()).toHaveText(/Greet and take an order/);
});

test('a card dropped on a collapsed category joins it and opens it', async ({ page }) => {
  await openApp(page, 'sample');
  await getCategoryHeader(page, 'Kitchen').click();

  await dropCardBelow(page, 'Close the register', getCategoryHeader(page, 'Kitchen'));

  await expect(getButton(page, 'Kitchen, 3 procedures')).toHaveAttribute('aria-expanded', 'true');
});

test('a card can be dragged out of a category and back into the empty one', async ({ page }) => {
  await openApp(page, 'sample');
  await getCategoryHeader(page, 'Counter').click();
  await dropCardBelow(page, 'Preheat and load the oven', getCategoryHeader(page, 'Kitchen'));
  await expect(getButton(page, 'Bakery, 0 procedures')).toBeVisible();

  await dropCardBelow(page, 'Check the fridge', getButton(page, /^Drag a procedure here/));

  await expect(getButton(page, 'Bakery, 1 procedure')).toBeVisible();
});

test('an empty Uncategorized appears during a drag and takes the card', async ({ page }) => {
  await openApp(page, 'sample');
  await getCategoryHeader(page, 'Counter').click();
  await expect(getCategoryHeader(page, 'Uncategorized')).toBeHidden();

  await dropCardBelow(page, 'Take a delivery', getCategoryHeader(page, 'Uncategorized'));

  await expect(getButton(page, 'Uncategorized, 1 procedure')).toBeVisible();
});

test('a card far down a long list is dropped where it was released', async ({ page }) => {
  await openApp(page, 'sample=100');
  await page.getByTestId('drag-list').hover();
  const header = getCategoryHeader(page, 'Station 4');
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(header).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await header.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await dropCardBelow(page, 'Check the fridge 93', header);

  await expect(getButton(page, 'Station 4, 11 procedures')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags a lifted card instead of scrolling', async ({ page }) => {
    await openApp(page, 'sample');
    const session = await page.context().newCDPSession(page);
    const touchAt = (type: 'touchStart' | 'touchMove', y: number) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 195, y }] });
    const startY = (await getCard(page, 'Clean the espresso machine').boundingBox())!.y + 40;

    await touchAt('touchStart', startY);
    await expect(page.getByTestId('drag-list')).toHaveCSS('overflow-y', 'hidden');
    for (let distance = 10; distance <= 130; distance += 10) {
      await touchAt('touchMove', startY - distance);
    }
    await waitForStableLayout(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(getCards(page).first()).toHaveText(/Clean the espresso machine/);
  });
});

test('holding a card at the bottom edge scrolls the list', async ({ page }) => {
  await openApp(page, 'sample=100');
  await liftCard(page, getCards(page).first());

  await page.mouse.move(195, 760, { steps: 30 });

  await expect(getCategoryHeader(page, 'Station 2')).toBeInViewport();
});

test('a long press released in place neither opens nor moves the card', async ({ page }) => {
  await openApp(page, 'sample');

  await liftCard(page, getCard(page, 'Close the register'));
  await page.mouse.up();

  await expect(page.getByTestId('drag-list')).toHaveCSS('overflow-y', 'auto');
  await waitForStableLayout(page);
  await expect(getCards(page).first()).toHaveText(/Close the register/);
});

test('a library of 1,000 procedures mounts only the cards near the screen', async ({ page }) => {
  await openApp(page, 'sample=1000');
  await getCards(page).nth(10).waitFor();
  await waitForStableLayout(page);

  expect(await getCards(page).count()).toBeLessThan(40);
});
