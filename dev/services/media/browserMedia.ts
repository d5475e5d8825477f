import type { BrowserFileStore } from '../BrowserFileStore';

export async function writeUniqueFile(
  fileStore: BrowserFileStore,
  bytes: Uint8Array,
  directory: string = fileStore.cacheDirectory,
): Promise<string> {
  const path = `${directory}/${crypto.randomUUID()}`;
  await fileStore.setFile(path, bytes);
  return path;
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resolves once the first frame is decoded. */
export function loadVideo(url: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`url ${url} cannot be decoded`));
    video.src = url;
  });
}

export function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}
