import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../domain/records';
import { NameSheet } from '../components/sheets/NameSheet';
import { useShopState } from '../hooks/useShopState';

interface CategoryNameSheetProps {
  /** The category to rename; absent for a new one. */
  category?: Category;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function CategoryNameSheet({
  category,
  ...formProps
}: CategoryNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const categories = useShopState((state) => state.categories);
  const otherNames = categories.filter(({ id }) => id !== category?.id).map(({ name }) => name);
  return (
    <NameSheet
      title={t(category ? 'library.category.rename' : 'common.newCategory')}
      placeholder={t('library.category.namePlaceholder')}
      initialName={category?.name}
      existingNames={[...otherNames, t('common.uncategorized')]}
      {...formProps}
    />
  );
}
