import { useCallback, useState } from 'react';

export interface IdSelection {
  selectedIds: ReadonlySet<string>;
  isAllSelected: boolean;
  /** Stable, so that memoized rows do not render when another is toggled. */
  toggleId: (id: string) => void;
  toggleAll: () => void;
}

export function useIdSelection(
  allIds: readonly string[],
  initialIds: readonly string[],
): IdSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const isAllSelected = selectedIds.size === allIds.length;
  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }, []);

  return {
    selectedIds,
    isAllSelected,
    toggleId,
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : allIds)),
  };
}
