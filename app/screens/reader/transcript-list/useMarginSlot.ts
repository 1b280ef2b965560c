import { sortBy, sumBy } from 'es-toolkit';
import { useFontScale } from '@/components/ui/useFontScale';
import type { Erratum } from '@/data/core/entities';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { SPACING, TYPOGRAPHY } from '@/design/tokens';
import type { Annotation } from '@/features/annotations/annotations';
import { layoutMargin, type MarginItem, type MarginSlot } from '@/features/reader/layoutMargin';
import type { ReaderContent } from '@/features/reader/loadReaderContent';
import { formatCorrection } from '@/features/testimony/errata';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { useDerivedContent, useReaderStores } from '@/screens/reader/stores/readerStores';
import { useRowEnvironment } from './rowContext';

/** Fewer than a card's line usually holds, so that its text is rarely cut. */
const CHARACTERS_PER_LINE = 38;
/** A card's padding and border, and the gap to the next card. */
const CARD_FRAME_HEIGHT = SPACING.xl;

/** `start` is the first line of `range` on the entry's page. */
export type MarginEntry = MarginItem & { range: LineRange; start: LinePosition } & (
    { annotation: Annotation } | { erratum: Erratum }
  );

type SlotsByLine = Map<number | undefined, MarginSlot<MarginEntry>>;

// Each row of a page asks for the same layout.
const layoutCache = new WeakMap<ReaderContent, Map<string, SlotsByLine>>();

function estimateLineCount(text: string | null): number {
  const paragraphs = text?.split('\n') ?? [];
  return sumBy(paragraphs, ({ length }) => Math.max(1, Math.ceil(length / CHARACTERS_PER_LINE)));
}

/** Highlights and underlines have nothing to say in the margin. */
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
export function useMarginSlot({ page, line }: LinePosition): MarginSlot<MarginEntry> | undefined {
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
