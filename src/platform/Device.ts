export interface Device {
  /** A random UUID. */
  createId(): string;
  /** The phone's preferred BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  triggerHaptic(kind: 'warning' | 'success' | 'selection'): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}
