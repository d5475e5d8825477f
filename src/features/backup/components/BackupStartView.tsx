import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { ScrollBody } from '../../../shared/components/ScreenFrame';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { StatTiles } from '../../../shared/components/StatTiles';
import { joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { PhaseFrame } from '../../../shared/tasks/PhaseFrame';
import type { BackupViewModel } from '../viewmodels/useBackupViewModel';
import { SafekeepingRows } from './SafekeepingRows';

interface BackupStartViewProps extends Pick<
  BackupViewModel,
  'totals' | 'lastBackupAt' | 'startBackup'
> {
  header: ReactNode;
}

export function BackupStartView({
  header,
  totals,
  lastBackupAt,
  startBackup,
}: BackupStartViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount, formatDateTime } = useFormatters();
  const stats = (['procedureCount', 'mediaItemCount', 'learnerCount'] as const).map((name) => ({
    value: totals[name],
    label: t(`backup.totals.${name}`),
  }));
  const footer = (
    <>
      <Button
        icon="folder"
        label={t('backup.export.save')}
        onPress={() => startBackup('directory')}
      />
      <Button
        variant="secondary"
        icon="share"
        label={t('backup.export.share')}
        onPress={() => startBackup('shareSheet')}
      />
    </>
  );

  return (
    <PhaseFrame header={header} footer={footer}>
      <ScrollBody>
        <ListGroup>
          {lastBackupAt ? (
            <ListRow
              icon="check-circle"
              tone="success"
              title={t('backup.export.lastBackup')}
              subtitle={formatDateTime(lastBackupAt)}
            />
          ) : (
            <ListRow
              icon="clock"
              tone="neutral"
              title={t('backup.export.noBackup.title')}
              subtitle={t('backup.export.noBackup.message')}
            />
          )}
        </ListGroup>
        <SectionHeading
          title={joinDetails([
            t('backup.export.contents'),
            totals.mediaByteCount > 0 && formatByteCount(totals.mediaByteCount),
          ])}
        />
        <StatTiles stats={stats} />
        <SectionHeading title={t('backup.export.safekeeping')} />
        <SafekeepingRows />
      </ScrollBody>
    </PhaseFrame>
  );
}
