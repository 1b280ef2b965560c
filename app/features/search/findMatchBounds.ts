import { escapeRegExp, sortBy, sumBy } from 'es-toolkit';
import type { TextSpan } from '@/data/core/transcriptText';
import { countMaxGaps, findEndOfWords } from './findMatches';
import type { Clause, Term } from './parseQuery';

/** About 2,500 words, in which a word that is common enough to slow a search occurs 20 times. */
const SAMPLE_TEXT_COUNT = 16;

function toPatternSource(term: Term, isWholeWord: boolean): string {
  const [start = '', ...rest] = term.map(escapeRegExp);
  // A pattern that begins with its letters, not with a lookbehind, lets the engine skip to them.
  const startTest = isWholeWord && /^[a-z]/.test(start) ? `(?<![a-z]'?${start})` : '';
  const endTest = isWholeWord && /[a-z]$/.test(term.at(-1) as string) ? '(?![a-z])' : '';
  return `${[start + startTest, ...rest].join('[^ ]*')}${endTest}`;
}

/**
 * Returns a pattern for the occurrences of one side that have the other, if any, within the distance.
 * That side is the rarer one in `sample`, since each occurrence costs a look in both directions.
 */
function createPattern(clause: Clause, isWholeWord: boolean, sample: string): RegExp {
  const countInSample = (terms: Term[]): number =>
    sumBy(terms, (term) => sample.split(term[0] as string).length);
  const [rare, common] = sortBy(clause.sides, [countInSample]).map(
    (terms) => `(?:${terms.map((term) => toPatternSource(term, isWholeWord)).join('|')})`,
  );
  if (!common) return new RegExp(rare as string, 'g');
  const gap = `[^ ]*(?: [^ ]*){0,${clause.maxDistance}}`;
  const lookbehind = rare === common ? '' : `|(?<=${common}${gap}${rare})`;
  return new RegExp(`${rare}(?:${gap}${common}${lookbehind})`, 'g');
}

/** Returns the offset at which the `wordCount`-th word before the one at `offset` starts. */
function findStartOfWords(text: string, offset: number, wordCount: number): number {
  let spaceOffset = offset;
  for (let index = 0; index <= wordCount && spaceOffset > 0; index += 1) {
    spaceOffset = text.lastIndexOf(' ', spaceOffset - 1);
  }
  return Math.max(0, spaceOffset);
}

/**
 * Returns, by id, the part of each of `texts` that can hold matches of `clause`, and leaves out
 * the texts that hold none. Where a term is frequent but seldom matches, a pattern finds that out
 * faster than `findMatches`, which still decides what matches.
 */
export function findMatchBounds(
  ids: readonly number[],
  texts: readonly string[],
  clause: Clause,
  isWholeWord: boolean,
): Map<number, TextSpan> {
  const pattern = createPattern(clause, isWholeWord, texts.slice(0, SAMPLE_TEXT_COUNT).join());
  const maxGapCount = countMaxGaps(clause);
  const boundsById = new Map<number, TextSpan>();
  for (let index = 0; index < texts.length; index += 1) {
    const text = texts[index] as string;
    const firstMatch = pattern.exec(text);
    if (!firstMatch) continue;
    let lastOffset = firstMatch.index;
    for (let match: RegExpExecArray | null = firstMatch; match; match = pattern.exec(text)) {
      lastOffset = match.index;
      pattern.lastIndex = lastOffset + 1;
    }
    boundsById.set(ids[index] as number, {
      startOffset: findStartOfWords(text, firstMatch.index, maxGapCount),
      endOffset: findEndOfWords(text, lastOffset, maxGapCount),
    });
  }
  return boundsById;
}
