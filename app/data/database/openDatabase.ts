import { UserFacingError } from '@/data/core/errors';
import { MIGRATIONS } from '@/data/migrations';
import { t } from '@/i18n';
import type { SqlDatabase } from '@/platform/sqlDatabase';
import { Database } from './Database';

// A connection waits up to 5 seconds for a lock, which the other holds during a checkpoint.
const BUSY_TIMEOUT_PRAGMA = 'PRAGMA busy_timeout = 5000;';

// A 4 KB database page holds only three transcript pages and wastes a fifth of its space.
// secure_delete overwrites deleted rows, so that a deleted note cannot be read from the file.
const WRITER_PRAGMAS = `
  ${BUSY_TIMEOUT_PRAGMA}
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

async function readSchemaVersion(connection: SqlDatabase): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      `Unsupported schema: user_version ${schemaVersion} is above ${MIGRATIONS.length}`,
      t('common.errors.newerDatabase'),
    );
  }
  return schemaVersion;
}

async function applyMigrations(database: Database, schemaVersion: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.write(async (transaction) => {
      for (const step of migration) {
        await (typeof step === 'string' ? transaction.execute(step) : step(transaction));
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Opens and migrates the database. One from a newer version is refused before any write. */
export async function openDatabase(openConnection: () => Promise<SqlDatabase>): Promise<Database> {
  const writeConnection = await openConnection();
  let readConnection: SqlDatabase | undefined;
  try {
    const schemaVersion = await readSchemaVersion(writeConnection);
    await writeConnection.execAsync(WRITER_PRAGMAS);
    readConnection = await openConnection();
    await readConnection.execAsync(BUSY_TIMEOUT_PRAGMA);
    const database = new Database(writeConnection, readConnection);
    await applyMigrations(database, schemaVersion);
    return database;
  } catch (error) {
    await readConnection?.closeAsync();
    await writeConnection.closeAsync();
    throw error;
  }
}
