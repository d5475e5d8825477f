import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Typography } from '../../components/Typography';
import { formatClock } from '../../i18n/formatters';
import { RADIUS, SPACING } from '../../theme';
import { formatMediaDuration } from '../formatMediaDuration';
import { SeekBar } from './SeekBar';
import { useVoicePlayback } from './useVoicePlayback';

interface VoicePlayerProps {
  path: string;
  durationSec: number | null;
}

export function VoicePlayer({ path, durationSec }: VoicePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, hasFailed, positionSec, togglePlayback, seek } = useVoicePlayback(path);
  const hasStarted = isPlaying || positionSec > 0;
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          variant="primary"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'media.pauseVoice' : 'media.playVoice')}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        <SeekBar positionSec={positionSec} durationSec={durationSec ?? 0} onSeek={seek} />
        <Typography variant="caption" isSecondary style={styles.time}>
          {hasStarted ? formatClock(positionSec) : formatMediaDuration(durationSec)}
        </Typography>
      </View>
      {hasFailed && <Notice tone="danger" icon="alert-circle" message={t('media.playFailed')} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  playButton: { borderRadius: RADIUS.round },
  time: { marginRight: SPACING.xs, fontVariant: ['tabular-nums'] },
});
