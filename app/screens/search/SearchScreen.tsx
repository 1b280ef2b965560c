import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { LoadingState, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { Scope, Transcript } from '@/data/core/entities';
import { isInScope } from '@/data/core/scope';
import type { SqlReader } from '@/data/database/Database';
import { getSearchHistory, type SearchHistory } from '@/data/repositories/searchHistoryRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { resolveQueryCitation } from '@/features/citations/typedCitations';
import type { SearchRequest } from '@/features/search/parseQuery';
import { clearRecentSearches, rememberSearch } from '@/features/search/searchHistory';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation, type RouteParams, type ScreenProps } from '@/navigation/routes';
import { SearchControls } from './components/SearchControls';
import { SearchResults } from './components/SearchResults';
import {
  listWideningActions,
  NoMatches,
  NoTranscripts,
  SearchFailure,
} from './components/SearchStates';
import { SearchTips } from './components/SearchTips';
import { useCaseSearch } from './hooks/useCaseSearch';

const CASE_SCOPE: Scope = { kind: 'case' };

interface SearchContent {
  transcripts: Transcript[];
  history: SearchHistory;
}

async function loadSearchContent(sql: SqlReader, caseId: string): Promise<SearchContent> {
  return {
    transcripts: await listTranscripts(sql, caseId),
    history: await getSearchHistory(sql, caseId),
  };
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const contentQuery = useQuery(loadSearchContent, route.params.caseId);
  const hasTranscripts = Boolean(contentQuery.value?.transcripts.length);
  return (
    <Screen>
      {!hasTranscripts && <Header title={t('search.title')} />}
      <QueryView query={contentQuery}>
        {(content) =>
          hasTranscripts ? (
            <CaseSearch {...content} params={route.params} />
          ) : (
            <NoTranscripts caseId={route.params.caseId} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CaseSearch(props: SearchContent & { params: RouteParams['Search'] }): ReactNode {
  const { transcripts, history, params } = props;
  const { caseId, isWholeWord = false } = params;
  const data = useData();
  const navigation = useAppNavigation();
  const [typedRequest, setRequest] = useState<SearchRequest | null>(null);
  const [selectedScope, setScope] = useState(params.scope);
  const initialQuery = params.query ?? (params.scope ? '' : history.query);
  const request = typedRequest ?? { query: initialQuery, isWholeWord, role: null };
  const chosenScope = selectedScope ?? history.scope;
  // A stored scope can name a witness, transcript or examination that has been deleted since.
  const scope = transcripts.some((item) => isInScope(item, chosenScope)) ? chosenScope : CASE_SCOPE;
  const task = useCaseSearch(caseId, transcripts, scope, request);
  const inputs = { request, scope, onRequestChange: setRequest, onScopeChange: setScope };

  // A failed write is ignored, since it loses only the search history.
  const saveSearch = (): void =>
    void rememberSearch(data, caseId, request.query, scope).catch(() => undefined);
  const saveLatestSearch = useEffectEvent(saveSearch);
  useEffect(() => navigation.addListener('blur', () => saveLatestSearch()), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', () => saveLatestSearch()), [navigation]);

  const submitQuery = useAction(async () => {
    saveSearch();
    const citation = await resolveQueryCitation(data.database, transcripts, scope, request.query);
    const [transcript, otherTranscript] = citation?.transcripts ?? [];
    if (transcript && !otherTranscript) {
      navigation.navigate('Reader', { transcriptId: transcript.id, range: citation?.range });
    }
  });
  const clearRecent = useAction(() => clearRecentSearches(data, caseId));

  function renderOutcome(): ReactNode {
    const { value: store, error, isSearching } = task;
    if (error !== undefined) return <SearchFailure error={error} onRetry={task.retry} />;
    if (store) {
      return (
        <SearchResults
          key={store.getState().input.key}
          store={store}
          isSearching={isSearching}
          emptyState={<NoMatches {...inputs} input={store.getState().input} />}
          wideningActions={listWideningActions(inputs)}
        />
      );
    }
    if (isSearching) return <LoadingState message={t('search.searching')} />;
    return (
      <SearchTips
        scope={scope}
        recentQueries={history.recentQueries}
        onSelectQuery={(query) => setRequest({ ...request, query })}
        onClearRecent={() => clearRecent()}
      />
    );
  }

  return (
    <>
      <SearchControls
        {...inputs}
        transcripts={transcripts}
        autoFocus={params.query === undefined}
        isInitialQuery={typedRequest === null}
        onSubmit={() => submitQuery()}
      />
      {renderOutcome()}
    </>
  );
}
