import type { Scope } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';

export interface SearchHistory {
  /** The query and scope with which the user last left the case's search. */
  query: string;
  scope: Scope;
  /** The newest first. */
  recentQueries: string[];
}

export async function getSearchHistory(sql: SqlReader, caseId: string): Promise<SearchHistory> {
  const row = await sql.getFirst<{ content: string }>(
    'SELECT content FROM search_histories WHERE case_id = ?',
    [caseId],
  );
  return row
    ? (JSON.parse(row.content) as SearchHistory)
    : { query: '', scope: { kind: 'case' }, recentQueries: [] };
}

/** Does nothing if the case no longer exists. */
export async function putSearchHistory(
  transaction: SqlTransaction,
  caseId: string,
  history: SearchHistory,
): Promise<void> {
  await transaction.run(
    'INSERT OR REPLACE INTO search_histories (case_id, content) SELECT id, ? FROM cases WHERE id = ?',
    [JSON.stringify(history), caseId],
  );
}
