import type { ReactElement } from 'react';
import { CappedTextView } from '../components/CappedTextView';
import { Icon, type IconName } from '../components/Icon';
import { Typography } from '../components/Typography';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../theme';

interface MediaBadgeProps {
  icon: IconName;
  label: string;
  /** The distance from the parent's bottom left corner. */
  inset: number;
}

export function MediaBadge({ icon, label, inset }: MediaBadgeProps): ReactElement {
  const styles = useStyles();
  const { onMedia } = usePalette();
  return (
    <CappedTextView style={[styles.badge, { left: inset, bottom: inset }]}>
      <Icon name={icon} size={13} color={onMedia} />
      <Typography variant="pill" color={onMedia} style={styles.label}>
        {label}
      </Typography>
    </CappedTextView>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '92%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.mediaScrim,
  },
  label: { flexShrink: 1 },
}));
