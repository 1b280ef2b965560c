import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { AppRuntime } from '../hooks/appContext';
import type { AppServices } from '../platform/services';
import { startApp } from './startApp';

type StartupResult = { runtime: AppRuntime } | { error: unknown };

interface Startup {
  /** Null while start-up runs. */
  result: StartupResult | null;
  retry: () => void;
}

export function useStartup(services: AppServices): Startup {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startApp(services)
      .then(
        (runtime) => setResult({ runtime }),
        (error: unknown) => setResult({ error }),
      )
      .finally(hideSplashScreen);
  }, [services, attemptCount]);

  function retry(): void {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { result, retry };
}
