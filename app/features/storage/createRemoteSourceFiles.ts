import { rejectOnCancellation } from '@/data/core/errors';
import { findStorageConnection } from '@/data/repositories/storageConnectionRepository';
import type { PickedFile } from '@/platform/fileSystem';
import type { DownloadOptions, RemoteEntry } from '@/platform/storageSource';
import type { StorageContext } from './connectionSources';
import { downloadRemoteFile, listRemoteDirectory } from './remoteFiles';
import type { DownloadBatch, SourceFile } from './sourceFile';
import { hasFailureReason } from './StorageError';

export interface SelectedEntry extends RemoteEntry {
  /** The directory whose listing has the entry. Null for the root. */
  directoryId: string | null;
}

/**
 * Wraps `entries` for the import. When the sign-in has expired, a download awaits `offerReconnect`
 * and then starts again. The downloads of one batch share one offer, and one refusal.
 */
export function createRemoteSourceFiles(
  context: StorageContext,
  connectionId: string,
  entries: readonly SelectedEntry[],
  offerReconnect: () => Promise<boolean>,
): SourceFile[] {
  async function reconnectIfExpired(batch: DownloadBatch): Promise<boolean> {
    // A request made with the earlier sign-in can fail after the user has reconnected.
    const connection = await findStorageConnection(context.data.database, connectionId);
    if (connection?.state !== 'connected' && !(await offerReconnect())) return false;
    batch.reconnectOffers.delete(connectionId);
    batch.onReconnect?.(connectionId);
    return true;
  }

  /** A size that differs from the listing is accepted only if a new listing confirms it. */
  async function downloadEntry(
    entry: SelectedEntry,
    options: DownloadOptions,
  ): Promise<PickedFile> {
    try {
      return await downloadRemoteFile(context, connectionId, entry, options);
    } catch (error) {
      if (!hasFailureReason(error, 'sizeMismatch', 'incompleteDownload')) throw error;
      const { directoryId, id, size } = entry;
      const listing = await listRemoteDirectory(context, connectionId, directoryId, options.signal);
      const currentEntry = listing.find((other) => other.id === id);
      if (!currentEntry || currentEntry.size === size) throw error;
      return downloadRemoteFile(context, connectionId, currentEntry, options);
    }
  }

  return entries.map((entry) => ({
    name: entry.name,
    size: entry.size,
    connectionId,
    getLocalFile: async (options, batch) => {
      try {
        return await downloadEntry(entry, options);
      } catch (error) {
        if (!hasFailureReason(error, 'authExpired')) throw error;
        const offer = batch.reconnectOffers.get(connectionId) ?? reconnectIfExpired(batch);
        batch.reconnectOffers.set(connectionId, offer);
        if (!(await rejectOnCancellation(offer, options.signal))) throw error;
        return downloadEntry(entry, options);
      }
    },
  }));
}
