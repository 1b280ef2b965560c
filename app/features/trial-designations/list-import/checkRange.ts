import { UserFacingError } from '@/data/core/errors';
import {
  createLineRange,
  formatCitation,
  isValidLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import {
  findPageIndex,
  getLineNumbers,
  hasPosition,
  hasRange,
  type PageNumbering,
} from '@/data/ranges/pageNumbering';
import { parseEntries } from '@/features/trial-designations/list-parser/parseEntries';
import { normalizeListText } from '@/features/trial-designations/list-parser/splitRows';
import { t } from '@/i18n';

export interface RangeProblem {
  cause: 'reversed' | 'outOfRange';
  message: string;
  suggestions: LineRange[][];
}

function getLastLine(numbering: readonly PageNumbering[], page: number): number | undefined {
  const pageNumbering = numbering[findPageIndex(numbering, page)];
  return pageNumbering?.page === page ? getLineNumbers(pageNumbering).at(-1) : undefined;
}

function describeMissingPosition(
  numbering: readonly PageNumbering[],
  position: LinePosition,
): string {
  if (getLastLine(numbering, position.page) !== undefined) {
    return t('trial.import.problems.missingLine', { ...position });
  }
  return t('trial.import.problems.missingPage', {
    page: position.page,
    firstPage: numbering[0]?.page,
    lastPage: numbering.at(-1)?.page,
  });
}

/** Citation style drops repeated digits: 112:4–13:2 means 112:4–113:2. */
function expandEndPage({ start, end }: LineRange): LineRange {
  const repeatedDigits = String(start.page).slice(0, -String(end.page).length);
  return { start, end: { page: Number(`${repeatedDigits}${end.page}`), line: end.line } };
}

/** Returns why `range` cannot be designated in the transcript, or null if it can. */
export function checkRange(
  range: LineRange,
  numbering: readonly PageNumbering[],
): RangeProblem | null {
  if (hasRange(numbering, range)) return null;
  const listSuggestions = (...candidates: LineRange[]): LineRange[][] =>
    candidates.filter((candidate) => hasRange(numbering, candidate)).map((match) => [match]);

  const { start, end } = range;
  if (!isValidLineRange(range)) {
    return {
      cause: 'reversed',
      message: t('common.errors.reversedRange'),
      suggestions: listSuggestions(expandEndPage(range), createLineRange(start, end)),
    };
  }
  const lastLine = getLastLine(numbering, end.page) ?? end.line;
  return {
    cause: 'outOfRange',
    message: describeMissingPosition(numbering, hasPosition(numbering, start) ? end : start),
    suggestions: listSuggestions({
      start,
      end: { page: end.page, line: Math.min(end.line, lastLine) },
    }),
  };
}

/** Parses the ranges typed into a field, or throws if any is unclear or not in the transcript. */
export function parseTypedRanges(text: string, numbering: readonly PageNumbering[]): LineRange[] {
  const entries = [...parseEntries(normalizeListText(text)).entries];
  const ranges = entries.flatMap((entry) => (entry.problem === null ? [entry.range] : []));
  if (ranges.length === 0 || ranges.length < entries.length) {
    throw new UserFacingError(
      `Expected only ranges in text, found ${ranges.length} in ${entries.length} entries`,
      t('trial.rangeFormatHint'),
    );
  }
  for (const range of ranges) {
    const problem = checkRange(range, numbering);
    if (problem)
      throw new UserFacingError(
        `Invalid range ${formatCitation(range)}: ${problem.cause}`,
        problem.message,
      );
  }
  return ranges;
}
