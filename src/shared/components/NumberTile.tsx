import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ToneName, usePalette } from '../theme';
import { Typography } from './Typography';

interface NumberTileProps {
  /** A step number or an option letter. */
  value: number | string;
  tone?: ToneName;
}

export function NumberTile({ value, tone = 'accent' }: NumberTileProps): ReactElement {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Typography variant="chip" color={foreground}>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
  },
});
