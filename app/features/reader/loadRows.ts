import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import type { DataContext } from '@/data/dataContext';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { buildReaderRows, getPageOfKey, type ReaderRow } from './readerRows';

export interface RowSource {
  transcriptId: string;
  numbering: readonly PageNumbering[];
}

export interface RowBatch {
  rows: ReaderRow[];
  /** Whether the transcript continues beyond `rows` in the direction of loading. */
  hasMore: boolean;
}

/** Returns the index of the page at which the pages beyond `pageIndex` hold over `rowCount` rows. */
function findDistantPageIndex(
  numbering: readonly PageNumbering[],
  pageIndex: number,
  step: 1 | -1,
  rowCount: number,
): number {
  let index = pageIndex;
  for (let coveredRowCount = 0; coveredRowCount <= rowCount; index += step) {
    const nextPage = numbering[index + step];
    if (!nextPage) break;
    coveredRowCount += getLineNumbers(nextPage).length + 1;
  }
  return index;
}

/** Includes one more page on each side, since an exhibit mention can wrap over a page break. */
async function loadPageRows(
  data: DataContext,
  { transcriptId, numbering }: RowSource,
  firstPageIndex: number,
  lastPageIndex: number,
): Promise<ReaderRow[]> {
  const firstPage = numbering[firstPageIndex - 1]?.page;
  const lastPage = numbering[lastPageIndex + 1]?.page;
  const pages = await getPages(data.database, transcriptId, firstPage, lastPage);
  // The transcript's first band is left out: the pinned band directly above it says the same.
  return buildReaderRows(pages).slice(pages[0]?.page === numbering[0]?.page ? 1 : 0);
}

/** Loads up to `rowCount` rows whose keys are `firstKey` or higher. */
export async function loadRowsFrom(
  data: DataContext,
  source: RowSource,
  firstKey: number,
  rowCount: number,
): Promise<RowBatch> {
  const pageIndex = findPageIndex(source.numbering, getPageOfKey(firstKey));
  const lastPageIndex = findDistantPageIndex(source.numbering, pageIndex, 1, rowCount);
  const pageRows = await loadPageRows(data, source, pageIndex, lastPageIndex);
  const rows = pageRows.filter((row) => row.key >= firstKey);
  return { rows: rows.slice(0, rowCount), hasMore: rows.length > rowCount };
}

/** Loads up to `rowCount` rows that directly precede the row with `key`. */
export async function loadRowsBefore(
  data: DataContext,
  source: RowSource,
  key: number,
  rowCount: number,
): Promise<RowBatch> {
  const pageIndex = findPageIndex(source.numbering, getPageOfKey(key));
  const firstPageIndex = findDistantPageIndex(source.numbering, pageIndex, -1, rowCount);
  const pageRows = await loadPageRows(data, source, firstPageIndex, pageIndex);
  const rows = pageRows.filter((row) => row.key < key);
  return { rows: rows.slice(-rowCount), hasMore: rows.length > rowCount };
}
