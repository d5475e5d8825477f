import { useCallback, useMemo, useState } from 'react';
import {
  listGridRows,
  listTrainableProcedures,
  type ProcedureProgress,
  type ProgressSummary,
  renameLearner,
  summarizeProgress,
} from '../../../domain/learners';
import type { Learner } from '../../../domain/records';
import { findLearner, listLearnerProgress } from '../../../domain/shopState';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';

type LearnerSheet = 'menu' | 'rename' | 'delete';

export interface LearnerDetailViewModel {
  learner: Learner;
  rows: ProcedureProgress[];
  summary: ProgressSummary;
  /** The progress records that deleting the learner removes, those of drafts included. */
  progressCount: number;
  otherLearnerNames: string[];
  activeSheet: LearnerSheet | null;
  openSheet: (sheet: LearnerSheet) => void;
  closeSheet: () => void;
  saveName: (name: string) => Promise<void>;
  deleteLearner: () => Promise<void>;
  openProcedure: (procedureId: string) => void;
}

/** Null when the learner was deleted from another screen. */
export function useLearnerDetailViewModel(): LearnerDetailViewModel | null {
  const navigation = useRootNavigation();
  const { learnerId } = useRouteParams<'LearnerDetail'>();
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const state = useFocusedShopState();
  const [activeSheet, setActiveSheet] = useState<LearnerSheet | null>(null);
  // Keeps the name on screen while the screen closes.
  const [deletedLearner, setDeletedLearner] = useState<Learner>();
  const learner = findLearner(state, learnerId) ?? deletedLearner;

  const grid = useMemo(() => {
    const procedures = listTrainableProcedures(state);
    return {
      rows: listGridRows(state, learnerId, procedures),
      summary: summarizeProgress(state, learnerId, procedures),
      progressCount: listLearnerProgress(state, learnerId).length,
    };
  }, [learnerId, state]);
  const openProcedure = useCallback(
    (procedureId: string) => navigation.navigate('Viewer', { procedureId }),
    [navigation],
  );

  if (!learner) {
    return null;
  }
  return {
    ...grid,
    learner,
    otherLearnerNames: state.learners
      .filter(({ id }) => id !== learnerId)
      .map(({ displayName }) => displayName),
    activeSheet,
    openSheet: setActiveSheet,
    closeSheet: () => setActiveSheet(null),
    saveName: (name) => store.commit(() => renameLearner(learner, name)),
    deleteLearner: async () => {
      setDeletedLearner(learner);
      const isDeleted = await reportSave(store.deleteLearner(learner));
      if (isDeleted && navigation.isFocused()) {
        navigation.goBack();
      }
    },
    openProcedure,
  };
}
