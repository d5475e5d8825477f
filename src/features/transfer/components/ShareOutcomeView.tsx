import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { StatTiles } from '../../../shared/components/StatTiles';
import { StatusView, SuccessView } from '../../../shared/tasks/StatusView';
import type { ShareState } from '../services/runShare';
import { getFailureMessage } from './failureMessages';

const COUNT_NAMES = ['takenCount', 'unchangedCount', 'declinedCount'] as const;

interface ShareOutcomeViewProps {
  header: ReactNode;
  state: Extract<ShareState, { phase: 'done' | 'failed' }>;
  onShareAgain: () => void;
  onChangeSelection: () => void;
  onClose: () => void;
}

export function ShareOutcomeView({
  header,
  state,
  onShareAgain,
  onChangeSelection,
  onClose,
}: ShareOutcomeViewProps): ReactElement {
  const { t } = useTranslation();

  if (state.phase === 'done') {
    return (
      <SuccessView
        header={header}
        title={t('transfer.share.done')}
        message={t('transfer.share.doneMessage', { name: state.peerName })}
        footer={
          <ButtonRow isLastEmphasized>
            <Button variant="secondary" label={t('transfer.share.again')} onPress={onShareAgain} />
            <Button label={t('common.done')} onPress={onClose} />
          </ButtonRow>
        }
      >
        <StatTiles
          stats={COUNT_NAMES.map((name) => ({
            value: state.committed[name],
            label: t(`transfer.share.counts.${name}`),
          }))}
        />
      </SuccessView>
    );
  }

  const { failure } = state;
  const retryLabel = t(failure === 'codeExpired' ? 'transfer.pair.newCode' : 'common.tryAgain');
  return (
    <StatusView
      header={header}
      {...getFailureMessage(t, 'sender', failure)}
      footer={
        <ButtonRow isLastEmphasized>
          <Button
            variant="secondary"
            label={t('transfer.share.changeSelection')}
            onPress={onChangeSelection}
          />
          {failure !== 'tooLarge' && (
            <Button icon="rotate-ccw" label={retryLabel} onPress={onShareAgain} />
          )}
        </ButtonRow>
      }
    />
  );
}
