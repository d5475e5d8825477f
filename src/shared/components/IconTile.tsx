import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ToneName, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
  /** White on the primary colour, in place of `tone`. */
  isFilled?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 44,
  isFilled,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = isFilled
    ? { foreground: palette.onPrimary, background: palette.primary }
    : palette.tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: background }]}>
      <Icon name={icon} size={Math.max(16, Math.round(size * 0.45))} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
