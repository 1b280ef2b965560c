import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { findFalseLineRows, findInnerPageNumberRows } from './findMisreadRows';
import { findRunningRows } from './findRunningRows';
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
  yieldIfDue: YieldPoint,
): Promise<PageStructure> {
  await markLineRows(allRows, yieldIfDue);
  const wordIndex = await removeWordIndex(allRows, yieldIfDue);
  const rows = wordIndex?.rows ?? allRows;
  const wordIndexEndRowNumber = wordIndex?.lastRowNumber ?? 0;
  if (wordIndex) await markLineRows(rows, yieldIfDue);

  async function excludeFromLines(
    falseRows: readonly Row[],
    pageNumberRows: ReadonlySet<Row>,
  ): Promise<PageLayout> {
    await forEachInBatches(falseRows, ROW_BATCH_SIZE, yieldIfDue, (row) => {
      row.prefix = null;
    });
    await markLineRows(rows, yieldIfDue);
    return splitPages(rows, pageNumberRows, yieldIfDue);
  }

  async function readStructure(
    layout: PageLayout,
    includeLineRows: boolean,
  ): Promise<PageStructure> {
    const runningRows = await findRunningRows(layout.gaps, yieldIfDue);
    // A file that is no transcript gets that message, and none about its page numbers.
    await assertMostRowsAreLines(layout, runningRows, yieldIfDue);
    const options = { runningRows, wordIndexEndRowNumber, includeLineRows };
    return {
      ...layout,
      runningRows,
      printed: await readPrintedPageNumbers(layout, options, yieldIfDue),
    };
  }

  let layout = await splitPages(rows, NO_ROWS, yieldIfDue);
  await assertSingleColumn(layout.pages, yieldIfDue);
  for (let round = 0; round < MAX_CORRECTION_ROUND_COUNT; round += 1) {
    const falseLineRows = await findFalseLineRows(layout, yieldIfDue);
    if (falseLineRows.length === 0) break;
    layout = await excludeFromLines(falseLineRows, NO_ROWS);
  }

  let structure = await readStructure(layout, true);
  if (structure.printed) {
    const { numbers } = structure.printed;
    const misreadRows = [
      ...numbers.flatMap((number) => (number?.isLineRow ? [number.row] : [])),
      ...(await findInnerPageNumberRows(layout.pages, structure.printed, yieldIfDue)),
    ];
    if (misreadRows.length > 0) {
      structure = await readStructure(
        await excludeFromLines(misreadRows, new Set(misreadRows)),
        false,
      );
    }
  }
  await assertLineNumbering(structure, yieldIfDue);
  return structure;
}
