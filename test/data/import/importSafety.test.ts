import fc from 'fast-check';
import { getMediaDirectory, getTemporaryDirectory } from '../../../src/data/mediaFiles';
import { createDefaultSettings } from '../../../src/domain/settings';
import {
  buildAttempt,
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
  createSequentialId,
} from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';
import {
  listStoredContents,
  mergeFixture,
  readMediaBytes,
  replaceWithFixture,
  reviseContent,
} from './importSupport';

const sam = buildLearner();
const linh = buildLearner({ displayName: 'Linh' });
const mine = buildContent({ revision: 3, steps: [{ mediaItems: [{}] }, { mediaItems: [{}] }] });
const localShop = { contents: [mine], currentLearner: sam, progress: [buildProgress(sam, mine)] };

const added = buildContent({ title: 'Load the oven', steps: [{ mediaItems: [{}] }] });
const revised = reviseContent(mine);
const replacementItem = { ...mine.mediaItems[1], id: createSequentialId() };
const incomingShop = {
  contents: [{ ...revised, mediaItems: [mine.mediaItems[0], replacementItem] }, added],
  learners: [linh],
  progress: [buildProgress(linh, added)],
  settings: [
    {
      ...createDefaultSettings(createSequentialId()),
      deviceName: 'Other',
      language: 'vi',
      currentLearnerId: linh.id,
    },
  ],
};

/** What the user can see. Generated ids and file names differ between two equal imports. */
async function describeShop(store) {
  const { fileStore } = store;
  const { learners, progress } = await store.readAllRecords();
  return {
    learners,
    progress,
    procedures: listStoredContents(store).map(({ procedure, steps, mediaItems }) => ({
      title: procedure.title,
      notes: steps.map((step) => step.highlightNote),
      files: mediaItems.map((item) => String(readMediaBytes(store, item))).sort(),
    })),
    mediaFileCount: (await fileStore.listFileNames(getMediaDirectory(fileStore))).length,
    temporaryFileNames: await fileStore.listFileNames(getTemporaryDirectory(fileStore)),
  };
}

describe.each([
  ['Take theirs', (store) => mergeFixture(store, incomingShop, { resolution: 'takeTheirs' })],
  ['Keep both', (store) => mergeFixture(store, incomingShop, { resolution: 'keepBoth' })],
  ['Replace all', (store) => replaceWithFixture(store, incomingShop)],
])('%s', (_, runImport) => {
  test.each([
    ['one write fails', (writeIndex, failingIndex) => writeIndex === failingIndex],
    ['the app dies at a write', (writeIndex, failingIndex) => writeIndex >= failingIndex],
  ])('leaves the old data or the new, whole, when %s', async (__, shouldFail) => {
    const reference = await createTestStore(localShop);
    const oldShop = await describeShop(reference.store);
    const firstIndex = reference.fileStore.disk.writeCount;
    await runImport(reference.store);
    const endIndex = reference.fileStore.disk.writeCount;
    const newShop = await describeShop(reference.store);
    expect(endIndex - firstIndex).toBeGreaterThan(5);

    for (let failingIndex = firstIndex; failingIndex < endIndex; failingIndex++) {
      const { store, fileStore, relaunch } = await createTestStore(localShop);
      fileStore.disk.shouldFailWrite = (writeIndex) => shouldFail(writeIndex, failingIndex);
      const [{ status }] = await Promise.allSettled([runImport(store)]);
      fileStore.disk.shouldFailWrite = () => false;

      expect(await describeShop(await relaunch())).toEqual(
        status === 'fulfilled' ? newShop : oldShop,
      );
    }
  });
});

test('Merge keeps every setting of the phone', async () => {
  const { store } = await createTestStore(localShop);
  const expectedSettings = store.getState().settings;

  await mergeFixture(store, incomingShop, { resolution: 'takeTheirs' });

  expect(store.getState().settings).toEqual(expectedSettings);
});

test('Replace all keeps the id, name and language of the phone and takes the current learner', async () => {
  const { store } = await createTestStore(localShop);
  const { deviceId, deviceName, language } = store.getState().settings;

  await replaceWithFixture(store, incomingShop);

  expect(store.getState().settings).toMatchObject({
    deviceId,
    deviceName,
    language,
    currentLearnerId: linh.id,
  });
});

test('importing twice with the same answers equals importing once', async () => {
  const timeArbitrary = fc.constantFrom(
    '2026-01-01T08:00:00.000Z',
    '2026-02-01T08:00:00.000Z',
    '2099-01-01T08:00:00.000Z',
  );
  const progressArbitrary = fc.record({
    status: fc.constantFrom('learned', 'completed'),
    learnedAt: timeArbitrary,
    completedAt: fc.option(timeArbitrary),
    lastScore: fc.nat(3),
    procedureRevision: fc.nat(3),
  });
  const caseArbitrary = fc.record({
    revision: fc.integer({ min: 1, max: 5 }),
    base: fc.constantFrom(mine, revised),
    learner: fc.constantFrom(sam, linh, buildLearner()),
    categoryName: fc.constantFrom('counter', 'Kitchen'),
    localProgress: progressArbitrary,
    incomingProgress: progressArbitrary,
    resolution: fc.constantFrom('keepMine', 'takeTheirs'),
    isSamePerson: fc.boolean(),
    includesMedia: fc.boolean(),
  });

  const property = fc.asyncProperty(caseArbitrary, async (input) => {
    const { learner, resolution, includesMedia } = input;
    const category = buildCategory({ name: input.categoryName });
    const theirs = { ...input.base, procedure: { ...mine.procedure, revision: input.revision } };
    const shop = {
      categories: [category],
      contents: [theirs, { ...added, procedure: { ...added.procedure, categoryId: category.id } }],
      learners: [learner],
      progress: [buildProgress(learner, theirs, input.incomingProgress)],
      quizAttempts: [buildAttempt(learner, theirs)],
      executionRuns: [buildRun(added, { learnerId: learner.id })],
    };
    const options = {
      resolution,
      includesMedia,
      isSamePersonByLearnerId: new Map([[learner.id, input.isSamePerson]]),
    };
    const progress = [buildProgress(sam, mine, input.localProgress)];
    const { store, fileStore } = await createTestStore({
      ...localShop,
      categories: [buildCategory()],
      progress,
    });
    await mergeFixture(store, shop, options);
    const expectedStorage = [await store.readAllRecords(), new Map(fileStore.bytesByPath)];

    await mergeFixture(store, shop, options);

    expect([await store.readAllRecords(), fileStore.bytesByPath]).toEqual(expectedStorage);
  });

  await fc.assert(property, { seed: 5, numRuns: 300 });
});

test('a merge that would store a record outside its schema changes nothing', async () => {
  const { store } = await createTestStore(localShop);
  const expectedShop = await describeShop(store);
  const options = { resolution: 'keepBoth', copyTitleSuffix: 'x'.repeat(81) };

  await expect(mergeFixture(store, incomingShop, options)).rejects.toThrow('maxLength');

  expect(await describeShop(store)).toEqual(expectedShop);
});
