import type { MediaItem, Procedure, QuizQuestion, Step } from './records';
import { isBlank } from './text';

/** An immutable procedure with its child records, each list in display order. */
export interface ProcedureContent {
  procedure: Procedure;
  steps: readonly Step[];
  mediaItems: readonly MediaItem[];
  quizQuestions: readonly QuizQuestion[];
}

export type CompleteQuestion = QuizQuestion & { correctIndex: number };

export type DraftReason = 'missingTitle' | 'missingSteps' | 'missingTitleAndSteps';

/** The save rule: Train, Execute, Share and Print need a title and at least one step. */
export function getDraftReason({ procedure, steps }: ProcedureContent): DraftReason | null {
  if (isBlank(procedure.title)) {
    return steps.length === 0 ? 'missingTitleAndSteps' : 'missingTitle';
  }
  return steps.length === 0 ? 'missingSteps' : null;
}

export function isDraft(content: ProcedureContent): boolean {
  return getDraftReason(content) !== null;
}

export function isCompleteQuestion(question: QuizQuestion): question is CompleteQuestion {
  return (
    question.correctIndex !== null && !isBlank(question.text) && !question.options.some(isBlank)
  );
}

/** The questions that the quiz asks. */
export function listCompleteQuestions(content: ProcedureContent): CompleteQuestion[] {
  return content.quizQuestions.filter(isCompleteQuestion);
}

export function listStepMediaItems(content: ProcedureContent, stepId: string): MediaItem[] {
  return content.mediaItems.filter((mediaItem) => mediaItem.stepId === stepId);
}
