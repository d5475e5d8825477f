import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { stallStorageWrites } from '../support/backup';
import { getCard } from '../support/library';
import type { Scene } from '../support/scene';
import { getButton, getField, getHeading } from '../support/test';
import {
  getPairCodeImage,
  getReceiveButton,
  openOtherPhone,
  openShareScreen,
  pairPhones,
  readPairCode,
  renameProcedure,
  scanPairCode,
  shareEverything,
  stopTransfer,
  UNANSWERED_PAIR_CODE,
} from '../support/transfer';

const SLOW_SENDER_QUERY = 'sample=long&wifi=slow';

/** Pairs `page`, as the sender, with a new phone. Returns that phone, at its review. */
async function sendToOtherPhone(page: Page, t: TFunction, query?: string) {
  const receiver = await openOtherPhone(page, query);
  await pairPhones(page, receiver, t);
  return receiver;
}

/** Pairs `page`, as the receiver, with a new phone. Returns that phone. */
async function receiveFromOtherPhone(page: Page, t: TFunction, query = 'sample') {
  const sender = await openOtherPhone(page, query);
  await pairPhones(sender, page, t);
  return sender;
}

function waitForHalfProgress(page: Page) {
  return page.getByText(/^[5-9]\d%$/).waitFor();
}

async function includeProgress(page: Page, t: TFunction) {
  await openShareScreen(page, t);
  await page.getByRole('checkbox', { name: t('transfer.form.selectAll') }).click();
  await page.getByRole('switch', { name: t('transfer.form.progress') }).click();
}

async function connectToUnansweredCode(page: Page, t: TFunction) {
  await scanPairCode(page, t, UNANSWERED_PAIR_CODE);
  await getHeading(page, t('transfer.receive.title')).waitFor();
}

const shareScenes: Scene[] = [
  {
    name: 'share-only-drafts',
    async open(page, t) {
      await getButton(page, t('library.add.blank')).click();
      await getField(page, t('editor.titleLabel')).fill('Open the shop');
      await getButton(page, t('common.back')).click();
      await getCard(page, 'Open the shop').waitFor();
      await openShareScreen(page, t);
    },
  },
  { name: 'share-nothing-ticked', query: 'sample', open: openShareScreen },
  { name: 'share-long', query: 'sample=long', open: includeProgress },
  {
    name: 'share-whose-progress',
    query: 'sample',
    async open(page, t) {
      await includeProgress(page, t);
      await page.getByRole('button', { name: t('transfer.form.whose') }).click();
      await page.getByRole('checkbox', { name: 'Mateo' }).click();
    },
  },
  {
    name: 'share-pair-code',
    query: 'sample',
    async open(page, t) {
      await shareEverything(page, t);
      await getPairCodeImage(page, t).waitFor();
    },
  },
  {
    name: 'share-code-expired',
    query: 'sample',
    async open(page, t) {
      await page.clock.install();
      await shareEverything(page, t);
      await getPairCodeImage(page, t).waitFor();
      await page.clock.fastForward('05:00');
      await getButton(page, t('transfer.pair.newCode')).waitFor();
    },
  },
  { name: 'share-no-wifi', query: 'sample&wifi=off', open: shareEverything },
  { name: 'share-connected', query: 'sample', open: sendToOtherPhone },
  {
    name: 'share-stop',
    query: 'sample',
    async open(page, t) {
      await sendToOtherPhone(page, t);
      await getButton(page, t('common.cancel')).click();
    },
  },
  {
    name: 'share-progress',
    query: SLOW_SENDER_QUERY,
    async open(page, t) {
      await getReceiveButton(await sendToOtherPhone(page, t), t).click();
      await waitForHalfProgress(page);
    },
  },
  {
    name: 'share-failed',
    query: SLOW_SENDER_QUERY,
    async open(page, t) {
      await page.clock.install();
      const receiver = await sendToOtherPhone(page, t);
      await getReceiveButton(receiver, t).click();
      await waitForHalfProgress(page);
      await receiver.close();
      await page.clock.fastForward(20_000);
      await getButton(page, t('common.tryAgain')).waitFor();
    },
  },
  {
    name: 'share-done',
    query: 'sample',
    async open(page, t) {
      await getReceiveButton(await sendToOtherPhone(page, t), t).click();
      await getButton(page, t('common.done')).waitFor();
    },
  },
];

const receiveScenes: Scene[] = [
  { name: 'receive-connecting', open: connectToUnansweredCode },
  {
    name: 'receive-unreachable',
    async open(page, t) {
      await page.clock.install();
      await connectToUnansweredCode(page, t);
      await page.clock.fastForward(20_000);
      await getButton(page, t('common.tryAgain')).waitFor();
    },
  },
  {
    name: 'receive-code-refused',
    async open(page, t) {
      const sender = await openOtherPhone(page, 'sample');
      await page.clock.install();
      await shareEverything(sender, t);
      const pairCode = await readPairCode(sender, t);
      await page.clock.fastForward('05:00');
      await scanPairCode(page, t, pairCode);
      await getButton(page, t('transfer.receive.scanAgain')).waitFor();
    },
  },
  { name: 'receive-review', open: receiveFromOtherPhone },
  { name: 'receive-review-long', open: (page, t) => receiveFromOtherPhone(page, t, 'sample=long') },
  {
    name: 'receive-review-conflict',
    query: 'sample',
    async open(page, t) {
      await renameProcedure(page, t, 'Close the register', 'Close the till');
      await receiveFromOtherPhone(page, t);
    },
  },
  {
    name: 'receive-progress',
    async open(page, t) {
      await receiveFromOtherPhone(page, t, SLOW_SENDER_QUERY);
      await getReceiveButton(page, t).click();
      await waitForHalfProgress(page);
    },
  },
  {
    name: 'receive-saving',
    async open(page, t) {
      await receiveFromOtherPhone(page, t, 'sample=3');
      await stallStorageWrites(page);
      await getReceiveButton(page, t).click();
      await getHeading(page, t('transfer.receive.saving')).waitFor();
    },
  },
  {
    name: 'receive-cancelled-by-sender',
    async open(page, t) {
      await stopTransfer(await receiveFromOtherPhone(page, t), t, t('common.cancel'));
      await getButton(page, t('transfer.receive.scanAgain')).waitFor();
    },
  },
  {
    name: 'receive-no-space',
    query: 'disk=full',
    async open(page, t) {
      await receiveFromOtherPhone(page, t);
      await getReceiveButton(page, t).click();
      await getButton(page, t('transfer.receive.scanAgain')).waitFor();
    },
  },
  {
    name: 'receive-done',
    async open(page, t) {
      await receiveFromOtherPhone(page, t);
      await getReceiveButton(page, t).click();
      await getButton(page, t('importing.openLibrary')).waitFor();
    },
  },
];

export const transferScenes: Scene[] = [...shareScenes, ...receiveScenes];
