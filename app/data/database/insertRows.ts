import { chunk } from 'es-toolkit';
import type { SqlValue } from '../../platform/sqlDatabase';
import { createYieldPoint } from '../core/progress';
import type { SqlTransaction } from './Database';

const ROWS_PER_STATEMENT = 250;

/** Inserts many rows per statement, since each statement costs three native calls. */
export async function insertRows<Item>(
  transaction: SqlTransaction,
  table: string,
  items: readonly Item[],
  toRow: (item: Item) => Record<string, SqlValue | undefined>,
): Promise<void> {
  const yieldIfDue = createYieldPoint();
  for (const batch of chunk(items, ROWS_PER_STATEMENT)) {
    const rows = batch.map(toRow);
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join(',')})`;
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${rows.map(() => placeholders).join(',')}`,
      rows.flatMap((row) => Object.values(row).map((value) => value ?? null)),
    );
    await yieldIfDue();
  }
}
