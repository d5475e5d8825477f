import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider';
import { useLeaveConfirmation } from '../session/useLeaveConfirmation';

/** What leaving the screen does in a phase: it is allowed at once, asks first, or is refused. */
export type StopPolicy = 'allow' | 'confirm' | 'refuse';

export interface StopConfirmation {
  isOpen: boolean;
  requestStop: () => void;
  confirmStop: () => void;
  dismissRequest: () => void;
}

/** Applies `policy` to `requestStop`, Back, Close and the iOS swipe. StopSheet asks the question. */
export function useStopConfirmation(policy: StopPolicy, stopTask: () => void): StopConfirmation {
  const { t } = useTranslation();
  const showToast = useToast();
  const leaveRequest = useLeaveConfirmation(policy !== 'allow');
  const [isStopRequested, setIsStopRequested] = useState(false);
  const hasRequest = isStopRequested || leaveRequest !== null;

  function dismissRequest(): void {
    setIsStopRequested(false);
    leaveRequest?.cancel();
  }

  // Also closes a question that was still open when the task moved on.
  useEffect(() => {
    if (hasRequest && policy !== 'confirm') {
      dismissRequest();
      if (policy === 'refuse') {
        showToast(t('importing.stop.refused'));
      }
    }
  });

  return {
    isOpen: hasRequest && policy === 'confirm',
    dismissRequest,
    requestStop: () => setIsStopRequested(true),
    confirmStop() {
      stopTask();
      leaveRequest?.confirm();
    },
  };
}
