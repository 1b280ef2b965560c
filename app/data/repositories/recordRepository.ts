import { snakeCase } from 'es-toolkit';
import type { SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import type { LineRange } from '@/data/ranges/lineRange';
import type { SqlValue } from '@/platform/sqlDatabase';
import { toRangeColumns } from './rangeColumns';

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return (typeof value === 'object' && value !== null ? JSON.stringify(value) : value) as SqlValue;
}

/**
 * Inserts or overwrites records by id, in a table whose columns are `fields` in snake case. `range`
 * is stored as RangeColumns, a boolean as 0 or 1, and an array or object as JSON.
 */
export function upsertRecords(
  transaction: SqlTransaction,
  table: string,
  fields: readonly string[],
  records: readonly Record<string, unknown>[],
): Promise<void> {
  const columns = fields.map((field) => [field, snakeCase(field)] as const);
  function toRow(record: Record<string, unknown>): Record<string, SqlValue> {
    const row: Record<string, SqlValue> = {};
    for (const [field, column] of columns) {
      const value = record[field];
      if (field !== 'range') row[column] = toSqlValue(value);
      else Object.assign(row, toRangeColumns(value as LineRange | null));
    }
    return row;
  }
  return insertRows(transaction, table, records, toRow, { updatesExisting: true });
}

/** `keys` has the values of `keyFields` for each row. */
export async function deleteRecords(
  transaction: SqlTransaction,
  table: string,
  keyFields: readonly string[],
  keys: readonly unknown[][],
): Promise<void> {
  const keyValues = keyFields.map((_, index) => `value ->> ${index}`).join();
  await transaction.run(
    `DELETE FROM ${table}
     WHERE (${keyFields.map(snakeCase).join()}) IN (SELECT ${keyValues} FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}
