import {
  createLineRange,
  isValidLineRange,
  type LinePosition,
  type LineRange,
} from '../../../data/core/lineRange';
import {
  findPageIndex,
  getLineNumbers,
  hasPosition,
  hasRange,
  type PageOutline,
} from '../../../data/core/outline';
import { t } from '../../../i18n';

export interface RangeProblem {
  cause: 'reversed' | 'outOfRange';
  message: string;
  suggestions: LineRange[][];
}

function getLastLine(outline: readonly PageOutline[], page: number): number | undefined {
  const pageOutline = outline[findPageIndex(outline, page)];
  return pageOutline?.page === page ? getLineNumbers(pageOutline).at(-1) : undefined;
}

function describeMissingPosition(outline: readonly PageOutline[], position: LinePosition): string {
  if (getLastLine(outline, position.page) !== undefined) {
    return t('trial.import.problems.missingLine', { ...position });
  }
  return t('trial.import.problems.missingPage', {
    page: position.page,
    firstPage: outline[0]?.page,
    lastPage: outline.at(-1)?.page,
  });
}

/** Citation style drops repeated digits: 112:4–13:2 means 112:4–113:2. */
function expandEndPage({ start, end }: LineRange): LineRange {
  const repeatedDigits = String(start.page).slice(0, -String(end.page).length);
  return { start, end: { page: Number(`${repeatedDigits}${end.page}`), line: end.line } };
}

/** Returns why `range` cannot be designated in the transcript, or null if it can. */
export function checkRange(range: LineRange, outline: readonly PageOutline[]): RangeProblem | null {
  if (hasRange(outline, range)) return null;
  const suggest = (...candidates: LineRange[]): LineRange[][] =>
    candidates.filter((candidate) => hasRange(outline, candidate)).map((match) => [match]);

  const { start, end } = range;
  if (!isValidLineRange(range)) {
    return {
      cause: 'reversed',
      message: t('common.errors.reversedRange'),
      suggestions: suggest(expandEndPage(range), createLineRange(start, end)),
    };
  }
  const lastLine = getLastLine(outline, end.page) ?? end.line;
  return {
    cause: 'outOfRange',
    message: describeMissingPosition(outline, hasPosition(outline, start) ? end : start),
    suggestions: suggest({ start, end: { page: end.page, line: Math.min(end.line, lastLine) } }),
  };
}
