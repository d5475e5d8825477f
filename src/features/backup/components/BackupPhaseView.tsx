import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarHeader } from '../../../shared/components/BarHeader';
import { Button } from '../../../shared/components/Button';
import { ByteProgressPanel } from '../../../shared/tasks/ByteProgressPanel';
import { ProgressView } from '../../../shared/tasks/ProgressView';
import { StatusView } from '../../../shared/tasks/StatusView';
import type { BackupViewModel } from '../viewmodels/useBackupViewModel';
import { BackupResultView } from './BackupResultView';
import { BackupStartView } from './BackupStartView';

export function BackupPhaseView({ viewModel }: { viewModel: BackupViewModel }): ReactElement {
  const { t } = useTranslation();
  const { state, isShopEmpty, returnToStart, close } = viewModel;
  const header = <BarHeader title={t('backup.export.title')} />;

  switch (state.phase) {
    case 'idle':
      return isShopEmpty ? (
        <StatusView
          header={header}
          icon="archive"
          title={t('backup.export.empty.title')}
          message={t('backup.export.empty.message')}
          footer={<Button variant="secondary" label={t('common.close')} onPress={close} />}
        />
      ) : (
        <BackupStartView header={header} {...viewModel} />
      );
    case 'writing':
      return (
        <ProgressView
          header={header}
          icon="download"
          title={t('backup.export.writing.title')}
          hint={t('backup.keepOpen')}
          onCancel={returnToStart}
        >
          {state.progress && (
            <ByteProgressPanel label={t('backup.export.writing.label')} {...state.progress} />
          )}
        </ProgressView>
      );
    case 'handingOver':
      return (
        <ProgressView
          header={header}
          icon="folder"
          title={t('backup.export.handingOver')}
          hint={t('backup.keepOpen')}
        />
      );
    case 'done':
      return <BackupResultView header={header} backup={state.backup} onDone={close} />;
    case 'failed':
      return (
        <StatusView
          header={header}
          icon={state.reason === 'insufficientSpace' ? 'hard-drive' : 'alert-circle'}
          tone="danger"
          title={t(`backup.export.failure.${state.reason}.title`)}
          message={t(`backup.export.failure.${state.reason}.message`)}
          footer={<Button icon="rotate-ccw" label={t('common.tryAgain')} onPress={returnToStart} />}
        />
      );
  }
}
