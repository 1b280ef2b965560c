import { range } from 'es-toolkit';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import type { SqlReader } from '@/data/database/Database';
import { CHUNK_ID_STRIDE, getChunkIdRange } from '@/data/repositories/searchIndexRepository';
import { findChunkIds, findLastChunkId } from '@/data/repositories/searchQueryRepository';
import type { SearchPlan } from './planSearch';

export function getTranscriptKey(chunkId: number): number {
  return Math.floor(chunkId / CHUNK_ID_STRIDE);
}

/** Adds the `count` ids before each of the ascending `ids`, without repetition. */
function addPrecedingIds(ids: readonly number[], count: number): readonly number[] {
  if (count === 0) return ids;
  const allIds: number[] = [];
  let nextId = 0;
  for (const id of ids) {
    for (nextId = Math.max(nextId, id - count); nextId <= id; nextId += 1) allIds.push(nextId);
  }
  return allIds;
}

/** Returns the ids that are in both ascending lists. */
function intersectIds(firstIds: readonly number[], secondIds: readonly number[]): number[] {
  let index = 0;
  return firstIds.filter((id) => {
    while ((secondIds[index] ?? Infinity) < id) index += 1;
    return secondIds[index] === id;
  });
}

/** Returns the ascending chunk `ids` that lie in `transcriptKeys`, sorted in that order of keys. */
function orderByTranscript(ids: readonly number[], transcriptKeys: readonly number[]): number[] {
  const findStartIndex = (key: number): number =>
    findFirstIndex(ids.length, (index) => (ids[index] as number) >= key * CHUNK_ID_STRIDE);
  return ([] as number[]).concat(
    ...transcriptKeys.map((key) => ids.slice(findStartIndex(key), findStartIndex(key + 1))),
  );
}

/** Divides transcripts into the groups for which `findCandidates` is called in turn. */
export function splitIntoStages(
  { requirements }: SearchPlan,
  transcriptKeys: readonly number[],
): number[][] {
  if (requirements.length === 0) return transcriptKeys.map((key) => [key]);
  // For a frequent word, the first transcript alone gives FIRST_HIT_COUNT hits, which can then be
  // shown before the slower lookup in the other transcripts.
  return [transcriptKeys.slice(0, 1), transcriptKeys.slice(1)].filter((keys) => keys.length > 0);
}

/** Returns the ids of the chunks in which a match can start, in the order of the results. */
export async function findCandidates(
  sql: SqlReader,
  caseId: string,
  { requirements, lookaheadCount }: SearchPlan,
  transcriptKeys: readonly number[],
): Promise<number[]> {
  const idRange = getChunkIdRange(Math.min(...transcriptKeys), Math.max(...transcriptKeys));
  if (requirements.length > 0) {
    // With a lookahead, each requirement can be met in a different chunk.
    const lookups = lookaheadCount === 0 ? [requirements] : requirements.map((item) => [item]);
    const idsOfLookups = await Promise.all(
      lookups.map(async (lookup) =>
        addPrecedingIds(await findChunkIds(sql, caseId, lookup, idRange), lookaheadCount),
      ),
    );
    return orderByTranscript(idsOfLookups.reduce(intersectIds), transcriptKeys);
  }

  // With no `requirements`, `transcriptKeys` has one key, and all of its chunks are candidates.
  const lastId = await findLastChunkId(sql, caseId, idRange);
  return lastId === null ? [] : range(idRange[0], lastId + 1);
}
