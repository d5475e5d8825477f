import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { joinDetails } from '../../../shared/i18n/displayText';
import { ForwardButton } from '../../../shared/session/ForwardButton';
import { SessionFrame } from '../../../shared/session/SessionFrame';
import { StepPage } from '../../../shared/session/StepPage';
import { useExecutionViewModel } from '../viewmodels/useExecutionViewModel';
import { ElapsedTime } from './ElapsedTime';
import { RunSummary } from './RunSummary';
import { UnsavedRunNotice } from './UnsavedRunNotice';

export function ExecutionSession({ content }: { content: ProcedureContent }): ReactElement {
  const { t } = useTranslation();
  const viewModel = useExecutionViewModel(content);
  const { run, learner, step, isStepConfirmed, commitFailure, leaveRequest } = viewModel;

  if (!step) {
    return (
      <RunSummary
        content={content}
        run={run}
        learnerName={learner?.displayName}
        commitFailure={commitFailure}
        onClose={viewModel.close}
      />
    );
  }

  const confirmButton = isStepConfirmed ? (
    <Button isLarge variant="success" icon="check-circle" label={t('execution.confirmed')} />
  ) : (
    <ForwardButton
      isLarge
      isStepHighlighted={step.highlighted}
      icon="check"
      label={t('execution.confirm')}
      onPress={viewModel.confirm}
    />
  );

  return (
    <>
      <SessionFrame
        title={content.procedure.title}
        subtitle={joinDetails([t('execution.running'), learner?.displayName])}
        subtitleSuffix={<ElapsedTime startedAt={run.startedAt} />}
        pages={content.steps}
        pageIndex={step.index}
        notice={commitFailure && <UnsavedRunNotice error={commitFailure.error} />}
        buttons={confirmButton}
        areButtonsLocked={isStepConfirmed}
      >
        <StepPage content={content} step={step} />
      </SessionFrame>
      {leaveRequest && (
        <ConfirmSheet
          icon="log-out"
          title={t('execution.leave.title')}
          message={t('execution.leave.message', {
            confirmedCount: run.confirmedStepIds.length,
            total: content.steps.length,
          })}
          cancelLabel={t('training.session.keepGoing')}
          confirmLabel={t('training.session.leave')}
          onConfirm={viewModel.abandon}
          onClose={leaveRequest.cancel}
        />
      )}
    </>
  );
}
