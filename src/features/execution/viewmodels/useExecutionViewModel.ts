import { useEffect, useState } from 'react';
import { abandonRun, confirmStep, recordRun, startRun } from '../../../domain/executionRuns';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { ExecutionRun, Learner, Step } from '../../../domain/records';
import { findCurrentLearner } from '../../../domain/shopState';
import { useServices, useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useRootNavigation } from '../../../shared/routes';
import {
  type LeaveRequest,
  useLeaveConfirmation,
} from '../../../shared/session/useLeaveConfirmation';
import { type CommitFailure, useRetryableCommit } from '../../../shared/session/useRetryableCommit';

const ADVANCE_DELAY_MS = 600;

interface ExecutionViewModel {
  run: ExecutionRun;
  /** Undefined for an anonymous run. */
  learner: Learner | undefined;
  /** Undefined once the last step has advanced to the summary. */
  step: Step | undefined;
  /** True from Confirm until the advance. */
  isStepConfirmed: boolean;
  commitFailure: CommitFailure | null;
  leaveRequest: LeaveRequest | null;
  confirm: () => void;
  abandon: () => void;
  close: () => void;
}

export function useExecutionViewModel({ procedure, steps }: ProcedureContent): ExecutionViewModel {
  const navigation = useRootNavigation();
  const store = useShopStore();
  const { device } = useServices();
  const reportSave = useSaveReporter();
  const { commit, failure } = useRetryableCommit();
  const [learner] = useState(() => findCurrentLearner(store.getState()));
  const [run, setRun] = useState(() =>
    startRun(procedure.id, learner?.id ?? null, {
      createId: store.createId,
      now: new Date().toISOString(),
    }),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const isStepConfirmed = stepIndex < run.confirmedStepIds.length;
  const leaveRequest = useLeaveConfirmation(run.state === 'running');

  // Each commit holds the whole run, so one that succeeds makes up for any that failed before it.
  useEffect(() => commit((state) => recordRun(state, run)), [commit, run]);

  useEffect(() => {
    if (isStepConfirmed) {
      device.triggerHaptic('selection');
      const timer = setTimeout(() => setStepIndex(stepIndex + 1), ADVANCE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [device, isStepConfirmed, stepIndex]);

  function abandon(): void {
    void reportSave(store.commit((state, { now }) => recordRun(state, abandonRun(run, now))));
    leaveRequest?.confirm();
  }

  return {
    run,
    learner,
    step: steps[stepIndex],
    isStepConfirmed,
    commitFailure: failure,
    leaveRequest,
    confirm: () => setRun(confirmStep(run, steps, stepIndex, new Date().toISOString())),
    abandon,
    close: () => navigation.goBack(),
  };
}
