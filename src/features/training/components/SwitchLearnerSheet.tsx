import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { AddLearnerSheet } from '../../../shared/learners/AddLearnerSheet';
import { LearnerMenuRow } from '../../../shared/learners/LearnerMenuRow';
import type { LearnerSelection } from '../viewmodels/useLearnerSelection';

interface SwitchLearnerSheetProps {
  currentLearnerId: string;
  selection: LearnerSelection;
  onManage: () => void;
  onClose: () => void;
}

export function SwitchLearnerSheet({
  currentLearnerId,
  selection,
  onManage,
  onClose,
}: SwitchLearnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) {
    return <AddLearnerSheet onSubmit={selection.addLearner} onClose={onClose} />;
  }

  const title = t('training.learner.question');
  const footer = (
    <>
      <Button
        variant="secondary"
        icon="user-plus"
        label={t('common.newLearner')}
        onPress={() => setIsAdding(true)}
      />
      <Button
        variant="plain"
        label={t('training.learner.manage')}
        onPress={() => {
          onClose();
          onManage();
        }}
      />
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {selection.learners.map((learner) => (
          <LearnerMenuRow
            key={learner.id}
            learner={learner}
            onOpenMenu={() => {
              onClose();
              selection.menu.openSheet('menu', learner);
            }}
          >
            <SelectionRow
              kind="radio"
              title={learner.displayName}
              leading={<Avatar name={learner.displayName} />}
              isSelected={learner.id === currentLearnerId}
              onPress={() => {
                onClose();
                selection.selectLearner(learner);
              }}
            />
          </LearnerMenuRow>
        ))}
      </View>
    </BottomSheet>
  );
}
