import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from './design/theme';
import { AppContext, useData, useSettings } from './hooks/appContext';
import { createQueryClient, invalidateOnWrite } from './hooks/queryClient';
import { ErrorBoundary } from './initialization/ErrorBoundary';
import { StartupScreen } from './initialization/StartupScreen';
import { useStartup } from './initialization/useStartup';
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

function StartingApp({ services }: { services: AppServices }): ReactNode {
  const { value: runtime, error, retry } = useStartup(services);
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
