import { useRef, useState } from 'react';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useRootNavigation } from '../../../shared/routes';
import type { Autosave } from '../services/Autosave';

export interface EditorExit {
  /** Defined while the user is asked whether to discard unsaved text. */
  discardAndLeave: (() => void) | undefined;
  cancelLeave: () => void;
  goBack: () => void;
  /** Saves, then calls `leave`; asks first if some text could not be stored. */
  saveAndLeave: (leave: () => void) => Promise<void>;
  /** Runs `deleteRecord` with autosave off, and calls `leave` if it succeeded. */
  deleteAndLeave: (deleteRecord: () => Promise<void>, leave: () => void) => Promise<void>;
}

/** The actions that close an editor or replace its record. */
export function useEditorExit<Fields>(autosave: Autosave<Fields>): EditorExit {
  const navigation = useRootNavigation();
  const reportSave = useSaveReporter();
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

  return {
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
