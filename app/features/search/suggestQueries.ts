import { compact, sortBy, uniq } from 'es-toolkit';
import type { Scope, Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { acceptsAllWords, toggleHyphen } from './allWords';
import type { SearchRequest } from './parseQuery';
import { searchPassages, searchTranscripts, type SearchResult } from './searchTranscripts';

const WORD = /[^\s"“”„]+/g;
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

/** Lists `request.query` without each of its words in turn. */
function listShorterQueries(request: SearchRequest): { query: string; missingWord: string }[] {
  const words = request.query.match(WORD) ?? [];
  if (!acceptsAllWords(request) || words.length > MAX_WORD_COUNT) return [];
  return uniq(words).map((missingWord) => ({
    query: words.filter((word) => word !== missingWord).join(' '),
    missingWord,
  }));
}

/** Lists the shorter queries of `request`, or the other spelling of its one word. */
function listSimilarQueries(request: SearchRequest): string[] {
  const words = request.query.match(WORD) ?? [];
  if (words.length === 1) return compact([toggleHyphen(words.join('').toLowerCase())]);
  return listShorterQueries(request).map(({ query }) => query);
}

/**
 * Returns the passages that hold all but one of three or more words, for a `request` whose words no
 * passage holds. They are grouped by missing word, and in each group the closest is first.
 */
export async function searchPartialPassages(
  data: DataContext,
  transcripts: readonly Transcript[],
  request: SearchRequest,
  options: { signal?: AbortSignal; scope?: Scope } = {},
): Promise<SearchResult> {
  const groups: SearchResult[] = [];
  for (const { query, missingWord } of listShorterQueries(request)) {
    // An `OR` inside quotation marks must not become an operator once they are removed.
    const shorterRequest = { ...request, query, mode: 'literal' } as const;
    const { hits, isCapped } = await searchPassages(data, transcripts, shorterRequest, [], options);
    const partial = { query, missingWord, isCapped };
    groups.push({ hits: hits.map((hit) => ({ ...hit, partial })), isCapped });
  }
  // Words that occur together seldom, yet close to each other, are least likely to do so by chance.
  const getRank = ({ hits }: SearchResult): number =>
    hits.length * (hits[0]?.passage?.wordCount ?? 0);
  return {
    hits: sortBy(groups, [getRank]).flatMap(({ hits }) => hits),
    isCapped: groups.some(({ isCapped }) => isCapped),
  };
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
