import type { ChangeSet, RuleContext } from './changeSet';
import { groupBy } from './collections';
import { isDraft } from './procedureContent';
import { getTrainingStatus, isReviewNeeded, type TrainingStatus } from './progress';
import type { Learner, Procedure, Progress } from './records';
import { findProgress, listContents, type ShopState } from './shopState';

/** One row of a learner's procedure × status grid. */
export interface ProcedureProgress {
  procedure: Procedure;
  progress: Progress | undefined;
}

/** A learner who has finished training on a procedure. */
export interface TrainedLearner {
  learner: Learner;
  progress: Progress;
}

export interface ProgressSummary {
  countByStatus: Record<TrainingStatus, number>;
  reviewCount: number;
}

export const GRID_STATUS_ORDER = ['completed', 'learned', 'not_started'] as const;

export function createLearner(name: string, { createId, now }: RuleContext): Learner {
  return { id: createId(), displayName: name.trim(), createdAt: now };
}

export function renameLearner(learner: Learner, name: string): ChangeSet {
  return { put: { learners: [{ ...learner, displayName: name.trim() }] } };
}

/** In Library order. Drafts are left out, since nobody can train on them. */
export function listTrainableProcedures(state: ShopState): Procedure[] {
  return listContents(state)
    .filter((content) => !isDraft(content))
    .map((content) => content.procedure);
}

/** The learner's progress on each of `procedures`, grouped in GRID_STATUS_ORDER. */
export function listGridRows(
  state: ShopState,
  learnerId: string,
  procedures: readonly Procedure[],
): ProcedureProgress[] {
  const rowsByStatus = groupBy(
    procedures.map((procedure) => ({
      procedure,
      progress: findProgress(state, learnerId, procedure.id),
    })),
    (row) => getTrainingStatus(row.progress),
  );
  return GRID_STATUS_ORDER.flatMap((status) => rowsByStatus.get(status) ?? []);
}

export function summarizeProgress(
  state: ShopState,
  learnerId: string,
  procedures: readonly Procedure[],
): ProgressSummary {
  const countByStatus = { completed: 0, learned: 0, not_started: 0 };
  let reviewCount = 0;
  for (const procedure of procedures) {
    const progress = findProgress(state, learnerId, procedure.id);
    countByStatus[getTrainingStatus(progress)] += 1;
    reviewCount += isReviewNeeded(procedure, progress) ? 1 : 0;
  }
  return { countByStatus, reviewCount };
}

/** Ordered by name. */
export function listTrainedLearners(state: ShopState, procedureId: string): TrainedLearner[] {
  return state.learners.flatMap((learner) => {
    const progress = findProgress(state, learner.id, procedureId);
    return progress && progress.status !== 'not_started' ? [{ learner, progress }] : [];
  });
}
