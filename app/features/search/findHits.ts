import { compareLinePositions, type LinePosition, type LineRange } from '../../data/core/lineRange';
import { decodeLineMap, type ChunkLine, type SearchChunk } from '../../data/core/searchChunks';
import { isTokenCharacter } from '../../data/core/searchText';
import { findSpeakerMark } from '../../data/core/speakers';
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

/** The text of consecutive chunks without their repeated lines. */
interface Passage {
  text: string;
  lines: ChunkLine[];
}

/** One place where a term appears, with the lines that it covers. */
interface Occurrence {
  startOffset: number;
  endOffset: number;
  lines: ChunkLine[];
}

function joinChunks(firstChunk: SearchChunk, followingChunks: readonly SearchChunk[]): Passage {
  let { text, ownLength: baseOffset } = firstChunk;
  let lines = decodeLineMap(firstChunk.lineMap, 0);
  for (const chunk of followingChunks) {
    text = text.slice(0, baseOffset) + chunk.text;
    lines = [
      ...lines.filter((line) => line.startOffset < baseOffset),
      ...decodeLineMap(chunk.lineMap, baseOffset),
    ];
    baseOffset += chunk.ownLength;
  }
  return { text, lines };
}

function isInsideToken(text: string, offset: number): boolean {
  return isTokenCharacter(text, offset - 1) && isTokenCharacter(text, offset);
}

/** Returns whether `role` spoke all of the occurrence. Nobody speaks the mark `THE WITNESS:`. */
function isSpokenBy(role: ParsedQuery['role'], text: string, occurrence: Occurrence): boolean {
  if (occurrence.lines.some((line) => line.role !== role)) return false;
  const { startOffset, endOffset } = occurrence.lines[0] as ChunkLine;
  const mark = findSpeakerMark(text.slice(startOffset, endOffset).toUpperCase());
  return occurrence.endOffset > startOffset + (mark?.endOffset ?? 0);
}

function findOccurrences({ text, lines }: Passage, term: string, query: ParsedQuery): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let firstIndex = 0;
  for (let offset = text.indexOf(term); offset >= 0; offset = text.indexOf(term, offset + 1)) {
    const endOffset = offset + term.length;
    if (query.isWholeWord && (isInsideToken(text, offset) || isInsideToken(text, endOffset))) {
      continue;
    }
    while ((lines[firstIndex] as ChunkLine).endOffset <= offset) firstIndex += 1;
    let lastIndex = firstIndex;
    while ((lines[lastIndex] as ChunkLine).endOffset < endOffset) lastIndex += 1;
    const coveredLines = lines.slice(firstIndex, lastIndex + 1);
    const occurrence = { startOffset: offset, endOffset, lines: coveredLines };
    if (!query.role || isSpokenBy(query.role, text, occurrence)) occurrences.push(occurrence);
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

/** A match is the occurrence that starts it, then any occurrences of the other term near it. */
type Match = [Occurrence, ...Occurrence[]];

function findMatches(passage: Passage, query: ParsedQuery, maxStartOffset: number): Match[] {
  const [firstOccurrences = [], secondOccurrences] = query.terms.map((term) =>
    findOccurrences(passage, term, query),
  );
  const isOwn = ({ startOffset }: Occurrence): boolean => startOffset < maxStartOffset;
  if (!secondOccurrences) return firstOccurrences.filter(isOwn).map((occurrence) => [occurrence]);

  const findPairs = (leaders: Occurrence[], followers: Occurrence[]): Match[] =>
    leaders.filter(isOwn).flatMap((leader): Match[] => {
      const limit = findEndOfWords(passage.text, leader.endOffset, query.maxDistance);
      const nearbyFollowers = followers.filter(
        ({ startOffset }) => startOffset >= leader.endOffset && startOffset < limit,
      );
      return nearbyFollowers.length > 0 ? [[leader, ...nearbyFollowers]] : [];
    });
  return [
    ...findPairs(firstOccurrences, secondOccurrences),
    ...findPairs(secondOccurrences, firstOccurrences),
  ].sort(([first], [second]) => first.startOffset - second.startOffset);
}

function addOccurrence(hit: SearchHit, occurrence: Occurrence): void {
  for (const { page, line, startOffset, endOffset } of occurrence.lines) {
    const position = { page, line };
    if (compareLinePositions(position, hit.range.end) > 0) hit.range.end = position;
    hit.spans.push({
      page,
      line,
      startOffset: Math.max(occurrence.startOffset, startOffset) - startOffset,
      endOffset: Math.min(occurrence.endOffset, endOffset) - startOffset,
    });
  }
}

/**
 * Returns the hits that start in `chunk`, in order. `followingChunks` supplies the text for matches
 * that are longer than the chunk's overlap.
 */
export function findHits(
  transcriptId: string,
  chunk: SearchChunk,
  followingChunks: readonly SearchChunk[],
  query: ParsedQuery,
): SearchHit[] {
  const hits: SearchHit[] = [];
  let hit: SearchHit | undefined;
  for (const match of findMatches(joinChunks(chunk, followingChunks), query, chunk.ownLength)) {
    const { page, line } = match[0].lines[0] as ChunkLine;
    if (hit?.range.start.line !== line || hit.range.start.page !== page) {
      hit = { transcriptId, range: { start: { page, line }, end: { page, line } }, spans: [] };
      hits.push(hit);
    }
    for (const occurrence of match) addOccurrence(hit, occurrence);
  }
  return hits;
}
