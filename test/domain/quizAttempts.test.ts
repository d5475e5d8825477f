import { countCorrectAnswers, recordQuizAttempt } from '../../src/domain/quizAttempts';
import {
  buildContent,
  buildLearner,
  buildProgress,
  createSequentialId,
  type ShopFixture,
} from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const TAKEN_AT = '2026-02-01T12:00:00.000Z';
const learner = buildLearner();
const content = buildContent({ revision: 2, quizQuestions: [{}, {}] });
const learnedFixture = {
  contents: [content],
  learners: [learner],
  progress: [buildProgress(learner, content, { procedureRevision: 1 })],
};

async function submitAnswers(answers: number[], fixture: ShopFixture = learnedFixture) {
  const { store } = await createTestStore(fixture);
  const submission = {
    id: createSequentialId(),
    learnerId: learner.id,
    answers,
    takenAt: TAKEN_AT,
  };
  await store.commit((state) => recordQuizAttempt(state, content, submission));
  return store;
}

test('an incomplete question is left out of the score', () => {
  const quiz = buildContent({ quizQuestions: [{ correctIndex: null }, { correctIndex: 1 }] });

  expect(countCorrectAnswers(quiz, [1])).toBe(1);
});

test.each([
  { answers: [0, 0], score: 2 },
  { answers: [0, 1], score: 1 },
  { answers: [1, 1], score: 0 },
])('a score of $score completes the procedure', async ({ answers, score }) => {
  const store = await submitAnswers(answers);

  expect((await store.readAllRecords()).progress).toMatchObject([
    { status: 'completed', completedAt: TAKEN_AT, lastScore: score, lastTotal: 2 },
  ]);
});

test('submitting stores the attempt with its answers', async () => {
  const store = await submitAnswers([0, 1]);

  expect((await store.readAllRecords()).quizAttempts).toMatchObject([
    { learnerId: learner.id, answers: [0, 1], score: 1, takenAt: TAKEN_AT },
  ]);
});

test('the quiz leaves the learned revision as it was', async () => {
  const store = await submitAnswers([0, 0]);

  expect((await store.readAllRecords()).progress).toMatchObject([{ procedureRevision: 1 }]);
});

test('the quiz also records the training if that could not be stored', async () => {
  const store = await submitAnswers([0, 0], { ...learnedFixture, progress: [] });

  expect((await store.readAllRecords()).progress).toMatchObject([
    { status: 'completed', learnedAt: TAKEN_AT, procedureRevision: 2 },
  ]);
});

test('an old attempt is not rescored when the right answer changes', async () => {
  const store = await submitAnswers([0, 0]);

  await store.editProcedure(content.procedure.id, (stored) => ({
    ...stored,
    quizQuestions: stored.quizQuestions.map((question) => ({ ...question, correctIndex: 1 })),
  }));

  expect(await store.readAllRecords()).toMatchObject({
    quizAttempts: [{ score: 2 }],
    progress: [{ lastScore: 2 }],
  });
});

test.each([
  ['procedure', { learners: [learner] }],
  ['learner', { contents: [content] }],
])('nothing is stored for a deleted %s', async (_, fixture) => {
  const store = await submitAnswers([0, 0], fixture);

  expect(await store.readAllRecords()).toMatchObject({ quizAttempts: [], progress: [] });
});
