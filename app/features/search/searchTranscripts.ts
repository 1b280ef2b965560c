import type { Scope, Transcript } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import { getScopeRanges, isRangeInScope } from '@/data/core/scope';
import { decodeLineMap, decodePassages, type ChunkLine } from '@/data/core/searchChunks';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { hasOverlap } from '@/data/ranges/lineRange';
import { findTokens, getTranscriptKeys } from '@/data/repositories/searchQueryRepository';
import { acceptsAllWords, buildAllWordsQuery, MAX_HIT_COUNT_FOR_ALL_WORDS } from './allWords';
import { findCandidates, getTranscriptKey, splitIntoStages } from './findCandidates';
import { findHits, type SearchHit } from './findHits';
import { parseQuery, type ParsedQuery, type SearchRequest } from './parseQuery';
import { planSearch } from './planSearch';
import { readCandidates, type CandidateChunk } from './readCandidates';

export const MAX_HIT_COUNT = 5000;
export const FIRST_HIT_COUNT = 50;
/** Bounds the time of a query that has only common words; a user refines a query long before this. */
const MAX_PASSAGE_COUNT = 500;

// The batch size doubles from MIN_BATCH_SIZE, so that the first hits come early. A running statement
// cannot be cancelled, so MAX_BATCH_SIZE keeps each one to a few milliseconds.
const MIN_BATCH_SIZE = 64;
const MAX_BATCH_SIZE = 1024;
/** An await takes a tenth as long as matching one chunk, so yielding after each would add 10%. */
const CHUNKS_PER_YIELD = 16;

export interface SearchResult {
  /** In the order of the transcripts, then by page and line. */
  hits: SearchHit[];
  /** True if there are more hits than the first `maxHitCount`. */
  isCapped: boolean;
}

interface SearchOptions {
  signal?: AbortSignal;
  /** Limits the hits to the ranges that it covers in each transcript. */
  scope?: Scope;
  maxHitCount?: number;
  /** Receives the first FIRST_HIT_COUNT hits as soon as they are known, if there are so many. */
  onFirstHits?: (hits: SearchHit[]) => void | Promise<void>;
}

async function buildQuery(
  sql: SqlReader,
  caseId: string,
  request: SearchRequest,
): Promise<ParsedQuery | null> {
  const query = parseQuery(request);
  if (request.mode !== 'allWords') return query;
  const findTokensWithPrefix = (token: string): Promise<string[]> =>
    findTokens(sql, caseId, { token, isStartOpen: false, isEndOpen: true });
  return (await buildAllWordsQuery(request, findTokensWithPrefix)) ?? query;
}

/** Searches transcripts of one case. docs/search-index.md describes the steps. */
export async function searchTranscripts(
  { database }: DataContext,
  transcripts: readonly Transcript[],
  request: SearchRequest,
  {
    signal,
    scope = { kind: 'case' },
    maxHitCount = MAX_HIT_COUNT,
    onFirstHits,
  }: SearchOptions = {},
): Promise<SearchResult> {
  const yieldIfDue = createYieldPoint(signal);
  const hits: SearchHit[] = [];
  const caseId = transcripts[0]?.caseId;
  const query = caseId && (await buildQuery(database, caseId, request));
  const plan = query && (await planSearch(database, caseId, query));
  if (!plan) return { hits, isCapped: false };

  const keyById = await getTranscriptKeys(database, caseId);
  const transcriptByKey = new Map(
    transcripts.map((item) => [
      keyById[item.id],
      { id: item.id, ranges: getScopeRanges(item, scope) },
    ]),
  );
  const keys = [...transcriptByKey.keys()].filter((key) => key !== undefined);

  function findChunkHits({ id, text, ownLength, lineMap, bounds }: CandidateChunk): SearchHit[] {
    const transcript = transcriptByKey.get(getTranscriptKey(id));
    if (!transcript || !query) return [];
    let lines: ChunkLine[] | undefined;
    const source = {
      text,
      getLines: () => (lines ??= decodeLineMap(lineMap)),
      getPassages: () => decodePassages(lineMap),
    };
    const chunkHits = findHits(transcript.id, source, ownLength, query, bounds);
    const { ranges } = transcript;
    return ranges ? chunkHits.filter((hit) => isRangeInScope(ranges, hit.range)) : chunkHits;
  }

  let batchSize = MIN_BATCH_SIZE;
  for (const stageKeys of splitIntoStages(plan, keys)) {
    await yieldIfDue();
    const candidateIds = await findCandidates(database, caseId, plan, stageKeys);
    while (candidateIds.length > 0) {
      await yieldIfDue();
      const batchIds = candidateIds.splice(0, batchSize);
      batchSize = Math.min(
        batchIds.length === batchSize ? batchSize * 2 : batchSize,
        MAX_BATCH_SIZE,
      );
      const chunks = await readCandidates(database, caseId, batchIds, plan, query.isWholeWord);
      for (let index = 0; index < chunks.length; index += 1) {
        if (index % CHUNKS_PER_YIELD === 0) await yieldIfDue();
        const chunkHits = findChunkHits(chunks[index] as CandidateChunk);
        if (chunkHits.length === 0) continue;
        const previousHitCount = hits.length;
        hits.push(...chunkHits);
        if (previousHitCount < FIRST_HIT_COUNT && hits.length >= FIRST_HIT_COUNT) {
          await onFirstHits?.(hits.slice(0, FIRST_HIT_COUNT));
        }
        if (hits.length > maxHitCount) return { hits: hits.slice(0, maxHitCount), isCapped: true };
      }
    }
  }
  return { hits, isCapped: false };
}

/**
 * Returns the passages that hold all the words of a plain query, closest first, without those that
 * hold one of its `exactHits`. A query with operators or with many hits has none.
 */
export async function searchPassages(
  data: DataContext,
  transcripts: readonly Transcript[],
  request: SearchRequest,
  exactHits: readonly SearchHit[],
  options: Pick<SearchOptions, 'signal' | 'scope'> = {},
): Promise<SearchResult> {
  if (exactHits.length > MAX_HIT_COUNT_FOR_ALL_WORDS || !acceptsAllWords(request)) {
    return { hits: [], isCapped: false };
  }
  const { hits, isCapped } = await searchTranscripts(
    data,
    transcripts,
    { ...request, mode: 'allWords' },
    { ...options, maxHitCount: MAX_PASSAGE_COUNT },
  );
  const isNewPassage = ({ transcriptId, passage }: SearchHit): boolean =>
    passage !== undefined &&
    !exactHits.some(
      (hit) => hit.transcriptId === transcriptId && hasOverlap(hit.range, passage.range),
    );
  const getWordCount = ({ passage }: SearchHit): number => passage?.wordCount ?? 0;
  return {
    hits: hits
      .filter(isNewPassage)
      .sort((first, second) => getWordCount(first) - getWordCount(second)),
    isCapped,
  };
}
