import type { Scope, Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { acceptsAllWords } from './allWords';
import type { SearchRequest } from './parseQuery';
import { searchPassages, searchTranscripts } from './searchTranscripts';

/** Each word costs one search. */
const MAX_WORD_COUNT = 8;
/** As many buttons as fit above a phone's keyboard. */
const MAX_SUGGESTION_COUNT = 3;
/** A count only ranks the suggestions, so a search stops here. */
const MAX_COUNTED_HITS = 100;

export interface ShorterQuery {
  query: string;
  /** The number of exact hits and of passages with all the words. */
  hitCount: number;
  isCapped: boolean;
}

/** Lists the queries that omit one word of `request` and have results, the fewest results first. */
export async function suggestShorterQueries(
  data: DataContext,
  transcripts: readonly Transcript[],
  request: SearchRequest,
  options: { signal?: AbortSignal; scope?: Scope } = {},
): Promise<ShorterQuery[]> {
  const words = request.query.match(/[^\s"“”„]+/g) ?? [];
  if (!acceptsAllWords(request) || words.length > MAX_WORD_COUNT) return [];

  const queries = new Set(
    words.map((_, omittedIndex) => words.filter((__, index) => index !== omittedIndex).join(' ')),
  );
  const suggestions: ShorterQuery[] = [];
  for (const query of queries) {
    const shorterRequest = { ...request, query };
    const exact = await searchTranscripts(data, transcripts, shorterRequest, {
      ...options,
      maxHitCount: MAX_COUNTED_HITS,
    });
    const passages = await searchPassages(data, transcripts, shorterRequest, exact.hits, options);
    const hitCount = exact.hits.length + passages.hits.length;
    const isCapped = exact.isCapped || passages.isCapped;
    if (hitCount > 0) suggestions.push({ query, hitCount, isCapped });
  }
  return suggestions
    .sort((first, second) => first.hitCount - second.hitCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
