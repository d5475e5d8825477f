import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { SuccessView } from '../../../shared/tasks/StatusView';
import type { ExportedBackup } from '../services/exportBackup';

interface BackupResultViewProps {
  header: ReactNode;
  backup: ExportedBackup;
  onDone: () => void;
}

export function BackupResultView({ header, backup, onDone }: BackupResultViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount, formatDateTime } = useFormatters();
  const { destination, fileName, createdAt, byteCount, missingFileCount } = backup;
  return (
    <SuccessView
      header={header}
      title={t(`backup.export.done.${destination}.title`)}
      message={t(`backup.export.done.${destination}.message`)}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <ListGroup>
        <ListRow
          icon="archive"
          title={joinDetails([formatDateTime(createdAt), formatByteCount(byteCount)])}
          subtitle={fileName}
        />
      </ListGroup>
      {missingFileCount > 0 && (
        <Notice
          icon="image"
          tone="danger"
          message={t('backup.export.missingFiles', { count: missingFileCount })}
        />
      )}
    </SuccessView>
  );
}
