import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import type { LineRange } from '@/data/ranges/lineRange';
import { RANGE_ORDER, toLineRange, type RangeColumns } from './rangeColumns';

/** The note of a designation or a markup. */
export interface Note {
  transcriptId: string;
  range: LineRange;
  text: string;
  /** The creation time of its annotation. */
  createdAt: string;
}

/** A citation in a note that was typed before the transcript of `transcriptId` was replaced. */
export interface OutdatedCitation {
  transcriptId: string;
  noteCreatedAt: string;
  /** As `formatCitation` writes it. */
  citation: string;
  /** The hash of the text to which the citation refers. */
  textHash: string;
}

/** Lists the notes of a case in page order. */
export async function listNotes(sql: SqlReader, caseId: string): Promise<Note[]> {
  const selectNotes = (table: string, column: string): string =>
    `SELECT transcript_id, ${RANGE_ORDER}, ${column} AS text, created_at FROM ${table}
     WHERE ${column} IS NOT NULL AND transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)`;
  const rows = await sql.getAll<
    RangeColumns & Record<'transcript_id' | 'text' | 'created_at', string>
  >(
    `${selectNotes('designations', 'note')} UNION ALL ${selectNotes('markups', 'text')}
     ORDER BY ${RANGE_ORDER}`,
    [caseId, caseId],
  );
  return rows.map((row) => ({
    transcriptId: row.transcript_id,
    range: toLineRange(row),
    text: row.text,
    createdAt: row.created_at,
  }));
}

export function listOutdatedCitations(sql: SqlReader, caseId: string): Promise<OutdatedCitation[]> {
  return sql.getAll(
    `SELECT transcript_id AS transcriptId, note_created_at AS noteCreatedAt, citation,
       text_hash AS textHash
     FROM outdated_citations WHERE transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)
     ORDER BY rowid`,
    [caseId],
  );
}

/** A citation that is already outdated keeps its `textHash`. */
export async function insertOutdatedCitations(
  transaction: SqlTransaction,
  citations: readonly OutdatedCitation[],
): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO outdated_citations (transcript_id, note_created_at, citation, text_hash)
     SELECT value ->> 'transcriptId', value ->> 'noteCreatedAt', value ->> 'citation',
       value ->> 'textHash'
     FROM json_each(?)`,
    [JSON.stringify(citations)],
  );
}

export async function deleteOutdatedCitation(
  transaction: SqlTransaction,
  { transcriptId, noteCreatedAt, citation }: Omit<OutdatedCitation, 'textHash'>,
): Promise<void> {
  await transaction.run(
    'DELETE FROM outdated_citations WHERE (transcript_id, note_created_at, citation) = (?, ?, ?)',
    [transcriptId, noteCreatedAt, citation],
  );
}

export async function deleteOutdatedCitationsOfText(
  transaction: SqlTransaction,
  transcriptId: string,
  textHash: string,
): Promise<void> {
  await transaction.run(
    'DELETE FROM outdated_citations WHERE transcript_id = ? AND text_hash = ?',
    [transcriptId, textHash],
  );
}
