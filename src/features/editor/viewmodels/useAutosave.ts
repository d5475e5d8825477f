import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../../shared/routes';
import { Autosave, type AutosaveOptions } from '../services/Autosave';

interface UseAutosaveOptions<Fields> extends Omit<AutosaveOptions<Fields>, 'write'> {
  /** Whether the edited record exists now. */
  isStored: boolean;
  /** `isNew` is true if the record did not exist when the editor opened. */
  write: (fields: Fields, isNew: boolean) => Promise<void>;
}

/** Only `isStored` is read after the first render: another record needs a component `key`. */
export function useAutosave<Fields>({
  isStored,
  write,
  ...options
}: UseAutosaveOptions<Fields>): Autosave<Fields> {
  const navigation = useRootNavigation();
  const [isNew] = useState(!isStored);
  const [autosave] = useState(
    () => new Autosave({ ...options, write: (fields) => write(fields, isNew) }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => autosave.flush());
    const removeBlurListener = navigation.addListener('blur', () => autosave.flush());
    return () => {
      subscription.remove();
      removeBlurListener();
      void autosave.flush();
    };
  }, [autosave, navigation]);

  // A step can create its procedure, and an attachment its step. The category or the switch that
  // was not enough to create the record is written then.
  useEffect(() => {
    if (isNew && isStored) {
      void autosave.updateAndFlush({});
    }
  }, [autosave, isNew, isStored]);

  return autosave;
}

/** Re-renders the caller on every keystroke, so only a form calls it, never a screen. */
export function useAutosaveFields<Fields>(autosave: Autosave<Fields>): Fields {
  return useStore(autosave.stateStore, (state) => state.fields);
}
