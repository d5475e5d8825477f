import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useShopStore } from '../../../shared/contexts';
import { useShopState } from '../../../shared/hooks/useShopState';
import { useWakeLock } from '../../../shared/hooks/useWakeLock';
import { getDeviceName } from '../../../shared/i18n/displayText';
import type { TransferContext } from '../services/transferTask';

interface TransferTaskActions<State> {
  /** Replaces the previous task. */
  startTask: (runTask: (context: TransferContext<State>) => Promise<State>) => void;
  /** Aborts the task, which then reports its final state. */
  cancelTask: () => void;
  /** Aborts the task and returns to the state before any started. */
  discardTask: () => void;
}

/** Runs one side of a transfer for as long as the screen is mounted. The actions are stable. */
export function useTransferTask<State extends { phase: string }>(): [
  State | null,
  TransferTaskActions<State>,
] {
  const { t } = useTranslation();
  const services = useServices();
  const store = useShopStore();
  const deviceName = useShopState(({ settings }) => getDeviceName(t, settings));
  const controllerRef = useRef<AbortController | null>(null);
  const [state, setState] = useState<State | null>(null);

  const actions = useMemo<TransferTaskActions<State>>(() => {
    function discardTask(): void {
      controllerRef.current?.abort();
      controllerRef.current = null;
      setState(null);
    }

    return {
      discardTask,
      cancelTask: () => controllerRef.current?.abort(),
      startTask(runTask) {
        discardTask();
        const controller = new AbortController();
        controllerRef.current = controller;
        const onStateChange = (nextState: State): void => {
          if (controllerRef.current === controller) {
            setState(nextState);
          }
        };
        const context = { services, store, deviceName, signal: controller.signal, onStateChange };
        void runTask(context).then(onStateChange);
      },
    };
  }, [deviceName, services, store]);

  const isDone = state?.phase === 'done';
  useWakeLock(state !== null && !isDone && state.phase !== 'failed');
  useEffect(() => actions.cancelTask, [actions]);
  useEffect(() => {
    if (isDone) {
      services.device.triggerHaptic('success');
    }
  }, [isDone, services]);

  return [state, actions];
}
