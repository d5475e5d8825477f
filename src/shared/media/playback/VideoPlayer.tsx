import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../theme';
import { formatMediaDuration } from '../formatMediaDuration';
import { FramedImage } from '../FramedImage';
import { MediaBadge } from '../MediaBadge';
import { useVideoThumbnailUri } from '../useVideoThumbnailUri';
import { useExclusivePlayback } from './useExclusivePlayback';

interface VideoPlayerProps {
  path: string;
  durationSec: number | null;
  shouldAutoplay?: boolean;
  /** Sizes the frame. */
  style: StyleProp<ViewStyle>;
}

/** A thumbnail, which a tap replaces with the app's only mounted video view. */
export function VideoPlayer({
  path,
  durationSec,
  shouldAutoplay,
  style,
}: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onMedia } = usePalette();
  const { fileStore, VideoView } = useServices();
  const { isActive, activate, deactivate } = useExclusivePlayback();
  const thumbnailUri = useVideoThumbnailUri(path);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (shouldAutoplay) {
      activate();
    }
  }, [activate, shouldAutoplay]);

  function playVideo(): void {
    setHasFailed(false);
    activate();
  }

  function showFailure(): void {
    setHasFailed(true);
    deactivate();
  }

  return (
    <View style={[styles.frame, style]}>
      {isActive ? (
        <VideoView uri={fileStore.getFileUri(path)} onError={showFailure} />
      ) : (
        <Touchable aria-label={t('media.playVideo')} onPress={playVideo} style={styles.poster}>
          {thumbnailUri !== null && <FramedImage uri={thumbnailUri} />}
          <View style={styles.playButton}>
            <Icon name="play" size={26} color={onMedia} />
          </View>
          <MediaBadge
            icon={hasFailed ? 'alert-circle' : 'video'}
            label={hasFailed ? t('media.playFailed') : formatMediaDuration(durationSec)}
            inset={SPACING.sm}
          />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.mediaBackground },
  poster: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    // The triangle's centre of mass is left of its bounding box's centre.
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.onMedia,
    backgroundColor: palette.primary,
  },
}));
