import {
  createCategory,
  deleteCategory,
  moveCategory,
  renameCategory,
} from '../../src/domain/categories';
import { listCategoryContents, type ShopState } from '../../src/domain/shopState';
import { buildCategory, buildContent } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const counter = buildCategory({ name: 'Counter' });
const kitchen = buildCategory({ name: 'Kitchen' });
const shop = {
  categories: [counter, kitchen],
  contents: [
    buildContent({ title: 'Open', categoryId: counter.id }),
    buildContent({ title: 'Close', categoryId: counter.id }),
    buildContent({ title: 'Mop' }),
  ],
};

function listNames(state: ShopState) {
  return state.categories.map((category) => category.name);
}

function listUncategorized(state: ShopState) {
  return listCategoryContents(state, null).map((content) => content.procedure);
}

test('a new category goes last', async () => {
  const { store } = await createTestStore(shop);

  await store.commit((state, context) => ({
    put: { categories: [createCategory(state, 'Bar', context)] },
  }));

  expect(listNames(store.getState())).toEqual(['Counter', 'Kitchen', 'Bar']);
});

test('renaming a category trims the name', async () => {
  const { store } = await createTestStore(shop);

  await store.commit((state) => renameCategory(state, counter.id, ' Front '));

  expect(listNames(store.getState())).toEqual(['Front', 'Kitchen']);
});

test('a moved category keeps its position after a relaunch', async () => {
  const { store, relaunch } = await createTestStore(shop);

  await store.commit((state) => moveCategory(state, kitchen.id, 0));

  expect(listNames((await relaunch()).getState())).toEqual(['Kitchen', 'Counter']);
});

test('deleting a category moves its procedures to the end of Uncategorized', async () => {
  const { store } = await createTestStore(shop);

  await store.commit((state) => deleteCategory(state, counter.id));

  expect(listNames(store.getState())).toEqual(['Kitchen']);
  expect(listUncategorized(store.getState())).toMatchObject([
    { title: 'Mop' },
    { title: 'Open', categoryId: null },
    { title: 'Close', categoryId: null },
  ]);
});

test('deleting a category raises no revision', async () => {
  const { store } = await createTestStore(shop);

  await store.commit((state) => deleteCategory(state, counter.id));

  expect(listUncategorized(store.getState()).map(({ revision }) => revision)).toEqual([1, 1, 1]);
});

test('renaming a deleted category does not bring it back', async () => {
  const { store } = await createTestStore(shop);
  await store.commit((state) => deleteCategory(state, counter.id));

  await store.commit((state) => renameCategory(state, counter.id, 'Front'));

  expect(listNames(store.getState())).toEqual(['Kitchen']);
});
