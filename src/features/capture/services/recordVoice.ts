import type { RecordedFile } from '../../../platform/Camera';
import type { VoiceRecorder } from '../../../platform/VoiceRecorder';

/** The recorder has no interruption event: a call only makes its samples stop. */
const SAMPLE_TIMEOUT_MS = 2000;
/** The level of a quiet room, which the meter draws as empty. */
const NOISE_FLOOR_DECIBELS = -55;

/** Records until `stopSignal` aborts or samples time out. `onLevel` receives 0 to 1. */
export async function recordVoice(
  recorder: VoiceRecorder,
  path: string,
  stopSignal: AbortSignal,
  onLevel: (level: number) => void,
): Promise<RecordedFile> {
  let durationSec = 0;
  let sampleTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveStop = (): void => {};
  const stopPromise = new Promise<void>((resolve) => (resolveStop = resolve));
  stopSignal.addEventListener('abort', resolveStop);

  function restartSampleTimer(): void {
    clearTimeout(sampleTimer);
    sampleTimer = setTimeout(resolveStop, SAMPLE_TIMEOUT_MS);
  }

  await recorder.start(path, ({ elapsedSec, levelDecibels }) => {
    durationSec = elapsedSec;
    restartSampleTimer();
    onLevel(Math.min(1, Math.max(0, 1 - levelDecibels / NOISE_FLOOR_DECIBELS)));
  });
  restartSampleTimer();
  await stopPromise;
  clearTimeout(sampleTimer);
  await recorder.stop();
  return { path, durationSec };
}
