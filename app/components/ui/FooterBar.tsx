import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles } from '@/design/theme';
import { ROW, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface FooterBarProps {
  /** A short status, such as "7 of 7 selected". */
  status?: string;
  /** Why the main action failed or cannot run. */
  errorMessage?: string | null;
  /** FooterButtons. */
  children: ReactNode;
}

/** The bar of main actions at the bottom of a screen or sheet. */
export function FooterBar({ status, errorMessage, children }: FooterBarProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  return (
    <>
      <FooterError message={errorMessage} />
      <View style={[styles.bar, !isCompact && styles.regularBar]}>
        {status !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={!isCompact && styles.status}>
            {status}
          </AppText>
        )}
        <View style={styles.buttons}>{children}</View>
      </View>
    </>
  );
}

/** A button of a FooterBar. At compact width the buttons share the row. */
export function FooterButton(props: ButtonProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  return <Button {...props} style={isCompact ? styles.compactButton : styles.regularButton} />;
}

/** An error message, as a banner above the bottom edge of a screen or sheet. */
export function FooterError({ message }: { message?: string | null }): ReactNode {
  const styles = useStyles();
  // With large text, a long message would cover the controls that resolve it.
  const maxHeight = useWindowDimensions().height / 4;
  if (!message) return null;
  return (
    <ScrollView bounces={false} style={[styles.errorArea, { maxHeight }]}>
      <Notice tone="error" message={message} style={styles.error} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ borders }) => ({
  bar: { ...borders.top, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  regularBar: { ...ROW, justifyContent: 'flex-end' },
  status: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  compactButton: { flexGrow: 1 },
  regularButton: { minWidth: 120 },
  errorArea: { ...borders.top, flexGrow: 0, flexShrink: 0 },
  error: { paddingHorizontal: SPACING.lg, borderRadius: 0 },
}));
