import { useCallback, useEffect } from 'react';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import {
  type StopConfirmation,
  type StopPolicy,
  useStopConfirmation,
} from '../../../shared/tasks/useStopConfirmation';
import { type ReceiveState, runReceive } from '../services/runReceive';
import { useTransferTask } from './useTransferTask';

const STOP_POLICY_BY_PHASE: Record<ReceiveState['phase'], StopPolicy> = {
  connecting: 'allow',
  reviewing: 'confirm',
  transferring: 'confirm',
  saving: 'refuse',
  done: 'allow',
  failed: 'allow',
};

interface ReceiveViewModel {
  state: ReceiveState;
  peerName: string;
  stopConfirmation: StopConfirmation;
  startReceiving: () => void;
  returnToScanner: () => void;
  openLibrary: () => void;
}

export function useReceiveViewModel(): ReceiveViewModel {
  const navigation = useRootNavigation();
  const { pairCode } = useRouteParams<'Receive'>();
  const [taskState, { startTask, cancelTask }] = useTransferTask<ReceiveState>();
  const state = taskState ?? { phase: 'connecting' };
  const stopConfirmation = useStopConfirmation(STOP_POLICY_BY_PHASE[state.phase], cancelTask);

  const startReceiving = useCallback(
    () => startTask((context) => runReceive(context, pairCode)),
    [pairCode, startTask],
  );
  useEffect(startReceiving, [startReceiving]);

  return {
    state,
    peerName: pairCode.dev,
    stopConfirmation,
    startReceiving,
    returnToScanner: () => navigation.popTo('Tabs', { screen: 'Scan' }),
    openLibrary: () => navigation.popTo('Tabs', { screen: 'Library' }),
  };
}
