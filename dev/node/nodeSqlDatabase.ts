import Sqlite from 'better-sqlite3';
import type { SqlDatabase, SqlValue } from '@/platform/sqlDatabase';

/** better-sqlite3 binds every number as REAL, as expo-sqlite does on iOS. */
export function openNodeSqlDatabase(databasePath: string): SqlDatabase {
  const connection = new Sqlite(databasePath);
  // better-sqlite3 is compiled with foreign keys on; the device's SQLite starts with them off.
  connection.pragma('foreign_keys = OFF');
  return {
    execAsync: async (source) => void connection.exec(source),
    runAsync: async (source, parameters) => {
      const { changes, lastInsertRowid } = connection.prepare(source).run(parameters);
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      connection.prepare(source).all(parameters) as Row[],
    closeAsync: async () => void connection.close(),
  };
}
