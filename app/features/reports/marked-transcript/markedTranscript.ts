import type { LineRange } from '@/data/ranges/lineRange';
import type { PageNumbering } from '@/data/ranges/pageNumbering';
import { mergeOverlaps } from '@/data/ranges/rangeAlgebra';
import type { QuotedPage } from '@/features/testimony/quotations';

/** A range that is named, with its citation, beside the testimony. */
export interface TranscriptMark {
  range: LineRange;
  /** Color of the bar and the tint. Null gives only the text in the margin. */
  color: string | null;
  label: string;
  /** Paragraphs below the label, printed where the range starts. */
  paragraphs: readonly string[];
}

export interface MarkedTranscript {
  /** Heads every page. */
  title: string;
  /** The pages to print. They need not be consecutive. */
  pages: readonly QuotedPage[];
  marks: readonly TranscriptMark[];
  highlights: readonly LineRange[];
  underlines: readonly LineRange[];
}

export interface LegendEntry {
  color: string;
  label: string;
  /** Secondary text, such as a count. */
  detail?: string;
}

/** Returns the numbers of the pages that hold a line of `ranges`, in order. */
export function listTouchedPages(
  numbering: readonly PageNumbering[],
  ranges: readonly LineRange[],
): number[] {
  const sortedRanges = mergeOverlaps(ranges);
  let rangeIndex = 0;
  return numbering
    .map(({ page }) => page)
    .filter((page) => {
      while ((sortedRanges[rangeIndex]?.end.page ?? page) < page) rangeIndex += 1;
      return (sortedRanges[rangeIndex]?.start.page ?? Infinity) <= page;
    });
}
