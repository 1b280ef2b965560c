import { useAction } from '@/hooks/useAction';
import { useDialogs } from './useDialogs';

/** Returns an overlay's `onDismiss`, which asks first if `hasChanges`. */
export function useGuardedDismiss(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const { confirmDiscard } = useDialogs();
  return useAction(async () => {
    if (!hasChanges || (await confirmDiscard())) onClose();
  });
}
