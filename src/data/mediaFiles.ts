import type { MediaItem } from '../domain/records';
import type { ShopState } from '../domain/shopState';
import type { FileStore } from '../platform/FileStore';

export function getMediaDirectory(fileStore: FileStore): string {
  return `${fileStore.documentDirectory}/media`;
}

/** Holds staged imports, backup copies and recordings in progress. Every launch empties it. */
export function getTemporaryDirectory(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/temporary`;
}

export function getMediaPath(fileStore: FileStore, fileName: string): string {
  return `${getMediaDirectory(fileStore)}/${fileName}`;
}

export function listMediaItems(state: ShopState): MediaItem[] {
  return Array.from(state.contentByProcedureId.values()).flatMap((content) => content.mediaItems);
}

/** Never rejects: the next launch removes a file that could not be removed now. */
export async function removeMediaFiles(
  fileStore: FileStore,
  fileNames: readonly string[],
): Promise<void> {
  await Promise.allSettled(
    fileNames.map((name) => fileStore.remove(getMediaPath(fileStore, name))),
  );
}

export async function removeOrphanedMediaFiles(
  fileStore: FileStore,
  state: ShopState,
): Promise<void> {
  const referencedNames = new Set(listMediaItems(state).map((mediaItem) => mediaItem.fileName));
  const fileNames = await fileStore.listFileNames(getMediaDirectory(fileStore));
  await removeMediaFiles(
    fileStore,
    fileNames.filter((name) => !referencedNames.has(name)),
  );
}
