import { sortBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthorBadge } from '@/components/authors/AuthorBadge';
import { NoteText } from '@/components/notes/NoteText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import type { Erratum } from '@/data/core/entities';
import { formatCitation, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { createStyles } from '@/design/theme';
import { getTint, RADIUS, SPACING, TYPOGRAPHY } from '@/design/tokens';
import {
  getAnnotationName,
  isDesignation,
  type Annotation,
} from '@/features/annotations/annotations';
import { layoutMargin, type MarginItem, type MarginSlot } from '@/features/reader/layoutMargin';
import type { ReaderContent } from '@/features/reader/loadReaderContent';
import { formatCorrection } from '@/features/testimony/errata';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { t } from '@/i18n';
import { AnnotationSymbol } from '@/screens/reader/components/AnnotationDetails';
import { CorrectionText } from '@/screens/reader/components/ErratumItem';
import {
  useContent,
  useDerivedContent,
  useReaderStores,
} from '@/screens/reader/stores/readerStores';
import { useRowEnvironment } from './rowContext';

/** Fewer than a card's line usually holds, so that its text is rarely cut. */
const CHARACTERS_PER_LINE = 38;
/** A card's padding and border, and the gap to the next card. */
const CARD_FRAME_HEIGHT = SPACING.xl;

/** `start` is the first line of `range` on the entry's page. */
type MarginEntry = MarginItem & { range: LineRange; start: LinePosition } & (
    { annotation: Annotation } | { erratum: Erratum }
  );

type SlotsByLine = Map<number | undefined, MarginSlot<MarginEntry>>;

// Cached, because every row of a page needs the same layout.
const layoutCache = new WeakMap<ReaderContent, Map<string, SlotsByLine>>();

function estimateLineCount(text: string | null): number {
  const paragraphs = text?.split('\n') ?? [];
  return sumBy(paragraphs, ({ length }) => Math.max(1, Math.ceil(length / CHARACTERS_PER_LINE)));
}

/** Lists the cards of `page`. Highlights and underlines have no text, and so no card. */
function listEntries(
  content: ReaderContent,
  page: number,
  lineNumbers: readonly number[],
): MarginEntry[] {
  const pageRange = createPageRange(page);
  const entries = [
    ...content
      .findAnnotations(pageRange)
      .filter(({ kind }) => kind !== 'highlight' && kind !== 'underline')
      .map((annotation) => ({
        annotation,
        range: annotation.range,
        textLineCount: estimateLineCount(annotation.note),
      })),
    ...content.status.findErrata(pageRange).map((erratum) => ({
      erratum,
      range: erratum.range,
      textLineCount:
        estimateLineCount(formatCorrection({ ...erratum, reason: null })) +
        estimateLineCount(erratum.reason),
    })),
  ].map((entry) => {
    const { start } = entry.range;
    // An entry that continues from an earlier page repeats only its title.
    return start.page < page
      ? { ...entry, start: { page, line: lineNumbers[0] ?? 1 }, lineIndex: 0, textLineCount: 0 }
      : { ...entry, start, lineIndex: lineNumbers.indexOf(start.line) };
  });
  return sortBy(entries, ['lineIndex']);
}

/** Returns what the margin shows beside the line at `position`. */
function useMarginSlot({ page, line }: LinePosition): MarginSlot<MarginEntry> | undefined {
  const { numbering } = useReaderStores();
  const { rowHeight } = useRowEnvironment().metrics;
  const textLineHeight = TYPOGRAPHY.secondary.lineHeight * useFontScale();

  function countRows(textLineCount: number): number {
    const frameHeight = textLineCount > 0 ? CARD_FRAME_HEIGHT : 0;
    return Math.ceil(((1 + textLineCount) * textLineHeight + frameHeight) / rowHeight);
  }

  function layoutPage(content: ReaderContent): SlotsByLine {
    const lineNumbers = getLineNumbers(numbering[findPageIndex(numbering, page)] as PageNumbering);
    const entries = listEntries(content, page, lineNumbers);
    const slots = layoutMargin(entries, lineNumbers.length, countRows);
    return new Map(slots.map((slot) => [lineNumbers[slot.lineIndex], slot]));
  }

  return useDerivedContent((content) => {
    const layoutByKey = layoutCache.get(content) ?? new Map<string, SlotsByLine>();
    const key = [page, rowHeight, textLineHeight].join();
    const slotsByLine = layoutByKey.get(key) ?? layoutPage(content);
    layoutCache.set(content, layoutByKey.set(key, slotsByLine));
    return slotsByLine.get(line);
  });
}

/**
 * The margin's card beside the line at `position`, if there is one. It is positioned outside its
 * row, whose height it must not change. Screen readers get the same from the line and its popover.
 */
export function MarginCard({ position }: { position: LinePosition }): ReactNode {
  const slot = useMarginSlot(position);
  return slot && <SlotCard slot={slot} />;
}

function SlotCard({ slot }: { slot: MarginSlot<MarginEntry> }): ReactNode {
  const styles = useStyles();
  const { metrics, actions } = useRowEnvironment();
  const { item, textLineCount, omittedCount } = slot;
  const { range, start } = item;
  const hasText = textLineCount > 0;
  const annotation = 'annotation' in item ? item.annotation : null;
  const erratum = 'erratum' in item ? item.erratum : null;

  return (
    <Touchable
      aria-hidden
      focusable={false}
      testID="margin-card"
      feedback="fade"
      onPress={() => actions.openPopover(start)}
      style={[
        styles.entry,
        { width: metrics.marginWidth - 2 * SPACING.md, minHeight: metrics.rowHeight },
        hasText && styles.card,
        hasText && erratum && styles.erratumCard,
      ]}
    >
      <View style={styles.titleRow}>
        {annotation ? (
          <AnnotationSymbol annotation={annotation} />
        ) : (
          <Icon name="create-outline" size={16} color="warning" />
        )}
        <AppText
          variant="secondary"
          isSemibold
          color={erratum ? 'warning' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {annotation ? getAnnotationName(annotation) : t('testimony.erratum.name')}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.citation}>
          {formatCitation(range)}
          {omittedCount > 0 && ` · ${t('reader.margin.omitted', { count: omittedCount })}`}
        </AppText>
        {annotation && <AnnotationBadges annotation={annotation} showsNoteIcon={!hasText} />}
      </View>
      {hasText && (
        <AppText variant="secondary" numberOfLines={textLineCount}>
          {annotation?.note && <NoteText note={{ ...annotation, text: annotation.note }} />}
          {erratum && <CorrectionText erratum={erratum} />}
          {erratum?.reason && (
            <AppText variant="secondary" color="textSecondary">
              {`\n${t('testimony.erratum.reasonLine', { reason: erratum.reason })}`}
            </AppText>
          )}
        </AppText>
      )}
    </Touchable>
  );
}

interface AnnotationBadgesProps {
  annotation: Annotation;
  showsNoteIcon: boolean;
}

function AnnotationBadges({ annotation, showsNoteIcon }: AnnotationBadgesProps): ReactNode {
  const styles = useStyles();
  const { authors, getAuthorship } = useContent((content) => content.authorIndex);
  const { author, noteAuthor } = getAuthorship(annotation);
  const designation = isDesignation(annotation) ? annotation : null;
  return (
    <View style={styles.badges}>
      {showsNoteIcon && designation?.note && <Icon name="chatbox" size={15} color="primary" />}
      {designation?.flagged && <Icon name="flag" size={15} color="warning" />}
      {authors.length > 1 && <AuthorBadge author={author} />}
      {noteAuthor && noteAuthor !== author && <AuthorBadge author={noteAuthor} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: {
    position: 'absolute',
    top: 0,
    left: '100%',
    justifyContent: 'center',
    marginLeft: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  card: {
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.overlay,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  erratumCard: { borderColor: getTint(colors.warning, 0.45) },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  citation: { flexGrow: 1, flexShrink: 0 },
  // The negative margin keeps a badge from making the title taller than its text.
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginVertical: -2 },
}));
