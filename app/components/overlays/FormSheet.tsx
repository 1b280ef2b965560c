import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { Submission } from '@/hooks/useSubmit';
import { Button } from '@/components/ui/Button';
import { FooterBar, FooterButton, FooterError } from '@/components/ui/FooterBar';
import { Sheet } from './Sheet';
import { useGuardedDismiss } from './useDialogs';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  width?: number;
  submitLabel: string;
  canSubmit?: boolean;
  submission: Submission<[]>;
  /** While true, closing asks first. */
  hasChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields with one button that submits them. */
export function FormSheet({
  title,
  subtitle,
  width,
  submitLabel,
  canSubmit = true,
  submission: { submit, isPending, errorMessage },
  hasChanges,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { isShort } = useSizeClass();
  const dismiss = useGuardedDismiss(hasChanges, onClose);
  const buttonProps = { label: submitLabel, disabled: !canSubmit, isPending, onPress: submit };

  // In a short window, the keyboard leaves too little height for a subtitle or a footer.
  return (
    <Sheet
      title={title}
      subtitle={isShort ? undefined : subtitle}
      width={width}
      onDismiss={dismiss}
      headerButton={isShort && <Button {...buttonProps} />}
      footer={
        isShort ? (
          <FooterError message={errorMessage} />
        ) : (
          <FooterBar errorMessage={errorMessage}>
            <FooterButton {...buttonProps} />
          </FooterBar>
        )
      }
    >
      <View style={styles.form}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
