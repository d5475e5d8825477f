import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMediaPath } from '../../../src/data/mediaFiles';
import type { MediaKind } from '../../../src/domain/media';
import { StepMedia } from '../../../src/shared/media/StepMedia';
import { UNREADABLE_BYTES } from '../../fakes/mediaFixtures';
import { createMediaTarget, type MediaTarget } from '../../support/createMediaTarget';
import {
  advanceTime,
  pressButton,
  renderMediaScreen,
  setAppState,
} from '../../support/renderMediaScreen';

function createStep(...kinds: MediaKind[]) {
  const mediaItems = kinds.map((kind) => ({ kind, durationSec: kind === 'photo' ? null : 24 }));
  return createMediaTarget({ steps: [{ mediaItems }] });
}

function getFirstPath({ services, listMediaItems }: MediaTarget) {
  return getMediaPath(services.fileStore, listMediaItems()[0].fileName);
}

async function renderStep(target: MediaTarget) {
  const element = <StepMedia content={target.getContent()!} stepId={target.location.stepId} />;
  const { unmountElement } = await renderMediaScreen(target, element);
  return { unmountElement, playbacks: target.services.audioPlayer.playbacks };
}

async function playVoice(...otherKinds: MediaKind[]) {
  const result = await renderStep(await createStep('audio', ...otherKinds));
  await pressButton('Play voice note');
  return result;
}

test.each(['photo', 'video', 'audio'] as const)(
  'a missing %s file shows "Media missing" beside the step’s other media',
  async (kind) => {
    const target = await createStep(kind, 'photo');
    await target.services.fileStore.remove(getFirstPath(target));

    await renderStep(target);

    expect(screen.getByText('Media missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  },
);

test('a photo opens full screen', async () => {
  await renderStep(await createStep('photo'));

  await pressButton('Photo 1');

  expect(screen.getByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('the full-screen viewer goes on to the step’s next item', async () => {
  await renderStep(await createStep('photo', 'photo'));
  await pressButton('Photo 1');

  await pressButton('Next');

  expect(screen.getByRole('img', { name: 'Photo 2' })).toBeOnTheScreen();
});

describe('video', () => {
  test('shows its duration and mounts no player before a tap', async () => {
    await renderStep(await createStep('video'));

    expect(screen.getByRole('button', { name: 'Play video' })).toHaveTextContent(/0:24/);
    expect(screen.queryByTestId('video-view')).toBeNull();
  });

  test('playing a second video unmounts the first', async () => {
    await renderStep(await createStep('video', 'video'));
    fireEvent.press(screen.getAllByRole('button', { name: 'Play video' })[0]);

    await pressButton('Play video');

    expect(screen.getAllByTestId('video-view')).toHaveLength(1);
  });

  test('a playback error is shown', async () => {
    await renderStep(await createStep('video'));
    await pressButton('Play video');

    fireEvent(screen.getByTestId('video-view'), 'error');

    expect(screen.getByText(/could not be played/)).toBeOnTheScreen();
  });
});

describe('voice note', () => {
  test('shows the position while playing', async () => {
    const { playbacks } = await playVoice();

    act(() => playbacks[0].listener.onProgress(7.2));

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  test('resumes where it was paused', async () => {
    const { playbacks } = await playVoice();
    act(() => playbacks[0].listener.onProgress(7));
    await pressButton('Pause voice note');

    await pressButton('Play voice note');

    expect(playbacks.at(-1)).toMatchObject({ isPlaying: true, positionSec: 7 });
  });

  test('returns to the start at its end', async () => {
    const { playbacks } = await playVoice();
    act(() => playbacks[0].listener.onProgress(24));

    act(() => playbacks[0].listener.onEnd());

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 0 });
  });

  test('seeks with a screen reader', async () => {
    const { playbacks } = await playVoice();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(playbacks[0].positionSec).toBe(5);
  });

  test('stops when a video starts', async () => {
    const { playbacks } = await playVoice('video');

    await pressButton('Play video');

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('stops when another screen opens', async () => {
    const { playbacks } = await playVoice('photo');

    await pressButton('Photo 2');

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('stops in the background', async () => {
    const { playbacks } = await playVoice();

    await setAppState('background');

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('stops when its step is unmounted', async () => {
    const { playbacks, unmountElement } = await playVoice();

    unmountElement();

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('stops when paused before the player has started', async () => {
    const { playbacks } = await renderStep(await createStep('audio'));

    fireEvent.press(screen.getByRole('button', { name: 'Play voice note' }));
    fireEvent.press(screen.getByRole('button', { name: 'Pause voice note' }));
    await advanceTime(0);

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('says so when its file cannot be decoded', async () => {
    const target = await createStep('audio');
    await target.services.fileStore.setFile(getFirstPath(target), UNREADABLE_BYTES);
    await renderStep(target);

    await pressButton('Play voice note');

    expect(screen.getByText(/could not be played/)).toBeOnTheScreen();
  });
});
