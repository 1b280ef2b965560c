import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';

/** The edits that one copy of a case made between two exports or merges. */
export interface Revision {
  id: string;
  /** Null if the name was withheld, or has not been entered yet. */
  author: string | null;
  /** True if it was made in this copy. */
  isLocal: boolean;
}

export interface VersionRow {
  recordId: string;
  transcriptId: string | null;
  content: string;
}

export async function listCaseOrigins(sql: SqlReader, caseId: string): Promise<string[]> {
  const rows = await sql.getAll<{ origin: string }>(
    'SELECT origin FROM case_origins WHERE case_id = ? ORDER BY origin',
    [caseId],
  );
  return rows.map(({ origin }) => origin);
}

const CASE_OF_TRANSCRIPT = '(SELECT case_id FROM transcripts WHERE id = ?)';
const SELECT_VERSIONS =
  'SELECT record_id AS recordId, transcript_id AS transcriptId, content FROM record_versions';

async function selectRevisions(
  sql: SqlReader,
  caseIdExpression: string,
  parameter: string,
): Promise<Revision[]> {
  const rows = await sql.getAll<Omit<Revision, 'isLocal'> & { isLocal: number }>(
    `SELECT id, author, is_local AS isLocal FROM revisions WHERE case_id = ${caseIdExpression} ORDER BY id`,
    [parameter],
  );
  return rows.map((row) => ({ ...row, isLocal: row.isLocal === 1 }));
}

export function listRevisions(sql: SqlReader, caseId: string): Promise<Revision[]> {
  return selectRevisions(sql, '?', caseId);
}

/** Lists the revisions of the transcript's case. */
export function listTranscriptRevisions(sql: SqlReader, transcriptId: string): Promise<Revision[]> {
  return selectRevisions(sql, CASE_OF_TRANSCRIPT, transcriptId);
}

export function listVersionRows(sql: SqlReader, caseId: string): Promise<VersionRow[]> {
  return sql.getAll(`${SELECT_VERSIONS} WHERE case_id = ? ORDER BY rowid`, [caseId]);
}

export function listTranscriptVersionRows(
  sql: SqlReader,
  transcriptId: string,
): Promise<VersionRow[]> {
  return sql.getAll(
    `${SELECT_VERSIONS} WHERE case_id = ${CASE_OF_TRANSCRIPT} AND transcript_id = ?`,
    [transcriptId, transcriptId],
  );
}

export async function replaceOriginsAndRevisions(
  transaction: SqlTransaction,
  caseId: string,
  origins: readonly string[],
  revisions: readonly Revision[],
): Promise<void> {
  await transaction.run('DELETE FROM case_origins WHERE case_id = ?', [caseId]);
  await transaction.run('DELETE FROM revisions WHERE case_id = ?', [caseId]);
  await insertRows(transaction, 'case_origins', origins, (origin) => ({ case_id: caseId, origin }));
  await insertRows(transaction, 'revisions', revisions, ({ id, author, isLocal }) => ({
    case_id: caseId,
    id,
    author,
    is_local: Number(isLocal),
  }));
}

export async function changeVersionRows(
  transaction: SqlTransaction,
  caseId: string,
  deletedRecordIds: readonly string[],
  insertedRows: readonly VersionRow[],
): Promise<void> {
  await transaction.run(
    'DELETE FROM record_versions WHERE record_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(deletedRecordIds)],
  );
  await insertRows(transaction, 'record_versions', insertedRows, (row) => ({
    record_id: row.recordId,
    case_id: caseId,
    transcript_id: row.transcriptId,
    content: row.content,
  }));
}

/**
 * Moves the range fingerprints of stored versions, so that a move does not count as an edit. A
 * fingerprint other than `before` predates an edit, and is cleared so that it cannot equal `after`.
 */
export async function moveRangeFingerprints(
  transaction: SqlTransaction,
  moves: readonly { id: string; before: LineRange; after: LineRange }[],
): Promise<void> {
  const rows = moves.map(({ id, before, after }) => [
    id,
    formatCitation(before),
    formatCitation(after),
  ]);
  await transaction.run(
    `UPDATE record_versions
     SET content = json_set(content, '$.fingerprints.range',
       iif(content ->> '$.fingerprints.range' = move.value ->> 1, move.value ->> 2, ''))
     FROM json_each(?) AS move
     WHERE record_id = move.value ->> 0 AND json_type(content, '$.fingerprints') = 'object'`,
    [JSON.stringify(rows)],
  );
}
