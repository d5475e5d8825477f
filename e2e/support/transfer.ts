import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCard } from './library';
import { decodeQrCode } from './print';
import { scanText } from './scan';
import { getButton, getField, getHeading, openApp, openTab } from './test';

/** A valid pair code that no preview tab answers. */
export const UNANSWERED_PAIR_CODE = JSON.stringify({
  t: 'pair',
  ip: '127.0.0.1',
  port: 47800,
  code: '583921',
  dev: 'Counter phone',
  version: 1,
  encryptionKey: `${'A'.repeat(43)}=`,
});

/** Opens a second phone in another tab of the same browser. */
export async function openOtherPhone(page: Page, query = '') {
  const otherPage = await page.context().newPage();
  await openApp(otherPage, `device=other&${query}`);
  return otherPage;
}

export function openShareScreen(page: Page, t: TFunction) {
  return getButton(page, t('common.share')).click();
}

export async function shareEverything(page: Page, t: TFunction) {
  await openShareScreen(page, t);
  await page.getByRole('checkbox', { name: t('transfer.form.selectAll') }).click();
  await getButton(page, t('transfer.form.submit')).click();
}

export function getPairCodeImage(page: Page, t: TFunction) {
  return page.getByRole('img', { name: t('transfer.pair.code') });
}

export function readPairCode(page: Page, t: TFunction) {
  return decodeQrCode(getPairCodeImage(page, t));
}

export async function scanPairCode(page: Page, t: TFunction, pairCode: string) {
  await openTab(page, t('common.tabs.scan'));
  await scanText(page, pairCode);
}

export function getReceiveButton(page: Page, t: TFunction) {
  return getButton(page, t('transfer.receive.title'));
}

/** Shares everything on `sender`, and stops at the review on `receiver`. */
export async function pairPhones(sender: Page, receiver: Page, t: TFunction) {
  await shareEverything(sender, t);
  await scanPairCode(receiver, t, await readPairCode(sender, t));
  await getReceiveButton(receiver, t).waitFor();
}

/** Presses the button named `buttonName`, then confirms stopping the transfer. */
export async function stopTransfer(page: Page, t: TFunction, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, t('importing.stop.confirm')).click();
}

/** Edits a procedure from the Library, and returns there. */
export async function renameProcedure(page: Page, t: TFunction, title: string, newTitle: string) {
  await getCard(page, title).click();
  await getButton(page, t('common.edit')).click();
  await getField(page, t('editor.titleLabel')).fill(newTitle);
  await getButton(page, t('common.back')).click();
  await getHeading(page, newTitle).waitFor();
  await getButton(page, t('common.back')).click();
}
