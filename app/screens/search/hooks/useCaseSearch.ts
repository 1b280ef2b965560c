import { useMemo } from 'react';
import type { Scope, Transcript } from '@/data/core/entities';
import { isInScope } from '@/data/core/scope';
import { resolveQueryCitation } from '@/features/citations/typedCitations';
import type { SearchRequest } from '@/features/search/parseQuery';
import { searchPassages, searchTranscripts } from '@/features/search/searchTranscripts';
import { searchPartialPassages } from '@/features/search/suggestQueries';
import { useData } from '@/hooks/appContext';
import { useSearchTask, type SearchTask } from '@/hooks/useSearchTask';
import {
  createResultStore,
  type ResultState,
  type ResultStore,
} from '@/screens/search/stores/resultStore';

/**
 * Searches as the inputs change. Of the transcripts, only their text and labels count as an input,
 * so reading or designating keeps the hits, their checkboxes and the scroll position.
 */
export function useCaseSearch(
  caseId: string,
  caseTranscripts: readonly Transcript[],
  scope: Scope,
  typedRequest: SearchRequest,
): SearchTask<ResultStore> {
  const data = useData();
  const { transcripts, scopeKey } = useMemo(() => {
    const scopedTranscripts = caseTranscripts.filter((transcript) => isInScope(transcript, scope));
    const versions = scopedTranscripts.map((item) => [
      item.id,
      item.textVersion,
      item.deponent,
      item.date,
      item.volume,
      item.examinations,
    ]);
    return { transcripts: scopedTranscripts, scopeKey: JSON.stringify([scope, versions]) };
  }, [caseTranscripts, scope]);
  const request = { ...typedRequest, query: typedRequest.query.trim() };
  const key = JSON.stringify(request) + scopeKey;

  const canSearch = request.query !== '';
  return useSearchTask<ResultStore>(canSearch ? key : null, async (signal, publishValue) => {
    const store = createResultStore(data, { key, caseId, request, scope, transcripts });
    const showResult = async (result: Partial<ResultState>): Promise<ResultStore> => {
      store.setState(result);
      await store.getState().loadContext(0);
      return store;
    };
    const citation = await resolveQueryCitation(
      data.database,
      caseTranscripts,
      scope,
      request.query,
    );
    store.setState({ citation });
    const result = await searchTranscripts(data, transcripts, request, {
      signal,
      scope,
      onFirstHits: async (hits) => publishValue(await showResult({ hits })),
    });
    if (result.hits.length > 0) publishValue(await showResult(result));
    const options = { signal, scope };
    const passages = await searchPassages(data, transcripts, request, result.hits, options);
    if (citation || result.hits.length + passages.hits.length > 0) return showResult({ passages });
    return showResult({
      passages: await searchPartialPassages(data, transcripts, request, options),
    });
  });
}
