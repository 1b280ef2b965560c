import { useMemo } from 'react';
import type { Scope, Transcript } from '@/data/core/entities';
import { isInScope } from '@/data/core/scope';
import type { SearchRequest } from '@/features/search/parseQuery';
import { searchTranscripts, type SearchResult } from '@/features/search/searchTranscripts';
import { useData } from '@/hooks/appContext';
import { useSearchTask, type SearchTask } from '@/hooks/useSearchTask';
import { createResultStore, type ResultStore } from '@/screens/search/stores/resultStore';

/**
 * Searches as the inputs change. Of the transcripts, only their text and labels count as an input,
 * so reading or designating keeps the hits, their checkboxes and the scroll position.
 */
export function useCaseSearch(
  caseId: string,
  caseTranscripts: readonly Transcript[] | undefined,
  scope: Scope,
  typedRequest: SearchRequest,
): SearchTask<ResultStore> {
  const data = useData();
  const { transcripts, scopeKey } = useMemo(() => {
    const scopedTranscripts = (caseTranscripts ?? []).filter((transcript) =>
      isInScope(transcript, scope),
    );
    const versions = scopedTranscripts.map((item) => [
      item.id,
      item.textVersion,
      item.deponent,
      item.date,
      item.volume,
    ]);
    return { transcripts: scopedTranscripts, scopeKey: JSON.stringify([scope, versions]) };
  }, [caseTranscripts, scope]);
  const request = { ...typedRequest, query: typedRequest.query.trim() };
  const key = JSON.stringify(request) + scopeKey;

  const canSearch = caseTranscripts !== undefined && request.query !== '';
  return useSearchTask<ResultStore>(canSearch ? key : null, async (signal, publishValue) => {
    const store = createResultStore(data, { key, caseId, request, scope, transcripts });
    const showResult = async (result: SearchResult): Promise<ResultStore> => {
      store.setState(result);
      await store.getState().loadContext(0);
      return store;
    };
    const result = await searchTranscripts(data, transcripts, request, {
      signal,
      onFirstHits: async (hits) => publishValue(await showResult({ hits, isCapped: false })),
    });
    return showResult(result);
  });
}
