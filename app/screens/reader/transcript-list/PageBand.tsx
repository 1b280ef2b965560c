import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { PageHeading } from '@/features/reader/readerRows';
import { t } from '@/i18n';
import { useViewport } from '@/screens/reader/stores/readerStores';

interface PageBandProps {
  heading: PageHeading;
  isPinned?: boolean;
}

/** Names a page. Its height does not depend on `heading`, so the pinned band never moves the list. */
export function PageBand({ heading: { page, examiner }, isPinned }: PageBandProps): ReactNode {
  const styles = useStyles();
  const examination = examiner && t('reader.examination', { examiner });
  return (
    <View
      accessible
      role="heading"
      testID={isPinned ? 'pinned-page-band' : undefined}
      style={[styles.band, !isPinned && styles.inlineBand]}
    >
      <AppText variant="caption" isSemibold maxFontSizeMultiplier={HEADER_FONT_SCALE}>
        {page === null ? t('reader.unnumbered.title') : t('reader.page', { page })}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.detail}
      >
        {page === null ? t('reader.unnumbered.detail') : examination}
      </AppText>
    </View>
  );
}

/** The band of the page that the top row belongs to. */
export function PinnedPageBand(): ReactNode {
  return <PageBand heading={useViewport((state) => state.topRow.heading)} isPinned />;
}

const useStyles = createStyles(({ colors }) => ({
  band: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inlineBand: { borderTopWidth: 1 },
  detail: { flex: 1, textAlign: 'right' },
}));
