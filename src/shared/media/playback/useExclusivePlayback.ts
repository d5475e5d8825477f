import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';
import { useIsForeground } from '../../hooks/useIsForeground';

const activePlayerIdStore = createStore<string | null>(() => null);

export function stopPlayback(): void {
  activePlayerIdStore.setState(null, true);
}

interface ExclusivePlayback {
  isActive: boolean;
  activate: () => void;
  deactivate: () => void;
}

/** One player in the app is active at most, and only while its screen is in view. */
export function useExclusivePlayback(): ExclusivePlayback {
  const playerId = useId();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = useStore(activePlayerIdStore, (activeId) => activeId === playerId);

  const activate = useCallback(() => activePlayerIdStore.setState(playerId, true), [playerId]);
  const deactivate = useCallback(() => {
    activePlayerIdStore.setState((activeId) => (activeId === playerId ? null : activeId), true);
  }, [playerId]);

  useEffect(
    () => (isFocused && isForeground ? deactivate : undefined),
    [deactivate, isFocused, isForeground],
  );

  return { isActive, activate, deactivate };
}
