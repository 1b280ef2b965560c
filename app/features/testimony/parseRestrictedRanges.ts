import { UserFacingError } from '@/data/core/errors';
import type { RestrictionLevel } from '@/data/core/transcriptText';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { findTypedRanges } from '@/features/citations/findRanges';
import { checkRange } from '@/features/trial-designations/list-import/checkRange';
import { t } from '@/i18n';

const PAGE_SPAN = String.raw`(\d+)(?: ?(?:[-\u2010-\u2015]|through|to) ?(\d+))?`;
const PAGE_LIST = new RegExp(
  String.raw`\b(?:pages?|pp?\.?) ?${PAGE_SPAN}(?:(?:,? and |, ?)${PAGE_SPAN})*`,
  'gi',
);
const HIGHEST_LEVEL = /highly confidential|attorney\S* eyes only|\bAEO\b/gi;
const LIST_NUMBER = /^ *(?:\d{1,3}[.)]|\(\d{1,3}\)) +(?=\S)/gm;
const CONNECTOR = /\b(?:and|at|from|tr|pages?|lines?|confidential)\b/gi;
/** Replaces text that was read, so that the numbers around it do not join into a range. */
const SEPARATOR = ';';

function getRangeOfPages(
  numbering: readonly PageNumbering[],
  firstPage: number,
  lastPage: number,
): LineRange {
  const getLine = (page: number, index: 0 | -1): number => {
    const pageNumbering = numbering[findPageIndex(numbering, page)];
    return (pageNumbering && getLineNumbers(pageNumbering).at(index)) ?? 1;
  };
  return {
    start: { page: firstPage, line: getLine(firstPage, 0) },
    end: { page: lastPage, line: getLine(lastPage, -1) },
  };
}

/**
 * Parses line ranges and whole pages (`pages 52-55`). Any other word or number is refused, since
 * it can name another witness, another level, or a range that would stay unprotected.
 */
export function parseRestrictedRanges(
  typedText: string,
  level: RestrictionLevel,
  numbering: readonly PageNumbering[],
): LineRange[] {
  const text = typedText
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(LIST_NUMBER, '');
  if (level === 'confidential' && text.search(HIGHEST_LEVEL) >= 0) {
    throw new UserFacingError(
      `typedText names a level above level "${level}"`,
      t('testimony.restriction.errors.mixedLevels'),
    );
  }

  const ranges: LineRange[] = [];
  let remainder = '';
  let offset = 0;
  for (const { range, startOffset, endOffset } of findTypedRanges(text)) {
    ranges.push(range);
    remainder += text.slice(offset, startOffset) + SEPARATOR;
    offset = endOffset;
  }
  remainder = (remainder + text.slice(offset)).replace(PAGE_LIST, (pageList) => {
    for (const [, first, last = first] of pageList.matchAll(new RegExp(PAGE_SPAN, 'gi'))) {
      ranges.push(getRangeOfPages(numbering, Number(first), Number(last)));
    }
    return SEPARATOR;
  });

  // A dash that is left between two ranges would have joined them into one.
  const unclearText = /[\p{L}\p{N}][^;\n]{0,40}|; ?[-\u2010-\u2015]+\s*;/u.exec(
    remainder.replace(HIGHEST_LEVEL, '').replace(CONNECTOR, ''),
  )?.[0];
  if (unclearText !== undefined || ranges.length === 0) {
    const shownText = unclearText?.replace(/^[;\s]+|[;,\s]+$/g, '') ?? text.trim();
    throw new UserFacingError(
      `typedText has text that is not a range: "${shownText}"`,
      t('testimony.restriction.errors.unclear', { text: shownText }),
    );
  }
  for (const range of ranges) {
    const problem = checkRange(range, numbering);
    if (!problem) continue;
    const citation = formatCitation(range);
    throw new UserFacingError(
      `Invalid range ${citation}: ${problem.cause}`,
      `${citation}: ${problem.message}`,
    );
  }
  return ranges;
}
