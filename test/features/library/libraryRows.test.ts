import {
  buildLibraryRows,
  buildSearchRows,
  getDropPosition,
  getRowKey,
  type LibraryRow,
} from '../../../src/features/library/viewmodels/libraryRows';
import { buildCategory, buildContent } from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';

const counter = buildCategory({ name: 'Counter' });
const kitchen = buildCategory({ name: 'Kitchen' });
const categories = [counter, kitchen];
const order = new Map([
  [counter.id, ['open', 'close']],
  [null, ['mop']],
]);

test('rows list each category with its cards or a placeholder, and Uncategorized last', () => {
  expect(buildLibraryRows(categories, order, new Set())).toMatchObject([
    { kind: 'header', category: counter, procedureCount: 2 },
    'open',
    'close',
    { kind: 'header', category: kitchen, procedureCount: 0 },
    { kind: 'placeholder', category: kitchen },
    { kind: 'header', category: null, procedureCount: 1 },
    'mop',
  ]);
});

test('a collapsed category keeps only its header and count', () => {
  const rows = buildLibraryRows([counter], order, new Set([counter.id]));

  expect(rows).toMatchObject([{ isCollapsed: true, procedureCount: 2 }, { category: null }, 'mop']);
});

test('every row has its own key', () => {
  const rows = buildLibraryRows(categories, order, new Set());

  expect(new Set(rows.map(getRowKey)).size).toBe(rows.length);
});

test('search rows leave out the categories without a match', async () => {
  const fridge = buildContent({ title: 'Check the fridge', categoryId: kitchen.id });
  const contents = [fridge, buildContent({ categoryId: counter.id })];
  const { store } = await createTestStore({ categories, contents });

  const rows = buildSearchRows(store.getState(), 'fridge');

  expect(rows).toMatchObject([{ category: kitchen, procedureCount: 1 }, fridge.procedure.id]);
});

test.each([
  ['between two cards', 2, counter.id, 1],
  ['above the next header', 3, counter.id, 2],
  ['above a placeholder', 4, kitchen.id, 0],
  ['below a placeholder', 5, kitchen.id, 0],
  ['at the end', 7, null, 1],
])('a card dropped %s joins the category above it', (_description, rowIndex, categoryId, index) => {
  const rows: LibraryRow[] = buildLibraryRows(categories, order, new Set());
  rows.splice(rowIndex, 0, 'dropped');

  expect(getDropPosition(rows, rowIndex)).toEqual({ procedureId: 'dropped', categoryId, index });
});
