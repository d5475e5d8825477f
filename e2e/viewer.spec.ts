import type { Locator, Page } from '@playwright/test';
import { getCard } from './support/library';
import { getDeletedStepQuery, getStepQuery } from './support/longShopLinks';
import { expect, getButton, getHeading, getVisibleText, openApp, test } from './support/test';

const SAFE_NOTE = /Two people sign the slip/;

function getWarningBlock(page: Page, text: RegExp) {
  return page.getByRole('note').filter({ hasText: text });
}

/** The toolbar lies over the page, so being in the viewport is not enough to be seen. */
async function expectUncovered(page: Page, locator: Locator) {
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  const backButtonBox = await getButton(page, 'Back').boundingBox();
  await expect
    .poll(async () => (await locator.boundingBox()).y)
    .toBeGreaterThan(backButtonBox.y + backButtonBox.height);
}

async function openNotes(page: Page) {
  await openApp(page, 'sample');
  await getCard(page, 'Close the register').click();
  await getButton(page, /2 important notes/).click();
}

test('Warning block 8: an entry in the viewer’s header jumps to its step', async ({ page }) => {
  await openNotes(page);

  await getButton(page, SAFE_NOTE).click();

  await expectUncovered(page, getHeading(page, 'Drop it in the safe'));
  await expectUncovered(page, getWarningBlock(page, SAFE_NOTE));
});

test('the same note can be jumped to a second time', async ({ page }) => {
  await openNotes(page);
  await getButton(page, SAFE_NOTE).click();
  await expectUncovered(page, getWarningBlock(page, SAFE_NOTE));

  await getButton(page, SAFE_NOTE).click();

  await expectUncovered(page, getWarningBlock(page, SAFE_NOTE));
});

test('a link to step 30 of a long procedure opens at that step', async ({ page }) => {
  await openApp(page, getStepQuery(30));

  await expectUncovered(page, getHeading(page, 'Task 30'));
});

test('a link to a step below ten attachments opens at that step', async ({ page }) => {
  await openApp(page, getStepQuery(5));

  await expectUncovered(page, getHeading(page, 'Task 5'));
});

test('a link to a deleted step opens at step 1 with a notice', async ({ page }) => {
  await openApp(page, getDeletedStepQuery());

  await expectUncovered(page, getVisibleText(page, /That step is no longer/));
  await expect(getWarningBlock(page, /Deep clean/)).toBeInViewport();
});

test.describe('on a 320×568 phone at 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a linked step shows its warning block, though its title fills the screen', async ({
    page,
  }) => {
    await openApp(page, `fontScale=2&${getStepQuery(2)}`);

    await expectUncovered(page, getWarningBlock(page, /Tắt máy/).getByText('Important'));
  });

  test('an 80-character title scrolls away and Back stays', async ({ page }) => {
    await openApp(page, 'fontScale=2&sample=long');
    await getCard(page, 'Deep clean the refrigerated display counter').click();

    await getHeading(page, 'Task 10').scrollIntoViewIfNeeded();

    await expect(getHeading(page, /^Deep clean/).first()).not.toBeInViewport();
    await expectUncovered(page, getHeading(page, 'Task 10'));
  });
});
