import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/common/DialogHost';
import { ToastHost } from './components/common/ToastHost';
import { FONTS } from './constants/typography';
import { AppReactContext } from './hooks/useAppContext';
import { useLaunch } from './hooks/useLaunch';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/launch/ErrorScreen';
import { LoadingScreen } from './screens/launch/LoadingScreen';
import type { Services } from './services/services';

function AppContent({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [launch, retryLaunch] = useLaunch(services);
  const isLoading = launch.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) services.device.hideSplashScreen();
  }, [isLoading, services]);

  if (isLoading) return <LoadingScreen />;
  if (launch.status === 'failed')
    return <ErrorScreen failure={launch.failure} onRetry={retryLaunch} />;
  return (
    <AppReactContext value={launch.app}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <ErrorScreen failure="renderError" onRetry={resetErrorBoundary} />
        )}
      >
        <RootNavigator />
        <DialogHost />
        <ToastHost />
      </ErrorBoundary>
    </AppReactContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <AppContent services={services} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
