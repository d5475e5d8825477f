import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { Learner } from '../../../domain/records';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { Typography } from '../../../shared/components/Typography';
import { joinDetails } from '../../../shared/i18n/displayText';
import { PagingButtons } from '../../../shared/session/PagingButtons';
import { SessionFrame } from '../../../shared/session/SessionFrame';
import { useQuizViewModel } from '../viewmodels/useQuizViewModel';
import { QuestionPage } from './QuestionPage';
import { QuizResult } from './QuizResult';

interface QuizSessionProps {
  attemptId: string;
  content: ProcedureContent;
  learner: Learner;
  onTryAgain: () => void;
}

export function QuizSession({
  attemptId,
  content,
  learner,
  onTryAgain,
}: QuizSessionProps): ReactElement {
  const { t } = useTranslation();
  const viewModel = useQuizViewModel(attemptId, content, learner.id);
  const { questions, questionIndex, question, isLastQuestion, answers, leaveRequest } = viewModel;

  if (!question) {
    return (
      <QuizResult
        content={content}
        learner={learner}
        answers={answers}
        commitFailure={viewModel.commitFailure}
        onTryAgain={onTryAgain}
        onClose={viewModel.close}
      />
    );
  }

  const selectedIndex = answers[questionIndex];
  const isUnanswered = selectedIndex === undefined;
  return (
    <SessionFrame
      title={content.procedure.title}
      subtitle={joinDetails([t('quiz.title'), learner.displayName])}
      pages={questions}
      pageIndex={questionIndex}
      notice={
        isUnanswered && (
          <Typography variant="caption" isSecondary isCentered>
            {t('quiz.chooseAnswer')}
          </Typography>
        )
      }
      buttons={
        <PagingButtons isFirstPage={questionIndex === 0} onBack={viewModel.showPreviousQuestion}>
          <Button
            label={t(isLastQuestion ? 'quiz.submit' : 'common.next')}
            trailingIcon={isLastQuestion ? 'check' : 'arrow-right'}
            disabled={isUnanswered}
            onPress={isLastQuestion ? viewModel.submit : viewModel.showNextQuestion}
          />
        </PagingButtons>
      }
    >
      <QuestionPage
        question={question}
        position={t('quiz.position', { number: questionIndex + 1, total: questions.length })}
        selectedIndex={selectedIndex}
        onSelect={viewModel.selectOption}
      />
      {leaveRequest && (
        <ConfirmSheet
          icon="log-out"
          title={t('quiz.leave.title')}
          message={t('quiz.leave.message')}
          cancelLabel={t('training.session.keepGoing')}
          confirmLabel={t('training.session.leave')}
          onConfirm={leaveRequest.confirm}
          onClose={leaveRequest.cancel}
        />
      )}
    </SessionFrame>
  );
}
