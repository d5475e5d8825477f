import { useTranslation } from 'react-i18next';
import { getProcedurePosition } from '../../../domain/procedurePosition';
import type { Procedure } from '../../../domain/records';
import type { MenuItem } from '../../../shared/components/sheets/MenuSheet';
import { useShopStore } from '../../../shared/contexts';
import { useShopState } from '../../../shared/hooks/useShopState';
import type { LibraryActions } from './useLibraryActions';
import type { ShowSheet } from './useLibraryViewModel';

export interface CardCommandOptions {
  /** A search may hide a card's neighbours, so it turns reordering off. */
  isSearching: boolean;
  actions: LibraryActions;
  showSheet: ShowSheet;
}

/** The entries of a card's menu, which are also its accessibility actions. */
export function useCardCommands(
  procedure: Procedure,
  { isSearching, actions, showSheet }: CardCommandOptions,
): MenuItem[] {
  const { t } = useTranslation();
  const store = useShopStore();
  const { id: procedureId, categoryId } = procedure;
  const isFirst = useShopState(
    (state) => state.procedureIdsByCategoryId.get(categoryId)?.[0] === procedureId,
  );
  const isLast = useShopState(
    (state) => state.procedureIdsByCategoryId.get(categoryId)?.at(-1) === procedureId,
  );

  function moveBy(offset: number): void {
    const position = getProcedurePosition(store.getState(), procedure);
    actions.moveProcedure({ ...position, index: position.index + offset });
  }

  const commands: (MenuItem | false)[] = [
    { icon: 'edit-2', label: t('common.edit'), onPress: () => actions.editProcedure(procedureId) },
    {
      icon: 'folder',
      label: t('library.moveTo'),
      onPress: () => showSheet({ kind: 'moveToCategory', procedureId }),
    },
    !isSearching &&
      !isFirst && { icon: 'arrow-up', label: t('common.moveUp'), onPress: () => moveBy(-1) },
    !isSearching &&
      !isLast && { icon: 'arrow-down', label: t('common.moveDown'), onPress: () => moveBy(1) },
    {
      icon: 'trash-2',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => showSheet({ kind: 'deleteProcedure', procedureId }),
    },
  ];
  return commands.filter((command) => command !== false);
}
