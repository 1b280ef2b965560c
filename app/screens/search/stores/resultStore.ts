import { createStore, type StoreApi } from 'zustand';
import type { Scope, Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import type { SearchHit } from '@/features/search/findHits';
import { loadHitContexts, type ContextLine } from '@/features/search/loadHitContexts';
import type { SearchRequest } from '@/features/search/parseQuery';
import { FIRST_HIT_COUNT, type SearchResult } from '@/features/search/searchTranscripts';

// Block 0 then holds exactly the hits of `onFirstHits`, and stays valid for the complete result.
const CONTEXT_BLOCK_SIZE = FIRST_HIT_COUNT;

/** The inputs of one search. The controls on screen can already hold those of the next. */
export interface SearchInput {
  /** Differs between any two searches that can have different results. */
  key: string;
  caseId: string;
  request: SearchRequest;
  scope: Scope;
  transcripts: readonly Transcript[];
}

export interface ResultState extends SearchResult {
  input: SearchInput;
  uncheckedHits: ReadonlySet<SearchHit>;
  /** Context by block of hits. It is read when a row of the block first appears. */
  contextBlocks: Record<number, ContextLine[][] | 'failed'>;
  toggleHit: (hit: SearchHit) => void;
  setAllChecked: (isChecked: boolean) => void;
  loadContext: (hitIndex: number) => Promise<void>;
}

export type ResultStore = StoreApi<ResultState>;

export function selectContext(
  { contextBlocks }: ResultState,
  hitIndex: number,
): ContextLine[] | 'failed' | undefined {
  const block = contextBlocks[Math.floor(hitIndex / CONTEXT_BLOCK_SIZE)];
  return block === 'failed' ? block : block?.[hitIndex % CONTEXT_BLOCK_SIZE];
}

export function getCheckedHits({ hits, uncheckedHits }: ResultState): SearchHit[] {
  return hits.filter((hit) => !uncheckedHits.has(hit));
}

/** The state of one search's result. Rows are recycled, so they keep none of it themselves. */
export function createResultStore(data: DataContext, input: SearchInput): ResultStore {
  const requestedBlockIndexes = new Set<number>();
  return createStore<ResultState>((set, get) => ({
    input,
    hits: [],
    isCapped: false,
    uncheckedHits: new Set(),
    contextBlocks: {},
    toggleHit: (hit) => {
      const uncheckedHits = new Set(get().uncheckedHits);
      if (!uncheckedHits.delete(hit)) uncheckedHits.add(hit);
      set({ uncheckedHits });
    },
    setAllChecked: (isChecked) => set({ uncheckedHits: new Set(isChecked ? [] : get().hits) }),
    loadContext: async (hitIndex) => {
      const blockIndex = Math.floor(hitIndex / CONTEXT_BLOCK_SIZE);
      if (requestedBlockIndexes.has(blockIndex)) return;
      requestedBlockIndexes.add(blockIndex);
      const startIndex = blockIndex * CONTEXT_BLOCK_SIZE;
      const blockHits = get().hits.slice(startIndex, startIndex + CONTEXT_BLOCK_SIZE);
      const block = await loadHitContexts(data, blockHits).catch(() => {
        // The block's rows show the failure, and the next row that mounts requests it again.
        requestedBlockIndexes.delete(blockIndex);
        return 'failed' as const;
      });
      set({ contextBlocks: { ...get().contextBlocks, [blockIndex]: block } });
    },
  }));
}
