import { compareBySortIndex, groupBy } from '../collections';
import { hasSameText } from '../contentChanges';
import { listStepMediaItems, type ProcedureContent } from '../procedureContent';
import type { RecordSet } from '../records';

/** Groups `records` by procedure, in the Library order of the phone that they come from. */
export function groupIncomingContents(records: RecordSet): ProcedureContent[] {
  const proceduresByCategoryId = groupBy(
    [...records.procedures].sort(compareBySortIndex),
    (procedure) => procedure.categoryId,
  );
  const stepsByProcedureId = groupBy(records.steps, (step) => step.procedureId);
  const mediaByStepId = groupBy(records.mediaItems, (item) => item.stepId);
  const questionsByProcedureId = groupBy(records.quizQuestions, (question) => question.procedureId);
  const categoryIds = [...records.categories].sort(compareBySortIndex).map(({ id }) => id);

  return [...categoryIds, null]
    .flatMap((categoryId) => proceduresByCategoryId.get(categoryId) ?? [])
    .map((procedure) => {
      const steps = (stepsByProcedureId.get(procedure.id) ?? [])
        .sort((first, second) => first.index - second.index)
        .map((step, index) => (step.index === index ? step : { ...step, index }));
      return {
        procedure,
        steps,
        mediaItems: steps
          .flatMap((step) => mediaByStepId.get(step.id) ?? [])
          .sort(compareBySortIndex),
        quizQuestions: (questionsByProcedureId.get(procedure.id) ?? []).sort(compareBySortIndex),
      };
    });
}

function serializeChildContent(content: ProcedureContent): string {
  return JSON.stringify([
    content.steps.map(({ id, title, body, highlighted, highlightNote }) => [
      [id, title, body, highlighted, highlightNote],
      listStepMediaItems(content, id).map((item) => item.id),
    ]),
    content.quizQuestions.map(({ text, options, correctIndex }) => [text, options, correctIndex]),
  ]);
}

/** Ignores what differs between phones: file names, the category and the card's position. */
export function hasSameContent(first: ProcedureContent, second: ProcedureContent): boolean {
  return (
    hasSameText(first.procedure, second.procedure) &&
    serializeChildContent(first) === serializeChildContent(second)
  );
}
