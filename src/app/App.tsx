import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SYSTEM_LANGUAGE } from '../domain/settings';
import type { Services } from '../platform/Services';
import { ServicesContext } from '../shared/contexts';
import { createI18n } from '../shared/i18n/createI18n';
import { resolveLanguage } from '../shared/i18n/languages';
import { StartupGate } from './StartupGate';

export function App({ services }: { services: Services }): ReactElement {
  const [i18n] = useState(() =>
    createI18n(resolveLanguage(SYSTEM_LANGUAGE, services.device.getLanguageTags())),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <StartupGate />
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
