import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { countCharacters } from '../../domain/text';
import { createStyleHook, INPUT_HEIGHT, RADIUS, SPACING, TEXT_STYLES } from '../theme';
import { FieldError } from './FieldError';
import { GrowingTextInput, type GrowingTextInputProps } from './GrowingTextInput';
import { Typography } from './Typography';

/** The counter appears once the text reaches this share of its limit. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<
  GrowingTextInputProps,
  'style' | 'multiline' | 'maxLength'
> {
  label: string;
  /** Text past the limit is kept, and the field says how much to remove. */
  maxCharacterCount: number;
  /** Without it the text still wraps, but Return submits and pasted line breaks become spaces. */
  allowsLineBreaks?: boolean;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Return moves the focus there, and the keyboard stays open. */
  nextInputRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  maxCharacterCount,
  allowsLineBreaks,
  isLabelHidden,
  errorMessage,
  nextInputRef,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const excessCount = characterCount - maxCharacterCount;
  const error = excessCount > 0 ? t('common.field.tooLong', { count: excessCount }) : errorMessage;
  const isCounterShown = characterCount >= maxCharacterCount * COUNTER_THRESHOLD;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography variant="caption" isSecondary aria-hidden>
          {label}
        </Typography>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <GrowingTextInput
          aria-label={label}
          blurOnSubmit={!allowsLineBreaks}
          returnKeyType={allowsLineBreaks ? 'default' : 'done'}
          style={[styles.input, allowsLineBreaks ? styles.paragraph : styles.line]}
          onChangeText={(text) =>
            onChangeText?.(allowsLineBreaks ? text : text.replace(/[\r\n]+/g, ' '))
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(nextInputRef && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => nextInputRef.current?.focus(),
          })}
          {...inputProps}
        />
      </View>
      {(error !== undefined || isCounterShown) && (
        <View style={styles.footer}>
          <View style={styles.error}>{error !== undefined && <FieldError message={error} />}</View>
          {isCounterShown && (
            <Typography variant="caption" isSecondary>
              {`${characterCount}/${maxCharacterCount}`}
            </Typography>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: INPUT_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: {
    borderColor: palette.tones.danger.foreground,
    boxShadow: `0 0 0 1px ${palette.tones.danger.foreground}`,
  },
  input: { paddingHorizontal: 14, paddingVertical: SPACING.md, color: palette.text },
  line: TEXT_STYLES.bodyStrong,
  paragraph: TEXT_STYLES.body,
  footer: { flexDirection: 'row', gap: SPACING.md },
  error: { flex: 1 },
}));
