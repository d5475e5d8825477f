import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../components/Panel';
import { ProgressBar } from '../components/ProgressBar';
import { Typography } from '../components/Typography';
import { useNow } from '../hooks/useNow';
import { useFormatters } from '../i18n/useFormatters';
import { SPACING } from '../theme';

/** An estimate from a shorter sample swings too much to be useful. */
const MIN_SAMPLE_MS = 1000;

export interface ByteProgress {
  completedByteCount: number;
  totalByteCount: number;
}

/** A progress bar with the bytes done and the time left, estimated since the panel mounted. */
export function ByteProgressPanel({
  label,
  completedByteCount,
  totalByteCount,
}: ByteProgress & { label: string }): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount, formatDuration } = useFormatters();
  const nowMs = useNow();
  const [startTimeMs] = useState(nowMs);
  const elapsedMs = nowMs - startTimeMs;
  const fraction = totalByteCount > 0 ? completedByteCount / totalByteCount : 0;
  const hasEstimate = elapsedMs >= MIN_SAMPLE_MS && fraction > 0 && fraction < 1;

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Typography variant="cardTitle" style={styles.label}>
          {label}
        </Typography>
        <Typography variant="cardTitle">{`${Math.floor(fraction * 100)}%`}</Typography>
      </View>
      <ProgressBar fraction={fraction} label={label} />
      <View style={styles.row}>
        <Typography variant="caption" isSecondary>
          {t('importing.byteProgress', {
            completed: formatByteCount(completedByteCount),
            total: formatByteCount(totalByteCount),
          })}
        </Typography>
        {hasEstimate && (
          <Typography variant="caption" isSecondary>
            {t('importing.timeLeft', {
              duration: formatDuration(Math.max(1000, elapsedMs / fraction - elapsedMs)),
            })}
          </Typography>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flex: 1 },
});
