import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import type { StopConfirmation } from '../viewmodels/useStopConfirmation';

export function StopTransferSheet({
  isOpen,
  confirmStop,
  dismiss,
}: StopConfirmation): ReactElement | null {
  const { t } = useTranslation();
  return isOpen ? (
    <ConfirmSheet
      icon="x-octagon"
      title={t('transfer.stop.title')}
      message={t('transfer.stop.message')}
      cancelLabel={t('transfer.stop.continue')}
      confirmLabel={t('transfer.stop.confirm')}
      onConfirm={confirmStop}
      onClose={dismiss}
    />
  ) : null;
}
