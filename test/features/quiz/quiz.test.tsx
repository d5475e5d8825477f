import { act, screen } from '@testing-library/react-native';
import { getButton, pressButtons, renderSession, selectOption } from '../../support/renderSession';

jest.useFakeTimers();

function renderQuiz() {
  return renderSession('Quiz', {
    quizQuestions: [
      { text: 'Lock what?', options: ['The door', 'The fridge'] },
      { text: 'Unfinished?', correctIndex: null },
      { text: 'How much float?', options: ['$150', '$100'] },
    ],
  });
}

async function submitAnswers(firstAnswer: string, secondAnswer: string) {
  await selectOption(firstAnswer);
  await pressButtons('Next');
  await selectOption(secondAnswer);
  await pressButtons('Submit');
}

test('one question is shown at a time', async () => {
  await renderQuiz();

  expect(screen.queryByText('How much float?')).toBeNull();
});

test('an incomplete question is left out', async () => {
  await renderQuiz();

  expect(screen.getByText('Question 1 of 2')).toBeVisible();
});

test('the learner’s name is shown on a question', async () => {
  await renderQuiz();

  expect(screen.getByText('Quiz · Sam')).toBeVisible();
});

test('Next needs an answer', async () => {
  await renderQuiz();

  await pressButtons('Next');

  expect(screen.getByText('Question 1 of 2')).toBeVisible();
});

test('going back shows the chosen answer', async () => {
  await renderQuiz();
  await selectOption('The fridge');

  await pressButtons('Next', 'Back');

  expect(screen.getByRole('radio', { name: 'The fridge' })).toBeChecked();
});

test('an answer changed after going back is the one that counts', async () => {
  const { repository } = await renderQuiz();
  await selectOption('The fridge');
  await pressButtons('Next', 'Back');

  await submitAnswers('The door', '$100');

  expect(await repository.listRecords('quizAttempts')).toMatchObject([{ answers: [0, 1] }]);
});

test('the result shows the score', async () => {
  await renderQuiz();

  await submitAnswers('The door', '$100');

  expect(screen.getByRole('img', { name: '1 of 2 right' })).toHaveTextContent('1/2');
});

test.each(['The door', 'You chose $100', 'Right answer: $150'])(
  'the answer review shows "%s"',
  async (expectedText) => {
    await renderQuiz();

    await submitAnswers('The door', '$100');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('Try again starts with no answer chosen', async () => {
  await renderQuiz();
  await submitAnswers('The door', '$100');

  await pressButtons('Try again');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a second attempt is stored beside the first, and its score is the last', async () => {
  const { store } = await renderQuiz();
  await submitAnswers('The door', '$150');
  await pressButtons('Try again');

  await submitAnswers('The fridge', '$100');

  expect(await store.readAllRecords()).toMatchObject({
    quizAttempts: [{ score: 2 }, { score: 0 }],
    progress: [{ lastScore: 0 }],
  });
});

test('an edit during the quiz does not change its questions', async () => {
  const { store, repository, procedureId } = await renderQuiz();
  await act(() =>
    store.editProcedure(procedureId, (content) => ({ ...content, quizQuestions: [] })),
  );

  await submitAnswers('The door', '$150');

  expect(await repository.listRecords('quizAttempts')).toMatchObject([{ score: 2 }]);
});

test('Retry stores an attempt that met a full disk', async () => {
  const { disk, repository } = await renderQuiz();
  disk.freeByteCount = 0;
  await submitAnswers('The door', '$150');
  disk.freeByteCount = 1e9;

  await pressButtons('Retry');

  expect(await repository.listRecords('quizAttempts')).toHaveLength(1);
});

test('closing before any answer asks nothing', async () => {
  await renderQuiz();

  await pressButtons('Close');

  expect(getButton('Switch')).toBeVisible();
});

test('closing after an answer asks first', async () => {
  await renderQuiz();
  await selectOption('The door');

  await pressButtons('Close');

  expect(screen.getByText('Leave the quiz?')).toBeOnTheScreen();
});

test('leaving stores no attempt', async () => {
  const { repository } = await renderQuiz();
  await selectOption('The door');

  await pressButtons('Close', 'Leave');

  expect(await repository.listRecords('quizAttempts')).toEqual([]);
});

test('Done returns to the tab, which shows the score', async () => {
  await renderQuiz();
  await submitAnswers('The door', '$100');

  await pressButtons('Done');

  expect(screen.getByText('Completed 1/2')).toBeVisible();
});

test('the screen stays awake during the questions', async () => {
  const { device } = await renderQuiz();

  expect(device.wakeLockCount).toBe(1);
});
