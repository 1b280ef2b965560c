import { chunk } from 'es-toolkit';
import { containsPosition, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { findPageIndex, type PageNumbering } from '@/data/ranges/pageNumbering';
import { createYieldPoint } from '@/data/core/progress';
import type { TranscriptLine, TranscriptPage } from '@/data/core/transcriptText';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { getLineTag, type LineTag } from '@/data/exchanges/lineTags';
import { ANALYSIS_VERSION, tagLines, type TaggedPage } from '@/data/exchanges/tagLines';
import { toPageRow, toStoredPage, type PageRow, type StoredPage } from './pageRows';
import {
  deleteCaseIndex,
  deleteTranscriptIndex,
  indexTranscript,
  type TranscriptLocator,
} from './searchIndexRepository';

export type { StoredPage };

export type PositionedLine = LinePosition & TranscriptLine;

export type TaggedLine = PositionedLine & { tag: LineTag };

/** A page's line numbers and tags, without its text. */
export type PageStructure = PageNumbering & Pick<TaggedPage, 'lineTags'>;

export function listPositionedLines(pages: readonly TranscriptPage[]): PositionedLine[] {
  return pages.flatMap(({ page, lines }) => lines.map((line) => ({ page, ...line })));
}

/** The pages of a transcript that are numbered `firstPage` to `lastPage`. */
export interface PageSpan {
  transcriptId: string;
  firstPage: number;
  lastPage: number;
}

const TRANSCRIPT_KEY = '(SELECT key FROM transcripts WHERE id = ?)';
const SPANS_PER_STATEMENT = 250;

function findLocator(sql: SqlReader, transcriptId: string): Promise<TranscriptLocator | null> {
  return sql.getFirst(
    'SELECT case_id AS caseId, key AS transcriptKey FROM transcripts WHERE id = ?',
    [transcriptId],
  );
}

/** Tags, stores and indexes the text of a transcript whose row has none, and returns the tagged pages. */
export async function insertTranscriptText(
  transaction: SqlTransaction,
  transcriptId: string,
  pages: readonly TranscriptPage[],
): Promise<TaggedPage[]> {
  const locator = await findLocator(transaction, transcriptId);
  if (!locator) throw new Error(`Transcript not found: transcriptId ${transcriptId}`);
  const taggedPages = await tagLines(pages);
  await insertRows(transaction, 'transcript_pages', taggedPages, (page) => ({
    transcript_key: locator.transcriptKey,
    ...toPageRow(page),
  }));
  await indexTranscript(transaction, locator, taggedPages);
  await transaction.run(
    'UPDATE transcripts SET text_version = text_version + 1, analysis_version = ? WHERE id = ?',
    [ANALYSIS_VERSION, transcriptId],
  );
  return taggedPages;
}

export interface OutdatedTranscript {
  id: string;
  pageCount: number;
  /**
   * 0 directly after the migration from version 1, which stored no tags, examinations or legends.
   * The negated version of the tags and the index while only the legends are still unread.
   */
  analysisVersion: number;
}

/** Lists the transcripts that have unread legends, or tags and an index below ANALYSIS_VERSION. */
export function listOutdatedTranscripts(sql: SqlReader): Promise<OutdatedTranscript[]> {
  return sql.getAll(
    `SELECT id, page_count AS pageCount, analysis_version AS analysisVersion FROM transcripts
     WHERE analysis_version < ? ORDER BY key`,
    [ANALYSIS_VERSION],
  );
}

export async function setTranscriptVersions(
  transaction: SqlTransaction,
  transcriptId: string,
  { textVersion, analysisVersion }: { textVersion: number; analysisVersion: number },
): Promise<void> {
  await transaction.run(
    'UPDATE transcripts SET text_version = ?, analysis_version = ? WHERE id = ?',
    [textVersion, analysisVersion, transcriptId],
  );
}

async function deletePages(transaction: SqlTransaction, transcriptKey: number): Promise<void> {
  await transaction.run('DELETE FROM transcript_pages WHERE transcript_key = ?', [transcriptKey]);
}

/** Deletes a transcript's pages and index entries. Call it before deleting the transcript's row. */
export async function deleteTranscriptText(
  transaction: SqlTransaction,
  transcriptId: string,
): Promise<void> {
  const locator = await findLocator(transaction, transcriptId);
  if (!locator) return;
  await deletePages(transaction, locator.transcriptKey);
  await deleteTranscriptIndex(transaction, locator);
}

/** Deletes the pages and index entries of a case. Call it before deleting the case's row. */
export async function deleteCaseText(transaction: SqlTransaction, caseId: string): Promise<void> {
  const rows = await transaction.getAll<{ key: number }>(
    'SELECT key FROM transcripts WHERE case_id = ?',
    [caseId],
  );
  const transcriptKeys = rows.map(({ key }) => key);
  for (const transcriptKey of transcriptKeys) await deletePages(transaction, transcriptKey);
  await deleteCaseIndex(transaction, caseId, transcriptKeys);
}

/** Returns the numbering of every page, or with `page`, of that page alone if it exists. */
export function getNumbering(
  sql: SqlReader,
  transcriptId: string,
  page?: number,
): Promise<PageNumbering[]> {
  return sql.getAll(
    `SELECT page, line_mask AS lineMask FROM transcript_pages
     WHERE transcript_key = ${TRANSCRIPT_KEY} AND page BETWEEN ? AND ? ORDER BY page`,
    [transcriptId, page ?? 0, page ?? Number.MAX_SAFE_INTEGER],
  );
}

export function getPageStructures(sql: SqlReader, transcriptId: string): Promise<PageStructure[]> {
  return sql.getAll(
    `SELECT page, line_mask AS lineMask, line_tags AS lineTags FROM transcript_pages
     WHERE transcript_key = ${TRANSCRIPT_KEY} ORDER BY page`,
    [transcriptId],
  );
}

/** Returns the pages of each span, with `marginPageCount` more on each side where they exist. */
export async function getPagesOfSpans(
  sql: SqlReader,
  spans: readonly PageSpan[],
  marginPageCount = 0,
): Promise<StoredPage[][]> {
  // Page numbers can have gaps, so the margin is counted in rows.
  const selectBound = (field: string, comparison: string, order: string, extreme: string): string =>
    `coalesce((SELECT ${extreme}(page) FROM (
       SELECT page FROM transcript_pages
       WHERE transcript_key = transcripts.key AND page ${comparison} span.value ->> '${field}'
       ORDER BY page ${order} LIMIT ${marginPageCount})), span.value ->> '${field}')`;
  const source = `
    SELECT span.key AS span_index, pages.* FROM json_each(?) span
    CROSS JOIN transcripts ON transcripts.id = span.value ->> 'transcriptId'
    CROSS JOIN transcript_pages pages ON pages.transcript_key = transcripts.key AND pages.page
      BETWEEN ${selectBound('firstPage', '<', 'DESC', 'min')}
      AND ${selectBound('lastPage', '>', 'ASC', 'max')}
    ORDER BY span.key, pages.page`;

  const yieldIfDue = createYieldPoint();
  const pagesOfSpans: StoredPage[][] = [];
  for (const batch of chunk(spans, SPANS_PER_STATEMENT)) {
    const rows = await sql.getAll<PageRow & { span_index: number }>(source, [
      JSON.stringify(batch),
    ]);
    const pagesOfBatch = batch.map((): StoredPage[] => []);
    for (const row of rows) {
      pagesOfBatch[row.span_index]?.push(toStoredPage(row));
      await yieldIfDue();
    }
    pagesOfSpans.push(...pagesOfBatch);
  }
  return pagesOfSpans;
}

/** Returns the pages numbered `firstPage` to `lastPage`; by default all. */
export async function getPages(
  sql: SqlReader,
  transcriptId: string,
  firstPage = 0,
  lastPage = Number.MAX_SAFE_INTEGER,
): Promise<StoredPage[]> {
  const [pages = []] = await getPagesOfSpans(sql, [{ transcriptId, firstPage, lastPage }]);
  return pages;
}

function mergeIntoSpans(transcriptId: string, ranges: readonly LineRange[]): PageSpan[] {
  const spans: PageSpan[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start.page - b.start.page)) {
    const previous = spans.at(-1);
    if (previous && start.page <= previous.lastPage + 1) {
      previous.lastPage = Math.max(previous.lastPage, end.page);
    } else {
      spans.push({ transcriptId, firstPage: start.page, lastPage: end.page });
    }
  }
  return spans;
}

/** Returns the lines of each range, in the order of `ranges`. Each page is read once. */
export async function getLinesOfRanges(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
): Promise<TaggedLine[][]> {
  const pages = (await getPagesOfSpans(sql, mergeIntoSpans(transcriptId, ranges))).flat();
  const yieldIfDue = createYieldPoint();
  const linesOfRanges: TaggedLine[][] = [];
  for (const range of ranges) {
    const rangeLines: TaggedLine[] = [];
    const firstIndex = findPageIndex(pages, range.start.page);
    const endIndex = findPageIndex(pages, range.end.page + 1);
    for (const { page, lines, lineTags } of pages.slice(firstIndex, endIndex)) {
      lines.forEach(({ line, text, timestamp }, index) => {
        const taggedLine = { page, line, text, timestamp, tag: getLineTag(lineTags, index) };
        if (containsPosition(range, taggedLine)) rangeLines.push(taggedLine);
      });
      await yieldIfDue();
    }
    linesOfRanges.push(rangeLines);
  }
  return linesOfRanges;
}
