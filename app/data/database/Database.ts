import type { SqlDatabase, SqlValue } from '@/platform/sqlDatabase';

export interface SqlReader {
  getAll<Row>(source: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(source: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface SqlTransaction extends SqlReader {
  run(source: string, parameters?: SqlValue[]): ReturnType<SqlDatabase['runAsync']>;
  /** Runs several statements that take no parameters. */
  execute(source: string): Promise<void>;
}

type ChangeListener = (changedTables: readonly string[]) => void;

function wrapConnection(connection: SqlDatabase): SqlTransaction {
  return {
    getAll: (source, parameters = []) => connection.getAllAsync(source, parameters),
    getFirst: async <Row>(source: string, parameters: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(source, parameters))[0] ?? null,
    run: (source, parameters = []) => connection.runAsync(source, parameters),
    execute: (source) => connection.execAsync(source),
  };
}

// A case's search tables change only together with transcript_pages, so they need no triggers.
const SELECT_TRACKED_TABLES = `
  SELECT name FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table'
    AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'case_*_chunks' AND name NOT GLOB 'case_*_tokens'`;

/**
 * Adds temporary triggers that record which tables change. SQLite fires them for cascades and for
 * the schema's own triggers too, so no write has to name its tables.
 */
async function installChangeTriggers(writer: SqlTransaction): Promise<void> {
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
async function takeChangedTables(transaction: SqlTransaction): Promise<string[]> {
  const rows = await transaction.getAll<{ name: string }>(
    'DELETE FROM changed_tables RETURNING name',
  );
  return rows.map(({ name }) => name);
}

/**
 * Reads go to their own connection, so they return only committed data and never wait for a write.
 * Writes go through one queue, because statements on a shared connection would join whichever
 * transaction is open.
 */
export class Database implements SqlReader {
  readonly getAll: SqlReader['getAll'];
  readonly getFirst: SqlReader['getFirst'];

  private readonly writer: SqlTransaction;
  private readonly listeners = new Set<ChangeListener>();
  private hasChangeTriggers = false;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly writeConnection: SqlDatabase,
    private readonly readConnection: SqlDatabase,
  ) {
    const reader = wrapConnection(readConnection);
    this.getAll = reader.getAll;
    this.getFirst = reader.getFirst;
    this.writer = wrapConnection(writeConnection);
  }

  /**
   * Runs `action` as one transaction, then calls each listener with the changed tables.
   * Calling `write` inside `action` deadlocks; use its `transaction` parameter instead.
   */
  write<Result>(action: (transaction: SqlTransaction) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      if (this.listeners.size === 0) return this.runTransaction(() => action(this.writer));
      if (!this.hasChangeTriggers) await installChangeTriggers(this.writer);
      this.hasChangeTriggers = true;
      const { result, changedTables } = await this.runTransaction(async () => ({
        result: await action(this.writer),
        changedTables: await takeChangedTables(this.writer),
      }));
      this.listeners.forEach((listener) => listener(changedTables));
      return result;
    });
  }

  /** Runs statements that SQLite does not allow in a transaction, through the write queue. */
  runOutsideTransaction(action: (writer: SqlTransaction) => Promise<void>): Promise<void> {
    return this.enqueue(() => {
      // A change of PRAGMA temp_store drops every temporary trigger.
      this.hasChangeTriggers = false;
      return action(this.writer);
    });
  }

  /** Empties the write-ahead log, which keeps its size and old copies of deleted rows. */
  truncateLog(): Promise<void> {
    return this.enqueue(() => this.writer.execute('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueue(async () => {
      await this.readConnection.closeAsync();
      await this.writeConnection.closeAsync();
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private async runTransaction<Result>(action: () => Promise<Result>): Promise<Result> {
    await this.writer.execute('BEGIN IMMEDIATE');
    try {
      const result = await action();
      await this.writer.execute('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and ROLLBACK then fails.
      await this.writer.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
