import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandaloneBarHeader } from '../../../shared/components/BarHeader';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { ScrollBody } from '../../../shared/components/ScreenFrame';
import { PhaseFrame } from '../../../shared/tasks/PhaseFrame';
import { BackupOverview } from '../components/BackupOverview';
import { RestorePhaseView } from '../components/RestorePhaseView';
import { useRecoveryViewModel } from '../viewmodels/useRecoveryViewModel';

/** Restore for a database that failed to open: it runs without a store or a navigator. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { flow, recover, close } = useRecoveryViewModel(onRestart);
  const header = <StandaloneBarHeader title={t('backup.restore.title')} onDismiss={close} />;
  const footer = <Button icon="upload" label={t('backup.recovery.action')} onPress={recover} />;

  return (
    <RestorePhaseView
      header={header}
      flow={flow}
      failureAssurance={t('backup.recovery.nothingDeleted')}
      onDone={close}
      renderChoice={(backup) => (
        <PhaseFrame header={header} footer={footer}>
          <ScrollBody>
            <BackupOverview backup={backup} />
            <Notice icon="shield" message={t('backup.recovery.explanation')} />
          </ScrollBody>
        </PhaseFrame>
      )}
    />
  );
}
