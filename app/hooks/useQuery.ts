import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { SqlReader } from '@/data/database/Database';
import { useData } from './appContext';

export interface Query<Value> {
  /** Undefined until the first load. It stays while a reload runs. */
  value: Value | undefined;
  /** Undefined unless the latest load failed. */
  error: unknown;
  retry: () => void;
}

interface QueryResult<Value> {
  key: string;
  value?: Value;
  error?: unknown;
}

/**
 * Calls `loadValue(database, ...parameters)`, and again after each write. A covered screen reloads
 * when it regains focus. `parameters` are compared as JSON.
 */
export function useQuery<Parameters extends unknown[], Value>(
  loadValue: (sql: SqlReader, ...parameters: Parameters) => Promise<Value>,
  ...parameters: Parameters
): Query<Value> {
  const { database } = useData();
  // Undefined in an overlay, which counts as focused.
  const navigation = use(NavigationContext);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Value> | null>(null);
  const key = JSON.stringify([retryCount, parameters]);
  const runQuery = useEffectEvent(() => loadValue(database, ...parameters));

  useEffect(() => {
    let isActive = true;
    let isLoading = false;
    let loadedRevision = -1;

    async function loadLatestRevision(): Promise<void> {
      if (isLoading) return;
      isLoading = true;
      while (isActive && loadedRevision !== database.revision) {
        loadedRevision = database.revision;
        const update = await runQuery().then(
          (value) => ({ value, error: undefined }),
          (error: unknown) => ({ error }),
        );
        if (isActive) setResult((last) => ({ ...(last?.key === key && last), ...update, key }));
      }
      isLoading = false;
    }

    void loadLatestRevision();
    const unsubscribeFromFocus = navigation?.addListener('focus', loadLatestRevision);
    const unsubscribeFromWrites = database.subscribe(() => {
      if (navigation?.isFocused() ?? true) void loadLatestRevision();
    });
    return () => {
      isActive = false;
      unsubscribeFromFocus?.();
      unsubscribeFromWrites();
    };
  }, [database, navigation, key]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const currentResult = result?.key === key ? result : null;
  return { value: currentResult?.value, error: currentResult?.error, retry };
}
