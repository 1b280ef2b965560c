import type { ProgressOptions } from '@/data/core/progress';
import { useServices } from '@/hooks/appContext';
import { useDialogs } from '@/components/overlays/useDialogs';

type RunPackageTask = <Result>(
  title: string,
  task: (options: ProgressOptions) => Promise<Result>,
) => Promise<Result>;

/** Shows progress and keeps the screen on: a large case takes minutes, and a lock suspends the app. */
export function usePackageTask(): RunPackageTask {
  const { setScreenAwake } = useServices();
  const { runWithProgress } = useDialogs();
  return (title, task) =>
    runWithProgress({ title }, async (options) => {
      // The task's outcome does not depend on these calls.
      void setScreenAwake(true).catch(() => undefined);
      try {
        return await task(options);
      } finally {
        void setScreenAwake(false).catch(() => undefined);
      }
    });
}
