import type { Database, SqlTransaction } from './Database';

/** expo-sqlite would build VACUUM's copy of the database in memory, and Android has no /tmp. */
async function moveTemporaryStoreToDisk(writer: SqlTransaction): Promise<void> {
  const mainDatabase = await writer.getFirst<{ file: string }>('PRAGMA database_list');
  const directory = (mainDatabase?.file ?? '').replace(/[^/]*$/, '').replaceAll("'", "''");
  await writer.execute(`PRAGMA temp_store_directory = '${directory}'; PRAGMA temp_store = FILE`);
}

/**
 * Rewrites the database file if a case was deleted. secure_delete alone is not enough: moving rows
 * between pages leaves copies of them in unused space, and the write-ahead log keeps old pages.
 * Never throws: the erasure stays pending, for instance on a full disk, and start-up tries again.
 */
export function eraseDeletedCases(database: Database): Promise<void> {
  return database
    .runOutsideTransaction(async (writer) => {
      if (!(await writer.getFirst('SELECT 1 FROM pending_erasures'))) return;
      await moveTemporaryStoreToDisk(writer);
      await writer.execute('VACUUM');
      const checkpoint = await writer.getFirst<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
      if (checkpoint?.busy === 0) await writer.run('DELETE FROM pending_erasures');
    })
    .catch(() => undefined);
}
