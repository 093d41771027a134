import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useOpenRuntime } from './screens/hooks/useOpenRuntime';
import { RuntimeContext } from './screens/hooks/useRuntime';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { RenderErrorScreen } from './screens/recovery/RenderErrorScreen';
import { StartupErrorScreen } from './screens/recovery/StartupErrorScreen';
import type { Services } from './services/services';
import { LoadingScreen } from './ui/LoadingScreen';
import { SchemeProvider } from './ui/SchemeProvider';
import { ToastProvider } from './ui/Toast';
import { useAppFonts } from './ui/useAppFonts';

interface AppProps {
  services: Services;
}

function AppContent({ services }: AppProps): ReactNode {
  const areFontsReady = useAppFonts();
  const startup = useOpenRuntime(services);
  const isLoading = !areFontsReady || startup.status === 'opening';

  useEffect(() => {
    if (!isLoading) services.hideSplashScreen();
  }, [services, isLoading]);

  if (isLoading) return <LoadingScreen />;
  if (startup.status === 'failed') {
    return <StartupErrorScreen cause={startup.cause} onRetry={startup.retryOpen} />;
  }
  return (
    <RuntimeContext value={startup.runtime}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </RuntimeContext>
  );
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <SchemeProvider>
          <AppContent services={services} />
        </SchemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
