import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { ProcedureFields } from '../../../domain/procedureFields';
import { isBlank } from '../../../domain/text';
import { TextField } from '../../../shared/components/TextField';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';
import type { Autosave } from '../services/Autosave';
import { useAutosaveFields } from '../viewmodels/useAutosave';
import type { FieldEvents } from '../viewmodels/useFieldScroll';
import { CategoryPicker } from './CategoryPicker';
import { LabelChips } from './LabelChips';

interface ProcedureFormProps {
  autosave: Autosave<ProcedureFields>;
  fieldEvents: FieldEvents;
  isNew: boolean;
  hasSteps: boolean;
}

export function ProcedureForm({
  autosave,
  fieldEvents,
  isNew,
  hasSteps,
}: ProcedureFormProps): ReactElement {
  const { t } = useTranslation();
  const fields = useAutosaveFields(autosave);
  const descriptionInputRef = useRef<TextInput>(null);
  const isTitleMissing = hasSteps && isBlank(fields.title);

  return (
    <>
      <TextField
        label={t('editor.titleLabel')}
        placeholder={t('editor.procedure.titlePlaceholder')}
        value={fields.title}
        maxCharacterCount={MAX_TEXT_LENGTH.procedureTitle}
        errorMessage={isTitleMissing ? t('editor.procedure.titleRequired') : undefined}
        autoFocus={isNew}
        nextInputRef={descriptionInputRef}
        onChangeText={(title) => autosave.update({ title })}
        {...fieldEvents}
      />
      <TextField
        ref={descriptionInputRef}
        label={t('editor.procedure.descriptionLabel')}
        placeholder={t('editor.procedure.descriptionPlaceholder')}
        value={fields.description}
        maxCharacterCount={MAX_TEXT_LENGTH.description}
        allowsLineBreaks
        onChangeText={(description) => autosave.update({ description })}
        {...fieldEvents}
      />
      <View>
        <Typography variant="caption" isSecondary>
          {t('editor.procedure.categoryAndLabels')}
        </Typography>
        <View style={styles.chips}>
          <CategoryPicker
            categoryId={fields.categoryId}
            onChange={(categoryId) => autosave.updateAndFlush({ categoryId })}
          />
          <LabelChips
            labels={fields.labels}
            onChange={(labels) => autosave.updateAndFlush({ labels })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
});
