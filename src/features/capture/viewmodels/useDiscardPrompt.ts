import { useEffect, useState } from 'react';
import { useLeaveConfirmation } from '../../../shared/session/useLeaveConfirmation';
import type { Capture } from './useCapture';

interface DiscardPrompt {
  isOpen: boolean;
  requestRetake: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Asks before a capture is lost. Leaving also stops a recording, so that it can still be saved. */
export function useDiscardPrompt(capture: Capture, stopRecording?: () => void): DiscardPrompt {
  const hasUnsavedCapture = !capture.isSaved && (capture.isCapturing || capture.source !== null);
  const leaveRequest = useLeaveConfirmation(hasUnsavedCapture);
  const [isRetakeRequested, setIsRetakeRequested] = useState(false);
  const isOpen = isRetakeRequested || leaveRequest !== null;

  function cancelDiscard(): void {
    setIsRetakeRequested(false);
    leaveRequest?.cancel();
  }

  // The recording failed or the save finished while the prompt was open.
  if (isOpen && !hasUnsavedCapture) {
    cancelDiscard();
  }

  useEffect(() => {
    if (isOpen) {
      stopRecording?.();
    }
  }, [isOpen, stopRecording]);

  return {
    isOpen,
    // A photo takes a second to take again; a recording can take minutes.
    requestRetake: capture.kind === 'photo' ? capture.discard : () => setIsRetakeRequested(true),
    confirmDiscard: leaveRequest?.confirm ?? capture.discard,
    cancelDiscard,
  };
}
