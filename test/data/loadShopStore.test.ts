import { randomUUID } from 'node:crypto';
import { loadShopStore } from '../../src/data/loadShopStore';
import { getMediaDirectory, getMediaPath, getTemporaryDirectory } from '../../src/data/mediaFiles';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { InMemoryRepository } from '../fakes/InMemoryRepository';
import { buildContent, buildRun } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const content = buildContent({ steps: [{ mediaItems: [{}] }] });
const bytes = new Uint8Array(3);
const startedAt = '2026-03-01T08:00:00.000Z';

test.each([
  ['its last Confirm', '2026-03-01T08:05:00.000Z'],
  ['its start if nothing was confirmed', null],
])('a run still running becomes abandoned, ended at %s', async (_, lastConfirmedAt) => {
  const run = buildRun(content, { state: 'running', startedAt, endedAt: null, lastConfirmedAt });
  const { relaunch, repository } = await createTestStore({
    contents: [content],
    executionRuns: [run],
  });

  await relaunch();

  expect(await repository.listRecords('executionRuns')).toEqual([
    { ...run, state: 'abandoned', endedAt: lastConfirmedAt ?? startedAt },
  ]);
});

test('runs and attempts are not loaded', async () => {
  const { relaunch, repository } = await createTestStore();
  const listRecords = jest.spyOn(repository, 'listRecords');

  await relaunch();

  expect(listRecords.mock.calls.flat().filter((name) => /Runs|Attempts/.test(name))).toEqual([]);
});

test('the device id is the same after a relaunch', async () => {
  const { store, relaunch } = await createTestStore();

  expect((await relaunch()).getState().settings.deviceId).toBe(store.getState().settings.deviceId);
});

test('staging leftovers are removed', async () => {
  const { relaunch, fileStore } = await createTestStore();
  await fileStore.setFile(`${getTemporaryDirectory(fileStore)}/import-1/file`, bytes);

  await relaunch();

  expect(await fileStore.listFileNames(getTemporaryDirectory(fileStore))).toEqual([]);
});

test('a media file that no record refers to is removed', async () => {
  const { relaunch, fileStore } = await createTestStore({ contents: [content] });
  await fileStore.setFile(getMediaPath(fileStore, 'orphan.jpg'), bytes);

  await relaunch();

  expect(await fileStore.listFileNames(getMediaDirectory(fileStore))).toEqual([
    content.mediaItems[0].fileName,
  ]);
});

test('no media file is removed beside a newly created database', async () => {
  const fileStore = new FakeFileStore();
  await fileStore.setFile(getMediaPath(fileStore, 'orphan.jpg'), bytes);

  await loadShopStore({ repository: new InMemoryRepository(), fileStore, createId: randomUUID });

  expect(await fileStore.listFileNames(getMediaDirectory(fileStore))).toEqual(['orphan.jpg']);
});

test('an existing shop opens on a full disk', async () => {
  const executionRuns = [buildRun(content, { state: 'running' })];
  const { relaunch, fileStore } = await createTestStore({ contents: [content], executionRuns });
  fileStore.disk.freeByteCount = 0;

  const store = await relaunch();

  expect([...store.getState().contentByProcedureId.values()]).toEqual([content]);
});
