import {
  applyStepFields,
  BLANK_STEP_FIELDS,
  getStepFields,
  removeStep,
} from '../../src/domain/steps';
import { buildContent, createSequentialId } from '../fixtures/builders';

const content = buildContent({ steps: [{ body: 'Stored text' }, { mediaItems: [{}] }] });
const procedureId = content.procedure.id;
const newLocation = { procedureId, stepId: createSequentialId(), stepIndex: 1 };

function getLocation(stepIndex: number) {
  return { procedureId, stepId: content.steps[stepIndex]!.id, stepIndex };
}

test('a new step is inserted at its index', () => {
  const fields = { ...BLANK_STEP_FIELDS, title: 'Inserted' };

  const { steps } = applyStepFields(content, newLocation, fields, true);

  expect(steps.map((step) => step.title)).toEqual(['Task 1', 'Inserted', 'Task 2']);
});

test.each([
  ['untouched', BLANK_STEP_FIELDS],
  ['only spaces', { ...BLANK_STEP_FIELDS, title: '  ' }],
  ['only highlighted', { ...BLANK_STEP_FIELDS, highlighted: true }],
])('a new step that is %s is not stored', (_, fields) => {
  expect(applyStepFields(content, newLocation, fields, true)).toEqual(content);
});

test('a new step whose text is erased again is removed', () => {
  const { steps } = applyStepFields(content, getLocation(0), BLANK_STEP_FIELDS, true);

  expect(steps).toEqual([content.steps[1]]);
});

test('a new step with only media is kept', () => {
  const { steps } = applyStepFields(content, getLocation(1), BLANK_STEP_FIELDS, true);

  expect(steps).toHaveLength(2);
});

test('an existing step whose text is erased is kept', () => {
  const { steps } = applyStepFields(content, getLocation(0), BLANK_STEP_FIELDS, false);

  expect(steps).toHaveLength(2);
});

test('an over-limit field keeps its stored value while the other fields save', () => {
  const fields = { ...getStepFields(content.steps[0]!), title: 'Renamed', body: 'x'.repeat(2001) };

  const { steps } = applyStepFields(content, getLocation(0), fields, false);

  expect(steps[0]).toMatchObject({ title: 'Renamed', body: 'Stored text' });
});

test('removing a step keeps the others', () => {
  expect(removeStep(content, content.steps[0]!.id).steps).toEqual([content.steps[1]]);
});
