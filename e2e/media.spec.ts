import type { Page } from '@playwright/test';
import { createI18n } from '../src/shared/i18n/createI18n';
import {
  openFirstProcedure,
  openStepEditor,
  PHOTO_FILE,
  pickFromGallery,
  VIDEO_FILE,
} from './support/media';
import { waitForStableLayout } from './support/scene';
import { expect, getButton, getHeading, openApp, test } from './support/test';

const { t } = createI18n('en');

function getPlaybackSec(page: Page, selector: 'audio' | 'video') {
  return page.locator(selector).evaluate((element: HTMLMediaElement) => element.currentTime);
}

async function openSampleProcedure(page: Page) {
  await openApp(page, 'sample');
  await openFirstProcedure(page);
}

async function trainToVoiceStep(page: Page) {
  await openSampleProcedure(page);
  await getButton(page, 'Train').click();
  for (const stepTitle of ['Count the drawer', 'Fill in the slip']) {
    await getButton(page, 'Next').click();
    await getHeading(page, stepTitle).waitFor();
    await waitForStableLayout(page);
  }
}

/** Opens the sample photo full screen, and returns a function that measures its zoom. */
async function openPhoto(page: Page) {
  await openSampleProcedure(page);
  await getButton(page, 'Photo 1').click();
  const frame = page.getByRole('img', { name: 'Photo 1' });
  await frame.hover();
  await waitForStableLayout(page);
  return async () =>
    (await frame.locator('img').boundingBox())!.width / (await frame.boundingBox())!.width;
}

test('a recorded video is still there after a restart, and plays', async ({ page }) => {
  await openApp(page, 'sample');
  await openStepEditor(page, t, /Print the day/);
  await getButton(page, 'Record video').click();
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Use video').click();
  await getHeading(page, 'Media · 1 of 10').waitFor();

  await page.reload();
  await openFirstProcedure(page);
  await getButton(page, 'Play video').first().click();

  await expect.poll(() => getPlaybackSec(page, 'video')).toBeGreaterThan(0);
});

test('a recorded voice note plays in the editor’s preview', async ({ page }) => {
  await openApp(page, 'sample');
  await openStepEditor(page, t, /Print the day/);
  await getButton(page, 'Record voice').click();
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Use recording').click();

  await getButton(page, 'Voice note 1').click();
  await getButton(page, 'Play voice note').click();

  await expect.poll(() => getPlaybackSec(page, 'audio')).toBeGreaterThan(0);
});

test('files picked for a blank new step create it', async ({ page }) => {
  await openApp(page, 'sample');
  await openStepEditor(page, t, /^Add step$/);

  await pickFromGallery(page, t, [PHOTO_FILE, VIDEO_FILE]);
  await getButton(page, 'Video 2').waitFor();
  await getButton(page, 'Done').click();

  await expect(getHeading(page, 'Steps · 6')).toBeVisible();
});

test('a dragged attachment keeps its new position after a restart', async ({ page }) => {
  await openApp(page, 'sample=long');
  await openStepEditor(page, t, /Task 4/);
  const photoTile = getButton(page, 'Photo 1');
  await photoTile.hover();
  await waitForStableLayout(page);
  const { x, y, width, height } = (await photoTile.boundingBox())!;

  await page.mouse.down();
  await expect(page.getByTestId('drag-list').last()).toHaveCSS('overflow-x', 'hidden');
  await page.mouse.move(x + width * 2.6, y + height / 2, { steps: 30 });
  await waitForStableLayout(page);
  await page.mouse.up();
  await getButton(page, 'Voice note 2').waitFor();
  await getButton(page, 'Done').click();
  await page.reload();
  await openStepEditor(page, t, /Task 4/);

  await expect(getButton(page, 'Video 1')).toBeVisible();
  await expect(getButton(page, 'Photo 3')).toBeVisible();
});

test('a tap on the seek bar sets where a voice note plays from', async ({ page }) => {
  await openSampleProcedure(page);
  const seekBar = page.getByRole('slider', { name: 'Playback position' });

  await seekBar.click();

  await expect(seekBar).toHaveAttribute('aria-valuenow', '3');
});

test('dragging the seek bar in Training seeks and does not turn the page', async ({ page }) => {
  await trainToVoiceStep(page);
  const seekBar = page.getByRole('slider', { name: 'Playback position' });
  const { x, y, width, height } = (await seekBar.boundingBox())!;

  await page.mouse.move(x + width - 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 6, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await waitForStableLayout(page);

  await expect(seekBar).toHaveAttribute('aria-valuenow', '1');
});

test('a voice note stops when Training moves to the next step', async ({ page }) => {
  await trainToVoiceStep(page);
  await getButton(page, 'Play voice note').click();
  // Looping rules out that the note simply reaches its end.
  await page.locator('audio').evaluate((audio: HTMLAudioElement) => (audio.loop = true));

  await getButton(page, 'Next').click();

  await expect(page.locator('audio')).toHaveCount(0);
});

test('a double tap zooms a full-screen photo', async ({ page }) => {
  const measureZoom = await openPhoto(page);

  await page.mouse.dblclick(195, 420);

  await expect.poll(measureZoom).toBeCloseTo(2.5);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms a full-screen photo', async ({ page }) => {
    const measureZoom = await openPhoto(page);
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (distance: number) =>
      [-1, 1].map((side, id) => ({ id, x: 195 + side * distance, y: 420 }));

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouchPoints(30),
    });
    for (let distance = 40; distance <= 160; distance += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(distance),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(measureZoom).toBeGreaterThan(1.5);
  });
});
