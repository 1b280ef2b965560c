import { throwIfCancelled } from '@/data/core/errors';
import type { Query } from './useQuery';
import { useTask, type TaskFunction } from './useTask';

// Long enough to skip the keystrokes inside a word, and too short to notice after the last one.
const TYPING_DELAY_MS = 80;

export interface SearchTask<Value> extends Query<Value> {
  isSearching: boolean;
}

/**
 * As `useTask`, for a search that follows typing. The value is an earlier search's until the
 * current one has published its own. A null `key` or a failure clears it.
 */
export function useSearchTask<Value>(
  key: string | null,
  search: TaskFunction<Value>,
): SearchTask<Value> {
  const { value, error, retry, isRunning } = useTask<Value | null>(
    key,
    async (signal, publishValue) => {
      if (key === null) return null;
      await new Promise((resolve) => setTimeout(resolve, TYPING_DELAY_MS));
      throwIfCancelled(signal);
      return search(signal, publishValue);
    },
    { keepsPreviousValue: true },
  );
  const hasValue = key !== null && value !== null && error === undefined;
  return {
    value: hasValue ? value : undefined,
    error: isRunning ? undefined : error,
    retry,
    isSearching: key !== null && isRunning,
  };
}
