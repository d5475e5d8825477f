import { waitFor } from '@testing-library/react-native';
import { importGalleryFiles } from '../../../src/data/media/importGalleryFiles';
import type { GallerySelection } from '../../fakes/FakeGallery';
import { UNREADABLE_BYTES } from '../../fakes/mediaFixtures';
import {
  buildMediaFields,
  createMediaTarget,
  type MediaTarget,
} from '../../support/createMediaTarget';

const PHOTO = { kind: 'photo' } as const;
const VIDEO = { kind: 'video' } as const;
const LONG_VIDEO = { kind: 'video', durationSec: 181 } as const;
const UNREADABLE_PHOTO = { kind: 'photo', bytes: UNREADABLE_BYTES } as const;

function importSelections(
  target: MediaTarget,
  selections: GallerySelection[],
  { controller = new AbortController(), onProgress = jest.fn() } = {},
) {
  target.services.gallery.selections = selections;
  const pickFiles = () => target.services.gallery.pickFiles(10);
  return importGalleryFiles(target, pickFiles, controller, onProgress);
}

/** Resolves once the import of a photo, a video and a photo has reached the video. */
async function startSlowImport(target: MediaTarget) {
  const controller = new AbortController();
  target.services.videoEncoder.isSlow = true;
  const result = importSelections(target, [PHOTO, VIDEO, PHOTO], { controller });
  await waitFor(() => expect(target.services.videoEncoder.finishJob).not.toBeNull());
  return { controller, result };
}

test('files are attached in the order picked', async () => {
  const target = await createMediaTarget();

  await importSelections(target, [VIDEO, PHOTO, VIDEO]);

  expect(target.listMediaItems().map((item) => item.kind)).toEqual(['video', 'photo', 'video']);
});

test('progress covers the whole import', async () => {
  const onProgress = jest.fn();

  await importSelections(await createMediaTarget(), [PHOTO, VIDEO], { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ fileIndex: 1, fileCount: 2, fraction: 0.7 });
});

test.each([
  ['a video over 3 minutes', LONG_VIDEO, 'tooLong'],
  ['an unreadable file', UNREADABLE_PHOTO, 'unreadable'],
])('%s is skipped and the rest is attached', async (_name, selection, expectedFailure) => {
  const target = await createMediaTarget();

  const { failures } = await importSelections(target, [selection, PHOTO]);

  expect(failures).toEqual([expectedFailure]);
  expect(target.listMediaItems()).toHaveLength(1);
});

test('files beyond the tenth item are skipped', async () => {
  const target = await createMediaTarget(buildMediaFields(9));

  const { failures } = await importSelections(target, [PHOTO, PHOTO, VIDEO]);

  expect(failures).toEqual(['stepFull', 'stepFull']);
  expect(target.listMediaItems()).toHaveLength(10);
});

test('the copies of skipped files are removed', async () => {
  const target = await createMediaTarget(buildMediaFields(9));

  await importSelections(target, [LONG_VIDEO, UNREADABLE_PHOTO, PHOTO, PHOTO]);

  expect(target.listCachePaths()).toEqual([]);
});

test('a full disk stops the import and keeps the remaining files for a retry', async () => {
  const target = await createMediaTarget();
  target.services.fileStore.disk.freeByteCount = 0;

  const { failures, pendingFiles } = await importSelections(target, [PHOTO, VIDEO]);

  expect(failures).toEqual(['storageFull']);
  expect(pendingFiles.map((file) => file.path)).toEqual(target.listCachePaths());
  expect(pendingFiles).toHaveLength(2);
});

test('cancelling keeps what was attached and reports no failure', async () => {
  const target = await createMediaTarget();
  const { controller, result } = await startSlowImport(target);

  controller.abort();

  expect(await result).toEqual({ failures: [], pendingFiles: [] });
  expect(target.listMediaItems()).toHaveLength(1);
});

test('cancelling removes the remaining copies', async () => {
  const target = await createMediaTarget();
  const { controller, result } = await startSlowImport(target);

  controller.abort();
  await result;

  expect(target.listCachePaths()).toEqual([]);
});

test('a step deleted during the import is not created again', async () => {
  const target = await createMediaTarget();
  const { result } = await startSlowImport(target);

  await target.store.editProcedure(target.location.procedureId, (content) => ({
    ...content,
    steps: [],
  }));
  await result;

  expect(target.getContent()?.steps).toEqual([]);
});

test('a procedure deleted during the import is not created again', async () => {
  const target = await createMediaTarget();
  const { result } = await startSlowImport(target);

  await target.store.deleteProcedure(target.location.procedureId);
  await result;

  expect(target.getContent()).toBeUndefined();
});

test('a procedure deleted while the picker copies its files is not created again', async () => {
  const target = await createMediaTarget();
  async function deleteAndPickFiles() {
    await target.store.deleteProcedure(target.location.procedureId);
    return target.services.gallery.pickFiles(10);
  }

  await importGalleryFiles(target, deleteAndPickFiles, new AbortController(), jest.fn());

  expect(target.getContent()).toBeUndefined();
});
