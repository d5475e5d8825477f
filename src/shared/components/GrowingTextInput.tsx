import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';
import { usePalette } from '../theme';

export interface GrowingTextInputProps extends TextInputProps {
  value: string;
  ref?: Ref<TextInput>;
}

/**
 * A multiline input that is as high as its text, or as its placeholder while empty. An invisible
 * copy of that text sets the height: a native input does not grow for its placeholder.
 */
export function GrowingTextInput({ style, ...inputProps }: GrowingTextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <View>
      {/* Android wraps an input with the simple strategy, and other text with a balanced one. */}
      <Text aria-hidden textBreakStrategy="simple" style={[style, styles.sizer]}>
        {/* The zero-width space gives a trailing line break its own line. */}
        {`${inputProps.value || (inputProps.placeholder ?? '')}\u200b`}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        placeholderTextColor={palette.placeholder}
        style={[style, StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { opacity: 0 },
  input: { textAlignVertical: 'top', overflow: 'hidden', outlineWidth: 0, outlineStyle: 'solid' },
});
