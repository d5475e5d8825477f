import { useCallback, useMemo, useState } from 'react';
import type { Learner } from '../../../domain/records';
import { findCurrentLearner } from '../../../domain/shopState';
import {
  listTrainingEntries,
  type TrainingEntriesByFilter,
  type TrainingFilter,
} from '../../../domain/trainingList';
import { useShopStore } from '../../../shared/contexts';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation } from '../../../shared/routes';
import { type LearnerSelection, useLearnerSelection } from './useLearnerSelection';

interface TrainingViewModel {
  /** Null while there is no current learner. */
  overview: { learner: Learner; entriesByFilter: TrainingEntriesByFilter } | null;
  learnerSelection: LearnerSelection;
  filter: TrainingFilter;
  setFilter: (filter: TrainingFilter) => void;
  startTraining: (procedureId: string) => void;
  openLearnerList: () => void;
  openTemplates: () => void;
  openBlankProcedure: () => void;
}

export function useTrainingViewModel(): TrainingViewModel {
  const navigation = useRootNavigation();
  const store = useShopStore();
  const state = useFocusedShopState();
  const [filter, setFilter] = useState<TrainingFilter>('all');
  const learnerSelection = useLearnerSelection(() => setFilter('all'));

  const overview = useMemo(() => {
    const learner = findCurrentLearner(state);
    return learner ? { learner, entriesByFilter: listTrainingEntries(state, learner.id) } : null;
  }, [state]);

  const startTraining = useCallback(
    (procedureId: string) => navigation.navigate('TrainingSession', { procedureId }),
    [navigation],
  );

  return {
    overview,
    learnerSelection,
    filter,
    setFilter,
    startTraining,
    openLearnerList: () => navigation.navigate('LearnerList'),
    openTemplates: () => navigation.navigate('ShopTypeList'),
    openBlankProcedure: () =>
      navigation.navigate('ProcedureEditor', { procedureId: store.createId() }),
  };
}
