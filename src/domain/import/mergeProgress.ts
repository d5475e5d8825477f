import type { Progress } from '../records';

const STATUS_RANK = { not_started: 0, learned: 1, completed: 2 };

/** Positive when `first` wins: any time beats none, a past time beats a future one, then the later. */
function compareTimes(first: string | null, second: string | null, now: string): number {
  const getRank = (time: string | null): number => (time === null ? 0 : time > now ? 1 : 2);
  return getRank(first) - getRank(second) || Date.parse(first ?? now) - Date.parse(second ?? now);
}

/** Both records must already refer to the revisions of the same procedure; see `rebaseProgress`. */
export function mergeProgress(local: Progress, incoming: Progress, now: string): Progress {
  const learnedOrder =
    compareTimes(incoming.learnedAt, local.learnedAt, now) ||
    incoming.procedureRevision - local.procedureRevision;
  const learned = learnedOrder > 0 ? incoming : local;
  const completed =
    compareTimes(incoming.completedAt, local.completedAt, now) > 0 ? incoming : local;
  return {
    ...local,
    status:
      STATUS_RANK[incoming.status] > STATUS_RANK[local.status] ? incoming.status : local.status,
    learnedAt: learned.learnedAt,
    procedureRevision: learned.procedureRevision,
    noteTextByStepId: learned.noteTextByStepId,
    completedAt: completed.completedAt,
    lastScore: completed.lastScore,
    lastTotal: completed.lastTotal,
  };
}

export interface RevisionMapping {
  /** The procedure's revision on the phone that the progress comes from. */
  sourceRevision: number;
  keptRevision: number;
  isSameContent: boolean;
}

/** Restates `progress` against the kept procedure: current only if earned on the same content. */
export function rebaseProgress(
  progress: Progress,
  { sourceRevision, keptRevision, isSameContent }: RevisionMapping,
): Progress {
  const isCurrent = isSameContent && progress.procedureRevision >= sourceRevision;
  const procedureRevision = isCurrent
    ? keptRevision
    : Math.min(progress.procedureRevision, keptRevision - 1);
  return procedureRevision === progress.procedureRevision
    ? progress
    : { ...progress, procedureRevision };
}
