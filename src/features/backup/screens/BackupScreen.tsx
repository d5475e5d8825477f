import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupPhaseView } from '../components/BackupPhaseView';
import { LeaveGuard } from '../components/LeaveGuard';
import { useBackupViewModel } from '../viewmodels/useBackupViewModel';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useBackupViewModel();
  const { phase } = viewModel.state;

  return (
    <>
      <BackupPhaseView viewModel={viewModel} />
      {(phase === 'writing' || phase === 'handingOver') && (
        <LeaveGuard
          title={t('backup.export.leave.title')}
          message={t('backup.export.leave.message')}
        />
      )}
    </>
  );
}
