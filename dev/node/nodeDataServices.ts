import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';
import type { DataServices } from '@/platform/services';
import { createNodeFileSystem } from './nodeFileSystem';
import { openNodeSqlDatabase } from './nodeSqlDatabase';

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
