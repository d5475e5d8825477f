import { useEffect } from 'react';
import { useServices } from '../contexts';

export function useWakeLock(isActive: boolean = true): void {
  const { device } = useServices();
  useEffect(() => (isActive ? device.acquireWakeLock() : undefined), [device, isActive]);
}
