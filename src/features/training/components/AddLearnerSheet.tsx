import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../../shared/components/sheets/NameSheet';
import type { LearnerSelection } from '../viewmodels/useLearnerSelection';

interface AddLearnerSheetProps {
  selection: LearnerSelection;
  onClose: () => void;
}

export function AddLearnerSheet({ selection, onClose }: AddLearnerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('common.newLearner')}
      submitLabel={t('common.add')}
      autoCapitalize="words"
      existingNames={selection.learners.map((learner) => learner.displayName)}
      onSubmit={selection.addLearner}
      onClose={onClose}
    />
  );
}
