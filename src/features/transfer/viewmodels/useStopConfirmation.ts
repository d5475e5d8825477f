import { useState } from 'react';
import { useLeaveConfirmation } from '../../../shared/session/useLeaveConfirmation';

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
  const leaveRequest = useLeaveConfirmation(isConnected);
  const [isStopRequested, setIsStopRequested] = useState(false);
  const isOpen = isStopRequested || leaveRequest !== null;

  function dismiss(): void {
    setIsStopRequested(false);
    leaveRequest?.cancel();
  }

  // The transfer moved on while the question was open.
  if (isOpen && !isCancellable) {
    dismiss();
  }

  return {
    isOpen,
    dismiss,
    requestStop: () => setIsStopRequested(true),
    confirmStop() {
      cancelTransfer();
      leaveRequest?.confirm();
    },
  };
}
