import { act, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/shared/session/DoubleTapGuard';
import { setAppState } from '../../support/appState';
import {
  advanceTime,
  type MediaScreens,
  pressButton,
  renderMediaScreens,
} from '../../support/renderMediaScreens';

let target: MediaScreens;

beforeEach(async () => {
  target = await renderMediaScreens();
});

async function startRecording(openLabel: string, elapsedMs = 2000) {
  await target.openEditor();
  await pressButton(openLabel);
  await pressButton('Start recording');
  await advanceTime(elapsedMs);
}

async function recordToReview(openLabel: string) {
  await startRecording(openLabel);
  await pressButton('Stop recording');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

describe.each([
  { kind: 'video', openLabel: 'Record video', saveLabel: 'Use video', limitMinutes: 3 },
  { kind: 'audio', openLabel: 'Record voice', saveLabel: 'Use recording', limitMinutes: 10 },
])('$openLabel', ({ kind, openLabel, saveLabel, limitMinutes }) => {
  test('attaches the saved recording', async () => {
    await recordToReview(openLabel);

    await pressButton(saveLabel);

    expect(target.listMediaItems()).toMatchObject([{ kind }]);
  });

  test('leaves no temporary file but a thumbnail', async () => {
    await recordToReview(openLabel);

    await pressButton(saveLabel);

    expect(target.listCachePaths().filter((path) => !path.includes('/thumbnails/'))).toEqual([]);
  });

  test('shows the elapsed time and the limit', async () => {
    await startRecording(openLabel, 65_000);

    expect(screen.getByRole('timer', { name: `1:05 of ${limitMinutes}:00` })).toBeOnTheScreen();
  });

  test(`stops at ${limitMinutes} minutes and says so`, async () => {
    await startRecording(openLabel, limitMinutes * 60_000);

    expect(
      screen.getByText(`Recording stopped at the limit of ${limitMinutes} minutes.`),
    ).toBeOnTheScreen();
  });

  test('is not stopped by the second tap of a double tap', async () => {
    await startRecording(openLabel, 100);

    await pressButton('Stop recording');

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    await startRecording(openLabel);

    expect(target.services.device.wakeLockCount).toBe(1);
  });

  test('keeps what was recorded when the app goes to the background', async () => {
    await startRecording(openLabel);

    await setAppState('background');

    expect(screen.getByRole('button', { name: saveLabel })).toBeOnTheScreen();
  });

  test('keeps what was recorded when the user starts to leave and then stays', async () => {
    await startRecording(openLabel);
    await pressButton('Close');

    await pressButton('Keep it');

    expect(screen.getByRole('button', { name: saveLabel })).toBeOnTheScreen();
  });

  test('asks before Retake discards the recording', async () => {
    await recordToReview(openLabel);

    await pressButton('Retake');

    expect(screen.getByRole('heading', { name: /^Discard this/ })).toBeOnTheScreen();
  });

  test('a confirmed Retake returns to the recorder', async () => {
    await recordToReview(openLabel);
    await pressButton('Retake');

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  test('explains a denied microphone', async () => {
    target.services.permissions.deniedNames.add('microphone');
    await target.openEditor();

    await pressButton(openLabel);

    expect(screen.getByRole('heading', { name: 'Allow the microphone' })).toBeOnTheScreen();
  });
});

describe('video', () => {
  test('a camera failure keeps what was recorded', async () => {
    await startRecording('Record video');

    await act(async () => target.services.camera.viewProps?.onError());

    expect(screen.getByRole('button', { name: 'Use video' })).toBeOnTheScreen();
  });

  test('a recording that the system ends is offered for review', async () => {
    await startRecording('Record video');

    await act(async () => target.services.camera.endRecording?.());

    expect(screen.getByRole('button', { name: 'Use video' })).toBeOnTheScreen();
  });

  test('a disk that fills during the recording is reported', async () => {
    target.services.camera.captureError = new Error('capture/insufficient-storage');

    await recordToReview('Record video');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('saving shows its progress', async () => {
    target.services.videoEncoder.isSlow = true;
    await recordToReview('Record video');

    await pressButton('Use video');

    expect(screen.getByRole('progressbar', { name: 'Saving · 40%' })).toBeOnTheScreen();
  });

  test('a save that finishes under the discard prompt returns to the editor', async () => {
    target.services.videoEncoder.isSlow = true;
    await recordToReview('Record video');
    await pressButton('Use video');
    await pressButton('Close');

    await act(async () => target.services.videoEncoder.finishJob?.());

    expect(screen.getByRole('heading', { name: 'Media · 1 of 10' })).toBeOnTheScreen();
  });

  test('cancelling the save returns to the review', async () => {
    target.services.videoEncoder.isSlow = true;
    await recordToReview('Record video');
    await pressButton('Use video');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Use video' })).toBeEnabled();
    expect(target.listMediaItems()).toEqual([]);
  });
});

describe('voice', () => {
  test('a call that takes the microphone ends the recording at its last sample', async () => {
    await startRecording('Record voice', 5000);
    target.services.voiceRecorder.interrupt();
    await advanceTime(2000);
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Use recording');

    expect(target.listMediaItems()[0].durationSec).toBeCloseTo(5, 0);
  });

  test('a recording can be played before it is saved', async () => {
    await recordToReview('Record voice');

    await pressButton('Play voice note');

    expect(target.services.audioPlayer.playbacks).toMatchObject([{ isPlaying: true }]);
  });

  test('a microphone that is in use is reported', async () => {
    target.services.voiceRecorder.startError = new Error('Failed to start recording');

    await startRecording('Record voice');

    expect(screen.getByText(/^Nothing was recorded/)).toBeOnTheScreen();
  });
});
