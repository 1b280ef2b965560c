import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { ROW, SPACING } from '@/design/tokens';
import { AppText, type AppTextProps } from './AppText';

/** True inside a sheet, where the dark theme's usual band would match the scrim. */
export const InSheetContext = createContext(false);

interface SectionHeaderProps {
  title: string;
  /** Follows the title, in secondary text. */
  detail?: string;
  count?: number;
}

/** The header row of a list section. */
export function SectionHeader({ title, detail, count }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  const isInSheet = use(InSheetContext);
  return (
    <View style={[styles.header, isInSheet && styles.headerInSheet]}>
      <View style={styles.texts}>
        <AppText isSemibold role="heading" numberOfLines={2} style={styles.text}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
      {count !== undefined && <CountLabel count={count} />}
    </View>
  );
}

/** An uppercase heading without the gray band of a SectionHeader. */
export function CaptionHeading({ style, ...props }: AppTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      isSemibold
      color="textSecondary"
      role="heading"
      {...props}
      style={[styles.captionHeading, style]}
    />
  );
}

export function CountLabel({ count }: { count: number }): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary">
      {count.toLocaleString('en-US')}
    </AppText>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  header: {
    ...ROW,
    ...borders.bottom,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  headerInSheet: { backgroundColor: colors.fill },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  captionHeading: { marginTop: SPACING.xl, marginBottom: SPACING.sm, textTransform: 'uppercase' },
}));
