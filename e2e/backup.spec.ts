import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { createI18n } from '../src/shared/i18n/createI18n';
import { buildContent } from '../test/fixtures/builders';
import { chooseFile, createBackupFile, openSettingsRow, replaceAll } from './support/backup';
import { getCard } from './support/library';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  openApp,
  openTab,
  test,
} from './support/test';

const { t } = createI18n('en');

async function saveBackup(page: Page) {
  await openSettingsRow(page, t, 'backup');
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save to a folder').click();
  const download = await downloadPromise;
  await expect(getHeading(page, 'Backup saved')).toBeVisible();
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

async function createProcedureWithMedia(page: Page, title: string, fileName: string) {
  await getButton(page, 'Add').click();
  await page.getByRole('dialog').getByText('New blank').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Add step').click();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Pick from gallery').click();
  await (await chooserPromise).setFiles(`${__dirname}/../test/fixtures/media/${fileName}`);
  await expect(getVisibleText(page, 'Media · 1 of 10')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Steps · 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getCard(page, title)).toBeVisible();
}

test('Acceptance check 11: Backup and restore', async ({ page }) => {
  await openApp(page, 'device=old');
  await createProcedureWithMedia(page, 'Close the register', 'photo.jpg');
  await createProcedureWithMedia(page, 'Steam the milk', 'video.mp4');
  const backup = await saveBackup(page);

  await openApp(page, 'device=new');
  await expect(getHeading(page, 'No procedures yet')).toBeVisible();
  await openSettingsRow(page, t, 'restore');
  await chooseFile(page, t, backup.buffer, backup.name);
  await replaceAll(page, t);
  await getButton(page, 'Open the Library').click();

  await getCard(page, 'Close the register').click();
  await expect(getButton(page, 'Photo 1').locator('img').last()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await getButton(page, 'Back').click();
  await getCard(page, 'Steam the milk').click();
  await getButton(page, /^Play video/).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('Settings shows the date of the last backup after a restart', async ({ page }) => {
  await openApp(page, 'sample');
  await saveBackup(page);

  await openApp(page, 'sample');
  await openTab(page, 'Settings');

  await expect(getVisibleText(page, /^Last backup /)).toBeVisible();
});

test('a restore from the startup failure screen survives a restart', async ({ page }) => {
  await openApp(page, 'database=damaged');
  await getButton(page, 'Restore from file').click();
  await chooseFile(page, t, await createBackupFile({ contents: [buildContent()] }));
  await getButton(page, 'Restore this backup').click();
  await expect(getHeading(page, 'Backup restored')).toBeVisible();

  await openApp(page);

  await expect(getCard(page, 'Close the register')).toBeVisible();
});
