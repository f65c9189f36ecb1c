import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fontAssets } from './assets/fonts';
import { PromptHost } from './components/PromptHost';
import { GateContext, ServicesContext } from './hooks/useServices';
import { i18n, localeFor } from './i18n';
import { CrashBoundary } from './navigation/CrashBoundary';
import { Root } from './navigation/Root';
import type { Services } from './services';
import type { Gate } from './store/session';

const [{ languageTag }] = getLocales();
void i18n.changeLanguage(localeFor(languageTag, languageTag));

export function App({ services, gate }: { services: Services; gate: Gate }) {
  const [fontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <GateContext value={gate}>
              <StatusBar style="dark" />
              <CrashBoundary>
                <services.SoleInstance>
                  <Root hasFonts={fontsLoaded || !!fontError} />
                </services.SoleInstance>
              </CrashBoundary>
              <PromptHost />
            </GateContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
