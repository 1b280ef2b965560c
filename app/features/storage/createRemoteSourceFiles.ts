import { findStorageConnection } from '@/data/repositories/storageConnectionRepository';
import type { RemoteEntry } from '@/platform/storageSource';
import { downloadRemoteFile } from './remoteFiles';
import type { SourceFile } from './sourceFile';
import type { StorageContext } from './storageContext';
import { hasFailureReason } from './StorageError';

/**
 * Wraps the files of one selection for the import. When the sign-in has expired, a download awaits
 * `offerReconnect` and then starts again. After one refusal, only a retried download asks again.
 */
export function createRemoteSourceFiles(
  context: StorageContext,
  connectionId: string,
  entries: readonly RemoteEntry[],
  offerReconnect: () => Promise<boolean>,
): SourceFile[] {
  const attemptedEntries = new Set<RemoteEntry>();
  let pendingReconnect: Promise<boolean> | null = null;
  let wasReconnectDeclined = false;

  async function reconnectIfExpired(): Promise<boolean> {
    // A request made with the earlier sign-in can fail after the user has reconnected.
    const connection = await findStorageConnection(context.data.database, connectionId);
    return connection?.state === 'connected' || offerReconnect();
  }

  async function reconnect(): Promise<boolean> {
    pendingReconnect ??= reconnectIfExpired().finally(() => {
      pendingReconnect = null;
    });
    wasReconnectDeclined = !(await pendingReconnect);
    return !wasReconnectDeclined;
  }

  return entries.map((entry) => ({
    name: entry.name,
    size: entry.size,
    getLocalFile: async (options) => {
      const isRetry = attemptedEntries.has(entry);
      attemptedEntries.add(entry);
      try {
        return await downloadRemoteFile(context, connectionId, entry, options);
      } catch (error) {
        const canAsk = hasFailureReason(error, 'authExpired') && (isRetry || !wasReconnectDeclined);
        if (!canAsk || !(await reconnect())) throw error;
        return downloadRemoteFile(context, connectionId, entry, options);
      }
    },
  }));
}
