import { findFalseLineRows, findInnerPageNumberRows } from './findMisreadRows';
import { findRunningRows } from './findRunningRows';
import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from './forEachInBatches';
import { markLineRows } from './markLineRows';
import type { PageLayout, Row } from './parserTypes';
import { readPrintedPageNumbers, type PrintedPageNumbers } from './readPrintedPageNumbers';
import { removeWordIndex } from './removeWordIndex';
import { splitPages } from './splitPages';
import { assertLineNumbering, assertMostRowsAreLines, assertSingleColumn } from './validateLayout';

export interface PageStructure extends PageLayout {
  runningRows: ReadonlySet<Row>;
  printed: PrintedPageNumbers | null;
}

/** A round removes one false line from each end of a page, and a footer can have several. */
const MAX_CORRECTION_ROUND_COUNT = 3;
const NO_ROWS: ReadonlySet<Row> = new Set();

/**
 * Finds the lines, pages, headers, footers and printed page numbers. Each reading can show that the
 * one before took a row for something that it is not, in which case the rows are read again.
 */
export async function findPageStructure(
  allRows: readonly Row[],
  yieldPoint: YieldPoint,
): Promise<PageStructure> {
  await markLineRows(allRows, yieldPoint);
  const wordIndex = await removeWordIndex(allRows, yieldPoint);
  const rows = wordIndex?.rows ?? allRows;
  const wordIndexEndRowNumber = wordIndex?.lastRowNumber ?? 0;
  if (wordIndex) await markLineRows(rows, yieldPoint);

  async function excludeFromLines(
    falseRows: readonly Row[],
    pageNumberRows: ReadonlySet<Row>,
  ): Promise<PageLayout> {
    await forEachInBatches(falseRows, ROW_BATCH_SIZE, yieldPoint, (row) => {
      row.prefix = null;
    });
    await markLineRows(rows, yieldPoint);
    return splitPages(rows, pageNumberRows, yieldPoint);
  }

  async function readStructure(
    layout: PageLayout,
    includeLineRows: boolean,
  ): Promise<PageStructure> {
    const runningRows = await findRunningRows(layout.gaps, yieldPoint);
    // A file that is no transcript gets that message, and none about its page numbers.
    await assertMostRowsAreLines(layout, runningRows, yieldPoint);
    const options = { runningRows, wordIndexEndRowNumber, includeLineRows };
    return {
      ...layout,
      runningRows,
      printed: await readPrintedPageNumbers(layout, options, yieldPoint),
    };
  }

  let layout = await splitPages(rows, NO_ROWS, yieldPoint);
  await assertSingleColumn(layout.pages, yieldPoint);
  for (let round = 0; round < MAX_CORRECTION_ROUND_COUNT; round += 1) {
    const falseLineRows = await findFalseLineRows(layout, yieldPoint);
    if (falseLineRows.length === 0) break;
    layout = await excludeFromLines(falseLineRows, NO_ROWS);
  }

  let structure = await readStructure(layout, true);
  if (structure.printed) {
    const { numbers } = structure.printed;
    const misreadRows = [
      ...numbers.flatMap((number) => (number?.isLineRow ? [number.row] : [])),
      ...(await findInnerPageNumberRows(layout.pages, structure.printed, yieldPoint)),
    ];
    if (misreadRows.length > 0) {
      structure = await readStructure(
        await excludeFromLines(misreadRows, new Set(misreadRows)),
        false,
      );
    }
  }
  await assertLineNumbering(structure, yieldPoint);
  return structure;
}
