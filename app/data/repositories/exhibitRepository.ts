import type { Exhibit } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import { RowNotFoundError } from '@/data/core/errors';

export type ExhibitLabel = Pick<Exhibit, 'id' | 'label' | 'transcriptId'>;

const SELECT_EXHIBITS = `
  SELECT id, case_id AS caseId, transcript_id AS transcriptId, label, file_path AS filePath,
    page_count AS pageCount, added_at AS addedAt
  FROM exhibits`;

/** Lists by label: all exhibits of a case or, with `transcriptId`, its own and the case-wide ones. */
export async function listExhibits(
  sql: SqlReader,
  caseId: string,
  transcriptId: string | null = null,
): Promise<Exhibit[]> {
  const exhibits = await sql.getAll<Exhibit>(
    `${SELECT_EXHIBITS}
     WHERE case_id = ? AND (transcript_id IS NULL OR transcript_id = coalesce(?, transcript_id))`,
    [caseId, transcriptId],
  );
  return exhibits.sort((first, second) => compareNames(first.label, second.label));
}

export function listExhibitLabels(sql: SqlReader, caseId: string): Promise<ExhibitLabel[]> {
  return sql.getAll(
    'SELECT id, label, transcript_id AS transcriptId FROM exhibits WHERE case_id = ?',
    [caseId],
  );
}

export async function getExhibit(sql: SqlReader, exhibitId: string): Promise<Exhibit> {
  const exhibit = await sql.getFirst<Exhibit>(`${SELECT_EXHIBITS} WHERE id = ?`, [exhibitId]);
  if (!exhibit) throw new RowNotFoundError(`Exhibit not found: exhibitId ${exhibitId}`);
  return exhibit;
}

export function insertExhibits(
  transaction: SqlTransaction,
  exhibits: readonly Exhibit[],
): Promise<void> {
  return insertRows(transaction, 'exhibits', exhibits, (exhibit) => ({
    id: exhibit.id,
    case_id: exhibit.caseId,
    transcript_id: exhibit.transcriptId,
    label: exhibit.label,
    file_path: exhibit.filePath,
    page_count: exhibit.pageCount,
    added_at: exhibit.addedAt,
  }));
}

export function updateExhibit(
  transaction: SqlTransaction,
  exhibitId: string,
  changes: Partial<Pick<Exhibit, 'label' | 'transcriptId' | 'pageCount'>>,
): Promise<void> {
  return updateRow(transaction, 'exhibits', exhibitId, {
    label: changes.label,
    transcript_id: changes.transcriptId,
    page_count: changes.pageCount,
  });
}

export async function deleteExhibitRow(
  transaction: SqlTransaction,
  exhibitId: string,
): Promise<void> {
  await transaction.run('DELETE FROM exhibits WHERE id = ?', [exhibitId]);
}
