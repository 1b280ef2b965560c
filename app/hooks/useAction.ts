import { useRef } from 'react';
import { useToast } from './useToast';
import { useExclusiveCallback } from './useSubmit';

/**
 * Returns a stable press handler that runs `action` without concurrent calls, and does not render
 * its caller again. A failure shows a toast, which the next attempt removes.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => Promise<void> {
  const { showError, dismissError } = useToast();
  const errorRef = useRef<unknown>(undefined);
  return useExclusiveCallback(async (...parameters: Parameters) => {
    if (errorRef.current !== undefined) dismissError(errorRef.current);
    try {
      await action(...parameters);
    } catch (error) {
      errorRef.current = error;
      showError(error);
    }
  });
}
