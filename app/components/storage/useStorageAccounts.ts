import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { StorageConnection, StorageProvider } from '@/data/core/entities';
import { listStorageConnections } from '@/data/repositories/storageConnectionRepository';
import { refreshConnectionStates } from '@/features/storage/connectionActions';
import type { StorageContext } from '@/features/storage/connectionSources';
import { useData, useServices } from '@/hooks/appContext';
import { useQuery, type Query } from '@/hooks/useQuery';
import { CLOUD_PROVIDERS } from '@/platform/storageServices';

export function useStorageContext(): StorageContext {
  const data = useData();
  const { storage } = useServices();
  return useMemo(() => ({ data, storage }), [data, storage]);
}

/** True until the network monitor reports otherwise. */
export function useIsOnline(): boolean {
  const { networkMonitor } = useServices().storage;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);
  return isOnline;
}

/** One row of a list of remote sources: a connection, or the offer to make one. */
export interface StorageAccount {
  key: string;
  provider: StorageProvider;
  connection: StorageConnection | undefined;
  /** False when this provider is reached through the system picker instead. */
  canSignIn: boolean;
}

/** Returns undefined when the user has to sign in first. */
export function getUsableConnection({ connection }: StorageAccount): StorageConnection | undefined {
  return connection?.state === 'expired' ? undefined : connection;
}

function listAccounts(
  { storage }: StorageContext,
  connections: readonly StorageConnection[],
): StorageAccount[] {
  const cloudAccounts = CLOUD_PROVIDERS.map((provider) => ({
    key: provider,
    provider,
    connection: connections.find((connection) => connection.provider === provider),
    canSignIn: storage.cloudConnectors[provider] !== null,
  }));
  const servers = connections.filter(({ provider }) => provider === 'webdav');
  const webDavAccounts = [...servers, undefined].map((connection) => ({
    key: connection?.id ?? 'newServer',
    provider: 'webdav' as const,
    connection,
    canSignIn: true,
  }));
  return [...cloudAccounts, ...webDavAccounts];
}

/** Lists the remote sources, and checks their sign-ins on mount and when the network returns. */
export function useStorageAccounts(): Query<StorageAccount[]> {
  const context = useStorageContext();
  const query = useQuery(listStorageConnections);

  useEffect(() => {
    let wasOnline = false;
    return context.storage.networkMonitor.subscribe((isOnline) => {
      // A failure to read the connections is shown by the query.
      if (isOnline && !wasOnline) refreshConnectionStates(context).catch(noop);
      wasOnline = isOnline;
    });
  }, [context]);

  return { ...query, value: query.value && listAccounts(context, query.value) };
}
