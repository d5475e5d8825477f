export interface PreviewOptions {
  /** Each name is a separate phone with its own storage. */
  deviceName: string;
  /** Empty for the sample shop, "long" for the longest content, or a procedure count. */
  sample: string | null;
  isCameraDenied: boolean;
  isMicrophoneDenied: boolean;
  isWifiOff: boolean;
  disk: string | null;
  /** "newer" or "damaged" overwrites the database file with such a one; "memory" stops saving it. */
  database: string | null;
  fontScale: number;
  /** Every URL parameter, for options that concern a single capability. */
  parameters: URLSearchParams;
}

export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  return {
    deviceName: parameters.get('device') ?? 'default',
    sample: parameters.get('sample'),
    isCameraDenied: parameters.get('camera') === 'denied',
    isMicrophoneDenied: parameters.get('microphone') === 'denied',
    isWifiOff: parameters.get('wifi') === 'off',
    disk: parameters.get('disk'),
    database: parameters.get('database'),
    fontScale: Number(parameters.get('fontScale') ?? 1),
    parameters,
  };
}
