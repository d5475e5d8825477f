import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { AddLearnerSheet } from '../../../shared/learners/AddLearnerSheet';
import { LearnerMenuRow } from '../../../shared/learners/LearnerMenuRow';
import { LearnerSheets } from '../../../shared/learners/LearnerSheets';
import type { LearnerSelection } from '../viewmodels/useLearnerSelection';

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
            <LearnerMenuRow
              key={learner.id}
              learner={learner}
              onOpenMenu={() => selection.menu.openSheet('menu', learner)}
            >
              <ListRow
                title={learner.displayName}
                leading={<Avatar name={learner.displayName} />}
                trailing={null}
                onPress={() => selection.selectLearner(learner)}
              />
            </LearnerMenuRow>
          ))}
        </ListGroup>
      )}
      <Button
        variant={hasLearners ? 'secondary' : 'primary'}
        icon="user-plus"
        label={t('common.newLearner')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddLearnerSheet onSubmit={selection.addLearner} onClose={() => setIsAdding(false)} />
      )}
      <LearnerSheets menu={selection.menu} />
    </EmptyState>
  );
}
