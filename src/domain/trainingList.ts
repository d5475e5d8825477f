import { isDraft, type ProcedureContent } from './procedureContent';
import { getTrainingStatus, isReviewNeeded } from './progress';
import type { Progress } from './records';
import { findProgress, listContents, type ShopState } from './shopState';

export const TRAINING_FILTERS = ['all', 'toLearn', 'toReview'] as const;

export type TrainingFilter = (typeof TRAINING_FILTERS)[number];

export interface TrainingEntry {
  content: ProcedureContent;
  progress: Progress | undefined;
}

export type TrainingEntriesByFilter = Record<TrainingFilter, readonly TrainingEntry[]>;

/** The procedures that meet the save rule, in Library order, with the progress of `learnerId`. */
export function listTrainingEntries(state: ShopState, learnerId: string): TrainingEntriesByFilter {
  const entries = listContents(state)
    .filter((content) => !isDraft(content))
    .map((content) => ({
      content,
      progress: findProgress(state, learnerId, content.procedure.id),
    }));
  return {
    all: entries,
    toLearn: entries.filter(({ progress }) => getTrainingStatus(progress) === 'not_started'),
    toReview: entries.filter(({ content, progress }) =>
      isReviewNeeded(content.procedure, progress),
    ),
  };
}
