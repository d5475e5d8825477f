import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ProcedureContent } from '../../../src/domain/procedureContent';
import { ViewerScreen } from '../../../src/features/viewer/screens/ViewerScreen';
import {
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
  createSequentialId,
  type ShopFixture,
} from '../../fixtures/builders';
import { BlankScreen, renderScreens } from '../../support/renderScreens';

// ReturnTapGuard updates on a timer, which would fire outside act().
jest.useFakeTimers();

const SCREENS = {
  Tabs: BlankScreen,
  Viewer: ViewerScreen,
  ProcedureEditor: BlankScreen,
  Share: BlankScreen,
  TrainingSession: BlankScreen,
  Execution: BlankScreen,
  LearnerDetail: BlankScreen,
};
const NOTED_STEPS = [
  {},
  { highlightNote: 'Lock the door.' },
  {},
  { highlightNote: 'Sign the slip.' },
];
const DELETED_STEP_NOTICE = /That step is no longer in this procedure/;

async function renderViewer(content: ProcedureContent, fixture: ShopFixture = {}) {
  const app = await renderScreens(SCREENS, { contents: [content], ...fixture });
  const procedureId = content.procedure.id;
  await app.navigate('Viewer', { procedureId });
  return { ...app, procedureId };
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('content', () => {
  test('the header shows the category and the date of the last edit', async () => {
    const category = buildCategory({ name: 'Counter' });

    await renderViewer(buildContent({ categoryId: category.id }), { categories: [category] });

    expect(screen.getByText(/^Counter · Updated 8 Jan/)).toBeVisible();
  });

  test('the description and the labels are shown', async () => {
    await renderViewer(buildContent({ description: 'Every night.', labels: ['cash'] }));

    expect(screen.getByText('Every night.')).toBeVisible();
    expect(screen.getByText('cash')).toBeVisible();
  });

  test('every step is shown, in order', async () => {
    await renderViewer(buildContent({ steps: [{}, {}, {}] }));

    const titles = screen.getAllByText(/^Task/).map((heading) => heading.props.children);
    expect(titles).toEqual(['Task 1', 'Task 2', 'Task 3']);
  });

  test('a warning block comes between the step’s title and its text', async () => {
    await renderViewer(
      buildContent({
        steps: [{ title: 'Part: title', body: 'Part: body', highlightNote: 'Part: note' }],
      }),
    );

    const texts = screen.getAllByText(/^Part:/).map((text) => text.props.children);
    expect(texts).toEqual(['Part: title', 'Part: note', 'Part: body']);
  });

  test('a highlighted step without a note shows its text once, in the block', async () => {
    await renderViewer(buildContent({ steps: [{ body: 'Unplug it.', highlighted: true }] }));

    expect(screen.getByRole('note')).toHaveTextContent(/Unplug it\./);
    expect(screen.getAllByText('Unplug it.')).toHaveLength(1);
  });

  test('an edit shows on returning from the editor', async () => {
    const { store, user, goBack, procedureId } = await renderViewer(buildContent());
    await user.press(getButton('Edit'));
    await act(() =>
      store.editProcedure(procedureId, (content) => ({
        ...content,
        procedure: { ...content.procedure, title: 'Cash up' },
      })),
    );

    await goBack();

    expect(screen.getByRole('heading', { name: 'Cash up' })).toBeVisible();
  });

  test('a procedure deleted meanwhile says that it is gone', async () => {
    const { store, procedureId } = await renderViewer(buildContent());

    await act(() => store.deleteProcedure(procedureId));

    expect(screen.getByText('This procedure is gone')).toBeVisible();
  });
});

describe('notes summary', () => {
  test('it counts the notes and names their steps', async () => {
    await renderViewer(buildContent({ steps: NOTED_STEPS }));

    expect(getButton(/2 important notes/)).toHaveTextContent(/Steps 2, 4/);
  });

  test('it expands to list every note with its step', async () => {
    const { user } = await renderViewer(buildContent({ steps: NOTED_STEPS }));

    await user.press(getButton(/2 important notes/));

    expect(getButton(/Lock the door/)).toHaveTextContent(/Step 2 · Task 2/);
    expect(getButton(/Sign the slip/)).toHaveTextContent(/Step 4 · Task 4/);
  });

  test('it leaves out a note that is switched off', async () => {
    await renderViewer(buildContent({ steps: [{ highlightNote: 'Old.', highlighted: false }] }));

    expect(screen.queryByText(/important note/)).toBeNull();
  });

  test('a screen reader hears the note that an entry jumps to', async () => {
    const { user } = await renderViewer(buildContent({ steps: NOTED_STEPS }));
    await user.press(getButton(/2 important notes/));

    await user.press(getButton(/Sign the slip/));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 4. Important: Sign the slip.',
    );
  });
});

test('a screen reader hears the note of a scanned step', async () => {
  const content = buildContent({ steps: NOTED_STEPS });
  const { navigate } = await renderScreens(SCREENS, { contents: [content] });

  await navigate('Viewer', { procedureId: content.procedure.id, stepId: content.steps[1].id });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Step 2. Important: Lock the door.',
  );
});

describe('new params on a mounted viewer', () => {
  test('a deleted step shows the notice', async () => {
    const { navigate, procedureId } = await renderViewer(buildContent());

    await navigate('Viewer', { procedureId, stepId: createSequentialId() });

    expect(screen.getByText(DELETED_STEP_NOTICE)).toBeVisible();
  });

  test('an existing step removes the notice', async () => {
    const content = buildContent();
    const { navigate, procedureId } = await renderViewer(content);
    await navigate('Viewer', { procedureId, stepId: createSequentialId() });

    await navigate('Viewer', { procedureId, stepId: content.steps[0].id });

    expect(screen.queryByText(DELETED_STEP_NOTICE)).toBeNull();
  });

  test('a step of another procedure opens that procedure', async () => {
    const [first, second] = [buildContent(), buildContent({ title: 'Open the shop' })];
    const { navigate } = await renderViewer(first, { contents: [first, second] });

    await navigate('Viewer', { procedureId: second.procedure.id, stepId: second.steps[0].id });

    expect(screen.getByRole('heading', { name: 'Open the shop' })).toBeVisible();
    expect(screen.queryByText(DELETED_STEP_NOTICE)).toBeNull();
  });
});

describe('actions', () => {
  test.each([
    ['Train', 'TrainingSession'],
    ['Execute', 'Execution'],
    ['Share', 'Share'],
    ['Edit', 'ProcedureEditor'],
  ])('%s opens the route %s for this procedure', async (label, name) => {
    const { user, getCurrentRoute, procedureId } = await renderViewer(buildContent());

    await user.press(getButton(label));

    expect(getCurrentRoute()).toMatchObject({ name, params: { procedureId } });
  });

  test('the second tap of a double tap on a run’s Done starts no other run', async () => {
    const { user, goBack, getCurrentRoute } = await renderViewer(buildContent());
    await user.press(getButton('Execute'));
    await goBack();

    await user.press(getButton('Execute'));

    expect(getCurrentRoute().name).toBe('Viewer');
  });

  test.each(['Train', 'Execute', 'Share'])('%s is disabled for a draft', async (label) => {
    await renderViewer(buildContent({ title: '' }));

    expect(getButton(label)).toBeDisabled();
  });

  test.each([
    ['Add a title first.', { title: '' }],
    ['Add a step first.', { steps: [] }],
    ['Add a title and a step first.', { title: '', steps: [] }],
  ])('a draft says "%s"', async (expectedReason, fields) => {
    await renderViewer(buildContent(fields));

    expect(screen.getByText(expectedReason)).toBeVisible();
  });

  test('a procedure without steps offers to write them', async () => {
    const { user, getCurrentRoute } = await renderViewer(buildContent({ steps: [] }));

    await user.press(getButton('Write the steps'));

    expect(getCurrentRoute().name).toBe('ProcedureEditor');
  });
});

describe('who has learned it', () => {
  function buildTrainedTeam(content: ProcedureContent, learnerCount: number) {
    const learners = Array.from({ length: learnerCount }, (_, index) =>
      buildLearner({ displayName: `Learner ${index + 1}` }),
    );
    return { learners, progress: learners.map((learner) => buildProgress(learner, content)) };
  }

  test('a learner shows with their date, score and need to review', async () => {
    const content = buildContent({ revision: 2 });
    const sam = buildLearner();
    const fields = {
      status: 'completed',
      lastScore: 1,
      lastTotal: 2,
      procedureRevision: 1,
    } as const;

    await renderViewer(content, {
      learners: [sam],
      progress: [buildProgress(sam, content, fields)],
    });

    expect(getButton(/Sam/)).toHaveTextContent(/8 Jan.*Completed 1\/2.*Updated — review/);
  });

  test('a learner opens their grid', async () => {
    const content = buildContent();
    const team = buildTrainedTeam(content, 1);
    const { user, getCurrentRoute } = await renderViewer(content, team);

    await user.press(getButton(/Learner 1/));

    expect(getCurrentRoute().params).toEqual({ learnerId: team.learners[0].id });
  });

  test('only five of fifty learners are drawn on opening', async () => {
    const content = buildContent();

    await renderViewer(content, buildTrainedTeam(content, 50));

    expect(screen.getAllByText(/^Learner \d/)).toHaveLength(5);
  });

  test('Show all lists the rest', async () => {
    const content = buildContent();
    const { user } = await renderViewer(content, buildTrainedTeam(content, 6));

    await user.press(getButton('Show all 6'));

    expect(screen.getByText('Learner 6')).toBeOnTheScreen();
  });
});

describe('recent runs', () => {
  test('the last five runs are listed, newest first', async () => {
    const content = buildContent();
    const executionRuns = [11, 12, 13, 14, 15, 16].map((day) =>
      buildRun(content, { startedAt: `2026-01-${day}T12:00:00.000Z` }),
    );

    await renderViewer(content, { executionRuns });

    const days = screen.getAllByText(/^1\d Jan/).map((text) => parseInt(text.props.children, 10));
    expect(days).toEqual([16, 15, 14, 13, 12]);
  });

  test('a finished run shows its learner and its duration', async () => {
    const content = buildContent();
    const sam = buildLearner();
    const run = buildRun(content, { learnerId: sam.id, endedAt: '2026-01-08T09:07:12.000Z' });

    await renderViewer(content, { learners: [sam], executionRuns: [run] });

    expect(screen.getByText('Sam')).toBeVisible();
    expect(screen.getByText(/7 min 12 s$/)).toBeVisible();
  });

  test('an abandoned run shows how many steps were confirmed', async () => {
    const content = buildContent({ steps: [{}, {}, {}] });
    const run = buildRun(content, { state: 'abandoned', confirmedStepIds: [content.steps[0].id] });

    await renderViewer(content, { executionRuns: [run] });

    expect(screen.getByText('Abandoned')).toBeVisible();
    expect(screen.getByText(/· 1 step$/)).toBeVisible();
  });

  test('a new run shows on returning from Execute', async () => {
    const content = buildContent();
    const { store, user, goBack } = await renderViewer(content);
    await user.press(getButton('Execute'));
    await act(() => store.commit(() => ({ put: { executionRuns: [buildRun(content)] } })));

    await goBack();

    expect(screen.getByText('Done')).toBeVisible();
  });

  test('a failed query can be tried again', async () => {
    const content = buildContent();
    const { repository, navigate, user } = await renderScreens(SCREENS, {
      contents: [content],
      executionRuns: [buildRun(content)],
    });
    jest.spyOn(repository, 'listRecentRuns').mockRejectedValueOnce(new Error('disk I/O error'));
    await navigate('Viewer', { procedureId: content.procedure.id });

    await user.press(getButton('Try again'));

    expect(screen.getByText('Done')).toBeVisible();
  });
});
