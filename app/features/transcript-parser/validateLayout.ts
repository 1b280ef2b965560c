import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import { isIndexHeading } from './caption/headings';
import { isColumnShifted } from './markLineRows';
import { isSpeechRow } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { LineRows, PageLayout, PageRows, Row } from './parserTypes';
import { MAX_MARGIN_ROW_LENGTH, readPrintedNumbers } from './readMarginRow';
import type { PrintedPageNumbers } from './readPrintedPageNumbers';
import { getLastLine } from './splitPages';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** A transcript's cover and unnumbered rows are far fewer than the remaining fifth of its rows. */
const MIN_NUMBERED_SHARE = 0.8;

/**
 * Rejects a file in which less than MIN_NUMBERED_SHARE of the body rows are numbered. Page numbers,
 * headers, footers and the numbered entries of an index are not body rows.
 */
export async function assertMostRowsAreLines(
  { pages, gaps }: PageLayout,
  runningRows: ReadonlySet<Row>,
  yieldIfDue: YieldPoint,
): Promise<void> {
  let lineCount = 0;
  let hasText = false;
  let unnumberedCount = 0;
  const isBodyRow = (row: Row): boolean => !row.isListEntry && !runningRows.has(row);
  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const otherRows = gap.filter(isBodyRow);
    const hasPageNumberRow = otherRows.some((row) => readPrintedNumbers(row).length > 0);
    unnumberedCount += otherRows.length - Number(hasPageNumberRow);
    const page = pages[gapIndex];
    if (!page) return;
    lineCount += page.length;
    hasText ||= page.some(({ row }) => row.text.length > row.prefix.endOffset);
    for (const { continuationRows } of listContinuedLines(page)) {
      unnumberedCount += continuationRows.filter(({ isListEntry }) => !isListEntry).length;
    }
  });
  const bodyRowCount = lineCount + unnumberedCount;
  if (hasText && lineCount >= bodyRowCount * MIN_NUMBERED_SHARE) return;
  throw new TranscriptRejectionError(
    'notTranscript',
    `${lineCount} of ${bodyRowCount} body rows carry a line number; hasText is ${hasText}`,
  );
}

/** The left column's text is at least this wide, so an earlier number is part of it. */
const SECOND_COLUMN_MIN_OFFSET = 30;
// A number with a wide gap on one side or the other, and text after it.
const SECOND_COLUMN_NUMBER = /(?:\s\s|\t)\d\d?(?=\s+\S)|\s\d\d?(?=(?:\s\s|\t)\s*\S)/g;
/** Numbers in speech do not rise with the line numbers on this many consecutive lines. */
const SAMPLE_LINE_COUNT = 4;
/** A list of exhibits in two numbered columns can fill this many consecutive pages. */
const MAX_TWO_COLUMN_RUN_LENGTH = 2;
/** A higher share of two-column pages is a condensed transcript, however short the file is. */
const MAX_TWO_COLUMN_PAGE_SHARE = 0.25;

/** Rejects condensed pages, on which a second run of line numbers counts up in the middle of the rows. */
export async function assertSingleColumn(
  pages: readonly PageRows[],
  yieldIfDue: YieldPoint,
): Promise<void> {
  let twoColumnPageCount = 0;
  let consecutiveCount = 0;
  let longestRun = 0;
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page) => {
    const isTwoColumn =
      hasSecondColumn(page) && !page.some(({ row }) => isIndexHeading(getTextAfterPrefix(row)));
    twoColumnPageCount += Number(isTwoColumn);
    consecutiveCount = isTwoColumn ? consecutiveCount + 1 : 0;
    longestRun = Math.max(longestRun, consecutiveCount);
  });
  if (
    longestRun <= MAX_TWO_COLUMN_RUN_LENGTH &&
    twoColumnPageCount <= pages.length * MAX_TWO_COLUMN_PAGE_SHARE
  )
    return;
  throw new TranscriptRejectionError(
    'twoColumns',
    `${twoColumnPageCount} of ${pages.length} pages have two numbered columns`,
  );
}

function hasSecondColumn(page: PageRows): boolean {
  const startIndex = Math.max(0, Math.floor((page.length - SAMPLE_LINE_COUNT) / 2));
  const sample = page.slice(startIndex, startIndex + SAMPLE_LINE_COUNT);
  let differences: number[] | null = null;
  for (const { row } of sample) {
    const numbers =
      row.text.slice(SECOND_COLUMN_MIN_OFFSET, MAX_MARGIN_ROW_LENGTH).match(SECOND_COLUMN_NUMBER) ??
      [];
    const rowDifferences = numbers.map((number) => Number(number) - row.prefix.line);
    differences = rowDifferences.filter(
      (difference): boolean => differences?.includes(difference) ?? true,
    );
    if (differences.length === 0) return false;
  }
  return sample.length === SAMPLE_LINE_COUNT;
}

/** Rejects pages that are too long, and numbered rows of testimony whose number is out of order. */
export async function assertLineNumbering(
  { pages, gaps }: PageLayout,
  yieldIfDue: YieldPoint,
): Promise<void> {
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page, pageIndex) => {
    const { row: lastRow } = getLastLine(page);
    if (lastRow.prefix.line > MAX_LINE_NUMBER) {
      throw new TranscriptRejectionError(
        'tooManyLines',
        `Line number ${lastRow.prefix.line} at row ${lastRow.rowNumber} exceeds ${MAX_LINE_NUMBER}`,
        { maxLineCount: MAX_LINE_NUMBER },
      );
    }
    const outOfOrderRow =
      findOutOfOrderRow(page) ??
      [...(pageIndex === 0 ? (gaps[0] ?? []) : []), ...(gaps[pageIndex + 1] ?? [])].find(
        isNumberedSpeech,
      );
    if (!outOfOrderRow) return;
    const { rowNumber } = outOfOrderRow;
    throw new TranscriptRejectionError(
      'lineNumbersOutOfOrder',
      `Row ${rowNumber} has a line number that is out of order`,
      { rowNumber },
    );
  });
}

// Other characters directly before a line number: `[32m16  text`. splitMergedLines reads `-16`.
const OBSCURED_LINE_NUMBER = /^\s{0,20}\S{0,20}[^\d\s-](\d\d?)\s/;

// An address repeats the number of a line that the page already has. A displaced line has a number
// that the page lacks.
function findOutOfOrderRow(page: PageRows): Row | undefined {
  const hasLine = (line: number): boolean => page.some(({ row }) => row.prefix.line === line);
  for (const { row: lineRow, continuationRows } of listContinuedLines(page)) {
    const outOfOrderRow = continuationRows.find((row) => {
      const { prefix } = row;
      const nextLine = lineRow.prefix.line + 1;
      if (Number(OBSCURED_LINE_NUMBER.exec(row.text)?.[1]) === nextLine && !hasLine(nextLine))
        return true;
      if (!prefix || getTextAfterPrefix(row) === '' || isColumnShifted(prefix, lineRow.prefix))
        return false;
      const isWithinPage =
        prefix.line > page[0].row.prefix.line && prefix.line < getLastLine(page).row.prefix.line;
      return isNumberedSpeech(row) || (isWithinPage && !hasLine(prefix.line));
    });
    if (outOfOrderRow) return outOfOrderRow;
  }
  return undefined;
}

function listContinuedLines(page: PageRows): LineRows[] {
  return page.filter(({ continuationRows }) => continuationRows.length > 0);
}

function isNumberedSpeech(row: Row): boolean {
  return row.prefix !== null && isSpeechRow(row);
}

const BARE_PAGE_NUMBER = /^\s*(?:page )?(\d{1,6})$/i;
/** One unnumbered row can equal a page number by chance, as an address's can. */
const MAX_DISPLACED_COUNT = 1;

/** Text extracted from a PDF can have its page numbers among the lines, where their page is uncertain. */
export async function assertNoDisplacedPageNumbers(
  pages: readonly PageRows[],
  { numbers }: PrintedPageNumbers,
  yieldIfDue: YieldPoint,
): Promise<void> {
  let displacedCount = 0;
  let expectedPage = 0;
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page, pageIndex) => {
    expectedPage = numbers[pageIndex]?.value ?? expectedPage + 1;
    if (numbers[pageIndex]) return;
    const isNearPageNumber = ({ text }: Row): boolean =>
      Math.abs(Number(BARE_PAGE_NUMBER.exec(text)?.[1]) - expectedPage) <= 1;
    if (page.some(({ continuationRows }) => continuationRows.some(isNearPageNumber)))
      displacedCount += 1;
  });
  if (displacedCount <= MAX_DISPLACED_COUNT) return;
  throw new TranscriptRejectionError(
    'pageNumbersAmbiguous',
    `${displacedCount} pages have a page number among their lines`,
  );
}
