import { useRef } from 'react';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../shared/session/DoubleTapGuard';

/**
 * Returns a function that runs `action` unless another ran within DOUBLE_TAP_TIMEOUT_MS. Removing
 * an item moves its neighbour under the finger, where a double tap would remove that one too.
 */
export function useDoubleTapFilter(): (action: () => void) => void {
  const lastTapMsRef = useRef(-Infinity);
  return (action) => {
    const nowMs = performance.now();
    if (nowMs - lastTapMsRef.current >= DOUBLE_TAP_TIMEOUT_MS) {
      lastTapMsRef.current = nowMs;
      action();
    }
  };
}
