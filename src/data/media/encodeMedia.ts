import { getStoredPhotoSize, MAX_VIDEO_SIDE_PIXELS, type MediaKind } from '../../domain/media';
import type { FileStore } from '../../platform/FileStore';
import type { Services } from '../../platform/Services';
import type { VideoEncoder } from '../../platform/VideoEncoder';
import { assertNotAborted, getMediaFailure, MediaError } from './MediaError';

/** Above the size of three minutes of 720p, the largest file that an encoder writes. */
const MAX_ENCODED_BYTE_COUNT = 100e6;

/** A temporary file from the camera, the microphone or the gallery. */
export interface MediaSource {
  kind: MediaKind;
  path: string;
  durationSec: number | null;
}

export interface EncodingOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export type EncodingServices = Pick<Services, 'fileStore' | 'photoEncoder' | 'videoEncoder'>;

let videoQueueTail: Promise<unknown> = Promise.resolve();

/** The encoder runs one job at a time, and an import can outlive the screen that started it. */
function enqueueVideo(
  videoEncoder: VideoEncoder,
  path: string,
  options: EncodingOptions,
): Promise<string> {
  const result = videoQueueTail.then(() => {
    assertNotAborted(options.signal);
    return videoEncoder.encode(path, { ...options, maxSidePixels: MAX_VIDEO_SIDE_PIXELS });
  });
  videoQueueTail = result.catch(() => undefined);
  return result;
}

/** The encoders pass an empty video through, and on a full disk truncate a photo silently. */
async function assertEncodable(fileStore: FileStore, path: string): Promise<void> {
  const byteCount = await fileStore.getByteCount(path);
  if (!byteCount) {
    throw new MediaError('unreadable', `path ${path} is missing or empty`);
  }
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < Math.min(byteCount, MAX_ENCODED_BYTE_COUNT)) {
    throw new MediaError('storageFull', `freeByteCount ${freeByteCount} is too low for ${path}`);
  }
}

/** Resolves with the path of the file to store: a new one, or for audio the source itself. */
export async function encodeMedia(
  { fileStore, photoEncoder, videoEncoder }: EncodingServices,
  { kind, path }: MediaSource,
  options: EncodingOptions,
): Promise<string> {
  if (kind === 'audio') {
    return path;
  }
  try {
    await assertEncodable(fileStore, path);
    return await (kind === 'photo'
      ? photoEncoder.encode(path, getStoredPhotoSize)
      : enqueueVideo(videoEncoder, path, options));
  } catch (error) {
    assertNotAborted(options.signal);
    throw new MediaError(getMediaFailure(error, 'unreadable'), `encoding ${path} failed: ${error}`);
  }
}
