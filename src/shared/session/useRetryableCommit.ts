import { useCallback, useState } from 'react';
import type { Rule } from '../../data/ShopStore';
import { useShopStore } from '../contexts';

export interface CommitFailure {
  error: unknown;
  retry: () => void;
}

interface RetryableCommit {
  /** `rule` must be idempotent: a double tap or a retry can run it again. */
  commit: (rule: Rule) => void;
  /** Null unless the latest commit failed. */
  failure: CommitFailure | null;
}

/** Commits without blocking the screen, so that a full disk never stops a procedure midway. */
export function useRetryableCommit(): RetryableCommit {
  const store = useShopStore();
  const [failure, setFailure] = useState<CommitFailure | null>(null);

  const commit = useCallback(
    function commitRule(rule: Rule): void {
      store.commit(rule).then(
        () => setFailure(null),
        (error: unknown) => setFailure({ error, retry: () => commitRule(rule) }),
      );
    },
    [store],
  );

  return { commit, failure };
}
