import {
  finishTraining,
  getTrainingStatus,
  isReviewNeeded,
  recordTraining,
} from '../../src/domain/progress';
import { buildContent, buildLearner, buildProgress } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const FINISHED_AT = '2026-02-01T12:00:00.000Z';
const learner = buildLearner();
const content = buildContent({ revision: 3, steps: [{}, { highlightNote: 'Lock the door.' }] });

test('a procedure without progress is not started', () => {
  expect(getTrainingStatus(undefined)).toBe('not_started');
});

test('finishing training sets the status to learned, with its date', () => {
  const progress = finishTraining(undefined, learner.id, content, FINISHED_AT);

  expect(progress).toMatchObject({ status: 'learned', learnedAt: FINISHED_AT, completedAt: null });
});

test('finishing again without a quiz never goes beyond learned', () => {
  const previous = buildProgress(learner, content);

  expect(finishTraining(previous, learner.id, content, FINISHED_AT).status).toBe('learned');
});

test('finishing training keeps a completed status and its score', () => {
  const completion = { status: 'completed', lastScore: 1, lastTotal: 2 } as const;
  const previous = buildProgress(learner, content, completion);

  expect(finishTraining(previous, learner.id, content, FINISHED_AT)).toMatchObject(completion);
});

test('finishing training records the notes as they stand', () => {
  const progress = finishTraining(undefined, learner.id, content, FINISHED_AT);

  expect(progress.noteTextByStepId).toEqual({ [content.steps[1]!.id]: 'Lock the door.' });
});

test.each([
  { procedureRevision: 2, expected: true },
  { procedureRevision: 3, expected: false },
])(
  'review of revision 3 after learning revision $procedureRevision is needed: $expected',
  ({ procedureRevision, expected }) => {
    const progress = buildProgress(learner, content, { procedureRevision });

    expect(isReviewNeeded(content.procedure, progress)).toBe(expected);
  },
);

test('a procedure that was never learned needs no review', () => {
  expect(isReviewNeeded(content.procedure, undefined)).toBe(false);
});

test('finishing again clears the need for review', () => {
  const previous = buildProgress(learner, content, { procedureRevision: 1 });

  const progress = finishTraining(previous, learner.id, content, FINISHED_AT);

  expect(isReviewNeeded(content.procedure, progress)).toBe(false);
});

test.each([
  ['procedure', { learners: [learner] }],
  ['learner', { contents: [content] }],
])('no progress is recorded for a deleted %s', async (_, fixture) => {
  const { store } = await createTestStore(fixture);

  expect(recordTraining(store.getState(), learner.id, content, FINISHED_AT)).toEqual({});
});
