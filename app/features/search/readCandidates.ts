import { range } from 'es-toolkit';
import { joinChunks } from '@/data/core/searchChunks';
import type { TextSpan } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import {
  getChunks,
  getChunkTexts,
  type StoredChunk,
} from '@/data/repositories/searchQueryRepository';
import { findMatchBounds } from './findMatchBounds';
import type { SearchPlan } from './planSearch';

export interface CandidateChunk extends StoredChunk {
  /** The part of `text` that holds every match of the plan's `narrowingClause`. */
  bounds?: TextSpan;
}

/** Gives each of `chunks` the whole of the `followingCount` chunks after it as its overlap. */
async function appendFollowingChunks(
  sql: SqlReader,
  caseId: string,
  chunks: readonly StoredChunk[],
  followingCount: number,
): Promise<StoredChunk[]> {
  const getFollowingIds = ({ id }: StoredChunk): number[] => range(id + 1, id + followingCount + 1);
  const chunkById = new Map(chunks.map((chunk) => [chunk.id, chunk]));
  const missingIds = new Set(chunks.flatMap(getFollowingIds).filter((id) => !chunkById.has(id)));
  for (const chunk of await getChunks(sql, caseId, [...missingIds])) chunkById.set(chunk.id, chunk);
  return chunks.map((chunk) => {
    const followingChunks = getFollowingIds(chunk).flatMap((id) => chunkById.get(id) ?? []);
    return { ...joinChunks(chunk, followingChunks), id: chunk.id };
  });
}

/** Reads the chunks among `ids` that can hold a match, with as much overlap as a match can need. */
export async function readCandidates(
  sql: SqlReader,
  caseId: string,
  ids: readonly number[],
  { conditions, followingCount, lookaheadCount, narrowingClause }: SearchPlan,
  isWholeWord: boolean,
): Promise<CandidateChunk[]> {
  if (narrowingClause) {
    const texts = await getChunkTexts(sql, caseId, ids);
    const boundsById = findMatchBounds(ids, texts, narrowingClause, isWholeWord);
    const chunks: CandidateChunk[] = await getChunks(
      sql,
      caseId,
      [...boundsById.keys()],
      conditions,
    );
    for (const chunk of chunks) chunk.bounds = boundsById.get(chunk.id);
    return chunks;
  }
  const chunks = await getChunks(sql, caseId, ids, conditions, lookaheadCount);
  return followingCount === 0 ? chunks : appendFollowingChunks(sql, caseId, chunks, followingCount);
}
