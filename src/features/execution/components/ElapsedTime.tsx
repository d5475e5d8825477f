import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../../shared/components/Typography';
import { useNow } from '../../../shared/hooks/useNow';
import { formatClock } from '../../../shared/i18n/formatters';

/** Its own component, so that the tick of each second renders nothing else. */
export function ElapsedTime({ startedAt }: { startedAt: string }): ReactElement {
  const elapsedSeconds = (useNow() - Date.parse(startedAt)) / 1000;
  return (
    <Typography variant="caption" isSecondary style={styles.clock}>
      {`· ${formatClock(elapsedSeconds)}`}
    </Typography>
  );
}

const styles = StyleSheet.create({ clock: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
