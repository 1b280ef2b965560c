import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DataServices } from '@/platform/services';
import type { SqlDatabase, SqlValue } from '@/platform/sqlDatabase';
import { createNodeFileSystem } from './nodeFileSystem';

/** better-sqlite3 binds every number as REAL, as expo-sqlite does on iOS. */
function openNodeSqlDatabase(databasePath: string): SqlDatabase {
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

export function getDatabasePath(rootDirectory: string): string {
  return path.join(rootDirectory, 'data', 'pageline.db');
}

/** Real SQLite and real files below `rootDirectory`, for tests, benchmarks and scripts. */
export function createNodeDataServices(rootDirectory: string): DataServices {
  return {
    openDatabaseConnection: async () => openNodeSqlDatabase(getDatabasePath(rootDirectory)),
    fileSystem: createNodeFileSystem(rootDirectory),
    generateId: () => randomUUID(),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}
