import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CENTERED, SPACING, type ColorName } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with a centered explanation, and scrolls if the content overflows. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { isShort } = useSizeClass();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} color={iconColor} isLarge={!isShort} />
      <AppText variant="heading" role="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED, flexGrow: 1, gap: SPACING.sm, padding: SPACING.xl },
  title: { marginTop: SPACING.sm },
  text: { maxWidth: 340, textAlign: 'center' },
  buttons: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.lg },
});
