import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ProcedureContent } from '../../src/domain/procedureContent';
import type { Learner } from '../../src/domain/records';
import { ExecutionScreen } from '../../src/features/execution/screens/ExecutionScreen';
import { QuizScreen } from '../../src/features/quiz/screens/QuizScreen';
import { TrainingScreen } from '../../src/features/training/screens/TrainingScreen';
import { TrainingSessionScreen } from '../../src/features/training/screens/TrainingSessionScreen';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/shared/session/DoubleTapGuard';
import {
  buildContent,
  buildLearner,
  type ContentFields,
  type ShopFixture,
} from '../fixtures/builders';
import { renderScreens } from './renderScreens';

const TRAINING_SCREENS = {
  Tabs: TrainingScreen,
  TrainingSession: TrainingSessionScreen,
  Quiz: QuizScreen,
  Execution: ExecutionScreen,
};

/** Advances the fake timers, and lets pending commits settle. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Presses each button in turn, once the double-tap timeout has passed. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    fireEvent.press(getButton(name));
    await advanceTime(0);
  }
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

/** Renders the Training tab in a stack with its sessions. Requires fake timers. */
export async function renderTrainingTab(fixture: ShopFixture) {
  const app = await renderScreens(TRAINING_SCREENS, fixture);
  await advanceTime(0);
  return { ...app, device: app.services.device };
}

/** Opens `routeName` on a procedure built from `fields`, with Sam as the current learner. */
export async function renderSession(
  routeName: 'TrainingSession' | 'Quiz' | 'Execution',
  fields: ContentFields = {},
  overrideFixture: (learner: Learner, content: ProcedureContent) => ShopFixture = () => ({}),
) {
  const learner = buildLearner();
  const content = buildContent(fields);
  const session = await renderTrainingTab({
    contents: [content],
    currentLearner: learner,
    ...overrideFixture(learner, content),
  });
  const procedureId = content.procedure.id;
  await session.navigate(routeName, { procedureId, learnerId: learner.id });
  await advanceTime(0);
  return { ...session, learner, content, procedureId };
}
