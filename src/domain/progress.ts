import type { Procedure, Progress } from './records';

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
