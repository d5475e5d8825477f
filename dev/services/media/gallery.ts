import type { Gallery, GalleryFile } from '../../../src/platform/Gallery';
import type { BrowserFileStore } from '../BrowserFileStore';
import { loadVideo, readBlob, writeUniqueFile } from './browserMedia';

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,video/*';
    input.multiple = true;
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export function createPreviewGallery(fileStore: BrowserFileStore): Gallery {
  async function copyFile(file: File): Promise<GalleryFile> {
    const path = await writeUniqueFile(fileStore, await readBlob(file));
    if (!file.type.startsWith('video/')) {
      return { kind: 'photo', path, durationSec: null };
    }
    const video = await loadVideo(fileStore.getFileUri(path)).catch(() => null);
    return { kind: 'video', path, durationSec: video?.duration ?? 0 };
  }

  return { pickFiles: async () => Promise.all((await chooseFiles()).map(copyFile)) };
}
