import type { Locator, Page } from '@playwright/test';
import { waitForStableLayout } from './support/scene';
import { expect, getButton, getHeading, getVisibleText, openApp, test } from './support/test';
import {
  clickRepeatedly,
  finishTraining,
  LONG_TITLE,
  REGISTER_STEP_COUNT,
  REGISTER_TITLE,
  startRun,
  startTraining,
} from './support/training';

const NOTE_STEP_POSITION = 'Step 2 of 5';
const READING_LINE_HEIGHT = 27;

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

function getWarningBlock(page: Page) {
  return page.getByTestId('step-page').getByRole('note');
}

async function getBox(locator: Locator) {
  await waitForStableLayout(locator.page());
  return (await locator.boundingBox())!;
}

async function scrollToEnd(page: Page) {
  await waitForStableLayout(page);
  await page.getByTestId('step-page').evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}

async function swipeByTouch(page: Page, distance: number) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) => [{ x: 180 + distance * (fraction - 0.5), y: 300 }];
  await waitForStableLayout(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let index = 1; index <= 10; index++) {
    const touchPoints = getTouchPoints(index / 10);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForStableLayout(page);
}

test.describe('a short note', () => {
  test.beforeEach(({ page }) => openApp(page, 'sample'));

  for (const [mode, startSession, forwardLabel] of [
    ['Training', startTraining, 'Next'],
    ['Execute', startRun, 'Confirm'],
  ] as const) {
    test(`stays in view while the step scrolls in ${mode}`, async ({ page }) => {
      await page.setViewportSize({ width: 360, height: 568 });
      await startSession(page, REGISTER_TITLE);
      await getButton(page, forwardLabel).click();
      await getWarningBlock(page).waitFor();

      await scrollToEnd(page);

      await expect(getHeading(page, 'Count the drawer')).not.toBeInViewport();
      await expect(getWarningBlock(page)).toBeInViewport({ ratio: 1 });
    });

    test(`leaves ${forwardLabel} in its position`, async ({ page }) => {
      await startSession(page, REGISTER_TITLE);
      const expectedBox = await getBox(getButton(page, forwardLabel));

      await getButton(page, forwardLabel).click();
      await getWarningBlock(page).waitFor();

      expect(await getBox(getButton(page, forwardLabel))).toEqual(expectedBox);
    });
  }

  test('is drawn under the title and above the text', async ({ page }) => {
    await startTraining(page, REGISTER_TITLE);
    await getButton(page, 'Next').click();

    const title = await getBox(getHeading(page, 'Count the drawer'));
    const block = await getBox(getWarningBlock(page));
    const text = await getBox(getVisibleText(page, 'Count notes, then coins.'));

    expect(block.y).toBeGreaterThanOrEqual(title.y + title.height);
    expect(text.y).toBeGreaterThanOrEqual(block.y + block.height);
  });

  test('stands out without colour, by its word, border and heavier type', async ({ page }) => {
    await startTraining(page, REGISTER_TITLE);
    await getButton(page, 'Next').click();
    const block = getWarningBlock(page);

    await expect(block).toContainText('Important');
    await expect(block).toHaveCSS('border-left-width', '2px');
    await expect(block.getByText('Lock the front door')).toHaveCSS('font-family', /SemiBold/);
  });
});

test('on a small phone the quiz offer comes after the last note to remember', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'sample');
  await startTraining(page, REGISTER_TITLE);

  await finishTraining(page, REGISTER_STEP_COUNT);

  const lastNote = await getBox(page.getByRole('note').last());
  const quizOffer = await getBox(getButton(page, /^Take the quiz/));
  expect(quizOffer.y).toBeGreaterThanOrEqual(lastNote.y + lastNote.height);
});

test('on a small phone an arrow leads from the notes to the quiz offer', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'sample');
  await startTraining(page, REGISTER_TITLE);
  await finishTraining(page, REGISTER_STEP_COUNT);

  await getButton(page, 'Scroll down').click();

  await expect(getButton(page, 'Not now')).toBeInViewport();
  await expect(getButton(page, 'Scroll down')).toBeHidden();
});

test.describe('paging', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'sample');
    await startTraining(page, REGISTER_TITLE);
  });

  test('a swipe across the whole screen moves one page', async ({ page }) => {
    await swipeByTouch(page, -340);

    await expect(getVisibleText(page, NOTE_STEP_POSITION)).toBeVisible();
  });

  test('a swipe to the right goes back one page', async ({ page }) => {
    await clickRepeatedly(page, 'Next', 2);

    await swipeByTouch(page, 340);

    await expect(getVisibleText(page, NOTE_STEP_POSITION)).toBeVisible();
  });

  test('a slight sideways movement stays on the page', async ({ page }) => {
    await swipeByTouch(page, -40);

    await expect(getVisibleText(page, 'Step 1 of 5')).toBeVisible();
  });

  test('a swipe on the last step does not finish', async ({ page }) => {
    await clickRepeatedly(page, 'Next', 4);

    await swipeByTouch(page, -340);

    await expect(getButton(page, 'Finish')).toBeVisible();
  });

  test('a double tap on Next stops at the note', async ({ page }) => {
    await getButton(page, 'Next').dblclick();

    await expect(getButton(page, 'Next')).toBeEnabled();
    await expect(getVisibleText(page, NOTE_STEP_POSITION)).toBeVisible();
  });

  test('a press that began on the previous step does nothing', async ({ page }) => {
    await getButton(page, 'Next').hover();
    await expect(getButton(page, 'Next')).toBeEnabled();
    await page.mouse.down();
    await swipeByTouch(page, -340);
    await expect(getButton(page, 'Next')).toBeEnabled();

    await page.mouse.up();

    await expect(getButton(page, 'Next')).toBeEnabled();
    await expect(getVisibleText(page, NOTE_STEP_POSITION)).toBeVisible();
  });
});

test.describe('a 300-character note over a 2,000-character step', () => {
  for (const fontScale of [1, 2]) {
    for (const [stepIndex, language] of ['English', 'Vietnamese', 'Chinese'].entries()) {
      test(`starts in view and is whole, in ${language} at text scale ${fontScale}`, async ({
        page,
      }) => {
        await openApp(page, `sample=long&fontScale=${fontScale}`);
        await startTraining(page, LONG_TITLE);
        await clickRepeatedly(page, 'Next', stepIndex);
        const block = getWarningBlock(page);
        const note = block.getByText(/^.{300}$/);

        await expect(block.getByText('Important')).toBeInViewport({ ratio: 1 });
        const [blockBox, noteBox] = [await getBox(block), await getBox(note)];
        expect(noteBox.y + noteBox.height).toBeLessThanOrEqual(blockBox.y + blockBox.height);
        expect(await note.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
      });
    }
  }

  test('shows its first line on a 320×568 phone at 200% text', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, 'sample=long&fontScale=2');

    await startTraining(page, LONG_TITLE);

    const note = await getBox(getWarningBlock(page).getByText(/^.{300}$/));
    const stepPage = await getBox(page.getByTestId('step-page'));
    expect(note.y + 2 * READING_LINE_HEIGHT).toBeLessThan(stepPage.y + stepPage.height);
  });

  test('scrolls with the page', async ({ page }) => {
    await openApp(page, 'sample=long');
    await startTraining(page, LONG_TITLE);

    await scrollToEnd(page);

    await expect(getWarningBlock(page)).not.toBeInViewport();
  });

  test('is followed by a step that starts at its top', async ({ page }) => {
    await openApp(page, 'sample=long');
    await startTraining(page, LONG_TITLE);
    await scrollToEnd(page);

    await getButton(page, 'Next').click();

    await expect(getVisibleText(page, 'Step 2 of 30')).toBeInViewport({ ratio: 1 });
  });
});
