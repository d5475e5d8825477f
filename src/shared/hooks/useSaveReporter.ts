import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider';
import { getSaveErrorMessage } from '../i18n/displayText';

/** Returns a function that awaits `save`, shows why it failed if it did, and says if it stored. */
export function useSaveReporter(): (save: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    async (save) => {
      try {
        await save;
        return true;
      } catch (error) {
        showToast(getSaveErrorMessage(t, error), 'error');
        return false;
      }
    },
    [showToast, t],
  );
}
