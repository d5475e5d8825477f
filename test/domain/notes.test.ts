import { getNoteChange, getVisibleBody, getWarningText } from '../../src/domain/notes';
import type { Step } from '../../src/domain/records';
import { buildContent, buildLearner, buildProgress } from '../fixtures/builders';

function buildStep(fields: Partial<Step>) {
  return buildContent({ steps: [{ highlighted: true, ...fields }] }).steps[0]!;
}

function buildProgressWithNotes(noteTextByStepId: Record<string, string>) {
  return buildProgress(buildLearner(), buildContent(), { noteTextByStepId });
}

test('a note keeps its line breaks', () => {
  expect(getWarningText(buildStep({ highlightNote: 'Stop.\nUnplug.' }))).toBe('Stop.\nUnplug.');
});

test('a blank note falls back to the body', () => {
  expect(getWarningText(buildStep({ highlightNote: ' ', body: 'Unplug it.' }))).toBe('Unplug it.');
});

test('a blank note and body fall back to the title', () => {
  expect(getWarningText(buildStep({ title: 'Unplug' }))).toBe('Unplug');
});

test('a body that the block shows is not repeated below it', () => {
  expect(getVisibleBody(buildStep({ body: 'Unplug it.' }))).toBe('');
});

test('no note is marked on a first training', () => {
  expect(getNoteChange(buildStep({ highlightNote: 'Stop.' }), undefined)).toBeNull();
});

test('a note that was absent at the last Finish is added', () => {
  const step = buildStep({ highlightNote: 'Stop.' });

  expect(getNoteChange(step, buildProgressWithNotes({}))).toBe('added');
});

test('a note with other text than at the last Finish is reworded', () => {
  const step = buildStep({ highlightNote: 'Stop.' });

  expect(getNoteChange(step, buildProgressWithNotes({ [step.id]: 'Go.' }))).toBe('reworded');
});

test('a change to a body that serves as the note is a rewording', () => {
  const step = buildStep({ body: 'Stop.' });

  expect(getNoteChange(step, buildProgressWithNotes({ [step.id]: 'Go.' }))).toBe('reworded');
});

test('outer spaces and Unicode composition are not a rewording', () => {
  const step = buildStep({ highlightNote: ' Tắt máy. '.normalize('NFD') });

  expect(getNoteChange(step, buildProgressWithNotes({ [step.id]: 'Tắt máy.' }))).toBeNull();
});

test('a note that is switched off is not marked', () => {
  const step = buildStep({ highlighted: false, highlightNote: 'Stop.' });

  expect(getNoteChange(step, buildProgressWithNotes({}))).toBeNull();
});
