import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from './test';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function readFixture(name: string, mimeType: string): PickedFile {
  return { name, mimeType, buffer: readFileSync(`test/fixtures/media/${name}`) };
}

export const PHOTO_FILE = readFixture('photo.jpg', 'image/jpeg');
export const VIDEO_FILE = readFixture('video.mp4', 'video/mp4');
export const LONG_VIDEO_FILE = readFixture('longVideo.mp4', 'video/mp4');
export const UNREADABLE_FILE = { ...PHOTO_FILE, buffer: Buffer.from('not a photo') };

/** Opens the first procedure of `sample` or `sample=long`. */
export function openFirstProcedure(page: Page) {
  return getButton(page, /Close the register|Deep clean/)
    .filter({ hasText: /·/ })
    .first()
    .click();
}

export async function openStepEditor(page: Page, t: TFunction, stepTitle: RegExp) {
  await openFirstProcedure(page);
  await getButton(page, t('common.edit')).click();
  await getButton(page, stepTitle).click();
}

export async function pickFromGallery(page: Page, t: TFunction, files: PickedFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('media.pickFromGallery')).click();
  await (await fileChooser).setFiles(files);
}

/** Deletes the preview phone's media files directly in IndexedDB, and relaunches it. */
export async function deleteMediaFiles(page: Page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('shopstep-default');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          const mediaPaths = IDBKeyRange.bound('/documents/media/', '/documents/media/\uffff');
          transaction.objectStore('files').delete(mediaPaths);
          transaction.oncomplete = resolve;
        };
      }),
  );
  await page.reload();
}
