import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ExecutionRun, Learner } from '../../../domain/records';
import { findLearner, type ShopState } from '../../../domain/shopState';
import { useShopStore } from '../../../shared/contexts';

const MAX_RUN_COUNT = 5;

export interface RunEntry {
  run: ExecutionRun;
  /** Undefined for an anonymous run. */
  learner: Learner | undefined;
}

export type RecentRuns =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; entries: RunEntry[] };

/** Queries on focus, and again after each commit: a run can end just after its screen closes. */
export function useRecentRuns(state: ShopState, procedureId: string): RecentRuns {
  const { repository } = useShopStore();
  const [recentRuns, setRecentRuns] = useState<RecentRuns>({ status: 'loading' });

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;

      async function queryRuns(): Promise<RecentRuns> {
        try {
          const runs = await repository.listRecentRuns(procedureId, MAX_RUN_COUNT);
          const entries = runs.map((run) => ({ run, learner: findLearner(state, run.learnerId) }));
          return { status: 'loaded', entries };
        } catch {
          return { status: 'failed', retry: loadRuns };
        }
      }

      async function loadRuns(): Promise<void> {
        const result = await queryRuns();
        if (isCurrent) {
          setRecentRuns(result);
        }
      }

      void loadRuns();
      return () => {
        isCurrent = false;
      };
    }, [procedureId, repository, state]),
  );

  return recentRuns;
}
