import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type ToneName, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface PillProps {
  label?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Names a pill whose icon carries its meaning. */
  accessibleName?: string;
}

export function Pill({ label, icon, tone = 'neutral', accessibleName }: PillProps): ReactElement {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: background }]}
      {...(accessibleName && { accessible: true, role: 'img', 'aria-label': accessibleName })}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      {label !== undefined && (
        <Typography variant="pill" color={foreground} style={styles.label}>
          {label}
        </Typography>
      )}
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
