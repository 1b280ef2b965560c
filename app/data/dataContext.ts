import { difference } from 'es-toolkit';
import type { DataServices } from '@/platform/services';
import type { Database } from './database/Database';
import { eraseDeletedCases } from './database/eraseDeletedCases';
import { openDatabase } from './database/openDatabase';
import { FileStore } from './files/FileStore';
import { clearMediaFilePaths, listMediaFilePaths } from './repositories/recordingRepository';
import { listReferencedFilePaths } from './repositories/storedFileRepository';

/** The first parameter of every feature function that reads or changes stored data. */
export interface DataContext {
  database: Database;
  files: FileStore;
  generateId: () => string;
  computeSha256: DataServices['computeSha256'];
}

/** A restored backup has the records of media files, but not the files. */
async function detachMissingMedia(database: Database, files: FileStore): Promise<void> {
  const missingPaths = difference(
    await listMediaFilePaths(database),
    await files.listMediaFilePaths(),
  );
  if (missingPaths.length === 0) return;
  await database.write((transaction) => clearMediaFilePaths(transaction, missingPaths));
}

/** Opens and migrates the database, and deletes the files that an earlier run left behind. */
export async function openDataContext(services: DataServices): Promise<DataContext> {
  const { fileSystem, generateId, computeSha256 } = services;
  const files = new FileStore(fileSystem, generateId);
  await files.createDirectory();
  const database = await openDatabase(services.openDatabaseConnection);
  try {
    await files.deleteOrphans(await listReferencedFilePaths(database));
    await detachMissingMedia(database, files);
    await fileSystem.clearTemporaryFiles();
    await eraseDeletedCases(database);
    return { database, files, generateId, computeSha256 };
  } catch (error) {
    await database.close();
    throw error;
  }
}
