import type { ReactElement } from 'react';
import type { Recording } from '../viewmodels/useRecording';
import { ShutterButton } from './ShutterButton';

interface RecordButtonProps {
  recording: Recording;
  canStart?: boolean;
}

export function RecordButton({ recording, canStart = true }: RecordButtonProps): ReactElement {
  return recording.capture.isCapturing ? (
    <ShutterButton
      action="stopRecording"
      isDisabled={!recording.canStop}
      onPress={recording.stop}
    />
  ) : (
    <ShutterButton action="startRecording" isDisabled={!canStart} onPress={recording.start} />
  );
}
