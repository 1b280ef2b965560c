import { deburr } from 'es-toolkit';
import { padNumbers } from '@/data/core/names';
import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import { findStorageConnection } from '@/data/repositories/storageConnectionRepository';
import type { PickedFile } from '@/platform/fileSystem';
import type { DownloadOptions, RemoteEntry, StorageSource } from '@/platform/storageSource';
import { recordConnectionState } from './connectionActions';
import { getConnectionSource, type StorageContext } from './connectionSources';
import { getAuthStateOfFailure, StorageError } from './StorageError';

// Used in place of compareNames, whose collator takes half a second to sort 10,000 names.
function getSortKey({ kind, name }: RemoteEntry): string {
  const nameKey = padNumbers(deburr(name.toLowerCase()));
  return `${kind === 'directory' ? 0 : 1}${nameKey}`;
}

/** Prepares a listing for display: directories first, in natural order, without hidden entries. */
export async function arrangeEntries(
  entries: readonly RemoteEntry[],
  signal?: AbortSignal,
): Promise<RemoteEntry[]> {
  // An entry can appear on two pages when the directory changes during the listing.
  const itemsById = new Map<string, { entry: RemoteEntry; sortKey: string }>();
  await forEachInBatches(entries, ROW_BATCH_SIZE, createYieldPoint(signal), (entry) => {
    if (!entry.name.startsWith('.')) itemsById.set(entry.id, { entry, sortKey: getSortKey(entry) });
  });
  return [...itemsById.values()]
    .sort(
      ({ sortKey: first }, { sortKey: second }) => Number(first > second) - Number(first < second),
    )
    .map(({ entry }) => entry);
}

/** Runs `action` with the connection's current sign-in, and records the resulting AuthState. */
async function runWithSource<Result>(
  context: StorageContext,
  connectionId: string,
  action: (source: StorageSource) => Promise<Result>,
): Promise<Result> {
  const connection = await findStorageConnection(context.data.database, connectionId);
  if (!connection)
    throw new StorageError('notFound', `connectionId ${connectionId} does not exist`);
  // A batch of downloads would otherwise repeat a wrong password until the server locks the account.
  if (connection.state === 'expired')
    throw new StorageError('authExpired', `connectionId ${connectionId} has state expired`);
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
