import { useState } from 'react';
import { createMediaFileName } from '../../../domain/mediaFileName';
import { useServices } from '../../../shared/contexts';
import { recordVoice } from '../services/recordVoice';
import { type Recording, useRecording } from './useRecording';

const LEVEL_COUNT = 32;
const SILENT_LEVELS = new Array<number>(LEVEL_COUNT).fill(0);

interface VoiceCaptureViewModel {
  recording: Recording;
  /** The most recent input levels from 0 to 1, oldest first. */
  levels: readonly number[];
}

export function useVoiceCaptureViewModel(): VoiceCaptureViewModel {
  const { voiceRecorder, device } = useServices();
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const appendLevel = (level: number): void =>
    setLevels((previousLevels) => [...previousLevels.slice(1), level]);

  const recording = useRecording('audio', (directory, stopSignal) => {
    const path = `${directory}/${createMediaFileName('audio', device.createId())}`;
    setLevels(SILENT_LEVELS);
    return recordVoice(voiceRecorder, path, stopSignal, appendLevel);
  });

  return { recording, levels: recording.capture.isCapturing ? levels : SILENT_LEVELS };
}
