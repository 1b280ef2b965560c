import { isColumnShifted } from './findLineRows';
import { readPageNumbers, type PageNumberCandidate } from './findPageNumberCandidates';
import { getSignature, isSpeech } from './findRunningRows';
import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from './forEachInBatches';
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
  yieldPoint: YieldPoint,
): Promise<Row[]> {
  const usualLineCount = getUsualLineCount(pages.filter((page) => page.length > 1));
  const marginSignatures = new Tally<string>();
  const suspects: { row: Row; signature: string; isLine: boolean }[] = [];
  const falseRows: Row[] = [];

  function addSuspect(row: Row, isLine: boolean, isOutsideRun: boolean): void {
    if (!couldBeMarginText(row)) return;
    const signature = getSignature(row.text);
    suspects.push({ row, signature, isLine });
    if (isOutsideRun) marginSignatures.add(signature);
  }

  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldPoint, (gap, gapIndex) => {
    for (const row of gap) addSuspect(row, false, true);
    const page = pages[gapIndex];
    if (!page) return;
    const lastRow = getLastLine(page).row;
    const previousRow = page.at(-2)?.row;
    addSuspect(lastRow, true, previousRow?.prefix.line !== lastRow.prefix.line - 1);
    if (!previousRow) return;
    addSuspect(page[0].row, true, false);
    if (
      lastRow.prefix.line > usualLineCount &&
      isColumnShifted(previousRow.prefix, lastRow.prefix)
    ) {
      falseRows.push(lastRow);
    }
  });

  const marginRows = suspects.filter(({ signature }) => marginSignatures.getCount(signature) > 1);
  // The recurrences in the gaps go too, or the next reading would take them in place of these.
  return marginRows.some(({ isLine }) => isLine)
    ? falseRows.concat(marginRows.map(({ row }) => row))
    : falseRows;
}

function couldBeMarginText(row: Row): boolean {
  if (!/^\s*\d+\s/.test(row.text)) return false;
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
  yieldPoint: YieldPoint,
): Promise<Row[]> {
  const innerRows: Row[] = [];
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldPoint, (page, pageIndex) => {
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
