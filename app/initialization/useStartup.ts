import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { AppRuntime } from '@/hooks/appContext';
import type { Query } from '@/hooks/useQuery';
import { useTask } from '@/hooks/useTask';
import type { AppServices } from '@/platform/services';
import { startApp } from './startApp';

// Android can recreate the activity, and so mount the app again, in a running JavaScript runtime.
// A second start would open a second writer, and delete the files of an import under way as orphans.
const startupByServices = new WeakMap<AppServices, Promise<AppRuntime>>();

function startAppOnce(services: AppServices): Promise<AppRuntime> {
  const startup = startupByServices.get(services) ?? startApp(services);
  startupByServices.set(services, startup);
  startup.catch(() => startupByServices.delete(services));
  return startup;
}

export function useStartup(services: AppServices): Query<AppRuntime> {
  return useTask('startup', () => startAppOnce(services).finally(hideSplashScreen));
}
