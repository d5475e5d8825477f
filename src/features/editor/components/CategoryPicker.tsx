import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createCategory } from '../../../domain/categories';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { NameSheet } from '../../../shared/components/sheets/NameSheet';
import { useShopStore } from '../../../shared/contexts';
import { useShopState } from '../../../shared/hooks/useShopState';

interface CategoryPickerProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryPicker({ categoryId, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const store = useShopStore();
  const categories = useShopState((state) => state.categories);
  const [openSheet, setOpenSheet] = useState<'list' | 'newCategory' | null>(null);
  const choices = [...categories, { id: null, name: t('common.uncategorized') }];
  const categoryName = categories.find(({ id }) => id === categoryId)?.name;
  const label = categoryName ?? t('common.uncategorized');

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
        onPress={() => {
          Keyboard.dismiss();
          setOpenSheet('list');
        }}
      />
      {openSheet === 'list' && (
        <BottomSheet
          title={t('editor.category.title')}
          onClose={() => setOpenSheet(null)}
          footer={
            <Button
              variant="dashed"
              icon="plus"
              label={t('common.newCategory')}
              onPress={() => setOpenSheet('newCategory')}
            />
          }
        >
          {choices.map(({ id, name }) => (
            <SelectionRow
              key={id ?? 'uncategorized'}
              kind="radio"
              icon={id ? 'folder' : 'inbox'}
              tone={id ? 'accent' : 'neutral'}
              title={name}
              aria-label={name}
              isSelected={id === categoryId}
              onPress={() => {
                setOpenSheet(null);
                onChange(id);
              }}
            />
          ))}
        </BottomSheet>
      )}
      {openSheet === 'newCategory' && (
        <NameSheet
          title={t('common.newCategory')}
          existingNames={choices.map(({ name }) => name)}
          submitLabel={t('common.add')}
          onSubmit={addCategory}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
