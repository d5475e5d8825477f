import { useState } from 'react';
import { getNoteChange, type NoteChange } from '../../../domain/notes';
import { listCompleteQuestions, type ProcedureContent } from '../../../domain/procedureContent';
import { canRecordProgress, recordTraining } from '../../../domain/progress';
import type { Learner, Step } from '../../../domain/records';
import { findProgress, getContent } from '../../../domain/shopState';
import { useShopStore } from '../../../shared/contexts';
import { useShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation } from '../../../shared/routes';
import { type CommitFailure, useRetryableCommit } from '../../../shared/session/useRetryableCommit';

interface TrainingSessionViewModel {
  /** Undefined after Finish. */
  step: Step | undefined;
  noteChange: NoteChange | null;
  isFirstStep: boolean;
  isLastStep: boolean;
  /** The questions that a quiz started now would ask; zero if its result could not be stored. */
  quizQuestionCount: number;
  commitFailure: CommitFailure | null;
  showPreviousStep: () => void;
  showNextStep: () => void;
  finish: () => void;
  startQuiz: () => void;
  close: () => void;
}

export function useTrainingSessionViewModel(
  content: ProcedureContent,
  learner: Learner,
): TrainingSessionViewModel {
  const navigation = useRootNavigation();
  const store = useShopStore();
  const { commit, failure } = useRetryableCommit();
  const procedureId = content.procedure.id;
  const [initialProgress] = useState(() => findProgress(store.getState(), learner.id, procedureId));
  const [stepIndex, setStepIndex] = useState(0);
  const step = content.steps[stepIndex];
  const quizQuestionCount = useShopState((state) =>
    canRecordProgress(state, learner.id, procedureId)
      ? listCompleteQuestions(getContent(state, procedureId)).length
      : 0,
  );

  function finish(): void {
    const finishedAt = new Date().toISOString();
    commit((state) => recordTraining(state, learner.id, content, finishedAt));
    setStepIndex(content.steps.length);
  }

  return {
    step,
    noteChange: step ? getNoteChange(step, initialProgress) : null,
    isFirstStep: stepIndex === 0,
    isLastStep: stepIndex === content.steps.length - 1,
    quizQuestionCount,
    commitFailure: failure,
    // No updater functions here: two presses before the next render must move one step.
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    showNextStep: () => setStepIndex(stepIndex + 1),
    finish,
    startQuiz: () => navigation.replace('Quiz', { procedureId, learnerId: learner.id }),
    close: () => navigation.goBack(),
  };
}
