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
  counter_to_id: string | null;
  created_at: string;
}

export type DesignationChanges = Partial<Omit<Designation, 'id' | 'transcriptId' | 'createdAt'>>;

export interface DesignationCount {
  transcriptId: string;
  issueCodeId: string;
  designationCount: number;
}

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
    counterToId: row.counter_to_id,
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
    counter_to_id: fields.counterToId,
    ...(fields.range && toRangeColumns(fields.range)),
  };
}

async function selectDesignations(
  sql: SqlReader,
  condition: string,
  parameter: string,
): Promise<Designation[]> {
  const rows = await sql.getAll<DesignationRow>(
    `SELECT * FROM designations WHERE ${condition} ORDER BY ${RANGE_ORDER}, rowid`,
    [parameter],
  );
  return rows.map(toDesignation);
}

/** This and the other lists are in page order. */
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
  return selectDesignations(sql, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
}

/** Lists the counter-designations that answer any of `ids`. */
export function listCounterDesignations(
  sql: SqlReader,
  ids: readonly string[],
): Promise<Designation[]> {
  const condition = 'counter_to_id IN (SELECT value FROM json_each(?))';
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

export function insertDesignations(
  transaction: SqlTransaction,
  designations: readonly Designation[],
): Promise<void> {
  return insertRows(transaction, 'designations', designations, (designation) => ({
    id: designation.id,
    transcript_id: designation.transcriptId,
    created_at: designation.createdAt,
    ...toColumns(designation),
  }));
}

export function updateDesignation(
  transaction: SqlTransaction,
  designationId: string,
  changes: DesignationChanges,
): Promise<void> {
  return updateRow(transaction, 'designations', designationId, toColumns(changes));
}

export async function reassignDesignations(
  transaction: SqlTransaction,
  designations: readonly Pick<Designation, 'id'>[],
  issueCodeId: string,
): Promise<void> {
  await transaction.run(
    'UPDATE designations SET issue_code_id = ? WHERE id IN (SELECT value FROM json_each(?))',
    [issueCodeId, JSON.stringify(designations.map(({ id }) => id))],
  );
}

export async function deleteDesignationRows(
  transaction: SqlTransaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.run('DELETE FROM designations WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
