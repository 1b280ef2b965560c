import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../design/theme';
import { SPACING } from '../design/tokens';
import { useSizeClass } from '../design/useSizeClass';
import { AppText } from './AppText';

interface FooterBarProps {
  /** A short status, such as "7 of 7 selected". */
  status?: string;
  /** Buttons. At compact width, give them `flexGrow: 1` to share the row. */
  children: ReactNode;
}

/** The bar of main actions at the bottom of a screen or sheet. */
export function FooterBar({ status, children }: FooterBarProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  return (
    <View style={[styles.bar, !isCompact && styles.regularBar]}>
      {status !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={!isCompact && styles.status}>
          {status}
        </AppText>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  regularBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  status: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
}));
