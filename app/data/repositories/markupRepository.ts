import type { Markup } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import { RANGE_ORDER, toLineRange, toRangeColumns, type RangeColumns } from './rangeColumns';

interface MarkupRow extends RangeColumns, Pick<Markup, 'id' | 'kind' | 'text'> {
  transcript_id: string;
  created_at: string;
}

export type MarkupDraft = Omit<Markup, 'id' | 'createdAt'>;
export type MarkupChanges = Partial<Pick<Markup, 'range' | 'text'>>;

function toMarkup(row: MarkupRow): Markup {
  return {
    id: row.id,
    transcriptId: row.transcript_id,
    kind: row.kind,
    range: toLineRange(row),
    text: row.text,
    createdAt: row.created_at,
  };
}

/** Lists in page order. */
export async function listMarkups(sql: SqlReader, transcriptId: string): Promise<Markup[]> {
  const rows = await sql.getAll<MarkupRow>(
    `SELECT * FROM markups WHERE transcript_id = ? ORDER BY ${RANGE_ORDER}, rowid`,
    [transcriptId],
  );
  return rows.map(toMarkup);
}

export async function getMarkup(sql: SqlReader, markupId: string): Promise<Markup> {
  const row = await sql.getFirst<MarkupRow>('SELECT * FROM markups WHERE id = ?', [markupId]);
  if (!row) throw new Error(`Markup not found: markupId ${markupId}`);
  return toMarkup(row);
}

export async function findEqualMarkup(
  sql: SqlReader,
  { transcriptId, kind, text, range: { start, end } }: MarkupDraft,
): Promise<Markup | null> {
  const row = await sql.getFirst<MarkupRow>(
    `SELECT * FROM markups
     WHERE transcript_id = ? AND kind = ? AND text IS ? AND (${RANGE_ORDER}) = (?, ?, ?, ?)`,
    [transcriptId, kind, text, start.page, start.line, end.page, end.line],
  );
  return row && toMarkup(row);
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
  { range, text }: MarkupChanges,
): Promise<void> {
  return updateRow(transaction, 'markups', markupId, { text, ...(range && toRangeColumns(range)) });
}

export async function deleteMarkupRow(
  transaction: SqlTransaction,
  markupId: string,
): Promise<void> {
  await transaction.run('DELETE FROM markups WHERE id = ?', [markupId]);
}
