import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SheetProvider } from '../../src/shared/components/sheets/SheetProvider';
import { ToastProvider } from '../../src/shared/components/ToastProvider';
import { ServicesContext, ShopStoreContext } from '../../src/shared/contexts';
import { createI18n } from '../../src/shared/i18n/createI18n';
import type { RootParamList } from '../../src/shared/routes';
import type { ShopFixture } from '../fixtures/builders';
import { createFakeServices } from './createFakeServices';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator<RootParamList>();

export function BlankScreen() {
  return null;
}

/**
 * Mounts `screenByRouteName` alone, on its first route, which is much faster than `renderApp`.
 * Use BlankScreen for the routes that a test only navigates to.
 */
export async function renderScreens(
  screenByRouteName: Partial<Record<keyof RootParamList, ComponentType>>,
  fixture: ShopFixture = {},
) {
  const { store, fileStore, repository, relaunch } = await createTestStore(fixture);
  const services = createFakeServices(fileStore);
  const navigation = createNavigationContainerRef<RootParamList>();
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n('en')}>
        <ShopStoreContext value={store}>
          <ToastProvider>
            <SheetProvider>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  {Object.entries(screenByRouteName).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </Stack.Navigator>
              </NavigationContainer>
            </SheetProvider>
          </ToastProvider>
        </ShopStoreContext>
      </I18nextProvider>
    </ServicesContext>,
  );

  return {
    services,
    store,
    repository,
    relaunch,
    disk: fileStore.disk,
    user: userEvent.setup(),
    getCurrentRoute: () => navigation.getCurrentRoute(),
    navigate: (name: keyof RootParamList, params?: object) =>
      act(async () => navigation.navigate(name, params)),
    goBack: () => act(async () => navigation.goBack()),
  };
}
