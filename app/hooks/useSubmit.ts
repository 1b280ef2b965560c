import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { CancellationError, getUserMessage } from '@/data/core/errors';

export interface Submission<Parameters extends unknown[]> {
  /** Keeps its identity, never rejects, and does nothing while an earlier call is running. */
  submit: (...parameters: Parameters) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** Returns a stable function that calls the latest `action`, unless an earlier call is running. */
export function useExclusiveCallback<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
): (...parameters: Parameters) => Promise<void> {
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });
  return useCallback(async (...parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await actionRef.current(...parameters);
    } finally {
      isRunningRef.current = false;
    }
  }, []);
}

/** Runs `action` without concurrent calls, and exposes its failure as `errorMessage`. */
export function useSubmit<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): Submission<Parameters> {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submit = useExclusiveCallback(async (...parameters: Parameters) => {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...parameters);
    } catch (error) {
      if (!(error instanceof CancellationError)) setErrorMessage(getUserMessage(error));
    } finally {
      setIsPending(false);
    }
  });
  const clearError = useCallback(() => setErrorMessage(null), []);
  return { submit, isPending, errorMessage, clearError };
}
