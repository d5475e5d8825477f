import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { MissingMedia } from '../../../shared/media/MissingMedia';
import { VideoPlayer } from '../../../shared/media/playback/VideoPlayer';
import { VoicePlayer } from '../../../shared/media/playback/VoicePlayer';
import { useMediaFile } from '../../../shared/media/useMediaFile';
import { SPACING } from '../../../shared/theme';
import { VoicePanel } from './VoicePanel';
import { ZoomablePhoto } from './ZoomablePhoto';

interface FullScreenMediaProps {
  mediaItem: MediaItem;
  name: string;
}

export function FullScreenMedia({ mediaItem, name }: FullScreenMediaProps): ReactElement {
  const { path, uri, isMissing, markMissing } = useMediaFile(mediaItem);
  const { kind, durationSec } = mediaItem;

  if (isMissing) {
    return (
      <View style={styles.missing}>
        <MissingMedia kind={kind} />
      </View>
    );
  }
  if (kind === 'photo') {
    return <ZoomablePhoto uri={uri} label={name} onError={markMissing} />;
  }
  if (kind === 'video') {
    return (
      <VideoPlayer shouldAutoplay path={path} durationSec={durationSec} style={styles.video} />
    );
  }
  return (
    <VoicePanel icon="headphones" message={name}>
      <VoicePlayer path={path} durationSec={durationSec} />
    </VoicePanel>
  );
}

const styles = StyleSheet.create({
  missing: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
  video: { flex: 1 },
});
