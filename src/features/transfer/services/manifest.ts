import { encodeFrame } from '../../../data/frames/frameCodec';
import { getMediaPath } from '../../../data/mediaFiles';
import type { ShopStore } from '../../../data/ShopStore';
import { indexById } from '../../../domain/collections';
import { parseRecordSet } from '../../../domain/import/validateRecords';
import type { MediaItem, RecordSet } from '../../../domain/records';
import { selectSharedRecords, type ShareSelection } from '../../../domain/shareSelection';
import type { FileStore } from '../../../platform/FileStore';
import type { ManifestFrame, MediaFile } from './frames';
import { TransferError } from './TransferError';

export interface OutgoingOffer {
  encodedManifest: Uint8Array;
  /** The media items whose files are on offer. */
  mediaItemById: ReadonlyMap<string, MediaItem>;
}

export interface IncomingOffer {
  records: RecordSet;
  mediaFiles: readonly MediaFile[];
}

async function listItemsWithFiles(
  fileStore: FileStore,
  mediaItems: readonly MediaItem[],
): Promise<MediaItem[]> {
  const byteCounts = await Promise.all(
    mediaItems.map(({ fileName }) => fileStore.getByteCount(getMediaPath(fileStore, fileName))),
  );
  return mediaItems.filter(({ bytes }, index) => byteCounts[index] === bytes);
}

/** Throws an ImportError if the manifest would exceed the frame limit. */
export async function createOffer(
  store: ShopStore,
  selection: ShareSelection,
): Promise<OutgoingOffer> {
  const quizAttempts =
    selection.learnerIds.size > 0 ? await store.repository.listRecords('quizAttempts') : [];
  const records = selectSharedRecords(store.getState(), quizAttempts, selection);
  const offeredItems = selection.isMediaIncluded
    ? await listItemsWithFiles(store.fileStore, records.mediaItems)
    : [];
  const media = offeredItems.map(({ id, bytes }) => ({ id, bytes }));
  return {
    encodedManifest: encodeFrame<ManifestFrame>({ type: 'manifest', ...records, media }),
    mediaItemById: indexById(offeredItems),
  };
}

/** Throws unless the records are valid and each offered file matches one media item. */
export function parseOffer(manifest: ManifestFrame): IncomingOffer {
  const records = parseRecordSet(manifest);
  const unmatchedItemById = indexById(records.mediaItems);
  for (const { id, bytes } of manifest.media) {
    if (unmatchedItemById.get(id)?.bytes !== bytes) {
      throw new TransferError('invalidData', `media ${id} of ${bytes} bytes matches no media item`);
    }
    unmatchedItemById.delete(id);
  }
  return { records, mediaFiles: manifest.media };
}
