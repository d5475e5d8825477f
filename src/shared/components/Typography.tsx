import { type ReactElement, type Ref, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE_BY_VARIANT, TEXT_STYLES, type TextVariant, usePalette } from '../theme';
import { MaxFontScaleContext } from './CappedTextView';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** A palette colour. The default is the text colour, or its secondary form with `isSecondary`. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function Typography({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const barFontScale = useContext(MaxFontScaleContext);
  const colorStyle = { color: color ?? (isSecondary ? palette.textSecondary : palette.text) };
  return (
    <Text
      maxFontSizeMultiplier={barFontScale ?? MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[styles[variant], colorStyle, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: 'center' } });
