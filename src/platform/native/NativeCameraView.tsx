import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type FormatFilter,
  useCameraDevice,
  useCameraFormat,
} from 'react-native-vision-camera';
import type { CameraViewProps, RecordedFile } from '../Camera';
import { convertUriToPath } from './fileUri';

/** The sensor's largest formats would only be scaled down again, slowly. */
const FORMAT_FILTERS: Record<CameraViewProps['mode'], FormatFilter[]> = {
  photo: [
    { photoAspectRatio: 4 / 3 },
    { videoAspectRatio: 4 / 3 },
    { photoResolution: { width: 4032, height: 3024 } },
  ],
  video: [{ videoResolution: { width: 1280, height: 720 } }, { fps: 30 }],
};

function recordVideo(
  camera: Camera,
  directory: string,
  stopSignal: AbortSignal,
): Promise<RecordedFile> {
  return new Promise((resolve, reject) => {
    camera.startRecording({
      path: directory,
      fileType: 'mp4',
      videoCodec: 'h264',
      // iOS reports a file URI here, and Android a path.
      onRecordingFinished: ({ path, duration }) =>
        resolve({ path: convertUriToPath(path), durationSec: duration }),
      onRecordingError: ({ code, message }) => reject(new Error(`${code}: ${message}`)),
    });
    stopSignal.addEventListener('abort', () => camera.stopRecording().catch(reject));
  });
}

export function NativeCameraView({
  ref,
  mode,
  position,
  isActive,
  isFlashOn,
  onReady,
  onError,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<Camera>(null);
  const devices = { back: useCameraDevice('back'), front: useCameraDevice('front') };
  const device = devices[position] ?? devices.back ?? devices.front;
  const format = useCameraFormat(device, FORMAT_FILTERS[mode]);
  const isVideo = mode === 'video';
  const hasFlash = Boolean(isVideo ? device?.hasTorch : device?.hasFlash);
  const flash = isFlashOn && hasFlash ? 'on' : 'off';

  function getCamera(): Camera {
    if (!cameraRef.current) {
      throw new Error(`no camera is mounted for position ${position}`);
    }
    return cameraRef.current;
  }

  useImperativeHandle(ref, () => ({
    async takePhoto(directory) {
      const photo = await getCamera().takePhoto({ path: directory, flash });
      return convertUriToPath(photo.path);
    },
    recordVideo: async (directory, stopSignal) => recordVideo(getCamera(), directory, stopSignal),
  }));

  useEffect(() => {
    if (!device) {
      onError();
    }
  }, [device, onError]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      format={format}
      isActive={isActive}
      photo={!isVideo}
      video={isVideo}
      audio={isVideo}
      torch={isVideo ? flash : 'off'}
      // The front camera otherwise stores a mirror image, in which labels cannot be read.
      isMirrored={false}
      enableZoomGesture
      // A surface view ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      style={StyleSheet.absoluteFill}
      onInitialized={() => onReady({ hasFlash, canFlip: Boolean(devices.back && devices.front) })}
      onError={onError}
    />
  );
}
