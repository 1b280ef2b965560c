import { chunk } from 'es-toolkit';
import { createYieldPoint, forEachInBatches } from '@/data/core/progress';
import type { SqlValue } from '@/platform/sqlDatabase';
import type { SqlTransaction } from './Database';

// Far below SQLite's limit of 32,766 parameters, and few enough to convert without a visible pause.
const ROWS_PER_STATEMENT = 250;
// Lower than ROWS_PER_STATEMENT, because `toRow` can serialize a whole transcript page.
const ROWS_PER_YIELD = 25;

type Row = Record<string, SqlValue | undefined>;

/**
 * Inserts many rows per statement, since each statement costs three native calls. With
 * `updatesExisting`, a row whose id is stored is updated.
 */
export async function insertRows<Item>(
  transaction: SqlTransaction,
  table: string,
  items: readonly Item[],
  toRow: (item: Item) => Row,
  { updatesExisting = false } = {},
): Promise<void> {
  const yieldIfDue = createYieldPoint();
  for (const batch of chunk(items, ROWS_PER_STATEMENT)) {
    const rows: Row[] = [];
    await forEachInBatches(batch, ROWS_PER_YIELD, yieldIfDue, (item) => rows.push(toRow(item)));
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join(',')})`;
    const assignments = columns
      .filter((column) => column !== 'id')
      .map((column) => `${column} = excluded.${column}`);
    const upsertClause = updatesExisting
      ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join(',')}`
      : '';
    const values: SqlValue[] = [];
    for (const row of rows) values.push(...Object.values(row).map((value) => value ?? null));
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${rows.map(() => placeholders).join(',')}
       ${upsertClause}`,
      values,
    );
  }
}
