import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { ImportResultView } from '../../../shared/importing/ImportResultView';
import { ByteProgressPanel } from '../../../shared/tasks/ByteProgressPanel';
import { ProgressView } from '../../../shared/tasks/ProgressView';
import { StatusView } from '../../../shared/tasks/StatusView';
import type { StagedBackup } from '../services/stageBackup';
import type { FailureReason } from '../viewmodels/failureReason';
import type { RestoreFlow } from '../viewmodels/useRestoreFlow';
import { RestoreStartView } from './RestoreStartView';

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
          hint={t('backup.keepOpen')}
          onCancel={cancel}
        >
          {state.progress && (
            <ByteProgressPanel label={t('backup.restore.checking.label')} {...state.progress} />
          )}
        </ProgressView>
      );
    case 'ready':
      return renderChoice(state.backup);
    case 'restoring':
      return (
        <ProgressView
          header={header}
          icon="save"
          title={t('backup.restore.restoring.title')}
          hint={t('backup.restore.restoring.message')}
        />
      );
    case 'done':
      return (
        <ImportResultView
          header={header}
          title={t('backup.restore.done')}
          summary={state.summary}
          onOpenLibrary={onDone}
        />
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
