import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import type { ProcedureContent } from '../../src/domain/procedureContent';
import type { Learner } from '../../src/domain/records';
import { ExecutionScreen } from '../../src/features/execution/screens/ExecutionScreen';
import { QuizScreen } from '../../src/features/quiz/screens/QuizScreen';
import { TrainingScreen } from '../../src/features/training/screens/TrainingScreen';
import { TrainingSessionScreen } from '../../src/features/training/screens/TrainingSessionScreen';
import { SheetProvider } from '../../src/shared/components/sheets/SheetProvider';
import { ToastProvider } from '../../src/shared/components/ToastProvider';
import { ServicesContext, ShopStoreContext } from '../../src/shared/contexts';
import { createI18n } from '../../src/shared/i18n/createI18n';
import type { RootParamList } from '../../src/shared/routes';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/shared/session/DoubleTapGuard';
import {
  buildContent,
  buildLearner,
  type ContentFields,
  type ShopFixture,
} from '../fixtures/builders';
import { createFakeServices } from './createFakeServices';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator<RootParamList>();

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

/**
 * Renders the Training tab in a stack with its sessions. Unlike renderApp it exposes the store, so
 * that a test can change records during a session. Requires fake timers.
 */
export async function renderTrainingTab(fixture: ShopFixture) {
  const testStore = await createTestStore(fixture);
  const services = createFakeServices(testStore.fileStore);
  const navigation = createNavigationContainerRef<RootParamList>();
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n('en')}>
        <ShopStoreContext value={testStore.store}>
          <ToastProvider>
            <SheetProvider>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Tabs" component={TrainingScreen} />
                  <Stack.Screen name="TrainingSession" component={TrainingSessionScreen} />
                  <Stack.Screen name="Quiz" component={QuizScreen} />
                  <Stack.Screen name="Execution" component={ExecutionScreen} />
                </Stack.Navigator>
              </NavigationContainer>
            </SheetProvider>
          </ToastProvider>
        </ShopStoreContext>
      </I18nextProvider>
    </ServicesContext>,
  );
  await advanceTime(0);
  return { ...testStore, navigation, device: services.device, disk: testStore.fileStore.disk };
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
  act(() => session.navigation.navigate(routeName, { procedureId, learnerId: learner.id }));
  await advanceTime(0);
  return { ...session, learner, content, procedureId };
}
