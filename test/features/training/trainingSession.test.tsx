import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '../../../src/domain/settings';
import { buildLearner } from '../../fixtures/builders';
import { getButton, pressButtons, renderSession } from '../../support/renderSession';

jest.useFakeTimers();

const TWO_STEPS = { steps: [{}, {}] };
const WITH_QUIZ = { quizQuestions: [{}, {}, { correctIndex: null }] };

test('the learner’s name is shown on a step', async () => {
  await renderSession('TrainingSession');

  expect(screen.getByText('Training · Sam')).toBeVisible();
});

test('Back returns to the previous step', async () => {
  await renderSession('TrainingSession', TWO_STEPS);

  await pressButtons('Next', 'Back');

  expect(screen.getByText('Step 1 of 2')).toBeVisible();
});

test('Finish stores the procedure as learned', async () => {
  const { repository, learner } = await renderSession('TrainingSession', TWO_STEPS);

  await pressButtons('Next', 'Finish');

  expect(await repository.listRecords('progress')).toMatchObject([
    { learnerId: learner.id, status: 'learned' },
  ]);
});

test('closing before Finish stores nothing', async () => {
  const { repository } = await renderSession('TrainingSession', TWO_STEPS);

  await pressButtons('Next', 'Close');

  expect(await repository.listRecords('progress')).toEqual([]);
});

test('the tab shows the new status after the session', async () => {
  await renderSession('TrainingSession');

  await pressButtons('Finish', 'Done');

  expect(screen.getByText('1 of 1 learned')).toBeVisible();
});

test('the quiz offer counts only complete questions', async () => {
  await renderSession('TrainingSession', WITH_QUIZ);

  await pressButtons('Finish');

  expect(getButton('Take the quiz · 2 questions')).toBeVisible();
});

test('without a complete question no quiz is offered', async () => {
  await renderSession('TrainingSession', { quizQuestions: [{ correctIndex: null }] });

  await pressButtons('Finish');

  expect(screen.queryByText(/Take the quiz/)).toBeNull();
});

test('a double tap on Finish does not dismiss the result', async () => {
  await renderSession('TrainingSession');
  await pressButtons('Finish');

  fireEvent.press(getButton('Done'));

  expect(screen.getByRole('heading', { name: 'Learned' })).toBeVisible();
});

test('the screen stays awake during the steps', async () => {
  const { device } = await renderSession('TrainingSession');

  expect(device.wakeLockCount).toBe(1);
});

test('closing releases the wake lock', async () => {
  const { device } = await renderSession('TrainingSession');

  await pressButtons('Close');

  expect(device.wakeLockCount).toBe(0);
});

describe('without a current learner', () => {
  const renderWithoutLearner = () =>
    renderSession('TrainingSession', {}, (learner) => ({
      learners: [learner],
      currentLearner: undefined,
    }));

  test('picking a learner continues to step 1', async () => {
    await renderWithoutLearner();

    await pressButtons('Sam');

    expect(screen.getByText('Step 1 of 1')).toBeVisible();
  });

  test('adding a learner continues as that learner', async () => {
    await renderWithoutLearner();

    await pressButtons('Add learner');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Linh');
    await pressButtons('Add');

    expect(screen.getByText('Training · Linh')).toBeOnTheScreen();
  });

  test('a full disk does not keep a picked learner from the steps', async () => {
    const { disk } = await renderWithoutLearner();
    disk.freeByteCount = 0;

    await pressButtons('Sam');

    expect(screen.getByText('Step 1 of 1')).toBeVisible();
  });
});

describe('when records change during the session', () => {
  async function renderAndRemoveLastStep() {
    const session = await renderSession('TrainingSession', TWO_STEPS);
    await act(() =>
      session.store.editProcedure(session.procedureId, (content) => ({
        ...content,
        steps: content.steps.slice(0, 1),
      })),
    );
    return session;
  }

  test('the steps stay as they were at the start', async () => {
    await renderAndRemoveLastStep();

    expect(screen.getByText('Step 1 of 2')).toBeVisible();
  });

  test('Finish records the revision that the learner saw', async () => {
    const { repository } = await renderAndRemoveLastStep();

    await pressButtons('Next', 'Finish');

    expect(await repository.listRecords('progress')).toMatchObject([{ procedureRevision: 1 }]);
  });

  test('Finish credits the learner who started', async () => {
    const linh = buildLearner({ displayName: 'Linh' });
    const { store, repository, learner } = await renderSession('TrainingSession', {}, (sam) => ({
      learners: [sam, linh],
    }));
    await act(() => store.commit((state) => updateSettings(state, { currentLearnerId: linh.id })));

    await pressButtons('Finish');

    expect(await repository.listRecords('progress')).toMatchObject([{ learnerId: learner.id }]);
  });

  test('a deleted procedure ends the session with a message', async () => {
    const { store, procedureId } = await renderSession('TrainingSession');

    await act(() => store.deleteProcedure(procedureId));

    expect(screen.getByText('This procedure is gone')).toBeVisible();
  });

  test('a deleted learner is told that nothing was saved', async () => {
    const { store, learner } = await renderSession('TrainingSession');
    await act(() => store.deleteLearner(learner));

    await pressButtons('Finish');

    expect(screen.getByText(/Sam is no longer a learner/)).toBeVisible();
  });

  test('a deleted learner is offered no quiz', async () => {
    const { store, learner } = await renderSession('TrainingSession', WITH_QUIZ);
    await act(() => store.deleteLearner(learner));

    await pressButtons('Finish');

    expect(screen.queryByText(/Take the quiz/)).toBeNull();
  });
});

describe('when Finish meets a full disk', () => {
  async function finishOnFullDisk() {
    const session = await renderSession('TrainingSession');
    session.disk.freeByteCount = 0;
    await pressButtons('Finish');
    session.disk.freeByteCount = 1e9;
    return session;
  }

  test('the result says that it was not saved', async () => {
    await finishOnFullDisk();

    expect(screen.getByText(/Not saved: this phone’s storage is full/)).toBeVisible();
  });

  test('Retry stores the progress', async () => {
    const { repository } = await finishOnFullDisk();

    await pressButtons('Retry');

    expect(await repository.listRecords('progress')).toMatchObject([{ status: 'learned' }]);
  });

  test('a successful Retry removes the message', async () => {
    await finishOnFullDisk();

    await pressButtons('Retry');

    expect(screen.queryByText(/Not saved/)).toBeNull();
  });
});
