import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordTotals, type ShopTotals } from '../../../domain/shopTotals';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { StagedBackup } from '../services/stageBackup';
import { TotalsTable } from './TotalsTable';

interface BackupOverviewProps {
  backup: StagedBackup;
  /** Absent when the phone's database cannot be read. */
  phoneTotals?: ShopTotals;
}

/** A checked backup's date and contents. */
export function BackupOverview({ backup, phoneTotals }: BackupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const totals = useMemo(() => getRecordTotals(backup.records), [backup]);
  const missingFileCount = totals.mediaItemCount - backup.stage.stagedMediaIds.size;
  const columns = [
    { title: t('backup.restore.backupColumn'), totals },
    ...(phoneTotals ? [{ title: t('backup.restore.phoneColumn'), totals: phoneTotals }] : []),
  ];

  return (
    <>
      <ListGroup>
        <ListRow
          icon="archive"
          tone="success"
          title={t('backup.restore.createdAt', { date: formatDateTime(backup.createdAt) })}
          subtitle={backup.fileName ?? undefined}
        />
      </ListGroup>
      <TotalsTable columns={columns} />
      {missingFileCount > 0 && (
        <Notice
          icon="image"
          tone="danger"
          message={t('backup.restore.missingFiles', { count: missingFileCount })}
        />
      )}
    </>
  );
}
