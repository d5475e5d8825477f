import { act, screen, type UserEventInstance } from '@testing-library/react-native';
import { LearnerDetailScreen } from '../../../src/features/learners/screens/LearnerDetailScreen';
import { LearnerListScreen } from '../../../src/features/learners/screens/LearnerListScreen';
import {
  buildContent,
  buildLearner,
  buildProgress,
  type ShopFixture,
} from '../../fixtures/builders';
import { BlankScreen, renderScreens } from '../../support/renderScreens';

// A virtualized list updates on a timer, which would fire outside act().
jest.useFakeTimers();

const SCREENS = {
  LearnerList: LearnerListScreen,
  LearnerDetail: LearnerDetailScreen,
  Viewer: BlankScreen,
};

const sam = buildLearner({ displayName: 'Sam' });
const linh = buildLearner({ displayName: 'Linh' });
const register = buildContent({ title: 'Close the register', revision: 2 });
const fridge = buildContent({ title: 'Check the fridge' });
const SHOP: ShopFixture = {
  learners: [sam, linh],
  contents: [register, fridge],
  progress: [
    buildProgress(sam, register, {
      status: 'completed',
      learnedAt: '2026-01-04T12:00:00.000Z',
      completedAt: '2026-01-06T12:00:00.000Z',
      lastScore: 1,
      lastTotal: 2,
      procedureRevision: 1,
    }),
  ],
};

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function pressButtons(user: UserEventInstance, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(getButton(name));
  }
}

async function addLearner(user: UserEventInstance, name: string) {
  await user.press(getButton('Add learner'));
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(getButton('Add'));
}

async function renameLearner(user: UserEventInstance, name: string) {
  await pressButtons(user, 'More', 'Rename');
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(getButton('Save'));
}

async function renderSamDetail(fixture: ShopFixture = SHOP) {
  const app = await renderScreens(SCREENS, fixture);
  await app.user.press(getButton(/Sam/));
  return app;
}

describe('list', () => {
  test('without learners it shows the empty state', async () => {
    await renderScreens(SCREENS);

    expect(screen.getByRole('heading', { name: 'No learners yet' })).toBeVisible();
  });

  test('each learner shows their progress', async () => {
    await renderScreens(SCREENS, SHOP);

    expect(getButton(/Sam/)).toHaveTextContent(/1 of 2 learned.*1 to review/);
    expect(getButton(/Linh/)).toHaveTextContent(/0 of 2 learned/);
  });

  test('an added learner appears', async () => {
    const { user } = await renderScreens(SCREENS);

    await addLearner(user, 'Mateo');

    expect(getButton(/Mateo/)).toBeVisible();
  });

  test('a name that differs only by case and outer spaces is refused', async () => {
    const { user, store } = await renderScreens(SCREENS, SHOP);

    await addLearner(user, ' sAM ');

    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
    expect(store.getState().learners).toHaveLength(2);
  });

  test('a learner is renamed from their menu', async () => {
    const { user } = await renderScreens(SCREENS, { learners: [sam] });

    await renameLearner(user, 'Samuel');

    expect(getButton(/Samuel/)).toBeVisible();
  });

  test('a learner is deleted from their menu', async () => {
    const { user } = await renderScreens(SCREENS, { learners: [sam] });

    await pressButtons(user, 'More', 'Delete learner', 'Delete');

    expect(screen.getByRole('heading', { name: 'No learners yet' })).toBeVisible();
  });

  test('on a full disk the form says so and keeps the name', async () => {
    const { user, disk } = await renderScreens(SCREENS);
    disk.freeByteCount = 0;

    await addLearner(user, 'Mateo');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mateo');
  });
});

describe('grid', () => {
  test('a row shows both dates, the score and the need to review', async () => {
    await renderSamDetail();

    expect(getButton(/Close the register/)).toHaveTextContent(
      /4 Jan.*6 Jan.*Completed 1\/2.*Updated — review/,
    );
  });

  test('a screen reader hears which date is which', async () => {
    await renderSamDetail();

    expect(screen.getByLabelText(/^Learned 4 Jan/)).toBeVisible();
    expect(screen.getByLabelText(/^Completed 6 Jan/)).toBeVisible();
  });

  test('a procedure without progress is Not started', async () => {
    await renderSamDetail();

    expect(getButton(/Check the fridge/)).toHaveTextContent(/Not started/);
  });

  test('a row opens its procedure', async () => {
    const { user, getCurrentRoute } = await renderSamDetail();

    await user.press(getButton(/Check the fridge/));

    expect(getCurrentRoute().params).toEqual({ procedureId: fridge.procedure.id });
  });

  test('without procedures it shows the empty state', async () => {
    await renderSamDetail({ learners: [sam] });

    expect(screen.getByRole('heading', { name: 'Nothing to learn yet' })).toBeVisible();
  });
});

describe('rename', () => {
  test('the list shows the new name after going back', async () => {
    const { user, goBack } = await renderSamDetail();

    await renameLearner(user, 'Samuel');
    await goBack();

    expect(getButton(/Samuel/)).toBeVisible();
  });

  test('another learner’s name is refused', async () => {
    const { user } = await renderSamDetail();

    await renameLearner(user, 'linh');

    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  });

  test('the letter case of the learner’s own name can be changed', async () => {
    const { user } = await renderSamDetail();

    await renameLearner(user, 'SAM');

    expect(screen.getByRole('heading', { name: 'SAM' })).toBeVisible();
  });
});

describe('delete', () => {
  test('it asks first and says what goes with the learner', async () => {
    const { user } = await renderSamDetail();

    await pressButtons(user, 'More', 'Delete learner');

    expect(screen.getByText(/progress on 1 procedure and their quiz scores/)).toBeOnTheScreen();
  });

  test('Cancel keeps the learner', async () => {
    const { user, store } = await renderSamDetail();

    await pressButtons(user, 'More', 'Delete learner', 'Cancel');

    expect(store.getState().learners).toContainEqual(sam);
  });

  test('Delete returns to the list without the learner', async () => {
    const { user, getCurrentRoute } = await renderSamDetail();

    await pressButtons(user, 'More', 'Delete learner', 'Delete');

    expect(getCurrentRoute().name).toBe('LearnerList');
    expect(screen.queryByRole('button', { name: /Sam/ })).toBeNull();
  });

  test('a failed delete is shown and stays on the learner', async () => {
    const { user, disk, getCurrentRoute } = await renderSamDetail();
    disk.shouldFailWrite = () => true;

    await pressButtons(user, 'More', 'Delete learner', 'Delete');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(getCurrentRoute().name).toBe('LearnerDetail');
  });

  test('a learner deleted from another screen is shown as gone', async () => {
    const { store } = await renderSamDetail();

    await act(() => store.deleteLearner(sam));

    expect(screen.getByText('This learner is gone')).toBeVisible();
  });
});
