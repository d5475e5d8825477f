import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Learner } from '../../domain/records';
import { findLearner } from '../../domain/shopState';
import { Notice } from '../components/Notice';
import { useShopState } from '../hooks/useShopState';

/** Says why no progress is stored if `learner` has been deleted; otherwise draws nothing. */
export function DeletedLearnerNotice({ learner }: { learner: Learner }): ReactElement | null {
  const { t } = useTranslation();
  const isDeleted = useShopState((state) => findLearner(state, learner.id) === undefined);
  return isDeleted ? (
    <Notice
      tone="danger"
      icon="user-x"
      message={t('training.session.learnerDeleted', { name: learner.displayName })}
    />
  ) : null;
}
