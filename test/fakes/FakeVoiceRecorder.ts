import type { VoiceRecorder, VoiceSample } from '../../src/platform/VoiceRecorder';
import type { FakeFileStore } from './FakeFileStore';
import { readMediaFixture } from './mediaFixtures';

const SAMPLE_INTERVAL_MS = 100;

export class FakeVoiceRecorder implements VoiceRecorder {
  startError: Error | null = null;
  /** The file being recorded. */
  path: string | null = null;
  private sampleTimer: ReturnType<typeof setInterval> | undefined;
  private sampleCount = 0;

  constructor(private readonly fileStore: FakeFileStore) {}

  async start(path: string, onSample: (sample: VoiceSample) => void): Promise<void> {
    if (this.startError) {
      throw this.startError;
    }
    this.path = path;
    this.sampleCount = 0;
    this.sampleTimer = setInterval(() => {
      this.sampleCount += 1;
      onSample({ elapsedSec: (this.sampleCount * SAMPLE_INTERVAL_MS) / 1000, levelDecibels: -20 });
    }, SAMPLE_INTERVAL_MS);
  }

  /** A phone call takes the microphone. */
  interrupt(): void {
    clearInterval(this.sampleTimer);
  }

  async stop(): Promise<void> {
    const { path } = this;
    clearInterval(this.sampleTimer);
    this.path = null;
    if (path === null) {
      return;
    }
    if (this.sampleCount === 0) {
      throw new Error('stop failed.');
    }
    await this.fileStore.setFile(path, readMediaFixture('audio'));
  }
}
