import {
  abandonInterruptedRun,
  abandonRun,
  confirmStep,
  getElapsedMs,
  recordRun,
  startRun,
} from '../../src/domain/executionRuns';
import { buildContent, buildLearner, buildRuleContext } from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const STARTED_AT = '2026-02-01T12:00:00.000Z';
const CONFIRMED_AT = '2026-02-01T12:01:00.000Z';
const ENDED_AT = '2026-02-01T12:02:00.000Z';

const learner = buildLearner();
const content = buildContent({ steps: [{}, {}] });
const { steps } = content;
const startedRun = startRun(content.procedure.id, learner.id, buildRuleContext(STARTED_AT));
const halfConfirmedRun = confirmStep(startedRun, steps, 0, CONFIRMED_AT);

test('Confirm records the step and its time', () => {
  expect(halfConfirmedRun).toMatchObject({
    state: 'running',
    confirmedStepIds: [steps[0]!.id],
    lastConfirmedAt: CONFIRMED_AT,
    endedAt: null,
  });
});

test('confirming a step twice changes nothing', () => {
  expect(confirmStep(halfConfirmedRun, steps, 0, ENDED_AT)).toBe(halfConfirmedRun);
});

test('a step cannot be confirmed before the previous one', () => {
  expect(confirmStep(startedRun, steps, 1, ENDED_AT)).toBe(startedRun);
});

test('the last Confirm ends the run as done', () => {
  const run = confirmStep(halfConfirmedRun, steps, 1, ENDED_AT);

  expect(run).toMatchObject({ state: 'done', endedAt: ENDED_AT });
});

test('an abandoned run accepts no Confirm', () => {
  const run = abandonRun(halfConfirmedRun, ENDED_AT);

  expect(confirmStep(run, steps, 1, ENDED_AT)).toBe(run);
});

test('an interrupted run ends at its last Confirm', () => {
  const run = abandonInterruptedRun(halfConfirmedRun);

  expect(run).toMatchObject({ state: 'abandoned', endedAt: CONFIRMED_AT });
});

test('an interrupted run without a Confirm ends at its start', () => {
  expect(abandonInterruptedRun(startedRun).endedAt).toBe(STARTED_AT);
});

test('a clock that was set back never gives a negative duration', () => {
  expect(getElapsedMs(ENDED_AT, STARTED_AT)).toBe(0);
});

test('the run of a deleted procedure is not recorded', async () => {
  const { store } = await createTestStore({ learners: [learner] });

  expect(recordRun(store.getState(), startedRun)).toEqual({});
});

test('the run of a deleted learner is recorded as anonymous', async () => {
  const { store } = await createTestStore({ contents: [content] });

  const { put } = recordRun(store.getState(), startedRun);

  expect(put?.executionRuns).toEqual([{ ...startedRun, learnerId: null }]);
});
