import { getTemporaryDirectory } from '../../../data/mediaFiles';
import type { Services } from '../../../platform/Services';

export interface WorkDirectory {
  path: string;
  /** Never rejects: the next launch removes a directory that could not be removed now. */
  remove: () => Promise<void>;
}

/** A new, empty directory for one backup or restore. */
export async function createWorkDirectory({
  fileStore,
  device,
}: Pick<Services, 'fileStore' | 'device'>): Promise<WorkDirectory> {
  const path = `${getTemporaryDirectory(fileStore)}/backup-${device.createId()}`;
  await fileStore.createDirectory(path);
  return { path, remove: () => fileStore.remove(path).catch(() => undefined) };
}
