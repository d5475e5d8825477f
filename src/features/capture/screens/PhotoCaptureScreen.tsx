import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/contexts';
import { CameraControlRow } from '../components/CameraControlRow';
import { CameraFailureView } from '../components/CameraFailureView';
import { CaptureFrame } from '../components/CaptureFrame';
import { CapturePermissionGate } from '../components/CapturePermissionGate';
import { ShutterButton } from '../components/ShutterButton';
import { Viewfinder } from '../components/Viewfinder';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { usePhotoCaptureViewModel } from '../viewmodels/usePhotoCaptureViewModel';

function PhotoCapture(): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { camera, capture, takePhoto } = usePhotoCaptureViewModel();
  const { source, isCapturing } = capture;

  if (camera.hasFailed && !source && !isCapturing) {
    return <CameraFailureView kind="photo" onRetry={camera.restart} />;
  }
  return (
    <CaptureFrame
      capture={capture}
      controls={
        <CameraControlRow camera={camera} isCapturing={isCapturing}>
          <ShutterButton
            action="takePhoto"
            isDisabled={!camera.capabilities || isCapturing}
            onPress={takePhoto}
          />
        </CameraControlRow>
      }
    >
      {source ? (
        <ZoomablePhoto uri={fileStore.getFileUri(source.path)} label={t('capture.photo.review')} />
      ) : (
        <Viewfinder camera={camera} />
      )}
    </CaptureFrame>
  );
}

export function PhotoCaptureScreen(): ReactElement {
  return (
    <CapturePermissionGate kind="photo">
      <PhotoCapture />
    </CapturePermissionGate>
  );
}
