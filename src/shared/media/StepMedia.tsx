import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listStepMediaItems, type ProcedureContent } from '../../domain/procedureContent';
import type { MediaItem } from '../../domain/records';
import { Touchable } from '../components/Touchable';
import { useRootNavigation } from '../routes';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { FramedImage } from './FramedImage';
import { MissingMedia } from './MissingMedia';
import { VideoPlayer } from './playback/VideoPlayer';
import { VoicePlayer } from './playback/VoicePlayer';
import { useMediaFile } from './useMediaFile';

interface StepMediaItemProps {
  procedureId: string;
  mediaItem: MediaItem;
  index: number;
}

function StepMediaItem({ procedureId, mediaItem, index }: StepMediaItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { path, uri, isMissing, markMissing } = useMediaFile(mediaItem);
  const { id: mediaItemId, kind, durationSec } = mediaItem;

  if (isMissing) {
    return <MissingMedia kind={kind} />;
  }
  if (kind === 'audio') {
    return <VoicePlayer path={path} durationSec={durationSec} />;
  }
  if (kind === 'video') {
    return <VideoPlayer path={path} durationSec={durationSec} style={styles.video} />;
  }
  return (
    <Touchable
      aria-label={t('media.name.photo', { number: index + 1 })}
      accessibilityHint={t('media.openHint')}
      onPress={() => navigation.navigate('MediaViewer', { procedureId, mediaItemId })}
      style={styles.photo}
    >
      <FramedImage uri={uri} onError={markMissing} />
    </Touchable>
  );
}

interface StepMediaProps {
  content: ProcedureContent;
  stepId: string;
}

export function StepMedia({ content, stepId }: StepMediaProps): ReactElement | null {
  const styles = useStyles();
  const mediaItems = listStepMediaItems(content, stepId);
  if (mediaItems.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {mediaItems.map((mediaItem, index) => (
        <StepMediaItem
          key={mediaItem.fileName}
          procedureId={content.procedure.id}
          mediaItem={mediaItem}
          index={index}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { gap: SPACING.md },
  // Fixed shapes keep the page from shifting as images load.
  video: { aspectRatio: 16 / 9, borderRadius: RADIUS.control },
  photo: {
    aspectRatio: 16 / 10,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: palette.surfaceAlt,
  },
}));
