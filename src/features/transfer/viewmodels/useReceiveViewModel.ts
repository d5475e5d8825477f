import { useCallback, useEffect } from 'react';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import { type ReceiveState, runReceive } from '../services/runReceive';
import { type StopConfirmation, useStopConfirmation } from './useStopConfirmation';
import { useTransferTask } from './useTransferTask';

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
  const isCancellable = state.phase === 'reviewing' || state.phase === 'transferring';
  const stopConfirmation = useStopConfirmation({
    isConnected: isCancellable || state.phase === 'saving',
    isCancellable,
    cancelTransfer: cancelTask,
  });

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
