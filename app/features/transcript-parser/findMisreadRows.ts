import { isColumnShifted } from './findLineRows';
import { readPageNumbers, type PageNumberCandidate } from './findPageNumberCandidates';
import { getSignature, isSpeech } from './findRunningRows';
import { forEachInBatches, PAGE_BATCH_SIZE } from './forEachInBatches';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { PageLayout, PageRows, Row, YieldPoint } from './parserTypes';
import type { PrintedPageNumbers } from './readPrintedPageNumbers';
import { getLastLine, getUsualLineCount } from './splitPages';
import { Tally } from './Tally';

const MAX_COLUMN_DRIFT = 2;

/**
 * Returns rows that were taken for lines but stand between pages: a header or footer that begins with
 * a number and so formed a page of one line, and an address that happens to count on past a full page.
 */
export async function findFalseLineRows(
  { pages, gaps }: PageLayout,
  yieldPoint: YieldPoint,
): Promise<Row[]> {
  const usualLineCount = getUsualLineCount(pages.filter((page) => page.length > 1));
  const falseRows: Row[] = [];
  const singleRows: Row[] = [];
  const signatures = new Tally<string>();
  const hasSingleLinePages = pages.some((page) => page.length === 1);

  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldPoint, (page, pageIndex) => {
    const { row } = getLastLine(page);
    const previousRow = page.at(-2)?.row;
    if (
      previousRow &&
      row.prefix.line > usualLineCount &&
      isColumnShifted(previousRow.prefix, row.prefix)
    ) {
      falseRows.push(row);
    }
    if (!hasSingleLinePages) return;
    if (!previousRow && row.prefix.page === null && !isSpeech(getTextAfterPrefix(row)))
      singleRows.push(row);
    for (const gapRow of [...(gaps[pageIndex + 1] ?? []), ...(previousRow ? [] : [row])]) {
      if (gapRow.prefix) signatures.add(getSignature(gapRow.text));
    }
  });
  await forEachInBatches(singleRows, PAGE_BATCH_SIZE, yieldPoint, (row) => {
    if (signatures.getCount(getSignature(row.text)) > 1) falseRows.push(row);
  });
  return falseRows;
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
