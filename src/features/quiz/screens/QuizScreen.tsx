import { type ReactElement, useState } from 'react';
import { findLearner } from '../../../domain/shopState';
import { MissingProcedureView } from '../../../shared/components/MissingProcedureView';
import { useShopStore } from '../../../shared/contexts';
import { useRouteParams } from '../../../shared/routes';
import { useContentSnapshot } from '../../../shared/session/useContentSnapshot';
import { QuizSession } from '../components/QuizSession';

export function QuizScreen(): ReactElement {
  const store = useShopStore();
  const { procedureId, learnerId } = useRouteParams<'Quiz'>();
  const content = useContentSnapshot(procedureId);
  const [learner] = useState(() => findLearner(store.getState(), learnerId));
  const [attemptId, setAttemptId] = useState(store.createId);

  return content && learner ? (
    <QuizSession
      key={attemptId}
      attemptId={attemptId}
      content={content}
      learner={learner}
      onTryAgain={() => setAttemptId(store.createId())}
    />
  ) : (
    <MissingProcedureView />
  );
}
