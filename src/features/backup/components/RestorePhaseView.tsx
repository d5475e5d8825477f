import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { ImportSummaryList } from '../../../shared/importing/ImportSummaryList';
import type { StagedBackup } from '../services/stageBackup';
import type { FailureReason } from '../viewmodels/failureReason';
import type { RestoreFlow } from '../viewmodels/useRestoreFlow';
import { ProgressView } from './ProgressView';
import { RestoreStartView } from './RestoreStartView';
import { StatusView } from './StatusView';

const ICON_BY_FAILURE_REASON: Record<FailureReason, IconName> = {
  damaged: 'alert-circle',
  notBackup: 'file',
  newerVersion: 'download',
  tooLarge: 'maximize-2',
  insufficientSpace: 'hard-drive',
  unknown: 'alert-circle',
};

interface RestorePhaseViewProps {
  header: ReactNode;
  flow: RestoreFlow;
  /** Says, under every failure, what became of the phone's data. */
  failureAssurance: string;
  renderChoice: (backup: StagedBackup) => ReactElement;
  onDone: () => void;
}

export function RestorePhaseView({
  header,
  flow: { state, chooseFile, cancel },
  failureAssurance,
  renderChoice,
  onDone,
}: RestorePhaseViewProps): ReactElement {
  const { t } = useTranslation();

  switch (state.phase) {
    case 'idle':
    case 'picking':
      return (
        <RestoreStartView
          header={header}
          isPicking={state.phase === 'picking'}
          onChooseFile={chooseFile}
        />
      );
    case 'checking':
      return (
        <ProgressView
          header={header}
          icon="shield"
          title={t('backup.restore.checking.title')}
          label={t('backup.restore.checking.label')}
          progress={state.progress}
          onCancel={cancel}
        />
      );
    case 'ready':
      return renderChoice(state.backup);
    case 'restoring':
      return (
        <ProgressView
          header={header}
          icon="upload"
          title={t('backup.restore.restoring.title')}
          label={t('backup.restore.restoring.label')}
        />
      );
    case 'done':
      return (
        <StatusView
          header={header}
          variant="result"
          icon="check"
          tone="success"
          title={t('backup.restore.done')}
          footer={<Button label={t('backup.restore.openLibrary')} onPress={onDone} />}
        >
          <ImportSummaryList summary={state.summary} />
        </StatusView>
      );
    case 'failed':
      return (
        <StatusView
          header={header}
          icon={ICON_BY_FAILURE_REASON[state.reason]}
          tone="danger"
          title={t(`backup.restore.failure.${state.reason}.title`)}
          message={t(`backup.restore.failure.${state.reason}.message`)}
          footer={
            <Button icon="folder" label={t('backup.restore.chooseFile')} onPress={chooseFile} />
          }
        >
          <Notice icon="shield" tone="success" message={failureAssurance} />
        </StatusView>
      );
  }
}
