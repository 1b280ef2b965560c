import { uniqBy } from 'es-toolkit';
import { CHUNK_WORD_COUNT, getRoleToken, OVERLAP_WORD_COUNT } from '@/data/core/searchChunks';
import { isTokenCharacter, splitIntoTokens } from '@/data/core/searchText';
import { getPairToken } from '@/data/core/wordPairs';
import type { SqlReader } from '@/data/database/Database';
import {
  findTokens,
  type ChunkCondition,
  type TokenGroups,
  type TokenRequirement,
} from '@/data/repositories/searchQueryRepository';
import { countMaxGaps, startsWithWildcardWord } from './findMatches';
import type { Clause, ParsedQuery, Term } from './parseQuery';

// A fragment that is part of more tokens than this is quicker to scan for than to look up.
const MAX_TOKENS_PER_GROUP = 200;
/** In English text, the most frequent first. */
const COMMON_CHARACTERS = ' etaoinshrdlu.cmywfgp,bvk';

/** Necessary conditions for a match to start in a chunk. They narrow the candidates; `findMatches` decides. */
export interface SearchPlan {
  /** With none, every chunk is a candidate. */
  requirements: TokenRequirement[];
  conditions: ChunkCondition[];
  /** The number of chunks after its own that a match can extend into. */
  followingCount: number;
  /** The number of chunks after a match's own in which a requirement or condition can be met. */
  lookaheadCount: number;
  /** The clause, if any, with which `findMatchBounds` discards chunks before they are read whole. */
  narrowingClause: Clause | undefined;
}

interface TermPlan {
  /** The start of the term, which always lies within the chunk in which the term starts. */
  anchor: string;
  /** Empty if the index cannot narrow the term. */
  groups: TokenGroups;
  /** True if every chunk that satisfies `groups` holds `anchor`. */
  isImplied: boolean;
}

/** Returns null if the case lacks a token that `term` needs. */
async function planTerm(
  sql: SqlReader,
  caseId: string,
  term: Term,
  isWholeWord: boolean,
): Promise<TermPlan | null> {
  const anchor = (term[0] as string).split(' ').slice(0, OVERLAP_WORD_COUNT).join(' ');
  const tokens = splitIntoTokens(anchor);
  // On an open side, the token in the transcript can be longer than the one in the anchor.
  const hasOpenStart = !isWholeWord && !startsWithWildcardWord(term) && isTokenCharacter(anchor, 0);
  const hasOpenEnd =
    (!isWholeWord || term.length > 1) && isTokenCharacter(anchor, anchor.length - 1);
  const allGroups: string[][] = [];
  for (const [index, token] of tokens.entries()) {
    const isStartOpen = hasOpenStart && index === 0;
    const isEndOpen = hasOpenEnd && index === tokens.length - 1;
    const group =
      isStartOpen || isEndOpen
        ? await findTokens(sql, caseId, { token, isStartOpen, isEndOpen }, MAX_TOKENS_PER_GROUP + 1)
        : [token];
    if (group.length === 0) return null;
    allGroups.push(group);
  }
  const groups = uniqBy(allGroups, String).filter((group) => group.length <= MAX_TOKENS_PER_GROUP);
  return { anchor, groups, isImplied: groups.length > 0 && tokens[0] === anchor };
}

/**
 * SQLite skips to each occurrence of a pattern's first character and compares from there, so the
 * result starts at the rarest character in the first quarter of `anchor`.
 */
function trimToRareCharacter(anchor: string): string {
  const characters = [...anchor];
  const ranks = characters
    .slice(0, Math.ceil(characters.length / 4))
    .map((character) => `${COMMON_CHARACTERS}${character}`.indexOf(character));
  return characters.slice(ranks.indexOf(Math.max(...ranks))).join('');
}

function getFollowingCount(clause: Clause): number {
  const maxWordCount = countMaxGaps(clause) + 1;
  return Math.ceil(Math.max(0, maxWordCount - OVERLAP_WORD_COUNT) / CHUNK_WORD_COUNT);
}

/**
 * Returns whether most chunks that hold the tokens of `clause` can lack a match. The index knows no
 * distances, and takes the ending of a contraction, as in `don't`, for a word.
 */
function isSeldomMatched({ sides }: Clause, isWholeWord: boolean): boolean {
  return (
    sides.length > 1 || (isWholeWord && sides[0].some((term) => /^[tsdm]$/.test(term.join('*'))))
  );
}

/** Returns the pair tokens of which a whole-word match of `clause` needs one, or null for no such need. */
function listPairTokens({
  sides: [firstTerms, secondTerms],
  maxDistance,
}: Clause): string[] | null {
  if (!secondTerms || maxDistance > 1) return null;
  const tokens = firstTerms.flatMap((first) =>
    // A term with a wildcard is no common word once its segments are joined by one.
    secondTerms.map((second) => getPairToken(first.join('*'), second.join('*'))),
  );
  return tokens.every((token) => token !== null) ? tokens : null;
}

/** Returns null if the case lacks a token that the query needs, so that nothing can match. */
export async function planSearch(
  sql: SqlReader,
  caseId: string,
  { clauses, isWholeWord, role }: ParsedQuery,
): Promise<SearchPlan | null> {
  const requirements: TokenRequirement[] = [];
  const conditions: ChunkCondition[] = [];
  for (const terms of uniqBy(
    clauses.flatMap(({ sides }) => sides),
    (side) => JSON.stringify(side),
  )) {
    const termPlans = (
      await Promise.all(terms.map((term) => planTerm(sql, caseId, term, isWholeWord)))
    ).filter((termPlan) => termPlan !== null);
    if (termPlans.length === 0) return null;
    if (termPlans.every(({ groups }) => groups.length > 0)) {
      requirements.push(termPlans.map(({ groups }) => groups));
    }
    if (!termPlans.every(({ isImplied }) => isImplied)) {
      conditions.push(termPlans.map(({ anchor }) => trimToRareCharacter(anchor)));
    }
  }
  if (role) requirements.push([[[getRoleToken(role)]]]);
  for (const pairTokens of isWholeWord ? clauses.map(listPairTokens) : []) {
    if (pairTokens) requirements.push([[pairTokens]]);
  }
  const [firstClause] = clauses as [Clause];
  // A passage lies within one chunk's own text.
  const followingCount = clauses.length > 1 ? 0 : getFollowingCount(firstClause);
  // The `sides` of a proximity clause match in either order, so each can start in a following chunk.
  const lookaheadCount = firstClause.sides.length > 1 ? followingCount : 0;
  const narrowingClause = clauses.find(
    (clause) => isSeldomMatched(clause, isWholeWord) && getFollowingCount(clause) === 0,
  );
  return { requirements, conditions, followingCount, lookaheadCount, narrowingClause };
}
