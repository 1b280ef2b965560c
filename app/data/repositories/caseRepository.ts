import type { Case } from '@/data/core/entities';
import { RowNotFoundError } from '@/data/core/errors';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';

export interface CaseSummary extends Case {
  transcriptCount: number;
}

type CaseChanges = Partial<Omit<Case, 'id' | 'createdAt'>>;

const CASE_COLUMNS =
  'id, name, case_number AS caseNumber, created_at AS createdAt, updated_at AS updatedAt, last_opened_at AS lastOpenedAt';

/** Lists the most recently used case first. */
export function listCases(sql: SqlReader): Promise<CaseSummary[]> {
  return sql.getAll(
    `SELECT ${CASE_COLUMNS},
       (SELECT count(*) FROM transcripts WHERE case_id = cases.id) AS transcriptCount
     FROM cases ORDER BY coalesce(last_opened_at, created_at) DESC, rowid DESC`,
  );
}

export async function getCase(sql: SqlReader, caseId: string): Promise<Case> {
  const row = await sql.getFirst<Case>(`SELECT ${CASE_COLUMNS} FROM cases WHERE id = ?`, [caseId]);
  if (!row) throw new RowNotFoundError(`Case not found: caseId ${caseId}`);
  return row;
}

function toColumns(fields: CaseChanges): Record<string, string | null | undefined> {
  return {
    name: fields.name,
    case_number: fields.caseNumber,
    updated_at: fields.updatedAt,
    last_opened_at: fields.lastOpenedAt,
  };
}

export function insertCase(transaction: SqlTransaction, newCase: Case): Promise<void> {
  return insertRows(transaction, 'cases', [newCase], ({ id, createdAt }) => ({
    id,
    created_at: createdAt,
    ...toColumns(newCase),
  }));
}

export function updateCase(
  transaction: SqlTransaction,
  caseId: string,
  changes: CaseChanges,
): Promise<void> {
  return updateRow(transaction, 'cases', caseId, toColumns(changes));
}

export async function deleteCaseRow(transaction: SqlTransaction, caseId: string): Promise<void> {
  await transaction.run('DELETE FROM cases WHERE id = ?', [caseId]);
}

export async function countCaseFiles(
  sql: SqlReader,
  caseId: string,
): Promise<Record<'exhibitCount' | 'reportCount', number>> {
  const counts = await sql.getFirst<Record<'exhibitCount' | 'reportCount', number>>(
    `SELECT (SELECT count(*) FROM exhibits WHERE case_id = cases.id) AS exhibitCount,
       (SELECT count(*) FROM reports WHERE case_id = cases.id) AS reportCount
     FROM cases WHERE id = ?`,
    [caseId],
  );
  if (!counts) throw new RowNotFoundError(`Case not found: caseId ${caseId}`);
  return counts;
}
