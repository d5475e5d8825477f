import { Autosave, AUTOSAVE_DEBOUNCE_MS } from '../../../src/features/editor/services/Autosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createAutosave() {
  const write = jest.fn(async (_fields: { title: string }) => {});
  const autosave = new Autosave({
    initialFields: { title: '' },
    write,
    hasOverLimitText: ({ title }) => title.length > 10,
  });
  return { autosave, write };
}

async function createFailedAutosave() {
  const { autosave, write } = createAutosave();
  write.mockRejectedValueOnce(new Error('database or disk is full'));
  await autosave.updateAndFlush({ title: 'Open' });
  return { autosave, write };
}

test('a burst of typing is written once, after it pauses', async () => {
  const { autosave, write } = createAutosave();

  for (const title of ['O', 'Op', 'Open']) {
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS - 1);
    autosave.update({ title });
  }
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS);

  expect(write.mock.calls).toEqual([[{ title: 'Open' }]]);
});

test('pending text is not reported as saved', () => {
  const { autosave } = createAutosave();

  autosave.update({ title: 'Open' });

  expect(autosave.getStatus()).toBe('saving');
});

test('a flush writes without waiting for the debounce', async () => {
  const { autosave, write } = createAutosave();
  autosave.update({ title: 'Open' });

  await autosave.flush();

  expect(write).toHaveBeenCalledWith({ title: 'Open' });
});

test('a flush with no change writes nothing', async () => {
  const { autosave, write } = createAutosave();

  await autosave.flush();

  expect(write).not.toHaveBeenCalled();
});

test('text typed during a write is written before the flush resolves', async () => {
  const { autosave, write } = createAutosave();
  write.mockImplementationOnce(async () => autosave.update({ title: 'Open up' }));

  await autosave.updateAndFlush({ title: 'Open' });

  expect(write).toHaveBeenLastCalledWith({ title: 'Open up' });
});

test('over-limit text is not reported as saved', async () => {
  const { autosave } = createAutosave();

  const isSaved = await autosave.updateAndFlush({ title: 'Open the whole shop' });

  expect([isSaved, autosave.getStatus()]).toEqual([false, 'overLimit']);
});

test('a failed write keeps the typed text', async () => {
  const { autosave } = await createFailedAutosave();

  expect([autosave.getStatus(), autosave.getFields()]).toEqual(['failed', { title: 'Open' }]);
});

test('a successful retry clears the failure', async () => {
  const { autosave } = await createFailedAutosave();

  await autosave.flush();

  expect(autosave.getStatus()).toBe('saved');
});

test('discarded changes are not written again', async () => {
  const { autosave, write } = await createFailedAutosave();

  autosave.discardChanges();
  await autosave.flush();

  expect(write).toHaveBeenCalledTimes(1);
});

test('a paused autosave writes neither pending nor later text', async () => {
  const { autosave, write } = createAutosave();
  autosave.update({ title: 'Open' });

  autosave.pause();
  autosave.update({ title: 'Open up' });
  await jest.runAllTimersAsync();

  expect(write).not.toHaveBeenCalled();
});

test('resuming writes the text that was pending', () => {
  const { autosave, write } = createAutosave();
  autosave.update({ title: 'Open' });
  autosave.pause();

  autosave.resume();

  expect(write).toHaveBeenCalledWith({ title: 'Open' });
});
