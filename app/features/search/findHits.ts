import type { ChunkLine } from '@/data/core/searchChunks';
import type { TextSpan } from '@/data/core/transcriptText';
import type { LineRange } from '@/data/ranges/lineRange';
import {
  compareStarts,
  countSpaces,
  findLineIndex,
  findMatches,
  findMatchesOfClauses,
  type SearchText,
} from './findMatches';
import type { Clause, ParsedQuery } from './parseQuery';

/** The matches that start on one line. For several clauses, their closest matches in one passage. */
export interface SearchHit {
  transcriptId: string;
  range: LineRange;
  /** Shared by all hits of a search. `loadHitContexts` marks its terms. */
  query: ParsedQuery;
  /** Set if `query` has several clauses. */
  passage?: {
    range: LineRange;
    /** The number of words from the first of the closest matches to the last. */
    wordCount: number;
  };
}

function toLineRange(first: ChunkLine, last: ChunkLine): LineRange {
  return {
    start: { page: first.page, line: first.line },
    end: { page: last.page, line: last.line },
  };
}

function findLineHits(
  transcriptId: string,
  source: SearchText,
  ownLength: number,
  query: ParsedQuery,
): SearchHit[] {
  const bounds = { startOffset: 0, endOffset: source.text.length };
  const matches = findMatches(source, query.clauses[0] as Clause, query, bounds, ownLength);
  const hits: SearchHit[] = [];
  if (matches.length === 0) return hits;

  const lines = source.getLines();
  for (let matchIndex = 0, firstIndex = 0; matchIndex < matches.length; firstIndex += 1) {
    const firstLine = lines[firstIndex] as ChunkLine;
    let endOffset = 0;
    for (; (matches[matchIndex]?.startOffset ?? Infinity) < firstLine.endOffset; matchIndex += 1) {
      const match = matches[matchIndex] as TextSpan;
      if (match.endOffset > endOffset) endOffset = match.endOffset;
    }
    if (endOffset === 0) continue;
    let lastIndex = firstIndex;
    while ((lines[lastIndex] as ChunkLine).endOffset < endOffset) lastIndex += 1;
    hits.push({
      transcriptId,
      range: toLineRange(firstLine, lines[lastIndex] as ChunkLine),
      query,
    });
  }
  return hits;
}

/** Returns the first of the spans with the fewest words that hold a match of every clause. */
function findClosestSpan(
  text: string,
  matchesOfClauses: readonly TextSpan[][],
): TextSpan & { wordCount: number } {
  let closestSpan = { startOffset: 0, endOffset: 0, wordCount: Infinity };
  const nextIndexes = matchesOfClauses.map(() => 0);
  for (const { startOffset } of matchesOfClauses.flat().sort(compareStarts)) {
    let endOffset = 0;
    for (let clauseIndex = 0; clauseIndex < matchesOfClauses.length; clauseIndex += 1) {
      const matches = matchesOfClauses[clauseIndex] as TextSpan[];
      let index = nextIndexes[clauseIndex] as number;
      while ((matches[index]?.startOffset ?? Infinity) < startOffset) index += 1;
      const match = matches[index];
      if (!match) return closestSpan;
      nextIndexes[clauseIndex] = index;
      endOffset = Math.max(endOffset, match.endOffset);
    }
    const wordCount = countSpaces(text, startOffset, endOffset) + 1;
    if (wordCount < closestSpan.wordCount) closestSpan = { startOffset, endOffset, wordCount };
  }
  return closestSpan;
}

function findPassageHits(
  transcriptId: string,
  source: SearchText,
  ownLength: number,
  query: ParsedQuery,
): SearchHit[] {
  const lines = source.getLines();
  const hits: SearchHit[] = [];
  // Only the passages in which the first clause starts are tested.
  const ownBounds = { startOffset: 0, endOffset: ownLength };
  const firstMatches = findMatches(source, query.clauses[0] as Clause, query, ownBounds);
  let matchIndex = 0;
  let endIndex = 0;
  while (matchIndex < firstMatches.length) {
    const firstLine = lines[endIndex] as ChunkLine;
    do endIndex += 1;
    while (lines[endIndex]?.startsPassage === false);
    const lastLine = lines[endIndex - 1] as ChunkLine;
    const previousMatchIndex = matchIndex;
    while ((firstMatches[matchIndex]?.startOffset ?? Infinity) < lastLine.endOffset)
      matchIndex += 1;
    if (matchIndex === previousMatchIndex) continue;
    const bounds = { startOffset: firstLine.startOffset, endOffset: lastLine.endOffset };
    const matchesOfClauses = findMatchesOfClauses(source, query, bounds);
    if (!matchesOfClauses) continue;
    const { startOffset, endOffset, wordCount } = findClosestSpan(source.text, matchesOfClauses);
    const getLine = (offset: number): ChunkLine => lines[findLineIndex(lines, offset)] as ChunkLine;
    hits.push({
      transcriptId,
      range: toLineRange(getLine(startOffset), getLine(endOffset - 1)),
      query,
      passage: { range: toLineRange(firstLine, lastLine), wordCount },
    });
  }
  return hits;
}

/** Returns the hits that start in the first `ownLength` characters of `source`, in order. */
export function findHits(
  transcriptId: string,
  source: SearchText,
  ownLength: number,
  query: ParsedQuery,
): SearchHit[] {
  return (query.clauses.length > 1 ? findPassageHits : findLineHits)(
    transcriptId,
    source,
    ownLength,
    query,
  );
}
