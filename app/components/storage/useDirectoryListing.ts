import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listRemoteDirectory } from '@/features/storage/remoteFiles';
import { toQuery, type Query } from '@/hooks/useQuery';
import { useQueryKeyPrefix } from '@/hooks/useTask';
import type { RemoteEntry } from '@/platform/storageSource';
import { useStorageContext } from './useStorageContext';

/** Lists a directory while `isOnline`. Listings are kept until `retry`, so going up is instant. */
export function useDirectoryListing(
  connectionId: string,
  directoryId: string | null,
  isOnline: boolean,
): Query<RemoteEntry[]> {
  const context = useStorageContext();
  const queryClient = useQueryClient();
  const prefix = useQueryKeyPrefix();
  const result = useQuery({
    queryKey: [prefix, connectionId, directoryId],
    queryFn: ({ signal }) => listRemoteDirectory(context, connectionId, directoryId, signal),
    enabled: isOnline,
    gcTime: Infinity,
  });
  return { ...toQuery(result), retry: () => void queryClient.resetQueries({ queryKey: [prefix] }) };
}
