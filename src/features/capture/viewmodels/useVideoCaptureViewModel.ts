import { useEffect } from 'react';
import { type CameraControls, useCameraControls } from './useCameraControls';
import { type Recording, useRecording } from './useRecording';

interface VideoCaptureViewModel {
  camera: CameraControls;
  recording: Recording;
}

export function useVideoCaptureViewModel(): VideoCaptureViewModel {
  const camera = useCameraControls('video');
  const recording = useRecording('video', (directory, stopSignal) =>
    camera.getCamera().recordVideo(directory, stopSignal),
  );

  // A call or another app can take the camera in the middle of a recording.
  const { stop } = recording;
  useEffect(() => {
    if (camera.hasFailed) {
      stop();
    }
  }, [camera.hasFailed, stop]);

  return { camera, recording };
}
