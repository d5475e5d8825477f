import { type AudioSet, Sound } from 'react-native-nitro-sound';
import type { VoiceRecorder } from '../VoiceRecorder';

const SAMPLE_INTERVAL_SEC = 0.1;
/** Both systems default to AAC in MP4. Ten minutes at this bit rate take under 5 MB. */
const AUDIO_SET: AudioSet = { AudioQuality: 'medium', AudioEncodingBitRate: 64_000 };

export const nativeVoiceRecorder: VoiceRecorder = {
  async start(path, onSample) {
    Sound.setSubscriptionDuration(SAMPLE_INTERVAL_SEC);
    Sound.addRecordBackListener(({ currentPosition, currentMetering = -160 }) =>
      onSample({ elapsedSec: currentPosition / 1000, levelDecibels: currentMetering }),
    );
    await Sound.startRecorder(path, AUDIO_SET, true);
  },

  async stop() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },
};
