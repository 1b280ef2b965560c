import { diffArrays } from 'diff';
import { groupBy, maxBy, sumBy } from 'es-toolkit';
import type { TextSpan } from '@/data/core/transcriptText';
import type { LinePosition } from '@/data/ranges/lineRange';
import type { Segment, Term } from './parseQuotation';
import { joinWords, type Word } from './words';

/** Words that a misquotation can add or drop and still be compared with the same passage. */
const WINDOW_MARGIN = 8;
/** The diff is quadratic in the number of edits. Past this many, every word is marked as changed. */
const MAX_EDIT_LENGTH = 60;
/** In characters. Words with less between them than this, such as `.  `, share one span. */
const MAX_SPAN_GAP = 5;

export interface TextPart {
  text: string;
  /** The other side does not have these words. */
  isChanged: boolean;
}

export type WordSpan = LinePosition & TextSpan;

export interface Comparison {
  briefParts: TextPart[];
  /** Empty if the cited lines have nothing like the quotation. */
  transcriptParts: TextPart[];
  comparedWords: Word[];
  /** The fraction of the quotation's words that the testimony has in the same order. */
  similarity: number;
}

/** Returns one span for each line that `words` lie on. */
export function getWordSpans(words: readonly Word[]): WordSpan[] {
  const spans: WordSpan[] = [];
  words.forEach(({ line: { page, line }, startOffset, endOffset }, index) => {
    const last = spans.at(-1);
    const continuesSpan =
      last &&
      words[index - 1]?.line === words[index]?.line &&
      startOffset - last.endOffset < MAX_SPAN_GAP;
    if (continuesSpan) last.endOffset = endOffset;
    else spans.push({ page, line, startOffset, endOffset });
  });
  return spans;
}

const getTermKey = (term: Term): string => (term.kind === 'bracket' ? term.text : term.key);

/** Returns the window of `words` whose start aligns the most `terms` with an equal word. */
function findClosestWords(terms: Segment, words: readonly Word[]): Word[] {
  // The space keeps a word such as `constructor` from naming a property of Object.prototype.
  const indexesByKey = groupBy(
    [...terms.keys()],
    (index) => ` ${getTermKey(terms[index] as Term)}`,
  );
  const votesByStart = new Map<number, number>();
  words.forEach(({ key }, wordIndex) => {
    for (const termIndex of indexesByKey[` ${key}`] ?? []) {
      votesByStart.set(wordIndex - termIndex, (votesByStart.get(wordIndex - termIndex) ?? 0) + 1);
    }
  });
  const [start] = maxBy([...votesByStart], ([, voteCount]) => voteCount) ?? [];
  if (start === undefined) return [];
  return words.slice(Math.max(0, start - WINDOW_MARGIN), start + terms.length + WINDOW_MARGIN);
}

function compareSegment(terms: Segment, citedWords: readonly Word[]): Comparison {
  const words = findClosestWords(terms, citedWords);
  const keys = words.map(({ key }) => key);
  const changes = diffArrays(keys, terms.map(getTermKey), {
    maxEditLength: MAX_EDIT_LENGTH + 2 * WINDOW_MARGIN,
  }) ?? [{ added: true, removed: false, count: terms.length }];
  const comparison: Comparison = {
    briefParts: [],
    transcriptParts: [],
    comparedWords: [],
    similarity: 0,
  };
  const isCommon = (change: (typeof changes)[number]): boolean => !change.added && !change.removed;
  const [firstCommon, lastCommon] = [changes.findIndex(isCommon), changes.findLastIndex(isCommon)];
  const remainingTerms = [...terms];
  changes.forEach(({ added, removed, count }, index) => {
    if (!removed) {
      const partTerms = remainingTerms.splice(0, count);
      const isChanged = added && partTerms.some(({ kind }) => kind === 'word');
      comparison.briefParts.push({ text: partTerms.map(({ text }) => text).join(' '), isChanged });
      if (!isChanged) comparison.similarity += count;
    }
    if (added || firstCommon === -1) return;
    let partWords = words.splice(0, count);
    // Outside the common words, show only as many words as the quotation has in their position.
    const replacedCount = changes[index + 1]?.added ? (changes[index + 1]?.count ?? 0) : 0;
    if (index < firstCommon) partWords = partWords.slice(Math.max(0, count - replacedCount));
    if (index > lastCommon) partWords = partWords.slice(0, replacedCount);
    if (partWords.length === 0) return;
    const isChanged = removed && partWords.some(({ isMark }) => !isMark);
    comparison.transcriptParts.push({ text: joinWords(partWords), isChanged });
    comparison.comparedWords.push(...partWords);
  });
  return comparison;
}

/** Marks the words in which a quotation differs from the closest passage of the cited words. */
export function compareQuotation(segments: readonly Segment[], words: readonly Word[]): Comparison {
  const citedWords = words.filter(({ isCited }) => isCited);
  const comparisons = segments.map((terms) => compareSegment(terms, citedWords));
  const joinParts = (side: 'briefParts' | 'transcriptParts'): TextPart[] =>
    comparisons
      .filter((comparison) => comparison[side].length > 0)
      .flatMap((comparison, index) => [
        ...(index > 0 ? [{ text: '…', isChanged: false }] : []),
        ...comparison[side],
      ]);
  return {
    briefParts: joinParts('briefParts'),
    transcriptParts: joinParts('transcriptParts'),
    comparedWords: comparisons.flatMap(({ comparedWords }) => comparedWords),
    similarity: sumBy(comparisons, ({ similarity }) => similarity) / segments.flat().length,
  };
}
