import './global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppNavigation } from './app/navigation/AppNavigation';
import { ErrorBoundary } from './components/failures/ErrorBoundary';
import { StartFailure } from './components/failures/StartFailure';
import { SheetProvider, Toaster } from './components/ui';
import { RuntimeContext } from './contexts/RuntimeContext';
import { useRuntimeStart } from './hooks/useRuntimeStart';
import type { Runtime } from './services/runtime';
import type { Services } from './services/types';

void SplashScreen.preventAutoHideAsync();

const FONTS = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, ...Ionicons.font };

function RunningApp({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <ErrorBoundary>
              <SheetProvider>
                <AppNavigation />
              </SheetProvider>
            </ErrorBoundary>
            <Toaster />
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { runtime, hasFailed, retry } = useRuntimeStart(services);

  if (!(runtime || hasFailed) || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }} onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {runtime ? <RunningApp runtime={runtime} /> : <StartFailure onRetry={retry} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
