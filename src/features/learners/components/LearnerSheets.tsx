import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import { NameSheet } from '../../../shared/components/sheets/NameSheet';
import type { LearnerDetailViewModel } from '../viewmodels/useLearnerDetailViewModel';

export function LearnerSheets({
  viewModel,
}: {
  viewModel: LearnerDetailViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { learner, progressCount, activeSheet, openSheet, closeSheet } = viewModel;

  switch (activeSheet) {
    case 'menu':
      return (
        <MenuSheet
          title={learner.displayName}
          items={[
            { icon: 'edit-2', label: t('common.rename'), onPress: () => openSheet('rename') },
            {
              icon: 'trash-2',
              label: t('learners.delete.action'),
              isDestructive: true,
              onPress: () => openSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title={t('learners.renameTitle')}
          initialName={learner.displayName}
          existingNames={viewModel.otherLearnerNames}
          autoCapitalize="words"
          onSubmit={viewModel.saveName}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={t('learners.delete.title', { name: learner.displayName })}
          message={
            progressCount > 0
              ? t('learners.delete.withProgress', { count: progressCount })
              : t('learners.delete.withoutProgress')
          }
          cancelLabel={t('common.cancel')}
          onConfirm={viewModel.deleteLearner}
          onClose={closeSheet}
        />
      );
    case null:
      return null;
  }
}
