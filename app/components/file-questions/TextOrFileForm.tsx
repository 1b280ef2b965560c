import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import type { PickedFile } from '@/platform/fileSystem';

interface TextOrFileFormProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoCapitalize' | 'style'
> {
  label: string;
  chooseFileLabel: string;
  submitLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the chosen file, or null to use `text`. A rejection is shown in the footer. */
  onSubmit: (file: PickedFile | null) => Promise<void>;
  /** Shown below the field. */
  children: ReactNode;
}

/** A document that the user either pastes or chooses as a file. */
export function TextOrFileForm({
  chooseFileLabel,
  submitLabel,
  text,
  onChangeText,
  onSubmit,
  children,
  ...fieldProps
}: TextOrFileFormProps): ReactNode {
  const { pickFile } = useServices();
  const { submit, errorMessage, clearError } = useSubmit(async (source: 'text' | 'file') => {
    if (source === 'text') return onSubmit(null);
    const file = await pickFile();
    if (file) await onSubmit(file);
  });

  return (
    <>
      <FormScrollView>
        <TextField
          {...fieldProps}
          multiline
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={(newText) => {
            clearError();
            onChangeText(newText);
          }}
        />
        {children}
      </FormScrollView>
      <FooterBar errorMessage={errorMessage}>
        <FooterButton
          variant="secondary"
          icon="document-outline"
          label={chooseFileLabel}
          onPress={() => submit('file')}
        />
        <FooterButton
          label={submitLabel}
          disabled={text.trim() === ''}
          onPress={() => submit('text')}
        />
      </FooterBar>
    </>
  );
}
