import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VoicePlayer } from '../../../shared/media/playback/VoicePlayer';
import { CaptureFrame } from '../components/CaptureFrame';
import { CapturePermissionGate } from '../components/CapturePermissionGate';
import { IconPanel } from '../components/IconPanel';
import { LevelMeter } from '../components/LevelMeter';
import { RecordButton } from '../components/RecordButton';
import { RecordingTimer } from '../components/RecordingTimer';
import { useVoiceCaptureViewModel } from '../viewmodels/useVoiceCaptureViewModel';

function VoiceCapture(): ReactElement {
  const { t } = useTranslation();
  const { recording, levels } = useVoiceCaptureViewModel();
  const { source, isCapturing } = recording.capture;

  return (
    <CaptureFrame
      capture={recording.capture}
      recording={recording}
      controls={<RecordButton recording={recording} />}
    >
      {source ? (
        <IconPanel icon="headphones" message={t('capture.audio.reviewHint')}>
          <VoicePlayer path={source.path} durationSec={source.durationSec} />
        </IconPanel>
      ) : (
        <IconPanel
          icon="mic"
          message={t(isCapturing ? 'capture.audio.recordingHint' : 'capture.audio.readyHint')}
        >
          <LevelMeter levels={levels} />
          <RecordingTimer recording={recording} />
        </IconPanel>
      )}
    </CaptureFrame>
  );
}

export function VoiceCaptureScreen(): ReactElement {
  return (
    <CapturePermissionGate kind="audio">
      <VoiceCapture />
    </CapturePermissionGate>
  );
}
