import { useEffect, useImperativeHandle } from 'react';
import type { CameraHandle, CameraViewProps, RecordedFile } from '../../src/platform/Camera';
import type { FakeFileStore } from './FakeFileStore';
import { readMediaFixture, writeUniqueFile } from './mediaFixtures';

export class FakeCamera implements CameraHandle {
  isAvailable = true;
  /** Rejects every capture while it is set. */
  captureError: Error | null = null;
  /** The props of the mounted viewfinder. */
  viewProps: CameraViewProps | null = null;
  photoCount = 0;
  /** Set while recording. Calling it ends the recording, as the system can. */
  endRecording: (() => void) | null = null;

  constructor(private readonly fileStore: FakeFileStore) {}

  readonly CameraView = createCameraView(this);

  async takePhoto(directory: string): Promise<string> {
    this.photoCount += 1;
    return this.writeCapture(directory, 'photo');
  }

  async recordVideo(directory: string, stopSignal: AbortSignal): Promise<RecordedFile> {
    if (this.endRecording) {
      throw new Error('capture/recording-in-progress');
    }
    await new Promise<void>((resolve) => {
      this.endRecording = resolve;
      stopSignal.addEventListener('abort', () => resolve());
    });
    this.endRecording = null;
    return { path: await this.writeCapture(directory, 'video'), durationSec: 4 };
  }

  private writeCapture(directory: string, kind: 'photo' | 'video'): Promise<string> {
    if (this.captureError) {
      throw this.captureError;
    }
    return writeUniqueFile(this.fileStore, directory, readMediaFixture(kind));
  }
}

function createCameraView(camera: FakeCamera): (props: CameraViewProps) => null {
  return function FakeCameraView(props) {
    const { ref, position, onReady, onError } = props;
    useImperativeHandle(ref, () => camera);

    useEffect(() => {
      camera.viewProps = props;
      return () => {
        camera.viewProps = null;
      };
    });

    useEffect(() => {
      if (camera.isAvailable) {
        onReady({ hasFlash: position === 'back', canFlip: true });
      } else {
        onError();
      }
    }, [onError, onReady, position]);

    return null;
  };
}
