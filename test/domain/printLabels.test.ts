import { listPrintLabels } from '../../src/domain/printLabels';
import type { Step } from '../../src/domain/records';
import { buildContent } from '../fixtures/builders';

const TEXTS = { footer: 'Printed today', fallbackNote: 'Take care.' };

function createStepLabel(stepFields: Partial<Step>) {
  return listPrintLabels(buildContent({ steps: [stepFields] }), { kind: 'everyStep' }, TEXTS)[0];
}

test('the whole procedure gives one label with only its title', () => {
  const content = buildContent({ steps: [{ highlightNote: 'Lock the door.' }, {}] });

  expect(listPrintLabels(content, { kind: 'procedure' }, TEXTS)).toEqual([
    {
      url: `procapp://p/${content.procedure.id}`,
      procedureTitle: 'Close the register',
      stepTitle: '',
      note: '',
      footer: '',
    },
  ]);
});

test('a single step gives one label that links to that step', () => {
  const content = buildContent({ steps: [{}, {}] });
  const stepId = content.steps[1]!.id;

  expect(listPrintLabels(content, { kind: 'step', stepId }, TEXTS)).toMatchObject([
    { url: `procapp://p/${content.procedure.id}/s/${stepId}`, stepTitle: 'Task 2' },
  ]);
});

test('every step gives one label each, in order', () => {
  const labels = listPrintLabels(buildContent({ steps: [{}, {}] }), { kind: 'everyStep' }, TEXTS);

  expect(labels.map((label) => label.stepTitle)).toEqual(['Task 1', 'Task 2']);
});

test('an untitled step is not labelled with its number', () => {
  expect(createStepLabel({ title: ' ' })).toMatchObject({ stepTitle: '' });
});

test('a label with a note carries the footer', () => {
  expect(createStepLabel({ highlightNote: 'Lock the door.' })).toMatchObject({
    note: 'Lock the door.',
    footer: TEXTS.footer,
  });
});

test('a note that is switched off is not printed, and nor is the footer', () => {
  expect(createStepLabel({ highlighted: false, highlightNote: 'Lock the door.' })).toMatchObject({
    note: '',
    footer: '',
  });
});

test('the body replaces a blank note', () => {
  expect(createStepLabel({ highlighted: true, body: 'Count twice.' })?.note).toBe('Count twice.');
});

test('a title that replaces a blank note is printed once', () => {
  expect(createStepLabel({ highlighted: true, title: 'Unplug it' })).toMatchObject({
    stepTitle: '',
    note: 'Unplug it',
  });
});

test('a highlighted step without any text prints the fallback note', () => {
  expect(createStepLabel({ highlighted: true, title: '' })?.note).toBe(TEXTS.fallbackNote);
});
