import { notifyManager, QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { Database } from '@/data/database/Database';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: unknown;
    queryMeta: { readsTable: (tableName: string) => boolean };
  }
}

const idByFunction = new WeakMap<object, number>();
let functionCount = 0;

/** Identifies a function in a query key. Its name cannot, since a release build minifies names. */
export function getFunctionId(callback: (...parameters: never[]) => unknown): number {
  const id = idByFunction.get(callback) ?? (functionCount += 1);
  idByFunction.set(callback, id);
  return id;
}

export function createQueryClient(): QueryClient {
  // The default, setTimeout, would delay each result by a frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        // Only a write makes a result stale.
        staleTime: Infinity,
        // A result is dropped with its last observer, so a screen never opens on outdated data.
        gcTime: 0,
      },
    },
  });
}

/** Invalidates each query that reads a table that a write changed. Returns the unsubscriber. */
export function invalidateOnWrite(queryClient: QueryClient, database: Database): () => void {
  return database.subscribe(async (changedTables) => {
    const filters: QueryFilters = {
      predicate: ({ meta }) => meta !== undefined && changedTables.some(meta.readsTable),
    };
    // invalidateQueries alone would accept the result of a first load that began before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  });
}
