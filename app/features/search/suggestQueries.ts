import { compact, uniq } from 'es-toolkit';
import type { Scope, Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { acceptsAllWords, toggleHyphen } from './allWords';
import type { SearchRequest } from './parseQuery';
import { searchPassages, searchTranscripts } from './searchTranscripts';

/** Each word costs one search. */
const MAX_WORD_COUNT = 8;
/** As many buttons as fit above a phone's keyboard. */
const MAX_SUGGESTION_COUNT = 3;
/** A count only ranks the suggestions, so a search stops here. */
const MAX_COUNTED_HITS = 100;

export interface QuerySuggestion {
  query: string;
  /** The number of exact hits and of passages with all the words. */
  hitCount: number;
  isCapped: boolean;
}

/** Lists `request.query` without each of its words in turn, or the other spelling of its one word. */
function listSimilarQueries(request: SearchRequest): string[] {
  const words = request.query.match(/[^\s"“”„]+/g) ?? [];
  if (words.length === 1) return compact([toggleHyphen(words.join('').toLowerCase())]);
  if (!acceptsAllWords(request) || words.length > MAX_WORD_COUNT) return [];
  return uniq(words.map((omitted) => words.filter((word) => word !== omitted).join(' ')));
}

/** Lists the queries similar to `request` that have results, the fewest results first. */
export async function suggestQueries(
  data: DataContext,
  transcripts: readonly Transcript[],
  request: SearchRequest,
  options: { signal?: AbortSignal; scope?: Scope } = {},
): Promise<QuerySuggestion[]> {
  const suggestions: QuerySuggestion[] = [];
  for (const query of listSimilarQueries(request)) {
    const suggestedRequest = { ...request, query };
    const exact = await searchTranscripts(data, transcripts, suggestedRequest, {
      ...options,
      maxHitCount: MAX_COUNTED_HITS,
    });
    const passages = await searchPassages(data, transcripts, suggestedRequest, exact.hits, options);
    const hitCount = exact.hits.length + passages.hits.length;
    const isCapped = exact.isCapped || passages.isCapped;
    if (hitCount > 0) suggestions.push({ query, hitCount, isCapped });
  }
  return suggestions
    .sort((first, second) => first.hitCount - second.hitCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
