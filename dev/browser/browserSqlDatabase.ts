import type sqlite3InitModule from '@sqlite.org/sqlite-wasm';
import type { Database } from '@sqlite.org/sqlite-wasm';
import { delay } from 'es-toolkit';
import { get, set, type UseStore } from 'idb-keyval';
import type { SqlDatabase, SqlValue } from '@/platform/sqlDatabase';
import { previewControls } from './previewControls';

// expo-sqlite's web build has no FTS5. This build has it, in the device's SQLite version.
const SQLITE_URL = '/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs';
const SNAPSHOT_KEY = 'pageline.db';
const STALL_POLL_MS = 50;

async function applyReadMode(): Promise<void> {
  while (previewControls.databaseMode === 'stalled') {
    await delay(STALL_POLL_MS);
  }
  if (previewControls.databaseMode === 'failing')
    throw new Error('disk I/O error: databaseMode is failing');
}

function runStatement(database: Database, sql: string, parameters: SqlValue[]): unknown[] {
  const bind = parameters.length > 0 ? parameters : undefined;
  return database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
}

/**
 * Opens an in-memory database that is saved to IndexedDB after each commit. It has one connection,
 * which stays open and serves as both the reader and the writer.
 */
export async function openBrowserSqlDatabase(store: UseStore): Promise<SqlDatabase> {
  const sqliteModule = (await import(/* @metro-ignore */ SQLITE_URL)) as {
    default: typeof sqlite3InitModule;
  };
  const { capi, oo1 } = await sqliteModule.default();
  const snapshot = await get<Uint8Array>(SNAPSHOT_KEY, store);
  if (snapshot) capi.sqlite3_js_posix_create_file(SNAPSHOT_KEY, snapshot);
  const database = new oo1.DB(SNAPSHOT_KEY, 'c');

  return {
    async execAsync(source) {
      const isCommit = source === 'COMMIT';
      if (isCommit && previewControls.databaseMode === 'diskFull')
        throw new Error('database or disk is full: databaseMode is diskFull');
      database.exec(source);
      if (isCommit) await set(SNAPSHOT_KEY, capi.sqlite3_js_db_export(database), store);
    },
    async runAsync(source, parameters) {
      runStatement(database, source, parameters);
      return {
        changes: database.changes(),
        lastInsertRowId: Number(capi.sqlite3_last_insert_rowid(database)),
      };
    },
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      await applyReadMode();
      return runStatement(database, source, parameters) as Row[];
    },
    closeAsync: async () => undefined,
  };
}
