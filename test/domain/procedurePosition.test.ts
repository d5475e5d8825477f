import fc from 'fast-check';
import { moveItem } from '../../src/domain/collections';
import { getOrderAfterMove, moveProcedure } from '../../src/domain/procedurePosition';
import { listCategoryContents, listContents } from '../../src/domain/shopState';
import { SORT_INDEX_GAP } from '../../src/domain/sortIndex';
import { buildCategory, buildContent } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const counter = buildCategory({ name: 'Counter' });
const kitchen = buildCategory({ name: 'Kitchen' });

/** Counter holds A, B and C, whose sort indexes are `gap` apart. Kitchen is empty. */
async function createShop(gap = SORT_INDEX_GAP) {
  const contents = ['A', 'B', 'C'].map((title, index) =>
    buildContent({ title, categoryId: counter.id, sortIndex: index * gap }),
  );
  const { store, relaunch } = await createTestStore({ categories: [counter, kitchen], contents });
  const getPosition = (title: string, categoryId: string | null, index: number) => {
    const { procedure } = contents.find((content) => content.procedure.title === title)!;
    return { procedureId: procedure.id, categoryId, index };
  };
  return {
    store,
    relaunch,
    getPosition,
    moveCard: (...target: Parameters<typeof getPosition>) =>
      store.commit((state) => moveProcedure(state, getPosition(...target))),
    listTitles: (categoryId: string | null) =>
      listCategoryContents(store.getState(), categoryId).map(({ procedure }) => procedure.title),
  };
}

test.each([
  ['C', 0, ['C', 'A', 'B']],
  ['A', 1, ['B', 'A', 'C']],
  ['A', Infinity, ['B', 'C', 'A']],
])('moving %s to index %d reorders its category', async (title, index, expectedTitles) => {
  const { moveCard, listTitles } = await createShop();

  await moveCard(title, counter.id, index);

  expect(listTitles(counter.id)).toEqual(expectedTitles);
});

test.each([
  ['an empty category', kitchen.id],
  ['Uncategorized', null],
])('a card moves into %s', async (_description, categoryId) => {
  const { moveCard, listTitles } = await createShop();

  await moveCard('B', categoryId, 0);

  expect([listTitles(counter.id), listTitles(categoryId)]).toEqual([['A', 'C'], ['B']]);
});

test('a move rewrites one record', async () => {
  const { store, getPosition } = await createShop();

  const changes = moveProcedure(store.getState(), getPosition('C', counter.id, 1));

  expect(changes).toEqual({ put: { procedures: [expect.objectContaining({ title: 'C' })] } });
});

test('a move is not an edit', async () => {
  const { store, moveCard } = await createShop();
  const { revision, updatedAt } = listContents(store.getState())[0]!.procedure;

  await moveCard('A', kitchen.id, 0);

  const [movedContent] = listCategoryContents(store.getState(), kitchen.id);
  expect(movedContent?.procedure).toMatchObject({ revision, updatedAt });
});

test('a move to the current position writes nothing', async () => {
  const { store, getPosition } = await createShop();

  expect(moveProcedure(store.getState(), getPosition('B', counter.id, 1))).toEqual({});
});

test.each([1, 0])('a move into a gap of %d renumbers the category', async (gap) => {
  const { store, moveCard } = await createShop(gap);

  await moveCard('C', counter.id, 1);

  expect(listContents(store.getState()).map(({ procedure }) => procedure)).toMatchObject([
    { title: 'A', sortIndex: 0 },
    { title: 'C', sortIndex: SORT_INDEX_GAP },
    { title: 'B', sortIndex: 2 * SORT_INDEX_GAP },
  ]);
});

test('the order shown before a commit is the order that it stores', async () => {
  const { store, getPosition, moveCard } = await createShop();
  const shownOrder = getOrderAfterMove(store.getState(), getPosition('A', kitchen.id, 0));

  await moveCard('A', kitchen.id, 0);

  expect(store.getState().procedureIdsByCategoryId).toEqual(shownOrder);
});

test('any sequence of moves gives the same order as a plain list, also after a relaunch', async () => {
  const indexArbitrary = fc.integer({ min: 0, max: 2 });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(indexArbitrary, indexArbitrary)), async (moves) => {
      const { moveCard, relaunch } = await createShop(2);
      let expectedTitles = ['A', 'B', 'C'];

      for (const [fromIndex, toIndex] of moves) {
        await moveCard(expectedTitles[fromIndex]!, counter.id, toIndex);
        expectedTitles = moveItem(expectedTitles, fromIndex, toIndex);
      }

      const contents = listContents((await relaunch()).getState());
      expect(contents.map(({ procedure }) => procedure.title)).toEqual(expectedTitles);
    }),
    { seed: 1 },
  );
});
