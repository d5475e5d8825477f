import { randomUUID } from 'node:crypto';
import type { ShopStore } from '../../src/data/ShopStore';
import { getContent } from '../../src/domain/shopState';
import { copyTemplate, type Template } from '../../src/domain/templates';
import { buildCategory } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const template: Template = {
  key: 'bakery.mixDough',
  title: 'Mix dough',
  description: 'For every batch.',
  labels: ['dough'],
  steps: [
    { title: 'Weigh', body: 'Weigh everything.', note: '' },
    { title: 'Mix', body: 'Start slowly.', note: 'Switch off first.\nThe hook can break a hand.' },
  ],
  questions: [{ text: 'How do you start?', options: ['Fast', 'Slowly'], correctIndex: 1 }],
};

async function storeCopy(store: ShopStore) {
  const copy = { template, procedureId: randomUUID(), categoryName: 'Bakery' };
  await store.commit((state, context) => copyTemplate(state, copy, context));
  return getContent(store.getState(), copy.procedureId);
}

test('a copy holds the text, notes and quiz of its template exactly', async () => {
  const { store } = await createTestStore();

  expect(await storeCopy(store)).toMatchObject({
    procedure: { title: 'Mix dough', labels: ['dough'], templateKey: template.key, revision: 1 },
    steps: [
      { index: 0, body: 'Weigh everything.', highlighted: false },
      { index: 1, highlighted: true, highlightNote: template.steps[1]!.note },
    ],
    quizQuestions: template.questions,
  });
});

test('a copy goes into a new category named after the shop type', async () => {
  const { store } = await createTestStore();

  const { procedure } = await storeCopy(store);

  expect(store.getState().categories).toMatchObject([{ id: procedure.categoryId, name: 'Bakery' }]);
});

test('a copy reuses a category whose name differs only by letter case', async () => {
  const category = buildCategory({ name: 'BAKERY' });
  const { store } = await createTestStore({ categories: [category] });

  const { procedure } = await storeCopy(store);

  expect(procedure.categoryId).toBe(category.id);
  expect(store.getState().categories).toEqual([category]);
});

test('a copy and its category are one write', async () => {
  const { store, fileStore } = await createTestStore();
  const previousWriteCount = fileStore.disk.writeCount;

  await storeCopy(store);

  expect(fileStore.disk.writeCount).toBe(previousWriteCount + 1);
});

test('editing a copy changes neither the template nor the next copy', async () => {
  const { store } = await createTestStore();
  const firstCopy = await storeCopy(store);
  await store.editProcedure(firstCopy.procedure.id, (content) => ({ ...content, steps: [] }));

  const secondCopy = await storeCopy(store);

  expect(secondCopy.steps.map((step) => step.title)).toEqual(['Weigh', 'Mix']);
});
