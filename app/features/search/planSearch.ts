import { sumBy, uniq, uniqBy } from 'es-toolkit';
import { CHUNK_WORD_COUNT, OVERLAP_WORD_COUNT } from '@/data/core/searchChunks';
import { isTokenCharacter, splitIntoTokens } from '@/data/core/searchText';
import type { SqlReader } from '@/data/database/Database';
import {
  findTokens,
  type ChunkCondition,
  type TokenGroups,
} from '@/data/repositories/searchQueryRepository';
import type { ParsedQuery } from './parseQuery';

// A fragment that is part of more tokens than this is quicker to scan for than to look up.
const MAX_TOKENS_PER_GROUP = 200;

/** Tokens that some chunk holds at or within `followingCount` chunks after the start of a match. */
export interface IndexLookup {
  groups: TokenGroups;
  followingCount: number;
}

/** Necessary conditions for a match to start in a chunk. They narrow the candidates; `findMatches` decides. */
export interface SearchPlan {
  /** Any one of these gives all the candidates. With none, every chunk is a candidate. */
  lookups: IndexLookup[];
  conditions: ChunkCondition[];
  /** The number of chunks after its own that a match can extend into. */
  followingCount: number;
}

/** Returns the start of `term` that always lies within the chunk in which the term starts. */
function getAnchor(term: string): string {
  return term.split(' ').slice(0, OVERLAP_WORD_COUNT).join(' ');
}

/** Without `isWholeWord`, the first token can be a suffix of a token and the last a prefix. */
async function findTokenGroups(
  sql: SqlReader,
  caseId: string,
  anchor: string,
  isWholeWord: boolean,
): Promise<string[][]> {
  const tokens = splitIntoTokens(anchor);
  const groups: string[][] = [];
  for (const [index, token] of tokens.entries()) {
    const isStartOpen = !isWholeWord && index === 0 && isTokenCharacter(anchor, 0);
    const isEndOpen =
      !isWholeWord && index === tokens.length - 1 && isTokenCharacter(anchor, anchor.length - 1);
    const pattern = { token, isStartOpen, isEndOpen };
    groups.push(
      isStartOpen || isEndOpen
        ? await findTokens(sql, caseId, pattern, MAX_TOKENS_PER_GROUP + 1)
        : [token],
    );
  }
  return uniqBy(groups, String).filter((group) => group.length <= MAX_TOKENS_PER_GROUP);
}

/** Returns null if the case lacks a token that the query needs, so that nothing can match. */
export async function planSearch(
  sql: SqlReader,
  caseId: string,
  { terms, maxDistance, isWholeWord }: ParsedQuery,
): Promise<SearchPlan | null> {
  const maxWordCount = sumBy(terms, (term) => term.split(' ').length - 1) + maxDistance + 1;
  const followingCount = Math.ceil(
    Math.max(0, maxWordCount - OVERLAP_WORD_COUNT) / CHUNK_WORD_COUNT,
  );
  const anchors = uniq(terms.map(getAnchor));
  const groupsOfAnchors = await Promise.all(
    anchors.map((anchor) => findTokenGroups(sql, caseId, anchor, isWholeWord)),
  );
  if (groupsOfAnchors.flat().some((group) => group.length === 0)) return null;

  // Either term of a proximity query can come second, and then start in a following chunk.
  const anchorFollowingCount = anchors.length > 1 ? followingCount : 0;
  const groupsOfLookups = anchorFollowingCount === 0 ? [groupsOfAnchors.flat()] : groupsOfAnchors;
  return {
    lookups: groupsOfLookups
      .filter((groups) => groups.length > 0)
      .map((groups) => ({ groups, followingCount: anchorFollowingCount })),
    conditions: anchors.map((text) => ({ text, followingCount: anchorFollowingCount })),
    followingCount,
  };
}
