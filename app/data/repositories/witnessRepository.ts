import type { Examination, Witness } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { toRangeColumns } from './rangeColumns';

// Examinations are read with their transcript, in transcriptRepository.ts.

/** Lists in name order. `distinctIds` omits the witnesses that no longer exist. */
export async function listWitnesses(sql: SqlReader, caseId: string): Promise<Witness[]> {
  const rows = await sql.getAll<Omit<Witness, 'distinctIds'> & { distinctIds: string }>(
    `SELECT id, case_id AS caseId, name, cited_name AS citedName, distinct_ids AS distinctIds
     FROM witnesses WHERE case_id = ? ORDER BY rowid`,
    [caseId],
  );
  const ids = new Set(rows.map(({ id }) => id));
  return rows
    .map((row) => ({
      ...row,
      distinctIds: (JSON.parse(row.distinctIds) as string[]).filter((id) => ids.has(id)),
    }))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Counts, by code, the designations that overlap each witness's part of each day in court. */
export function countExaminedDesignations(
  sql: SqlReader,
  caseId: string,
): Promise<
  (Record<'transcriptId' | 'witnessId' | 'issueCodeId', string> & { designationCount: number })[]
> {
  return sql.getAll(
    `SELECT examinations.transcript_id AS transcriptId, examinations.witness_id AS witnessId,
       issue_code_id AS issueCodeId, count(DISTINCT designations.id) AS designationCount
     FROM witnesses JOIN examinations ON examinations.witness_id = witnesses.id
     JOIN designations ON designations.transcript_id = examinations.transcript_id
       AND (designations.start_page, designations.start_line)
         <= (examinations.end_page, examinations.end_line)
       AND (examinations.start_page, examinations.start_line)
         <= (designations.end_page, designations.end_line)
     WHERE witnesses.case_id = ? GROUP BY 1, 2, 3`,
    [caseId],
  );
}

/** Inserts `witnesses`, or updates those whose id is stored. */
export function putWitnesses(
  transaction: SqlTransaction,
  witnesses: readonly Witness[],
): Promise<void> {
  return insertRows(
    transaction,
    'witnesses',
    witnesses,
    (witness) => ({
      id: witness.id,
      case_id: witness.caseId,
      name: witness.name,
      cited_name: witness.citedName,
      distinct_ids: JSON.stringify(witness.distinctIds),
    }),
    { updatesExisting: true },
  );
}

/** Reassigns the depositions and examinations of `sourceId` in `transcriptIds` to `targetId`. */
export async function moveTestimony(
  transaction: SqlTransaction,
  sourceId: string,
  targetId: string,
  transcriptIds: readonly string[],
): Promise<void> {
  const parameters = [targetId, sourceId, JSON.stringify(transcriptIds)];
  await transaction.run(
    `UPDATE transcripts SET witness_id = ?
     WHERE witness_id = ? AND id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  await transaction.run(
    `UPDATE examinations SET witness_id = ?
     WHERE witness_id = ? AND transcript_id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
}

/** Deletes the witnesses of a case that have no deposition and no examination. */
export async function deleteUnusedWitnesses(
  transaction: SqlTransaction,
  caseId: string,
): Promise<void> {
  await transaction.run(
    `DELETE FROM witnesses WHERE case_id = ?
       AND NOT EXISTS (SELECT 1 FROM transcripts WHERE witness_id = witnesses.id)
       AND NOT EXISTS (SELECT 1 FROM examinations WHERE witness_id = witnesses.id)`,
    [caseId],
  );
}

/** Inserts `examinations`, or updates those whose id is stored. */
export function putExaminations(
  transaction: SqlTransaction,
  examinations: readonly Examination[],
): Promise<void> {
  return insertRows(
    transaction,
    'examinations',
    examinations,
    (examination) => ({
      id: examination.id,
      transcript_id: examination.transcriptId,
      witness_id: examination.witnessId,
      kind: examination.kind,
      examiner: examination.examiner,
      printed_name: examination.printedName,
      is_corrected: Number(examination.isCorrected),
      ...toRangeColumns(examination.range),
    }),
    { updatesExisting: true },
  );
}

export async function deleteExaminationRows(
  transaction: SqlTransaction,
  examinationIds: readonly string[],
): Promise<void> {
  await transaction.run('DELETE FROM examinations WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(examinationIds),
  ]);
}
