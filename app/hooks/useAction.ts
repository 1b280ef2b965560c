import { useToast } from './useToast';
import { useSubmit } from './useSubmit';

/** Returns a stable press handler that runs `action` as `useSubmit` does, with a toast on failure. */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => Promise<void> {
  const { showError } = useToast();
  return useSubmit(async (...parameters: Parameters) => {
    try {
      await action(...parameters);
    } catch (error) {
      showError(error);
    }
  }).submit;
}
