import type { ShopStore } from '../../../data/ShopStore';
import { createWorkDirectory } from '../../../data/workDirectory';
import type { Services } from '../../../platform/Services';
import { BACKUP_FORMAT } from './backupFormat';
import { takeBackupSnapshot } from './backupSnapshot';
import { type TaskMonitor, throwIfAborted } from './ProgressTracker';
import { writeBackupFile } from './writeBackupFile';

export type BackupDestination = 'directory' | 'shareSheet';

export interface ExportedBackup {
  destination: BackupDestination;
  createdAt: string;
  fileName: string;
  byteCount: number;
  missingFileCount: number;
}

interface ExportMonitor extends TaskMonitor {
  /** The file is complete, and the system's dialog opens. Aborting has no effect from here on. */
  onFileWritten: () => void;
}

/** "shopstep-2026-01-08-0930.procbackup", in local time. */
function createBackupFileName(createdAt: string): string {
  const date = new Date(createdAt);
  const [month, day, hours, minutes] = [
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  ].map((value) => String(value).padStart(2, '0'));
  return `shopstep-${date.getFullYear()}-${month}-${day}-${hours}${minutes}.${BACKUP_FORMAT}`;
}

/** Writes a backup to the cache and hands it over. Null when the user cancels the dialog. */
export async function exportBackup(
  services: Services,
  store: ShopStore,
  destination: BackupDestination,
  monitor: ExportMonitor,
): Promise<ExportedBackup | null> {
  const snapshot = await takeBackupSnapshot(store);
  const { createdAt, records, mediaItemsWithFile } = snapshot;
  const missingFileCount = records.mediaItems.length - mediaItemsWithFile.length;
  const fileName = createBackupFileName(createdAt);
  const directory = await createWorkDirectory(services.fileStore, store.createId());
  const path = `${directory.path}/${fileName}`;
  let isHandedOver = false;
  try {
    await writeBackupFile(services, snapshot, path, monitor);
    const byteCount = (await services.fileStore.getByteCount(path)) ?? 0;
    throwIfAborted(monitor.signal);
    monitor.onFileWritten();
    isHandedOver = await (destination === 'directory'
      ? services.documentPicker.saveDocument(path)
      : services.shareSheet.shareFile(path));
    return isHandedOver ? { destination, createdAt, fileName, byteCount, missingFileCount } : null;
  } finally {
    // An Android share target may read the file at any later time, so the next launch removes it.
    if (!isHandedOver || destination === 'directory') {
      await directory.remove();
    }
  }
}
