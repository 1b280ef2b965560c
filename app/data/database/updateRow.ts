import type { SqlValue } from '@/platform/sqlDatabase';
import type { SqlTransaction } from './Database';

/** Sets the columns whose value is not undefined. Throws if the row does not exist. */
export async function updateRow(
  transaction: SqlTransaction,
  table: string,
  id: string,
  columns: Record<string, SqlValue | undefined>,
): Promise<void> {
  const entries = Object.entries(columns).filter(
    (entry): entry is [string, SqlValue] => entry[1] !== undefined,
  );
  if (entries.length === 0) return;
  const { changes } = await transaction.run(
    `UPDATE ${table} SET ${entries.map(([column]) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...entries.map(([, value]) => value), id],
  );
  if (changes === 0) throw new Error(`Cannot update ${table}: no row has id ${id}`);
}
