import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { throwIfCancelled } from '@/data/core/errors';
import { toQuery, type Query } from './useQuery';

interface Task<Value> extends Query<Value> {
  isRunning: boolean;
}

/** It can call `publishValue` to show progress or early results. It must not return undefined. */
export type TaskFunction<Value> = (
  signal: AbortSignal,
  publishValue: (value: Value) => void,
) => Promise<Value>;

/** Returns a query key prefix for this component. Queries under it are removed on unmount. */
export function useQueryKeyPrefix(): string {
  const queryClient = useQueryClient();
  const prefix = useId();
  useEffect(() => () => queryClient.removeQueries({ queryKey: [prefix] }), [queryClient, prefix]);
  return prefix;
}

/**
 * Runs work that no write invalidates. A new `key`, compared as JSON, or unmounting cancels the
 * run. With `keepsPreviousValue`, the value is the previous key's until this one has its own.
 */
export function useTask<Value>(
  key: unknown,
  runTask: TaskFunction<Value>,
  { keepsPreviousValue = false } = {},
): Task<Value> {
  const result = useQuery<Value>({
    queryKey: [useId(), key],
    queryFn: async ({ client, queryKey, signal }) => {
      // If the query is garbage-collected between render and mount, TanStack Query starts it and
      // at once restarts it. Only the second start may run, since a task can delete its input.
      await Promise.resolve();
      throwIfCancelled(signal);
      return runTask(signal, (value) => {
        if (!signal.aborted) client.setQueryData(queryKey, value);
      });
    },
    placeholderData: keepsPreviousValue ? keepPreviousData : undefined,
    structuralSharing: false,
  });
  return { ...toQuery(result), isRunning: result.isFetching };
}
