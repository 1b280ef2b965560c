import { decodeLineMap, type SearchChunk } from '@/data/core/searchChunks';
import { isInsideWord } from '@/data/core/searchText';
import { findSpeakerMark, type SpeakerRole } from '@/data/core/speakers';
import type { ParsedQuery } from './parseQuery';

/** One appearance of a term, as offsets into a chunk's text. */
export interface Occurrence {
  startOffset: number;
  endOffset: number;
}

export interface Match extends Occurrence {
  /** In a proximity query, the occurrences of the other term that follow within the distance. */
  nearbyOccurrences?: Occurrence[];
}

/** Returns whether `role` spoke all of the occurrence. A speaker's mark is not speech. */
function isSpokenBy(role: SpeakerRole, chunk: SearchChunk, occurrence: Occurrence): boolean {
  const lines = decodeLineMap(chunk.lineMap, occurrence.startOffset, occurrence.endOffset);
  if (!lines[0] || lines.some((line) => line.role !== role)) return false;
  const { startOffset, endOffset } = lines[0];
  const mark = findSpeakerMark(chunk.text.slice(startOffset, endOffset).toUpperCase());
  // Folding loses letter case, so `Mr. Roe told me:` also parses as a mark here. It is not one
  // unless its role equals the role of the line.
  return occurrence.endOffset > startOffset + (mark?.role === role ? mark.endOffset : 0);
}

function findOccurrences(
  chunk: SearchChunk,
  term: string,
  { isWholeWord, role }: ParsedQuery,
  maxStartOffset: number,
): Occurrence[] {
  const { text } = chunk;
  const occurrences: Occurrence[] = [];
  let startOffset = text.indexOf(term);
  while (startOffset >= 0 && startOffset < maxStartOffset) {
    const occurrence = { startOffset, endOffset: startOffset + term.length };
    const splitsWord =
      isWholeWord && (isInsideWord(text, startOffset) || isInsideWord(text, occurrence.endOffset));
    if (!splitsWord && (!role || isSpokenBy(role, chunk, occurrence))) occurrences.push(occurrence);
    startOffset = text.indexOf(term, startOffset + 1);
  }
  return occurrences;
}

/** Returns the offset at which the `wordCount`-th word after the one at `offset` ends. */
function findEndOfWords(text: string, offset: number, wordCount: number): number {
  let spaceOffset = offset - 1;
  for (let index = 0; index <= wordCount; index += 1) {
    spaceOffset = text.indexOf(' ', spaceOffset + 1);
    if (spaceOffset < 0) return text.length;
  }
  return spaceOffset;
}

/**
 * Pairs each of `firstTermMatches` with the `secondTermMatches` that start within `maxDistance`
 * words after it.
 */
function findPairs(
  { text, ownLength }: SearchChunk,
  firstTermMatches: readonly Occurrence[],
  secondTermMatches: readonly Occurrence[],
  maxDistance: number,
): Match[] {
  const matches: Match[] = [];
  let firstIndex = 0;
  let endIndex = 0;
  for (let index = 0; index < firstTermMatches.length; index += 1) {
    const { startOffset, endOffset } = firstTermMatches[index] as Occurrence;
    while ((secondTermMatches[firstIndex]?.startOffset ?? Infinity) < endOffset) firstIndex += 1;
    if (startOffset >= ownLength || firstIndex === secondTermMatches.length) break;
    const limitOffset = findEndOfWords(text, endOffset, maxDistance);
    while ((secondTermMatches[endIndex]?.startOffset ?? Infinity) < limitOffset) endIndex += 1;
    if (endIndex > firstIndex) {
      const nearbyOccurrences = secondTermMatches.slice(firstIndex, endIndex);
      matches.push({ startOffset, endOffset, nearbyOccurrences });
    }
  }
  return matches;
}

/** Returns the matches that start in a chunk's own text, in order. */
export function findMatches(chunk: SearchChunk, query: ParsedQuery): Match[] {
  const { terms, maxDistance } = query;
  if (terms.length === 1) return findOccurrences(chunk, terms[0], query, chunk.ownLength);

  const firstOccurrences = findOccurrences(chunk, terms[0], query, chunk.text.length);
  const secondOccurrences = findOccurrences(chunk, terms[1], query, chunk.text.length);
  return findPairs(chunk, firstOccurrences, secondOccurrences, maxDistance)
    .concat(findPairs(chunk, secondOccurrences, firstOccurrences, maxDistance))
    .sort((first, second) => first.startOffset - second.startOffset);
}
