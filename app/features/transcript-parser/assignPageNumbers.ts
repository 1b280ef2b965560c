import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import type { PageStructure } from './findPageStructure';
import { isSpeech } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { PageRows, Row } from './parserTypes';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** Fewer rows are a stray header or a line that spilled over, and not a page. */
const MIN_SHEET_ROW_COUNT = 3;
/** This many pages can lack a number in any file; more only if most pages have one. */
const MAX_INFERRED_PAGE_COUNT = 6;

interface KnownPage {
  index: number;
  page: number;
}

type Distance = (fromIndex: number, toIndex: number) => number;

const pageDistance: Distance = (fromIndex, toIndex) => toIndex - fromIndex;

/**
 * Returns the number of each page: the printed one, or the only one that its neighbours leave for it.
 * `sheetsByGap` holds the sheets without line numbers, which can use up page numbers too. Title
 * pages that precede page 1 get numbers below 1.
 */
export async function assignPageNumbers(
  structure: PageStructure,
  sheetsByGap: readonly (readonly Row[][])[],
  hasFilingStamps: boolean,
  yieldIfDue: YieldPoint,
): Promise<number[]> {
  const { pages, printed } = structure;
  // A page's position among all sheets, from 1.
  const sheetNumbers: number[] = [];
  const knownPages: KnownPage[] = [];
  await forEachInBatches(pages, ROW_BATCH_SIZE, yieldIfDue, (_, index) => {
    const sheets = (sheetsByGap[index] ?? []).filter(({ length }) => length >= MIN_SHEET_ROW_COUNT);
    sheetNumbers.push((sheetNumbers[index - 1] ?? 0) + sheets.length + 1);
    const number = printed?.numbers[index];
    if (number) knownPages.push({ index, page: number.value });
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

  // Whether a sheet without line numbers takes up a page number differs between reporters.
  const sheetDistance: Distance = (from, to) => (sheetNumbers[to] ?? 0) - (sheetNumbers[from] ?? 0);
  let nextKnownIndex = 0;
  return pages.map((page, index) => {
    const next = knownPages[nextKnownIndex];
    if (next?.index === index) {
      nextKnownIndex += 1;
      return next.page;
    }
    const pageNumber = inferPageNumber(index, knownPages[nextKnownIndex - 1], next, sheetDistance);
    if (pageNumber === null || (pageNumber < 1 && hasSpeech(page)))
      throw createMissingNumberError(page);
    return pageNumber;
  });
}

function inferPageNumber(
  index: number,
  previous: KnownPage | undefined,
  next: KnownPage | undefined,
  sheetDistance: Distance,
): number | null {
  const distances = [sheetDistance, pageDistance];
  if (previous && next) {
    const distance = distances.find(
      (measure) => previous.page + measure(previous.index, next.index) === next.page,
    );
    return distance ? previous.page + distance(previous.index, index) : null;
  }
  if (previous) return previous.page + sheetDistance(previous.index, index);
  if (!next) return null;
  const distance = sheetDistance(0, next.index) < next.page ? sheetDistance : pageDistance;
  return next.page - distance(index, next.index);
}

function hasSpeech(page: PageRows): boolean {
  return page.some(({ row }) => isSpeech(getTextAfterPrefix(row)));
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
