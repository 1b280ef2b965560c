import { useEffect, useEffectEvent, useState } from 'react';
import { loadReaderContent } from '@/features/reader/loadReaderContent';
import { useData } from '@/hooks/appContext';
import { useQuery, type Query } from '@/hooks/useQuery';
import type { RouteParams } from '@/navigation/routes';
import { createReaderStores, type ReaderStores } from '@/screens/reader/stores/readerStores';

interface StoresResult {
  key: string;
  stores?: ReaderStores;
  error?: unknown;
}

/** Opens a transcript, and keeps its `content` store up to date with the database. */
export function useReaderQuery(params: RouteParams['Reader']): Query<ReaderStores> {
  const data = useData();
  const { value: content, error, retry } = useQuery(loadReaderContent, params.transcriptId);
  const [result, setResult] = useState<StoresResult | null>(null);
  // A replaced transcript has a new filePath, and its text must be loaded again.
  const key = content && JSON.stringify([params, content.transcript.filePath]);
  const createStores = useEffectEvent(
    async () => content && createReaderStores(data, content, params),
  );

  useEffect(() => {
    if (key === undefined) return;
    let isActive = true;
    createStores().then(
      (stores) => isActive && setResult({ key, stores }),
      (storesError: unknown) => isActive && setResult({ key, error: storesError }),
    );
    return () => {
      isActive = false;
      setResult(null);
    };
  }, [key]);

  const currentResult = result?.key === key ? result : null;
  const stores = currentResult?.stores;
  useEffect(() => {
    if (content) stores?.content.setState(content);
  }, [content, stores]);

  // After a failed reload the markup on screen could be out of date, so the error replaces it.
  return {
    value: error === undefined ? stores : undefined,
    error: error ?? currentResult?.error,
    retry,
  };
}
