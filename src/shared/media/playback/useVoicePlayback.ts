import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AudioPlayback } from '../../../platform/AudioPlayer';
import { useServices } from '../../contexts';
import { useExclusivePlayback } from './useExclusivePlayback';

interface VoicePlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  togglePlayback: () => void;
  seek: (positionSec: number) => void;
}

/** A seek or stop fails only when the player has been released already. */
function ignoreError(): void {}

/** Pausing releases the player and keeps the position, so a paused note holds no audio session. */
export function useVoicePlayback(path: string): VoicePlayback {
  const { audioPlayer } = useServices();
  const { isActive, activate, deactivate } = useExclusivePlayback();
  const [positionSec, setPositionSec] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const playbackRef = useRef<AudioPlayback | null>(null);
  const getPositionSec = useEffectEvent(() => positionSec);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isCurrent = true;

    async function startPlayback(): Promise<void> {
      const playback = await audioPlayer.play(path, {
        // Progress from before the initial seek would overwrite the position to resume at.
        onProgress: (nextPositionSec) => playbackRef.current && setPositionSec(nextPositionSec),
        onEnd() {
          deactivate();
          setPositionSec(0);
        },
      });
      await playback.seek(getPositionSec()).catch(ignoreError);
      if (isCurrent) {
        playbackRef.current = playback;
      } else {
        playback.stop().catch(ignoreError);
      }
    }

    startPlayback().catch(() => {
      setHasFailed(true);
      deactivate();
    });
    return () => {
      isCurrent = false;
      playbackRef.current?.stop().catch(ignoreError);
      playbackRef.current = null;
    };
  }, [audioPlayer, deactivate, isActive, path]);

  return {
    isPlaying: isActive,
    hasFailed,
    positionSec,
    togglePlayback() {
      setHasFailed(false);
      (isActive ? deactivate : activate)();
    },
    seek(nextPositionSec) {
      setPositionSec(nextPositionSec);
      playbackRef.current?.seek(nextPositionSec).catch(ignoreError);
    },
  };
}
