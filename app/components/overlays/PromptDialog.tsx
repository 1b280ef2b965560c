import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { TextField } from '@/components/ui/TextField';
import { Dialog } from './Dialog';

export interface PromptOptions<Result> {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  confirmLabel: string;
  inputProps?: TextInputProps;
  /** If it throws, the dialog stays open with the typed text and shows the error. */
  onSubmit: (text: string) => Promise<Result>;
}

export function PromptDialog<Result>({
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
