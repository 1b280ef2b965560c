import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { CancellationError, getUserMessage } from '@/data/core/errors';

export interface Submission<Parameters extends unknown[]> {
  /** Keeps its identity, never rejects, and does nothing while an earlier call is running. */
  submit: (...parameters: Parameters) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** Runs `action` without concurrent calls, and exposes its failure as `errorMessage`. */
export function useSubmit<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): Submission<Parameters> {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const submit = useCallback(async (...parameters: Parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await actionRef.current(...parameters);
    } catch (error) {
      if (!(error instanceof CancellationError)) setErrorMessage(getUserMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }, []);

  const clearError = useCallback(() => setErrorMessage(null), []);
  return { submit, isPending, errorMessage, clearError };
}
