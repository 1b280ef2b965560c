import type { LineRange } from '@/data/ranges/lineRange';
import { maskOtherNumbers } from './maskOtherNumbers';

export interface RangeMatch {
  /** As written: it can be reversed or lie outside the transcript. */
  range: LineRange;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
  /** True if the text gives one position and no end. */
  isSinglePosition: boolean;
}

export interface LineReference {
  page: number;
  /** Null if the text names only a page. */
  line: number | null;
}

const PAGE_WORD = String.raw`(?:pages?|pgs?|pp?)\.?:?\s?`;
const LINE_WORD = String.raw`(?:lines?|lns?|ll?)\.?:?\s?`;
const HYPHEN = String.raw`[-\u2010-\u2015\u2212]`;
// A line break can follow the dash but not precede it: a dash that starts a line is a bullet.
const DASH = String.raw`(?:[^\S\r\n]?${HYPHEN}{1,3}\s{0,2}|\s?(?:thru|through|to)\s?)`;

/** Captures the start page, start line, end page, end line, and an end line without a page. */
function buildCitationSource(separator: string): string {
  const position = String.raw`(?:${PAGE_WORD})?(\d{1,6})(?:${separator}|[,:/]?\s?${LINE_WORD})(\d{1,3})`;
  // The lookarounds reject a match that is only part of a longer token, such as 1:12:4 or 13:2a.
  return String.raw`(?<![\p{L}\d]|\d(?:[:./]|${HYPHEN}))${position}(?:${DASH}(?:${position}|(?:${LINE_WORD})?(\d{1,3})))?(?![\p{L}\d]|[:./]\d|[^\S\r\n]?${HYPHEN}\s?\d)`;
}

// `12.0` is a whole number as a spreadsheet writes it, not line 0.
const TYPED_CITATION = buildCitationSource(String.raw` ?: ?|\.(?!0\b)`);

// The lookarounds reject a fifth small number, which leaves it unclear which four are the range.
const GAP = String.raw`(?:"? ?[,;|\t] ?"?| )`;
const WHOLE_PAGE = String.raw`(\d{1,6})(?:\.0)?`;
const WHOLE_LINE = String.raw`(0?\d\d?)(?:\.0)?`;
const FOUR_NUMBERS = String.raw`(?<![\p{L}\d]|\d[:./-]|\d"?(?:[ ;]| ?[,|\t] ?)"?)${WHOLE_PAGE}${GAP}${WHOLE_LINE}(?:${GAP}|${DASH})${WHOLE_PAGE}${GAP}${WHOLE_LINE}(?![\p{L}\d]|[:./-]\d|"?(?:[ ;]| ?[,|\t] ?)"?\d\d?(?!\d))`;

const TYPED_RANGE_PATTERN = new RegExp(`${TYPED_CITATION}|${FOUR_NUMBERS}`, 'giu');
const PROSE_RANGE_PATTERN = new RegExp(buildCitationSource(':'), 'giu');
const BARE_REFERENCE_PATTERN = new RegExp(
  String.raw`^(?:${PAGE_WORD})?(\d{1,7})(?:\s*[:.,\s]\s*(\d{1,3}))?$`,
  'i',
);
// `10:15 a.m.`, `9:30-10:15 AM`, `10:15 o'clock`
const TIME_SUFFIX = /^\s?(?:[ap]\.?m\b|o.clock)/i;
const MAX_TIME_SUFFIX_LENGTH = 10;

function* matchRanges(pattern: RegExp, text: string): Generator<RangeMatch> {
  let offset = 0;
  for (;;) {
    // `pattern` is shared between generators that can interleave, so each step sets lastIndex.
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (!match) return;
    offset = match.index + match[0].length;
    const startPage = match[1] ?? match[6];
    const startLine = match[2] ?? match[7];
    const endLine = match[4] ?? match[5] ?? match[9];
    yield {
      range: {
        start: { page: Number(startPage), line: Number(startLine) },
        end: {
          page: Number(match[3] ?? match[8] ?? startPage),
          line: Number(endLine ?? startLine),
        },
      },
      startOffset: match.index,
      endOffset: offset,
      isSinglePosition: endLine === undefined,
    };
  }
}

/**
 * Finds the ranges in a field or list that is expected to hold ranges, where `42.16-20` and
 * `12 4 13 2` are ranges too. The result is lazy, since one row can hold thousands.
 */
export function findTypedRanges(text: string): Generator<RangeMatch> {
  return matchRanges(TYPED_RANGE_PATTERN, text);
}

/**
 * Finds the ranges in running text, such as a note, a query or a brief: `12:4–13:2`, `12:4-9`,
 * `page 12, lines 4 to 9`. It skips decimals, dates, case numbers and times with a.m. or p.m.
 */
export function findRangesInProse(text: string): RangeMatch[] {
  return [...matchRanges(PROSE_RANGE_PATTERN, maskOtherNumbers(text))].filter(
    ({ endOffset }) => !TIME_SUFFIX.test(text.slice(endOffset, endOffset + MAX_TIME_SUFFIX_LENGTH)),
  );
}

/**
 * Parses a field that holds only a page (`22`), a position (`22:10`, `22 10`, `p. 22, l. 10`) or a
 * range, whose start it returns. Returns null for any other text.
 */
export function parseLineReference(fieldText: string): LineReference | null {
  const text = fieldText.normalize('NFKC').trim();
  const [, page, line] = BARE_REFERENCE_PATTERN.exec(text) ?? [];
  if (page) return { page: Number(page), line: line === undefined ? null : Number(line) };
  const [match] = findTypedRanges(text);
  return match?.startOffset === 0 && match.endOffset === text.length ? match.range.start : null;
}
