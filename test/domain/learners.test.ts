import {
  createLearner,
  listGridRows,
  listTrainableProcedures,
  listTrainedLearners,
  renameLearner,
  summarizeProgress,
} from '../../src/domain/learners';
import {
  buildContent,
  buildLearner,
  buildProgress,
  buildRuleContext,
  type ShopFixture,
} from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const sam = buildLearner({ displayName: 'Sam' });
const linh = buildLearner({ displayName: 'Linh' });

async function createState(fixture: ShopFixture) {
  const { store } = await createTestStore({ learners: [sam, linh], ...fixture });
  return store.getState();
}

/** Sam has not started the first procedure, learned the second and completed the third. */
function createMixedState() {
  const contents = ['First', 'Second', 'Third'].map((title) =>
    buildContent({ title, revision: 2 }),
  );
  const progress = [
    buildProgress(sam, contents[1], { procedureRevision: 1 }),
    buildProgress(sam, contents[2], { status: 'completed' }),
    buildProgress(linh, contents[0]),
  ];
  return createState({ contents, progress });
}

test('a new learner’s name is trimmed', () => {
  expect(createLearner('  Sam ', buildRuleContext()).displayName).toBe('Sam');
});

test('renaming changes only the name', () => {
  expect(renameLearner(sam, ' Samuel ').put.learners).toEqual([{ ...sam, displayName: 'Samuel' }]);
});

test('drafts are not trainable', async () => {
  const content = buildContent();
  const state = await createState({
    contents: [buildContent({ title: '' }), content, buildContent({ steps: [] })],
  });

  expect(listTrainableProcedures(state)).toEqual([content.procedure]);
});

test('the grid lists completed, then learned, then not started procedures', async () => {
  const state = await createMixedState();

  const rows = listGridRows(state, sam.id, listTrainableProcedures(state));

  expect(rows.map((row) => row.procedure.title)).toEqual(['Third', 'Second', 'First']);
});

test('the summary counts each status of that learner alone', async () => {
  const state = await createMixedState();

  const { countByStatus } = summarizeProgress(state, sam.id, listTrainableProcedures(state));

  expect(countByStatus).toEqual({ completed: 1, learned: 1, not_started: 1 });
});

test('the summary counts the procedures edited since they were learned', async () => {
  const state = await createMixedState();

  const { reviewCount } = summarizeProgress(state, sam.id, listTrainableProcedures(state));

  expect(reviewCount).toBe(1);
});

test('a learner whose status is not started has not learned the procedure', async () => {
  const content = buildContent();
  const progress = [
    buildProgress(sam, content),
    buildProgress(linh, content, { status: 'not_started' }),
  ];
  const state = await createState({ contents: [content], progress });

  const trainedLearners = listTrainedLearners(state, content.procedure.id);

  expect(trainedLearners.map((entry) => entry.learner)).toEqual([sam]);
});
