import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Learner } from '../../domain/records';
import { listLearnerProgress } from '../../domain/shopState';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';
import { MenuSheet } from '../components/sheets/MenuSheet';
import { NameSheet } from '../components/sheets/NameSheet';
import { useShopState } from '../hooks/useShopState';
import type { LearnerMenu } from './useLearnerMenu';

interface LearnerSheetProps {
  learner: Learner;
  menu: LearnerMenu;
}

function LearnerMenuSheet({ learner, menu }: LearnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet } = menu;
  return (
    <MenuSheet
      title={learner.displayName}
      items={[
        { icon: 'edit-2', label: t('common.rename'), onPress: () => openSheet('rename', learner) },
        {
          icon: 'trash-2',
          label: t('learners.delete.action'),
          isDestructive: true,
          onPress: () => openSheet('delete', learner),
        },
      ]}
      onClose={closeSheet}
    />
  );
}

function RenameLearnerSheet({ learner, menu }: LearnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const otherLearners = useShopState((state) => state.learners).filter(
    ({ id }) => id !== learner.id,
  );
  return (
    <NameSheet
      title={t('learners.renameTitle')}
      initialName={learner.displayName}
      existingNames={otherLearners.map(({ displayName }) => displayName)}
      autoCapitalize="words"
      onSubmit={(name) => menu.saveName(learner, name)}
      onClose={menu.closeSheet}
    />
  );
}

function DeleteLearnerSheet({ learner, menu }: LearnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const progressCount = useShopState((state) => listLearnerProgress(state, learner.id).length);
  return (
    <ConfirmSheet
      title={t('learners.delete.title', { name: learner.displayName })}
      message={
        progressCount > 0
          ? t('learners.delete.withProgress', { count: progressCount })
          : t('learners.delete.withoutProgress')
      }
      cancelLabel={t('common.cancel')}
      onConfirm={() => menu.deleteLearner(learner)}
      onClose={menu.closeSheet}
    />
  );
}

const SHEET_BY_KIND = {
  menu: LearnerMenuSheet,
  rename: RenameLearnerSheet,
  delete: DeleteLearnerSheet,
};

export function LearnerSheets({ menu }: { menu: LearnerMenu }): ReactElement | null {
  if (!menu.activeSheet) {
    return null;
  }
  const Sheet = SHEET_BY_KIND[menu.activeSheet.kind];
  return <Sheet learner={menu.activeSheet.learner} menu={menu} />;
}
