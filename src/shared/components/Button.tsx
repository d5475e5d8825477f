import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Palette, RADIUS, SPACING, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

/** `warning` is reserved for the way forward from a highlighted step. */
export type ButtonVariant =
  'primary' | 'secondary' | 'dashed' | 'plain' | 'danger' | 'success' | 'warning';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isLarge?: boolean;
  isBusy?: boolean;
}

interface ButtonColors {
  text: string;
  fill: string;
  border?: string;
}

function getButtonColors(palette: Palette, variant: ButtonVariant | 'disabled'): ButtonColors {
  const accent = palette.tones.accent.foreground;
  return {
    primary: { text: palette.onPrimary, fill: palette.primary },
    secondary: { text: palette.text, fill: palette.surface, border: palette.border },
    dashed: { text: accent, fill: palette.transparent, border: accent },
    plain: { text: accent, fill: palette.transparent },
    danger: { text: palette.onPrimary, fill: palette.dangerFill },
    success: { text: palette.onPrimary, fill: palette.successFill },
    warning: { text: palette.onWarningFill, fill: palette.warningFill },
    disabled: { text: palette.placeholder, fill: palette.surfaceAlt },
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLarge,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {
    text,
    fill,
    border = fill,
  } = getButtonColors(usePalette(), disabled ? 'disabled' : variant);
  const iconSize = isLarge ? 24 : 18;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === 'dashed' && styles.dashed,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={text} />
      )}
      <Typography
        variant={isLarge ? 'heading' : 'button'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  large: { minHeight: 76, borderRadius: RADIUS.header },
  dashed: { minHeight: 48, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
