import type { Ref } from 'react';

export type CameraPosition = 'back' | 'front';

export interface CameraCapabilities {
  hasFlash: boolean;
  canFlip: boolean;
}

export interface RecordedFile {
  path: string;
  durationSec: number;
}

/** Both methods write a new file into `directory`, which must exist. */
export interface CameraHandle {
  /** Resolves with the photo's path. */
  takePhoto(directory: string): Promise<string>;
  /** Has no duration limit: it records until `stopSignal` aborts or the system ends it. */
  recordVideo(directory: string, stopSignal: AbortSignal): Promise<RecordedFile>;
}

/** A viewfinder that fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  position: CameraPosition;
  isActive: boolean;
  /** The flash for a photo, the torch for a video. */
  isFlashOn: boolean;
  /** Called once the camera can capture, and again after `position` changes. */
  onReady: (capabilities: CameraCapabilities) => void;
  /** The phone has no camera, or its session failed. */
  onError: () => void;
}
