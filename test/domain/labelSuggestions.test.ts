import { listLabelSuggestions } from '../../src/domain/labelSuggestions';
import { buildContent } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

async function createStateWithLabels(...labelLists: string[][]) {
  const contents = labelLists.map((labels) => buildContent({ labels }));
  return (await createTestStore({ contents })).store.getState();
}

test('the most used label is suggested first', async () => {
  const state = await createStateWithLabels(['cash', 'hygiene'], ['hygiene']);

  expect(listLabelSuggestions(state, [])).toEqual(['hygiene', 'cash']);
});

test('labels that differ only by letter case are suggested once', async () => {
  const state = await createStateWithLabels(['Cash'], ['cash']);

  expect(listLabelSuggestions(state, [])).toEqual(['Cash']);
});

test('a label that the procedure has is not suggested', async () => {
  const state = await createStateWithLabels(['cash', 'hygiene']);

  expect(listLabelSuggestions(state, ['CASH'])).toEqual(['hygiene']);
});

test('at most eight labels are suggested', async () => {
  const state = await createStateWithLabels([...'abcdefghij']);

  expect(listLabelSuggestions(state, [])).toHaveLength(8);
});
