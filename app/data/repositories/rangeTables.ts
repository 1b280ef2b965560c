import { createYieldPoint } from '@/data/core/progress';
import type { SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';
import type { LineRange } from '@/data/ranges/lineRange';
import type { SqlValue } from '@/platform/sqlDatabase';
import { toRangeColumns } from './rangeColumns';

/**
 * Every table that stores a range of a transcript. Each has an `id`, the RangeColumns, and a
 * `transcript_id` with ON DELETE CASCADE, or SET NULL for an outline's citation. Code that must
 * handle every range, such as Replace, has a `Record<RangeTable, …>`, so a missing table is a type error.
 */
export const RANGE_TABLES = [
  'designations',
  'markups',
  'restrictions',
  'errata',
  'outline_citations',
  'examinations',
] as const;
export type RangeTable = (typeof RANGE_TABLES)[number];

export type RawRow = Record<string, SqlValue>;

export interface RangeChanges {
  moves: { id: string; range: LineRange }[];
  deletedIds: string[];
}

/**
 * Applies `changes`, and inserts those of `restoredRows` that a merge has not inserted since.
 * Returns the deleted rows, which a later call can take as `restoredRows`.
 */
export async function changeRangeRows(
  transaction: SqlTransaction,
  table: RangeTable,
  { moves, deletedIds }: RangeChanges,
  restoredRows: readonly RawRow[] = [],
): Promise<RawRow[]> {
  const source = `FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;
  const parameters = [JSON.stringify(deletedIds)];
  const deletedRows = await transaction.getAll<RawRow>(`SELECT * ${source}`, parameters);
  await transaction.run(`DELETE ${source}`, parameters);
  const yieldIfDue = createYieldPoint();
  for (const { id, range } of moves) {
    await updateRow(transaction, table, id, toRangeColumns(range));
    await yieldIfDue();
  }
  const storedRows = await transaction.getAll<RawRow>(`SELECT id ${source}`, [
    JSON.stringify(restoredRows.map(({ id }) => id)),
  ]);
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const missingRows = restoredRows.filter(({ id }) => !storedIds.has(id));
  await insertRows(transaction, table, missingRows, (row) => row);
  return deletedRows;
}
