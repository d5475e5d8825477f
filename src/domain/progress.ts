import type { ChangeSet } from './changeSet';
import { getNoteTextByStepId } from './notes';
import type { ProcedureContent } from './procedureContent';
import type { Procedure, Progress } from './records';
import { findLearner, findProgress, type ShopState } from './shopState';

export type TrainingStatus = Progress['status'];

export function getTrainingStatus(progress: Progress | undefined): TrainingStatus {
  return progress?.status ?? 'not_started';
}

export function isReviewNeeded(procedure: Procedure, progress: Progress | undefined): boolean {
  return (
    progress !== undefined &&
    progress.status !== 'not_started' &&
    procedure.revision > progress.procedureRevision
  );
}

/** The progress of `learnerId` after Finish on `content`. A completed status and its score stay. */
export function finishTraining(
  previous: Progress | undefined,
  learnerId: string,
  { procedure, steps }: ProcedureContent,
  finishedAt: string,
): Progress {
  return {
    learnerId,
    procedureId: procedure.id,
    completedAt: null,
    lastScore: null,
    lastTotal: null,
    ...previous,
    status: previous?.status === 'completed' ? 'completed' : 'learned',
    learnedAt: finishedAt,
    procedureRevision: procedure.revision,
    noteTextByStepId: getNoteTextByStepId(steps),
  };
}

/** False once the learner or the procedure is deleted, when a new record would be an orphan. */
export function canRecordProgress(
  state: ShopState,
  learnerId: string,
  procedureId: string,
): boolean {
  return findLearner(state, learnerId) !== undefined && state.contentByProcedureId.has(procedureId);
}

/** `content` is the procedure as the learner saw it, which may be older than the stored one. */
export function recordTraining(
  state: ShopState,
  learnerId: string,
  content: ProcedureContent,
  finishedAt: string,
): ChangeSet {
  if (!canRecordProgress(state, learnerId, content.procedure.id)) {
    return {};
  }
  const previous = findProgress(state, learnerId, content.procedure.id);
  return { put: { progress: [finishTraining(previous, learnerId, content, finishedAt)] } };
}
