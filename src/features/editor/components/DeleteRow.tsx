import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';

interface DeleteRowProps {
  label: string;
  onPress: () => void;
}

/** The low-emphasis destructive button at the end of a form. */
export function DeleteRow({ label, onPress }: DeleteRowProps): ReactElement {
  const color = usePalette().tones.danger.foreground;
  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      <Icon name="trash-2" size={18} color={color} />
      <Typography variant="chip" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
