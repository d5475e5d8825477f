import type { ExecutionRun } from './records';

/** Ends a run that the app never finished, at its last Confirm. */
export function abandonInterruptedRun(run: ExecutionRun): ExecutionRun {
  return { ...run, state: 'abandoned', endedAt: run.lastConfirmedAt ?? run.startedAt };
}

/** Zero, not negative, when the clock was set back during the run. */
export function getElapsedMs(startedAt: string, endedAt: string): number {
  return Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
}
