import { type ComponentType, useEffect } from 'react';
import type { ScannerDevice, ScannerViewProps } from '../../src/platform/ScannerView';

const FRAMES_PER_SCAN = 3;

export class FakeScanner {
  /** Read when the view mounts. */
  device: ScannerDevice | null = { hasTorch: true };
  /** The props of the mounted view. */
  viewProps: ScannerViewProps | null = null;

  /** Like the camera, reports `text` for several consecutive frames, and only while active. */
  emitCode(text: string): void {
    for (let index = 0; index < FRAMES_PER_SCAN && this.viewProps?.isActive; index++) {
      this.viewProps.onScan(text);
    }
  }

  emitError(): void {
    this.viewProps?.onError();
  }
}

export function createFakeScannerView(scanner: FakeScanner): ComponentType<ScannerViewProps> {
  return function FakeScannerView(props): null {
    const { onDeviceChange } = props;
    useEffect(() => onDeviceChange(scanner.device), [onDeviceChange]);
    useEffect(() => {
      scanner.viewProps = props;
      return () => {
        scanner.viewProps = null;
      };
    });
    return null;
  };
}
