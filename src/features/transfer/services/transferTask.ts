import type { ShopStore } from '../../../data/ShopStore';
import type { TransferServices } from '../../../platform/TransferServices';
import type { MediaFile } from './frames';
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

export interface TransferProgress {
  completedByteCount: number;
  totalByteCount: number;
  completedFileCount: number;
  totalFileCount: number;
}

export interface FailedState {
  phase: 'failed';
  failure: TransferFailure;
}

export function createFailedState(error: unknown, signal: AbortSignal): FailedState {
  return { phase: 'failed', failure: signal.aborted ? 'cancelled' : getTransferFailure(error) };
}

/**
 * Returns a function that takes the number of bytes of `files` that have arrived, in their order.
 * It limits how often a fast transfer renders; the first and the complete count always pass.
 */
export function createProgressReporter(
  files: readonly MediaFile[],
  onProgress: (progress: TransferProgress) => void,
): (completedByteCount: number) => void {
  let totalByteCount = 0;
  const endOffsets = files.map(({ bytes }) => (totalByteCount += bytes));
  let lastReport = { timeMs: -Infinity, byteCount: -1 };

  return (completedByteCount) => {
    const nowMs = performance.now();
    const isComplete = completedByteCount === totalByteCount;
    const isDue = isComplete || nowMs - lastReport.timeMs >= MIN_PROGRESS_INTERVAL_MS;
    if (isDue && completedByteCount !== lastReport.byteCount) {
      lastReport = { timeMs: nowMs, byteCount: completedByteCount };
      onProgress({
        completedByteCount,
        totalByteCount,
        completedFileCount: endOffsets.filter((offset) => offset <= completedByteCount).length,
        totalFileCount: files.length,
      });
    }
  };
}
