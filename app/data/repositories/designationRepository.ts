import type { Designation, Ruling } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { SqlValue } from '@/platform/sqlDatabase';
import { RANGE_ORDER, toLineRange, toRangeColumns, type RangeColumns } from './rangeColumns';

interface DesignationRow extends RangeColumns {
  id: string;
  transcript_id: string;
  issue_code_id: string;
  note: string | null;
  flagged: number;
  objections: string;
  response: string | null;
  ruling: Ruling | null;
  answered_ids: string;
  created_at: string;
}

export type DesignationChanges = Partial<
  Omit<Designation, 'id' | 'transcriptId' | 'createdAt' | 'answeredIds'>
>;

export interface DesignationCount {
  transcriptId: string;
  issueCodeId: string;
  designationCount: number;
}

const ID_LIST = '(SELECT value FROM json_each(?))';

function toDesignation(row: DesignationRow): Designation {
  return {
    id: row.id,
    transcriptId: row.transcript_id,
    issueCodeId: row.issue_code_id,
    range: toLineRange(row),
    note: row.note,
    flagged: row.flagged === 1,
    objections: JSON.parse(row.objections) as string[],
    response: row.response,
    ruling: row.ruling,
    answeredIds: JSON.parse(row.answered_ids) as string[],
    createdAt: row.created_at,
  };
}

function toColumns(fields: DesignationChanges): Record<string, SqlValue | undefined> {
  return {
    issue_code_id: fields.issueCodeId,
    note: fields.note,
    flagged: fields.flagged === undefined ? undefined : Number(fields.flagged),
    objections: fields.objections && JSON.stringify(fields.objections),
    response: fields.response,
    ruling: fields.ruling,
    ...(fields.range && toRangeColumns(fields.range)),
  };
}

async function selectDesignations(
  sql: SqlReader,
  condition: string,
  parameter: string,
): Promise<Designation[]> {
  const rows = await sql.getAll<DesignationRow>(
    `SELECT *, (
       SELECT json_group_array(answered_id ORDER BY rowid) FROM counter_links
       WHERE counter_id = designations.id
     ) AS answered_ids
     FROM designations WHERE ${condition} ORDER BY ${RANGE_ORDER}, rowid`,
    [parameter],
  );
  return rows.map(toDesignation);
}

/** Lists in page order, as every list function of this module does. */
export function listDesignations(sql: SqlReader, transcriptId: string): Promise<Designation[]> {
  return selectDesignations(sql, 'transcript_id = ?', transcriptId);
}

export function listDesignationsOfCode(
  sql: SqlReader,
  issueCodeId: string,
): Promise<Designation[]> {
  return selectDesignations(sql, 'issue_code_id = ?', issueCodeId);
}

export function listDesignationsById(
  sql: SqlReader,
  ids: readonly string[],
): Promise<Designation[]> {
  return selectDesignations(sql, `id IN ${ID_LIST}`, JSON.stringify(ids));
}

/** A code that was once a trial set leaves rulings on ordinary designations, which do not count. */
export function listSustainedDesignations(
  sql: SqlReader,
  transcriptId: string,
): Promise<Designation[]> {
  const condition = `transcript_id = ? AND ruling = 'sustained'
    AND issue_code_id IN (SELECT id FROM issue_codes WHERE set_kind IS NOT NULL)`;
  return selectDesignations(sql, condition, transcriptId);
}

/** Lists the counter-designations that answer any of `ids`. */
export function listCounterDesignations(
  sql: SqlReader,
  ids: readonly string[],
): Promise<Designation[]> {
  const condition = `id IN (SELECT counter_id FROM counter_links WHERE answered_id IN ${ID_LIST})`;
  return selectDesignations(sql, condition, JSON.stringify(ids));
}

export function countDesignations(sql: SqlReader, caseId: string): Promise<DesignationCount[]> {
  return sql.getAll(
    `SELECT transcript_id AS transcriptId, issue_code_id AS issueCodeId, count(*) AS designationCount
     FROM designations WHERE transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)
     GROUP BY transcript_id, issue_code_id`,
    [caseId],
  );
}

function toRow(designation: Designation): Record<string, SqlValue | undefined> {
  return {
    id: designation.id,
    transcript_id: designation.transcriptId,
    created_at: designation.createdAt,
    ...toColumns(designation),
  };
}

/** Skips a link to a designation that no longer exists, which the rows of an Undo can contain. */
async function insertCounterLinks(
  transaction: SqlTransaction,
  designations: readonly Designation[],
): Promise<void> {
  const links = designations.flatMap(({ id, answeredIds }) =>
    answeredIds.map((answeredId) => [id, answeredId]),
  );
  if (links.length === 0) return;
  await transaction.run(
    `INSERT OR IGNORE INTO counter_links (counter_id, answered_id)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)
     WHERE value ->> 1 IN (SELECT id FROM designations)`,
    [JSON.stringify(links)],
  );
}

/** Fails on a duplicate. `putDesignations` combines them instead. */
export async function insertDesignations(
  transaction: SqlTransaction,
  designations: readonly Designation[],
): Promise<void> {
  await insertRows(transaction, 'designations', designations, toRow);
  await insertCounterLinks(transaction, designations);
}

/** Inserts or overwrites designations by id. One can take the previous range of another. */
export async function upsertDesignations(
  transaction: SqlTransaction,
  designations: readonly Designation[],
): Promise<void> {
  const idsJson = JSON.stringify(designations.map(({ id }) => id));
  // SQLite checks the unique index row by row, so each row first moves to an unused page number.
  await transaction.run(`UPDATE designations SET start_page = -rowid WHERE id IN ${ID_LIST}`, [
    idsJson,
  ]);
  await transaction.run(`DELETE FROM counter_links WHERE counter_id IN ${ID_LIST}`, [idsJson]);
  await insertRows(transaction, 'designations', designations, toRow, { updatesExisting: true });
  await insertCounterLinks(transaction, designations);
}

export function updateDesignation(
  transaction: SqlTransaction,
  designationId: string,
  changes: DesignationChanges,
): Promise<void> {
  return updateRow(transaction, 'designations', designationId, toColumns(changes));
}

export async function deleteDesignationRows(
  transaction: SqlTransaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.run(`DELETE FROM designations WHERE id IN ${ID_LIST}`, [JSON.stringify(ids)]);
}
