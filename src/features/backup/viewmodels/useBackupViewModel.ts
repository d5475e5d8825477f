import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../../domain/settings';
import { getShopTotals, type ShopTotals } from '../../../domain/shopTotals';
import { useToast } from '../../../shared/components/ToastProvider';
import { useServices, useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation } from '../../../shared/routes';
import type { ByteProgress } from '../../../shared/tasks/ByteProgressPanel';
import {
  type StopConfirmation,
  useStopConfirmation,
} from '../../../shared/tasks/useStopConfirmation';
import {
  type BackupDestination,
  exportBackup,
  type ExportedBackup,
} from '../services/exportBackup';
import { getFailureReason } from './failureReason';
import { useTaskState } from './useTaskState';

type BackupState =
  | { phase: 'idle' }
  | { phase: 'writing'; progress?: ByteProgress }
  | { phase: 'handingOver' }
  | { phase: 'done'; backup: ExportedBackup }
  | { phase: 'failed'; reason: 'insufficientSpace' | 'unknown' };

export interface BackupViewModel {
  state: BackupState;
  totals: ShopTotals;
  isShopEmpty: boolean;
  lastBackupAt: string | null;
  stopConfirmation: StopConfirmation;
  startBackup: (destination: BackupDestination) => void;
  /** Cancels a backup in progress, or leaves a failure. */
  returnToStart: () => void;
  close: () => void;
}

export function useBackupViewModel(): BackupViewModel {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const services = useServices();
  const store = useShopStore();
  const shopState = useFocusedShopState();
  const showToast = useToast();
  const reportSave = useSaveReporter();
  const totals = useMemo(() => getShopTotals(shopState), [shopState]);
  const { state, runTask, resetState } = useTaskState<BackupState>({ phase: 'idle' });
  const isRunning = state.phase === 'writing' || state.phase === 'handingOver';
  const stopConfirmation = useStopConfirmation(isRunning ? 'confirm' : 'allow', resetState);

  function startBackup(destination: BackupDestination): void {
    void runTask(async (signal, publishState) => {
      publishState({ phase: 'writing' });
      try {
        const backup = await exportBackup(services, store, destination, {
          signal,
          onProgress: (progress) => publishState({ phase: 'writing', progress }),
          onFileWritten: () => publishState({ phase: 'handingOver' }),
        });
        if (!backup) {
          showToast(t('backup.export.cancelled'));
          return { phase: 'idle' };
        }
        await reportSave(
          store.commit((current) => updateSettings(current, { lastBackupAt: backup.createdAt })),
        );
        return { phase: 'done', backup };
      } catch (error) {
        const reason = getFailureReason(error);
        return { phase: 'failed', reason: reason === 'insufficientSpace' ? reason : 'unknown' };
      }
    });
  }

  return {
    state,
    totals,
    isShopEmpty: totals.procedureCount + totals.learnerCount + shopState.categories.length === 0,
    lastBackupAt: shopState.settings.lastBackupAt,
    stopConfirmation,
    startBackup,
    returnToStart: resetState,
    close: () => navigation.goBack(),
  };
}
