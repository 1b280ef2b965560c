import { useEffect, useState } from 'react';
import { listRemoteDirectory } from '@/features/storage/remoteFiles';
import type { Query } from '@/hooks/useQuery';
import type { RemoteEntry } from '@/platform/storageSource';
import { useStorageContext } from './useStorageContext';

type Listings = ReadonlyMap<string | null, RemoteEntry[]>;

/** Lists a directory while `isOnline`. Listings are kept until `retry`, so going up is instant. */
export function useDirectoryListing(
  connectionId: string,
  directoryId: string | null,
  isOnline: boolean,
): Query<RemoteEntry[]> {
  const context = useStorageContext();
  const [listings, setListings] = useState<Listings>(new Map());
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (!isOnline || listings.has(directoryId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    listRemoteDirectory(context, connectionId, directoryId, signal).then(
      (entries) => signal.aborted || setListings(new Map(listings).set(directoryId, entries)),
      (failure: unknown) => signal.aborted || setError(failure),
    );
    return () => {
      controller.abort();
      setError(undefined);
    };
  }, [context, connectionId, directoryId, isOnline, listings]);

  return { value: listings.get(directoryId), error, retry: () => setListings(new Map()) };
}
