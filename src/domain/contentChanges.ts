import { type ChangeSet, isEmptyChangeSet, type RuleContext } from './changeSet';
import { indexById } from './collections';
import type { ProcedureContent } from './procedureContent';
import type { Procedure } from './records';
import type { ShopState } from './shopState';
import { getNextProcedureSortIndex } from './sortIndex';

export type ContentEdit = (content: ProcedureContent) => ProcedureContent;

/** The content of a procedure that is not stored yet. Its first edit makes it revision 1. */
export function createBlankContent(procedureId: string, now: string): ProcedureContent {
  const procedure: Procedure = {
    id: procedureId,
    title: '',
    description: '',
    categoryId: null,
    labels: [],
    sortIndex: 0,
    templateKey: null,
    updatedAt: now,
    revision: 0,
  };
  return { procedure, steps: [], mediaItems: [], quizQuestions: [] };
}

function isEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function diffRecords<Item extends { id: string }>(
  previousRecords: readonly Item[],
  nextRecords: readonly Item[],
): { put: Item[]; remove: Item[] } {
  const previousById = indexById(previousRecords);
  const nextById = indexById(nextRecords);
  return {
    put: nextRecords.filter((record) => !isEqual(record, previousById.get(record.id))),
    remove: previousRecords.filter((record) => !nextById.has(record.id)),
  };
}

/** The step, media and question records that turn `previous` into `next`. */
export function diffChildRecords(previous: ProcedureContent, next: ProcedureContent): ChangeSet {
  const steps = diffRecords(previous.steps, next.steps);
  const media = diffRecords(previous.mediaItems, next.mediaItems);
  const questions = diffRecords(previous.quizQuestions, next.quizQuestions);
  return {
    put: { steps: steps.put, mediaItems: media.put, quizQuestions: questions.put },
    remove: { steps: steps.remove, mediaItems: media.remove, quizQuestions: questions.remove },
  };
}

/** Numbers steps and questions by list position, and drops the media of removed steps. */
function normalizeContent(content: ProcedureContent): ProcedureContent {
  const stepById = indexById(content.steps);
  return {
    procedure: content.procedure,
    steps: content.steps.map((step, index) => (step.index === index ? step : { ...step, index })),
    mediaItems: content.mediaItems.filter((mediaItem) => stepById.has(mediaItem.stepId)),
    quizQuestions: content.quizQuestions.map((question, sortIndex) =>
      question.sortIndex === sortIndex ? question : { ...question, sortIndex },
    ),
  };
}

export function hasSameText(first: Procedure, second: Procedure): boolean {
  return (
    first.title === second.title &&
    first.description === second.description &&
    isEqual(first.labels, second.labels)
  );
}

/**
 * Applies `edit` to the procedure `procedureId`, which the first effective edit creates.
 * A content change raises the revision. A category change moves the card to the end of that
 * category and raises nothing.
 */
export function editProcedure(
  state: ShopState,
  procedureId: string,
  edit: ContentEdit,
  { now }: RuleContext,
): ChangeSet {
  const stored = state.contentByProcedureId.get(procedureId);
  const previous = stored ?? createBlankContent(procedureId, now);
  const next = normalizeContent(edit(previous));
  const childChanges = diffChildRecords(previous, next);
  const isEdited =
    !isEmptyChangeSet(childChanges) || !hasSameText(previous.procedure, next.procedure);
  const isMoved = previous.procedure.categoryId !== next.procedure.categoryId;
  if (!isEdited && !isMoved) {
    return {};
  }

  const procedure = { ...next.procedure };
  if (isEdited || !stored) {
    procedure.revision = previous.procedure.revision + 1;
    procedure.updatedAt = now;
  }
  if (isMoved || !stored) {
    procedure.sortIndex = getNextProcedureSortIndex(state, procedure.categoryId);
  }
  return { put: { ...childChanges.put, procedures: [procedure] }, remove: childChanges.remove };
}
