import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, getButton, pressButtons, renderSession } from '../../support/renderSession';

jest.useFakeTimers();

const ADVANCE_DELAY_MS = 600;
const THREE_STEPS = { steps: [{}, {}, {}] };

function renderRun() {
  return renderSession('Execution', THREE_STEPS);
}

async function confirmSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    await pressButtons('Confirm');
    await advanceTime(ADVANCE_DELAY_MS);
  }
}

test('a run is stored as running from its start', async () => {
  const { repository, learner } = await renderRun();

  expect(await repository.listRecords('executionRuns')).toMatchObject([
    { state: 'running', learnerId: learner.id, confirmedStepIds: [] },
  ]);
});

test('without a current learner the run is anonymous', async () => {
  const { repository } = await renderSession('Execution', {}, () => ({
    currentLearner: undefined,
  }));

  expect(await repository.listRecords('executionRuns')).toMatchObject([{ learnerId: null }]);
});

test('the learner’s name is shown on a step', async () => {
  await renderRun();

  expect(screen.getByText('Running · Sam')).toBeVisible();
});

test('the header counts the elapsed time', async () => {
  await renderRun();

  await advanceTime(102_000);

  expect(screen.getByText('· 1:42')).toBeVisible();
});

test('a confirmed step stays ticked until 0.6 s have passed', async () => {
  await renderRun();

  await pressButtons('Confirm');
  await advanceTime(ADVANCE_DELAY_MS - 1);

  expect(getButton('Confirmed')).toBeVisible();
});

test('the next step appears 0.6 s after Confirm', async () => {
  await renderRun();

  await confirmSteps(1);

  expect(screen.getByText('Step 2 of 3')).toBeVisible();
});

test('each Confirm is stored before the advance', async () => {
  const { repository, content } = await renderRun();

  await pressButtons('Confirm');

  expect(await repository.listRecords('executionRuns')).toMatchObject([
    { confirmedStepIds: [content.steps[0]!.id] },
  ]);
});

test.each([0, 150, 599, 600, 900])(
  'a second tap after %i ms ticks no second step',
  async (delayMs) => {
    const { repository } = await renderRun();
    await pressButtons('Confirm');

    await advanceTime(delayMs);
    fireEvent.press(getButton(/^Confirm/));
    await advanceTime(2 * ADVANCE_DELAY_MS);

    const [run] = await repository.listRecords('executionRuns');
    expect(run?.confirmedStepIds).toHaveLength(1);
  },
);

test('the summary shows the duration up to the last Confirm', async () => {
  await renderRun();
  await advanceTime(430_000);

  await confirmSteps(3);

  expect(screen.getByText('7 min 12 s')).toBeVisible();
});

test('the summary shows zero after the clock was set back', async () => {
  await renderRun();
  jest.setSystemTime(Date.now() - 3_600_000);

  await confirmSteps(3);

  expect(screen.getByText('0 s')).toBeVisible();
});

test('Done leaves the summary without a question', async () => {
  await renderRun();
  await confirmSteps(3);

  await pressButtons('Done');

  expect(getButton('Switch')).toBeVisible();
});

test('a system back action asks before leaving', async () => {
  const { goBack } = await renderRun();

  await goBack();

  expect(screen.getByText('Leave this run?')).toBeOnTheScreen();
});

test('Keep going resumes the run', async () => {
  const { repository } = await renderRun();

  await pressButtons('Close', 'Keep going');
  await confirmSteps(3);

  expect(await repository.listRecords('executionRuns')).toMatchObject([{ state: 'done' }]);
});

test('leaving stores the run as abandoned, with its confirmed steps', async () => {
  const { repository, content } = await renderRun();
  await confirmSteps(1);

  await pressButtons('Close', 'Leave');

  expect(await repository.listRecords('executionRuns')).toMatchObject([
    { state: 'abandoned', confirmedStepIds: [content.steps[0]!.id], endedAt: expect.any(String) },
  ]);
});

test('a relaunch during a run abandons it at its last Confirm', async () => {
  const { repository, relaunch } = await renderRun();
  await pressButtons('Confirm');
  const expectedEndedAt = new Date().toISOString();
  await advanceTime(60_000);

  await relaunch();

  expect(await repository.listRecords('executionRuns')).toMatchObject([
    { state: 'abandoned', endedAt: expectedEndedAt },
  ]);
});

test('the screen stays awake during the run', async () => {
  const { device } = await renderRun();

  expect(device.wakeLockCount).toBe(1);
});

test('the summary lets the screen sleep', async () => {
  const { device } = await renderRun();

  await confirmSteps(3);

  expect(device.wakeLockCount).toBe(0);
});

describe('when records change during the run', () => {
  test('the steps stay as they were at the start', async () => {
    const { store, procedureId } = await renderRun();

    await act(() => store.editProcedure(procedureId, (content) => ({ ...content, steps: [] })));

    expect(screen.getByText('Step 1 of 3')).toBeVisible();
  });

  test('a deleted procedure leaves no run', async () => {
    const { store, repository, procedureId } = await renderRun();
    await act(() => store.deleteProcedure(procedureId));

    await pressButtons('Back');

    expect(await repository.listRecords('executionRuns')).toEqual([]);
  });

  test('the run of a deleted learner stays anonymous', async () => {
    const { store, repository, learner } = await renderRun();
    await act(() => store.deleteLearner(learner));

    await confirmSteps(3);

    expect(await repository.listRecords('executionRuns')).toMatchObject([
      { state: 'done', learnerId: null },
    ]);
  });
});

describe('on a full disk', () => {
  async function confirmOnFullDisk(stepCount: number) {
    const session = await renderRun();
    session.disk.freeByteCount = 0;
    await confirmSteps(stepCount);
    return session;
  }

  test('a step says that the run is not saved', async () => {
    await confirmOnFullDisk(1);

    expect(screen.getByText(/this run is not saved/)).toBeVisible();
  });

  test('the run still reaches its summary', async () => {
    await confirmOnFullDisk(3);

    expect(screen.getByRole('heading', { name: 'All done' })).toBeVisible();
  });

  test('the run can still be left', async () => {
    await confirmOnFullDisk(1);

    await pressButtons('Close', 'Leave');

    expect(screen.queryByText('Step 2 of 3')).toBeNull();
  });

  test('the first Confirm after space is freed stores the earlier ones too', async () => {
    const { disk, repository } = await confirmOnFullDisk(1);
    disk.freeByteCount = 1e9;

    await confirmSteps(1);

    const [run] = await repository.listRecords('executionRuns');
    expect(run?.confirmedStepIds).toHaveLength(2);
  });

  test('Retry on the summary stores the run as done', async () => {
    const { disk, repository } = await confirmOnFullDisk(3);
    disk.freeByteCount = 1e9;

    await pressButtons('Retry');

    expect(await repository.listRecords('executionRuns')).toMatchObject([{ state: 'done' }]);
  });
});
