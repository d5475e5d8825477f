import { useCallback, useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

const activePlayerIdStore = createStore<string | null>(() => null);

export function stopPlayback(): void {
  activePlayerIdStore.setState(null, true);
}

interface ExclusivePlayback {
  isActive: boolean;
  activate: () => void;
  deactivate: () => void;
}

/** One player in the app is active at most, and only while its screen is active. */
export function useExclusivePlayback(): ExclusivePlayback {
  const playerId = useId();
  const isScreenActive = useIsScreenActive();
  const isActive = useStore(activePlayerIdStore, (activeId) => activeId === playerId);

  const activate = useCallback(() => activePlayerIdStore.setState(playerId, true), [playerId]);
  const deactivate = useCallback(() => {
    activePlayerIdStore.setState((activeId) => (activeId === playerId ? null : activeId), true);
  }, [playerId]);

  useEffect(() => (isScreenActive ? deactivate : undefined), [deactivate, isScreenActive]);

  return { isActive, activate, deactivate };
}
