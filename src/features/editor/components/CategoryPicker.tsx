import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCategory } from '../../../domain/categories';
import { findCategory } from '../../../domain/shopState';
import { Chip } from '../../../shared/components/Chip';
import { useShopStore } from '../../../shared/contexts';
import { useShopState } from '../../../shared/hooks/useShopState';
import { CategoryChoiceSheet } from '../../../shared/procedures/CategoryChoiceSheet';
import { CategoryNameSheet } from '../../../shared/procedures/CategoryNameSheet';

interface CategoryPickerProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryPicker({ categoryId, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const store = useShopStore();
  const category = useShopState((state) => findCategory(state, categoryId));
  const [openSheet, setOpenSheet] = useState<'choice' | 'newCategory' | null>(null);
  const label = category?.name ?? t('common.uncategorized');

  async function addCategory(name: string): Promise<void> {
    const id = store.createId();
    await store.commit((state, context) => ({
      put: { categories: [{ ...createCategory(state, name, context), id }] },
    }));
    onChange(id);
  }

  return (
    <>
      <Chip
        isAccented
        icon="folder"
        trailingIcon="chevron-down"
        label={label}
        aria-label={t('editor.category.current', { name: label })}
        onPress={() => setOpenSheet('choice')}
      />
      {openSheet === 'choice' && (
        <CategoryChoiceSheet
          title={t('editor.category.title')}
          categoryId={categoryId}
          onChange={onChange}
          onAddCategory={() => setOpenSheet('newCategory')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'newCategory' && (
        <CategoryNameSheet onSubmit={addCategory} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
