import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarHeader } from '../../../shared/components/BarHeader';
import { ProgressView } from '../../../shared/tasks/ProgressView';
import { StopSheet } from '../../../shared/tasks/StopSheet';
import { PairCodeView } from '../components/PairCodeView';
import { ProgressPanels } from '../components/ProgressPanels';
import { ShareFormView } from '../components/ShareFormView';
import { ShareOutcomeView } from '../components/ShareOutcomeView';
import { useShareViewModel } from '../viewmodels/useShareViewModel';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, state, stopConfirmation, startSharing, returnToForm, closeScreen } =
    useShareViewModel();
  const subtitle = form.selection.procedureIds.size > 0 ? form.selectionSummary : undefined;
  const header = (
    <BarHeader
      title={t('common.share')}
      subtitle={subtitle ?? t('transfer.form.subtitle')}
      dismissKind="close"
    />
  );

  function renderPhase(): ReactElement {
    switch (state?.phase) {
      case undefined:
        return (
          <ShareFormView
            header={header}
            form={form}
            onSubmit={startSharing}
            onClose={closeScreen}
          />
        );
      case 'preparing':
      case 'pairing':
        return <PairCodeView header={header} state={state} onCancel={returnToForm} />;
      case 'reviewing':
        return (
          <ProgressView
            header={header}
            icon="smartphone"
            title={t('transfer.share.connected', { name: state.peerName })}
            message={t('transfer.share.connectedMessage')}
            onCancel={stopConfirmation.requestStop}
          />
        );
      case 'transferring':
        return (
          <ProgressView
            header={header}
            icon="upload"
            title={t('transfer.share.sending', { name: state.peerName })}
            hint={t('transfer.progress.keepOpen')}
            onCancel={stopConfirmation.requestStop}
          >
            {state.progress.totalByteCount > 0 && <ProgressPanels progress={state.progress} />}
          </ProgressView>
        );
      case 'done':
      case 'failed':
        return (
          <ShareOutcomeView
            header={header}
            state={state}
            onShareAgain={startSharing}
            onChangeSelection={returnToForm}
            onClose={closeScreen}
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
