import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import type { LearnerSelection } from '../viewmodels/useLearnerSelection';
import { AddLearnerSheet } from './AddLearnerSheet';

/** Fills a screen's body while there is no current learner. */
export function LearnerPrompt({ selection }: { selection: LearnerSelection }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const hasLearners = selection.learners.length > 0;

  return (
    <EmptyState
      icon="users"
      title={t('training.learner.question')}
      message={t(hasLearners ? 'training.learner.pickHint' : 'training.learner.addHint')}
    >
      {hasLearners && (
        <ListGroup>
          {selection.learners.map((learner) => (
            <ListRow
              key={learner.id}
              title={learner.displayName}
              leading={<Avatar name={learner.displayName} />}
              onPress={() => selection.selectLearner(learner)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        variant={hasLearners ? 'secondary' : 'primary'}
        icon="user-plus"
        label={t('common.newLearner')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <AddLearnerSheet selection={selection} onClose={() => setIsAdding(false)} />}
    </EmptyState>
  );
}
