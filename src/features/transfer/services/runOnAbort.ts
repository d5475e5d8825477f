/** Calls `listener` when `signal` is aborted, or at once if it already is. */
export function runOnAbort(signal: AbortSignal, listener: () => void): void {
  if (signal.aborted) {
    listener();
  } else {
    signal.addEventListener('abort', listener);
  }
}
