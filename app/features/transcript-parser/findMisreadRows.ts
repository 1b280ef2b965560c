import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { isColumnShifted } from './markLineRows';
import { readPageNumbers, type PageNumberCandidate } from './findPageNumberCandidates';
import { getSignature, isSpeech, MAX_RUNNING_ROW_LENGTH } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { PageLayout, PageRows, Row } from './parserTypes';
import type { PrintedPageNumbers } from './readPrintedPageNumbers';
import { getLastLine, getUsualLineCount } from './splitPages';
import { Tally } from './Tally';

const MAX_COLUMN_DRIFT = 2;

/**
 * Returns rows that were taken for a page's first or last line but stand between pages: a header or
 * footer that begins with a number, and an address that happens to count on past a full page.
 */
export async function findFalseLineRows(
  { pages, gaps }: PageLayout,
  yieldIfDue: YieldPoint,
): Promise<Row[]> {
  const usualLineCount = getUsualLineCount(pages.filter((page) => page.length > 1));
  const addressRows: Row[] = [];
  const signatures = new Tally<string>();

  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const [lastRow, previousRow] = [-1, -2].map((index) => pages[gapIndex]?.at(index)?.row);
    const isOutsideRun = lastRow && previousRow?.prefix.line !== lastRow.prefix.line - 1;
    for (const row of (isOutsideRun ? [...gap, lastRow] : gap).filter(couldBeMarginText)) {
      signatures.add(getSignature(row.text));
    }
    if (
      previousRow &&
      lastRow &&
      lastRow.prefix.line > usualLineCount &&
      isColumnShifted(previousRow.prefix, lastRow.prefix)
    ) {
      addressRows.push(lastRow);
    }
  });
  if (signatures.counts.size === 0) return addressRows;

  const isMarginText = (row: Row): boolean =>
    couldBeMarginText(row) && signatures.getCount(getSignature(row.text)) > 1;
  const marginRows: Row[] = [];
  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const page = pages[gapIndex];
    const edgeRows = page ? [page[0].row, getLastLine(page).row] : [];
    marginRows.push(...[...gap, ...edgeRows].filter((row) => row.prefix && isMarginText(row)));
  });
  // The recurrences in the gaps go too, or the next reading would take them in place of these.
  return marginRows.some(({ isLine }) => isLine) ? addressRows.concat(marginRows) : addressRows;
}

function couldBeMarginText(row: Row): boolean {
  if (row.text.length > MAX_RUNNING_ROW_LENGTH || !/^\s*\d+\s/.test(row.text)) return false;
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
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page, pageIndex) => {
    const ownNumber = numbers[pageIndex];
    if (!ownNumber) return;
    const [lowerBound, upperBound] =
      side === 'above'
        ? [ownNumber.value, numbers[pageIndex + 1]?.value ?? Infinity]
        : [numbers[pageIndex - 1]?.value ?? 0, ownNumber.value];
    if (upperBound - lowerBound <= 1) return;
    for (const row of page.flatMap(({ continuationRows }) => continuationRows)) {
      const isPageNumber = readPageNumbers(row).some(
        (number) =>
          number.form === form &&
          number.value > lowerBound &&
          number.value < upperBound &&
          isPrintedAlike(number, ownNumber),
      );
      if (isPageNumber) innerRows.push(row);
    }
  });
  return innerRows;
}

function isPrintedAlike({ row }: PageNumberCandidate, reference: PageNumberCandidate): boolean {
  if (
    /[a-z]/i.test(reference.row.text) &&
    getSignature(row.text) === getSignature(reference.row.text)
  )
    return true;
  if (reference.form === 'rowStart' || reference.form === 'rowMiddle') return false;
  return Math.abs(row.text.length - reference.row.text.length) <= MAX_COLUMN_DRIFT;
}
