import { act, fireEvent, screen } from '@testing-library/react-native';
import { UNREADABLE_BYTES } from '../../fakes/mediaFixtures';
import { buildMediaFields } from '../../support/createMediaTarget';
import {
  advanceTime,
  doublePressButton,
  pressButton,
  renderMediaScreens,
} from '../../support/renderMediaScreens';

const PHOTO_AND_VOICE = { steps: [{ mediaItems: [{}, { kind: 'audio' as const }] }] };

async function renderFullDiskImport() {
  const target = await renderMediaScreens();
  target.services.fileStore.disk.freeByteCount = 0;
  await target.openEditor();
  await pressButton('Pick from gallery');
  return target;
}

describe('limits', () => {
  test('a full step disables adding and says why', async () => {
    const target = await renderMediaScreens(buildMediaFields(10));

    await target.openEditor();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByText(/A step holds up to 10/)).toBeOnTheScreen();
  });

  test.each([
    [199_999_999, 1],
    [200_000_000, 0],
  ])('with %d bytes free there are %d storage warnings', async (freeByteCount, expectedCount) => {
    const target = await renderMediaScreens();
    target.services.fileStore.disk.freeByteCount = freeByteCount;

    await target.openEditor();

    expect(screen.queryAllByText(/under 200 MB free/)).toHaveLength(expectedCount);
  });
});

describe('gallery', () => {
  test('the picker allows as many files as the step has free slots', async () => {
    const target = await renderMediaScreens(buildMediaFields(7));
    await target.openEditor();

    await pressButton('Pick from gallery');

    expect(target.services.gallery.requestedMaxCounts).toEqual([3]);
  });

  test('a double tap opens the picker once', async () => {
    const target = await renderMediaScreens();
    await target.openEditor();

    await doublePressButton('Pick from gallery');

    expect(target.services.gallery.requestedMaxCounts).toHaveLength(1);
  });

  test('each kind of skipped file is explained', async () => {
    const target = await renderMediaScreens();
    target.services.gallery.selections = [
      { kind: 'video', durationSec: 200 },
      { kind: 'video', durationSec: 300 },
      { kind: 'photo', bytes: UNREADABLE_BYTES },
    ];
    await target.openEditor();

    await pressButton('Pick from gallery');

    expect(
      screen.getByText(/2 videos are over 3 minutes.*1 file could not be read/),
    ).toBeOnTheScreen();
  });

  test('a failure of the picker is explained', async () => {
    const target = await renderMediaScreens();
    target.services.gallery.pickError = new Error('others');
    await target.openEditor();

    await pressButton('Pick from gallery');

    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  });

  test('Retry attaches the picked file once there is space', async () => {
    const { services, listMediaItems } = await renderFullDiskImport();
    services.fileStore.disk.freeByteCount = 1e9;

    await pressButton('Retry');

    expect(listMediaItems()).toHaveLength(1);
  });

  test('dismissing a failure removes the files kept for Retry', async () => {
    const { listCachePaths } = await renderFullDiskImport();

    await pressButton('Close');

    expect(listCachePaths()).toEqual([]);
  });

  test('closing the editor removes the files kept for Retry', async () => {
    const { listCachePaths, goBack } = await renderFullDiskImport();

    await goBack();

    expect(listCachePaths()).toEqual([]);
  });

  test('an import continues after the editor closes, and reports what it skipped', async () => {
    const target = await renderMediaScreens();
    const { gallery, videoEncoder } = target.services;
    gallery.selections = [{ kind: 'video' }, { kind: 'video', durationSec: 200 }];
    videoEncoder.isSlow = true;
    await target.openEditor();
    await pressButton('Pick from gallery');
    await target.goBack();

    await act(async () => videoEncoder.finishJob?.());

    expect(target.listMediaItems()).toHaveLength(1);
    expect(screen.getByText(/1 video is over 3 minutes/)).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  test('removing asks first', async () => {
    const target = await renderMediaScreens(PHOTO_AND_VOICE);
    await target.openEditor();
    await pressButton('More for Photo 1');

    await pressButton('Remove');

    expect(screen.getByRole('heading', { name: 'Remove this photo?' })).toBeOnTheScreen();
    expect(target.listMediaItems()).toHaveLength(2);
  });

  test('a confirmed removal removes the item', async () => {
    const target = await renderMediaScreens(PHOTO_AND_VOICE);
    await target.openEditor();
    await pressButton('More for Photo 1');
    await pressButton('Remove');

    await pressButton('Remove');

    expect(target.listMediaItems()).toMatchObject([{ kind: 'audio' }]);
  });

  test('the menu moves an item', async () => {
    const target = await renderMediaScreens(PHOTO_AND_VOICE);
    await target.openEditor();
    await pressButton('More for Photo 1');

    await pressButton('Move later');

    expect(target.listMediaItems()).toMatchObject([{ kind: 'audio' }, { kind: 'photo' }]);
  });

  test('an accessibility action moves an item', async () => {
    const target = await renderMediaScreens(PHOTO_AND_VOICE);
    await target.openEditor();
    const tile = screen.getByRole('button', { name: 'Voice note 2' });

    fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'moveEarlier' } });
    await advanceTime(0);

    expect(target.listMediaItems()).toMatchObject([{ kind: 'audio' }, { kind: 'photo' }]);
  });

  test('a move that cannot be stored is undone and reported', async () => {
    const target = await renderMediaScreens(PHOTO_AND_VOICE);
    await target.openEditor();
    await pressButton('More for Photo 1');
    target.services.fileStore.disk.freeByteCount = 0;

    await pressButton('Move later');

    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});
