import { countFreeMediaSlots, isVideoTooLong } from '../../domain/media';
import type { GalleryFile } from '../../platform/Gallery';
import { type AttachmentTarget, attachMedia } from './attachMedia';
import type { EncodingOptions } from './encodeMedia';
import { getMediaFailure, type MediaFailure } from './MediaError';
import { removeTemporaryFiles } from './removeTemporaryFiles';

export type GalleryFailure = MediaFailure | 'tooLong';

export interface GalleryImportProgress {
  fileIndex: number;
  fileCount: number;
  /** Of the whole import, from 0 to 1. */
  fraction: number;
}

export interface GalleryImportResult {
  /** One entry for each file that was skipped, and one for a failure that stopped the import. */
  failures: GalleryFailure[];
  /** The files that a failed write left unattached. The caller retries or removes them. */
  pendingFiles: readonly GalleryFile[];
}

/** An import outlives the step editor, and attaching to a deleted step would create it again. */
function abortOnDeletion(
  { store, location }: AttachmentTarget,
  controller: AbortController,
): () => void {
  function countStoredRecords(): number {
    const content = store.getState().contentByProcedureId.get(location.procedureId);
    return content ? 1 + content.steps.filter(({ id }) => id === location.stepId).length : 0;
  }

  let previousRecordCount = countStoredRecords();
  return store.stateStore.subscribe(() => {
    const recordCount = countStoredRecords();
    if (recordCount < previousRecordCount) {
      controller.abort();
    }
    previousRecordCount = recordCount;
  });
}

async function importFile(
  target: AttachmentTarget,
  file: GalleryFile,
  options: EncodingOptions,
): Promise<GalleryFailure | null> {
  const { procedureId, stepId } = target.location;
  const content = target.store.getState().contentByProcedureId.get(procedureId);
  if (file.kind === 'video' && isVideoTooLong(file.durationSec ?? 0)) {
    return 'tooLong';
  }
  if (countFreeMediaSlots(content, stepId) === 0) {
    return 'stepFull';
  }
  try {
    await attachMedia(target, file, options);
    return null;
  } catch (error) {
    return getMediaFailure(error, 'writeFailed');
  }
}

async function importFiles(
  target: AttachmentTarget,
  files: readonly GalleryFile[],
  signal: AbortSignal,
  onProgress: (progress: GalleryImportProgress) => void,
): Promise<GalleryImportResult> {
  const fileCount = files.length;
  const result: GalleryImportResult = { failures: [], pendingFiles: [] };

  for (const [fileIndex, file] of files.entries()) {
    const reportProgress = (fileFraction: number): void =>
      onProgress({ fileIndex, fileCount, fraction: (fileIndex + fileFraction) / fileCount });
    reportProgress(0);
    const failure = signal.aborted
      ? 'cancelled'
      : await importFile(target, file, { signal, onProgress: reportProgress });
    if (failure === 'cancelled') {
      break;
    }
    if (failure !== null) {
      result.failures.push(failure);
    }
    if (failure === 'storageFull' || failure === 'writeFailed') {
      result.pendingFiles = files.slice(fileIndex);
      break;
    }
  }

  const finishedFiles = files.filter((file) => !result.pendingFiles.includes(file));
  await removeTemporaryFiles(
    target.store.fileStore,
    finishedFiles.map((file) => file.path),
  );
  return result;
}

/**
 * Attaches the files of `loadFiles` in order, and removes every file that it does not return as
 * pending. The picker closes before it has copied its files, so the step can be deleted meanwhile.
 */
export async function importGalleryFiles(
  target: AttachmentTarget,
  loadFiles: () => Promise<readonly GalleryFile[]>,
  controller: AbortController,
  onProgress: (progress: GalleryImportProgress) => void,
): Promise<GalleryImportResult> {
  const unsubscribe = abortOnDeletion(target, controller);
  try {
    return await importFiles(target, await loadFiles(), controller.signal, onProgress);
  } finally {
    unsubscribe();
  }
}
