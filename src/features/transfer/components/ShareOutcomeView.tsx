import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { StatTiles } from '../../../shared/components/StatTiles';
import type { ShareState } from '../services/runShare';
import { getFailureMessage } from './failureMessages';
import { OutcomeView } from './OutcomeView';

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
      <OutcomeView
        header={header}
        variant="result"
        icon="check"
        tone="success"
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
      </OutcomeView>
    );
  }

  const { failure } = state;
  const retryLabel = t(failure === 'codeExpired' ? 'transfer.pair.newCode' : 'common.tryAgain');
  return (
    <OutcomeView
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
            <Button icon="refresh-cw" label={retryLabel} onPress={onShareAgain} />
          )}
        </ButtonRow>
      }
    />
  );
}
