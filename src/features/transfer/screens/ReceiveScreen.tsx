import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarHeader } from '../../../shared/components/BarHeader';
import { ImportResultView } from '../../../shared/importing/ImportResultView';
import { ProgressView } from '../../../shared/tasks/ProgressView';
import { StopSheet } from '../../../shared/tasks/StopSheet';
import { ProgressPanels } from '../components/ProgressPanels';
import { ReceiveFailureView } from '../components/ReceiveFailureView';
import { ReceiveReviewView } from '../components/ReceiveReviewView';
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
          <ProgressView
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
          <ProgressView
            header={header}
            icon="download"
            title={t('transfer.receive.receiving')}
            hint={t('transfer.progress.keepOpen')}
            onCancel={stopConfirmation.requestStop}
          >
            {state.progress.totalByteCount > 0 && <ProgressPanels progress={state.progress} />}
          </ProgressView>
        );
      case 'saving':
        return (
          <ProgressView
            header={header}
            icon="save"
            title={t('transfer.receive.saving')}
            hint={t('transfer.receive.savingMessage')}
          />
        );
      case 'done':
        return (
          <ImportResultView
            header={header}
            title={t('transfer.receive.done')}
            summary={state.summary}
            onOpenLibrary={openLibrary}
          />
        );
      case 'failed':
        return (
          <ReceiveFailureView
            header={header}
            failure={state.failure}
            onRetry={startReceiving}
            onScanAgain={returnToScanner}
          />
        );
    }
  }

  return (
    <>
      {renderPhase()}
      <StopSheet
        title={t('transfer.stop.title')}
        message={t('transfer.stop.message')}
        confirmation={stopConfirmation}
      />
    </>
  );
}
