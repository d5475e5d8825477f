import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { StatusView } from '../../../shared/tasks/StatusView';
import type { TransferFailure } from '../services/TransferError';
import { getFailureMessage } from './failureMessages';

interface ReceiveFailureViewProps {
  header: ReactNode;
  failure: TransferFailure;
  onRetry: () => void;
  onScanAgain: () => void;
}

export function ReceiveFailureView({
  header,
  failure,
  onRetry,
  onScanAgain,
}: ReceiveFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const isCodeUnused = failure === 'noWifi' || failure === 'unreachable';
  const wasConnected = !isCodeUnused && failure !== 'codeRejected';
  const footer = isCodeUnused ? (
    <Button icon="rotate-ccw" label={t('common.tryAgain')} onPress={onRetry} />
  ) : (
    <Button icon="maximize" label={t('transfer.receive.scanAgain')} onPress={onScanAgain} />
  );

  return (
    <StatusView header={header} footer={footer} {...getFailureMessage(t, 'receiver', failure)}>
      {wasConnected && (
        <Notice icon="shield" tone="success" message={t('importing.nothingChanged')} />
      )}
    </StatusView>
  );
}
