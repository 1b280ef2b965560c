import type { Erratum } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { SqlValue } from '@/platform/sqlDatabase';
import { RANGE_ORDER, toLineRange, toRangeColumns, type RangeColumns } from './rangeColumns';

interface ErratumRow extends RangeColumns, Pick<Erratum, 'id' | 'reason'> {
  original_text: string;
  corrected_text: string;
  created_at: string;
}

export type ErratumContent = Pick<Erratum, 'range' | 'originalText' | 'correctedText' | 'reason'>;

function toContentColumns(content: ErratumContent): Record<string, SqlValue> {
  return {
    original_text: content.originalText,
    corrected_text: content.correctedText,
    reason: content.reason,
    ...toRangeColumns(content.range),
  };
}

/** Lists in page order. */
export async function listErrata(sql: SqlReader, transcriptId: string): Promise<Erratum[]> {
  const rows = await sql.getAll<ErratumRow>(
    `SELECT * FROM errata WHERE transcript_id = ? ORDER BY ${RANGE_ORDER}, rowid`,
    [transcriptId],
  );
  return rows.map((row) => ({
    id: row.id,
    transcriptId,
    range: toLineRange(row),
    originalText: row.original_text,
    correctedText: row.corrected_text,
    reason: row.reason,
    createdAt: row.created_at,
  }));
}

export function insertErrata(
  transaction: SqlTransaction,
  errata: readonly Erratum[],
): Promise<void> {
  return insertRows(transaction, 'errata', errata, (erratum) => ({
    id: erratum.id,
    transcript_id: erratum.transcriptId,
    created_at: erratum.createdAt,
    ...toContentColumns(erratum),
  }));
}

export function updateErratum(
  transaction: SqlTransaction,
  erratumId: string,
  content: ErratumContent,
): Promise<void> {
  return updateRow(transaction, 'errata', erratumId, toContentColumns(content));
}
