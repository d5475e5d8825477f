import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isStorageFullError } from '../../../data/storageErrors';
import { Notice } from '../../../shared/components/Notice';

export function UnsavedRunNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const reason = isStorageFullError(error) ? 'storageFull' : 'unknown';
  return <Notice tone="danger" icon="alert-circle" message={t(`execution.unsaved.${reason}`)} />;
}
