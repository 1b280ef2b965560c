import { memo, useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { LoadingState, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { createAuthorIndex, loadAuthorRecords } from '@/features/merging/authors';
import {
  loadOutlineCitationIndex,
  loadReaderAnnotations,
  loadReaderDetails,
  loadReaderStatus,
} from '@/features/reader/loadReaderContent';
import { useData, useSettings } from '@/hooks/appContext';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { ReaderLayout } from './components/ReaderLayout';
import { createReaderStores, ReaderContext, type ReaderStores } from './stores/readerStores';

/** Opens a transcript, and keeps its `content` store up to date with the database. */
function useReaderQuery(params: RouteParams['Reader']): Query<ReaderStores> {
  const data = useData();
  const detailsQuery = useQuery(loadReaderDetails, params.transcriptId);
  const annotationsQuery = useQuery(loadReaderAnnotations, params.transcriptId);
  const statusQuery = useQuery(loadReaderStatus, params.transcriptId);
  const ownName = useSettings((settings) => settings.authorName);
  const authorsQuery = useQuery(loadAuthorRecords, params.transcriptId);
  const authorRecords = authorsQuery.value;
  // Each saved reading position reloads the records. A new index would render the sidebar again.
  const authorIndex = useMemo(
    () => authorRecords && createAuthorIndex(authorRecords, ownName),
    [authorRecords, ownName],
  );
  const citationsQuery = useQuery(loadOutlineCitationIndex, params.transcriptId);
  const citationIndex = citationsQuery.value;
  const status = statusQuery.value;
  const details = detailsQuery.value;
  const annotations = annotationsQuery.value;
  const content = useMemo(
    () =>
      details && status && annotations && authorIndex && citationIndex
        ? { ...details, ...status, ...citationIndex, ...annotations, authorIndex }
        : null,
    [details, status, annotations, authorIndex, citationIndex],
  );
  const storesTask = useTask(
    [params, content?.transcript.textVersion],
    async () => content && createReaderStores(data, content, params),
  );
  const stores = storesTask.value ?? undefined;
  useEffect(() => {
    if (content) stores?.content.setState(content);
  }, [content, stores]);

  // After a failed reload the markup on screen could be out of date, so the error replaces it.
  const failedQuery = [
    detailsQuery,
    annotationsQuery,
    statusQuery,
    authorsQuery,
    citationsQuery,
  ].find(({ error }) => error !== undefined);
  return failedQuery ? { ...failedQuery, value: undefined } : { ...storesTask, value: stores };
}

/** Memoized, because its parent renders again as each query resolves. */
const PlaceholderHeader = memo(function PlaceholderHeader(): ReactNode {
  return <Header title={t('reader.title')} />;
});

function ReaderQueryView({ params }: { params: RouteParams['Reader'] }): ReactNode {
  const query = useReaderQuery(params);
  return (
    <>
      {!query.value && <PlaceholderHeader />}
      <QueryView query={query}>
        {(stores) => (
          <ReaderContext value={stores}>
            <ReaderLayout />
          </ReaderContext>
        )}
      </QueryView>
    </>
  );
}

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  // False in the first render, so that the screen slides in before its queries and modules load.
  const isMounted = useDeferredValue(true, false);
  return (
    <Screen>
      {isMounted ? (
        <ReaderQueryView params={route.params} />
      ) : (
        <>
          <PlaceholderHeader />
          <LoadingState />
        </>
      )}
    </Screen>
  );
}
