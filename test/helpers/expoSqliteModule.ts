import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** A native call settles in a later task, so other calls can run in between. */
const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/** As in SQLiteModule.swift, `runAsync` steps once and leaves the cursor open for `getAllAsync`. */
class NativeStatement {
  async runAsync(_database, parameterByIndex) {
    const parameters = Object.values(parameterByIndex);
    let result = { changes: 0, lastInsertRowId: 0, firstRowValues: [] };
    if (this.statement.reader) {
      this.cursor = this.statement.raw().iterate(parameters);
      result.firstRowValues = this.cursor.next().value ?? [];
    } else {
      const { changes, lastInsertRowid } = this.statement.run(parameters);
      result = { ...result, changes, lastInsertRowId: lastInsertRowid };
    }
    await waitForNextTask();
    return result;
  }

  async getColumnNamesAsync() {
    await waitForNextTask();
    return this.statement.columns().map(({ name }) => name);
  }

  async getAllAsync() {
    return [...this.cursor];
  }

  async finalizeAsync() {
    this.cursor?.return();
  }
}

/** Returns a fake of expo-sqlite's native module that keeps its files in `getRootDirectory()`. */
export function createExpoSqliteModule(getRootDirectory) {
  const getPath = (uri) => path.join(getRootDirectory(), fileURLToPath(uri));

  class NativeDatabase {
    constructor(uri, options) {
      this.options = options;
      this.connection = new Sqlite(getPath(uri));
      this.connection.pragma('foreign_keys = OFF');
    }

    async initAsync() {}

    async execAsync(source) {
      this.connection.exec(source);
    }

    async prepareAsync(nativeStatement, source) {
      nativeStatement.statement = this.connection.prepare(source);
    }

    async closeAsync() {
      if (this.options.finalizeUnusedStatementsBeforeClosing !== false) {
        throw new Error('finalizeUnusedStatementsBeforeClosing would free FTS5 statements twice');
      }
      this.connection.close();
    }
  }

  return {
    NativeDatabase,
    NativeStatement,
    ensureDatabasePathExistsAsync: async (uri) =>
      mkdirSync(path.dirname(getPath(uri)), { recursive: true }),
  };
}
