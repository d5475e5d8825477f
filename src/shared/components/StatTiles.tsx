import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface StatTilesProps {
  stats: readonly { value: string | number; label: string }[];
}

export function StatTiles({ stats }: StatTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <Panel key={label} accessible style={styles.tile}>
          <Typography variant="barTitle" isCentered>
            {value}
          </Typography>
          <Typography variant="caption" isSecondary isCentered>
            {label}
          </Typography>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
