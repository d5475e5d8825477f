import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopTotals } from '../../../domain/shopTotals';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { ScrollBody } from '../../../shared/components/ScreenFrame';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { PhaseFrame } from '../../../shared/tasks/PhaseFrame';
import type { StagedBackup } from '../services/stageBackup';
import { BackupOverview } from './BackupOverview';

interface RestoreChoiceViewProps {
  header: ReactNode;
  backup: StagedBackup;
  phoneTotals: ShopTotals;
  onMerge: () => void;
  onReplaceAll: () => void;
}

export function RestoreChoiceView({
  header,
  backup,
  phoneTotals,
  onMerge,
  onReplaceAll,
}: RestoreChoiceViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('backup.restore.replaceAll.action')}
        onPress={() => setIsConfirming(true)}
      />
      <Button label={t('backup.restore.merge.action')} onPress={onMerge} />
    </ButtonRow>
  );

  return (
    <PhaseFrame header={header} footer={footer}>
      <ScrollBody>
        <BackupOverview backup={backup} phoneTotals={phoneTotals} />
        <SectionHeading title={t('backup.restore.choice')} />
        <ListGroup>
          <ListRow
            icon="git-merge"
            title={t('backup.restore.merge.title')}
            subtitle={t('backup.restore.merge.message')}
          />
          <ListRow
            icon="refresh-cw"
            tone="neutral"
            title={t('backup.restore.replaceAll.title')}
            subtitle={t('backup.restore.replaceAll.message')}
          />
        </ListGroup>
      </ScrollBody>
      {isConfirming && (
        <ConfirmSheet
          icon="refresh-cw"
          title={t('backup.restore.replaceAll.confirmTitle')}
          message={t('backup.restore.replaceAll.confirmMessage', {
            date: formatDateTime(backup.createdAt),
          })}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('backup.restore.replaceAll.action')}
          onConfirm={onReplaceAll}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </PhaseFrame>
  );
}
