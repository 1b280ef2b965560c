import { compareLinePositions, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { decodeLineMap, type ChunkLine, type SearchChunk } from '@/data/core/searchChunks';
import { findMatches, type Match, type Occurrence } from './findMatches';
import type { ParsedQuery } from './parseQuery';

/** Matched characters of one line, as offsets into the line's folded text. */
interface FoldedSpan extends LinePosition {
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

function addOccurrence(
  hit: SearchHit,
  occurrence: Occurrence,
  lines: readonly ChunkLine[],
  firstIndex: number,
): void {
  for (let index = firstIndex; index < lines.length; index += 1) {
    const { page, line, startOffset, endOffset } = lines[index] as ChunkLine;
    if (startOffset >= occurrence.endOffset) return;
    if (endOffset <= occurrence.startOffset) continue;
    const span = {
      page,
      line,
      startOffset: Math.max(occurrence.startOffset, startOffset) - startOffset,
      endOffset: Math.min(occurrence.endOffset, endOffset) - startOffset,
    };
    hit.spans.push(span);
    if (compareLinePositions(span, hit.range.end) > 0) hit.range.end = { page, line };
  }
}

function listOccurrences(matches: readonly Match[]): readonly Occurrence[] {
  if (!matches[0]?.nearbyOccurrences) return matches;
  return [...new Set([...matches, ...matches.flatMap((match) => match.nearbyOccurrences ?? [])])];
}

/** Returns the hits that start in a chunk's own text, in order. */
export function findHits(
  transcriptId: string,
  chunk: SearchChunk,
  query: ParsedQuery,
): SearchHit[] {
  const matches = findMatches(chunk, query);
  if (matches.length === 0) return [];
  const fromOffset = (matches[0] as Match).startOffset;
  const toOffset =
    query.terms.length === 1 ? (matches[matches.length - 1] as Match).endOffset : chunk.text.length;
  const lines = decodeLineMap(chunk.lineMap, fromOffset, toOffset);

  const hits: SearchHit[] = [];
  let lineIndex = 0;
  let matchIndex = 0;
  while (matchIndex < matches.length) {
    const { page, line, endOffset } = lines[lineIndex] as ChunkLine;
    const firstMatchIndex = matchIndex;
    while ((matches[matchIndex]?.startOffset ?? Infinity) < endOffset) matchIndex += 1;
    if (matchIndex > firstMatchIndex) {
      const position = { page, line };
      const hit = { transcriptId, range: { start: position, end: position }, spans: [] };
      for (const occurrence of listOccurrences(matches.slice(firstMatchIndex, matchIndex))) {
        addOccurrence(hit, occurrence, lines, lineIndex);
      }
      hits.push(hit);
    }
    lineIndex += 1;
  }
  return hits;
}
