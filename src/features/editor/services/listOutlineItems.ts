import type { TFunction } from 'i18next';
import {
  isCompleteQuestion,
  listStepMediaItems,
  type ProcedureContent,
} from '../../../domain/procedureContent';
import type { MediaItem, Step } from '../../../domain/records';
import { isBlank } from '../../../domain/text';
import { getStepTitle } from '../../../shared/i18n/displayText';

/** A step or a question. Its fields are primitives, so a memoized row ignores other rows' edits. */
export interface OutlineEntry {
  kind: 'step' | 'question';
  id: string;
  /** Among the entries of its kind. */
  index: number;
  isLast: boolean;
  title: string;
  isHighlighted?: boolean;
  isIncomplete?: boolean;
  photoCount?: number;
  videoCount?: number;
  audioCount?: number;
}

/** Steps and questions share one draggable list, with the quiz heading as a row between them. */
export type OutlineItem = OutlineEntry | { kind: 'quizHeading'; id: string };

function getStepRowTitle(t: TFunction, step: Step): string {
  const text = [step.title, step.body, step.highlightNote].find((field) => !isBlank(field));
  return text?.trim() ?? getStepTitle(t, step);
}

function countMediaItems(mediaItems: readonly MediaItem[], kind: MediaItem['kind']): number {
  return mediaItems.filter((mediaItem) => mediaItem.kind === kind).length;
}

function listStepEntries(t: TFunction, content: ProcedureContent): OutlineEntry[] {
  return content.steps.map((step, index) => {
    const mediaItems = listStepMediaItems(content, step.id);
    return {
      kind: 'step',
      id: step.id,
      index,
      isLast: index === content.steps.length - 1,
      title: getStepRowTitle(t, step),
      isHighlighted: step.highlighted,
      photoCount: countMediaItems(mediaItems, 'photo'),
      videoCount: countMediaItems(mediaItems, 'video'),
      audioCount: countMediaItems(mediaItems, 'audio'),
    };
  });
}

function listQuestionEntries(t: TFunction, { quizQuestions }: ProcedureContent): OutlineEntry[] {
  return quizQuestions.map((question, index) => ({
    kind: 'question',
    id: question.id,
    index,
    isLast: index === quizQuestions.length - 1,
    title: question.text.trim() || t('editor.question.number', { number: index + 1 }),
    isIncomplete: !isCompleteQuestion(question),
  }));
}

export function listOutlineItems(
  t: TFunction,
  content: ProcedureContent | undefined,
): OutlineItem[] {
  return [
    ...(content ? listStepEntries(t, content) : []),
    { kind: 'quizHeading', id: 'quizHeading' },
    ...(content ? listQuestionEntries(t, content) : []),
  ];
}
