import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';
import type { StopConfirmation } from './useStopConfirmation';

interface StopSheetProps {
  title: string;
  message: string;
  confirmation: StopConfirmation;
}

export function StopSheet({ title, message, confirmation }: StopSheetProps): ReactElement | null {
  const { t } = useTranslation();
  return confirmation.isOpen ? (
    <ConfirmSheet
      icon="x-octagon"
      title={title}
      message={message}
      cancelLabel={t('importing.stop.continue')}
      confirmLabel={t('importing.stop.confirm')}
      onConfirm={confirmation.confirmStop}
      onClose={confirmation.dismissRequest}
    />
  ) : null;
}
