import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useRootNavigation } from '../../../shared/routes';

interface StopConfirmationOptions {
  /** The phones are connected, so leaving the screen would end the transfer. */
  isConnected: boolean;
  isCancellable: boolean;
  cancelTransfer: () => void;
}

export interface StopConfirmation {
  isOpen: boolean;
  requestStop: () => void;
  confirmStop: () => void;
  dismiss: () => void;
}

/** Asks before Cancel, Close, Android Back or the iOS swipe ends a transfer. */
export function useStopConfirmation({
  isConnected,
  isCancellable,
  cancelTransfer,
}: StopConfirmationOptions): StopConfirmation {
  const navigation = useRootNavigation();
  const [request, setRequest] = useState<{ leaveAction?: NavigationAction } | null>(null);
  if (request && !isCancellable) {
    setRequest(null);
  }
  usePreventRemove(isConnected, ({ data }) => setRequest({ leaveAction: data.action }));

  return {
    isOpen: request !== null,
    requestStop: () => setRequest({}),
    dismiss: () => setRequest(null),
    confirmStop() {
      cancelTransfer();
      if (request?.leaveAction) {
        navigation.dispatch(request.leaveAction);
      }
    },
  };
}
