import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  isOnHeader?: boolean;
}

export function ProgressBar({ fraction, label, isOnHeader }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const trackColor = isOnHeader ? palette.headerBorder : palette.border;
  const fillColor = isOnHeader ? palette.headerAccent : palette.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.round } });
