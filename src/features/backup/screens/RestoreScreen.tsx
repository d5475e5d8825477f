import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarHeader } from '../../../shared/components/BarHeader';
import { Notice } from '../../../shared/components/Notice';
import { ImportReviewView } from '../../../shared/importing/ImportReviewView';
import { StopSheet } from '../../../shared/tasks/StopSheet';
import { RestoreChoiceView } from '../components/RestoreChoiceView';
import { RestorePhaseView } from '../components/RestorePhaseView';
import { useRestoreViewModel } from '../viewmodels/useRestoreViewModel';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useRestoreViewModel();
  const { flow, mergePreview } = viewModel;
  const header = <BarHeader title={t('backup.restore.title')} />;

  return (
    <>
      {mergePreview ? (
        <ImportReviewView
          preview={mergePreview}
          header={
            <BarHeader
              title={t('backup.restore.merge.action')}
              onDismiss={viewModel.closeMergeReview}
            />
          }
          introduction={<Notice message={t('backup.restore.merge.introduction')} />}
          submitLabel={t('backup.restore.merge.action')}
          onSubmit={viewModel.submitMerge}
        />
      ) : (
        <RestorePhaseView
          header={header}
          flow={flow}
          failureAssurance={t('importing.nothingChanged')}
          onDone={viewModel.openLibrary}
          renderChoice={(backup) => (
            <RestoreChoiceView
              header={header}
              backup={backup}
              phoneTotals={viewModel.phoneTotals}
              onMerge={() => viewModel.startMerge(backup)}
              onReplaceAll={viewModel.replaceAll}
            />
          )}
        />
      )}
      <StopSheet
        title={t('backup.restore.stopTitle')}
        message={t('importing.nothingChanged')}
        confirmation={viewModel.stopConfirmation}
      />
    </>
  );
}
