import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { validateName } from '../../domain/names';
import { getSaveErrorMessage } from '../i18n/displayText';
import { MOTION_DURATION_MS, SPACING } from '../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField } from './TextField';

export interface NameFormProps {
  /** "Name" by default. */
  fieldLabel?: string;
  placeholder?: string;
  initialName?: string;
  /** The names that the new one must differ from. */
  existingNames?: readonly string[];
  maxLength?: number;
  autoCapitalize?: 'none' | 'sentences' | 'words';
  /** "Save" by default. */
  submitLabel?: string;
  /** Receives the trimmed name. A rejection is shown under the field, and the form stays open. */
  onSubmit: (name: string) => Promise<unknown>;
  /** Called on Cancel, and after `onSubmit` has resolved. */
  onClose: () => void;
}

export function NameForm({
  fieldLabel,
  placeholder,
  initialName = '',
  existingNames = [],
  maxLength = MAX_TEXT_LENGTH.name,
  autoCapitalize,
  submitLabel,
  onSubmit,
  onClose,
}: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isSubmittingRef = useRef(false);
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  // Android shows no keyboard for an input that is focused before its modal window is.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  async function submitName(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    const nameError = validateName(name, existingNames, maxLength);
    if (nameError) {
      // TextField reports excess length itself.
      setErrorMessage(nameError === 'tooLong' ? undefined : t(`common.field.${nameError}`));
      return;
    }
    isSubmittingRef.current = true;
    try {
      await onSubmit(name.trim());
      onClose();
    } catch (error) {
      isSubmittingRef.current = false;
      setErrorMessage(getSaveErrorMessage(t, error));
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        ref={inputRef}
        label={fieldLabel ?? t('common.name')}
        placeholder={placeholder}
        value={name}
        maxCharacterCount={maxLength}
        autoCapitalize={autoCapitalize}
        errorMessage={errorMessage}
        onChangeText={(text) => {
          setName(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitName}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button label={submitLabel ?? t('common.save')} onPress={submitName} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });
