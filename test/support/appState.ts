import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
});

/** Sets `state` on React Native's AppState mock, and calls the listeners that it has recorded. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}
