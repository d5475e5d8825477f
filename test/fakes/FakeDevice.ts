import { randomUUID } from 'node:crypto';
import type { Device } from '../../src/platform/Device';

export class FakeDevice implements Device {
  languageTags = ['en-GB'];
  readonly triggeredHaptics: string[] = [];
  wakeLockCount = 0;

  createId(): string {
    return randomUUID();
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  triggerHaptic(kind: string): void {
    this.triggeredHaptics.push(kind);
  }

  acquireWakeLock(): () => void {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }
}
