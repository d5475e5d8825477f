export interface VoiceSample {
  elapsedSec: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDecibels: number;
}

export interface VoiceRecorder {
  /**
   * Records AAC to `path`, with no duration limit, calling `onSample` about ten times a second.
   * When a call takes the microphone, the samples stop and nothing else reports it.
   */
  start(path: string, onSample: (sample: VoiceSample) => void): Promise<void>;
  /** Completes the file. Rejects if no audio was recorded. */
  stop(): Promise<void>;
}
