import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { ProcedureFields } from '../../../domain/procedureFields';
import { isBlank } from '../../../domain/text';
import { TextField } from '../../../shared/components/TextField';
import type { Autosave } from '../services/Autosave';
import { useAutosaveFields } from '../viewmodels/useAutosave';
import type { FieldEvents } from '../viewmodels/useFieldScroll';
import { CategoryAndLabels } from './CategoryAndLabels';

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
      <CategoryAndLabels
        categoryId={fields.categoryId}
        labels={fields.labels}
        autosave={autosave}
      />
    </>
  );
}
