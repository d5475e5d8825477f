import type { RuleContext } from '../../domain/changeSet';
import { indexById } from '../../domain/collections';
import type { ImportChoices } from '../../domain/import/importChoices';
import { ImportError } from '../../domain/import/ImportError';
import type { AvailableFiles, MediaPlan } from '../../domain/import/MediaPlan';
import {
  type ImportPlan,
  type ImportSummary,
  planMerge,
  planReplaceAll,
} from '../../domain/import/planImport';
import { EMPTY_RECORD_SET, type MediaItem, type RecordSet } from '../../domain/records';
import type { ShopState } from '../../domain/shopState';
import type { FileStore } from '../../platform/FileStore';
import { copyFile } from '../fileStreams';
import { getMediaDirectory, getMediaPath, removeMediaFiles } from '../mediaFiles';
import { readRecords } from '../Repository';
import type { ShopStore } from '../ShopStore';
import type { MediaStage } from './MediaStage';

type Planner = (
  state: ShopState,
  files: AvailableFiles,
  context: RuleContext,
) => ImportPlan | Promise<ImportPlan>;

/** Throws an ImportError if the phone has fewer than `byteCount` bytes free. */
export async function validateFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (byteCount > freeByteCount) {
    throw new ImportError(
      'insufficientSpace',
      `byteCount ${byteCount} exceeds freeByteCount (${freeByteCount})`,
    );
  }
}

async function getAvailableFiles(
  fileStore: FileStore,
  stagedMediaIds: ReadonlySet<string>,
): Promise<AvailableFiles> {
  const fileNames = await fileStore.listFileNames(getMediaDirectory(fileStore));
  return { stagedMediaIds, localFileNames: new Set(fileNames) };
}

/** The incoming media items whose files a merge with `choices` would use: those this phone lacks. */
export async function listRequiredMediaItems(
  store: ShopStore,
  records: RecordSet,
  choices: ImportChoices,
): Promise<MediaItem[]> {
  const itemById = indexById(records.mediaItems);
  const files = await getAvailableFiles(store.fileStore, new Set(itemById.keys()));
  const input = { records, choices, files, localHistory: EMPTY_RECORD_SET };
  const { mediaPlan } = planMerge(store.getState(), input, {
    createId: store.createId,
    now: new Date().toISOString(),
  });
  return mediaPlan.stagedFileMoves.flatMap(({ mediaId }) => itemById.get(mediaId) ?? []);
}

async function installFiles(
  fileStore: FileStore,
  stage: MediaStage,
  mediaPlan: MediaPlan,
): Promise<void> {
  for (const { mediaId, fileName } of mediaPlan.stagedFileMoves) {
    await fileStore.move(stage.getPath(mediaId), getMediaPath(fileStore, fileName));
  }
  for (const { sourceFileName, fileName } of mediaPlan.localFileCopies) {
    await copyFile(
      fileStore,
      getMediaPath(fileStore, sourceFileName),
      getMediaPath(fileStore, fileName),
    );
  }
}

/**
 * Moves the files in under new names, then commits the records in one batch; the store deletes
 * replaced files last. A crash in between leaves only unreferenced files, which launch removes.
 */
async function commitImport(
  store: ShopStore,
  stage: MediaStage,
  createPlan: Planner,
): Promise<ImportSummary> {
  const { fileStore } = store;
  let plan: ImportPlan | undefined;
  try {
    await store.commit(async (state, context) => {
      plan = await createPlan(
        state,
        await getAvailableFiles(fileStore, stage.stagedMediaIds),
        context,
      );
      await installFiles(fileStore, stage, plan.mediaPlan);
      return plan.changes;
    });
  } catch (error) {
    const newFiles = plan
      ? [...plan.mediaPlan.stagedFileMoves, ...plan.mediaPlan.localFileCopies]
      : [];
    await removeMediaFiles(
      fileStore,
      newFiles.map(({ fileName }) => fileName),
    );
    throw error;
  }
  return plan!.summary;
}

/** Merges validated `records` into the store: Receive, and Restore with Merge. */
export function mergeRecords(
  store: ShopStore,
  records: RecordSet,
  choices: ImportChoices,
  stage: MediaStage,
): Promise<ImportSummary> {
  const historyCollections = (['quizAttempts', 'executionRuns'] as const).filter(
    (name) => records[name].length > 0,
  );
  return commitImport(store, stage, async (state, files, context) => {
    const localHistory = await readRecords(store.repository, historyCollections);
    return planMerge(state, { records, choices, files, localHistory }, context);
  });
}

/** Replaces every record with the validated `records` of a backup made at `createdAt`. */
export function replaceAllRecords(
  store: ShopStore,
  records: RecordSet,
  createdAt: string,
  stage: MediaStage,
): Promise<ImportSummary> {
  return commitImport(store, stage, (state, files, context) =>
    planReplaceAll(state, { records, files, createdAt }, context),
  );
}
