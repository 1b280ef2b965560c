import { foldText } from '@/data/core/searchText';
import type { Segment, Term } from './parseQuotation';
import { countNegations, isFigure, isNegation, joinWords, type Word } from './words';

/** A negation governs no more words than this, even in a run-on sentence. */
const MAX_NEGATION_SCOPE_WORD_COUNT = 20;
/** A negation before one of these does not govern the words after it. */
const CONJUNCTION = /^(?:but|because|although|however|except)$/;
const CONJUNCTION_AFTER_COMMA = /^(?:and|so|i|we|he|she|they|it)$/;
const RANGE_WORD = /^(?:to|or|through)$/;
const BOUND_WORDS = /^(?:(?:less|fewer|more|greater) than|at (?:least|most)|up to)$/;
const NEGATIVE_AFFIX = /^(?:un|i[nmrl]|dis|non|mis|less|n't|'t|not)$/;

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

/** False for a fault at an edge, which the brief's own sentence can supply: `did not "know"`. */
export function changesMeaning({ kind, fault }: Alteration): boolean {
  return fault !== undefined && kind !== 'beforeStart' && kind !== 'afterEnd';
}

export interface QuotationMatch {
  /** Indexes of the quoted words, in order. */
  wordIndexes: number[];
  alterations: Alteration[];
}

export const isSpoken = ({ line: { tag } }: Word): boolean =>
  tag.role === 'question' || tag.role === 'answer';
const getKeys = (words: readonly Word[]): string[] => words.map(({ key }) => key);

export function compareBracket(
  term: Term & { kind: 'bracket' },
  hiddenWords: readonly Word[],
  [previousTerm, nextTerm]: [Term | undefined, Term | undefined],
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
  // `$5 [million]` changes a figure without hiding one.
  const extendsFigure =
    (previousTerm?.pause === 'none' &&
      isFigure(previousTerm.text.toLowerCase()) &&
      isFigure(term.keys[0] ?? '')) ||
    (term.pause === 'none' &&
      isFigure(nextTerm?.text.toLowerCase() ?? '') &&
      isFigure(term.keys.at(-1) ?? ''));
  if (countNegations(term.keys) !== countNegations(hiddenKeys)) alteration.fault = 'negation';
  else if ((hiddenFigures !== '' || extendsFigure) && figures !== hiddenFigures)
    alteration.fault = 'figure';
  return alteration;
}

export function comparePattern(term: Term & { kind: 'pattern' }, word: Word): Alteration | null {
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

/** Describes whole turns and speakers' labels that a quotation omits without an ellipsis. */
export function describeSkippedTurns(skippedWords: readonly Word[], nextWord: Word): Alteration {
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

export function comparePause(term: Term, word: Word, nextWord: Word): Alteration[] {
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

/** Returns the words before `endIndex` in its clause, up to `maxCount`. */
export function getClauseBefore(
  words: readonly Word[],
  endIndex: number,
  maxCount: number,
): Word[] {
  const before = words.slice(Math.max(0, endIndex - maxCount), endIndex);
  if (words[endIndex]?.startsTurn) return [];
  return before.slice(before.findLastIndex(({ pause, isMark }) => pause !== 'none' || isMark) + 1);
}

/** Returns the words from `startIndex` on that continue the clause before it, up to `maxCount`. */
export function getClauseAfter(
  words: readonly Word[],
  startIndex: number,
  maxCount: number,
): Word[] {
  const after = words.slice(startIndex, startIndex + maxCount);
  const count = after.findIndex(
    (word, index) => word.startsTurn || words[startIndex + index - 1]?.pause !== 'none',
  );
  return count === -1 ? after : after.slice(0, count);
}

/** Returns the words before `endIndex` from which a negation would govern the word at that index. */
function getGoverningWords(words: readonly Word[], endIndex: number): Word[] {
  let startIndex = endIndex;
  for (; startIndex > endIndex - MAX_NEGATION_SCOPE_WORD_COUNT; startIndex -= 1) {
    const [previous, word] = [words[startIndex - 1], words[startIndex]];
    if (!previous || !word || word.startsTurn || previous.isMark) break;
    if (previous.pause === 'sentence' || CONJUNCTION.test(word.key)) break;
    // The `No` of `No, the seal failed` answers the question and negates nothing after it.
    const startsClause = previous.key === 'no' || CONJUNCTION_AFTER_COMMA.test(word.key);
    if (previous.pause === 'clause' && startsClause) break;
  }
  return words.slice(startIndex, endIndex);
}

/** True if a boundary before `index` divides `twelve hundred`, `5 to 10` or `less than 40`. */
function splitsFigure(words: readonly Word[], index: number): boolean {
  if (words[index - 1]?.pause !== 'none' || words[index]?.startsTurn !== false) return false;
  const [first = '', before = '', after = '', last = ''] = [-2, -1, 0, 1].map(
    (distance) => words[index + distance]?.key,
  );
  if (!isFigure(after)) return isFigure(before) && RANGE_WORD.test(after) && isFigure(last);
  return (
    isFigure(before) ||
    (isFigure(first) && RANGE_WORD.test(before)) ||
    BOUND_WORDS.test(`${first} ${before}`)
  );
}

export function describeEllipsis(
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

/** Finds a negation that governs the quoted words, or the rest of a figure at their edge. */
export function describeEdges(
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
      clause: getGoverningWords(words, startIndex),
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
