import type { Locator, Page } from '@playwright/test';
import { waitForStableLayout } from './scene';
import { expect, getButton } from './test';

/** A lifted card starts to follow the pointer only after this distance. */
const DRAG_ACTIVATION_DISTANCE = 16;

export function getCard(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`));
}

/** A category's header is named "<name>, <procedure count>". */
export function getCategoryHeader(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}, `));
}

/** Presses the menu button beside a card or a category header. */
export function openRowMenu(row: Locator) {
  return row.locator('xpath=following-sibling::button').click();
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}

/** Holds the mouse on `card` until the list has lifted it. */
export async function liftCard(page: Page, card: Locator) {
  await card.hover();
  await waitForStableLayout(page);
  await page.mouse.down();
  await expect(page.getByTestId('drag-list')).toHaveCSS('overflow-y', 'hidden');
}

/** Moves the lifted `card` to just below `row`. */
export async function dragCardBelow(page: Page, card: Locator, row: Locator) {
  const [cardBox, rowBox] = [await getBox(card), await getBox(row)];
  const rowBottom = rowBox.y + rowBox.height;
  const offset = cardBox.height / 2 - DRAG_ACTIVATION_DISTANCE;
  // The rows that a card passes on its way down move up by its height.
  const targetY = rowBox.y > cardBox.y ? rowBottom - offset : rowBottom + offset;
  await page.mouse.move(cardBox.x + cardBox.width / 2, targetY, { steps: 30 });
  await waitForStableLayout(page);
}
