import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarHeader } from '../../../shared/components/BarHeader';
import { ActivityView } from '../components/ActivityView';
import { ReceiveOutcomeView } from '../components/ReceiveOutcomeView';
import { ReceiveReviewView } from '../components/ReceiveReviewView';
import { StopTransferSheet } from '../components/StopTransferSheet';
import { useReceiveViewModel } from '../viewmodels/useReceiveViewModel';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, peerName, stopConfirmation, startReceiving, returnToScanner, openLibrary } =
    useReceiveViewModel();
  const header = (
    <BarHeader
      title={t('transfer.receive.title')}
      subtitle={t('transfer.receive.from', { name: peerName })}
      dismissKind="close"
    />
  );

  function renderPhase(): ReactElement {
    switch (state.phase) {
      case 'connecting':
        return (
          <ActivityView
            header={header}
            icon="wifi"
            title={t('transfer.receive.connecting', { name: peerName })}
            message={t('transfer.receive.connectingMessage')}
            onCancel={returnToScanner}
          />
        );
      case 'reviewing':
        return <ReceiveReviewView header={header} state={state} />;
      case 'transferring':
        return (
          <ActivityView
            header={header}
            icon="download"
            title={t('transfer.receive.receiving')}
            message={t('transfer.progress.keepOpen')}
            progress={state.progress}
            onCancel={stopConfirmation.requestStop}
          />
        );
      case 'saving':
        return (
          <ActivityView
            header={header}
            icon="save"
            title={t('transfer.receive.saving')}
            message={t('transfer.receive.savingMessage')}
          />
        );
      case 'done':
      case 'failed':
        return (
          <ReceiveOutcomeView
            header={header}
            state={state}
            onRetry={startReceiving}
            onScanAgain={returnToScanner}
            onOpenLibrary={openLibrary}
          />
        );
    }
  }

  return (
    <>
      {renderPhase()}
      <StopTransferSheet {...stopConfirmation} />
    </>
  );
}
