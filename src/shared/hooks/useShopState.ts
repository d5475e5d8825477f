import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useStore } from 'zustand';
import type { ProcedureContent } from '../../domain/procedureContent';
import type { ShopState } from '../../domain/shopState';
import { useShopStore } from '../contexts';

/** `selector` runs after every commit, so it must be cheap and return a stored value. */
export function useShopState<Value>(selector: (state: ShopState) => Value): Value {
  return useStore(useShopStore().stateStore, selector);
}

export function useProcedureContent(procedureId: string): ProcedureContent | undefined {
  return useShopState((state) => state.contentByProcedureId.get(procedureId));
}

/**
 * The whole state, for screens that derive lists or counts from it with `useMemo`. Its identity
 * changes only while the screen is focused, so covered screens add nothing to the cost of a save.
 * A covered screen must not derive anything new from it: its maps already hold later commits.
 */
export function useFocusedShopState(): ShopState {
  const isFocused = useIsFocused();
  const lastStateRef = useRef<ShopState | null>(null);
  lastStateRef.current = useShopState((state) =>
    isFocused ? state : (lastStateRef.current ?? state),
  );
  return lastStateRef.current;
}
