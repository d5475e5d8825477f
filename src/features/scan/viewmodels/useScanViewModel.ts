import { useEffect, useState } from 'react';
import type { ScannerDevice, ScannerViewProps } from '../../../platform/ScannerView';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { type PermissionStatus, usePermission } from '../../../shared/hooks/usePermission';
import { type ScanHandler, useScanHandler } from './useScanHandler';

export type CameraProblem = 'denied' | 'missing' | 'failed';

interface ScanViewModel extends Omit<ScanHandler, 'handleScan'> {
  /** Null while the camera must not be mounted. */
  scannerProps: ScannerViewProps | null;
  cameraProblem: CameraProblem | null;
  isScanning: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch: () => void;
  restartCamera: () => void;
}

function getCameraProblem(
  permission: PermissionStatus,
  hasFailed: boolean,
  device: ScannerDevice | null,
): CameraProblem | null {
  if (permission === 'denied') {
    return 'denied';
  }
  if (hasFailed) {
    return 'failed';
  }
  return device ? null : 'missing';
}

export function useScanViewModel(): ScanViewModel {
  const permission = usePermission('camera');
  const isActive = useIsScreenActive();
  const { handleScan, ...rejection } = useScanHandler();
  // A camera is assumed until the view reports, so that the no-camera state does not flash.
  const [device, setDevice] = useState<ScannerDevice | null>({ hasTorch: false });
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (isActive) {
      setHasFailed(false);
    } else {
      setIsTorchOn(false);
    }
  }, [isActive]);

  // The view stays mounted without a device, since Android can list its cameras late.
  const isScannerMounted = permission === 'granted' && !hasFailed;
  const scannerProps: ScannerViewProps = {
    isActive,
    isTorchOn,
    onScan: handleScan,
    onDeviceChange: setDevice,
    onError() {
      setHasFailed(true);
      setIsTorchOn(false);
    },
  };

  return {
    ...rejection,
    scannerProps: isScannerMounted ? scannerProps : null,
    cameraProblem: getCameraProblem(permission, hasFailed, device),
    isScanning: isScannerMounted && isActive,
    hasTorch: device?.hasTorch ?? false,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setHasFailed(false),
  };
}
