import { act, screen, within } from '@testing-library/react-native';
import type { ContentFields } from '../../fixtures/builders';
import {
  openProcedure,
  pressButtons,
  pressControl,
  setUpFakeTimers,
  typeAndBlur,
  typeText,
} from './editorDriver';

setUpFakeTimers();

const NOTE_LABEL = 'Important note';

async function openFirstStep(steps: ContentFields['steps'] = [{}]) {
  const app = await openProcedure({ steps });
  await pressButtons(/Task 1/);
  return app;
}

function toggleNote() {
  return pressControl('switch', 'Highlight a note');
}

describe('Warning block 6', () => {
  test('the author types into the block itself', async () => {
    await openFirstStep([{ highlightNote: 'Lock up' }]);

    const block = within(screen.getByTestId('warning-block'));
    expect(block.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Lock up');
  });

  test('switching on focuses the note', async () => {
    await openFirstStep();

    await toggleNote();

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveProp('autoFocus', true);
  });

  test('opening a highlighted step does not focus the note', async () => {
    await openFirstStep([{ highlightNote: 'Lock up' }]);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveProp('autoFocus', false);
  });

  test('an empty note shows the hint', async () => {
    await openFirstStep([{ highlighted: true }]);

    expect(
      screen.getByPlaceholderText('Say what to do, then what goes wrong otherwise.'),
    ).toBeVisible();
  });

  test('the counter is shown from the first character', async () => {
    await openFirstStep([{ highlighted: true }]);

    typeText(NOTE_LABEL, 'L');

    expect(screen.getByText('1/300')).toBeVisible();
  });

  test('an over-limit note says how much to remove', async () => {
    await openFirstStep([{ highlighted: true }]);

    typeText(NOTE_LABEL, 'x'.repeat(302));

    expect(screen.getByText('Remove 2 characters.')).toBeVisible();
  });

  test('switching off keeps the text', async () => {
    const { readRecords } = await openFirstStep([{ highlightNote: 'Lock up' }]);

    await toggleNote();

    expect((await readRecords()).steps).toMatchObject([
      { highlighted: false, highlightNote: 'Lock up' },
    ]);
  });

  test('switching off says that the note is hidden', async () => {
    await openFirstStep([{ highlightNote: 'Lock up' }]);

    await toggleNote();

    expect(screen.getByText('Your note is kept, but hidden from staff:')).toBeVisible();
  });

  test('line breaks are kept', async () => {
    const { readRecords } = await openFirstStep([{ highlighted: true }]);

    await typeAndBlur(NOTE_LABEL, 'Lock up.\n\nThen count.');

    expect((await readRecords()).steps).toMatchObject([
      { highlightNote: 'Lock up.\n\nThen count.' },
    ]);
  });
});

test.each([
  ['text', 'Count the coins', 'Count the coins'],
  ['title', '', 'Task 1'],
])(
  'Warning block 7: with no note, the editor shows the %s that staff will see',
  async (_, body, expectedText) => {
    await openFirstStep([{ highlighted: true, body }]);

    expect(screen.getByText(/staff see this in the block/)).toBeVisible();
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('Add next step', () => {
  test('inserts after the current step', async () => {
    const { readRecords } = await openFirstStep([{}, {}]);

    await pressButtons('Add next step');
    await typeAndBlur('Title', 'Inserted');

    const { steps } = await readRecords();
    expect(Object.fromEntries(steps.map(({ title, index }) => [title, index]))).toEqual({
      'Task 1': 0,
      Inserted: 1,
      'Task 2': 2,
    });
  });

  test('saves the text that was just typed', async () => {
    const { readRecords } = await openFirstStep();

    typeText('What to do', 'Count the coins');
    await pressButtons('Add next step');

    expect((await readRecords()).steps).toMatchObject([{ body: 'Count the coins' }]);
  });

  test('pressed twice opens one step', async () => {
    await openFirstStep();

    await pressButtons('Add next step', 'Add next step');

    expect(screen.getByRole('heading', { name: 'Step 2 of 2' })).toBeVisible();
  });

  test('asks first when some text cannot be saved', async () => {
    await openFirstStep();

    typeText('Title', 'x'.repeat(81));
    await pressButtons('Add next step');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('stores nothing for a step that is left untouched', async () => {
    const { readRecords, content } = await openFirstStep();

    await pressButtons('Add next step', 'Done');

    expect(await readRecords()).toMatchObject({
      procedures: [content.procedure],
      steps: content.steps,
    });
  });
});

test('a step created by an attachment keeps the switch that was set before', async () => {
  const { readRecords } = await openProcedure({ steps: [] });
  await pressButtons('Add step');
  await toggleNote();

  await pressButtons('Pick from gallery');
  await screen.findByText('Saved');

  expect((await readRecords()).steps).toMatchObject([{ highlighted: true }]);
});

describe('Delete step', () => {
  test('says what goes with the step', async () => {
    await openFirstStep([{ highlightNote: 'Lock up', mediaItems: [{}, {}] }]);

    await pressButtons('Delete step');

    expect(
      screen.getByText('These go with it: its text, its important note, 2 attachments.'),
    ).toBeOnTheScreen();
  });

  test('removes the step and its media', async () => {
    const { readRecords } = await openFirstStep([{ mediaItems: [{}] }, {}]);

    await pressButtons('Delete step', 'Delete');

    expect(await readRecords()).toMatchObject({
      steps: [{ title: 'Task 2', index: 0 }],
      mediaItems: [],
    });
  });

  test('returns to the procedure editor', async () => {
    await openFirstStep();

    await pressButtons('Delete step', 'Delete');

    expect(screen.getByRole('heading', { name: 'Edit procedure' })).toBeOnTheScreen();
  });

  test('is not undone by a pending autosave', async () => {
    const { readRecords } = await openFirstStep();
    typeText('What to do', 'Count the coins');

    await pressButtons('Delete step', 'Delete');
    await act(() => jest.runOnlyPendingTimersAsync());

    expect((await readRecords()).steps).toEqual([]);
  });

  test('does not ask for a step without content', async () => {
    const { readRecords } = await openFirstStep();
    typeText('Title', '');

    await pressButtons('Delete step');

    expect((await readRecords()).steps).toEqual([]);
  });
});
