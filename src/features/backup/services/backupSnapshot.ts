import { getMediaPath } from '../../../data/mediaFiles';
import type { ShopStore } from '../../../data/ShopStore';
import { removeDanglingReferences } from '../../../domain/danglingRecords';
import { validateReferences } from '../../../domain/import/validateRecords';
import { MAX_MEDIA_FILE_BYTES } from '../../../domain/limits';
import type { MediaItem, RecordSet } from '../../../domain/records';

export interface BackupSnapshot {
  createdAt: string;
  records: RecordSet;
  /** The media items in `records` that have a file to back up. */
  mediaItemsWithFile: readonly MediaItem[];
}

/** Reads the store as a restore will accept it: each media item has the size of its file. */
export async function takeBackupSnapshot(store: ShopStore): Promise<BackupSnapshot> {
  const { fileStore } = store;
  const createdAt = new Date().toISOString();
  const records = removeDanglingReferences(await store.readAllRecords());
  validateReferences(records);

  const mediaItemsWithFile: MediaItem[] = [];
  const mediaItemsWithoutFile: MediaItem[] = [];
  for (const item of records.mediaItems) {
    const byteCount = await fileStore.getByteCount(getMediaPath(fileStore, item.fileName));
    if (byteCount === null || byteCount > MAX_MEDIA_FILE_BYTES) {
      mediaItemsWithoutFile.push(item);
    } else {
      mediaItemsWithFile.push({ ...item, bytes: byteCount });
    }
  }

  return {
    createdAt,
    mediaItemsWithFile,
    records: {
      ...records,
      mediaItems: [...mediaItemsWithFile, ...mediaItemsWithoutFile],
      settings: records.settings.map((settings) => ({ ...settings, lastBackupAt: createdAt })),
    },
  };
}
