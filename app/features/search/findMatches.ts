import { sumBy } from 'es-toolkit';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import type { ChunkLine } from '@/data/core/searchChunks';
import { foldLine, isInsideWord, unfoldSpans } from '@/data/core/searchText';
import { findSpeakerMark, type SpeakerRole } from '@/data/exchanges/speakers';
import type { TextSpan } from '@/data/core/transcriptText';
import { listTerms, type Clause, type ParsedQuery, type Term } from './parseQuery';

/** Folded text to match against. */
export interface SearchText {
  text: string;
  /** Returns the lines of `text`. A chunk decodes them on the first call. */
  getLines: () => readonly ChunkLine[];
  getPassages: () => readonly TextSpan[];
}

type MatchOptions = Pick<ParsedQuery, 'isWholeWord' | 'role'>;

// The loops in this file use an index: without a JIT, an iterator doubles their time.

/** Returns the index of the line that holds `offset`. */
export function findLineIndex(lines: readonly ChunkLine[], offset: number): number {
  return findFirstIndex(lines.length, (index) => (lines[index] as ChunkLine).endOffset > offset);
}

/** Returns whether `role` spoke all of `span`. A speaker's mark is not speech. */
function isSpokenBy(role: SpeakerRole, { text, getLines }: SearchText, span: TextSpan): boolean {
  const lines = getLines();
  const firstIndex = findLineIndex(lines, span.startOffset);
  for (let index = firstIndex; (lines[index]?.startOffset ?? Infinity) < span.endOffset; index++) {
    const line = lines[index] as ChunkLine;
    if (line.role !== role && line.endOffset > line.startOffset) return false;
  }
  const { startsTurn, startOffset, endOffset } = lines[firstIndex] as ChunkLine;
  if (!startsTurn) return true;
  // Folding loses the gap that tells the mark `A` from the article. A turn has no mark only if it
  // resumes after a note, which the first answer to a question cannot do.
  if (
    role === 'answer' &&
    text.startsWith('a ', startOffset) &&
    span.endOffset <= startOffset + 1
  ) {
    return (
      lines.slice(0, firstIndex).findLast((line) => line.role !== 'other')?.role !== 'question'
    );
  }
  const mark = findSpeakerMark(text.slice(startOffset, endOffset).toUpperCase());
  // Folding loses letter case, so `Mr. Roe told me:` also parses as a mark here. It is not one
  // unless its role equals the role of the line.
  return span.endOffset > startOffset + (mark?.role === role ? mark.endOffset : 0);
}

/** A word with a wildcard matches from its first letter: `pet!` does not find `compete`. */
export function startsWithWildcardWord(term: Term): boolean {
  return term.length > 1 && !term[0]?.includes(' ');
}

/** Returns the end of `term`, whose first segment ends at `offset`, or -1 if the rest differs. */
function matchWildcards(text: string, term: Term, offset: number): number {
  let endOffset = offset;
  for (let index = 1; index < term.length; index += 1) {
    const segment = term[index] as string;
    while (isInsideWord(text, endOffset)) endOffset += 1;
    if (!text.startsWith(segment, endOffset)) return -1;
    endOffset += segment.length;
  }
  return endOffset;
}

/** Returns the occurrences of any of `terms` that lie within `bounds`, in order of their start. */
function findOccurrences(
  source: SearchText,
  terms: readonly Term[],
  { isWholeWord, role }: MatchOptions,
  bounds: TextSpan,
): TextSpan[] {
  const { text } = source;
  // indexOf has no end parameter, and would read on to the end of the text for each passage.
  const boundedText = bounds.endOffset < text.length ? text.slice(0, bounds.endOffset) : text;
  const occurrences: TextSpan[] = [];
  for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
    const term = terms[termIndex] as Term;
    const segment = term[0] as string;
    let startOffset = boundedText.indexOf(segment, bounds.startOffset);
    const isAnchored = startOffset >= 0 && (isWholeWord || startsWithWildcardWord(term));
    for (; startOffset >= 0; startOffset = boundedText.indexOf(segment, startOffset + 1)) {
      if (isAnchored && text[startOffset - 1] !== ' ' && isInsideWord(text, startOffset)) continue;
      let endOffset = startOffset + segment.length;
      if (term.length > 1) endOffset = matchWildcards(boundedText, term, endOffset);
      if (endOffset < 0) continue;
      if (isWholeWord && text[endOffset] !== ' ' && isInsideWord(text, endOffset)) continue;
      const occurrence = { startOffset, endOffset };
      if (!role || isSpokenBy(role, source, occurrence)) occurrences.push(occurrence);
    }
  }
  return terms.length > 1 ? occurrences.sort(compareStarts) : occurrences;
}

export function compareStarts(first: TextSpan, second: TextSpan): number {
  return first.startOffset - second.startOffset;
}

/** Returns the offset of the space that ends the `wordCount`-th word after the one at `offset`. */
export function findEndOfWords(text: string, offset: number, wordCount: number): number {
  let spaceOffset = offset - 1;
  for (let index = 0; index <= wordCount; index += 1) {
    spaceOffset = text.indexOf(' ', spaceOffset + 1);
    if (spaceOffset < 0) return text.length;
  }
  return spaceOffset;
}

export function countSpaces(text: string, startOffset: number, endOffset: number): number {
  let count = 0;
  let offset = text.indexOf(' ', startOffset);
  for (; offset >= 0 && offset < endOffset; offset = text.indexOf(' ', offset + 1)) count += 1;
  return count;
}

/**
 * Extends each of `earlierSpans` that starts before `maxStartOffset` over the `laterSpans` that
 * start within `maxDistance` words after it, and drops it if there are none.
 */
function findPairs(
  text: string,
  earlierSpans: readonly TextSpan[],
  laterSpans: readonly TextSpan[],
  maxDistance: number,
  maxStartOffset: number,
): TextSpan[] {
  const matches: TextSpan[] = [];
  // The window of `laterSpans` moves along with `earlierSpans`, so each word is counted only twice.
  let firstIndex = 0;
  let endIndex = 0;
  let windowStartOffset = 0;
  let windowEndOffset = -1;
  let maxLength = 0;
  const laterCount = laterSpans.length;
  const lastLaterOffset = (laterSpans[laterCount - 1] as TextSpan).startOffset;
  for (let index = 0; index < earlierSpans.length; index += 1) {
    const { startOffset, endOffset } = earlierSpans[index] as TextSpan;
    if (startOffset >= maxStartOffset) break;
    if (endOffset > lastLaterOffset) continue;
    // A shorter alternative can end before the one that precedes it.
    if (endOffset < windowStartOffset) [firstIndex, endIndex, windowEndOffset] = [0, 0, -1];
    if (endOffset > windowEndOffset) {
      windowEndOffset = findEndOfWords(text, endOffset, maxDistance);
    } else {
      const stepCount = countSpaces(text, windowStartOffset, endOffset);
      windowEndOffset = findEndOfWords(text, windowEndOffset, stepCount);
    }
    windowStartOffset = endOffset;
    while ((laterSpans[firstIndex] as TextSpan).startOffset < endOffset) firstIndex += 1;
    if ((laterSpans[firstIndex] as TextSpan).startOffset >= windowEndOffset) continue;
    if (endIndex < firstIndex) endIndex = firstIndex;
    for (; endIndex < laterCount; endIndex += 1) {
      const span = laterSpans[endIndex] as TextSpan;
      if (span.startOffset >= windowEndOffset) break;
      if (span.endOffset - span.startOffset > maxLength) {
        maxLength = span.endOffset - span.startOffset;
      }
    }
    let matchEndOffset = 0;
    for (let laterIndex = endIndex - 1; laterIndex >= firstIndex; laterIndex -= 1) {
      const span = laterSpans[laterIndex] as TextSpan;
      if (span.startOffset + maxLength <= matchEndOffset) break;
      if (span.endOffset > matchEndOffset) matchEndOffset = span.endOffset;
    }
    matches.push({ startOffset, endOffset: matchEndOffset });
  }
  return matches;
}

/** Returns the most spaces that a match of a clause can hold. */
export function countMaxGaps({ sides, maxDistance }: Clause): number {
  const countGaps = (term: Term): number => term.join('').split(' ').length - 1;
  return sumBy(sides, (terms) => Math.max(...terms.map(countGaps))) + maxDistance;
}

/**
 * Returns the matches of `clause` that lie within `bounds` and start before `maxStartOffset`, in
 * order of their start. This function alone decides what matches.
 */
export function findMatches(
  source: SearchText,
  clause: Clause,
  options: MatchOptions,
  bounds: TextSpan,
  maxStartOffset = bounds.endOffset,
): TextSpan[] {
  const { sides, maxDistance } = clause;
  const firstSpans = findOccurrences(source, sides[0], options, bounds);
  if (!sides[1] || firstSpans.length === 0) {
    for (let index = firstSpans.length - 1; index >= 0; index -= 1) {
      if ((firstSpans[index] as TextSpan).startOffset < maxStartOffset) break;
      firstSpans.pop();
    }
    return firstSpans;
  }
  const secondSpans = findOccurrences(source, sides[1], options, bounds);
  if (secondSpans.length === 0) return secondSpans;
  const { text } = source;
  const forwardMatches = findPairs(text, firstSpans, secondSpans, maxDistance, maxStartOffset);
  const backwardMatches = findPairs(text, secondSpans, firstSpans, maxDistance, maxStartOffset);
  if (backwardMatches.length === 0) return forwardMatches;
  return forwardMatches.concat(backwardMatches).sort(compareStarts);
}

/** Folds printed lines that are not in the index. */
export function foldLines(
  printedLines: readonly (Omit<ChunkLine, keyof TextSpan> & { text: string })[],
): SearchText {
  let text = '';
  const lines = printedLines.map(
    ({ page, line, role, startsPassage, startsTurn, text: lineText }) => {
      const startOffset = text.length;
      text += foldLine(lineText);
      return { page, line, role, startsPassage, startsTurn, startOffset, endOffset: text.length };
    },
  );
  const getPassages = (): TextSpan[] =>
    lines
      .filter(({ startsPassage }) => startsPassage)
      .map(({ startOffset }, index, firstLines) => ({
        startOffset,
        endOffset: firstLines[index + 1]?.startOffset ?? text.length,
      }));
  return { text, getLines: () => lines, getPassages };
}

/**
 * Returns the characters to mark in each of `printedTexts`, which are the lines of `source`: every
 * occurrence of a term, in order and without overlap.
 */
export function findMarkedSpans(
  source: SearchText,
  printedTexts: readonly string[],
  query: ParsedQuery,
): TextSpan[][] {
  const bounds = { startOffset: 0, endOffset: source.text.length };
  const spans: TextSpan[] = [];
  for (const span of findOccurrences(source, listTerms(query.clauses), query, bounds)) {
    const previous = spans.at(-1);
    if (previous && span.startOffset <= previous.endOffset) {
      previous.endOffset = Math.max(previous.endOffset, span.endOffset);
    } else {
      spans.push(span);
    }
  }
  return source.getLines().map(({ startOffset, endOffset }, index) =>
    unfoldSpans(
      printedTexts[index] ?? '',
      spans
        .filter(
          (span) => Math.max(span.startOffset, startOffset) < Math.min(span.endOffset, endOffset),
        )
        .map((span) => ({
          startOffset: Math.max(0, span.startOffset - startOffset),
          endOffset: span.endOffset - startOffset,
        })),
    ),
  );
}
