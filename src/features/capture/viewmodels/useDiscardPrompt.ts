import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useRootNavigation } from '../../../shared/routes';
import type { Capture } from './useCapture';

interface DiscardPrompt {
  /** What the user is being asked to confirm, if anything. */
  pendingAction: { run: () => void } | null;
  retake: () => void;
  close: () => void;
}

/** Asks before a capture is lost. Leaving also ends a recording, so that it can still be kept. */
export function useDiscardPrompt(capture: Capture, stopRecording?: () => void): DiscardPrompt {
  const navigation = useRootNavigation();
  const [pendingAction, setPendingAction] = useState<DiscardPrompt['pendingAction']>(null);
  const hasUnkeptCapture = !capture.isSaved && (capture.isCapturing || capture.source !== null);

  // The recording failed or the save finished while the prompt was open.
  if (pendingAction && !hasUnkeptCapture) {
    setPendingAction(null);
  }

  usePreventRemove(hasUnkeptCapture, ({ data }) => {
    stopRecording?.();
    setPendingAction({ run: () => navigation.dispatch(data.action) });
  });

  return {
    pendingAction,
    // A photo takes a second to take again; a recording can take minutes.
    retake: () =>
      capture.kind === 'photo' ? capture.discard() : setPendingAction({ run: capture.discard }),
    close: () => setPendingAction(null),
  };
}
