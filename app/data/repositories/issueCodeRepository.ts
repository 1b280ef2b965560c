import { omit } from 'es-toolkit';
import type { IssueCode, TrialSet } from '@/data/core/entities';
import { RowNotFoundError } from '@/data/core/errors';
import { compareNames } from '@/data/core/names';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { SqlValue } from '@/platform/sqlDatabase';

export interface IssueCodeWithUsage extends IssueCode {
  usageCount: number;
  lastUsedAt: string | null;
}

export type IssueCodeFields = Omit<IssueCode, 'id' | 'caseId'>;

type IssueCodeRow = Omit<IssueCodeWithUsage, 'trialSet'> & {
  partyName: string | null;
  kind: TrialSet['kind'] | null;
};

const SELECT_ISSUE_CODES = `
  SELECT id, case_id AS caseId, transcript_id AS transcriptId, name, color, description,
    party_name AS partyName, set_kind AS kind, usage_count AS usageCount, last_used_at AS lastUsedAt
  FROM issue_codes`;

function toIssueCode({ partyName, kind, ...fields }: IssueCodeRow): IssueCodeWithUsage {
  return { ...fields, trialSet: partyName !== null && kind !== null ? { partyName, kind } : null };
}

function toColumns(fields: IssueCodeFields): Record<string, SqlValue> {
  return {
    transcript_id: fields.transcriptId,
    name: fields.name,
    color: fields.color,
    description: fields.description,
    party_name: fields.trialSet?.partyName ?? null,
    set_kind: fields.trialSet?.kind ?? null,
  };
}

/** Lists by name: all codes of a case or, with `transcriptId`, those valid in that transcript. */
export async function listIssueCodes(
  sql: SqlReader,
  caseId: string,
  transcriptId: string | null = null,
): Promise<IssueCodeWithUsage[]> {
  const rows = await sql.getAll<IssueCodeRow>(
    `${SELECT_ISSUE_CODES}
     WHERE case_id = ? AND (transcript_id IS NULL OR transcript_id = coalesce(?, transcript_id))`,
    [caseId, transcriptId],
  );
  return rows.map(toIssueCode).sort((first, second) => compareNames(first.name, second.name));
}

export async function getIssueCode(
  sql: SqlReader,
  issueCodeId: string,
): Promise<IssueCodeWithUsage> {
  const row = await sql.getFirst<IssueCodeRow>(`${SELECT_ISSUE_CODES} WHERE id = ?`, [issueCodeId]);
  if (!row) throw new RowNotFoundError(`Issue code not found: issueCodeId ${issueCodeId}`);
  return toIssueCode(row);
}

/** Lists the codes of a transcript's designations. */
export async function listUsedIssueCodes(
  sql: SqlReader,
  transcriptId: string,
): Promise<IssueCode[]> {
  const rows = await sql.getAll<IssueCodeRow>(
    `${SELECT_ISSUE_CODES}
     WHERE id IN (SELECT issue_code_id FROM designations WHERE transcript_id = ?)`,
    [transcriptId],
  );
  return rows.map((row) => omit(toIssueCode(row), ['usageCount', 'lastUsedAt']));
}

/** Lists the transcripts that have a designation with this code. */
export async function listTranscriptIdsOfCode(
  sql: SqlReader,
  issueCodeId: string,
): Promise<string[]> {
  const rows = await sql.getAll<{ transcript_id: string }>(
    'SELECT DISTINCT transcript_id FROM designations WHERE issue_code_id = ?',
    [issueCodeId],
  );
  return rows.map((row) => row.transcript_id);
}

export function insertIssueCodes(
  transaction: SqlTransaction,
  issueCodes: readonly IssueCode[],
): Promise<void> {
  return insertRows(transaction, 'issue_codes', issueCodes, (issueCode) => ({
    id: issueCode.id,
    case_id: issueCode.caseId,
    ...toColumns(issueCode),
  }));
}

export function updateIssueCode(
  transaction: SqlTransaction,
  issueCodeId: string,
  fields: IssueCodeFields,
): Promise<void> {
  return updateRow(transaction, 'issue_codes', issueCodeId, toColumns(fields));
}

export async function deleteIssueCodeRow(
  transaction: SqlTransaction,
  issueCodeId: string,
): Promise<void> {
  await transaction.run('DELETE FROM issue_codes WHERE id = ?', [issueCodeId]);
}
