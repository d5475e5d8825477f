import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import type { ShareForm } from '../viewmodels/useShareForm';

const MAX_LISTED_NAME_COUNT = 3;

function LearnerSheet({ form, onClose }: { form: ShareForm; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { selectedIds, isAllSelected, toggleId, toggleAll } = form.learnerSelection;
  return (
    <BottomSheet
      title={t('transfer.form.whose')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SelectionRow
        kind="checkbox"
        icon="users"
        title={t('transfer.form.everyone')}
        isSelected={isAllSelected}
        onPress={toggleAll}
      />
      {form.learners.map(({ id, displayName }) => (
        <SelectionRow
          key={id}
          kind="checkbox"
          leading={<Avatar name={displayName} />}
          title={displayName}
          isSelected={selectedIds.has(id)}
          onPress={() => toggleId(id)}
        />
      ))}
    </BottomSheet>
  );
}

export function ShareOptions({ form }: { form: ShareForm }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { learners, learnerSelection, isProgressIncluded } = form;
  const names = learners
    .filter(({ id }) => learnerSelection.selectedIds.has(id))
    .map(({ displayName }) => displayName);
  const learnerSummary =
    names.length > 0 && names.length <= MAX_LISTED_NAME_COUNT
      ? names.join(', ')
      : t('transfer.form.tickedLearners', { selected: names.length, total: learners.length });

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="image"
          title={t('transfer.form.media')}
          subtitle={t('transfer.form.mediaHint')}
          isOn={form.selection.isMediaIncluded}
          onChange={form.setIsMediaIncluded}
        />
        {learners.length > 0 && (
          <SwitchRow
            icon="award"
            title={t('transfer.form.progress')}
            subtitle={t('transfer.form.progressHint')}
            isOn={isProgressIncluded}
            onChange={form.setIsProgressIncluded}
          />
        )}
        {isProgressIncluded && (
          <ListRow
            icon="users"
            title={t('transfer.form.whose')}
            subtitle={learnerSummary}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && <LearnerSheet form={form} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
