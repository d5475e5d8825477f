import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildCategory, buildContent } from '../../fixtures/builders';
import { renderApp } from '../../support/renderApp';
import {
  flushCommits,
  getButton,
  openNewProcedure,
  openProcedure,
  pressButtons,
  pressControl,
  setUpFakeTimers,
  typeAndBlur,
  typeText,
} from './editorDriver';

setUpFakeTimers();

function listRowTitles(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('a new procedure', () => {
  test('"New blank" stores nothing until something is entered', async () => {
    const { readRecords } = await openNewProcedure();

    await pressButtons('Add step', 'Done', 'Add question', 'Done', 'Back');

    expect(await readRecords()).toMatchObject({ procedures: [], steps: [], quizQuestions: [] });
  });

  test('is kept as a draft when it has only a description', async () => {
    await openNewProcedure();

    typeText('Description', 'Every night');
    await pressButtons('Back');

    expect(getButton(/^Untitled procedure/)).toBeVisible();
  });

  test('lands in its chosen category when a step creates it', async () => {
    const category = buildCategory({ name: 'Kitchen' });
    const { readRecords } = await renderApp({ categories: [category] });
    await pressButtons('New blank', 'Category: Uncategorized');
    await pressControl('radio', 'Kitchen');

    await pressButtons('Add step');
    await typeAndBlur('Title', 'Wash your hands');

    expect((await readRecords()).procedures).toMatchObject([{ categoryId: category.id }]);
  });

  test('asks for a title once it has a step', async () => {
    await openNewProcedure();

    await pressButtons('Add step');
    typeText('Title', 'Wash your hands');
    await pressButtons('Done');

    expect(screen.getByText(/^Add a title, so that/)).toBeVisible();
  });
});

describe('the category', () => {
  test('changes without raising the revision', async () => {
    const category = buildCategory({ name: 'Kitchen' });
    const { readRecords } = await openProcedure({}, { categories: [category] });

    await pressButtons('Category: Uncategorized');
    await pressControl('radio', 'Kitchen');

    expect((await readRecords()).procedures).toMatchObject([
      { categoryId: category.id, revision: 1 },
    ]);
  });

  test('can be created from the picker, which selects it', async () => {
    await openProcedure();

    await pressButtons('Category: Uncategorized', 'New category');
    typeText('Name', 'Kitchen');
    await pressButtons('Save');

    expect(getButton('Category: Kitchen')).toBeOnTheScreen();
  });
});

describe('labels', () => {
  async function addLabel(label: string) {
    await pressButtons('Add label');
    typeText('Label', label);
    await pressButtons('Add');
  }

  test('a label is stored trimmed', async () => {
    const { readRecords } = await openProcedure();

    await addLabel('  cash ');

    expect((await readRecords()).procedures).toMatchObject([{ labels: ['cash'] }]);
  });

  test('a label that differs only by letter case is refused as a duplicate', async () => {
    await openProcedure({ labels: ['cash'] });

    await addLabel(' CASH');

    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  });

  test('a label in use elsewhere is added with one tap', async () => {
    const contents = [buildContent({ title: 'Mop', labels: ['hygiene'] })];
    await openProcedure({}, { contents });

    await pressButtons('Add label', 'hygiene');

    expect(getButton('Remove label hygiene')).toBeOnTheScreen();
  });

  test('a double tap removes one label', async () => {
    const { readRecords } = await openProcedure({ labels: ['cash', 'closing'] });

    await pressButtons('Remove label cash', 'Remove label closing');

    expect((await readRecords()).procedures).toMatchObject([{ labels: ['closing'] }]);
  });

  test('ten labels replace the Add chip with the limit', async () => {
    await openProcedure({ labels: [...'abcdefghij'] });

    expect(screen.queryByRole('button', { name: 'Add label' })).toBeNull();
    expect(screen.getByText('Up to 10 labels')).toBeVisible();
  });
});

describe('rows', () => {
  test('Warning block 8: editor rows mark the highlighted steps', async () => {
    await openProcedure({
      steps: [{ highlightNote: 'Lock up' }, { highlightNote: 'Hidden', highlighted: false }],
    });

    expect(within(getButton(/Task 1/)).getByLabelText('Has an important note')).toBeVisible();
    expect(within(getButton(/Task 2/)).queryByLabelText('Has an important note')).toBeNull();
  });

  test('a step row counts its media by kind', async () => {
    await openProcedure({ steps: [{ mediaItems: [{}, {}, { kind: 'audio' }] }] });

    const row = within(getButton(/Task 1/));
    expect(row.getByLabelText('2 photos')).toBeVisible();
    expect(row.getByLabelText('1 voice note')).toBeVisible();
  });

  test('a step without a title is listed by its text', async () => {
    await openProcedure({ steps: [{ title: '', body: 'Count the coins' }] });

    expect(getButton(/Count the coins/)).toBeVisible();
  });

  test('only an incomplete question is marked', async () => {
    await openProcedure({ quizQuestions: [{}, { correctIndex: null }] });

    expect(getButton(/Question 1/)).not.toHaveTextContent(/Incomplete/);
    expect(getButton(/Question 2/)).toHaveTextContent(/Incomplete/);
  });

  test('Move down in the menu reorders steps', async () => {
    await openProcedure({ steps: [{}, {}, {}] });

    await pressButtons('More for step 1', 'Move down');

    expect(listRowTitles(/^Task/)).toEqual(['Task 2', 'Task 1', 'Task 3']);
  });

  test('Move up in the menu reorders questions', async () => {
    await openProcedure({ quizQuestions: [{}, {}] });

    await pressButtons('More for question 2', 'Move up');

    expect(listRowTitles(/^Question \d\?/)).toEqual(['Question 2?', 'Question 1?']);
  });

  test('the Move up accessibility action reorders steps', async () => {
    await openProcedure({ steps: [{}, {}] });

    fireEvent(getButton(/Task 2/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await flushCommits();

    expect(listRowTitles(/^Task/)).toEqual(['Task 2', 'Task 1']);
  });

  test('the first step has no Move up action', async () => {
    await openProcedure({ steps: [{}, {}] });

    expect(getButton(/Task 1/).props.accessibilityActions).toEqual([
      { name: 'moveDown', label: 'Move down' },
    ]);
  });

  test('a move that cannot be stored says why', async () => {
    const { services } = await openProcedure({ steps: [{}, {}] });
    services.fileStore.disk.freeByteCount = 0;

    await pressButtons('More for step 1', 'Move down');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('a step is deleted from its menu after a confirmation', async () => {
    await openProcedure({ steps: [{}, {}] });

    await pressButtons('More for step 1', 'Delete step', 'Delete');

    expect(listRowTitles(/^Task/)).toEqual(['Task 2']);
  });

  test('an empty step is deleted without a confirmation', async () => {
    const { readRecords } = await openProcedure({ steps: [{ title: '' }] });

    await pressButtons('More for step 1', 'Delete step');

    expect((await readRecords()).steps).toEqual([]);
  });

  test('a question is deleted from its menu after a confirmation', async () => {
    const { readRecords } = await openProcedure({ quizQuestions: [{}] });

    await pressButtons('More for question 1', 'Delete question', 'Delete');

    expect((await readRecords()).quizQuestions).toEqual([]);
  });
});

describe('rendering', () => {
  /** A render gives the text element a new props object. */
  function getRowProps(title: string) {
    const options = { includeHiddenElements: true };
    const [rowTitle] = screen
      .getAllByRole('button', options)
      .flatMap((button) => within(button).queryAllByText(title, options));
    return rowTitle!.props;
  }

  test('typing the title re-renders no step row', async () => {
    await openProcedure();
    const expectedProps = getRowProps('Task 1');

    await typeAndBlur('Title', 'Close the till');

    expect(getRowProps('Task 1')).toBe(expectedProps);
  });

  test('a keystroke in the title re-renders neither the list nor the chips', async () => {
    await openProcedure();
    const controlNames = ['Add step', 'Add question', 'Category: Uncategorized'];
    const expectedProps = controlNames.map((name) => getButton(name).props);

    typeText('Title', 'Close the till');

    const renderedNames = controlNames.filter(
      (name, index) => getButton(name).props !== expectedProps[index],
    );
    expect(renderedNames).toEqual([]);
  });

  test('typing in a step re-renders only the row of that step', async () => {
    await openProcedure({ steps: [{}, {}] });
    await pressButtons(/Task 1/);
    const [editedRowProps, otherRowProps] = [getRowProps('Task 1'), getRowProps('Task 2')];

    await typeAndBlur('Title', 'Renamed');

    expect(getRowProps('Renamed')).not.toBe(editedRowProps);
    expect(getRowProps('Task 2')).toBe(otherRowProps);
  });
});

describe('the More menu', () => {
  test('Print QR is disabled by the save rule, and says why', async () => {
    await openProcedure({ steps: [] });

    await pressButtons('More');

    expect(getButton('Print QR')).toBeDisabled();
    expect(getButton('Print QR')).toHaveTextContent(/Add a step first\./);
  });

  test('Print QR opens the print screen', async () => {
    await openProcedure();

    await pressButtons('More', 'Print QR');

    expect(screen.getByRole('heading', { name: 'Print QR' })).toBeOnTheScreen();
  });

  test('Keep it leaves the procedure stored', async () => {
    const { readRecords } = await openProcedure();

    await pressButtons('More', 'Delete procedure', 'Keep it');

    expect((await readRecords()).procedures).toHaveLength(1);
  });

  test('deleting returns to the Library, past the viewer', async () => {
    await openProcedure();

    await pressButtons('More', 'Delete procedure', 'Delete');

    expect(screen.getByText('No procedures yet')).toBeOnTheScreen();
  });

  test('a pending autosave does not bring a deleted procedure back', async () => {
    const { readRecords } = await openProcedure();
    await pressButtons('More', 'Delete procedure');
    typeText('Title', 'Close the till');

    await pressButtons('Delete');
    await act(() => jest.runOnlyPendingTimersAsync());

    expect((await readRecords()).procedures).toEqual([]);
  });

  test('autosave still works after a deletion has failed', async () => {
    const { readRecords, services } = await openProcedure();
    const { disk } = services.fileStore;
    disk.shouldFailWrite = () => true;
    await pressButtons('More', 'Delete procedure', 'Delete');
    disk.shouldFailWrite = () => false;

    await typeAndBlur('Title', 'Close the till');

    expect((await readRecords()).procedures).toMatchObject([{ title: 'Close the till' }]);
  });
});
