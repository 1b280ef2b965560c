import type { Markup } from '../core/entities';
import type { SqlReader, SqlTransaction } from '../database/Database';
import { insertRows } from '../database/insertRows';
import { updateRow } from '../database/updateRow';
import { RANGE_ORDER, toLineRange, toRangeColumns, type RangeColumns } from './rangeColumns';

type MarkupRow = RangeColumns & Pick<Markup, 'id' | 'kind' | 'text'> & { created_at: string };

/** Lists in page order. */
export async function listMarkups(sql: SqlReader, transcriptId: string): Promise<Markup[]> {
  const rows = await sql.getAll<MarkupRow>(
    `SELECT * FROM markups WHERE transcript_id = ? ORDER BY ${RANGE_ORDER}, rowid`,
    [transcriptId],
  );
  return rows.map((row) => ({
    id: row.id,
    transcriptId,
    kind: row.kind,
    range: toLineRange(row),
    text: row.text,
    createdAt: row.created_at,
  }));
}

export function insertMarkups(
  transaction: SqlTransaction,
  markups: readonly Markup[],
): Promise<void> {
  return insertRows(transaction, 'markups', markups, (markup) => ({
    id: markup.id,
    transcript_id: markup.transcriptId,
    kind: markup.kind,
    text: markup.text,
    created_at: markup.createdAt,
    ...toRangeColumns(markup.range),
  }));
}

export function updateMarkup(
  transaction: SqlTransaction,
  markupId: string,
  { range, text }: Partial<Pick<Markup, 'range' | 'text'>>,
): Promise<void> {
  return updateRow(transaction, 'markups', markupId, { text, ...(range && toRangeColumns(range)) });
}

export async function deleteMarkupRow(
  transaction: SqlTransaction,
  markupId: string,
): Promise<void> {
  await transaction.run('DELETE FROM markups WHERE id = ?', [markupId]);
}
