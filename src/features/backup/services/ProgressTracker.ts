import type { ByteSource } from '../../../data/frames/byteStreams';
import type { ByteProgress } from '../../../shared/tasks/ByteProgressPanel';

export interface TaskMonitor {
  /** Aborting rejects the task at its next read. */
  signal: AbortSignal;
  onProgress: (progress: ByteProgress) => void;
}

/** React Native's AbortSignal lacks `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('the task was aborted through its signal');
  }
}

/** Counts the bytes that a task reads. It reports once per percent, to bound the renders. */
export class ProgressTracker {
  private completedByteCount = 0;
  private reportedPercent = -1;

  constructor(
    private readonly totalByteCount: number,
    private readonly monitor: TaskMonitor,
  ) {}

  getRemainingByteCount(): number {
    return this.totalByteCount - this.completedByteCount;
  }

  trackSource(source: ByteSource): ByteSource {
    return {
      read: async (maxByteCount) => {
        throwIfAborted(this.monitor.signal);
        const chunk = await source.read(maxByteCount);
        this.addBytes(chunk.length);
        return chunk;
      },
    };
  }

  private addBytes(byteCount: number): void {
    this.completedByteCount += byteCount;
    const { completedByteCount, totalByteCount } = this;
    const percent = Math.floor((completedByteCount / totalByteCount) * 100);
    if (percent > this.reportedPercent) {
      this.reportedPercent = percent;
      this.monitor.onProgress({ completedByteCount, totalByteCount });
    }
  }
}
