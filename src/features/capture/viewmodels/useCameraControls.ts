import { useCallback, useRef, useState } from 'react';
import type {
  CameraCapabilities,
  CameraHandle,
  CameraPosition,
  CameraViewProps,
} from '../../../platform/Camera';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';

export interface CameraControls {
  viewProps: CameraViewProps;
  /** Null until the camera can capture. */
  capabilities: CameraCapabilities | null;
  hasFailed: boolean;
  getCamera: () => CameraHandle;
  toggleFlash: () => void;
  togglePosition: () => void;
  /** Called when the viewfinder unmounts, since the next one has to initialize again. */
  clearCapabilities: () => void;
  restart: () => void;
}

export function useCameraControls(mode: CameraViewProps['mode']): CameraControls {
  const isScreenActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [position, setPosition] = useState<CameraPosition>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const onError = useCallback(() => setHasFailed(true), []);
  const clearCapabilities = useCallback(() => setCapabilities(null), []);

  return {
    viewProps: {
      ref: cameraRef,
      mode,
      position,
      isFlashOn,
      isActive: isScreenActive,
      onReady: setCapabilities,
      onError,
    },
    capabilities,
    hasFailed,
    getCamera() {
      if (!cameraRef.current) {
        throw new Error('cameraRef is null: the viewfinder is not mounted');
      }
      return cameraRef.current;
    },
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    togglePosition: () => setPosition(position === 'back' ? 'front' : 'back'),
    clearCapabilities,
    restart: () => setHasFailed(false),
  };
}
