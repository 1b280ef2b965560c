import type { ChunkLine } from '@/data/core/searchChunks';
import type { TextSpan } from '@/data/core/transcriptText';
import type { LineRange } from '@/data/ranges/lineRange';
import {
  compareStarts,
  countSpaces,
  findLineIndex,
  findMatches,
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
  /** Set if the passage lacks `missingWord` of the typed query, and so was found by `query`. */
  partial?: { query: string; missingWord: string; isCapped: boolean };
}

function toLineRange(first: ChunkLine, last: ChunkLine): LineRange {
  return {
    start: { page: first.page, line: first.line },
    end: { page: last.page, line: last.line },
  };
}

function getRangeOfSpan(lines: readonly ChunkLine[], span: TextSpan): LineRange {
  const getLine = (offset: number): ChunkLine => lines[findLineIndex(lines, offset)] as ChunkLine;
  return toLineRange(getLine(span.startOffset), getLine(span.endOffset - 1));
}

function findLineHits(
  transcriptId: string,
  source: SearchText,
  ownLength: number,
  query: ParsedQuery,
  bounds: TextSpan,
): SearchHit[] {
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

/** Returns the `passages` in which one of `matches` starts. Both are in order. */
function selectPassages(passages: readonly TextSpan[], matches: readonly TextSpan[]): TextSpan[] {
  const selectedPassages: TextSpan[] = [];
  for (let index = 0, matchIndex = 0; index < passages.length && matchIndex < matches.length;) {
    const passage = passages[index] as TextSpan;
    const offset = (matches[matchIndex] as TextSpan).startOffset;
    if (offset < passage.startOffset) {
      matchIndex += 1;
      continue;
    }
    if (offset < passage.endOffset) selectedPassages.push(passage);
    index += 1;
  }
  return selectedPassages;
}

function findPassageHits(
  transcriptId: string,
  source: SearchText,
  ownLength: number,
  query: ParsedQuery,
): SearchHit[] {
  const hits: SearchHit[] = [];
  const bounds = { startOffset: 0, endOffset: ownLength };
  let passages = source.getPassages();
  for (let index = 0; index < query.clauses.length && passages.length > 0; index += 1) {
    passages = selectPassages(
      passages,
      findMatches(source, query.clauses[index] as Clause, query, bounds),
    );
  }
  for (let index = 0; index < passages.length; index += 1) {
    const passage = passages[index] as TextSpan;
    // A phrase or a distance that starts in the passage can end outside it.
    const matchesOfClauses = query.clauses.map((clause) =>
      findMatches(source, clause, query, passage),
    );
    if (matchesOfClauses.some((matches) => matches.length === 0)) continue;
    const closestSpan = findClosestSpan(source.text, matchesOfClauses);
    hits.push({
      transcriptId,
      range: getRangeOfSpan(source.getLines(), closestSpan),
      query,
      passage: {
        range: getRangeOfSpan(source.getLines(), passage),
        wordCount: closestSpan.wordCount,
      },
    });
  }
  return hits;
}

/**
 * Returns the hits that start in the first `ownLength` characters of `source`, in order. For a query
 * of one clause, `bounds` is a part of the text that is known to hold all its matches.
 */
export function findHits(
  transcriptId: string,
  source: SearchText,
  ownLength: number,
  query: ParsedQuery,
  bounds: TextSpan = { startOffset: 0, endOffset: source.text.length },
): SearchHit[] {
  return query.clauses.length > 1
    ? findPassageHits(transcriptId, source, ownLength, query)
    : findLineHits(transcriptId, source, ownLength, query, bounds);
}
