import { useMemo, useState } from 'react';
import { mergeRecords } from '../../../data/import/importRecords';
import {
  countOpenQuestions,
  createImportChoices,
  type ImportChoices,
} from '../../../domain/import/importChoices';
import { type ImportPreview, previewImport } from '../../../domain/import/importPreview';
import { getShopTotals, type ShopTotals } from '../../../domain/shopTotals';
import { useShopStore } from '../../../shared/contexts';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation } from '../../../shared/routes';
import {
  type StopConfirmation,
  type StopPolicy,
  useStopConfirmation,
} from '../../../shared/tasks/useStopConfirmation';
import { replaceAllWithBackup, type StagedBackup } from '../services/stageBackup';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';

interface RestoreViewModel {
  flow: RestoreFlow;
  phoneTotals: ShopTotals;
  /** Set while the user answers a merge's questions. */
  mergePreview: ImportPreview | null;
  stopConfirmation: StopConfirmation;
  startMerge: (backup: StagedBackup) => void;
  submitMerge: (choices: ImportChoices) => void;
  closeMergeReview: () => void;
  replaceAll: () => void;
  openLibrary: () => void;
}

function getStopPolicy({ state }: RestoreFlow, isReviewing: boolean): StopPolicy {
  if (state.phase === 'restoring') {
    return 'refuse';
  }
  return state.phase === 'checking' || isReviewing ? 'confirm' : 'allow';
}

export function useRestoreViewModel(): RestoreViewModel {
  const navigation = useRootNavigation();
  const store = useShopStore();
  const shopState = useFocusedShopState();
  const phoneTotals = useMemo(() => getShopTotals(shopState), [shopState]);
  const flow = useRestoreFlow();
  const [mergePreview, setMergePreview] = useState<ImportPreview | null>(null);
  const stopPolicy = getStopPolicy(flow, mergePreview !== null);
  const stopConfirmation = useStopConfirmation(stopPolicy, flow.cancel);

  function submitMerge(choices: ImportChoices): void {
    setMergePreview(null);
    flow.applyBackup(({ records, stage }) => mergeRecords(store, records, choices, stage));
  }

  function startMerge({ records }: StagedBackup): void {
    const preview = previewImport(store.getState(), records);
    // Without a conflict no copy is made, so no title suffix is needed.
    const defaultChoices = createImportChoices('');
    if (countOpenQuestions(preview, defaultChoices) > 0) {
      setMergePreview(preview);
    } else {
      submitMerge(defaultChoices);
    }
  }

  return {
    flow,
    phoneTotals,
    mergePreview,
    stopConfirmation,
    startMerge,
    submitMerge,
    closeMergeReview: () => setMergePreview(null),
    replaceAll: () => flow.applyBackup((backup) => replaceAllWithBackup(store, backup)),
    openLibrary: () => navigation.popTo('Tabs', { screen: 'Library' }),
  };
}
