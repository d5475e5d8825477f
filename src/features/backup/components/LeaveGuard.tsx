import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { useToast } from '../../../shared/components/ToastProvider';
import { useLeaveConfirmation } from '../../../shared/session/useLeaveConfirmation';

interface LeaveGuardProps {
  title: string;
  message: string;
  /** Refuses to leave, for work that cannot be stopped. */
  isLocked?: boolean;
}

/** While it is mounted, leaving the screen asks first. */
export function LeaveGuard({ title, message, isLocked }: LeaveGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const leaveRequest = useLeaveConfirmation(true);

  useEffect(() => {
    if (leaveRequest && isLocked) {
      leaveRequest.cancel();
      showToast(t('backup.leave.locked'));
    }
  }, [isLocked, leaveRequest, showToast, t]);

  return leaveRequest && !isLocked ? (
    <ConfirmSheet
      icon="x-octagon"
      title={title}
      message={message}
      cancelLabel={t('backup.leave.stay')}
      confirmLabel={t('backup.leave.stop')}
      onConfirm={leaveRequest.confirm}
      onClose={leaveRequest.cancel}
    />
  ) : null;
}
