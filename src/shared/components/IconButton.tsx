import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `header` sits on the gradient header, `media` on a camera or photo. */
  variant?: 'outlined' | 'plain' | 'primary' | 'header' | 'media';
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const [color, backgroundColor, borderColor] = {
    outlined: [palette.text, palette.surface, palette.border],
    plain: [palette.textSecondary, palette.transparent, palette.transparent],
    primary: [palette.onPrimary, palette.primary, palette.primary],
    header: [palette.onHeader, palette.headerSurface, palette.headerBorder],
    media: [palette.onMedia, palette.mediaScrim, palette.headerBorder],
  }[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor, borderColor },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
