import type { ShopStore } from '../../../data/ShopStore';
import type { TransferServices } from '../../../platform/TransferServices';
import type { ByteProgress } from '../../../shared/importing/ByteProgressPanel';
import { getTransferFailure, type TransferFailure } from './TransferError';

const MIN_PROGRESS_INTERVAL_MS = 100;

export interface TransferContext<State> {
  services: TransferServices;
  store: ShopStore;
  /** This phone's name, as the other phone shows it. */
  deviceName: string;
  /** Aborting cancels a running transfer, and releases the port of one that has ended. */
  signal: AbortSignal;
  onStateChange: (state: State) => void;
}

export interface FailedState {
  phase: 'failed';
  failure: TransferFailure;
}

export function createFailedState(error: unknown, signal: AbortSignal): FailedState {
  return { phase: 'failed', failure: signal.aborted ? 'cancelled' : getTransferFailure(error) };
}

/** Limits how often a fast transfer renders. The first and the complete count always pass. */
export function createProgressReporter(
  totalByteCount: number,
  onProgress: (progress: ByteProgress) => void,
): (completedByteCount: number) => void {
  let lastReportTimeMs = -Infinity;
  return (completedByteCount) => {
    const nowMs = performance.now();
    const isComplete = completedByteCount === totalByteCount;
    if (isComplete || nowMs - lastReportTimeMs >= MIN_PROGRESS_INTERVAL_MS) {
      lastReportTimeMs = nowMs;
      onProgress({ completedByteCount, totalByteCount });
    }
  };
}
