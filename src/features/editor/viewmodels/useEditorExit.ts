import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useRootNavigation } from '../../../shared/routes';
import type { Autosave, SaveStatus } from '../services/Autosave';

export interface EditorExit {
  saveStatus: SaveStatus;
  saveError: unknown;
  retrySave: () => void;
  /** Defined while the user is asked whether to give up unsaved text. */
  discardAndLeave: (() => void) | undefined;
  cancelLeave: () => void;
  goBack: () => void;
  /** Saves, then calls `leave`; asks first if some text could not be stored. */
  saveAndLeave: (leave: () => void) => Promise<void>;
  /** Runs `deleteRecord` with autosave off, and calls `leave` if it succeeded. */
  deleteAndLeave: (deleteRecord: () => Promise<void>, leave: () => void) => Promise<void>;
}

/** Every way out of an editor, Android Back and the iOS swipe included. */
export function useEditorExit<Fields>(autosave: Autosave<Fields>): EditorExit {
  const navigation = useRootNavigation();
  const reportSave = useSaveReporter();
  const saveStatus = useStore(autosave.stateStore, () => autosave.getStatus());
  const saveError = useStore(autosave.stateStore, (state) => state.failure?.error);
  const [blockedExit, setBlockedExit] = useState<{ leave: () => void } | null>(null);
  const isSavingRef = useRef(false);

  async function saveAndLeave(leave: () => void): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const isSaved = await autosave.flush();
    isSavingRef.current = false;
    if (isSaved) {
      leave();
    } else {
      Keyboard.dismiss();
      setBlockedExit({ leave });
    }
  }

  async function deleteAndLeave(
    deleteRecord: () => Promise<void>,
    leave: () => void,
  ): Promise<void> {
    autosave.pause();
    if (await reportSave(deleteRecord())) {
      leave();
    } else {
      autosave.resume();
    }
  }

  usePreventRemove(saveStatus !== 'saved', ({ data }) =>
    saveAndLeave(() => navigation.dispatch(data.action)),
  );

  return {
    saveStatus,
    saveError,
    retrySave: () => autosave.flush(),
    discardAndLeave: blockedExit
      ? () => {
          autosave.discardChanges();
          blockedExit.leave();
        }
      : undefined,
    cancelLeave: () => setBlockedExit(null),
    goBack: () => navigation.isFocused() && navigation.goBack(),
    saveAndLeave,
    deleteAndLeave,
  };
}
