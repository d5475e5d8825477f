import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useRequiredContext } from '../../contexts';
import { type SheetEntry, SheetModal } from './SheetModal';

/** The open sheets by id, oldest first. */
export type SheetRegistry = StoreApi<ReadonlyMap<string, SheetEntry>>;

export const SheetContext = createContext<SheetRegistry | null>(null);

function SheetOutlet({ registry }: { registry: SheetRegistry }): ReactElement {
  const topEntry = useStore(registry, (entries) => Array.from(entries.values()).at(-1));
  return <SheetModal entry={topEntry} />;
}

/** Draws every sheet in one Modal: iOS drops a modal that opens while another is closing. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [registry] = useState<SheetRegistry>(() => createStore(() => new Map()));
  return (
    <SheetContext value={registry}>
      {children}
      <SheetOutlet registry={registry} />
    </SheetContext>
  );
}

/** Returns a function that closes every open sheet, as a tap outside it would. */
export function useCloseSheets(): () => void {
  const registry = useRequiredContext(SheetContext, 'SheetContext');
  return useCallback(() => registry.getState().forEach((entry) => entry.onClose()), [registry]);
}
