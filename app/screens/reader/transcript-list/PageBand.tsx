import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LegendBadge } from '@/components/testimony/TestimonyNotices';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import { compareLinePositions, type LinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { PageHeading } from '@/features/reader/readerRows';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { formatNamedExamination } from '@/features/witnesses/witnessLabels';
import { t } from '@/i18n';
import { useContent, useDerivedContent, useViewport } from '@/screens/reader/stores/readerStores';

interface PageBandProps {
  heading: PageHeading;
  /** The line at or next to the band, whose legend and examination it shows. */
  position: LinePosition;
  isPinned?: boolean;
}

/** Names a page. Its height does not depend on `heading`, so the pinned band never moves the list. */
export function PageBand({ heading: { page }, position, isPinned }: PageBandProps): ReactNode {
  const styles = useStyles();
  const examination = useContent(({ transcript }) =>
    transcript.examinations.find(
      ({ range }) =>
        range.start.page <= position.page && compareLinePositions(position, range.end) <= 0,
    ),
  );
  // An examination of no kind, examiner or witness says nothing about the page.
  const isDescribed =
    examination &&
    (examination.kind !== 'examination' ||
      (examination.examiner ?? examination.witnessName) !== null);
  const legend = useDerivedContent(({ status }) =>
    status.getLegend(createPageRange(position.page)),
  );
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
        {page === null
          ? t('reader.unnumbered.detail')
          : isDescribed && formatNamedExamination(examination)}
      </AppText>
    </View>
  );
}

/** The band of the page that the top row belongs to. */
export function PinnedPageBand(): ReactNode {
  const heading = useViewport((state) => state.topRow.heading);
  const position = useViewport((state) => state.topRow.position);
  return <PageBand heading={heading} position={position} isPinned />;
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
