import type { ChangeSet } from './changeSet';
import { listCompleteQuestions, type ProcedureContent } from './procedureContent';
import { canRecordProgress, finishTraining } from './progress';
import type { Progress, QuizAttempt } from './records';
import { findProgress, type ShopState } from './shopState';

/** `answers` holds the chosen option index of each complete question of `content`. */
export function countCorrectAnswers(content: ProcedureContent, answers: readonly number[]): number {
  return listCompleteQuestions(content).filter(
    (question, index) => question.correctIndex === answers[index],
  ).length;
}

/** Stores the attempt, scored against `content`, and completes the procedure at any score. */
export function recordQuizAttempt(
  state: ShopState,
  content: ProcedureContent,
  submission: Omit<QuizAttempt, 'procedureId' | 'score'>,
): ChangeSet {
  const { learnerId, answers, takenAt } = submission;
  const procedureId = content.procedure.id;
  if (!canRecordProgress(state, learnerId, procedureId)) {
    return {};
  }
  const score = countCorrectAnswers(content, answers);
  // The quiz follows Finish, so progress is absent only if that commit failed.
  const learnedProgress =
    findProgress(state, learnerId, procedureId) ??
    finishTraining(undefined, learnerId, content, takenAt);
  const progress: Progress = {
    ...learnedProgress,
    status: 'completed',
    completedAt: takenAt,
    lastScore: score,
    lastTotal: answers.length,
  };
  return { put: { progress: [progress], quizAttempts: [{ ...submission, procedureId, score }] } };
}
