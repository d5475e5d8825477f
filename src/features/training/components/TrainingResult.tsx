import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listHighlightedSteps } from '../../../domain/notes';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { Learner } from '../../../domain/records';
import { Button } from '../../../shared/components/Button';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { joinDetails } from '../../../shared/i18n/displayText';
import { WarningBlock } from '../../../shared/procedures/WarningBlock';
import { DeletedLearnerNotice } from '../../../shared/session/DeletedLearnerNotice';
import { ResultFrame } from '../../../shared/session/ResultFrame';
import type { CommitFailure } from '../../../shared/session/useRetryableCommit';

interface TrainingResultProps {
  content: ProcedureContent;
  learner: Learner;
  questionCount: number;
  commitFailure: CommitFailure | null;
  onStartQuiz: () => void;
  onClose: () => void;
}

export function TrainingResult({
  content,
  learner,
  questionCount,
  commitFailure,
  onStartQuiz,
  onClose,
}: TrainingResultProps): ReactElement {
  const { t } = useTranslation();
  const highlightedSteps = listHighlightedSteps(content.steps);
  const hasNotes = highlightedSteps.length > 0;
  const title = t('common.status.learned');
  const message = t('training.result.message', {
    name: learner.displayName,
    title: content.procedure.title,
    count: content.steps.length,
  });
  const quizLabel = joinDetails([
    t('training.result.takeQuiz'),
    t('common.questionCount', { count: questionCount }),
  ]);
  const buttons =
    questionCount > 0 ? (
      <>
        <Button label={quizLabel} onPress={onStartQuiz} />
        <Button variant="secondary" label={t('training.result.notNow')} onPress={onClose} />
      </>
    ) : (
      <Button label={t('common.done')} onPress={onClose} />
    );

  return (
    <ResultFrame
      announcement={title}
      summary={<StatusMessage variant="result" icon="check" title={title} message={message} />}
      commitFailure={commitFailure}
      buttons={buttons}
      areButtonsInline={hasNotes}
    >
      <DeletedLearnerNotice learner={learner} />
      {hasNotes && <SectionHeading title={t('training.result.remember')} />}
      {highlightedSteps.map((step) => (
        <WarningBlock
          key={step.id}
          step={step}
          annotation={t('common.stepNumber', { number: step.index + 1 })}
        />
      ))}
    </ResultFrame>
  );
}
