import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToast } from './components/AppToast';
import { RootNavigator } from './navigation/RootNavigator';
import { StoreProvider } from './redux/StoreProvider';
import { AppErrorBoundary } from './screens/error/AppErrorBoundary';
import type { Services } from './services/types';
import { FONT_ASSETS } from './theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above every screen, with access to the store. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The system font is a usable fallback, so a font error does not block the app.
  const isReady = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <StoreProvider services={services}>
          <AppErrorBoundary>
            {isReady && <RootNavigator onReady={SplashScreen.hide} />}
          </AppErrorBoundary>
          {overlay}
        </StoreProvider>
        <AppToast />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
