import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildSampleShop } from '../../dev/samples/sampleShop';
import type { FailureReason } from '../../src/features/backup/viewmodels/failureReason';
import { buildContent, buildLearner } from '../../test/fixtures/builders';
import {
  chooseFile,
  createBackupFile,
  openSettingsRow,
  replaceAll,
  stallStorageWrites,
} from '../support/backup';
import type { Scene } from '../support/scene';
import { getButton, getHeading, getVisibleText } from '../support/test';

const LONG_FILE_NAME =
  'shopstep-2026-01-08-0930 (from the counter phone, before the repair).procbackup.bin';

async function pressBackupButton(page: Page, t: TFunction, button: 'save' | 'share') {
  await openSettingsRow(page, t, 'backup');
  await getButton(page, t(`backup.export.${button}`)).click();
}

async function openFile(page: Page, t: TFunction, buffer: Buffer, name?: string) {
  await openSettingsRow(page, t, 'restore');
  await chooseFile(page, t, buffer, name);
}

async function openSampleBackup(page: Page, t: TFunction, missingFileCount = 0, name?: string) {
  await openFile(page, t, await createBackupFile(buildSampleShop(), missingFileCount), name);
  await getButton(page, t('backup.restore.merge.action')).waitFor();
}

async function openMergeReview(page: Page, t: TFunction) {
  const content = buildContent();
  const editedContent = { ...content, procedure: { ...content.procedure, revision: 2 } };
  await openFile(
    page,
    t,
    await createBackupFile({ contents: [content], learners: [buildLearner()] }),
  );
  await replaceAll(page, t);
  await getButton(page, t('importing.openLibrary')).click();
  const contents = [editedContent, buildContent({ title: 'Mop the floor' })];
  await openFile(page, t, await createBackupFile({ contents, learners: [buildLearner()] }));
  await getButton(page, t('backup.restore.merge.action')).click();
  await getVisibleText(page, t('backup.restore.merge.introduction')).waitFor();
}

function createFailureScene(
  reason: FailureReason,
  changeFile: (file: Buffer) => Buffer,
  query?: string,
): Scene {
  return {
    name: `backup-restore-${reason.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
    query,
    async open(page, t) {
      await openFile(page, t, changeFile(await createBackupFile({ contents: [buildContent()] })));
      await getHeading(page, t(`backup.restore.failure.${reason}.title`)).waitFor();
    },
  };
}

export const backupScenes: Scene[] = [
  { name: 'backup-empty', open: (page, t) => openSettingsRow(page, t, 'backup') },
  { name: 'backup-start', query: 'sample', open: (page, t) => openSettingsRow(page, t, 'backup') },
  {
    name: 'backup-writing',
    query: 'sample&hash=stalled',
    open: (page, t) => pressBackupButton(page, t, 'save'),
  },
  {
    name: 'backup-stop',
    query: 'sample&hash=stalled',
    async open(page, t) {
      await pressBackupButton(page, t, 'save');
      await getButton(page, t('common.back')).click();
    },
  },
  {
    name: 'backup-handing-over',
    query: 'sample&dialog=stalled',
    async open(page, t) {
      await pressBackupButton(page, t, 'save');
      await getHeading(page, t('backup.export.handingOver')).waitFor();
    },
  },
  {
    name: 'backup-failed',
    query: 'sample&dialog=failed',
    async open(page, t) {
      await pressBackupButton(page, t, 'save');
      await getHeading(page, t('backup.export.failure.unknown.title')).waitFor();
    },
  },
  {
    name: 'backup-saved',
    query: 'sample',
    async open(page, t) {
      await pressBackupButton(page, t, 'save');
      await getButton(page, t('common.done')).waitFor();
    },
  },
  {
    name: 'backup-sent',
    query: 'sample',
    async open(page, t) {
      await pressBackupButton(page, t, 'share');
      await getButton(page, t('common.done')).waitFor();
    },
  },
  {
    name: 'backup-no-space',
    query: 'sample&disk=full',
    async open(page, t) {
      await pressBackupButton(page, t, 'save');
      await getButton(page, t('common.tryAgain')).waitFor();
    },
  },
  { name: 'backup-restore-start', open: (page, t) => openSettingsRow(page, t, 'restore') },
  {
    name: 'backup-restore-checking',
    query: 'hash=stalled',
    async open(page, t) {
      await openFile(page, t, await createBackupFile(buildSampleShop()));
      await getButton(page, t('common.cancel')).waitFor();
    },
  },
  {
    name: 'backup-restore-choice',
    query: 'sample=3',
    open: (page, t) => openSampleBackup(page, t),
  },
  {
    name: 'backup-restore-choice-long',
    query: 'sample=long',
    open: (page, t) => openSampleBackup(page, t, 2, LONG_FILE_NAME),
  },
  {
    name: 'backup-restore-confirm',
    async open(page, t) {
      await openSampleBackup(page, t);
      await getButton(page, t('backup.restore.replaceAll.action')).click();
    },
  },
  { name: 'backup-restore-review', open: openMergeReview },
  {
    name: 'backup-restore-saving',
    async open(page, t) {
      await openSampleBackup(page, t);
      await stallStorageWrites(page);
      await getButton(page, t('backup.restore.merge.action')).click();
      await getHeading(page, t('backup.restore.restoring.title')).waitFor();
    },
  },
  {
    name: 'backup-restore-done',
    async open(page, t) {
      await openSampleBackup(page, t, 1);
      await replaceAll(page, t);
    },
  },
  createFailureScene('damaged', (file) => file.subarray(0, -1)),
  createFailureScene('notBackup', () => Buffer.from('Opening hours')),
  createFailureScene('newerVersion', (file) =>
    Buffer.from(file.toString('latin1').replace('"version":1', '"version":2'), 'latin1'),
  ),
  createFailureScene('tooLarge', (file) => file.fill(0xff, 0, 1)),
  createFailureScene('insufficientSpace', (file) => file, 'disk=full'),
  createFailureScene('unknown', (file) => file, 'hash=failed'),
];
