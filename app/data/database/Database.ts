import type { SqlDatabase, SqlValue } from '@/platform/sqlDatabase';
import { installChangeTriggers, takeChangedTables } from './changeTracking';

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

/**
 * Reads go to their own connection, so they see only committed data and never wait for a write.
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
   * Runs `action` as one transaction, then tells subscribers which tables it changed.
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
