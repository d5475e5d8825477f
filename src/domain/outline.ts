import { moveItem } from './collections';
import type { ProcedureContent } from './procedureContent';

function moveRecord<Item extends { id: string }>(
  records: readonly Item[],
  recordId: string,
  toIndex: number,
): readonly Item[] {
  const fromIndex = records.findIndex((record) => record.id === recordId);
  return fromIndex === -1 ? records : moveItem(records, fromIndex, toIndex);
}

/** Moves the step or question `recordId` to `toIndex` among the records of its own kind. */
export function moveOutlineRecord(
  content: ProcedureContent,
  recordId: string,
  toIndex: number,
): ProcedureContent {
  return {
    ...content,
    steps: moveRecord(content.steps, recordId, toIndex),
    quizQuestions: moveRecord(content.quizQuestions, recordId, toIndex),
  };
}
