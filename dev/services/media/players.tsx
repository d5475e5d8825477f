import type { ReactElement } from 'react';
import type { AudioPlayer } from '../../../src/platform/AudioPlayer';
import type { VideoViewProps } from '../../../src/platform/VideoView';
import type { BrowserFileStore } from '../BrowserFileStore';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function PreviewVideoView({ uri, onError }: VideoViewProps): ReactElement {
  return <video src={uri} autoPlay controls style={VIDEO_STYLE} onError={onError} />;
}

export function createPreviewAudioPlayer(fileStore: BrowserFileStore): AudioPlayer {
  return {
    async play(path, { onProgress, onEnd }) {
      const audio = new Audio(fileStore.getFileUri(path));
      audio.ontimeupdate = () => onProgress(audio.currentTime);
      audio.onended = onEnd;
      await audio.play();
      document.body.append(audio);
      return {
        seek: async (positionSec) => (audio.currentTime = positionSec),
        async stop() {
          audio.pause();
          audio.remove();
        },
      };
    },
  };
}
