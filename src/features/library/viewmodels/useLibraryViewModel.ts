import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../../domain/records';
import { normalizeSearchText } from '../../../domain/search';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import type { LibraryRow } from './libraryRows';
import { type LibraryActions, useLibraryActions } from './useLibraryActions';
import { useLibraryRows } from './useLibraryRows';

export type LibrarySheet =
  | { kind: 'addMenu' }
  | { kind: 'newCategory'; procedureId?: string }
  | { kind: 'cardMenu' | 'moveToCategory' | 'deleteProcedure'; procedureId: string }
  | { kind: 'categoryMenu' | 'renameCategory' | 'deleteCategory'; category: Category };

export type ShowSheet = (sheet: LibrarySheet) => void;

interface LibraryViewModel {
  subtitle: string;
  hasProcedures: boolean;
  hasCategories: boolean;
  query: string;
  setQuery: (query: string) => void;
  /** The query that `rows` match, which lags behind `query` during fast typing. */
  appliedQuery: string;
  isSearching: boolean;
  rows: LibraryRow[];
  toggleCategory: (categoryId: string | null) => void;
  actions: LibraryActions;
  sheet: LibrarySheet | null;
  showSheet: ShowSheet;
  showAddMenu: () => void;
  closeSheet: () => void;
}

export function useLibraryViewModel(): LibraryViewModel {
  const { t } = useTranslation();
  const state = useFocusedShopState();
  const procedureCount = state.contentByProcedureId.size;
  const categoryCount = state.categories.length;
  const [sheet, setSheet] = useState<LibrarySheet | null>(null);
  const [query, setQuery] = useState('');
  // An empty library has no search field to clear the query with.
  if (procedureCount === 0 && query !== '') {
    setQuery('');
  }
  // The field shows a keystroke first; the rows follow in a render that the next one can interrupt.
  const appliedQuery = useDeferredValue(query);
  const normalizedQuery = normalizeSearchText(appliedQuery);
  const { rows, toggleCategory, moveCard } = useLibraryRows(state, normalizedQuery);
  const actions = useLibraryActions(moveCard);

  function getSubtitle(): string {
    if (procedureCount === 0) {
      return t('library.tagline');
    }
    const procedures = t('common.procedureCount', { count: procedureCount });
    return categoryCount === 0
      ? procedures
      : t('library.summary', { procedures, count: categoryCount });
  }

  return {
    subtitle: getSubtitle(),
    hasProcedures: procedureCount > 0,
    hasCategories: categoryCount > 0,
    query,
    setQuery,
    appliedQuery,
    isSearching: normalizedQuery !== '',
    rows,
    toggleCategory,
    actions,
    sheet,
    showSheet: setSheet,
    showAddMenu: () => {
      // The query would hide the procedure or category that is about to be added.
      setQuery('');
      setSheet({ kind: 'addMenu' });
    },
    closeSheet: () => setSheet(null),
  };
}
