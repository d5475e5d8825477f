import type { PhotoEncoder, PixelSize } from '../../../src/platform/PhotoEncoder';
import type { VideoEncoder } from '../../../src/platform/VideoEncoder';
import type { BrowserFileStore } from '../BrowserFileStore';
import { loadVideo, readBlob, waitForAbort, writeUniqueFile } from './browserMedia';

async function encodeJpeg(
  image: CanvasImageSource,
  { width, height }: PixelSize,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export function createPreviewPhotoEncoder(fileStore: BrowserFileStore): PhotoEncoder {
  return {
    async encode(path, getTargetSize) {
      const image = await createImageBitmap(new Blob([fileStore.getFile(path) as BlobPart]));
      return writeUniqueFile(fileStore, await encodeJpeg(image, getTargetSize(image)));
    },
  };
}

/** Copies a video unchanged, once the browser has shown that it can decode it. */
export function createPreviewVideoEncoder(
  fileStore: BrowserFileStore,
  isStalled: boolean,
): VideoEncoder {
  return {
    async encode(path, { signal, onProgress }) {
      onProgress(0.4);
      if (isStalled) {
        await waitForAbort(signal);
      }
      await loadVideo(fileStore.getFileUri(path));
      return writeUniqueFile(fileStore, fileStore.getFile(path));
    },

    async createThumbnail(path) {
      const video = await loadVideo(fileStore.getFileUri(path));
      const size = { width: video.videoWidth, height: video.videoHeight };
      return writeUniqueFile(fileStore, await encodeJpeg(video, size));
    },
  };
}
