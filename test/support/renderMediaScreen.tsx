import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MediaViewerScreen } from '../../src/features/capture/screens/MediaViewerScreen';
import { PhotoCaptureScreen } from '../../src/features/capture/screens/PhotoCaptureScreen';
import { VideoCaptureScreen } from '../../src/features/capture/screens/VideoCaptureScreen';
import { VoiceCaptureScreen } from '../../src/features/capture/screens/VoiceCaptureScreen';
import { SheetProvider } from '../../src/shared/components/sheets/SheetProvider';
import { ToastProvider } from '../../src/shared/components/ToastProvider';
import { ServicesContext, ShopStoreContext } from '../../src/shared/contexts';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { StepMediaEditor } from '../../src/shared/media/StepMediaEditor';
import type { MediaTarget } from './createMediaTarget';

const Stack = createNativeStackNavigator();
const i18n = createI18n('en');

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

/** Advances the fake clock, and lets the promises that it settles run. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}

/** Renders `element`, by default the target's media editor, with the screens that it opens. */
export async function renderMediaScreen(
  { services, store, location }: MediaTarget,
  element: ReactElement = <StepMediaEditor location={location} />,
) {
  const wrapElement = (child: ReactElement | null) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ShopStoreContext value={store}>
          <I18nextProvider i18n={i18n}>
            <ToastProvider>
              <SheetProvider>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Host">{() => child}</Stack.Screen>
                    <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
                    <Stack.Screen name="VideoCapture" component={VideoCaptureScreen} />
                    <Stack.Screen name="VoiceCapture" component={VoiceCaptureScreen} />
                    <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
                  </Stack.Navigator>
                </NavigationContainer>
              </SheetProvider>
            </ToastProvider>
          </I18nextProvider>
        </ShopStoreContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(wrapElement(element));
  await advanceTime(0);
  return { unmountElement: () => screen.rerender(wrapElement(null)) };
}
