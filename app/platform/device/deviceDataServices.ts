import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DataServices } from '../services';
import { createDeviceFileSystem } from './deviceFileSystem';

const CONNECTION_OPTIONS = {
  useNewConnection: true,
  // Otherwise closing a connection that used FTS5 frees its statements twice.
  finalizeUnusedStatementsBeforeClosing: false,
};

export function createDeviceDataServices(dataDirectoryName: string): DataServices {
  const fileSystem = createDeviceFileSystem(dataDirectoryName);
  return {
    fileSystem,
    generateId: randomUUID,
    openDatabaseConnection: () =>
      openDatabaseAsync('pageline.db', CONNECTION_OPTIONS, fileSystem.dataDirectoryUri),
  };
}
