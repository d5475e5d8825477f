import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { StatusView } from '../../../shared/tasks/StatusView';

interface RestoreStartViewProps {
  header: ReactNode;
  isPicking: boolean;
  onChooseFile: () => void;
}

export function RestoreStartView({
  header,
  isPicking,
  onChooseFile,
}: RestoreStartViewProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      icon="folder"
      label={t('backup.restore.chooseFile')}
      isBusy={isPicking}
      onPress={onChooseFile}
    />
  );

  return (
    <StatusView
      header={header}
      icon="upload"
      title={t('backup.restore.start.title')}
      message={t('backup.restore.start.message')}
      footer={footer}
    >
      <ListGroup>
        <ListRow
          icon="file"
          title={t('backup.restore.start.fileTitle')}
          subtitle={t('backup.restore.start.fileMessage')}
        />
        <ListRow
          icon="shield"
          title={t('backup.restore.start.safetyTitle')}
          subtitle={t('backup.restore.start.safetyMessage')}
        />
      </ListGroup>
    </StatusView>
  );
}
