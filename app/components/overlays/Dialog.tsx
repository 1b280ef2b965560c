import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { CENTERED, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { OverlayFrame } from './OverlayFrame';
import { useOverlayInsets } from './ToastProvider';

const PADDING = 20;

interface DialogProps {
  title: string;
  message?: string;
  /** Two share a row; more are stacked if the window is tall enough. */
  buttons: readonly ButtonProps[];
  onDismiss: () => void;
  children?: ReactNode;
}

/** A centered card for a name or a confirmation. A tap outside does not close it. */
export function Dialog({ title, message, buttons, onDismiss, children }: DialogProps): ReactNode {
  const insets = useOverlayInsets(true);
  const { isShort } = useSizeClass();
  const isStacked = buttons.length > 2 && !isShort;

  return (
    <OverlayFrame
      label={title}
      onDismiss={onDismiss}
      dismissesOnOutsideTap={false}
      containerStyle={[
        styles.container,
        { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm },
      ]}
      cardStyle={styles.card}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.texts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button
            key={button.label}
            {...button}
            style={[
              styles.button,
              buttons.length === 2 && styles.pairedButton,
              isStacked && styles.stackedButton,
            ]}
          />
        ))}
      </View>
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED, paddingHorizontal: SPACING.lg },
  card: { width: '100%', maxWidth: 400 },
  content: { gap: SPACING.lg, padding: PADDING, paddingBottom: SPACING.md },
  texts: { gap: 6 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: PADDING,
    paddingTop: SPACING.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
  pairedButton: { minWidth: '45%' },
  stackedButton: { width: '100%' },
});
