import { useState } from 'react';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { ProgressOptions } from '@/data/core/progress';
import { useScreenAwake } from '@/hooks/useScreenAwake';

type RunPackageTask = <Result>(
  title: string,
  task: (options: ProgressOptions) => Promise<Result>,
) => Promise<Result>;

/** Shows progress and keeps the screen on: a large case takes minutes, and a lock suspends the app. */
export function usePackageTask(): RunPackageTask {
  const { runWithProgress } = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  useScreenAwake(isRunning);
  return (title, task) => {
    setIsRunning(true);
    return runWithProgress({ title }, task).finally(() => setIsRunning(false));
  };
}
