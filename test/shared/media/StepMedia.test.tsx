import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMediaPath } from '../../../src/data/mediaFiles';
import type { MediaKind } from '../../../src/domain/media';
import { UNREADABLE_BYTES } from '../../fakes/mediaFixtures';
import { setAppState } from '../../support/appState';
import {
  advanceTime,
  type MediaScreens,
  pressButton,
  renderMediaScreens,
} from '../../support/renderMediaScreens';

function createStep(...kinds: MediaKind[]) {
  const mediaItems = kinds.map((kind) => ({ kind, durationSec: kind === 'photo' ? null : 24 }));
  return renderMediaScreens({ steps: [{ mediaItems }] });
}

function getFirstPath({ services, listMediaItems }: MediaScreens) {
  return getMediaPath(services.fileStore, listMediaItems()[0].fileName);
}

async function openStep(target: MediaScreens) {
  await target.openStep();
  return { goBack: target.goBack, playbacks: target.services.audioPlayer.playbacks };
}

async function playVoice(...otherKinds: MediaKind[]) {
  const result = await openStep(await createStep('audio', ...otherKinds));
  await pressButton('Play voice note');
  return result;
}

test.each(['photo', 'video', 'audio'] as const)(
  'a missing %s file shows "Media missing" beside the step’s other media',
  async (kind) => {
    const target = await createStep(kind, 'photo');
    await target.services.fileStore.remove(getFirstPath(target));

    await openStep(target);

    expect(screen.getByText('Media missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  },
);

test('a photo opens full screen', async () => {
  await openStep(await createStep('photo'));

  await pressButton('Photo 1');

  expect(screen.getByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('the full-screen viewer advances to the step’s next item', async () => {
  await openStep(await createStep('photo', 'photo'));
  await pressButton('Photo 1');

  await pressButton('Next');

  expect(screen.getByRole('img', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('the full-screen viewer shows "Media missing" and no zoom hint for a missing photo', async () => {
  const target = await createStep('photo', 'photo');
  await target.services.fileStore.remove(getFirstPath(target));
  await openStep(target);
  await pressButton('Photo 2');

  await pressButton('Previous');

  expect(screen.getByText('Media missing')).toBeOnTheScreen();
  expect(screen.queryByText(/to zoom/)).toBeNull();
});

describe('video', () => {
  test('shows its duration and mounts no player before a tap', async () => {
    await openStep(await createStep('video'));

    expect(screen.getByRole('button', { name: 'Play video' })).toHaveTextContent(/0:24/);
    expect(screen.queryByTestId('video-view')).toBeNull();
  });

  test('playing a second video unmounts the first', async () => {
    await openStep(await createStep('video', 'video'));
    fireEvent.press(screen.getAllByRole('button', { name: 'Play video' })[0]);

    await pressButton('Play video');

    expect(screen.getAllByTestId('video-view')).toHaveLength(1);
  });

  test('a playback error is shown', async () => {
    await openStep(await createStep('video'));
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
    const { playbacks, goBack } = await playVoice();

    await goBack();

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('stops when paused before the player has started', async () => {
    const { playbacks } = await openStep(await createStep('audio'));

    fireEvent.press(screen.getByRole('button', { name: 'Play voice note' }));
    fireEvent.press(screen.getByRole('button', { name: 'Pause voice note' }));
    await advanceTime(0);

    expect(playbacks[0].isPlaying).toBe(false);
  });

  test('says so when its file cannot be decoded', async () => {
    const target = await createStep('audio');
    await target.services.fileStore.setFile(getFirstPath(target), UNREADABLE_BYTES);
    await openStep(target);

    await pressButton('Play voice note');

    expect(screen.getByText(/could not be played/)).toBeOnTheScreen();
  });
});
