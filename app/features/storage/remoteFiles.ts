import { findStorageConnection } from '@/data/repositories/storageConnectionRepository';
import type { PickedFile } from '@/platform/fileSystem';
import type { DownloadOptions, RemoteEntry, StorageSource } from '@/platform/storageSource';
import { arrangeEntries } from './arrangeEntries';
import { recordConnectionState } from './connectionActions';
import { getConnectionSource } from './connectionSources';
import type { StorageContext } from './storageContext';
import { getAuthStateOfFailure, StorageError } from './StorageError';

/** Runs `action` with the connection's current sign-in, and records the resulting AuthState. */
async function runWithSource<Result>(
  context: StorageContext,
  connectionId: string,
  action: (source: StorageSource) => Promise<Result>,
): Promise<Result> {
  const connection = await findStorageConnection(context.data.database, connectionId);
  if (!connection) throw new StorageError('notFound', `no connection has id ${connectionId}`);
  // A batch of downloads would otherwise repeat a wrong password until the server locks the account.
  if (connection.state === 'expired') throw new StorageError('authExpired', 'state is expired');
  try {
    const result = await action(getConnectionSource(context, connection));
    await recordConnectionState(context, connection, 'connected');
    return result;
  } catch (error) {
    const state = getAuthStateOfFailure(error);
    if (state) await recordConnectionState(context, connection, state);
    throw error;
  }
}

export async function listRemoteDirectory(
  context: StorageContext,
  connectionId: string,
  directoryId: string | null,
  signal?: AbortSignal,
): Promise<RemoteEntry[]> {
  const entries = await runWithSource(context, connectionId, (source) =>
    source.listDirectory(directoryId, signal),
  );
  return arrangeEntries(entries, signal);
}

export async function downloadRemoteFile(
  context: StorageContext,
  connectionId: string,
  file: RemoteEntry,
  options: DownloadOptions,
): Promise<PickedFile> {
  const { files } = context.data;
  const uri = await files.createTemporaryUri(file.name);
  await runWithSource(context, connectionId, (source) => source.downloadFile(file, uri, options));
  return { uri, name: file.name, size: await files.fileSystem.getSize(uri) };
}
