import { useEffect, useState } from 'react';
import { MAX_DURATION_SEC } from '../../../domain/media';
import type { RecordedFile } from '../../../platform/Camera';
import { useServices } from '../../../shared/contexts';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { type Capture, useCapture } from './useCapture';

const CLOCK_INTERVAL_MS = 250;
/** Recorders fail when stopped at once, and the second tap of a double tap must not stop them. */
const MIN_DURATION_SEC = 1;

export interface Recording {
  capture: Capture;
  elapsedSec: number;
  maxDurationSec: number;
  canStop: boolean;
  hasReachedLimit: boolean;
  start: () => void;
  stop: () => void;
}

/** Times `record`, and stops it at the duration limit and when the screen becomes inactive. */
export function useRecording(
  kind: keyof typeof MAX_DURATION_SEC,
  record: (directory: string, stopSignal: AbortSignal) => Promise<RecordedFile>,
): Recording {
  const { device } = useServices();
  const capture = useCapture(kind);
  const isScreenActive = useIsScreenActive();
  const [stopController, setStopController] = useState<AbortController | null>(null);
  const [elapsedSec, setElapsedSec] = useState(0);
  const maxDurationSec = MAX_DURATION_SEC[kind];
  const hasReachedLimit = elapsedSec >= maxDurationSec;

  useEffect(() => {
    if (stopController) {
      const startTimeMs = performance.now();
      const timer = setInterval(
        () => setElapsedSec(Math.floor((performance.now() - startTimeMs) / 1000)),
        CLOCK_INTERVAL_MS,
      );
      return () => {
        clearInterval(timer);
        // Android's camera needs a stop even after a recording that the system has ended.
        stopController.abort();
      };
    }
  }, [stopController]);

  useEffect(() => {
    if (hasReachedLimit || !isScreenActive) {
      stopController?.abort();
    }
  }, [hasReachedLimit, isScreenActive, stopController]);

  async function runRecording(directory: string): Promise<RecordedFile> {
    const controller = new AbortController();
    setElapsedSec(0);
    setStopController(controller);
    device.triggerHaptic('selection');
    try {
      return await record(directory, controller.signal);
    } finally {
      setStopController(null);
      device.triggerHaptic('selection');
    }
  }

  return {
    capture,
    elapsedSec: stopController ? Math.min(elapsedSec, maxDurationSec) : 0,
    maxDurationSec,
    canStop: stopController !== null && elapsedSec >= MIN_DURATION_SEC,
    hasReachedLimit,
    start: () => capture.start(runRecording),
    stop: () => stopController?.abort(),
  };
}
