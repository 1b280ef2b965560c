import type { LineRange } from '@/data/ranges/lineRange';

export interface RangeMatch {
  range: LineRange;
  startOffset: number;
  endOffset: number;
  /** True if the text gives one position and no end. */
  isSinglePosition: boolean;
}

const PAGE_WORD = String.raw`(?:pages?|pgs?|pp?)\.?:? ?`;
const LINE_WORD = String.raw`(?:lines?|lns?|ll?)\.?:? ?`;
// `12.0` is a whole number as a spreadsheet writes it, not line 0.
const POSITION = String.raw`(?:${PAGE_WORD})?(\d{1,6})(?: ?: ?|\.(?!0\b)|[,:/]?\s?${LINE_WORD})(\d{1,3})`;
const DASH = String.raw`\s?(?:-{1,3}|thru|through|to)\s?`;

// The guards reject a match that is only part of a longer token, such as 1:12:4 or 13:2a.
const CITATION = String.raw`(?<![\p{L}\d]|\d[:./-])${POSITION}(?:${DASH}(?:${POSITION}|(?:${LINE_WORD})?(\d{1,3})))?(?![\p{L}\d]|[:./]\d|\s?-\s?\d)`;

// A fifth small number beside four bare numbers makes it unclear which four are the range.
const GAP = String.raw`(?:"? ?[,;|\t] ?"?| )`;
const WHOLE_PAGE = String.raw`(\d{1,6})(?:\.0)?`;
const WHOLE_LINE = String.raw`(0?\d\d?)(?:\.0)?`;
const FOUR_NUMBERS = String.raw`(?<![\p{L}\d]|\d[:./-]|\d"?(?:[ ;]| ?[,|\t] ?)"?)${WHOLE_PAGE}${GAP}${WHOLE_LINE}(?:${GAP}|${DASH})${WHOLE_PAGE}${GAP}${WHOLE_LINE}(?![\p{L}\d]|[:./-]\d|"?(?:[ ;]| ?[,|\t] ?)"?\d\d?(?!\d))`;

const RANGE_PATTERN = new RegExp(`${CITATION}|${FOUR_NUMBERS}`, 'giu');

/** Finds every range in `text`, whose dashes and spaces `normalizeListText` has normalized. */
export function* findRanges(text: string): Generator<RangeMatch> {
  let offset = 0;
  for (;;) {
    // The pattern is shared, so each step sets lastIndex: generators can interleave.
    RANGE_PATTERN.lastIndex = offset;
    const match = RANGE_PATTERN.exec(text);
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
