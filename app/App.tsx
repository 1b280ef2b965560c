import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Component, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorState } from './components/ui/QueryView';
import { Screen } from './components/ui/Screen';
import { ThemeProvider, useTheme } from './design/theme';
import { AppContext, useData, useSettings, type AppRuntime } from './hooks/appContext';
import { createQueryClient, invalidateOnWrite } from './hooks/queryClient';
import { useTask } from './hooks/useTask';
import { t } from './i18n';
import { startApp } from './initialization/startApp';
import { StartupScreen } from './initialization/StartupScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './platform/services';

export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StartingApp services={services} />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

// Android can recreate the activity, and so mount the app again, in a running JavaScript runtime.
// A second start would open a second writer, and delete the files of an import under way as orphans.
const startupByServices = new WeakMap<AppServices, Promise<AppRuntime>>();

function startAppOnce(services: AppServices): Promise<AppRuntime> {
  const startup = startupByServices.get(services) ?? startApp(services);
  startupByServices.set(services, startup);
  startup.catch(() => startupByServices.delete(services));
  return startup;
}

function StartingApp({ services }: { services: AppServices }): ReactNode {
  const startup = useTask('startup', () => startAppOnce(services).finally(hideSplashScreen));
  const { value: runtime, error, retry } = startup;
  return runtime ? (
    <AppContext value={runtime}>
      <StartedApp />
    </AppContext>
  ) : (
    <ThemeProvider preference="system">
      <ThemedStatusBar />
      <StartupScreen error={error} onRetry={retry} />
    </ThemeProvider>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Turns an error during rendering into a screen with Retry; a release build would otherwise exit. */
class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

function StartedApp(): ReactNode {
  const queryClient = useQueryClient();
  const { database } = useData();
  useEffect(() => invalidateOnWrite(queryClient, database), [queryClient, database]);
  return (
    <ThemeProvider preference={useSettings((settings) => settings.theme)}>
      <ThemedStatusBar />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}
