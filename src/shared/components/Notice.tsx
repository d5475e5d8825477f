import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type ToneName, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Exclude<ToneName, 'warning'>;
  trailing?: ReactNode;
}

/** A tinted line of information inside a screen. */
export function Notice({
  message,
  icon = 'info',
  tone = 'accent',
  trailing,
}: NoticeProps): ReactElement {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Typography variant="caption" color={foreground} style={styles.message}>
        {message}
      </Typography>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
