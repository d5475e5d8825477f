import { waitFor } from '@testing-library/react-native';
import { attachMedia } from '../../../src/data/media/attachMedia';
import type { MediaSource } from '../../../src/data/media/encodeMedia';
import { type MediaKind, removeMediaItem } from '../../../src/domain/media';
import { readMediaFixture, UNREADABLE_BYTES, writeUniqueFile } from '../../fakes/mediaFixtures';
import { createSequentialId } from '../../fixtures/builders';
import {
  buildMediaFields,
  createMediaTarget,
  type MediaTarget,
} from '../../support/createMediaTarget';

const KINDS = ['photo', 'video', 'audio'] as const;

async function createSource(
  { services }: MediaTarget,
  kind: MediaKind,
  bytes = readMediaFixture(kind),
) {
  const path = await writeUniqueFile(services.fileStore, services.fileStore.cacheDirectory, bytes);
  return { kind, path, durationSec: kind === 'photo' ? null : 4 };
}

function attachSource(
  target: MediaTarget,
  source: MediaSource,
  signal = new AbortController().signal,
) {
  return attachMedia(target, source, { signal, onProgress: () => {} });
}

function failNextCommit({ repository }: MediaTarget) {
  jest.spyOn(repository, 'commit').mockRejectedValueOnce(new Error('database or disk is full'));
}

describe.each(KINDS)('attaching %s', (kind) => {
  test('stores a record that describes its file', async () => {
    const target = await createMediaTarget();
    const source = await createSource(target, kind);

    await attachSource(target, source);

    const [fileName] = await target.listMediaFileNames();
    const bytes = readMediaFixture(kind).length;
    expect(target.listMediaItems()).toMatchObject([
      { kind, fileName, bytes, durationSec: source.durationSec },
    ]);
  });

  test('leaves no temporary file', async () => {
    const target = await createMediaTarget();

    await attachSource(target, await createSource(target, kind));

    expect(target.listCachePaths()).toEqual([]);
  });

  test('leaves the source as the only file when the commit fails', async () => {
    const target = await createMediaTarget();
    const source = await createSource(target, kind);
    failNextCommit(target);

    await expect(attachSource(target, source)).rejects.toThrow('disk is full');

    expect([...target.services.fileStore.bytesByPath.keys()]).toEqual([source.path]);
  });

  test('succeeds on a retry after a failed commit', async () => {
    const target = await createMediaTarget();
    const source = await createSource(target, kind);
    failNextCommit(target);
    await attachSource(target, source).catch(() => {});

    await attachSource(target, source);

    expect(target.listMediaItems()).toHaveLength(1);
  });

  test('refuses an empty file', async () => {
    const target = await createMediaTarget();
    const source = await createSource(target, kind, new Uint8Array());

    await expect(attachSource(target, source)).rejects.toMatchObject({ failure: 'unreadable' });
  });
});

test('a photo is resized to a longest side of 2048 px', async () => {
  const target = await createMediaTarget();

  await attachSource(target, await createSource(target, 'photo'));

  expect(target.services.photoEncoder.targetSizes).toEqual([{ width: 1536, height: 2048 }]);
});

test('a video is encoded to 720p', async () => {
  const target = await createMediaTarget();

  await attachSource(target, await createSource(target, 'video'));

  expect(target.services.videoEncoder.requestedMaxSides).toEqual([1280]);
});

test.each(['photo', 'video'] as const)(
  'the original %s, which may carry a location, is never the stored file',
  async (kind) => {
    const target = await createMediaTarget();
    const originalBytes = new Uint8Array([1, 2, 3]);

    await attachSource(target, await createSource(target, kind, originalBytes));

    expect([...target.services.fileStore.bytesByPath.values()]).not.toContainEqual(originalBytes);
  },
);

test('attaching raises the revision', async () => {
  const target = await createMediaTarget({ revision: 3 });

  await attachSource(target, await createSource(target, 'photo'));

  expect(target.getContent()?.procedure.revision).toBe(4);
});

test('attaching to a step that is not stored yet creates it', async () => {
  const target = await createMediaTarget();
  const location = { ...target.location, stepId: createSequentialId(), stepIndex: 1 };

  await attachSource({ ...target, location }, await createSource(target, 'photo'));

  expect(target.getContent()?.steps[1]).toMatchObject({ id: location.stepId, title: '' });
});

test('an eleventh item is refused', async () => {
  const target = await createMediaTarget(buildMediaFields(10));
  const source = await createSource(target, 'photo');

  await expect(attachSource(target, source)).rejects.toMatchObject({ failure: 'stepFull' });
});

test('a file that cannot be decoded is reported as unreadable', async () => {
  const target = await createMediaTarget();
  const source = await createSource(target, 'photo', UNREADABLE_BYTES);

  await expect(attachSource(target, source)).rejects.toMatchObject({ failure: 'unreadable' });
});

test('a photo that would be truncated by a full disk is refused', async () => {
  const target = await createMediaTarget();
  const source = await createSource(target, 'photo');
  target.services.fileStore.disk.freeByteCount = 10_000;

  await expect(attachSource(target, source)).rejects.toMatchObject({ failure: 'storageFull' });
});

test('a cancelled video is reported as cancelled, not as unreadable', async () => {
  const target = await createMediaTarget();
  const { videoEncoder } = target.services;
  videoEncoder.isSlow = true;
  const controller = new AbortController();
  const result = attachSource(target, await createSource(target, 'video'), controller.signal);
  await waitFor(() => expect(videoEncoder.finishJob).not.toBeNull());

  controller.abort();

  await expect(result).rejects.toMatchObject({ failure: 'cancelled' });
});

test('two videos attached at once are encoded one after the other', async () => {
  const target = await createMediaTarget();
  const sources = [await createSource(target, 'video'), await createSource(target, 'video')];

  await Promise.all(sources.map((source) => attachSource(target, source)));

  expect(target.listMediaItems()).toHaveLength(2);
});

test('removing an item deletes its file', async () => {
  const target = await createMediaTarget(buildMediaFields(1));
  const [{ id }] = target.listMediaItems();

  await target.store.editProcedure(target.location.procedureId, (content) =>
    removeMediaItem(content, id),
  );

  expect(await target.listMediaFileNames()).toEqual([]);
});
