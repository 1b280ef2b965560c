import { useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { t } from '@/i18n';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { Dialog } from './Dialog';

/** A task that ends within this delay shows no dialog. The overlay blocks touches from the start. */
const APPEARANCE_DELAY_MS = 300;

interface ProgressDialogProps {
  title: string;
  /** The completed percentage, or null until the task reports one. */
  percentageStore: StoreApi<number | null>;
  onCancel?: () => void;
}

export function ProgressDialog({
  title,
  percentageStore,
  onCancel,
}: ProgressDialogProps): ReactNode {
  const percentage = useStore(percentageStore);
  const [isVisible, setIsVisible] = useState(false);
  // Until the dialog appears, a back press would reach the screen or sheet that started the task.
  useHardwareBack(() => true);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Dialog
      title={title}
      onDismiss={() => onCancel?.()}
      buttons={
        onCancel ? [{ label: t('common.cancel'), variant: 'secondary', onPress: onCancel }] : []
      }
    >
      {percentage === null ? (
        <Spinner label={title} />
      ) : (
        <ProgressBar label={title} fraction={percentage / 100} />
      )}
    </Dialog>
  );
}
