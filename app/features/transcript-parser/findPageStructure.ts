import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import {
  excludeInterleavedEntries,
  findFalseLineRows,
  findInnerPageNumberRows,
} from './findMisreadRows';
import { findRunningRows } from './findRunningRows';
import { markLineRows } from './markLineRows';
import type { LayoutContext, PageLayout, Row } from './parserTypes';
import {
  readPrintedPageNumbers,
  selectReading,
  type PrintedPageNumbers,
} from './readPrintedPageNumbers';
import { removeWordIndex } from './removeWordIndex';
import { getUsualLineCount, splitPages } from './splitPages';
import type { SplitRowsResult } from './splitRows';
import {
  assertLineNumbering,
  assertMostRowsAreLines,
  assertNoDisplacedPageNumbers,
  assertSingleColumn,
} from './validateLayout';

export interface PageStructure extends LayoutContext {
  /** Null if the file prints no page numbers. */
  printed: PrintedPageNumbers | null;
}

/** A round removes one false line from each end of a page, and a footer can have several. */
const MAX_CORRECTION_ROUND_COUNT = 3;
const NO_ROWS: ReadonlySet<Row> = new Set();

/**
 * Finds the lines, pages, headers, footers and printed page numbers. When a stage finds rows that
 * were wrongly classified as lines, it excludes them and repeats the earlier stages.
 */
export async function findPageStructure(
  { rows: allRows, hasFilingStamps }: SplitRowsResult,
  readingId: string | undefined,
  yieldIfDue: YieldPoint,
): Promise<PageStructure> {
  await excludeInterleavedEntries(allRows, yieldIfDue);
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

  async function readNumbers(
    layout: PageLayout,
    includeLineRows: boolean,
  ): Promise<{ context: LayoutContext; readings: PrintedPageNumbers[] }> {
    const runningRows = await findRunningRows(layout.gaps, yieldIfDue);
    // This runs first, so that the rejection reason is notTranscript and not one about page numbers.
    await assertMostRowsAreLines(layout, runningRows, yieldIfDue);
    const usualLineCount = getUsualLineCount(layout.pages);
    const context = {
      ...layout,
      runningRows,
      hasFilingStamps,
      usualLineCount,
      wordIndexEndRowNumber,
    };
    const readings = await readPrintedPageNumbers(context, includeLineRows, yieldIfDue);
    return { context, readings };
  }

  let layout = await splitPages(rows, NO_ROWS, yieldIfDue);
  await assertSingleColumn(layout.pages, yieldIfDue);
  for (let round = 0; round < MAX_CORRECTION_ROUND_COUNT; round += 1) {
    const falseLineRows = await findFalseLineRows(layout, yieldIfDue);
    if (falseLineRows.length === 0) break;
    layout = await excludeFromLines(falseLineRows, NO_ROWS);
  }

  let { context, readings } = await readNumbers(layout, true);
  const misreadRows = new Set<Row>();
  for (const reading of readings) {
    await assertNoDisplacedPageNumbers(layout.pages, reading, yieldIfDue);
    for (const number of reading.numbers) if (number?.isLineRow) misreadRows.add(number.row);
    for (const row of await findInnerPageNumberRows(layout.pages, reading, yieldIfDue)) {
      misreadRows.add(row);
    }
  }
  if (misreadRows.size > 0) {
    layout = await excludeFromLines([...misreadRows], misreadRows);
    ({ context, readings } = await readNumbers(layout, false));
  }
  await assertLineNumbering(layout, yieldIfDue);
  return { ...context, printed: selectReading(readings, readingId, layout.pages) };
}
