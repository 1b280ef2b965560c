import { useMemo } from 'react';
import { createStore } from 'zustand';
import type { ProgressOptions } from '@/data/core/progress';
import { useOverlay, type OpenOverlay } from '@/hooks/useOverlay';
import { useToast, type ToastControls } from '@/hooks/useToast';
import { t } from '@/i18n';
import { ActionSheet, type Action, type ActionListOptions } from './ActionSheet';
import { Dialog } from './Dialog';
import { ProgressDialog } from './ProgressDialog';
import { PromptDialog, type PromptOptions } from './PromptDialog';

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

  async function confirm(options: ConfirmOptions): Promise<boolean> {
    const {
      title,
      message,
      confirmLabel,
      cancelLabel = t('common.cancel'),
      isDestructive,
    } = options;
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
