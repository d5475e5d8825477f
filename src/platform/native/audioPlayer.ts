import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../AudioPlayer';

const PROGRESS_INTERVAL_SEC = 0.1;

export const nativeAudioPlayer: AudioPlayer = {
  async play(path, { onProgress, onEnd }) {
    // With the default singleton, a late stop of one playback would end the next.
    const sound = createSound();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition / 1000));
    sound.addPlaybackEndListener(onEnd);
    await sound.startPlayer(path);
    return {
      seek: (positionSec) => sound.seekToPlayer(positionSec * 1000),
      stop() {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        return sound.stopPlayer();
      },
    };
  },
};
