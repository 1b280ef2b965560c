import { useState, type ReactNode } from 'react';
import { LoadingState, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { Scope } from '@/data/core/entities';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import type { SearchRequest } from '@/features/search/parseQuery';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { SearchControls } from './components/SearchControls';
import { SearchResults } from './components/SearchResults';
import { NoMatches, NoTranscripts, SearchFailure } from './components/SearchStates';
import { SearchTips } from './components/SearchTips';
import { useCaseSearch } from './hooks/useCaseSearch';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { caseId, query = '', transcriptId, isWholeWord = false } = route.params;
  const [request, setRequest] = useState<SearchRequest>({ query, isWholeWord, role: null });
  const [scope, setScope] = useState<Scope>(
    transcriptId ? { kind: 'transcript', transcriptId } : { kind: 'case' },
  );
  const transcriptsQuery = useQuery(listTranscripts, caseId);
  const task = useCaseSearch(caseId, transcriptsQuery.value, scope, request);
  const inputs = { request, scope, onRequestChange: setRequest, onScopeChange: setScope };

  function renderOutcome(): ReactNode {
    const { value: store, error, isSearching } = task;
    if (error !== undefined) return <SearchFailure error={error} onRetry={task.retry} />;
    if (store && store.getState().hits.length > 0) {
      return (
        <SearchResults key={store.getState().input.key} store={store} isSearching={isSearching} />
      );
    }
    if (isSearching) return <LoadingState message={t('search.searching')} />;
    return store ? <NoMatches {...inputs} /> : <SearchTips scope={scope} />;
  }

  return (
    <Screen>
      <SearchControls
        {...inputs}
        transcripts={transcriptsQuery.value ?? []}
        autoFocus={query === ''}
      />
      <QueryView query={transcriptsQuery}>
        {(transcripts) =>
          transcripts.length === 0 ? <NoTranscripts caseId={caseId} /> : renderOutcome()
        }
      </QueryView>
    </Screen>
  );
}
