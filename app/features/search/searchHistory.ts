import { compact, uniq } from 'es-toolkit';
import type { Scope } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { getSearchHistory, putSearchHistory } from '@/data/repositories/searchHistoryRepository';

/** As many as fit above a phone's keyboard. */
const MAX_RECENT_QUERY_COUNT = 6;

export function rememberSearch(
  { database }: DataContext,
  caseId: string,
  query: string,
  scope: Scope,
): Promise<void> {
  return database.write(async (transaction) => {
    const history = await getSearchHistory(transaction, caseId);
    const recentQueries = uniq(compact([query.trim(), ...history.recentQueries]));
    await putSearchHistory(transaction, caseId, {
      query,
      scope,
      recentQueries: recentQueries.slice(0, MAX_RECENT_QUERY_COUNT),
    });
  });
}

export function clearRecentSearches({ database }: DataContext, caseId: string): Promise<void> {
  return database.write(async (transaction) => {
    const history = await getSearchHistory(transaction, caseId);
    await putSearchHistory(transaction, caseId, { ...history, query: '', recentQueries: [] });
  });
}
