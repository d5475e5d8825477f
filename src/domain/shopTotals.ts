import { sumBy } from './collections';
import type { RecordSet } from './records';
import type { ShopState } from './shopState';

/** How much a phone or a backup holds. */
export interface ShopTotals {
  procedureCount: number;
  stepCount: number;
  mediaItemCount: number;
  learnerCount: number;
  progressCount: number;
  mediaByteCount: number;
  /** Null without procedures. */
  lastEditedAt: string | null;
}

export function getRecordTotals(
  records: Pick<RecordSet, 'procedures' | 'steps' | 'mediaItems' | 'learners' | 'progress'>,
): ShopTotals {
  const editTimes = records.procedures.map((procedure) => procedure.updatedAt);
  return {
    procedureCount: records.procedures.length,
    stepCount: records.steps.length,
    mediaItemCount: records.mediaItems.length,
    learnerCount: records.learners.length,
    progressCount: records.progress.length,
    mediaByteCount: sumBy(records.mediaItems, (item) => item.bytes),
    lastEditedAt: editTimes.sort().at(-1) ?? null,
  };
}

export function getShopTotals(state: ShopState): ShopTotals {
  const contents = Array.from(state.contentByProcedureId.values());
  return getRecordTotals({
    procedures: contents.map((content) => content.procedure),
    steps: contents.flatMap((content) => content.steps),
    mediaItems: contents.flatMap((content) => content.mediaItems),
    learners: state.learners,
    progress: Array.from(state.progressByLearnerId.values()).flatMap((progressByProcedureId) =>
      Array.from(progressByProcedureId.values()),
    ),
  });
}
