import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { isSpeech } from './findRunningRows';
import type { PageStructure } from './findPageStructure';
import type { LineRows, Row } from './parserTypes';
import { readPrintedNumbers } from './readMarginRow';
import { getLastLine } from './splitPages';

/** More unnumbered rows than this after a page's last line are a page of their own. */
const MAX_CONTINUATION_ROW_COUNT = 3;
/** A blank sheet prints at most a page number and a footer of five rows. */
const MAX_BLANK_SHEET_ROW_COUNT = 6;

/**
 * Removes headers, footers and page numbers from each gap, and gives a page's last line the rows that
 * continue it. Returns what is left of each gap: the rows of each sheet without line numbers.
 */
export async function divideGaps(
  structure: PageStructure,
  yieldIfDue: YieldPoint,
): Promise<Row[][][]> {
  const { pages, gaps, runningRows, printed } = structure;
  const isPageNumber = (row: Row): boolean => printed?.rows.has(row) ?? false;
  const isMarginRow = (row: Row): boolean => runningRows.has(row) || isPageNumber(row);
  const sheetsByGap: Row[][][] = [];

  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const previousPage = pages[gapIndex - 1];
    const lastLine = previousPage && getLastLine(previousPage);
    const continuationRows = lastLine ? findContinuationRows(lastLine, gap, isMarginRow) : [];
    const sheets = splitSheets(gap.slice(continuationRows.length), isPageNumber)
      .map((sheet) => trimRows(sheet, (row) => isMarginRow(row) || isBlankSheetNumber(row, sheet)))
      .filter((sheet) => sheet.some(({ text }) => /[\p{L}\d]/u.test(text)));

    if (lastLine) {
      // `BY MR. REYES:` above line 1 also belongs to the numbered line above it.
      const isSpeechAboveLine =
        pages[gapIndex] && sheets.length === 1 && sheets[0]?.every(({ text }) => isSpeech(text));
      lastLine.continuationRows = [
        ...continuationRows,
        ...(isSpeechAboveLine ? sheets.splice(0).flat() : []),
      ];
    }
    sheetsByGap.push(sheets);
  });
  return sheetsByGap;
}

function findContinuationRows(
  lastLine: LineRows,
  gap: readonly Row[],
  isMarginRow: (row: Row) => boolean,
): Row[] {
  const endIndex = gap.findIndex(
    (row) =>
      row.startsSheet || isMarginRow(row) || row.blankRowsBefore > lastLine.row.blankRowsBefore,
  );
  const rows = gap.slice(0, endIndex === -1 ? gap.length : endIndex);
  return rows.length <= MAX_CONTINUATION_ROW_COUNT ? rows : [];
}

function splitSheets(rows: readonly Row[], isPageNumber: (row: Row) => boolean): Row[][] {
  const sheets: Row[][] = [[]];
  for (const row of rows) {
    if (row.startsSheet || isPageNumber(row)) sheets.push([]);
    sheets.at(-1)?.push(row);
  }
  return sheets;
}

// Only the ends are trimmed: a cover page can repeat the header's words in its middle.
function trimRows(rows: readonly Row[], isRemovable: (row: Row) => boolean): Row[] {
  const isKept = (row: Row): boolean => !isRemovable(row);
  return rows.slice(Math.max(0, rows.findIndex(isKept)), rows.findLastIndex(isKept) + 1);
}

/**
 * True if `row` is only a page number, and `sheet` is blank or was part of the removed word index.
 */
function isBlankSheetNumber(row: Row, sheet: readonly Row[]): boolean {
  return (
    sheet.length <= MAX_BLANK_SHEET_ROW_COUNT &&
    /^\s*(?:page )?\d+$/i.test(row.text) &&
    readPrintedNumbers(row).length > 0
  );
}
