import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useTheme } from '../../design/theme';
import { t } from '../../i18n';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

/** Quicker work shows no dialog. The overlay blocks touches from the start. */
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
  const { colors } = useTheme();
  const percentage = useStore(percentageStore);
  const [isVisible, setIsVisible] = useState(false);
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
        <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
      ) : (
        <ProgressBar label={title} fraction={percentage / 100} />
      )}
    </Dialog>
  );
}
