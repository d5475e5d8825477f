import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../platform/Permissions';
import { useServices } from '../contexts';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function PermissionDeniedState({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <EmptyState
      icon={name === 'camera' ? 'camera-off' : 'mic-off'}
      title={t(`common.permission.${name}.title`)}
      message={t(`common.permission.${name}.message`)}
    >
      <Button
        icon="settings"
        label={t('common.permission.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </EmptyState>
  );
}
