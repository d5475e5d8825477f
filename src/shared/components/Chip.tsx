import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  isAccented?: boolean;
}

/** Draws 36 points high inside a 44-point touch target, so rows of chips need no row gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isAccented,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const restingColor = isAccented ? palette.tones.accent.foreground : palette.textSecondary;
  const color = isSelected ? palette.onPrimary : restingColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Typography variant="chip" color={color} style={styles.label}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  label: { flexShrink: 1 },
}));
