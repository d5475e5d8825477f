import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';

/** Where a backup file belongs, and who should see it. */
export function SafekeepingRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="hard-drive"
        title={t('backup.export.offPhone.title')}
        subtitle={t('backup.export.offPhone.message')}
      />
      <ListRow
        icon="users"
        title={t('backup.export.privacy.title')}
        subtitle={t('backup.export.privacy.message')}
      />
    </ListGroup>
  );
}
