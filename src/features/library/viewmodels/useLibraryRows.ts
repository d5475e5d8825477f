import { useCallback, useMemo, useState } from 'react';
import {
  getOrderAfterMove,
  moveProcedure,
  type ProcedurePosition,
} from '../../../domain/procedurePosition';
import type { ShopState } from '../../../domain/shopState';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { buildLibraryRows, buildSearchRows, type LibraryRow } from './libraryRows';

interface LibraryRows {
  rows: LibraryRow[];
  toggleCategory: (categoryId: string | null) => void;
  /** Shows the card at `position` at once. Resolves to false if the move was not stored. */
  moveCard: (position: ProcedurePosition) => Promise<boolean>;
}

type CategoryIds = ReadonlySet<string | null>;

function removeId(categoryIds: CategoryIds, categoryId: string | null): CategoryIds {
  return new Set([...categoryIds].filter((id) => id !== categoryId));
}

export function useLibraryRows(state: ShopState, normalizedQuery: string): LibraryRows {
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const [collapsedIds, setCollapsedIds] = useState<CategoryIds>(new Set());
  const [pendingOrder, setPendingOrder] = useState<ShopState['procedureIdsByCategoryId']>();
  const order = pendingOrder ?? state.procedureIdsByCategoryId;

  const allRows = useMemo(
    () => buildLibraryRows(state.categories, order, collapsedIds),
    [collapsedIds, order, state.categories],
  );
  const searchRows = useMemo(
    () => (normalizedQuery ? buildSearchRows(state, normalizedQuery) : undefined),
    [normalizedQuery, state],
  );

  const toggleCategory = useCallback((categoryId: string | null) => {
    setCollapsedIds((ids) =>
      ids.has(categoryId) ? removeId(ids, categoryId) : new Set(ids).add(categoryId),
    );
  }, []);

  const moveCard = useCallback(
    async (position: ProcedurePosition) => {
      const movedOrder = getOrderAfterMove(store.getState(), position);
      setPendingOrder(movedOrder);
      setCollapsedIds((ids) => removeId(ids, position.categoryId));
      const isStored = await reportSave(store.commit((stored) => moveProcedure(stored, position)));
      setPendingOrder((latestOrder) => (latestOrder === movedOrder ? undefined : latestOrder));
      return isStored;
    },
    [reportSave, store],
  );

  return { rows: searchRows ?? allRows, toggleCategory, moveCard };
}
