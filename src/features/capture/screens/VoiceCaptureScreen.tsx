import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VoicePlayer } from '../../../shared/media/playback/VoicePlayer';
import { CaptureFrame } from '../components/CaptureFrame';
import { CapturePermissionGate } from '../components/CapturePermissionGate';
import { LevelMeter } from '../components/LevelMeter';
import { RecordingTimer } from '../components/RecordingTimer';
import { RecordButton } from '../components/ShutterButton';
import { VoiceStage } from '../components/VoiceStage';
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
        <VoiceStage icon="headphones" message={t('capture.audio.reviewHint')}>
          <VoicePlayer path={source.path} durationSec={source.durationSec} />
        </VoiceStage>
      ) : (
        <VoiceStage
          icon="mic"
          message={t(isCapturing ? 'capture.audio.recordingHint' : 'capture.audio.readyHint')}
        >
          <LevelMeter levels={levels} />
          <RecordingTimer recording={recording} />
        </VoiceStage>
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
