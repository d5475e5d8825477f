import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { StepFields } from '../../../domain/steps';
import { TextField } from '../../../shared/components/TextField';
import type { Autosave } from '../services/Autosave';
import { useAutosaveFields } from '../viewmodels/useAutosave';
import type { FieldEvents } from '../viewmodels/useFieldScroll';
import { NotePanel } from './NotePanel';

interface StepFormProps {
  autosave: Autosave<StepFields>;
  fieldEvents: FieldEvents;
  isNew: boolean;
}

export function StepForm({ autosave, fieldEvents, isNew }: StepFormProps): ReactElement {
  const { t } = useTranslation();
  const fields = useAutosaveFields(autosave);
  const bodyInputRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        label={t('editor.titleLabel')}
        placeholder={t('editor.step.titlePlaceholder')}
        value={fields.title}
        maxCharacterCount={MAX_TEXT_LENGTH.stepTitle}
        autoFocus={isNew}
        nextInputRef={bodyInputRef}
        onChangeText={(title) => autosave.update({ title })}
        {...fieldEvents}
      />
      <TextField
        ref={bodyInputRef}
        label={t('editor.step.bodyLabel')}
        placeholder={t('editor.step.bodyPlaceholder')}
        value={fields.body}
        maxCharacterCount={MAX_TEXT_LENGTH.stepBody}
        allowsLineBreaks
        onChangeText={(body) => autosave.update({ body })}
        {...fieldEvents}
      />
      <NotePanel
        fields={fields}
        fieldEvents={fieldEvents}
        onToggle={(highlighted) => autosave.updateAndFlush({ highlighted })}
        onChangeNote={(highlightNote) => autosave.update({ highlightNote })}
      />
    </>
  );
}
