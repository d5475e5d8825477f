import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../shared/components/Typography';
import { formatClock } from '../../../shared/i18n/formatters';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../../shared/theme';
import type { Recording } from '../viewmodels/useRecording';

export function RecordingTimer({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onMedia } = usePalette();
  const { isCapturing } = recording.capture;
  const elapsed = formatClock(recording.elapsedSec);
  const limit = formatClock(recording.maxDurationSec);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('capture.timer', { elapsed, limit })}
      style={[styles.timer, isCapturing && styles.recording]}
    >
      {isCapturing && <View style={styles.dot} />}
      <Typography variant="barTitle" color={onMedia} style={styles.digits}>
        {elapsed}
      </Typography>
      <Typography variant="caption" color={onMedia} style={styles.digits}>
        / {limit}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.mediaScrim,
  },
  recording: { backgroundColor: palette.dangerFill },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: palette.onMedia },
  digits: { fontVariant: ['tabular-nums'] },
}));
