import { createRef, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { MAX_OPTION_COUNT, MAX_TEXT_LENGTH, MIN_OPTION_COUNT } from '../../../domain/limits';
import {
  addOption,
  type QuestionFields,
  removeOption,
  setOptionText,
} from '../../../domain/questions';
import { Button } from '../../../shared/components/Button';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';
import type { Autosave } from '../services/Autosave';
import { useAutosaveFields } from '../viewmodels/useAutosave';
import { useDoubleTapFilter } from '../viewmodels/useDoubleTapFilter';
import type { FieldEvents } from '../viewmodels/useFieldScroll';
import { OptionRow } from './OptionRow';

interface QuestionFormProps {
  autosave: Autosave<QuestionFields>;
  fieldEvents: FieldEvents;
  isNew: boolean;
}

export function QuestionForm({ autosave, fieldEvents, isNew }: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const fields = useAutosaveFields(autosave);
  const [optionInputRefs] = useState(() =>
    Array.from({ length: MAX_OPTION_COUNT }, () => createRef<TextInput>()),
  );
  const [wasOptionAdded, setWasOptionAdded] = useState(false);
  const filterDoubleTap = useDoubleTapFilter();
  const optionCount = fields.options.length;

  return (
    <>
      <TextField
        label={t('editor.question.textLabel')}
        placeholder={t('editor.question.textPlaceholder')}
        value={fields.text}
        maxCharacterCount={MAX_TEXT_LENGTH.questionText}
        autoFocus={isNew}
        nextInputRef={optionInputRefs[0]}
        onChangeText={(text) => autosave.update({ text })}
        {...fieldEvents}
      />
      <View style={styles.heading}>
        <SectionHeading
          title={t('editor.question.optionsHeading', { optionCount, maxCount: MAX_OPTION_COUNT })}
        />
        <Typography variant="caption" isSecondary>
          {t('editor.question.optionsHint')}
        </Typography>
      </View>
      {fields.options.map(({ key, text }, index) => (
        <OptionRow
          key={key}
          ref={optionInputRefs[index]}
          optionIndex={index}
          value={text}
          isCorrect={key === fields.correctOptionKey}
          autoFocus={wasOptionAdded && index === optionCount - 1}
          nextInputRef={index < optionCount - 1 ? optionInputRefs[index + 1] : undefined}
          onChangeText={(nextText) =>
            autosave.update(setOptionText(autosave.getFields(), key, nextText))
          }
          onMarkCorrect={() => autosave.updateAndFlush({ correctOptionKey: key })}
          onRemove={
            optionCount > MIN_OPTION_COUNT
              ? () => filterDoubleTap(() => autosave.updateAndFlush(removeOption(fields, key)))
              : undefined
          }
          {...fieldEvents}
        />
      ))}
      {optionCount < MAX_OPTION_COUNT && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('editor.question.addOption')}
          onPress={() => {
            setWasOptionAdded(true);
            autosave.update(addOption(fields));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, marginTop: SPACING.sm } });
