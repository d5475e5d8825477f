import { useCallback, useMemo, useState } from 'react';
import {
  listGridRows,
  listTrainableProcedures,
  type ProcedureProgress,
  type ProgressSummary,
  summarizeProgress,
} from '../../../domain/learners';
import type { Learner } from '../../../domain/records';
import { findLearner } from '../../../domain/shopState';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { type LearnerMenu, useLearnerMenu } from '../../../shared/learners/useLearnerMenu';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';

interface LearnerDetailViewModel {
  learner: Learner;
  rows: ProcedureProgress[];
  summary: ProgressSummary;
  menu: LearnerMenu;
  openProcedure: (procedureId: string) => void;
}

/** Null when the learner was deleted from another screen. */
export function useLearnerDetailViewModel(): LearnerDetailViewModel | null {
  const navigation = useRootNavigation();
  const { learnerId } = useRouteParams<'LearnerDetail'>();
  const state = useFocusedShopState();
  const menu = useLearnerMenu();
  // Keeps the name on screen while the screen closes.
  const [deletedLearner, setDeletedLearner] = useState<Learner>();
  const learner = findLearner(state, learnerId) ?? deletedLearner;

  const grid = useMemo(() => {
    const procedures = listTrainableProcedures(state);
    return {
      rows: listGridRows(state, learnerId, procedures),
      summary: summarizeProgress(state, learnerId, procedures),
    };
  }, [learnerId, state]);
  const openProcedure = useCallback(
    (procedureId: string) => navigation.navigate('Viewer', { procedureId }),
    [navigation],
  );

  async function deleteAndGoBack(target: Learner): Promise<boolean> {
    setDeletedLearner(target);
    const isDeleted = await menu.deleteLearner(target);
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
    return isDeleted;
  }

  if (!learner) {
    return null;
  }
  return { ...grid, learner, menu: { ...menu, deleteLearner: deleteAndGoBack }, openProcedure };
}
