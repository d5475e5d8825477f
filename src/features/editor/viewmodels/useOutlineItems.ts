import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DragEndParams } from 'react-native-draggable-flatlist';
import type { ProcedureContent } from '../../../domain/procedureContent';
import { listOutlineItems, type OutlineItem } from '../services/listOutlineItems';
import type { OutlineActions } from './useOutlineActions';

interface Drop {
  items: OutlineItem[];
  entryId: string;
  toIndex: number;
}

interface OutlineItems {
  items: OutlineItem[];
  dropItem: (params: DragEndParams<OutlineItem>) => void;
}

/** The stored order, or the order just dropped until its commit settles. */
export function useOutlineItems(
  content: ProcedureContent | undefined,
  { moveEntry }: OutlineActions,
): OutlineItems {
  const { t } = useTranslation();
  const storedItems = useMemo(() => listOutlineItems(t, content), [content, t]);
  const [drop, setDrop] = useState<Drop | null>(null);

  // The list resets its rows only when it renders the dropped order, so the commit waits for that.
  useEffect(() => {
    if (drop) {
      void moveEntry(drop.entryId, drop.toIndex).then(() => setDrop(null));
    }
  }, [drop, moveEntry]);

  function dropItem({ data, from, to }: DragEndParams<OutlineItem>): void {
    const entry = data[to];
    if (entry && from !== to) {
      // An entry dropped in the other section moves to the nearest end of its own.
      const toIndex = data.filter(({ kind }) => kind === entry.kind).indexOf(entry);
      setDrop({ items: data, entryId: entry.id, toIndex });
    }
  }

  return { items: drop?.items ?? storedItems, dropItem };
}
