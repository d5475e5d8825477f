import { isReviewNeeded } from '../../../src/domain/progress';
import { findProgress, getContent } from '../../../src/domain/shopState';
import {
  buildAttempt,
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
} from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';
import { mergeFixture, reviseContent } from './importSupport';

const mine = buildContent({ revision: 3 });
const procedureId = mine.procedure.id;
const sam = buildLearner();

function isReviewShown(store) {
  const state = store.getState();
  return isReviewNeeded(
    getContent(state, procedureId).procedure,
    findProgress(state, sam.id, procedureId),
  );
}

const buildTrainedShop = (content, learner = sam) => ({
  contents: [content],
  learners: [learner],
  progress: [buildProgress(learner, content)],
});

describe.each([2, 3, 4])('against other content at revision %i', (revision) => {
  const theirs = reviseContent(mine, { revision });

  test.each([
    ['keepMine', true],
    ['keepBoth', true],
    ['takeTheirs', false],
  ])('their progress merges on %s, and needs review: %s', async (resolution, expectedReview) => {
    const { store } = await createTestStore({ contents: [mine] });

    await mergeFixture(store, buildTrainedShop(theirs), { resolution });

    expect(findProgress(store.getState(), sam.id, procedureId).status).toBe('learned');
    expect(isReviewShown(store)).toBe(expectedReview);
  });

  test('my progress survives Take theirs and needs review', async () => {
    const { store } = await createTestStore(buildTrainedShop(mine));

    await mergeFixture(store, { contents: [theirs] }, { resolution: 'takeTheirs' });

    expect(isReviewShown(store)).toBe(true);
  });
});

test('progress on the same content at another revision needs no review', async () => {
  const { store } = await createTestStore({ contents: [mine] });
  const theirs = { ...mine, procedure: { ...mine.procedure, revision: 1 } };

  await mergeFixture(store, buildTrainedShop(theirs), { resolution: 'keepMine' });

  expect(isReviewShown(store)).toBe(false);
});

test('attempts and runs are united by id', async () => {
  const [sharedAttempt, newAttempt] = [buildAttempt(sam, mine), buildAttempt(sam, mine)];
  const [sharedRun, newRun] = [buildRun(mine), buildRun(mine)];
  const shop = buildTrainedShop(mine);
  const { store } = await createTestStore({
    ...shop,
    quizAttempts: [sharedAttempt],
    executionRuns: [sharedRun],
  });

  await mergeFixture(store, {
    ...shop,
    quizAttempts: [sharedAttempt, newAttempt],
    executionRuns: [sharedRun, newRun],
  });

  expect(await store.readAllRecords()).toMatchObject({
    quizAttempts: [sharedAttempt, newAttempt],
    executionRuns: [sharedRun, newRun],
  });
});

describe('"Same person?"', () => {
  const otherSam = buildLearner({ displayName: 'sam' });

  async function answerSamePerson(isSamePerson) {
    const { store } = await createTestStore({ contents: [mine], learners: [sam] });
    const shop = {
      ...buildTrainedShop(mine, otherSam),
      quizAttempts: [buildAttempt(otherSam, mine)],
    };
    await mergeFixture(store, shop, {
      isSamePersonByLearnerId: new Map([[otherSam.id, isSamePerson]]),
    });
    return store.readAllRecords();
  }

  test('yes gives their progress and attempts to the local learner', async () => {
    expect(await answerSamePerson(true)).toMatchObject({
      learners: [sam],
      progress: [{ learnerId: sam.id }],
      quizAttempts: [{ learnerId: sam.id }],
    });
  });

  test('no adds a learner whose name tells them apart', async () => {
    expect(await answerSamePerson(false)).toMatchObject({
      learners: [sam, { id: otherSam.id, displayName: 'sam (2)' }],
      progress: [{ learnerId: otherSam.id }],
    });
  });
});
