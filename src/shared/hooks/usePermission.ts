import { useEffect, useRef, useState } from 'react';
import type { PermissionName } from '../../platform/Permissions';
import { useServices } from '../contexts';
import { useIsScreenActive } from './useIsScreenActive';

export type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Asks once when `isEnabled`, and checks again whenever the user returns to the screen. */
export function usePermission(name: PermissionName, isEnabled: boolean = true): PermissionStatus {
  const { permissions } = useServices();
  const isScreenActive = useIsScreenActive();
  const requestRef = useRef<Promise<boolean> | null>(null);
  const [status, setStatus] = useState<PermissionStatus>(() =>
    permissions.isGranted(name) ? 'granted' : 'pending',
  );

  useEffect(() => {
    if (isEnabled && isScreenActive) {
      const updateStatus = (): void =>
        setStatus(permissions.isGranted(name) ? 'granted' : 'denied');
      requestRef.current ??= permissions.request(name);
      requestRef.current.then(updateStatus, updateStatus);
    }
  }, [isEnabled, isScreenActive, name, permissions]);

  return status;
}
