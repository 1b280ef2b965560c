import { NavigationContext } from '@react-navigation/native';
import {
  hashKey,
  useQueryClient,
  useQuery as useTanStackQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { use, useEffect, useState } from 'react';
import { RowNotFoundError, throwIfCancelled } from '@/data/core/errors';
import type { SqlReader } from '@/data/database/Database';
import { getTextVersion } from '@/data/repositories/transcriptRepository';
import { useData } from './appContext';
import { getFunctionId } from './queryClient';
import { useToast } from './useToast';

export interface Query<Value> {
  /** Undefined until the first load. It stays while a reload runs, and after a reload fails. */
  value: Value | undefined;
  /** Undefined unless the latest load failed. */
  error: unknown;
  retry: () => void;
}

/** It must read through `sql`, which records the tables that the result depends on. */
type Loader<Parameters extends unknown[], Value> = (
  sql: SqlReader,
  ...parameters: Parameters
) => Promise<Value>;

/** A write to these tables does not invalidate a text query, whose key has `textVersion` instead. */
const TEXT_TABLES = ['transcripts', 'transcript_pages'];

/** Every word of the SQL that a loader has run, which includes the names of its tables. */
const getSqlWords = memoize((_loaderId: number) => new Set<string>());

function createRecordingReader(
  sql: SqlReader,
  sqlWords: Set<string>,
  signal: AbortSignal,
): SqlReader {
  function recordStatement(source: string): string {
    throwIfCancelled(signal);
    source.match(/\w+/g)?.forEach((word) => sqlWords.add(word));
    return source;
  }
  return {
    getAll: (source, parameters) => sql.getAll(recordStatement(source), parameters),
    getFirst: (source, parameters) => sql.getFirst(recordStatement(source), parameters),
  };
}

export function toQuery<Value>({ data, error, refetch }: UseQueryResult<Value>): Query<Value> {
  // A screen that deletes its own subject reloads once before it closes, which is not a failure.
  const isDeleted = data !== undefined && error instanceof RowNotFoundError;
  return {
    value: data,
    error: isDeleted ? undefined : (error ?? undefined),
    retry: () => void refetch(),
  };
}

/** `textKey` is null for a query that has no text version in its key. */
function useSqlQuery<Parameters extends unknown[], Value>(
  loadValue: Loader<Parameters, Value>,
  parameters: Parameters,
  textKey: { textVersion: number | undefined } | null,
): Query<Value> {
  const { database } = useData();
  const queryClient = useQueryClient();
  // Undefined in an overlay, which counts as focused.
  const navigation = use(NavigationContext);
  const [loaderId] = useState(() => getFunctionId(loadValue));
  const sqlWords = getSqlWords(loaderId);
  const queryKey = [loaderId, parameters, textKey];
  const hasKey = textKey === null || textKey.textVersion !== undefined;

  const result = useTanStackQuery({
    queryKey,
    queryFn: ({ signal }) =>
      loadValue(createRecordingReader(database, sqlWords, signal), ...parameters),
    enabled: ({ state }) =>
      hasKey && (state.data === undefined || navigation?.isFocused() !== false),
    meta: {
      readsTable: (tableName) =>
        sqlWords.has(tableName) && (textKey === null || !TEXT_TABLES.includes(tableName)),
    },
  });

  // Not useEffectEvent: inside memo(), React 19.2 keeps its first callback, and so its first key.
  const queryHash = hashKey(queryKey);
  useEffect(
    () =>
      navigation?.addListener('focus', () =>
        queryClient.refetchQueries(
          { predicate: (query) => query.queryHash === queryHash && query.state.isInvalidated },
          { cancelRefetch: false },
        ),
      ),
    [navigation, queryClient, queryHash],
  );

  // A screen's queries tend to fail together, and it has one Retry button.
  const retry = (): void =>
    void queryClient.refetchQueries({
      predicate: ({ meta, state }) => meta !== undefined && state.status === 'error',
    });
  return { ...toQuery(result), retry };
}

/**
 * Calls `loadValue(sql, ...parameters)`, and again after a write to any table that it read. A
 * covered screen reloads when it regains focus. `parameters` are compared as JSON, and the parts of
 * a plain value that did not change keep their identity. Show the result with `QueryView`, or pass
 * it to `useQueryValue`.
 */
export function useQuery<Parameters extends unknown[], Value>(
  loadValue: Loader<Parameters, Value>,
  ...parameters: Parameters
): Query<Value> {
  return useSqlQuery(loadValue, parameters, null);
}

/**
 * As `useQuery`, for a value that is derived from one transcript's text. Its key has the text
 * version, so a change to the transcript's details or reading position does not reload it.
 */
export function useTextQuery<Parameters extends unknown[], Value>(
  loadValue: Loader<[transcriptId: string, ...Parameters], Value>,
  transcriptId: string,
  ...parameters: Parameters
): Query<Value> {
  const versionQuery = useQuery(getTextVersion, transcriptId);
  const textQuery = useSqlQuery(loadValue, [transcriptId, ...parameters], {
    textVersion: versionQuery.value,
  });
  return versionQuery.error === undefined ? textQuery : { ...versionQuery, value: textQuery.value };
}

/** Returns the value of a query that has no `QueryView`, with a toast for as long as it fails. */
export function useQueryValue<Value>({ value, error }: Query<Value>): Value | undefined {
  const { showLoadError, dismissError } = useToast();
  useEffect(() => {
    if (error === undefined) return;
    showLoadError(error);
    return () => dismissError(error);
  }, [error, showLoadError, dismissError]);
  return value;
}
