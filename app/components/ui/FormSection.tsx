import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { AppText } from './AppText';

interface FormSectionProps {
  title: string;
  /** An explanation below the controls. */
  hint?: string;
  children?: ReactNode;
}

/** A titled group of controls. Its parent supplies the outer padding. */
export function FormSection({ title, hint, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="secondary" isSemibold color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
