import { compareLinePositions, type LinePosition, type LineRange } from '../core/lineRange';
import { createPageOutline, type PageOutline } from '../core/outline';
import { findLastExaminer, getClosingRole, type SpeakerRole } from '../core/speakers';
import type { TranscriptLine, TranscriptPage } from '../core/transcriptText';
import type { SqlReader, SqlTransaction } from '../database/Database';
import { insertRows } from '../database/insertRows';

/** A page with the state that earlier pages leave, so that it can be read on its own. */
export interface StoredPage extends TranscriptPage {
  /** Role of the turn that is open before the page's first line. */
  openingRole: SpeakerRole;
  /** The lawyer who is examining at the end of the page, such as `Mr. Reyes`. */
  examiner: string | null;
}

export type PositionedLine = LinePosition & TranscriptLine;

const TRANSCRIPT_KEY = '(SELECT key FROM transcripts WHERE id = ?)';

/** Stores and indexes the text of a transcript whose row exists and has no text. */
export async function insertTranscriptText(
  transaction: SqlTransaction,
  transcriptId: string,
  pages: readonly TranscriptPage[],
): Promise<void> {
  const row = await transaction.getFirst<{ key: number }>(`SELECT ${TRANSCRIPT_KEY} AS key`, [
    transcriptId,
  ]);
  let openingRole: SpeakerRole = 'other';
  let examiner: string | null = null;
  await insertRows(transaction, 'transcript_pages', pages, (page) => {
    examiner = findLastExaminer(page.lines.map((line) => line.text).join('\n')) ?? examiner;
    const content = JSON.stringify({ ...page, openingRole, examiner });
    openingRole = getClosingRole(page.lines, openingRole);
    const { lineMask } = createPageOutline(page);
    return { transcript_key: row?.key ?? null, page: page.page, line_mask: lineMask, content };
  });
}

/** Deletes a transcript's pages and index entries. Call it before deleting the transcript's row. */
export async function deleteTranscriptText(
  transaction: SqlTransaction,
  transcriptId: string,
): Promise<void> {
  await transaction.run(`DELETE FROM transcript_pages WHERE transcript_key = ${TRANSCRIPT_KEY}`, [
    transcriptId,
  ]);
}

/** Deletes the pages and index entries of a case. Call it before deleting the case's row. */
export async function deleteCaseText(transaction: SqlTransaction, caseId: string): Promise<void> {
  await transaction.run(
    'DELETE FROM transcript_pages WHERE transcript_key IN (SELECT key FROM transcripts WHERE case_id = ?)',
    [caseId],
  );
}

export function getOutline(sql: SqlReader, transcriptId: string): Promise<PageOutline[]> {
  return sql.getAll(
    `SELECT page, line_mask AS lineMask FROM transcript_pages
     WHERE transcript_key = ${TRANSCRIPT_KEY} ORDER BY page`,
    [transcriptId],
  );
}

/** Returns the pages numbered `firstPage` to `lastPage`; by default all. */
export async function getPages(
  sql: SqlReader,
  transcriptId: string,
  firstPage = 0,
  lastPage = Number.MAX_SAFE_INTEGER,
): Promise<StoredPage[]> {
  const rows = await sql.getAll<{ content: string }>(
    `SELECT content FROM transcript_pages
     WHERE transcript_key = ${TRANSCRIPT_KEY} AND page BETWEEN ? AND ? ORDER BY page`,
    [transcriptId, firstPage, lastPage],
  );
  return rows.map((row) => JSON.parse(row.content) as StoredPage);
}

/** Returns the lines of each range, in the order of `ranges`. */
export async function getLinesOfRanges(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
): Promise<PositionedLine[][]> {
  const linesOfRanges: PositionedLine[][] = [];
  for (const { start, end } of ranges) {
    const pages = await getPages(sql, transcriptId, start.page, end.page);
    linesOfRanges.push(
      pages
        .flatMap(({ page, lines }) => lines.map((line) => ({ page, ...line })))
        .filter(
          (line) => compareLinePositions(start, line) <= 0 && compareLinePositions(line, end) <= 0,
        ),
    );
  }
  return linesOfRanges;
}
