import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { AppRuntime } from '@/hooks/appContext';
import type { AppServices } from '@/platform/services';
import { startApp } from './startApp';

type StartupResult = { runtime: AppRuntime } | { error: unknown };

interface Startup {
  /** Null while start-up runs. */
  result: StartupResult | null;
  retry: () => void;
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

export function useStartup(services: AppServices): Startup {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startAppOnce(services)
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
