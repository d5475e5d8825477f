import { screen } from '@testing-library/react-native';
import type { QuizQuestion } from '../../../src/domain/records';
import {
  openProcedure,
  pressButtons,
  pressControl,
  setUpFakeTimers,
  typeText,
} from './editorDriver';

setUpFakeTimers();

async function openNewQuestion() {
  const app = await openProcedure();
  await pressButtons('Add question');
  return app;
}

async function openFirstQuestion(...quizQuestions: Partial<QuizQuestion>[]) {
  const app = await openProcedure({ quizQuestions });
  await pressButtons(/Question 1/);
  return app;
}

test('no correct option is preselected', async () => {
  await openNewQuestion();

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('a question is stored with its options and its correct one', async () => {
  const { readRecords } = await openNewQuestion();

  typeText('Question', 'Who signs?');
  typeText('Option A', 'Nobody');
  await pressControl('radio', 'Option B is correct');
  typeText('Option B', 'Two people');
  await pressButtons('Done');

  expect((await readRecords()).quizQuestions).toMatchObject([
    { text: 'Who signs?', options: ['Nobody', 'Two people'], correctIndex: 1 },
  ]);
});

test('ticking an option unticks the previous one', async () => {
  await openFirstQuestion({ correctIndex: 0 });

  await pressControl('radio', 'Option B is correct');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Option B is correct');
});

test('two options cannot be removed', async () => {
  await openFirstQuestion({});

  expect(screen.queryByRole('button', { name: /^Remove option/ })).toBeNull();
});

test('a seventh option cannot be added', async () => {
  await openFirstQuestion({ options: [...'abcde'] });

  await pressButtons('Add option');

  expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
});

test('a double tap removes one option', async () => {
  const { readRecords } = await openFirstQuestion({ options: [...'abcd'] });

  await pressButtons('Remove option B', 'Remove option B');

  expect((await readRecords()).quizQuestions).toMatchObject([{ options: ['a', 'c', 'd'] }]);
});

test('an incomplete question says what keeps it out of the quiz', async () => {
  await openFirstQuestion({ correctIndex: null });

  expect(screen.getByText('Left out of the quiz until you tick the correct option.')).toBeVisible();
});

test('Add next question opens a blank question after the current one', async () => {
  await openFirstQuestion({}, {});

  await pressButtons('Add next question');

  expect(screen.getByRole('heading', { name: 'Question 2 of 3' })).toBeVisible();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
});

test('a new question with only a tick and an added option is dropped', async () => {
  const { readRecords } = await openNewQuestion();

  await pressControl('radio', 'Option A is correct');
  await pressButtons('Add option', 'Done');

  expect((await readRecords()).quizQuestions).toEqual([]);
});

test('Delete question removes it after a confirmation', async () => {
  const { readRecords } = await openFirstQuestion({}, {});

  await pressButtons('Delete question', 'Delete');

  expect((await readRecords()).quizQuestions).toMatchObject([{ text: 'Question 2?' }]);
});
