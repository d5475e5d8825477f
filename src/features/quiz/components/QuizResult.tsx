import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listCompleteQuestions, type ProcedureContent } from '../../../domain/procedureContent';
import { countCorrectAnswers } from '../../../domain/quizAttempts';
import type { Learner } from '../../../domain/records';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Typography } from '../../../shared/components/Typography';
import { joinDetails } from '../../../shared/i18n/displayText';
import { DeletedLearnerNotice } from '../../../shared/session/DeletedLearnerNotice';
import { ResultFrame } from '../../../shared/session/ResultFrame';
import type { CommitFailure } from '../../../shared/session/useRetryableCommit';
import { AnswerReviewCard } from './AnswerReviewCard';
import { ScoreRing } from './ScoreRing';

interface QuizResultProps {
  content: ProcedureContent;
  learner: Learner;
  answers: readonly number[];
  commitFailure: CommitFailure | null;
  onTryAgain: () => void;
  onClose: () => void;
}

export function QuizResult({
  content,
  learner,
  answers,
  commitFailure,
  onTryAgain,
  onClose,
}: QuizResultProps): ReactElement {
  const { t } = useTranslation();
  const questions = listCompleteQuestions(content);
  const score = countCorrectAnswers(content, answers);
  const total = questions.length;
  const scoreLabel = t('quiz.result.score', { score, total });

  const summary = (
    <>
      <ScoreRing score={score} total={total} label={scoreLabel} />
      <Typography variant="screenTitle" role="heading" isCentered>
        {t('common.status.completed')}
      </Typography>
      <View>
        <Typography isCentered>
          {score === total
            ? t('quiz.result.allCorrect')
            : t('quiz.result.incorrectCount', { count: total - score })}
        </Typography>
        <Typography isSecondary isCentered>
          {joinDetails([content.procedure.title, learner.displayName])}
        </Typography>
      </View>
    </>
  );
  const buttons = (
    <ButtonRow isLastEmphasized>
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t('quiz.result.tryAgain')}
        onPress={onTryAgain}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <ResultFrame
      announcement={scoreLabel}
      summary={summary}
      commitFailure={commitFailure}
      buttons={buttons}
    >
      <DeletedLearnerNotice learner={learner} />
      {questions.map((question, index) => (
        <AnswerReviewCard key={question.id} question={question} selectedIndex={answers[index]!} />
      ))}
    </ResultFrame>
  );
}
