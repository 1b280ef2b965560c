import { useEffect, useMemo } from 'react';
import {
  loadReaderAnnotations,
  loadOutlineCitationIndex,
  loadReaderDetails,
  loadReaderStatus,
} from '@/features/reader/loadReaderContent';
import { createAuthorIndex, loadAuthorRecords } from '@/features/merging/authors';
import { useData, useSettings } from '@/hooks/appContext';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useTask } from '@/hooks/useTask';
import type { RouteParams } from '@/navigation/routes';
import { createReaderStores, type ReaderStores } from '@/screens/reader/stores/readerStores';

/** Opens a transcript, and keeps its `content` store up to date with the database. */
export function useReaderQuery(params: RouteParams['Reader']): Query<ReaderStores> {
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
