export interface ScannerDevice {
  hasTorch: boolean;
}

/** A view that fills its parent with the back camera's image. It needs the camera permission. */
export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each QR code in each camera frame, so it repeats while a code is in view. */
  onScan: (text: string) => void;
  /** Called on mount and when the phone's cameras change, with null if there is no back camera. */
  onDeviceChange: (device: ScannerDevice | null) => void;
  /** Called when the camera fails, for example because another app is using it. */
  onError: () => void;
}
