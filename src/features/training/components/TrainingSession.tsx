import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { Learner } from '../../../domain/records';
import { joinDetails } from '../../../shared/i18n/displayText';
import { ForwardButton } from '../../../shared/session/ForwardButton';
import { PagingButtons } from '../../../shared/session/PagingButtons';
import { SessionFrame } from '../../../shared/session/SessionFrame';
import { StepPage } from '../../../shared/session/StepPage';
import { useTrainingSessionViewModel } from '../viewmodels/useTrainingSessionViewModel';
import { SwipeArea } from './SwipeArea';
import { TrainingResult } from './TrainingResult';

interface TrainingSessionProps {
  content: ProcedureContent;
  learner: Learner;
}

export function TrainingSession({ content, learner }: TrainingSessionProps): ReactElement {
  const { t } = useTranslation();
  const viewModel = useTrainingSessionViewModel(content, learner);
  const { step, isFirstStep, isLastStep, showPreviousStep, showNextStep } = viewModel;

  if (!step) {
    return (
      <TrainingResult
        content={content}
        learner={learner}
        questionCount={viewModel.quizQuestionCount}
        commitFailure={viewModel.commitFailure}
        onStartQuiz={viewModel.startQuiz}
        onClose={viewModel.close}
      />
    );
  }

  return (
    <SessionFrame
      title={content.procedure.title}
      subtitle={joinDetails([t('common.tabs.training'), learner.displayName])}
      pages={content.steps}
      pageIndex={step.index}
      buttons={
        <PagingButtons isFirstPage={isFirstStep} onBack={showPreviousStep}>
          <ForwardButton
            isStepHighlighted={step.highlighted}
            label={t(isLastStep ? 'training.session.finish' : 'common.next')}
            trailingIcon={isLastStep ? 'check' : 'arrow-right'}
            onPress={isLastStep ? viewModel.finish : showNextStep}
          />
        </PagingButtons>
      }
    >
      <SwipeArea
        onSwipeLeft={isLastStep ? undefined : showNextStep}
        onSwipeRight={isFirstStep ? undefined : showPreviousStep}
      >
        <StepPage content={content} step={step} noteChange={viewModel.noteChange} />
      </SwipeArea>
    </SessionFrame>
  );
}
