import { UserFacingError } from '@/data/core/errors';
import { foldText } from '@/data/core/searchText';
import type { SpeakerRole } from '@/data/core/speakers';
import { t } from '@/i18n';

const MAX_QUERY_LENGTH = 1000;
/** Under CHUNK_WORD_COUNT, so that two short terms lie in one chunk or in two consecutive ones. */
const MAX_WORD_DISTANCE = 100;

// `/10` as in Westlaw, or `w/10` as in Lexis. It is an operator only between two terms.
const PROXIMITY_OPERATOR = /\s+w?\/(\d+)\s+/i;

export interface SearchRequest {
  query: string;
  isWholeWord: boolean;
  /** Restricts the search to questions or to answers; null searches all text. */
  role: Exclude<SpeakerRole, 'other'> | null;
}

export interface ParsedQuery extends Omit<SearchRequest, 'query'> {
  /** Folded text: one phrase, or the two sides of a proximity query. */
  terms: [string] | [string, string];
  /** The later term starts at most this many words after the earlier one ends. 0 for a phrase. */
  maxDistance: number;
}

/** Returns null if the query holds nothing to search for. */
export function parseQuery({ query, isWholeWord, role }: SearchRequest): ParsedQuery | null {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new UserFacingError(
      `Invalid query: length ${query.length} is above ${MAX_QUERY_LENGTH}`,
      t('search.errors.queryTooLong', { maxLength: MAX_QUERY_LENGTH }),
    );
  }
  // iOS cuts a bound string at NUL.
  const parts = query.replaceAll('\0', ' ').trim().split(PROXIMITY_OPERATOR);
  if (parts.length > 3) {
    throw new UserFacingError(
      `Invalid query: ${(parts.length - 1) / 2} proximity operators, expected at most 1`,
      t('search.errors.severalOperators'),
    );
  }
  const [firstTerm, distanceText, secondTerm] = parts.map(foldText);
  if (!firstTerm || !secondTerm) {
    const term = firstTerm || secondTerm;
    return term ? { terms: [term], maxDistance: 0, isWholeWord, role } : null;
  }
  const maxDistance = Number(distanceText);
  if (maxDistance < 1 || maxDistance > MAX_WORD_DISTANCE) {
    throw new UserFacingError(
      `Invalid query: distance ${maxDistance} is outside 1..${MAX_WORD_DISTANCE}`,
      t('search.errors.distanceOutOfRange', { maxDistance: MAX_WORD_DISTANCE }),
    );
  }
  return { terms: [firstTerm, secondTerm], maxDistance, isWholeWord, role };
}
