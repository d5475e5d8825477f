import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getSaveErrorMessage } from '../../../shared/i18n/displayText';
import { useRootNavigation } from '../../../shared/routes';
import type { Autosave, SaveStatus } from '../services/Autosave';
import type { EditorExit } from './useEditorExit';

interface SaveState {
  status: SaveStatus;
  failureMessage: string | null;
}

/**
 * While text is unsaved, routes Back, Android Back and the iOS swipe through `saveAndLeave`.
 * Re-renders the caller whenever typing starts or pauses, so a screen never calls it.
 */
export function useSaveState<Fields>(
  autosave: Autosave<Fields>,
  { saveAndLeave }: EditorExit,
): SaveState {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useStore(autosave.stateStore, () => autosave.getStatus());
  const failure = useStore(autosave.stateStore, (state) => state.failure);

  usePreventRemove(status !== 'saved', ({ data }) =>
    saveAndLeave(() => navigation.dispatch(data.action)),
  );

  return { status, failureMessage: failure && getSaveErrorMessage(t, failure.error) };
}
