import type { Restriction } from '@/data/core/entities';
import type { PageLegend } from '@/data/core/transcriptText';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import {
  RANGE_ORDER,
  toLineRange,
  toRangeColumns,
  type NullableRangeColumns,
} from './rangeColumns';

type RestrictionRow = Pick<Restriction, 'id' | 'level'> & {
  created_at: string;
} & NullableRangeColumns;

/** Lists in page order, after any restriction of the whole transcript. */
export async function listRestrictions(
  sql: SqlReader,
  transcriptId: string,
): Promise<Restriction[]> {
  const rows = await sql.getAll<RestrictionRow>(
    `SELECT * FROM restrictions WHERE transcript_id = ? ORDER BY ${RANGE_ORDER}, rowid`,
    [transcriptId],
  );
  return rows.map((row) => ({
    id: row.id,
    transcriptId,
    level: row.level,
    range: row.start_page === null ? null : toLineRange(row),
    createdAt: row.created_at,
  }));
}

/** Lists the legends that the reporter printed, in page order, without reading the pages' text. */
export function listPageLegends(
  sql: SqlReader,
  transcriptId: string,
): Promise<(PageLegend & { page: number })[]> {
  return sql.getAll(
    `SELECT page, legend_level AS level, legend_text AS text
     FROM transcript_pages INDEXED BY page_legends
     WHERE transcript_key = (SELECT key FROM transcripts WHERE id = ?) AND legend_level IS NOT NULL
     ORDER BY page`,
    [transcriptId],
  );
}

export function insertRestrictions(
  transaction: SqlTransaction,
  restrictions: readonly Restriction[],
): Promise<void> {
  return insertRows(transaction, 'restrictions', restrictions, (restriction) => ({
    id: restriction.id,
    transcript_id: restriction.transcriptId,
    level: restriction.level,
    created_at: restriction.createdAt,
    ...toRangeColumns(restriction.range),
  }));
}
