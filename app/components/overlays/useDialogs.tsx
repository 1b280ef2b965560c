import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { TextField } from '@/components/ui/TextField';
import type { ProgressOptions } from '@/data/core/progress';
import { useAction } from '@/hooks/useAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useOverlay, type OpenOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast, type ToastControls } from '@/hooks/useToast';
import { t } from '@/i18n';
import { ActionSheet, type Action, type ActionListOptions } from './ActionSheet';
import { Dialog } from './Dialog';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Asks before typed text is lost. */
  confirmDiscard(): Promise<boolean>;
  /** Resolves with the result of `onSubmit`, or undefined if the user cancels. */
  promptForText<Result>(options: PromptOptions<Result>): Promise<Result | undefined>;
  showActions(options: ActionListOptions): Promise<void>;
  /** Blocks the screen while `task` runs, with progress and, by default, Cancel. */
  runWithProgress<Result>(
    options: { title: string; isCancellable?: boolean },
    task: (progressOptions: ProgressOptions) => Promise<Result>,
  ): Promise<Result>;
}

function createDialogs(openOverlay: OpenOverlay, toast: ToastControls): Dialogs {
  let isActionListOpen = false;

  async function confirm({
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  }: ConfirmOptions): Promise<boolean> {
    const isConfirmed = await openOverlay<true>((close) => (
      <Dialog
        title={title}
        message={message}
        onDismiss={close}
        buttons={[
          { label: cancelLabel, variant: 'secondary', onPress: () => close() },
          {
            label: confirmLabel,
            variant: isDestructive ? 'danger' : 'primary',
            onPress: () => close(true),
          },
        ]}
      />
    ));
    return isConfirmed ?? false;
  }

  return {
    confirm,
    confirmDiscard: () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
    promptForText: (options) =>
      openOverlay((close) => <PromptDialog {...options} onClose={close} />),
    async showActions(options) {
      // A second tap can reach the button before the list has covered it.
      if (isActionListOpen) return;
      isActionListOpen = true;
      const action = await openOverlay<Action>((close) => (
        <ActionSheet {...options} onClose={close} />
      ));
      isActionListOpen = false;
      try {
        await action?.run();
      } catch (error) {
        toast.showError(error);
      }
    },
    runWithProgress({ title, isCancellable = true }, task) {
      const controller = new AbortController();
      const percentageStore = createStore<number | null>(() => null);
      const result = task({
        signal: controller.signal,
        onProgress: (fraction) => percentageStore.setState(Math.round(fraction * 100)),
      });
      const onCancel = isCancellable ? (): void => controller.abort() : undefined;
      return openOverlay((close) => {
        void Promise.allSettled([result]).then(() => close());
        return (
          <ProgressDialog title={title} percentageStore={percentageStore} onCancel={onCancel} />
        );
      }).then(() => result);
    },
  };
}

export function useDialogs(): Dialogs {
  const openOverlay = useOverlay();
  const toast = useToast();
  return useMemo(() => createDialogs(openOverlay, toast), [openOverlay, toast]);
}

interface PromptOptions<Result> {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  confirmLabel: string;
  inputProps?: TextInputProps;
  /** If it throws, the dialog stays open with the typed text and shows the error. */
  onSubmit: (text: string) => Promise<Result>;
}

function PromptDialog<Result>({
  title,
  message,
  label,
  initialText = '',
  confirmLabel,
  inputProps,
  onSubmit,
  onClose,
}: PromptOptions<Result> & { onClose: (result?: Result) => void }): ReactNode {
  const [text, setText] = useState(initialText);
  const { submit, isPending, errorMessage, clearError } = useSubmit(async () =>
    onClose(await onSubmit(text)),
  );
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: () => onClose() },
        { label: confirmLabel, isPending, onPress: submit },
      ]}
    >
      <TextField
        label={label}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...inputProps}
        value={text}
        errorMessage={errorMessage}
        onChangeText={(newText) => {
          setText(newText);
          clearError();
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

/** A task that ends within this delay shows no dialog. The overlay blocks touches from the start. */
const APPEARANCE_DELAY_MS = 300;

interface ProgressDialogProps {
  title: string;
  /** The completed percentage, or null until the task reports one. */
  percentageStore: StoreApi<number | null>;
  onCancel?: () => void;
}

function ProgressDialog({ title, percentageStore, onCancel }: ProgressDialogProps): ReactNode {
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

/** Returns an overlay's `onDismiss`, which asks first if `hasChanges`. */
export function useGuardedDismiss(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const { confirmDiscard } = useDialogs();
  return useAction(async () => {
    if (!hasChanges || (await confirmDiscard())) onClose();
  });
}
