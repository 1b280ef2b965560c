import { ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import type { LineRows, PageLayout, PageRows, PrefixedRow, Row } from './parserTypes';
import { ValueCounter } from './ValueCounter';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** Over twice the pages of a real transcript of the largest accepted size. It bounds memory use. */
const MAX_PAGE_COUNT = 50_000;
/** About 20 sheets without line numbers, more than any cover, index and errata together. */
const MAX_UNNUMBERED_ROW_COUNT = 1000;
/** A longer row counts as several, which bounds the work that later stages do for one page. */
const COUNTED_ROW_LENGTH = 120;

const NO_ROWS: readonly Row[] = [];

/** Starts a new page where the line numbers of `rows` stop rising, and at `pageNumberRows`. */
export async function splitPages(
  rows: readonly Row[],
  pageNumberRows: ReadonlySet<Row>,
  yieldIfDue: YieldPoint,
): Promise<PageLayout> {
  const pages: PageRows[] = [];
  const gaps: Row[][] = [];
  let page: PageRows | null = null;
  let previousLine: LineRows | null = null;
  let pendingRows: Row[] = [];
  let unnumberedRowCount = 0;

  for (let index = 0; index < rows.length; index += 1) {
    if (index % ROW_BATCH_SIZE === 0) await yieldIfDue();
    const row = rows[index] as Row;
    if (!row.isLine) {
      pendingRows.push(row);
      unnumberedRowCount += Math.ceil(row.text.length / COUNTED_ROW_LENGTH);
      if (unnumberedRowCount <= MAX_UNNUMBERED_ROW_COUNT) continue;
      throw new TranscriptRejectionError(
        'notTranscript',
        `More than ${MAX_UNNUMBERED_ROW_COUNT} unnumbered rows precede row ${row.rowNumber}`,
      );
    }
    const line: LineRows = { row: row as PrefixedRow, continuationRows: NO_ROWS };
    const { prefix } = line.row;
    // Nearly every line directly follows the one before it, which skips startsPage.
    const isNextLine: boolean =
      pendingRows.length === 0 &&
      prefix.page === null &&
      prefix.line - 1 === previousLine?.row.prefix.line;
    if (
      page &&
      previousLine &&
      (isNextLine || !startsPage(line.row, previousLine.row, page, pendingRows, pageNumberRows))
    ) {
      if (pendingRows.length > 0) previousLine.continuationRows = pendingRows;
      page.push(line);
    } else {
      page = [line];
      pages.push(page);
      gaps.push(pendingRows.slice());
      unnumberedRowCount = 0;
      if (pages.length > MAX_PAGE_COUNT) {
        throw new TranscriptRejectionError(
          'tooLong',
          `pages.length ${pages.length} exceeds ${MAX_PAGE_COUNT}`,
        );
      }
    }
    previousLine = line;
    // Reusing an empty array saves an allocation for each line.
    if (pendingRows.length > 0) pendingRows = [];
  }
  gaps.push(pendingRows);
  return { pages, gaps };
}

function startsPage(
  row: PrefixedRow,
  previousRow: PrefixedRow,
  page: PageRows,
  rowsBetween: readonly Row[],
  pageNumberRows: ReadonlySet<Row>,
): boolean {
  const step = row.prefix.line - previousRow.prefix.line;
  if (step <= 0) return true;
  if (row.prefix.page !== null && row.prefix.page !== page[0].row.prefix.page) return true;
  // A form feed alone does not separate consecutive lines: a page can overflow onto a second sheet.
  if (step > 1 && (row.startsSheet || rowsBetween.some(({ startsSheet }) => startsSheet)))
    return true;
  return rowsBetween.length > 0 && rowsBetween.some((between) => pageNumberRows.has(between));
}

export function getLastLine(page: PageRows): LineRows {
  return page[page.length - 1] as LineRows;
}

/** Returns the number with which most pages end. */
export function getUsualLineCount(pages: readonly PageRows[]): number {
  const lastLineNumbers = new ValueCounter<number>();
  for (const page of pages) lastLineNumbers.add(getLastLine(page).row.prefix.line);
  return lastLineNumbers.getMode() ?? 0;
}
