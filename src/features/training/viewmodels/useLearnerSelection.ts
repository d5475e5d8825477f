import { combineChangeSets } from '../../../domain/changeSet';
import { createLearner } from '../../../domain/learners';
import type { Learner } from '../../../domain/records';
import { updateSettings } from '../../../domain/settings';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useShopState } from '../../../shared/hooks/useShopState';
import { type LearnerMenu, useLearnerMenu } from '../../../shared/learners/useLearnerMenu';

export interface LearnerSelection {
  learners: readonly Learner[];
  menu: LearnerMenu;
  selectLearner: (learner: Learner) => void;
  /** Stores a new learner as the current one. Rejects if the commit fails. */
  addLearner: (name: string) => Promise<void>;
}

/** `onSelect` also receives an existing learner whose selection could not be stored. */
export function useLearnerSelection(onSelect?: (learner: Learner) => void): LearnerSelection {
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const learners = useShopState((state) => state.learners);
  const menu = useLearnerMenu();

  function selectLearner(learner: Learner): void {
    void reportSave(
      store.commit((state) => updateSettings(state, { currentLearnerId: learner.id })),
    );
    onSelect?.(learner);
  }

  async function addLearner(name: string): Promise<void> {
    const learner = createLearner(name, {
      createId: store.createId,
      now: new Date().toISOString(),
    });
    await store.commit((state) =>
      combineChangeSets([
        { put: { learners: [learner] } },
        updateSettings(state, { currentLearnerId: learner.id }),
      ]),
    );
    onSelect?.(learner);
  }

  return { learners, menu, selectLearner, addLearner };
}
