import { mergeProgress } from '../../../src/domain/import/mergeProgress';
import { buildContent, buildLearner, buildProgress } from '../../fixtures/builders';

const EARLIER = '2026-03-01T08:00:00.000Z';
const LATER = '2026-03-02T08:00:00.000Z';
const NOW = '2026-03-03T08:00:00.000Z';
const FUTURE = '2030-01-01T08:00:00.000Z';

const content = buildContent();
const sam = buildLearner();
const stepId = content.steps[0].id;

describe.each([
  ['the first is local', (first, second) => [first, second]],
  ['the first is incoming', (first, second) => [second, first]],
])('when %s', (_, orderFields) => {
  function mergeFields(firstFields, secondFields) {
    const [local, incoming] = orderFields(firstFields, secondFields).map((fields) =>
      buildProgress(sam, content, fields),
    );
    return mergeProgress(local, incoming, NOW);
  }

  test('the revision and the notes follow the later learnedAt', () => {
    const later = {
      learnedAt: LATER,
      procedureRevision: 1,
      noteTextByStepId: { [stepId]: 'Later' },
    };

    expect(mergeFields(later, { learnedAt: EARLIER, procedureRevision: 2 })).toMatchObject(later);
  });

  test('the score follows the later completedAt, even a lower one', () => {
    const later = { completedAt: LATER, lastScore: 1, lastTotal: 3 };

    expect(mergeFields(later, { completedAt: EARLIER, lastScore: 2, lastTotal: 2 })).toMatchObject(
      later,
    );
  });

  test('Completed is not demoted by a later Learned', () => {
    const completed = {
      status: 'completed',
      learnedAt: EARLIER,
      completedAt: EARLIER,
      lastScore: 2,
    };

    expect(mergeFields(completed, { learnedAt: LATER })).toMatchObject({
      ...completed,
      learnedAt: LATER,
    });
  });

  test('a time in the future loses to one that is not', () => {
    const past = { learnedAt: EARLIER, completedAt: EARLIER };

    expect(mergeFields(past, { learnedAt: FUTURE, completedAt: FUTURE })).toMatchObject(past);
  });
});
