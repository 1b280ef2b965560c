import type { PageStructure } from './findPageStructure';
import type { PageRows, Row } from './parserTypes';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** Fewer rows are a stray header or a line that spilled over, and not a page. */
const MIN_SHEET_ROW_COUNT = 3;
/** This many pages can lack a number in any file; more only if most pages have one. */
const MAX_INFERRED_PAGE_COUNT = 6;

/**
 * Returns the number of each page: the printed one, or the only one that its neighbours leave for it.
 * `sheetsByGap` holds the sheets without line numbers, which can use up page numbers too.
 */
export function assignPageNumbers(
  structure: PageStructure,
  sheetsByGap: readonly (readonly Row[][])[],
  hasFilingStamps: boolean,
): number[] {
  const { pages, printed } = structure;
  // A page's position among all sheets, from 1.
  let sheetCount = 0;
  const sheetNumbers = pages.map((_, pageIndex) => {
    const sheets = sheetsByGap[pageIndex] ?? [];
    sheetCount += 1 + sheets.filter((sheet) => sheet.length >= MIN_SHEET_ROW_COUNT).length;
    return sheetCount;
  });

  const knownPages = pages.flatMap((_, index) => {
    const number = printed?.numbers[index];
    return number ? [{ index, page: number.value }] : [];
  });
  if (knownPages.length === 0) {
    if (!hasFilingStamps && isPagedByFormFeeds(structure)) return sheetNumbers;
    throw new TranscriptRejectionError(
      'noPageNumbers',
      `None of ${pages.length} pages has a page number`,
    );
  }
  if (pages.length - knownPages.length > Math.max(MAX_INFERRED_PAGE_COUNT, knownPages.length)) {
    throw new TranscriptRejectionError(
      'pageNumbersAmbiguous',
      `Only ${knownPages.length} of ${pages.length} pages have a page number`,
    );
  }
  knownPages.forEach(({ page }, index) => assertRising(knownPages[index - 1]?.page ?? 0, page));

  const countSheets = (fromIndex: number, toIndex: number): number =>
    (sheetNumbers[toIndex] ?? 0) - (sheetNumbers[fromIndex] ?? 0);
  const countPages = (fromIndex: number, toIndex: number): number => toIndex - fromIndex;
  let nextKnownIndex = 0;
  return pages.map((page, index) => {
    const [previous, next] = [knownPages[nextKnownIndex - 1], knownPages[nextKnownIndex]];
    if (next?.index === index) {
      nextKnownIndex += 1;
      return next.page;
    }
    for (const countDistance of [countSheets, countPages]) {
      const fromPrevious = previous && previous.page + countDistance(previous.index, index);
      const fromNext = next && next.page - countDistance(index, next.index);
      if (!next && fromPrevious) return fromPrevious;
      if (!previous && next && next.page - countDistance(0, next.index) >= 1)
        return fromNext as number;
      if (fromPrevious && fromPrevious === fromNext) return fromPrevious;
    }
    throw createMissingNumberError(page);
  });
}

function isPagedByFormFeeds({ pages, gaps }: PageStructure): boolean {
  const startsOnNewSheet = (page: PageRows, index: number): boolean =>
    index === 0 ||
    page[0].row.startsSheet ||
    (gaps[index] ?? []).some(({ startsSheet }) => startsSheet);
  return pages.length > 1 && pages.every(startsOnNewSheet);
}

function assertRising(previousPage: number, page: number): void {
  if (page > previousPage) return;
  throw new TranscriptRejectionError(
    page === previousPage ? 'pageNumberRepeats' : 'pageNumbersRestart',
    `Page ${page} follows page ${previousPage}`,
    { previousPage, page },
  );
}

function createMissingNumberError([{ row }]: PageRows): TranscriptRejectionError {
  const { rowNumber } = row;
  return new TranscriptRejectionError(
    'pageNumberMissing',
    `The number of the page at row ${rowNumber} cannot be inferred`,
    { rowNumber },
  );
}
