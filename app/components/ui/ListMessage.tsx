import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/design/tokens';
import { AppText } from './AppText';

/** The text that a list shows when it has no rows. */
export function ListMessage({ text }: { text: string }): ReactNode {
  return (
    <AppText color="textSecondary" style={styles.message}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
