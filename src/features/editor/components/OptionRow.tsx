import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { IconButton } from '../../../shared/components/IconButton';
import { SelectionMark } from '../../../shared/components/SelectionRow';
import { TextField, type TextFieldProps } from '../../../shared/components/TextField';
import { Touchable } from '../../../shared/components/Touchable';
import { INPUT_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme';

interface OptionRowProps extends Omit<TextFieldProps, 'label' | 'maxCharacterCount'> {
  optionIndex: number;
  isCorrect: boolean;
  onMarkCorrect: () => void;
  /** Absent while the question has the fewest options allowed. */
  onRemove: (() => void) | undefined;
}

export function OptionRow({
  optionIndex,
  isCorrect,
  onMarkCorrect,
  onRemove,
  ...fieldProps
}: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const letter = String.fromCharCode('A'.charCodeAt(0) + optionIndex);
  const label = t('editor.question.optionLabel', { letter });

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isCorrect}
        aria-label={t('editor.question.markCorrect', { letter })}
        style={styles.radio}
        onPress={onMarkCorrect}
      >
        <SelectionMark kind="radio" isSelected={isCorrect} />
      </Touchable>
      <View style={styles.field}>
        <TextField
          label={label}
          isLabelHidden
          placeholder={label}
          maxCharacterCount={MAX_TEXT_LENGTH.optionText}
          {...fieldProps}
        />
      </View>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="x"
          label={t('editor.question.removeOption', { letter })}
          style={styles.remove}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  radio: {
    width: MIN_TOUCH_SIZE,
    height: INPUT_HEIGHT,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
  },
  field: { flex: 1 },
  remove: { height: INPUT_HEIGHT, marginRight: -SPACING.sm },
});
