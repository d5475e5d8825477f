import type { ChangeSet, RuleContext } from './changeSet';
import type { ExecutionRun, Step } from './records';
import { findLearner, type ShopState } from './shopState';

export function startRun(
  procedureId: string,
  learnerId: string | null,
  { createId, now }: RuleContext,
): ExecutionRun {
  return {
    id: createId(),
    procedureId,
    learnerId,
    startedAt: now,
    endedAt: null,
    lastConfirmedAt: null,
    confirmedStepIds: [],
    state: 'running',
  };
}

/** Confirms `steps[stepIndex]` if it is the next unconfirmed step. The last one ends the run. */
export function confirmStep(
  run: ExecutionRun,
  steps: readonly Step[],
  stepIndex: number,
  now: string,
): ExecutionRun {
  if (run.state !== 'running' || stepIndex !== run.confirmedStepIds.length) {
    return run;
  }
  const confirmedStepIds = steps.slice(0, stepIndex + 1).map((step) => step.id);
  const confirmedRun = { ...run, confirmedStepIds, lastConfirmedAt: now };
  return confirmedStepIds.length === steps.length
    ? { ...confirmedRun, state: 'done', endedAt: now }
    : confirmedRun;
}

export function abandonRun(run: ExecutionRun, endedAt: string): ExecutionRun {
  return { ...run, state: 'abandoned', endedAt };
}

/** Ends a run that the app never finished, at its last Confirm. */
export function abandonInterruptedRun(run: ExecutionRun): ExecutionRun {
  return abandonRun(run, run.lastConfirmedAt ?? run.startedAt);
}

/** Stores nothing if the procedure of `run` was deleted, and no learnerId if its learner was. */
export function recordRun(state: ShopState, run: ExecutionRun): ChangeSet {
  if (!state.contentByProcedureId.has(run.procedureId)) {
    return {};
  }
  const learnerId = findLearner(state, run.learnerId)?.id ?? null;
  return { put: { executionRuns: [{ ...run, learnerId }] } };
}

/** Zero, not negative, when the clock was set back during the run. */
export function getElapsedMs(startedAt: string, endedAt: string): number {
  return Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
}
