import { findFirstIndex } from '@/data/core/findFirstIndex';
import {
  changesMeaning,
  compareBracket,
  comparePattern,
  comparePause,
  describeEdges,
  describeEllipsis,
  describeSkippedTurns,
  getClauseAfter,
  getClauseBefore,
  isSpoken,
  type QuotationMatch,
} from './alterations';
import type { Segment, Term } from './parseQuotation';
import type { Word } from './words';

/** A bracket replaces a pronoun, a name or a short phrase. More words need an ellipsis. */
const MAX_REPLACED_WORD_COUNT = 6;

interface SegmentSearch {
  terms: Segment;
  words: readonly Word[];
  /** Each `termIndex:wordIndex` at which a bracket has failed. Retrying them takes exponential time. */
  failedPositions: Set<string>;
}

/** Matches the terms from `termIndex` on with the words from `wordIndex` on, and extends `match`. */
function matchTerms(
  search: SegmentSearch,
  [termIndex, wordIndex]: [number, number],
  match: QuotationMatch,
): QuotationMatch | null {
  const { terms, words } = search;
  const { wordIndexes, alterations } = match;
  let skipStart = wordIndex;
  while (termIndex < terms.length) {
    const term = terms[termIndex] as Term;
    if (term.kind === 'bracket') return matchBracket(search, [termIndex, wordIndex], match);
    const word = words[wordIndex];
    if (!word?.isCited) return null;
    const patternAlteration =
      term.kind === 'pattern' && !word.isMark ? comparePattern(term, word) : null;
    // A brief can write `A.` where the reporter wrote `THE WITNESS:`.
    const isAnswerMark =
      term.kind === 'word' &&
      term.key === 'a' &&
      term.canBeMark &&
      word.startsTurn &&
      word.isMark &&
      word.line.tag.role === 'answer';
    const isEqual =
      term.kind === 'word' && term.key === word.key && (term.canBeMark || !word.isMark);
    if (isEqual || isAnswerMark || patternAlteration) {
      if (skipStart < wordIndex) {
        const followsMark = words[skipStart - 1]?.isMark && !words[skipStart]?.startsTurn;
        if (!followsMark)
          alterations.push(describeSkippedTurns(words.slice(skipStart, wordIndex), word));
      }
      const previousTerm = terms[termIndex - 1];
      if (previousTerm && previousTerm.kind !== 'bracket' && skipStart === wordIndex) {
        alterations.push(...comparePause(previousTerm, words[wordIndex - 1] as Word, word));
      }
      if (patternAlteration) alterations.push(patternAlteration);
      wordIndexes.push(wordIndex);
      termIndex += 1;
      wordIndex += 1;
      skipStart = wordIndex;
    } else if (termIndex > 0 && word.startsTurn && !isSpoken(word)) {
      do wordIndex += 1;
      while (words[wordIndex] && !words[wordIndex]?.startsTurn);
    } else if (termIndex > 0 && word.isMark) {
      wordIndex += 1;
    } else {
      return null;
    }
  }
  return match;
}

function matchBracket(
  search: SegmentSearch,
  [termIndex, wordIndex]: [number, number],
  { wordIndexes, alterations }: QuotationMatch,
): QuotationMatch | null {
  const { terms, words, failedPositions } = search;
  const position = `${termIndex}:${wordIndex}`;
  if (failedPositions.has(position)) return null;
  const term = terms[termIndex] as Term & { kind: 'bracket' };
  // At an edge, nothing shows how many words a bracket replaces: assume as many as it holds.
  const edgeCount = Math.max(1, term.keys.length);
  const isLeading = wordIndexes.length === 0;
  const isTrailing = terms.slice(termIndex).every(({ kind }) => kind === 'bracket');
  const maxCount = isLeading || isTrailing ? 0 : MAX_REPLACED_WORD_COUNT;
  // The first of adjacent brackets takes all the words that they replace.
  const followsBracket = terms[termIndex - 1]?.kind === 'bracket';
  for (let count = 0; count <= (followsBracket ? 0 : maxCount); count += 1) {
    let hiddenWords = words.slice(wordIndex, wordIndex + count);
    if (isLeading) hiddenWords = getClauseBefore(words, wordIndex, edgeCount);
    else if (isTrailing) hiddenWords = getClauseAfter(words, wordIndex, edgeCount);
    const nextTerm = terms[termIndex + 1];
    const nextWord = words[wordIndex + count];
    if (
      nextTerm?.kind === 'word' &&
      nextTerm.key !== nextWord?.key &&
      (isLeading || !nextWord?.startsTurn)
    )
      continue;
    const match = matchTerms(search, [termIndex + 1, wordIndex + count], {
      wordIndexes: [...wordIndexes],
      alterations: [
        ...alterations,
        compareBracket(term, hiddenWords, [terms[termIndex - 1], nextTerm]),
      ],
    });
    if (match) return match;
  }
  failedPositions.add(position);
  return null;
}

/** Returns every match of one segment, by its first word. */
function matchSegment(terms: Segment, words: readonly Word[]): QuotationMatch[] {
  const [first] = terms;
  const search = { terms, words, failedPositions: new Set<string>() };
  const matches: QuotationMatch[] = [];
  words.forEach((word, wordIndex) => {
    const canStart =
      first?.kind !== 'word' || first.key === word.key || (word.isMark && first.canBeMark);
    if (!word.isCited || !canStart) return;
    const match = matchTerms(search, [0, wordIndex], { wordIndexes: [], alterations: [] });
    if (match) matches.push(match);
  });
  return matches;
}

/** Orders matches from the most faithful: by faults, then by alterations, then by their extent. */
function getCost({ alterations, wordIndexes }: QuotationMatch, words: readonly Word[]): number {
  const [first = 0, last = 0] = [wordIndexes[0], wordIndexes.at(-1)];
  const faults = alterations.filter(({ fault }) => fault);
  const innerFaultCount = faults.filter(changesMeaning).length;
  const isAnswer = words[last]?.line.tag.role === 'answer';
  // Each weight exceeds any sum of the next. A match in an answer ranks above one in a question.
  return (
    innerFaultCount * 1e12 +
    (isAnswer ? 0 : 1e10) +
    faults.length * 1e8 +
    alterations.length * 1e6 +
    (last - first)
  );
}

const getEndIndex = ({ wordIndexes }: QuotationMatch): number => (wordIndexes.at(-1) as number) + 1;

/** Joins `chains` to the `matches` after them in the nearest pairs, which hide the fewest words. */
function joinAtEllipsis(
  chains: readonly QuotationMatch[],
  matches: readonly QuotationMatch[],
  words: readonly Word[],
): QuotationMatch[] {
  const joinedChains = new Set<QuotationMatch>();
  return matches.flatMap((match) => {
    const startIndex = match.wordIndexes[0] as number;
    const endsLater = (index: number): boolean =>
      getEndIndex(chains[index] as QuotationMatch) > startIndex;
    const chain = chains[findFirstIndex(chains.length, endsLater) - 1];
    if (!chain || joinedChains.has(chain)) return [];
    joinedChains.add(chain);
    const endIndex = getEndIndex(chain);
    const ellipses = endIndex < startIndex ? [describeEllipsis(words, endIndex, startIndex)] : [];
    return {
      wordIndexes: [...chain.wordIndexes, ...match.wordIndexes],
      alterations: [...chain.alterations, ...ellipses, ...match.alterations],
    };
  });
}

/** Returns the most faithful reading of a quotation in the cited words, or null if it has none. */
export function matchQuotation(
  segments: readonly Segment[],
  words: readonly Word[],
): QuotationMatch | null {
  const [firstSegment = [], ...otherSegments] = segments;
  let chains = matchSegment(firstSegment, words);
  for (const segment of otherSegments) {
    chains = joinAtEllipsis(chains, matchSegment(segment, words), words);
  }
  const matches = chains.map((match) => ({
    ...match,
    alterations: [...match.alterations, ...describeEdges(words, segments, match)],
  }));
  return matches.sort((first, second) => getCost(first, words) - getCost(second, words))[0] ?? null;
}
