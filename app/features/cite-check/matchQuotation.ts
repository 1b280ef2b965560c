import { escapeRegExp } from 'es-toolkit';
import { foldText } from '@/data/core/searchText';
import {
  getPause,
  isFigure,
  isNegation,
  joinWords,
  LETTER,
  WORD_SOURCE,
  type Pause,
  type Word,
} from './words';

/** A bracket replaces a pronoun, a name or a short phrase. More words need an ellipsis. */
const MAX_REPLACED_WORD_COUNT = 6;
/** How far before a quotation a negation in the same clause still governs it: `not ever really`. */
const NEGATION_REACH = 3;

interface TermFields {
  text: string;
  pause: Pause;
}

/** One word or bracket of a quotation. A `pattern` is a word with brackets in it: `fail[ed]`. */
export type Term = TermFields &
  (
    | { kind: 'word'; key: string; canBeMark: boolean }
    | { kind: 'pattern'; key: string; pattern: RegExp }
    | { kind: 'bracket'; keys: string[] }
  );

/** The terms between two ellipses. */
export type Segment = Term[];

/** Something that a quotation hides or changes. */
export interface Alteration {
  kind: 'ellipsis' | 'bracket' | 'turn' | 'punctuation' | 'beforeStart' | 'afterEnd';
  /** What the quotation has in that position. */
  quotedText: string;
  hiddenText: string;
  /** Set if the alteration changes the meaning, so that the quotation does not pass. */
  fault?: 'negation' | 'figure' | 'question';
  /** The words after it belong to another question than those before. */
  joinsExchanges?: boolean;
}

/** False for a fault at an edge, which the brief's own sentence can make up for: `did not "know"`. */
export function changesMeaning({ kind, fault }: Alteration): boolean {
  return fault !== undefined && kind !== 'beforeStart' && kind !== 'afterEnd';
}

export interface QuotationMatch {
  /** Indexes of the quoted words, in order. */
  wordIndexes: number[];
  alterations: Alteration[];
}

const ELLIPSIS = /\[?(?:(?:\.\s?){2,3}\.|…|\*\s?\*\s?\*)\]?/;
const EDITORIAL_NOTE = /\[(?:sic|(?:objections?|colloquy|emphasis|citations?)\b[^\]]*)\]/gi;
const TERM_PATTERN = new RegExp(
  String.raw`((?:[${LETTER}\d'’]*\[[${LETTER}\d'’]*\][${LETTER}\d'’]*)+)|\[([^\]]*)\]|${WORD_SOURCE}`,
  'g',
);
const NEGATIVE_AFFIX = /^(?:un|i[nmrl]|dis|non|mis|less|n't|'t|not)$/;

// `Q.`, `A Yes`, `MR. REYES:` and `(By Mr. Reyes)`, as opposed to `A week` and `The witness`.
const MARK_START = /^(?:Q\b|A(?:[.:\t]|\s\s|\s[A-Z])|[A-Z][^:),?!]{0,40}[:)])/;

function createTerm(match: RegExpExecArray, gapAfter: string): Term {
  const [text, bracketedWord, bracketText] = match;
  const fields = { text, pause: getPause(gapAfter) };
  if (bracketedWord && !/^\[[^\]]*\]$/.test(text)) {
    const key = foldText(text.replace(/[[\]]/g, ''));
    const literals = foldText(text).split(/\[[^\]]*\]/);
    const pattern = new RegExp(`^${literals.map(escapeRegExp).join('(.*)')}$`);
    return { ...fields, kind: 'pattern', key, pattern };
  }
  if (bracketedWord ?? bracketText !== undefined) {
    const keys = foldText(text).match(new RegExp(WORD_SOURCE, 'g')) ?? [];
    return { ...fields, kind: 'bracket', keys };
  }
  const canBeMark = MARK_START.test(match.input.slice(match.index, match.index + 42));
  return { ...fields, kind: 'word', key: foldText(text), canBeMark };
}

/** Splits a quotation at its ellipses. A segment without a word of testimony is left out. */
export function parseQuotation(text: string): Segment[] {
  return text
    .replace(EDITORIAL_NOTE, ' ')
    .replaceAll('\uE001', '')
    .split(ELLIPSIS)
    .map((part) => {
      const matches = [...part.matchAll(TERM_PATTERN)];
      return matches.map((match, index) =>
        createTerm(match, part.slice(match.index + match[0].length, matches[index + 1]?.index)),
      );
    })
    .filter((terms) => terms.some(({ kind }) => kind !== 'bracket'));
}

const countNegations = (keys: readonly string[]): number => keys.filter(isNegation).length;
const isSpoken = ({ line: { tag } }: Word): boolean =>
  tag.role === 'question' || tag.role === 'answer';
const getKeys = (words: readonly Word[]): string[] => words.map(({ key }) => key);

function compareBracket(
  term: Term & { kind: 'bracket' },
  hiddenWords: readonly Word[],
): Alteration {
  const hiddenKeys = getKeys(hiddenWords.filter(({ isMark }) => !isMark));
  const [figures, hiddenFigures] = [term.keys, hiddenKeys].map((keys) =>
    keys.filter(isFigure).join(),
  );
  const alteration: Alteration = {
    kind: 'bracket',
    quotedText: term.text,
    hiddenText: joinWords(hiddenWords),
  };
  if (countNegations(term.keys) !== countNegations(hiddenKeys)) alteration.fault = 'negation';
  else if (hiddenFigures !== '' && figures !== hiddenFigures) alteration.fault = 'figure';
  return alteration;
}

function comparePattern(term: Term & { kind: 'pattern' }, word: Word): Alteration | null {
  const hiddenParts = term.key === word.key ? [] : term.pattern.exec(word.key)?.slice(1);
  if (!hiddenParts) return null;
  const alteration: Alteration = {
    kind: 'bracket',
    quotedText: term.text,
    hiddenText: joinWords([word]),
  };
  if (term.key === word.key) return alteration;
  const addedParts = [...foldText(term.text).matchAll(/\[([^\]]*)\]/g)].map(
    (match) => match[1] ?? '',
  );
  const changesAffix = [...hiddenParts, ...addedParts].some((part) => NEGATIVE_AFFIX.test(part));
  if (changesAffix || isNegation(term.key) !== isNegation(word.key)) alteration.fault = 'negation';
  else if (isFigure(word.key) || isFigure(term.key)) alteration.fault = 'figure';
  return alteration;
}

/** Describes whole turns and speakers' labels that a quotation passes over without an ellipsis. */
function describeSkippedTurns(skippedWords: readonly Word[], nextWord: Word): Alteration {
  const hiddenText = joinWords(skippedWords);
  const last = skippedWords.findLast(({ isMark }) => !isMark);
  // Without the judge's own question, the answer would seem to be to counsel's.
  const hidesQuestion =
    last?.line.text.trimEnd().endsWith('?') &&
    nextWord.line.tag.role === 'answer' &&
    !/object/i.test(hiddenText);
  return {
    kind: 'turn',
    quotedText: '',
    hiddenText,
    fault: hidesQuestion ? 'question' : undefined,
  };
}

function comparePause(term: Term, word: Word, nextWord: Word): Alteration[] {
  if (term.pause === word.pause || word.isMark || nextWord.startsTurn) return [];
  // `No, problems` is not `no problems`. Elsewhere punctuation is the reporter's choice.
  const movesNegation =
    (term.pause === 'none' || word.pause === 'none') &&
    (isNegation(word.key) || nextWord.key === 'not');
  const mark = { none: '', clause: ',', sentence: '.' }[term.pause];
  const quotedText = `${term.text}${mark} ${joinWords([nextWord])}`;
  const hiddenText = joinWords([word, nextWord]);
  return [
    { kind: 'punctuation', quotedText, hiddenText, fault: movesNegation ? 'negation' : undefined },
  ];
}

/** Matches `terms` from `termIndex` on with `words` from `wordIndex` on, and extends `match`. */
function matchTerms(
  terms: Segment,
  words: readonly Word[],
  [termIndex, wordIndex]: [number, number],
  match: QuotationMatch,
): QuotationMatch | null {
  const { wordIndexes, alterations } = match;
  let skipStart = wordIndex;
  while (termIndex < terms.length) {
    const term = terms[termIndex] as Term;
    if (term.kind === 'bracket') return matchBracket(terms, words, [termIndex, wordIndex], match);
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
      const followsMark = words[skipStart - 1]?.isMark && !words[skipStart]?.startsTurn;
      const skippedWords = words.slice(skipStart, wordIndex);
      if (skippedWords.length > 0 && !followsMark)
        alterations.push(describeSkippedTurns(skippedWords, word));
      const previousTerm = terms[termIndex - 1];
      if (previousTerm && previousTerm.kind !== 'bracket' && skipStart === wordIndex) {
        alterations.push(...comparePause(previousTerm, words[wordIndex - 1] as Word, word));
      }
      if (patternAlteration) alterations.push(patternAlteration);
      wordIndexes.push(wordIndex);
      [termIndex, wordIndex] = [termIndex + 1, wordIndex + 1];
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

/** Returns the words before `endIndex` in its clause, up to `maxCount`. */
function getClauseBefore(words: readonly Word[], endIndex: number, maxCount: number): Word[] {
  const before = words.slice(Math.max(0, endIndex - maxCount), endIndex);
  if (words[endIndex]?.startsTurn) return [];
  return before.slice(before.findLastIndex(({ pause, isMark }) => pause !== 'none' || isMark) + 1);
}

/** Returns the words from `startIndex` on that continue the clause before it, up to `maxCount`. */
function getClauseAfter(words: readonly Word[], startIndex: number, maxCount: number): Word[] {
  const after = words.slice(startIndex, startIndex + maxCount);
  const count = after.findIndex(
    (word, index) => word.startsTurn || words[startIndex + index - 1]?.pause !== 'none',
  );
  return count === -1 ? after : after.slice(0, count);
}

function matchBracket(
  terms: Segment,
  words: readonly Word[],
  [termIndex, wordIndex]: [number, number],
  { wordIndexes, alterations }: QuotationMatch,
): QuotationMatch | null {
  const term = terms[termIndex] as Term & { kind: 'bracket' };
  // At an edge, nothing shows how many words a bracket replaces: assume as many as it holds.
  const edgeCount = Math.max(1, term.keys.length);
  const isLeading = wordIndexes.length === 0;
  const isTrailing = terms.slice(termIndex).every(({ kind }) => kind === 'bracket');
  const maxCount = isLeading || isTrailing ? 0 : MAX_REPLACED_WORD_COUNT;
  // Adjacent brackets would each try every count, which grows exponentially.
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
    const match = matchTerms(terms, words, [termIndex + 1, wordIndex + count], {
      wordIndexes: [...wordIndexes],
      alterations: [...alterations, compareBracket(term, hiddenWords)],
    });
    if (match) return match;
  }
  return null;
}

/** Returns every match of one segment, by its first word. */
export function matchSegment(terms: Segment, words: readonly Word[]): QuotationMatch[] {
  const [first] = terms;
  const matches: QuotationMatch[] = [];
  words.forEach((word, wordIndex) => {
    if (!word.isCited || (first?.kind === 'word' && first.key !== word.key && !word.isMark)) return;
    const match = matchTerms(terms, words, [0, wordIndex], { wordIndexes: [], alterations: [] });
    if (match) matches.push(match);
  });
  return matches;
}

const splitsFigure = (words: readonly Word[], index: number): boolean => {
  const [before, after] = [words[index - 1], words[index]];
  return (
    before?.pause === 'none' &&
    after?.startsTurn === false &&
    isFigure(before.key) &&
    isFigure(after.key)
  );
};

function describeEllipsis(
  words: readonly Word[],
  startIndex: number,
  endIndex: number,
): Alteration {
  const gap = words.slice(startIndex, endIndex);
  // Between two cited ranges, only the rest of the sentence on each side counts as hidden.
  const firstEnd = gap.findIndex((_, index) => words[startIndex + index - 1]?.pause === 'sentence');
  const lastStart = gap.findLastIndex(({ pause }) => pause === 'sentence');
  const hiddenWords = gap.filter(
    ({ isCited }, index) => isCited || firstEnd === -1 || index < firstEnd || index > lastStart,
  );
  const isColloquy = !isSpoken(words[startIndex - 1] as Word);
  const spokenKeys = getKeys(hiddenWords.filter((word) => isColloquy || isSpoken(word)));
  const alteration: Alteration = {
    kind: 'ellipsis',
    quotedText: '…',
    hiddenText: joinWords(hiddenWords),
  };
  if (countNegations(spokenKeys) > 0) alteration.fault = 'negation';
  else if (gap.length > 0 && (splitsFigure(words, startIndex) || splitsFigure(words, endIndex)))
    alteration.fault = 'figure';
  alteration.joinsExchanges =
    words[endIndex]?.line.tag.role === 'answer' &&
    gap.some(
      ({ startsTurn, line: { tag } }) => startsTurn && tag.startsPassage && tag.role === 'question',
    );
  return alteration;
}

/** Finds a negation or the rest of a figure that directly precedes or follows the quoted words. */
function describeEdges(
  words: readonly Word[],
  segments: readonly Segment[],
  { wordIndexes }: QuotationMatch,
): Alteration[] {
  const [startIndex = 0, endIndex] = [wordIndexes[0], (wordIndexes.at(-1) ?? 0) + 1];
  const [firstTerm, lastTerm] = [segments[0]?.[0], segments.at(-1)?.at(-1)];
  const hasNegatingBracket = (term?: Term): boolean =>
    term?.kind === 'bracket' && countNegations(term.keys) > 0;
  const sides = [
    {
      term: firstTerm,
      index: startIndex,
      clause: getClauseBefore(words, startIndex, NEGATION_REACH),
    },
    { term: lastTerm, index: endIndex, clause: getClauseAfter(words, endIndex, 1) },
  ];
  return sides.flatMap(({ term, index, clause }): Alteration[] => {
    const hasNegation = countNegations(getKeys(clause)) > 0 && !hasNegatingBracket(term);
    if (!hasNegation && !splitsFigure(words, index)) return [];
    const fault = hasNegation ? 'negation' : 'figure';
    return [
      {
        kind: index === startIndex ? 'beforeStart' : 'afterEnd',
        quotedText: '',
        hiddenText: joinWords(clause),
        fault,
      },
    ];
  });
}

/** Orders matches from the most faithful: by faults, then by alterations, then by their extent. */
function getCost({ alterations, wordIndexes }: QuotationMatch, words: readonly Word[]): number {
  const [first = 0, last = 0] = [wordIndexes[0], wordIndexes.at(-1)];
  const faults = alterations.filter(({ fault }) => fault);
  const innerFaultCount = faults.filter(changesMeaning).length;
  const isAnswer = words[last]?.line.tag.role === 'answer';
  // Each weight exceeds any sum of the next. The witness's words come before counsel's same words.
  return (
    innerFaultCount * 1e12 +
    (isAnswer ? 0 : 1e10) +
    faults.length * 1e8 +
    alterations.length * 1e6 +
    (last - first)
  );
}

/** Returns the most faithful reading of a quotation in the cited words, or null if it has none. */
export function matchQuotation(
  segments: readonly Segment[],
  words: readonly Word[],
): QuotationMatch | null {
  const [firstSegment = [], ...otherSegments] = segments;
  let chains = matchSegment(firstSegment, words);
  for (const segment of otherSegments) {
    const previousChains = chains;
    chains = matchSegment(segment, words).flatMap((match) => {
      const startIndex = match.wordIndexes[0] as number;
      // The nearest earlier match hides the fewest words.
      const previous = previousChains.findLast(
        ({ wordIndexes }) => (wordIndexes.at(-1) as number) < startIndex,
      );
      if (!previous) return [];
      const ellipsis = describeEllipsis(
        words,
        (previous.wordIndexes.at(-1) as number) + 1,
        startIndex,
      );
      return {
        wordIndexes: [...previous.wordIndexes, ...match.wordIndexes],
        alterations: [
          ...previous.alterations,
          ...(ellipsis.hiddenText ? [ellipsis] : []),
          ...match.alterations,
        ],
      };
    });
  }
  const matches = chains.map((match) => ({
    ...match,
    alterations: [...match.alterations, ...describeEdges(words, segments, match)],
  }));
  return matches.sort((first, second) => getCost(first, words) - getCost(second, words))[0] ?? null;
}
