import { chunk } from 'es-toolkit';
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

// A single-spaced sheet of US Letter holds about this many rows.
const MAX_ROW_COUNT = 54;
// Uncited lines keep their numbers, and can follow the page's printed label.
const FIRST_NUMBERED_LINE = /^(?:.*\n)? 1 {2}/;
const SHEET_HEADING =
  /^\s*(?:\d+\s+)?(?:(?:[A-Z'’]+ ){0,2}CERTIFICAT(?:E|ION)\b|C E R T I F|ERRATA\b|ACKNOWLEDGE?MENT\b)/;

/**
 * Splits a page's `textBefore` or `textAfter` into sheets. The stored text has only a blank row
 * between the reporter's sheets, so a sheet starts at a line 1, at a heading, or when one is full.
 */
export function splitUnnumberedText(text: string | null): string[] {
  const sheets: string[][] = [];
  for (const paragraph of text?.split('\n\n') ?? []) {
    const rows = paragraph.split('\n');
    const sheet = sheets.at(-1);
    const startsSheet = FIRST_NUMBERED_LINE.test(paragraph) || SHEET_HEADING.test(paragraph);
    if (sheet && !startsSheet && sheet.length + rows.length < MAX_ROW_COUNT)
      sheet.push('', ...rows);
    else for (const sheetRows of chunk(rows, MAX_ROW_COUNT)) sheets.push(sheetRows);
  }
  return sheets.map((rows) => rows.join('\n')).filter((sheet) => sheet.trim() !== '');
}
