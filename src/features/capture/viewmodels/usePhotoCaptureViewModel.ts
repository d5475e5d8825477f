import { useServices } from '../../../shared/contexts';
import { type CameraControls, useCameraControls } from './useCameraControls';
import { type Capture, useCapture } from './useCapture';

interface PhotoCaptureViewModel {
  camera: CameraControls;
  capture: Capture;
  takePhoto: () => void;
}

export function usePhotoCaptureViewModel(): PhotoCaptureViewModel {
  const { device } = useServices();
  const camera = useCameraControls('photo');
  const capture = useCapture('photo');
  return {
    camera,
    capture,
    takePhoto: () =>
      capture.start(async (directory) => {
        device.triggerHaptic('selection');
        return { path: await camera.getCamera().takePhoto(directory), durationSec: null };
      }),
  };
}
