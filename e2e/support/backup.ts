import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getMediaPath } from '../../src/data/mediaFiles';
import { takeBackupSnapshot } from '../../src/features/backup/services/backupSnapshot';
import { writeBackupFile } from '../../src/features/backup/services/writeBackupFile';
import { nodeSha256 } from '../../test/fakes/nodeSha256';
import type { ShopFixture } from '../../test/fixtures/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { getButton, getHeading, openTab } from './test';

const BACKUP_PATH = '/cache/backup';

/** A backup of `fixture` in which the first `missingFileCount` media items have no file. */
export async function createBackupFile(fixture: ShopFixture, missingFileCount = 0) {
  const { store, fileStore } = await createTestStore(fixture);
  const { mediaItems } = await store.readAllRecords();
  for (const { fileName } of mediaItems.slice(0, missingFileCount)) {
    await fileStore.deleteFile(getMediaPath(fileStore, fileName));
  }
  const snapshot = await takeBackupSnapshot(store);
  const monitor = { signal: new AbortController().signal, onProgress: () => {} };
  await writeBackupFile({ fileStore, sha256: nodeSha256 }, snapshot, BACKUP_PATH, monitor);
  return Buffer.from(fileStore.getFile(BACKUP_PATH));
}

export async function openSettingsRow(page: Page, t: TFunction, row: 'backup' | 'restore') {
  await openTab(page, t('common.tabs.settings'));
  await getButton(page, new RegExp(`^${t(`settings.${row}.title`)}`)).click();
}

export async function chooseFile(
  page: Page,
  t: TFunction,
  buffer: Buffer,
  name = 'shopstep-2026-01-08-0930.procbackup',
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, t('backup.restore.chooseFile')).click();
  await (await chooserPromise).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function replaceAll(page: Page, t: TFunction) {
  const name = t('backup.restore.replaceAll.action');
  await getButton(page, name).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await getHeading(page, t('backup.restore.done')).waitFor();
}

/** Holds every later write of the preview, by keeping a transaction on its IndexedDB store open. */
export function stallStorageWrites(page: Page) {
  return page.evaluate(async () => {
    const database = await new Promise<IDBDatabase>((resolve) => {
      const request = indexedDB.open('shopstep-default');
      request.onsuccess = () => resolve(request.result);
    });
    const store = database.transaction('files', 'readwrite').objectStore('files');
    function extendTransaction() {
      store.count().onsuccess = extendTransaction;
    }
    extendTransaction();
  });
}
