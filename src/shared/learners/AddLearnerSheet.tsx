import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../components/sheets/NameSheet';
import { useShopState } from '../hooks/useShopState';

interface AddLearnerSheetProps {
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function AddLearnerSheet({ onSubmit, onClose }: AddLearnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const learners = useShopState((state) => state.learners);
  return (
    <NameSheet
      title={t('common.newLearner')}
      submitLabel={t('common.add')}
      autoCapitalize="words"
      existingNames={learners.map((learner) => learner.displayName)}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
