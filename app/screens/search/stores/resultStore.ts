import { createStore, type StoreApi } from 'zustand';
import type { Scope, Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { compareLineRanges } from '@/data/ranges/lineRange';
import type { resolveQueryCitation } from '@/features/citations/typedCitations';
import type { SearchHit } from '@/features/search/findHits';
import { loadHitContexts, type ContextLine } from '@/features/search/loadHitContexts';
import type { SearchRequest } from '@/features/search/parseQuery';
import { FIRST_HIT_COUNT, type SearchResult } from '@/features/search/searchTranscripts';

/** The inputs of one search. The controls on screen can already hold those of the next. */
export interface SearchInput {
  /** Differs between any two searches that can have different results. */
  key: string;
  caseId: string;
  request: SearchRequest;
  scope: Scope;
  /** The transcripts that `scope` covers. */
  transcripts: readonly Transcript[];
}

export interface ResultState extends SearchResult {
  input: SearchInput;
  /** Set if the query is a citation. */
  citation: Awaited<ReturnType<typeof resolveQueryCitation>>;
  /** The passages with all the words, or else all but one. They follow `hits`, and start unchecked. */
  passages: SearchResult;
  uncheckedHits: ReadonlySet<SearchHit>;
  checkedPassages: ReadonlySet<SearchHit>;
  contextByHit: ReadonlyMap<SearchHit, ContextLine[] | 'failed'>;
  toggleHit: (hit: SearchHit) => void;
  /** Selecting all leaves the passages as they are, since each needs the user's own check. */
  setAllChecked: (isChecked: boolean) => void;
  /** Loads the context of the batch that holds `hitIndex`, an index into `hits` and then `passages`. */
  loadContext: (hitIndex: number) => Promise<void>;
}

export type ResultStore = StoreApi<ResultState>;

function widenToPassage(hit: SearchHit): SearchHit {
  return { ...hit, range: hit.passage?.range ?? hit.range };
}

/** Returns what is to be coded or reported, in page order. A passage counts with all its lines. */
export function getCheckedHits({ hits, uncheckedHits, checkedPassages }: ResultState): SearchHit[] {
  return [
    ...hits.filter((hit) => !uncheckedHits.has(hit)),
    ...[...checkedPassages].map(widenToPassage),
  ].sort((first, second) => compareLineRanges(first.range, second.range));
}

export function countCheckedHits({ hits, uncheckedHits, checkedPassages }: ResultState): number {
  return hits.length - uncheckedHits.size + checkedPassages.size;
}

function toggleMember(hits: ReadonlySet<SearchHit>, hit: SearchHit): Set<SearchHit> {
  const newHits = new Set(hits);
  if (!newHits.delete(hit)) newHits.add(hit);
  return newHits;
}

/** The state of one search's result. Rows are recycled, so they keep none of it themselves. */
export function createResultStore(data: DataContext, input: SearchInput): ResultStore {
  const requestedHits = new Set<SearchHit>();
  return createStore<ResultState>((set, get) => ({
    input,
    citation: null,
    hits: [],
    isCapped: false,
    passages: { hits: [], isCapped: false },
    uncheckedHits: new Set(),
    checkedPassages: new Set(),
    contextByHit: new Map(),
    toggleHit: (hit) =>
      set(({ passages, checkedPassages, uncheckedHits }) =>
        passages.hits.includes(hit)
          ? { checkedPassages: toggleMember(checkedPassages, hit) }
          : { uncheckedHits: toggleMember(uncheckedHits, hit) },
      ),
    setAllChecked: (isChecked) =>
      set(
        isChecked
          ? { uncheckedHits: new Set() }
          : { uncheckedHits: new Set(get().hits), checkedPassages: new Set() },
      ),
    loadContext: async (hitIndex) => {
      const { hits, passages } = get();
      const startIndex = hitIndex - (hitIndex % FIRST_HIT_COUNT);
      const batchHits = (passages.hits.length > 0 ? [...hits, ...passages.hits] : hits)
        .slice(startIndex, startIndex + FIRST_HIT_COUNT)
        .filter((hit) => !requestedHits.has(hit));
      if (batchHits.length === 0) return;
      batchHits.forEach((hit) => requestedHits.add(hit));
      const citedHits = batchHits.map((hit) =>
        passages.hits.includes(hit) ? widenToPassage(hit) : hit,
      );
      const contexts = await loadHitContexts(data, citedHits).catch(() => {
        // The batch's rows show the failure, and the next row that mounts requests it again.
        batchHits.forEach((hit) => requestedHits.delete(hit));
        return [];
      });
      const contextByHit = new Map(get().contextByHit);
      batchHits.forEach((hit, index) => contextByHit.set(hit, contexts[index] ?? 'failed'));
      set({ contextByHit });
    },
  }));
}
