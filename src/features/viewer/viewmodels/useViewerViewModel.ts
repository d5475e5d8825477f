import { useMemo } from 'react';
import { listTrainedLearners, type TrainedLearner } from '../../../domain/learners';
import {
  type DraftReason,
  getDraftReason,
  type ProcedureContent,
} from '../../../domain/procedureContent';
import type { Category } from '../../../domain/records';
import { findCategory } from '../../../domain/shopState';
import { useFocusedShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import { type RecentRuns, useRecentRuns } from './useRecentRuns';
import { type StepTargeting, useStepTarget } from './useStepTarget';

export interface ViewerViewModel extends StepTargeting {
  content: ProcedureContent;
  category: Category | undefined;
  draftReason: DraftReason | null;
  trainedLearners: TrainedLearner[];
  learnerCount: number;
  recentRuns: RecentRuns;
  goBack: () => void;
  openEditor: () => void;
  openShare: () => void;
  openLearner: (learnerId: string) => void;
  startTraining: () => void;
  startExecution: () => void;
}

/** Null when the procedure has been deleted. */
export function useViewerViewModel(): ViewerViewModel | null {
  const navigation = useRootNavigation();
  const params = useRouteParams<'Viewer'>();
  const { procedureId } = params;
  const state = useFocusedShopState();
  const { content, trainedLearners } = useMemo(
    () => ({
      content: state.contentByProcedureId.get(procedureId),
      trainedLearners: listTrainedLearners(state, procedureId),
    }),
    [state, procedureId],
  );
  const recentRuns = useRecentRuns(state, procedureId);
  const stepTargeting = useStepTarget(params, content?.steps ?? []);

  if (!content) {
    return null;
  }
  return {
    ...stepTargeting,
    content,
    category: findCategory(state, content.procedure.categoryId),
    draftReason: getDraftReason(content),
    trainedLearners,
    learnerCount: state.learners.length,
    recentRuns,
    goBack: () => navigation.goBack(),
    openEditor: () => navigation.navigate('ProcedureEditor', { procedureId }),
    openShare: () => navigation.navigate('Share', { procedureId }),
    openLearner: (learnerId) => navigation.navigate('LearnerDetail', { learnerId }),
    startTraining: () => navigation.navigate('TrainingSession', { procedureId }),
    startExecution: () => navigation.navigate('Execution', { procedureId }),
  };
}
