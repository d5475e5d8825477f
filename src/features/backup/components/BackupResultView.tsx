import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ExportedBackup } from '../services/exportBackup';
import { StatusView } from './StatusView';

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
    <StatusView
      header={header}
      variant="result"
      icon="check"
      tone="success"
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
    </StatusView>
  );
}
