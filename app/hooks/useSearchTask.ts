import { useCallback, useEffect, useEffectEvent, useState } from 'react';

// Long enough to skip the keystrokes inside a word, and too short to notice after the last one.
const TYPING_DELAY_MS = 80;

export interface SearchTask<Value> {
  /** The newest value, which is an earlier search's until the current one has published its own. */
  value: Value | undefined;
  isSearching: boolean;
  /** Undefined unless the current search failed. */
  error: unknown;
  retry: () => void;
}

interface Outcome<Value> {
  runKey: string;
  value?: Value;
  error?: unknown;
  isFinished: boolean;
}

/**
 * Runs `search` whenever `key` changes, and cancels the run that it supersedes. A null key clears
 * the value. `search` can call `publishValue` to show early results.
 */
export function useSearchTask<Value>(
  key: string | null,
  search: (signal: AbortSignal, publishValue: (value: Value) => void) => Promise<Value>,
): SearchTask<Value> {
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const runKey = key === null ? null : `${retryCount} ${key}`;
  const runSearch = useEffectEvent(search);
  if (runKey === null && outcome !== null) setOutcome(null);

  useEffect(() => {
    if (runKey === null) return undefined;
    const controller = new AbortController();
    const publishOutcome = (fields: Omit<Outcome<Value>, 'runKey'>): void => {
      if (!controller.signal.aborted) setOutcome({ runKey, ...fields });
    };
    const timer = setTimeout(() => {
      runSearch(controller.signal, (value) => publishOutcome({ value, isFinished: false })).then(
        (value) => publishOutcome({ value, isFinished: true }),
        (error: unknown) => publishOutcome({ error, isFinished: true }),
      );
    }, TYPING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [runKey]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const isFinished = outcome?.runKey === runKey && outcome.isFinished;
  return {
    value: outcome?.value,
    isSearching: runKey !== null && !isFinished,
    error: isFinished ? outcome.error : undefined,
    retry,
  };
}
