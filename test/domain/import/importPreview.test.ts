import { countOpenQuestions, createImportChoices } from '../../../src/domain/import/importChoices';
import { previewImport } from '../../../src/domain/import/importPreview';
import {
  buildCategory,
  buildContent,
  buildLearner,
  buildRecordSet,
  createSequentialId,
} from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';

const local = buildContent({ steps: [{ mediaItems: [{}, {}] }, {}], quizQuestions: [{}] });
const sam = buildLearner();
const category = buildCategory();

async function previewFixture(fixture) {
  const { store } = await createTestStore({ contents: [local], learners: [sam] });
  return previewImport(store.getState(), buildRecordSet({ categories: [category], ...fixture }));
}

const changeProcedure = (fields) => ({ ...local, procedure: { ...local.procedure, ...fields } });
const changeEach = (listName, getFields) => ({
  ...local,
  [listName]: local[listName].map((record) => ({ ...record, ...getFields(record) })),
});

test.each([
  ['an unknown id', 'new', buildContent()],
  ['the same revision and content', 'unchanged', local],
  [
    'another category and position',
    'unchanged',
    changeProcedure({ categoryId: category.id, sortIndex: 7 }),
  ],
  ['other file names', 'unchanged', changeEach('mediaItems', () => ({ fileName: 'other.jpg' }))],
  ['another revision', 'conflict', changeProcedure({ revision: 2 })],
  ['another title', 'conflict', changeProcedure({ title: 'Open up' })],
  ['another description', 'conflict', changeProcedure({ description: 'Nightly' })],
  ['other labels', 'conflict', changeProcedure({ labels: ['cash'] })],
  ['another step order', 'conflict', changeEach('steps', ({ index }) => ({ index: 1 - index }))],
  ['another step text', 'conflict', changeEach('steps', () => ({ body: 'Count' }))],
  ['another hidden note', 'conflict', changeEach('steps', () => ({ highlightNote: 'Lock up' }))],
  ['another note switch', 'conflict', changeEach('steps', () => ({ highlighted: true }))],
  [
    'another media order',
    'conflict',
    changeEach('mediaItems', ({ sortIndex }) => ({ sortIndex: -sortIndex })),
  ],
  ['other media', 'conflict', changeEach('mediaItems', () => ({ id: createSequentialId() }))],
  ['another right answer', 'conflict', changeEach('quizQuestions', () => ({ correctIndex: 1 }))],
])('a procedure with %s is %s', async (_, expectedStatus, incoming) => {
  const preview = await previewFixture({ contents: [incoming] });

  expect(preview.procedures.map((item) => item.status)).toEqual([expectedStatus]);
});

test('a conflict has no preselected answer', async () => {
  const preview = await previewFixture({ contents: [changeProcedure({ revision: 2 })] });

  expect(countOpenQuestions(preview, createImportChoices(''))).toBe(1);
});

test('an unknown learner with a local name is a possible match', async () => {
  const incoming = buildLearner({ displayName: 'SAM' });

  const preview = await previewFixture({
    learners: [incoming, buildLearner({ displayName: 'Linh' })],
  });

  expect(preview.learnerMatches).toEqual([{ incoming, local: sam }]);
});

test('a known learner prompts nothing', async () => {
  expect((await previewFixture({ learners: [sam] })).learnerMatches).toEqual([]);
});
