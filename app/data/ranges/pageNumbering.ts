import { findFirstIndex } from '@/data/core/findFirstIndex';
import { isValidLineRange, type LinePosition, type LineRange } from './lineRange';
import { MAX_LINE_NUMBER, type TranscriptPage } from '@/data/core/transcriptText';

/** The numbering of one page without its text. Bit `n - 1` of `lineMask` is set if line `n` exists. */
export interface PageNumbering {
  page: number;
  lineMask: number;
}

export function createPageNumbering({
  page,
  lines,
}: Pick<TranscriptPage, 'page' | 'lines'>): PageNumbering {
  // Line numbers rise, so a page whose last number is its line count has every line.
  const lineMask =
    lines.at(-1)?.line === lines.length
      ? 2 ** lines.length - 1
      : lines.reduce((mask, { line }) => mask | (1 << (line - 1)), 0);
  return { page, lineMask };
}

function hasLine(lineMask: number, line: number): boolean {
  return line >= 1 && line <= MAX_LINE_NUMBER && (lineMask & (1 << (line - 1))) !== 0;
}

const ALL_LINE_NUMBERS = Array.from({ length: MAX_LINE_NUMBER }, (_, index) => index + 1);
const lineNumbersByMask = new Map<number, readonly number[]>();

export function getLineNumbers({ lineMask }: PageNumbering): readonly number[] {
  let lineNumbers = lineNumbersByMask.get(lineMask);
  if (!lineNumbers) {
    lineNumbers = ALL_LINE_NUMBERS.filter((line) => hasLine(lineMask, line));
    lineNumbersByMask.set(lineMask, lineNumbers);
  }
  return lineNumbers;
}

/** Returns the index of the first page numbered `page` or higher, or `pages.length`. */
export function findPageIndex(pages: readonly { page: number }[], page: number): number {
  return findFirstIndex(pages.length, (index) => (pages[index]?.page ?? page) >= page);
}

export function hasPosition(numbering: readonly PageNumbering[], position: LinePosition): boolean {
  const pageNumbering = numbering[findPageIndex(numbering, position.page)];
  return pageNumbering?.page === position.page && hasLine(pageNumbering.lineMask, position.line);
}

/** True if `range` is in order, and starts and ends on lines of the transcript. */
export function hasRange(numbering: readonly PageNumbering[], range: LineRange): boolean {
  return (
    isValidLineRange(range) &&
    hasPosition(numbering, range.start) &&
    hasPosition(numbering, range.end)
  );
}
