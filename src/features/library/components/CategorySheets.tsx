import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../../domain/records';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import { useShopState } from '../../../shared/hooks/useShopState';
import type { LibraryActions } from '../viewmodels/useLibraryActions';
import type { ShowSheet } from '../viewmodels/useLibraryViewModel';

interface CategorySheetProps {
  category: Category;
  actions: LibraryActions;
  showSheet: ShowSheet;
  onClose: () => void;
}

export function CategoryMenuSheet({
  category,
  actions,
  showSheet,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const categories = useShopState((state) => state.categories);
  const index = categories.findIndex(({ id }) => id === category.id);
  return (
    <MenuSheet
      title={category.name}
      onClose={onClose}
      items={[
        {
          icon: 'plus',
          label: t('library.category.newProcedure'),
          waitsForClose: true,
          onPress: () => actions.createProcedure(category.id),
        },
        {
          icon: 'edit-2',
          label: t('common.rename'),
          onPress: () => showSheet({ kind: 'renameCategory', category }),
        },
        index > 0 && {
          icon: 'arrow-up',
          label: t('common.moveUp'),
          onPress: () => actions.moveCategory(category.id, index - 1),
        },
        index < categories.length - 1 && {
          icon: 'arrow-down',
          label: t('common.moveDown'),
          onPress: () => actions.moveCategory(category.id, index + 1),
        },
        {
          icon: 'trash-2',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => showSheet({ kind: 'deleteCategory', category }),
        },
      ]}
    />
  );
}

export function DeleteCategorySheet({
  category,
  actions,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const count = useShopState(
    (state) => state.procedureIdsByCategoryId.get(category.id)?.length ?? 0,
  );
  return (
    <ConfirmSheet
      title={t('library.category.deleteTitle', { name: category.name })}
      message={
        count === 0
          ? t('library.category.deleteEmptyMessage')
          : t('library.category.deleteMessage', { count })
      }
      onConfirm={() => actions.deleteCategory(category.id)}
      onClose={onClose}
    />
  );
}
