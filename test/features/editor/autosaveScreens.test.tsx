import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { AUTOSAVE_DEBOUNCE_MS } from '../../../src/features/editor/services/Autosave';
import { setAppState } from '../../support/appState';
import {
  flushCommits,
  openNewProcedure,
  openProcedure,
  pressButtons,
  setUpFakeTimers,
  typeAndBlur,
  typeText,
} from './editorDriver';

setUpFakeTimers();

const LEAVE_PROMPT = { name: 'Leave without saving?' };
const backHandlerSpy = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => jest.clearAllMocks());

function emitAndroidBack() {
  act(() => backHandlerSpy.mock.calls.forEach(([, listener]) => listener()));
}

async function pressAndroidBack() {
  emitAndroidBack();
  await flushCommits();
}

async function moveToBackground() {
  await setAppState('background');
  await flushCommits();
}

function waitForDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DEBOUNCE_MS));
}

describe('saving', () => {
  test.each([
    ['when typing pauses', waitForDebounce],
    ['on Back', () => pressButtons('Back')],
    ['on Android Back', pressAndroidBack],
    ['when the app leaves the foreground', moveToBackground],
    ['when another screen opens', () => pressButtons('Add step')],
  ])('typed text is stored %s', async (_, triggerSave) => {
    const { readRecords } = await openProcedure();
    typeText('Title', 'Close the till');

    await triggerSave();

    expect((await readRecords()).procedures).toMatchObject([{ title: 'Close the till' }]);
  });

  test('typed text is stored on blur', async () => {
    const { readRecords } = await openProcedure();

    await typeAndBlur('Title', 'Close the till');

    expect((await readRecords()).procedures).toMatchObject([{ title: 'Close the till' }]);
  });

  test('the header says Saved once the text is stored', async () => {
    await openNewProcedure();

    await typeAndBlur('Title', 'Open the shop');

    expect(screen.getByText('Saved')).toBeVisible();
  });

  test('a new procedure does not claim to be saved', async () => {
    await openNewProcedure();

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('a save never changes the text in a field', async () => {
    const decomposedText = ' Đóng quầy '.normalize('NFD');
    await openProcedure();

    typeText('Title', decomposedText);
    await waitForDebounce();

    expect(screen.getByLabelText('Title').props.value).toBe(decomposedText);
  });

  test('an edit raises the revision by one', async () => {
    const { readRecords } = await openProcedure();

    await typeAndBlur('Title', 'Close the till');
    await pressButtons('Back');

    expect((await readRecords()).procedures).toMatchObject([{ revision: 2 }]);
  });

  test('a save that changes nothing raises no revision', async () => {
    const { readRecords, content } = await openProcedure();

    typeText('Title', 'Close the register!');
    await typeAndBlur('Title', 'Close the register');

    expect((await readRecords()).procedures).toEqual([content.procedure]);
  });

  test('two quick presses of Android Back during a save close only the editor', async () => {
    await openProcedure();
    typeText('Title', 'Close the till');

    emitAndroidBack();
    emitAndroidBack();
    await flushCommits();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });
});

describe('over-limit text', () => {
  const longTitle = 'x'.repeat(83);

  async function openWithLongTitle() {
    const app = await openProcedure();
    await typeAndBlur('Title', longTitle);
    return app;
  }

  test('stays in its field', async () => {
    await openWithLongTitle();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(longTitle);
  });

  test('shows Not saved', async () => {
    await openWithLongTitle();

    expect(screen.getByText('Not saved')).toBeVisible();
  });

  test('is not stored while the other fields still save', async () => {
    const { readRecords } = await openWithLongTitle();

    await typeAndBlur('Description', 'Every night');

    expect((await readRecords()).procedures).toMatchObject([
      { title: 'Close the register', description: 'Every night' },
    ]);
  });

  test.each([
    ['Back', () => pressButtons('Back')],
    ['Android Back', pressAndroidBack],
  ])('makes %s ask first', async (_, goBack) => {
    await openWithLongTitle();

    await goBack();

    expect(screen.getByRole('heading', LEAVE_PROMPT)).toBeOnTheScreen();
  });

  test('is still there after Keep editing', async () => {
    await openWithLongTitle();

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(longTitle);
  });

  test('is given up by Discard, which closes the editor', async () => {
    await openWithLongTitle();

    await pressButtons('Back', 'Discard');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe.each([
  { editor: 'procedure', buttonNames: [], label: 'Title', collection: 'procedures' },
  { editor: 'step', buttonNames: [/Task 1/], label: 'What to do', collection: 'steps' },
  {
    editor: 'question',
    buttonNames: [/Question 1/],
    label: 'Question',
    collection: 'quizQuestions',
  },
] as const)('with the disk full, the $editor editor', ({ buttonNames, label, collection }) => {
  async function typeOnFullDisk() {
    const app = await openProcedure({ quizQuestions: [{}] });
    await pressButtons(...buttonNames);
    const previousRecords = await app.readRecords();
    const { disk } = app.services.fileStore;
    disk.freeByteCount = 0;
    await typeAndBlur(label, 'Typed text');
    return { ...app, previousRecords, disk };
  }

  test('shows Not saved and the reason', async () => {
    await typeOnFullDisk();

    expect(screen.getByText('Not saved')).toBeVisible();
    expect(screen.getByText(/this phone’s storage is full/)).toBeVisible();
  });

  test('leaves the stored records unchanged', async () => {
    const { readRecords, previousRecords } = await typeOnFullDisk();

    expect(await readRecords()).toEqual(previousRecords);
  });

  test('keeps the typed text on screen', async () => {
    await typeOnFullDisk();

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed text');
  });

  test('stores the text on Retry once space is free', async () => {
    const { readRecords, disk } = await typeOnFullDisk();
    disk.freeByteCount = 1e9;

    await pressButtons('Retry');

    expect(Object.values((await readRecords())[collection][0]!)).toContain('Typed text');
  });

  test('asks before leaving', async () => {
    await typeOnFullDisk();

    await pressButtons('Back');

    expect(screen.getByRole('heading', LEAVE_PROMPT)).toBeOnTheScreen();
  });
});
