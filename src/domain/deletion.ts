import type { ChangeSet } from './changeSet';
import type { Learner, RecordSet } from './records';
import {
  getContent,
  listLearnerProgress,
  listProcedureProgress,
  type ShopState,
} from './shopState';

/** The records of a procedure or a learner that ShopState does not hold. */
export type History = Pick<RecordSet, 'quizAttempts' | 'executionRuns'>;

export function deleteProcedure(
  state: ShopState,
  procedureId: string,
  history: History,
): ChangeSet {
  const { procedure, ...childRecords } = getContent(state, procedureId);
  const progress = listProcedureProgress(state, procedureId);
  return { remove: { procedures: [procedure], ...childRecords, progress, ...history } };
}

export function deleteLearner(state: ShopState, learner: Learner, history: History): ChangeSet {
  const { settings } = state;
  return {
    remove: {
      learners: [learner],
      progress: listLearnerProgress(state, learner.id),
      quizAttempts: history.quizAttempts,
    },
    put: {
      executionRuns: history.executionRuns.map((run) => ({ ...run, learnerId: null })),
      settings:
        settings.currentLearnerId === learner.id ? [{ ...settings, currentLearnerId: null }] : [],
    },
  };
}
