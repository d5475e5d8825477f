import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { CappedTextView } from '../../components/CappedTextView';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { createStyleHook, SPACING, usePalette } from '../../theme';
import { formatMediaDuration } from '../formatMediaDuration';
import { MediaBadge } from '../MediaBadge';
import { MISSING_ICON_BY_KIND } from '../MissingMedia';
import { useMediaFile } from '../useMediaFile';
import { useVideoThumbnailUri } from '../useVideoThumbnailUri';

function CoverImage({ uri, onError }: { uri: string; onError?: () => void }): ReactElement {
  return (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function VideoThumbnail({ path }: { path: string }): ReactElement | null {
  const uri = useVideoThumbnailUri(path);
  return uri === null ? null : <CoverImage uri={uri} />;
}

/** Fills its parent. */
export function AttachmentThumbnail({ mediaItem }: { mediaItem: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { foreground } = usePalette().tones.accent;
  const { path, uri, isMissing, markMissing } = useMediaFile(mediaItem);
  const { kind, durationSec } = mediaItem;

  if (isMissing) {
    return (
      <CappedTextView style={styles.missing}>
        <Icon name={MISSING_ICON_BY_KIND[kind]} />
        <Typography variant="pill" isSecondary>
          {t('media.missing.title')}
        </Typography>
      </CappedTextView>
    );
  }
  if (kind === 'photo') {
    return <CoverImage uri={uri} onError={markMissing} />;
  }
  return (
    <View style={styles.recording}>
      {kind === 'video' ? (
        <VideoThumbnail path={path} />
      ) : (
        <Icon name="mic" size={28} color={foreground} />
      )}
      <MediaBadge icon="play" label={formatMediaDuration(durationSec)} inset={SPACING.xs} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  missing: { flex: 1, justifyContent: 'space-between', padding: SPACING.sm },
  recording: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.accent.background,
  },
}));
