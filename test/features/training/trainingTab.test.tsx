import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildContent, buildLearner, buildProgress } from '../../fixtures/builders';
import {
  getButton,
  pressButtons,
  renderTrainingTab,
  selectOption,
} from '../../support/renderSession';

jest.useFakeTimers();

const sam = buildLearner({ displayName: 'Sam' });
const linh = buildLearner({ displayName: 'Linh' });
const unlearned = buildContent({ title: 'Mop', steps: [{ highlightNote: 'Wet floor.' }] });
const learned = buildContent({ title: 'Greet' });
const updated = buildContent({ title: 'Bake', revision: 2 });
const shop = {
  contents: [unlearned, learned, updated, buildContent({ title: 'Unfinished', steps: [] })],
  learners: [sam, linh],
  currentLearner: sam,
  progress: [
    buildProgress(sam, learned),
    buildProgress(sam, updated, {
      status: 'completed',
      lastScore: 1,
      lastTotal: 2,
      procedureRevision: 1,
    }),
  ],
};

function listShownTitles() {
  return screen.queryAllByText(/^(Mop|Greet|Bake|Unfinished)$/).map((text) => text.props.children);
}

test('the list keeps the Library order and leaves out drafts', async () => {
  await renderTrainingTab(shop);

  expect(listShownTitles()).toEqual(['Mop', 'Greet', 'Bake']);
});

test.each([
  ['Mop', 'Not started'],
  ['Greet', 'Learned'],
  ['Bake', 'Completed 1/2'],
  ['Bake', 'Updated — review'],
])('the card of %s shows "%s"', async (title, expectedBadge) => {
  await renderTrainingTab(shop);

  expect(within(getButton(title)).getByText(expectedBadge)).toBeVisible();
});

test('a card counts its highlighted notes', async () => {
  await renderTrainingTab(shop);

  expect(within(getButton('Mop')).getByText('1 important')).toBeVisible();
});

test('the learner card sums up the progress', async () => {
  await renderTrainingTab(shop);

  expect(screen.getByText('2 of 3 learned · 1 to review')).toBeVisible();
});

test.each([
  ['To learn 1', ['Mop']],
  ['To review 1', ['Bake']],
])('the filter "%s" lists only %j', async (chipName, expectedTitles) => {
  await renderTrainingTab(shop);

  await selectOption(chipName);

  expect(listShownTitles()).toEqual(expectedTitles);
});

test.each([
  ['To learn 0', 'All learned'],
  ['To review 0', 'Nothing to review'],
])('the empty filter "%s" says "%s"', async (chipName, expectedTitle) => {
  await renderTrainingTab({
    ...shop,
    contents: [learned],
    progress: [buildProgress(sam, learned)],
  });

  await selectOption(chipName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

test('a shop without procedures offers a template', async () => {
  await renderTrainingTab({ currentLearner: sam });

  expect(getButton('Start from a template')).toBeVisible();
});

test('switching learner shows that learner’s progress', async () => {
  await renderTrainingTab(shop);

  await pressButtons('Switch');
  await selectOption('Linh');

  expect(screen.getByText('0 of 3 learned')).toBeVisible();
});

test('the picked learner is still current after a relaunch', async () => {
  const { relaunch } = await renderTrainingTab({ ...shop, currentLearner: undefined });

  await pressButtons('Linh');

  expect((await relaunch()).getState().settings.currentLearnerId).toBe(linh.id);
});

test('a switch that cannot be stored says so', async () => {
  const { disk } = await renderTrainingTab(shop);
  disk.freeByteCount = 0;

  await pressButtons('Switch');
  await selectOption('Linh');

  expect(screen.getByText(/storage is full/)).toBeVisible();
});

test('an added learner becomes the current one', async () => {
  const { store } = await renderTrainingTab({});

  await pressButtons('Add learner');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Mateo ');
  await pressButtons('Add');

  const { learners, settings } = store.getState();
  expect(learners).toMatchObject([{ id: settings.currentLearnerId, displayName: 'Mateo' }]);
});

test('a name that differs only by letter case is refused', async () => {
  await renderTrainingTab(shop);

  await pressButtons('Switch', 'Add learner');
  fireEvent.changeText(screen.getByLabelText('Name'), 'LINH');
  await pressButtons('Add');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
});

test('a learner is renamed from the Switch sheet', async () => {
  await renderTrainingTab({ currentLearner: sam });

  await pressButtons('Switch', 'More', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Samuel');
  await pressButtons('Save');

  expect(screen.getByText('Samuel')).toBeVisible();
});

test('deleting the current learner from the Switch sheet asks who is training', async () => {
  await renderTrainingTab({ currentLearner: sam });

  await pressButtons('Switch', 'More', 'Delete learner', 'Delete');

  expect(screen.getByRole('heading', { name: 'Who is training?' })).toBeVisible();
});

test('a learner can be deleted while none is current', async () => {
  const { store } = await renderTrainingTab({ learners: [sam] });

  await pressButtons('More', 'Delete learner', 'Delete');

  expect(store.getState().learners).toEqual([]);
});

test('a card opens its procedure at step 1', async () => {
  await renderTrainingTab(shop);

  await pressButtons('Greet');

  expect(screen.getByText('Step 1 of 1')).toBeVisible();
});

test('a long list renders only its first cards', async () => {
  const contents = Array.from({ length: 200 }, () => buildContent({ title: 'Mop' }));
  await renderTrainingTab({ contents, currentLearner: sam });

  expect(listShownTitles().length).toBeLessThan(30);
});
