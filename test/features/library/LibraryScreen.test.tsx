import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCategory, buildContent } from '../../fixtures/builders';
import { renderApp } from '../../support/renderApp';
import { getButton, getCard, listCardTitles, pressMenuItem, searchFor } from './libraryQueries';

// The list and the tab bar update on timers, which must not fire between a test's steps.
jest.useFakeTimers();

const counter = buildCategory({ name: 'Counter' });
const kitchen = buildCategory({ name: 'Kitchen' });
const shop = {
  categories: [counter, kitchen],
  contents: [
    buildContent({ title: 'Open up', categoryId: counter.id }),
    buildContent({
      title: 'Wash hands',
      categoryId: counter.id,
      labels: ['hygiene'],
      steps: [{ highlightNote: 'Use soap.' }, {}],
    }),
  ],
};

function runAccessibilityAction(title: string, actionName: string) {
  fireEvent(getCard(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

function listAccessibilityActions(title: string) {
  return getCard(title).props.accessibilityActions.map(({ label }: { label: string }) => label);
}

describe('cards', () => {
  test('a card shows its step count, note count and labels', async () => {
    await renderApp(shop);

    expect(getCard('Wash hands')).toHaveTextContent(/2 steps.*1 important.*hygiene/);
  });

  test.each([
    ['sums up its labels past the fourth', '', /a1b2c3d4\+2$/],
    ['shows every label while searching', 'f6', /a1b2c3d4e5f6$/],
  ])('a card %s', async (_description, query, expectedText) => {
    const labels = ['a1', 'b2', 'c3', 'd4', 'e5', 'f6'];
    const { user } = await renderApp({ contents: [buildContent({ title: 'Mop', labels })] });

    await searchFor(user, query);

    expect(getCard('Mop')).toHaveTextContent(expectedText);
  });

  test('a procedure without a title shows as an untitled draft', async () => {
    await renderApp({ contents: [buildContent({ title: '' })] });

    expect(getCard('Untitled procedure')).toHaveTextContent(/Draft/);
  });

  test('Delete asks first, then removes the card', async () => {
    const { user } = await renderApp(shop);
    await pressMenuItem(user, 'Open up', 'Delete');
    expect(screen.getByRole('heading', { name: 'Delete “Open up”?' })).toBeOnTheScreen();

    await user.press(getButton('Delete'));

    await waitFor(() => expect(listCardTitles()).toEqual(['Wash hands']));
  });
});

describe('search', () => {
  test('a match shows even in a collapsed category', async () => {
    const { user } = await renderApp(shop);
    await user.press(getButton('Counter, 2 procedures'));

    await searchFor(user, 'HYG');

    expect(listCardTitles()).toEqual(['Wash hands']);
  });

  test('a query of spaces filters nothing', async () => {
    const { user } = await renderApp(shop);

    await searchFor(user, '  ');

    expect(getButton('Kitchen, 0 procedures')).toBeVisible();
  });

  test('a query without a match offers to show every procedure', async () => {
    const { user } = await renderApp(shop);
    await searchFor(user, 'oven');
    expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeVisible();

    await user.press(getButton('Show all procedures'));

    expect(listCardTitles()).toEqual(['Open up', 'Wash hands']);
  });

  test.each([
    ['lifts a card', '', ['selection']],
    ['lifts no card while searching', 'wash', []],
  ])('a long press %s', async (_description, query, expectedHaptics) => {
    const { user, services } = await renderApp(shop);
    await searchFor(user, query);

    fireEvent(getCard('Wash hands'), 'longPress');

    expect(services.device.triggeredHaptics).toEqual(expectedHaptics);
  });

  test('Add clears the query, which would hide what is added', async () => {
    const { user } = await renderApp(shop);
    await searchFor(user, 'wash');

    await user.press(getButton('Add'));

    expect(screen.getByLabelText('Search by name or label')).toHaveDisplayValue('');
  });
});

describe('moves', () => {
  test('the menu entries are accessibility actions, without Move up on a first card', async () => {
    await renderApp(shop);

    expect(listAccessibilityActions('Open up')).toEqual([
      'Edit',
      'Move to…',
      'Move down',
      'Delete',
    ]);
  });

  test('a move shows before its commit has finished', async () => {
    await renderApp(shop);

    runAccessibilityAction('Wash hands', 'Move up');

    expect(listCardTitles()).toEqual(['Wash hands', 'Open up']);
    await act(async () => {});
  });

  test('a move that fails is undone with a message', async () => {
    const { user, services } = await renderApp(shop);
    services.fileStore.disk.freeByteCount = 0;

    await pressMenuItem(user, 'Open up', 'Move down');

    expect(await screen.findByText(/storage is full/)).toBeVisible();
    expect(listCardTitles()).toEqual(['Open up', 'Wash hands']);
  });

  test('Move to… stores the chosen category', async () => {
    const { user, readRecords } = await renderApp(shop);
    await pressMenuItem(user, 'Open up', 'Move to…');

    await user.press(screen.getByRole('radio', { name: 'Kitchen' }));

    await screen.findByText('Moved to “Kitchen”');
    expect((await readRecords()).procedures).toContainEqual(
      expect.objectContaining({ title: 'Open up', categoryId: kitchen.id }),
    );
  });

  test('Move to… can create the category', async () => {
    const { user } = await renderApp(shop);
    await pressMenuItem(user, 'Open up', 'Move to…');
    await user.press(getButton('New category'));
    await user.paste(screen.getByLabelText('Name'), 'Morning');

    await user.press(getButton('Save'));

    expect(await screen.findByRole('button', { name: 'Morning, 1 procedure' })).toBeVisible();
  });
});

describe('categories', () => {
  test('pressing a header hides its cards', async () => {
    const { user } = await renderApp(shop);

    await user.press(getButton('Counter, 2 procedures'));

    expect(listCardTitles()).toEqual([]);
  });

  test('a category added to an empty library shows above the empty state', async () => {
    const { user } = await renderApp({});
    await user.press(getButton('Add'));
    await user.press(getButton('New category'));
    await user.paste(screen.getByLabelText('Name'), 'Bar');

    await user.press(getButton('Save'));

    expect(await screen.findByRole('button', { name: 'Bar, 0 procedures' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'No procedures yet' })).toBeVisible();
  });

  test('the name of another category is refused in any letter case', async () => {
    const { user } = await renderApp(shop);
    await pressMenuItem(user, 'Counter', 'Rename');
    await user.paste(screen.getByLabelText('Name'), ' kitchen ');

    await user.press(getButton('Save'));

    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  });

  test('a category can change the letter case of its own name', async () => {
    const { user } = await renderApp(shop);
    await pressMenuItem(user, 'Counter', 'Rename');
    await user.paste(screen.getByLabelText('Name'), 'COUNTER');

    await user.press(getButton('Save'));

    expect(await screen.findByRole('button', { name: 'COUNTER, 2 procedures' })).toBeVisible();
  });

  test('Move up puts a category above the previous one', async () => {
    const { user } = await renderApp(shop);

    await pressMenuItem(user, 'Kitchen', 'Move up');

    const [firstHeader] = screen.getAllByRole('button', { expanded: true });
    expect(firstHeader).toHaveAccessibleName('Kitchen, 0 procedures');
  });

  test('Delete says where the procedures go, then moves them there', async () => {
    const { user } = await renderApp(shop);
    await pressMenuItem(user, 'Counter', 'Delete');
    expect(screen.getByText(/2 procedures are kept and move to Uncategorized/)).toBeOnTheScreen();

    await user.press(getButton('Delete'));

    expect(
      await screen.findByRole('button', { name: 'Uncategorized, 2 procedures' }),
    ).toBeVisible();
  });
});
