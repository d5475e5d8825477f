import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { SelectionRow } from '../components/SelectionRow';
import { BottomSheet } from '../components/sheets/BottomSheet';
import { useShopState } from '../hooks/useShopState';

interface CategoryChoiceSheetProps {
  title: string;
  /** The current category; `null` is Uncategorized. */
  categoryId: string | null;
  /** Not called when the current category is chosen again. */
  onChange: (categoryId: string | null) => void;
  onAddCategory: () => void;
  /** Also called just before `onChange`. */
  onClose: () => void;
}

export function CategoryChoiceSheet({
  title,
  categoryId,
  onChange,
  onAddCategory,
  onClose,
}: CategoryChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const categories = useShopState((state) => state.categories);
  const choices = [...categories, { id: null, name: t('common.uncategorized') }];
  const footer = (
    <Button variant="dashed" icon="plus" label={t('common.newCategory')} onPress={onAddCategory} />
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      {choices.map(({ id, name }) => (
        <SelectionRow
          key={id ?? 'uncategorized'}
          kind="radio"
          title={name}
          aria-label={name}
          isSelected={id === categoryId}
          onPress={() => {
            onClose();
            if (id !== categoryId) {
              onChange(id);
            }
          }}
        />
      ))}
    </BottomSheet>
  );
}
