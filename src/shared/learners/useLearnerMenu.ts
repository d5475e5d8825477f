import { useState } from 'react';
import { renameLearner } from '../../domain/learners';
import type { Learner } from '../../domain/records';
import { useShopStore } from '../contexts';
import { useSaveReporter } from '../hooks/useSaveReporter';

type LearnerSheetKind = 'menu' | 'rename' | 'delete';

export interface LearnerMenu {
  activeSheet: { kind: LearnerSheetKind; learner: Learner } | null;
  openSheet: (kind: LearnerSheetKind, learner: Learner) => void;
  closeSheet: () => void;
  /** Rejects if the commit fails. */
  saveName: (learner: Learner, name: string) => Promise<void>;
  /** Reports a failed commit itself, and resolves to whether `learner` was deleted. */
  deleteLearner: (learner: Learner) => Promise<boolean>;
}

/** The state and actions behind LearnerSheets. */
export function useLearnerMenu(): LearnerMenu {
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const [activeSheet, setActiveSheet] = useState<LearnerMenu['activeSheet']>(null);

  return {
    activeSheet,
    openSheet: (kind, learner) => setActiveSheet({ kind, learner }),
    closeSheet: () => setActiveSheet(null),
    saveName: (learner, name) => store.commit(() => renameLearner(learner, name)),
    deleteLearner: (learner) => reportSave(store.deleteLearner(learner)),
  };
}
