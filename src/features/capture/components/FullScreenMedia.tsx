import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { MISSING_ICON_BY_KIND } from '../../../shared/media/MissingMedia';
import { VideoPlayer } from '../../../shared/media/playback/VideoPlayer';
import { VoicePlayer } from '../../../shared/media/playback/VoicePlayer';
import type { MediaFile } from '../../../shared/media/useMediaFile';
import { IconPanel } from './IconPanel';
import { ZoomablePhoto } from './ZoomablePhoto';

interface FullScreenMediaProps {
  mediaItem: MediaItem;
  file: MediaFile;
  name: string;
}

export function FullScreenMedia({ mediaItem, file, name }: FullScreenMediaProps): ReactElement {
  const { t } = useTranslation();
  const { path, uri, isMissing, markMissing } = file;
  const { kind, durationSec } = mediaItem;

  if (isMissing) {
    return (
      <IconPanel
        icon={MISSING_ICON_BY_KIND[kind]}
        title={t('media.missing.title')}
        message={t(`media.missing.${kind}`)}
      />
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
    <IconPanel icon="headphones" message={name}>
      <VoicePlayer path={path} durationSec={durationSec} />
    </IconPanel>
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
