import { useMemo, useState } from 'react';
import {
  createLearner,
  listTrainableProcedures,
  type ProgressSummary,
  summarizeProgress,
} from '../../../domain/learners';
import type { Learner } from '../../../domain/records';
import { useShopStore } from '../../../shared/contexts';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { type LearnerMenu, useLearnerMenu } from '../../../shared/learners/useLearnerMenu';
import { useRootNavigation } from '../../../shared/routes';

interface LearnerListViewModel {
  learners: readonly Learner[];
  /** A row calls this itself, so that only the rows on screen are counted. */
  getSummary: (learnerId: string) => ProgressSummary;
  menu: LearnerMenu;
  isAddSheetOpen: boolean;
  openAddSheet: () => void;
  closeAddSheet: () => void;
  addLearner: (name: string) => Promise<void>;
  openLearner: (learnerId: string) => void;
}

export function useLearnerListViewModel(): LearnerListViewModel {
  const navigation = useRootNavigation();
  const store = useShopStore();
  const state = useFocusedShopState();
  const menu = useLearnerMenu();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const getSummary = useMemo(() => {
    const procedures = listTrainableProcedures(state);
    return (learnerId: string) => summarizeProgress(state, learnerId, procedures);
  }, [state]);

  return {
    learners: state.learners,
    getSummary,
    menu,
    isAddSheetOpen,
    openAddSheet: () => setIsAddSheetOpen(true),
    closeAddSheet: () => setIsAddSheetOpen(false),
    addLearner: (name) =>
      store.commit((_state, context) => ({ put: { learners: [createLearner(name, context)] } })),
    openLearner: (learnerId) => navigation.navigate('LearnerDetail', { learnerId }),
  };
}
