import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VideoPlayer } from '../../../shared/media/playback/VideoPlayer';
import { CameraControlRow } from '../components/CameraControlRow';
import { CameraFailureView } from '../components/CameraFailureView';
import { CaptureFrame } from '../components/CaptureFrame';
import { CapturePermissionGate } from '../components/CapturePermissionGate';
import { RecordButton } from '../components/RecordButton';
import { RecordingTimer } from '../components/RecordingTimer';
import { Viewfinder } from '../components/Viewfinder';
import { useVideoCaptureViewModel } from '../viewmodels/useVideoCaptureViewModel';

function VideoCapture(): ReactElement {
  const { camera, recording } = useVideoCaptureViewModel();
  const { source, isCapturing } = recording.capture;

  if (camera.hasFailed && !source && !isCapturing) {
    return <CameraFailureView kind="video" onRetry={camera.restart} />;
  }
  return (
    <CaptureFrame
      capture={recording.capture}
      recording={recording}
      controls={
        <CameraControlRow camera={camera} isCapturing={isCapturing}>
          <RecordButton recording={recording} canStart={camera.capabilities !== null} />
        </CameraControlRow>
      }
    >
      {source ? (
        <VideoPlayer
          path={source.path}
          durationSec={source.durationSec}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Viewfinder camera={camera}>
          <RecordingTimer recording={recording} />
        </Viewfinder>
      )}
    </CaptureFrame>
  );
}

export function VideoCaptureScreen(): ReactElement {
  return (
    <CapturePermissionGate kind="video">
      <VideoCapture />
    </CapturePermissionGate>
  );
}
