import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StopSheet } from '../../../shared/tasks/StopSheet';
import { BackupPhaseView } from '../components/BackupPhaseView';
import { useBackupViewModel } from '../viewmodels/useBackupViewModel';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useBackupViewModel();

  return (
    <>
      <BackupPhaseView viewModel={viewModel} />
      <StopSheet
        title={t('backup.export.stop.title')}
        message={t('backup.export.stop.message')}
        confirmation={viewModel.stopConfirmation}
      />
    </>
  );
}
