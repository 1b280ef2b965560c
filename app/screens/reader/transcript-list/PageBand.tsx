import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LegendBadge } from '@/components/testimony/TestimonyNotices';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { PageHeading } from '@/features/reader/readerRows';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { t } from '@/i18n';
import { useDerivedContent, useViewport } from '@/screens/reader/stores/readerStores';

interface PageBandProps {
  heading: PageHeading;
  /** For text without a page number, the page whose legend covers it. */
  legendPage: number;
  isPinned?: boolean;
}

/** Names a page. Its height does not depend on `heading`, so the pinned band never moves the list. */
export function PageBand({
  heading: { page, examiner },
  legendPage,
  isPinned,
}: PageBandProps): ReactNode {
  const styles = useStyles();
  const examination = examiner && t('reader.examination', { examiner });
  const legend = useDerivedContent(({ status }) => status.getLegend(createPageRange(legendPage)));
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
      {legend && <LegendBadge legend={legend} />}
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
  const heading = useViewport((state) => state.topRow.heading);
  const legendPage = useViewport((state) => state.topRow.position.page);
  return <PageBand heading={heading} legendPage={legendPage} isPinned />;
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
