import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  createCategory,
  deleteCategory,
  moveCategory,
  renameCategory,
} from '../../../domain/categories';
import { combineChangeSets } from '../../../domain/changeSet';
import { moveProcedure, type ProcedurePosition } from '../../../domain/procedurePosition';
import { findCategory, getContent } from '../../../domain/shopState';
import { useToast } from '../../../shared/components/ToastProvider';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useRootNavigation } from '../../../shared/routes';

export interface LibraryActions {
  createProcedure: (categoryId?: string) => void;
  openProcedure: (procedureId: string) => void;
  editProcedure: (procedureId: string) => void;
  deleteProcedure: (procedureId: string) => void;
  moveProcedure: (position: ProcedurePosition) => void;
  openTemplates: () => void;
  openShare: () => void;
  /** Moves `procedureId`, if given, into the new category. Rejects if the commit fails. */
  addCategory: (name: string, procedureId?: string) => Promise<void>;
  /** Rejects if the commit fails. */
  renameCategory: (categoryId: string, name: string) => Promise<void>;
  moveCategory: (categoryId: string, toIndex: number) => void;
  deleteCategory: (categoryId: string) => void;
}

/** The result keeps its identity, so that rows do not render when the screen does. */
export function useLibraryActions(
  moveCard: (position: ProcedurePosition) => Promise<boolean>,
): LibraryActions {
  const { t } = useTranslation();
  const store = useShopStore();
  const navigation = useRootNavigation();
  const reportSave = useSaveReporter();
  const showToast = useToast();

  return useMemo<LibraryActions>(
    () => ({
      createProcedure: (categoryId) => {
        // A second tap would give the open editor another id.
        if (navigation.isFocused()) {
          navigation.navigate('ProcedureEditor', { procedureId: store.createId(), categoryId });
        }
      },
      openProcedure: (procedureId) => navigation.navigate('Viewer', { procedureId }),
      editProcedure: (procedureId) => navigation.navigate('ProcedureEditor', { procedureId }),
      deleteProcedure: (procedureId) => reportSave(store.deleteProcedure(procedureId)),
      moveProcedure: async (position) => {
        const state = store.getState();
        const { categoryId } = getContent(state, position.procedureId).procedure;
        if (!(await moveCard(position))) {
          return;
        }
        if (position.categoryId === categoryId) {
          const number = position.index + 1;
          AccessibilityInfo.announceForAccessibility(t('library.movedToPosition', { number }));
        } else {
          const name = findCategory(state, position.categoryId)?.name ?? t('common.uncategorized');
          showToast(t('library.movedTo', { name }));
        }
      },
      openTemplates: () => navigation.navigate('ShopTypeList'),
      openShare: () => navigation.navigate('Share', {}),
      addCategory: async (name, procedureId) => {
        await store.commit((state, context) => {
          const category = createCategory(state, name, context);
          const move = procedureId
            ? moveProcedure(state, { procedureId, categoryId: category.id, index: 0 })
            : {};
          return combineChangeSets([{ put: { categories: [category] } }, move]);
        });
        showToast(t(procedureId ? 'library.movedTo' : 'library.category.added', { name }));
      },
      renameCategory: (categoryId, name) =>
        store.commit((state) => renameCategory(state, categoryId, name)),
      moveCategory: (categoryId, toIndex) =>
        reportSave(store.commit((state) => moveCategory(state, categoryId, toIndex))),
      deleteCategory: (categoryId) =>
        reportSave(store.commit((state) => deleteCategory(state, categoryId))),
    }),
    [moveCard, navigation, reportSave, showToast, store, t],
  );
}
