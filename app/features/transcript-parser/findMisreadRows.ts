import {
  forEachInBatches,
  PAGE_BATCH_SIZE,
  ROW_BATCH_SIZE,
  type YieldPoint,
} from '@/data/core/progress';
import { isIndexHeading } from './caption/headings';
import { isColumnShifted } from './markLineRows';
import { isPrintedAlike } from './findPageNumberSeries';
import { getSignature, isSpeech, isSpeechRow } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { PageLayout, PageRows, Row } from './parserTypes';
import { MAX_MARGIN_ROW_LENGTH, readPrintedNumbers } from './readMarginRow';
import type { PrintedPageNumbers } from './readPrintedPageNumbers';
import { getLastLine, getUsualLineCount } from './splitPages';
import { ValueCounter } from './ValueCounter';

/** About 20 pages of rows, so that an index's column cannot be the most frequent one. */
const COLUMN_SAMPLE_ROW_COUNT = 500;
/** A heading is followed by at most this many rows of column titles. */
const MAX_HEADING_DISTANCE = 5;

/**
 * Clears the prefix of each row that begins with a number in another column and stands between two
 * consecutive line numbers. The entries of an exhibit index are consecutive too, and resemble lines.
 */
export async function excludeInterleavedEntries(
  rows: readonly Row[],
  yieldIfDue: YieldPoint,
): Promise<void> {
  const endOffsets = new ValueCounter<number>();
  const step = rows.length / COLUMN_SAMPLE_ROW_COUNT;
  for (let position = 0; position < rows.length; position += Math.max(1, step)) {
    const prefix = rows[Math.floor(position)]?.prefix;
    if (prefix) endOffsets.add(prefix.endOffset);
  }
  const lineColumn = endOffsets.getMode() ?? 0;
  let previousLine = -1;
  let entryRows: Row[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    if (index % ROW_BATCH_SIZE === 0) await yieldIfDue();
    const row = rows[index] as Row;
    const { prefix } = row;
    if (!prefix) continue;
    const shift = prefix.endOffset - lineColumn;
    // Left-aligned line numbers end one column later from line 10.
    const isShifted = shift > 1 || shift < -1;
    if (isShifted && prefix.timestamp === null && prefix.page === null) {
      entryRows.push(row);
      continue;
    }
    if (entryRows.length > 0) {
      const isInterleaved = prefix.line === previousLine + 1;
      if (isInterleaved && !entryRows.some(isSpeechRow)) entryRows.forEach(markAsListEntry);
      entryRows = [];
    }
    previousLine = prefix.line;
  }
}

function markAsListEntry(row: Row): void {
  row.prefix = null;
  row.isListEntry = true;
}

/** True if `page` consists of the entries of an index that is printed without line numbers. */
function isIndexList(page: PageRows, gap: readonly Row[], usualLineCount: number): boolean {
  return (
    getLastLine(page).row.prefix.line !== usualLineCount &&
    gap.slice(-MAX_HEADING_DISTANCE).some(({ text }) => isIndexHeading(text)) &&
    page.every(({ row }) => getTextAfterPrefix(row) !== '' && !isSpeechRow(row))
  );
}

/**
 * Returns the rows that were classified as a page's lines but lie between pages: a header or footer
 * that begins with a number, the entries of an index, and an address whose number follows the last
 * line number of a full page.
 */
export async function findFalseLineRows(
  { pages, gaps }: PageLayout,
  yieldIfDue: YieldPoint,
): Promise<Row[]> {
  const usualLineCount = getUsualLineCount(pages.filter((page) => page.length > 1));
  const falseRows: Row[] = [];
  const signatures = new ValueCounter<string>();

  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const page = pages[gapIndex];
    if (page && isIndexList(page, gap, usualLineCount)) {
      for (const { row } of page) row.isListEntry = true;
      falseRows.push(...page.map(({ row }) => row));
    }
    const [lastRow, previousRow] = [page?.at(-1)?.row, page?.at(-2)?.row];
    const isOutsideRun = lastRow && previousRow?.prefix.line !== lastRow.prefix.line - 1;
    for (const row of (isOutsideRun ? [...gap, lastRow] : gap).filter(couldBeMarginText)) {
      signatures.add(getSignature(row));
    }
    if (
      previousRow &&
      lastRow &&
      lastRow.prefix.line > usualLineCount &&
      isColumnShifted(previousRow.prefix, lastRow.prefix)
    ) {
      falseRows.push(lastRow);
    }
  });
  if (signatures.counts.size === 0) return falseRows;

  const isMarginText = (row: Row): boolean =>
    couldBeMarginText(row) && signatures.getCount(getSignature(row)) > 1;
  const marginRows: Row[] = [];
  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const page = pages[gapIndex];
    const edgeRows = page ? [page[0].row, getLastLine(page).row] : [];
    marginRows.push(...[...gap, ...edgeRows].filter((row) => row.prefix && isMarginText(row)));
  });
  // The copies in the gaps are returned too, or the next markLineRows would classify them as lines.
  return marginRows.some(({ isLine }) => isLine) ? falseRows.concat(marginRows) : falseRows;
}

function couldBeMarginText(row: Row): boolean {
  if (row.text.length > MAX_MARGIN_ROW_LENGTH || !/^\d+\s/.test(row.text.trimStart())) return false;
  const text = getTextAfterPrefix(row);
  return /[a-z]/i.test(text) && !isSpeech(text);
}

/**
 * Returns page numbers that stand between two lines. In an excerpt the line numbers can keep rising
 * from one partial page to the next, so that the two were taken for one page.
 */
export async function findInnerPageNumberRows(
  pages: readonly PageRows[],
  { form, side, numbers }: PrintedPageNumbers,
  yieldIfDue: YieldPoint,
): Promise<Row[]> {
  const innerRows: Row[] = [];
  const anyNumber = numbers.find(Boolean);
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page, pageIndex) => {
    const reference = numbers[pageIndex] ?? anyNumber;
    const [lowerIndex, upperIndex] =
      side === 'above' ? [pageIndex, pageIndex + 1] : [pageIndex - 1, pageIndex];
    const lowerBound = (numbers[lowerIndex] ?? numbers[lowerIndex - 1])?.value ?? 0;
    const upperBound = (numbers[upperIndex] ?? numbers[upperIndex + 1])?.value ?? Infinity;
    if (!reference || upperBound - lowerBound <= 1) return;
    // The number of an adjacent page that has none is displaced, and does not start a page here.
    const adjacentIndex = side === 'above' ? pageIndex + 1 : pageIndex - 1;
    const displacedValue =
      numbers[pageIndex] && numbers[adjacentIndex] === null
        ? reference.value + adjacentIndex - pageIndex
        : null;
    for (const { continuationRows } of page) {
      for (const row of continuationRows) {
        const isPageNumber = readPrintedNumbers(row).some(
          (number) =>
            number.form === form &&
            number.value !== displacedValue &&
            number.value > lowerBound &&
            number.value < upperBound &&
            isPrintedAlike(number, reference),
        );
        if (isPageNumber) innerRows.push(row);
      }
    }
  });
  return innerRows;
}
