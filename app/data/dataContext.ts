import type { DataServices } from '@/platform/services';
import type { Database } from './database/Database';
import { eraseDeletedCases } from './database/eraseDeletedCases';
import { openDatabase } from './database/openDatabase';
import { FileStore } from './files/FileStore';
import { listReferencedFilePaths } from './repositories/storedFileRepository';

/** The first parameter of every feature function that reads or changes stored data. */
export interface DataContext {
  database: Database;
  files: FileStore;
  generateId: () => string;
}

/** Opens and migrates the database, and deletes the files that an earlier run left behind. */
export async function openDataContext(services: DataServices): Promise<DataContext> {
  const { fileSystem, generateId } = services;
  const files = new FileStore(fileSystem, generateId);
  await files.createDirectory();
  const database = await openDatabase(services.openDatabaseConnection);
  try {
    await files.deleteOrphans(await listReferencedFilePaths(database));
    await fileSystem.clearTemporaryFiles();
    await eraseDeletedCases(database);
    return { database, files, generateId };
  } catch (error) {
    await database.close();
    throw error;
  }
}
