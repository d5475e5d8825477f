import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { ScannerViewProps } from '../ScannerView';

export function NativeScannerView({
  isActive,
  isTorchOn,
  onScan,
  onDeviceChange,
  onError,
}: ScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    // A code that holds binary data has no value.
    onCodeScanned: (codes) => codes.forEach((code) => onScan(code.value ?? '')),
  });

  useEffect(() => onDeviceChange(device ?? null), [device, onDeviceChange]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      // A multi-lens iPhone otherwise starts on its ultra-wide lens.
      zoom={device.neutralZoom}
      isActive={isActive}
      torch={isTorchOn ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onError}
    />
  );
}
