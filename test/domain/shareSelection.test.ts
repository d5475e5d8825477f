import { selectSharedRecords, type ShareSelection } from '../../src/domain/shareSelection';
import {
  buildAttempt,
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
} from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const [counter, kitchen] = [buildCategory(), buildCategory({ name: 'Kitchen' })];
const register = buildContent({ categoryId: counter.id, steps: [{ mediaItems: [{}] }] });
const fridge = buildContent({ categoryId: kitchen.id, quizQuestions: [{}] });
const draft = buildContent({ steps: [] });
const [sam, linh] = [buildLearner(), buildLearner({ displayName: 'Linh' })];
const pairs = [
  [sam, register],
  [sam, fridge],
  [linh, register],
] as const;
const progress = pairs.map(([learner, content]) => buildProgress(learner, content));
const attempts = pairs.map(([learner, content]) => buildAttempt(learner, content));

async function selectRecords(fields: Partial<ShareSelection> = {}) {
  const { store } = await createTestStore({
    categories: [counter, kitchen],
    contents: [register, fridge, draft],
    learners: [sam, linh],
    progress,
  });
  return selectSharedRecords(store.getState(), attempts, {
    procedureIds: new Set([register.procedure.id]),
    isMediaIncluded: true,
    learnerIds: new Set(),
    ...fields,
  });
}

test('a share holds only the chosen procedures, their children and their categories', async () => {
  expect(await selectRecords()).toEqual({
    categories: [counter],
    procedures: [register.procedure],
    steps: register.steps,
    mediaItems: register.mediaItems,
    quizQuestions: [],
    learners: [],
    progress: [],
    quizAttempts: [],
  });
});

test('a draft is never shared', async () => {
  const records = await selectRecords({ procedureIds: new Set([draft.procedure.id]) });

  expect(records.procedures).toEqual([]);
});

test('a share without media still lists the media items', async () => {
  const records = await selectRecords({ isMediaIncluded: false });

  expect(records.mediaItems).toEqual(register.mediaItems);
});

test('progress is shared for the chosen learners on the chosen procedures only', async () => {
  const records = await selectRecords({ learnerIds: new Set([sam.id]) });

  expect(records).toMatchObject({
    learners: [sam],
    progress: [progress[0]],
    quizAttempts: [attempts[0]],
  });
});
