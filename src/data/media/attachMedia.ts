import { addMediaItem, countFreeMediaSlots } from '../../domain/media';
import { createMediaFileName } from '../../domain/mediaFileName';
import type { StepLocation } from '../../domain/steps';
import { getMediaPath } from '../mediaFiles';
import type { ShopStore } from '../ShopStore';
import {
  encodeMedia,
  type EncodingOptions,
  type EncodingServices,
  type MediaSource,
} from './encodeMedia';
import { assertNotAborted, MediaError } from './MediaError';
import { removeTemporaryFiles } from './removeTemporaryFiles';

const MIME_BY_KIND = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' } as const;

export interface AttachmentTarget {
  store: ShopStore;
  services: EncodingServices;
  location: StepLocation;
}

/** Moves the file into the media directory, then commits. A failed commit moves it back. */
async function storeMediaFile(
  { store, location }: AttachmentTarget,
  { kind, path, durationSec }: MediaSource,
  signal: AbortSignal,
): Promise<void> {
  const { fileStore } = store;
  const bytes = await fileStore.getByteCount(path);
  if (!bytes) {
    throw new MediaError('unreadable', `path ${path} is missing or empty`);
  }
  const id = store.createId();
  const fileName = createMediaFileName(kind, id);
  const mediaPath = getMediaPath(fileStore, fileName);
  const fields = { id, kind, fileName, mime: MIME_BY_KIND[kind], bytes, durationSec };

  await fileStore.move(path, mediaPath);
  try {
    await store.editProcedure(location.procedureId, (content) => {
      assertNotAborted(signal);
      if (countFreeMediaSlots(content, location.stepId) === 0) {
        throw new MediaError('stepFull', `stepId ${location.stepId} has no free media slot`);
      }
      return addMediaItem(content, location, fields);
    });
  } catch (error) {
    await fileStore.move(mediaPath, path);
    throw error;
  }
}

/**
 * Encodes `source` and appends it to the target step. On success the source file is gone.
 * On failure it is the only file left, so the caller can try again.
 */
export async function attachMedia(
  target: AttachmentTarget,
  source: MediaSource,
  options: EncodingOptions,
): Promise<void> {
  const { fileStore } = target.store;
  const encodedPath = await encodeMedia(target.services, source, options);
  try {
    await storeMediaFile(target, { ...source, path: encodedPath }, options.signal);
  } catch (error) {
    await removeTemporaryFiles(fileStore, encodedPath === source.path ? [] : [encodedPath]);
    throw error;
  }
  await removeTemporaryFiles(fileStore, [source.path]);
}
