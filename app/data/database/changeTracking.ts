import type { SqlTransaction } from './Database';

// A case's search tables change only together with transcript_pages, so they need no triggers.
const SELECT_TRACKED_TABLES = `
  SELECT name FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table'
    AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'case_*_chunks' AND name NOT GLOB 'case_*_tokens'`;

/**
 * Adds temporary triggers that record which tables change. SQLite fires them for cascades and for
 * the schema's own triggers too, so no write has to name its tables.
 */
export async function installChangeTriggers(writer: SqlTransaction): Promise<void> {
  const tables = await writer.getAll<{ name: string }>(SELECT_TRACKED_TABLES);
  const triggers = tables.flatMap(({ name }) =>
    ['INSERT', 'UPDATE', 'DELETE'].map(
      (operation) => `
        CREATE TEMP TRIGGER IF NOT EXISTS track_${name}_${operation} AFTER ${operation} ON main.${name}
        WHEN NOT EXISTS (SELECT 1 FROM changed_tables WHERE name = '${name}')
        BEGIN INSERT INTO changed_tables VALUES ('${name}'); END;`,
    ),
  );
  await writer.execute(
    `CREATE TEMP TABLE IF NOT EXISTS changed_tables (name TEXT); ${triggers.join('')}`,
  );
}

/** Returns the tables that changed since the previous call. */
export async function takeChangedTables(transaction: SqlTransaction): Promise<string[]> {
  const rows = await transaction.getAll<{ name: string }>(
    'DELETE FROM changed_tables RETURNING name',
  );
  return rows.map(({ name }) => name);
}
