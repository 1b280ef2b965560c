import { Mutex } from 'es-toolkit';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DataServices } from '@/platform/services';
import type { SqlDatabase } from '@/platform/sqlDatabase';
import { createDeviceFileSystem } from './deviceFileSystem';

const CONNECTION_OPTIONS = {
  useNewConnection: true,
  // Otherwise closing a connection that used FTS5 frees its statements twice.
  finalizeUnusedStatementsBeforeClosing: false,
};

/**
 * expo-sqlite keeps a statement open across several native calls, and the open statements of a
 * connection share one snapshot. A read that overlapped an older one would miss a committed write.
 */
function serializeStatements(connection: SqlDatabase): SqlDatabase {
  const mutex = new Mutex();
  async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  }
  return {
    execAsync: (source) => runExclusively(() => connection.execAsync(source)),
    runAsync: (source, parameters) => runExclusively(() => connection.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      runExclusively(() => connection.getAllAsync(source, parameters)),
    closeAsync: () => runExclusively(() => connection.closeAsync()),
  };
}

export function createDeviceDataServices(dataDirectoryName: string): DataServices {
  const fileSystem = createDeviceFileSystem(dataDirectoryName);
  return {
    fileSystem,
    generateId: randomUUID,
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    openDatabaseConnection: async () =>
      serializeStatements(
        await openDatabaseAsync('pageline.db', CONNECTION_OPTIONS, fileSystem.dataDirectoryUri),
      ),
  };
}
