import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { useToast } from '../../../shared/components/ToastProvider';
import { useRootNavigation } from '../../../shared/routes';

interface LeaveGuardProps {
  title: string;
  message: string;
  /** Refuses to leave, for work that cannot be stopped. */
  isLocked?: boolean;
}

/** While it is mounted, leaving the screen asks first. */
export function LeaveGuard({ title, message, isLocked }: LeaveGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => {
    if (isLocked) {
      showToast(t('backup.leave.locked'));
    } else {
      setPendingAction(data.action);
    }
  });

  return (
    pendingAction && (
      <ConfirmSheet
        icon="x-octagon"
        title={title}
        message={message}
        cancelLabel={t('backup.leave.stay')}
        confirmLabel={t('backup.leave.stop')}
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}
