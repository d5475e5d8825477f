import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ImportSummaryList } from '../../../shared/importing/ImportSummaryList';
import type { ReceiveState } from '../services/runReceive';
import { getFailureMessage } from './failureMessages';
import { OutcomeView } from './OutcomeView';

interface ReceiveOutcomeViewProps {
  header: ReactNode;
  state: Extract<ReceiveState, { phase: 'done' | 'failed' }>;
  onRetry: () => void;
  onScanAgain: () => void;
  onOpenLibrary: () => void;
}

export function ReceiveOutcomeView({
  header,
  state,
  onRetry,
  onScanAgain,
  onOpenLibrary,
}: ReceiveOutcomeViewProps): ReactElement {
  const { t } = useTranslation();

  if (state.phase === 'done') {
    return (
      <OutcomeView
        header={header}
        variant="result"
        icon="check"
        tone="success"
        title={t('transfer.receive.done')}
        footer={<Button label={t('transfer.receive.openLibrary')} onPress={onOpenLibrary} />}
      >
        <ImportSummaryList summary={state.summary} />
      </OutcomeView>
    );
  }

  const isCodeUnused = state.failure === 'noWifi' || state.failure === 'unreachable';
  return (
    <OutcomeView
      header={header}
      {...getFailureMessage(t, 'receiver', state.failure)}
      footer={
        isCodeUnused ? (
          <Button icon="refresh-cw" label={t('common.tryAgain')} onPress={onRetry} />
        ) : (
          <Button icon="maximize" label={t('transfer.receive.scanAgain')} onPress={onScanAgain} />
        )
      }
    />
  );
}
