import type { FileStore } from '../platform/FileStore';
import { getTemporaryDirectory } from './mediaFiles';

interface WorkDirectory {
  path: string;
  /** Never rejects: the next launch removes a directory that could not be removed now. */
  remove: () => Promise<void>;
}

/** A new, empty directory for one backup or import. `id` must be unique. */
export async function createWorkDirectory(
  fileStore: FileStore,
  id: string,
): Promise<WorkDirectory> {
  const path = `${getTemporaryDirectory(fileStore)}/${id}`;
  await fileStore.createDirectory(path);
  return { path, remove: () => fileStore.remove(path).catch(() => undefined) };
}
