import { useEffect, useRef, useState } from 'react';
import { useWakeLock } from '../../../shared/hooks/useWakeLock';

/** Resolves with its final state, and never rejects. */
type Task<State> = (signal: AbortSignal, publishState: (state: State) => void) => Promise<State>;

interface TaskState<State> {
  state: State;
  /** Does nothing while another task runs. */
  runTask: (task: Task<State>) => Promise<void>;
  /** Aborts the running task, ignores whatever it still publishes, and returns to `idleState`. */
  resetState: () => void;
}

/** The state of a screen that runs one long task at a time, with the display kept awake. */
export function useTaskState<State>(idleState: State): TaskState<State> {
  const [state, setState] = useState(idleState);
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  useWakeLock(isRunning);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function endTask(finalState: State): void {
    controllerRef.current = null;
    setIsRunning(false);
    setState(finalState);
  }

  async function runTask(task: Task<State>): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsRunning(true);
    const finalState = await task(signal, (nextState) => {
      if (!signal.aborted) {
        setState(nextState);
      }
    });
    if (!signal.aborted) {
      endTask(finalState);
    }
  }

  function resetState(): void {
    controllerRef.current?.abort();
    endTask(idleState);
  }

  return { state, runTask, resetState };
}
