import { replaceAllRecords, validateFreeSpace } from '../../../data/import/importRecords';
import { MediaStage } from '../../../data/import/MediaStage';
import type { ShopStore } from '../../../data/ShopStore';
import { createWorkDirectory } from '../../../data/workDirectory';
import { ImportError } from '../../../domain/import/ImportError';
import type { ImportSummary } from '../../../domain/import/planImport';
import type { PickedDocument } from '../../../platform/DocumentPicker';
import type { Services } from '../../../platform/Services';
import { type TaskMonitor, throwIfAborted } from './ProgressTracker';
import { type BackupContents, readBackupFile } from './readBackupFile';

/** A backup that is valid to its last byte, with its media files ready to be moved in. */
export interface StagedBackup extends BackupContents {
  fileName: string | null;
  stage: MediaStage;
  /** Removes the staged files that no import has taken. */
  discard: () => Promise<void>;
}

/** Changes nothing outside the temporary directory, and leaves nothing there if it rejects. */
export async function stageBackup(
  services: Pick<Services, 'fileStore' | 'sha256' | 'device'>,
  document: PickedDocument,
  monitor: TaskMonitor,
): Promise<StagedBackup> {
  const { fileStore } = services;
  if (document.byteCount === 0) {
    throw new ImportError('notBackup', 'document.byteCount is 0');
  }
  await validateFreeSpace(fileStore, document.byteCount ?? 0);

  const directory = await createWorkDirectory(fileStore, services.device.createId());
  try {
    const path = `${directory.path}/document`;
    const stage = new MediaStage(fileStore, directory.path);
    await document.copyToPath(path);
    const contents = await readBackupFile(services, path, stage, monitor);
    await fileStore.remove(path);
    throwIfAborted(monitor.signal);
    return { ...contents, fileName: document.name, stage, discard: directory.remove };
  } catch (error) {
    await directory.remove();
    throw error;
  }
}

export function replaceAllWithBackup(
  store: ShopStore,
  { records, createdAt, stage }: StagedBackup,
): Promise<ImportSummary> {
  // The settings record repeats the header's createdAt, and unlike the header it has a checksum.
  const lastBackupAt = records.settings[0]?.lastBackupAt ?? createdAt;
  return replaceAllRecords(store, records, lastBackupAt, stage);
}
