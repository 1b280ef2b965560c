import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LegendBadge } from '@/components/testimony/TestimonyNotices';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import type { NamedExamination, Transcript } from '@/data/core/entities';
import { compareLinePositions, type LinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { PageHeading, ReaderRow } from '@/features/reader/readerRows';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { formatNamedExamination } from '@/features/witnesses/witnessLabels';
import { t } from '@/i18n';
import { useContent, useDerivedContent, useViewport } from '@/screens/reader/stores/readerStores';

interface BandProps {
  heading: PageHeading;
  /** The band's page or, for unnumbered text, the nearest numbered page. */
  legendPage: number;
  examination: NamedExamination | undefined;
  isPinned?: boolean;
}

function findExamination(
  { examinations }: Transcript,
  position: LinePosition,
): NamedExamination | undefined {
  return examinations.find(
    ({ range }) =>
      range.start.page <= position.page && compareLinePositions(position, range.end) <= 0,
  );
}

/** Names a page. Its height does not depend on `heading`, so the pinned band never moves the list. */
function Band({ heading: { page }, legendPage, examination, isPinned }: BandProps): ReactNode {
  const styles = useStyles();
  // An examination of no kind, examiner or witness says nothing about the page.
  const isDescribed =
    examination &&
    (examination.kind !== 'examination' ||
      (examination.examiner ?? examination.witnessName) !== null);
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
        {page === null
          ? t('reader.unnumbered.detail')
          : isDescribed && formatNamedExamination(examination)}
      </AppText>
    </View>
  );
}

/** The band of the top row. It renders again only when that row's page or examination changes. */
export function PinnedPageBand(): ReactNode {
  const transcript = useContent((content) => content.transcript);
  const heading = useViewport(({ topRow }) => topRow.heading);
  const legendPage = useViewport(({ topRow }) => topRow.position.page);
  const examination = useViewport(({ topRow }) => findExamination(transcript, topRow.position));
  return <Band heading={heading} legendPage={legendPage} examination={examination} isPinned />;
}

/** The band at the start of a page, or of unnumbered text. */
export function PageBand({ row: { heading, position } }: { row: ReaderRow }): ReactNode {
  const examination = useContent(({ transcript }) => findExamination(transcript, position));
  return <Band heading={heading} legendPage={position.page} examination={examination} />;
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
