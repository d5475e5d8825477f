import { type ChangeSet, combineChangeSets, type RuleContext } from '../changeSet';
import type { History } from '../deletion';
import type { ProcedureContent } from '../procedureContent';
import type { Category, RecordSet } from '../records';
import type { ShopState } from '../shopState';
import { getImportAction, type ImportAction, type ImportChoices } from './importChoices';
import { ImportError } from './ImportError';
import { type ImportPreview, previewImport } from './importPreview';
import { groupIncomingContents } from './incomingContents';
import { LibraryPlacement } from './LibraryPlacement';
import { type AvailableFiles, MediaPlan } from './MediaPlan';
import { endImportedRun, planLearning } from './planLearning';
import { planProcedure } from './planProcedure';

export interface ImportSummary {
  procedureCountByAction: Partial<Record<ImportAction, number>>;
  /** The progress records that were added or changed. */
  progressCount: number;
  /** The imported media items that have no file on this phone. */
  missingFileCount: number;
}

export interface ImportPlan {
  changes: ChangeSet;
  mediaPlan: MediaPlan;
  summary: ImportSummary;
}

function listChildIds({ steps, mediaItems, quizQuestions }: ProcedureContent): string[] {
  return [...steps, ...mediaItems, ...quizQuestions].map(({ id }) => id);
}

/** Storing a child under an id that another local procedure owns would take it from that one. */
function validateChildOwners(state: ShopState, preview: ImportPreview): void {
  const ownerIdByChildId = new Map<string, string>();
  state.contentByProcedureId.forEach((content, procedureId) => {
    listChildIds(content).forEach((id) => ownerIdByChildId.set(id, procedureId));
  });
  for (const { incoming } of preview.procedures) {
    const { id: procedureId } = incoming.procedure;
    const takenId = listChildIds(incoming).find(
      (id) => (ownerIdByChildId.get(id) ?? procedureId) !== procedureId,
    );
    if (takenId) {
      throw new ImportError(
        'damaged',
        `id ${takenId} of procedure ${procedureId} belongs to another procedure`,
      );
    }
  }
}

/** The categories that an added procedure is in, and those that were empty at the source. */
function listNeededCategories(
  records: RecordSet,
  preview: ImportPreview,
  choices: ImportChoices,
): Category[] {
  const usedIds = new Set(records.procedures.map((procedure) => procedure.categoryId));
  const neededIds = new Set(
    preview.procedures
      .filter((item) => getImportAction(item, choices) === 'add')
      .map((item) => item.incoming.procedure.categoryId),
  );
  return records.categories.filter(({ id }) => neededIds.has(id) || !usedIds.has(id));
}

interface MergeInput {
  records: RecordSet;
  choices: ImportChoices;
  files: AvailableFiles;
  localHistory: History;
}

export function planMerge(
  state: ShopState,
  { records, choices, files, localHistory }: MergeInput,
  { createId, now }: RuleContext,
): ImportPlan {
  const preview = previewImport(state, records);
  validateChildOwners(state, preview);
  const placement = new LibraryPlacement(state, listNeededCategories(records, preview, choices));
  const mediaPlan = new MediaPlan(files, createId);
  const learningChanges = planLearning({ state, records, preview, choices, localHistory, now });
  const changes = combineChangeSets([
    { put: { categories: placement.createdCategories } },
    ...preview.procedures.map((item) =>
      planProcedure(item, { choices, placement, mediaPlan, createId }),
    ),
    learningChanges,
  ]);

  const procedureCountByAction: ImportSummary['procedureCountByAction'] = {};
  for (const item of preview.procedures) {
    const action = getImportAction(item, choices);
    procedureCountByAction[action] = (procedureCountByAction[action] ?? 0) + 1;
  }
  const progressCount =
    records.progress.length > 0 ? (learningChanges.put?.progress?.length ?? 0) : 0;
  const { missingFileCount } = mediaPlan;
  return {
    changes,
    mediaPlan,
    summary: { procedureCountByAction, progressCount, missingFileCount },
  };
}

interface ReplaceAllInput {
  records: RecordSet;
  files: AvailableFiles;
  /** When the backup was made. It is the last backup of the data that the phone then holds. */
  createdAt: string;
}

/** The phone keeps its own id, name and language. */
export function planReplaceAll(
  state: ShopState,
  { records, files, createdAt }: ReplaceAllInput,
  { createId }: RuleContext,
): ImportPlan {
  const mediaPlan = new MediaPlan(files, createId);
  const currentLearnerId = records.settings[0]?.currentLearnerId ?? null;
  const put = {
    ...records,
    steps: groupIncomingContents(records).flatMap((content) => content.steps),
    mediaItems: records.mediaItems.map((item) => mediaPlan.resolveItem(item)),
    executionRuns: records.executionRuns.map(endImportedRun),
    settings: [{ ...state.settings, currentLearnerId, lastBackupAt: createdAt }],
  };
  const summary = {
    procedureCountByAction: { add: records.procedures.length },
    progressCount: records.progress.length,
    missingFileCount: mediaPlan.missingFileCount,
  };
  return { changes: { replacesAll: true, put }, mediaPlan, summary };
}
