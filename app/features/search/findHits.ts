import { compareLinePositions, type LinePosition, type LineRange } from '../../data/core/lineRange';
import { decodeLineMap, type ChunkLine, type SearchChunk } from '../../data/core/searchChunks';
import { isTokenCharacter } from '../../data/core/searchText';
import { findSpeakerMark, type SpeakerRole } from '../../data/core/speakers';
import type { ParsedQuery } from './parseQuery';

/** Matched characters of one line, as offsets into the line's folded text. */
export interface FoldedSpan extends LinePosition {
  startOffset: number;
  endOffset: number;
}

/** All the matches that start on one line. */
export interface SearchHit {
  transcriptId: string;
  range: LineRange;
  /** In no particular order; they can overlap. */
  spans: FoldedSpan[];
}

/** One appearance of a term, with the lines that it covers. */
interface Occurrence {
  startOffset: number;
  endOffset: number;
  lines: ChunkLine[];
}

function isInsideToken(text: string, offset: number): boolean {
  return isTokenCharacter(text, offset - 1) && isTokenCharacter(text, offset);
}

/** Returns whether `role` spoke all of the occurrence. Nobody speaks the mark `THE WITNESS:`. */
function isSpokenBy(role: SpeakerRole, text: string, occurrence: Occurrence): boolean {
  if (occurrence.lines.some((line) => line.role !== role)) return false;
  const { startOffset, endOffset } = occurrence.lines[0] as ChunkLine;
  const mark = findSpeakerMark(text.slice(startOffset, endOffset).toUpperCase());
  return occurrence.endOffset > startOffset + (mark?.endOffset ?? 0);
}

function findOccurrences(chunk: SearchChunk, term: string, query: ParsedQuery): Occurrence[] {
  const { text } = chunk;
  const offsets: number[] = [];
  for (let offset = text.indexOf(term); offset >= 0; offset = text.indexOf(term, offset + 1)) {
    const splitsWord =
      query.isWholeWord &&
      (isInsideToken(text, offset) || isInsideToken(text, offset + term.length));
    if (!splitsWord) offsets.push(offset);
  }
  if (offsets.length === 0) return [];

  const lastEndOffset = (offsets[offsets.length - 1] as number) + term.length;
  const lines = decodeLineMap(chunk.lineMap, offsets[0] as number, lastEndOffset);
  let firstIndex = 0;
  const occurrences = offsets.map((startOffset) => {
    const endOffset = startOffset + term.length;
    while ((lines[firstIndex] as ChunkLine).endOffset <= startOffset) firstIndex += 1;
    let lastIndex = firstIndex;
    while ((lines[lastIndex] as ChunkLine).endOffset < endOffset) lastIndex += 1;
    return { startOffset, endOffset, lines: lines.slice(firstIndex, lastIndex + 1) };
  });
  const { role } = query;
  return role ? occurrences.filter((item) => isSpokenBy(role, text, item)) : occurrences;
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

/** A match is the occurrence that starts it, then any occurrences of the other term near it. */
type Match = [Occurrence, ...Occurrence[]];

function findMatches(chunk: SearchChunk, query: ParsedQuery): Match[] {
  const firstOccurrences = findOccurrences(chunk, query.terms[0], query);
  const secondTerm = query.terms[1];
  if (secondTerm === undefined) return firstOccurrences.map((occurrence) => [occurrence]);

  const secondOccurrences = findOccurrences(chunk, secondTerm, query);
  const findPairs = (leaders: Occurrence[], followers: Occurrence[]): Match[] =>
    leaders.flatMap((leader): Match[] => {
      const laterFollowers = followers.filter((item) => item.startOffset >= leader.endOffset);
      if (laterFollowers.length === 0) return [];
      const limit = findEndOfWords(chunk.text, leader.endOffset, query.maxDistance);
      const nearbyFollowers = laterFollowers.filter((item) => item.startOffset < limit);
      return nearbyFollowers.length > 0 ? [[leader, ...nearbyFollowers]] : [];
    });
  return [
    ...findPairs(firstOccurrences, secondOccurrences),
    ...findPairs(secondOccurrences, firstOccurrences),
  ].sort((first, second) => first[0].startOffset - second[0].startOffset);
}

function addOccurrence(hit: SearchHit, occurrence: Occurrence): void {
  occurrence.lines.forEach(({ page, line, startOffset, endOffset }) => {
    const span = {
      page,
      line,
      startOffset: Math.max(occurrence.startOffset, startOffset) - startOffset,
      endOffset: Math.min(occurrence.endOffset, endOffset) - startOffset,
    };
    hit.spans.push(span);
    if (compareLinePositions(span, hit.range.end) > 0) hit.range.end = { page, line };
  });
}

/** Returns the hits that start in a chunk's own text, in order. */
export function findHits(
  transcriptId: string,
  chunk: SearchChunk,
  query: ParsedQuery,
): SearchHit[] {
  const hits: SearchHit[] = [];
  let hit: SearchHit | undefined;
  findMatches(chunk, query).forEach((match) => {
    if (match[0].startOffset >= chunk.ownLength) return;
    const { page, line } = match[0].lines[0] as ChunkLine;
    if (hit?.range.start.line !== line || hit.range.start.page !== page) {
      hit = { transcriptId, range: { start: { page, line }, end: { page, line } }, spans: [] };
      hits.push(hit);
    }
    for (const occurrence of match) addOccurrence(hit, occurrence);
  });
  return hits;
}
