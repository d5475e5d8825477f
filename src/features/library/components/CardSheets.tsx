import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import { ListRow } from '../../../shared/components/ListRow';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import { useShopState } from '../../../shared/hooks/useShopState';
import { getProcedureTitle } from '../../../shared/i18n/displayText';
import { type CardCommandOptions, useCardCommands } from '../viewmodels/useCardCommands';

interface CardSheetProps extends CardCommandOptions {
  content: ProcedureContent;
  onClose: () => void;
}

export function CardMenuSheet({ content, onClose, ...options }: CardSheetProps): ReactElement {
  const { t } = useTranslation();
  const commands = useCardCommands(content.procedure, options);
  return (
    <MenuSheet title={getProcedureTitle(t, content.procedure)} items={commands} onClose={onClose} />
  );
}

export function MoveToCategorySheet({
  content: { procedure },
  actions,
  showSheet,
  onClose,
}: CardSheetProps): ReactElement {
  const { t } = useTranslation();
  const categories = useShopState((state) => state.categories);
  return (
    <BottomSheet title={t('library.moveTo')} onClose={onClose}>
      {[...categories, null].map((category) => {
        const categoryId = category?.id ?? null;
        const isCurrent = categoryId === procedure.categoryId;
        return (
          <SelectionRow
            key={String(categoryId)}
            kind="radio"
            icon={category ? 'folder' : 'inbox'}
            title={category?.name ?? t('common.uncategorized')}
            isSelected={isCurrent}
            onPress={() => {
              onClose();
              if (!isCurrent) {
                actions.moveProcedure({ procedureId: procedure.id, categoryId, index: Infinity });
              }
            }}
          />
        );
      })}
      <ListRow
        icon="folder-plus"
        title={t('common.newCategory')}
        onPress={() => showSheet({ kind: 'newCategory', procedureId: procedure.id })}
      />
    </BottomSheet>
  );
}
