import type { LineRange } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import { MAX_LINE_NUMBER, type TranscriptLine } from '@/data/core/transcriptText';

/** Joins lines into running text, for a row or a preview. */
export function formatExcerpt(lines: readonly TranscriptLine[], maxLineCount = 8): string {
  const textLines = lines.filter((line) => line.text.trim() !== '').slice(0, maxLineCount);
  return collapseWhitespace(textLines.map((line) => line.text).join(' '));
}

/** An excerpt needs only the first two pages of a range. */
export function limitToOpeningPages({ start, end }: LineRange): LineRange {
  return end.page <= start.page + 1
    ? { start, end }
    : { start, end: { page: start.page + 1, line: MAX_LINE_NUMBER } };
}
