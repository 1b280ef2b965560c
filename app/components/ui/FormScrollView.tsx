import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_FORM_WIDTH, SPACING } from '@/design/tokens';

/** A padded, centered column of form sections that stays usable while the keyboard is open. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
});
