import { listRequiredMediaItems } from '../../../src/data/import/importRecords';
import { getMediaDirectory } from '../../../src/data/mediaFiles';
import { createImportChoices } from '../../../src/domain/import/importChoices';
import { buildCategory, buildContent, buildRecordSet, buildRun } from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';
import {
  INCOMING_BYTES,
  listStoredContents,
  mergeFixture,
  readMediaBytes,
  reviseContent,
} from './importSupport';

const counter = buildCategory();
const mine = buildContent({
  categoryId: counter.id,
  steps: [{ mediaItems: [{}] }, { mediaItems: [{}] }],
  quizQuestions: [{}],
});
const theirs = reviseContent(mine, { categoryId: null, sortIndex: 99 });
const localShop = { categories: [counter], contents: [mine], executionRuns: [buildRun(mine)] };

async function mergeIntoLocalShop(incoming, options) {
  const { store } = await createTestStore(localShop);
  await mergeFixture(store, { contents: [incoming] }, options);
  return store;
}

describe('a new procedure', () => {
  test('arrives with its steps and notes exactly as written', async () => {
    const { store } = await createTestStore();

    await mergeFixture(store, { contents: [theirs] });

    expect(listStoredContents(store)[0].steps).toEqual(theirs.steps);
  });

  test('gets its files under names that this phone generates', async () => {
    const { store } = await createTestStore();

    await mergeFixture(store, { contents: [theirs] });

    const [mediaItem] = listStoredContents(store)[0].mediaItems;
    expect(mediaItem.fileName).not.toBe(theirs.mediaItems[0].fileName);
    expect(readMediaBytes(store, mediaItem)).toEqual(INCOMING_BYTES);
  });

  test('is left out when unticked, and so is its category', async () => {
    const { store } = await createTestStore();
    const recordsBefore = await store.readAllRecords();

    await mergeFixture(store, localShop, { skippedProcedureIds: new Set([mine.procedure.id]) });

    expect(await store.readAllRecords()).toEqual(recordsBefore);
  });

  test('is refused if it reuses the id of a step in another procedure', async () => {
    const incoming = buildContent({ steps: [{ id: mine.steps[0].id }] });

    await expect(mergeIntoLocalShop(incoming)).rejects.toMatchObject({ reason: 'damaged' });
  });
});

describe('categories', () => {
  async function mergeCategory(category) {
    const { store } = await createTestStore({ categories: [counter] });
    await mergeFixture(store, {
      categories: [category],
      contents: [buildContent({ categoryId: category.id })],
    });
    const { categories } = store.getState();
    return {
      names: categories.map(({ name }) => name),
      categoryId: listStoredContents(store)[0].procedure.categoryId,
    };
  }

  test('match by id first', async () => {
    expect(await mergeCategory({ ...counter, name: 'Till' })).toEqual({
      names: ['Counter'],
      categoryId: counter.id,
    });
  });

  test('match by name next', async () => {
    expect(await mergeCategory(buildCategory({ name: 'COUNTER' }))).toEqual({
      names: ['Counter'],
      categoryId: counter.id,
    });
  });

  test('are created otherwise', async () => {
    const kitchen = buildCategory({ name: 'Kitchen', sortIndex: 0 });

    expect(await mergeCategory(kitchen)).toEqual({
      names: ['Counter', 'Kitchen'],
      categoryId: kitchen.id,
    });
  });
});

test('Keep mine changes nothing', async () => {
  expect(listStoredContents(await mergeIntoLocalShop(theirs, { resolution: 'keepMine' }))).toEqual([
    mine,
  ]);
});

describe('Take theirs', () => {
  test('updates in place, keeping the ids, the category and the position', async () => {
    const store = await mergeIntoLocalShop(theirs, { resolution: 'takeTheirs' });

    expect(listStoredContents(store)).toEqual([
      { ...theirs, procedure: { ...mine.procedure, revision: 2 } },
    ]);
  });

  test('keeps the runs', async () => {
    const store = await mergeIntoLocalShop(theirs, { resolution: 'takeTheirs' });

    expect((await store.readAllRecords()).executionRuns).toEqual(localShop.executionRuns);
  });

  test('without media removes only the files of steps that are gone', async () => {
    const shortened = {
      ...theirs,
      steps: theirs.steps.slice(0, 1),
      mediaItems: theirs.mediaItems.slice(0, 1),
    };

    const { fileStore } = await mergeIntoLocalShop(shortened, {
      resolution: 'takeTheirs',
      includesMedia: false,
    });

    expect(await fileStore.listFileNames(getMediaDirectory(fileStore))).toEqual([
      mine.mediaItems[0].fileName,
    ]);
  });
});

describe('Keep both', () => {
  async function keepBoth(incoming = theirs, options = {}) {
    const store = await mergeIntoLocalShop(incoming, { resolution: 'keepBoth', ...options });
    const [original, copy] = listStoredContents(store);
    return { store, original, copy };
  }

  test('leaves mine untouched', async () => {
    expect((await keepBoth()).original).toEqual(mine);
  });

  test('gives the copy new ids', async () => {
    const { copy } = await keepBoth();

    const listIds = (content) =>
      [content.procedure, ...content.steps, ...content.mediaItems, ...content.quizQuestions].map(
        ({ id }) => id,
      );
    expect(new Set([...listIds(mine), ...listIds(copy)]).size).toBe(2 * listIds(mine).length);
  });

  test('gives the copy files that outlive mine, even from a share without media', async () => {
    const { store, copy } = await keepBoth(theirs, { includesMedia: false });
    const expectedBytes = readMediaBytes(store, mine.mediaItems[0]);

    await store.deleteProcedure(mine.procedure.id);

    expect(
      readMediaBytes(
        store,
        copy.mediaItems.find((item) => item.stepId === copy.steps[0].id),
      ),
    ).toEqual(expectedBytes);
  });

  test('shortens the title to fit its suffix', async () => {
    const { copy } = await keepBoth(reviseContent(theirs, { title: '🧋'.repeat(80) }));

    expect(copy.procedure.title).toBe(`${'🧋'.repeat(73)} (copy)`);
  });
});

describe('media', () => {
  test('a share without media counts the missing files', async () => {
    const { store } = await createTestStore();

    const summary = await mergeFixture(store, localShop, { includesMedia: false });

    expect(summary.missingFileCount).toBe(2);
  });

  test('a later share with media fills in the missing files at the same revision', async () => {
    const { store } = await createTestStore();
    await mergeFixture(store, localShop, { includesMedia: false });

    await mergeFixture(store, localShop);

    const [{ procedure, mediaItems }] = listStoredContents(store);
    expect(mediaItems.map((item) => readMediaBytes(store, item))).toEqual([
      INCOMING_BYTES,
      INCOMING_BYTES,
    ]);
    expect(procedure.revision).toBe(mine.procedure.revision);
  });

  test('only the files that the phone lacks are required', async () => {
    const { store, fileStore } = await createTestStore(localShop);
    await fileStore.remove(`${getMediaDirectory(fileStore)}/${mine.mediaItems[1].fileName}`);

    const requiredItems = await listRequiredMediaItems(
      store,
      buildRecordSet(localShop),
      createImportChoices(''),
    );

    expect(requiredItems).toEqual([mine.mediaItems[1]]);
  });
});
