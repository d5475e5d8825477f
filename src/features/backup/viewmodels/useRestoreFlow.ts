import { useEffect } from 'react';
import type { ImportSummary } from '../../../domain/import/planImport';
import { useServices } from '../../../shared/contexts';
import type { ByteProgress } from '../../../shared/tasks/ByteProgressPanel';
import { stageBackup, type StagedBackup } from '../services/stageBackup';
import { type FailureReason, getFailureReason } from './failureReason';
import { useTaskState } from './useTaskState';

type RestoreState =
  | { phase: 'idle' }
  | { phase: 'picking' }
  | { phase: 'checking'; progress?: ByteProgress }
  | { phase: 'ready'; backup: StagedBackup }
  | { phase: 'restoring'; backup: StagedBackup }
  | { phase: 'done'; summary: ImportSummary }
  | { phase: 'failed'; reason: FailureReason };

export interface RestoreFlow {
  state: RestoreState;
  chooseFile: () => void;
  cancel: () => void;
  /** Runs `importBackup` on the backup that is ready. */
  applyBackup: (importBackup: (backup: StagedBackup) => Promise<ImportSummary>) => void;
}

/** Picks, checks and applies a backup. It needs no store or navigator, so startup can use it. */
export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const { state, runTask, resetState } = useTaskState<RestoreState>({ phase: 'idle' });
  const stagedBackup = 'backup' in state ? state.backup : undefined;

  useEffect(
    () => () => {
      void stagedBackup?.discard();
    },
    [stagedBackup],
  );

  function chooseFile(): void {
    void runTask(async (signal, publishState) => {
      publishState({ phase: 'picking' });
      try {
        const document = await services.documentPicker.pickDocument();
        if (!document) {
          return { phase: 'idle' };
        }
        publishState({ phase: 'checking' });
        const backup = await stageBackup(services, document, {
          signal,
          onProgress: (progress) => publishState({ phase: 'checking', progress }),
        });
        return { phase: 'ready', backup };
      } catch (error) {
        return { phase: 'failed', reason: getFailureReason(error) };
      }
    });
  }

  const applyBackup: RestoreFlow['applyBackup'] = (importBackup) => {
    if (state.phase !== 'ready') {
      return;
    }
    const { backup } = state;
    void runTask(async (_signal, publishState) => {
      publishState({ phase: 'restoring', backup });
      try {
        return { phase: 'done', summary: await importBackup(backup) };
      } catch (error) {
        return { phase: 'failed', reason: getFailureReason(error) };
      }
    });
  };

  return { state, chooseFile, cancel: resetState, applyBackup };
}
