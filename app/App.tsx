import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from './design/theme';
import { AppContext, useSettings } from './hooks/appContext';
import { ErrorBoundary } from './initialization/ErrorBoundary';
import { StartupScreen } from './initialization/StartupScreen';
import { useStartup } from './initialization/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './platform/services';

export function App({ services }: { services: AppServices }): ReactNode {
  const { result, retry } = useStartup(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {result && 'runtime' in result ? (
          <AppContext value={result.runtime}>
            <StartedApp />
          </AppContext>
        ) : (
          <ThemeProvider preference="system">
            <ThemedStatusBar />
            <StartupScreen error={result?.error} onRetry={retry} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartedApp(): ReactNode {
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
