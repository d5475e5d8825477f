import type { FileStore } from '../../platform/FileStore';

/** Never rejects: a remaining file is in the cache directory, which the system reclaims. */
export async function removeTemporaryFiles(
  fileStore: FileStore,
  paths: readonly string[],
): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.remove(path)));
}
