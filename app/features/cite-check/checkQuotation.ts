import { maxBy, sortBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { isContentRole } from '@/data/exchanges/lineTags';
import { createLineRange, findLineSpan, hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { getLinesOfRanges, type TaggedLine } from '@/data/repositories/transcriptTextRepository';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { joinLines } from '@/features/testimony/quotations';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { changesMeaning, type Alteration, type QuotationMatch } from './alterations';
import { compareQuotation, getWordSpans, type Comparison, type WordSpan } from './compareQuotation';
import type { BriefQuotation } from './findCitations';
import { matchQuotation } from './matchQuotation';
import { parseQuotation } from './parseQuotation';
import { splitIntoWords, type Word } from './words';

/** From this share of common words on, a quotation is a misquotation of the cited lines. */
const MIN_SIMILARITY = 0.6;
/** Fewer words occur by chance in any transcript, so finding them elsewhere shows nothing. */
const MIN_SEARCH_WORD_COUNT = 3;
/** This many consecutive words identify a passage, and fewer can recur by chance. */
const MAX_SEARCH_WORD_COUNT = 8;
/** A phrase with more hits is too common to say where it was quoted from. */
const MAX_SEARCH_HIT_COUNT = 200;
/** Verifying a hit loads three pages, so only the hits nearest to the cited page are verified. */
const MAX_VERIFIED_HIT_COUNT = 12;
/** In characters: about 12 transcript lines, which the details pane shows without scrolling far. */
const MAX_REST_LENGTH = 700;

/** The lines that one citation names, within those of the pages around them. */
export interface CitedLines {
  transcript: Transcript;
  ranges: LineRange[];
  nearbyLines: TaggedLine[];
}

export interface QuotationCheck extends BriefQuotation {
  status: 'matches' | 'altered' | 'differs' | 'elsewhere';
  alterations: Alteration[];
  /** Set if no reading of the quotation fits the cited words. */
  comparison: Omit<Comparison, 'comparedWords'> | null;
  /** The location of the quoted words, or of the most similar words. */
  location: { transcript: Transcript; range: LineRange; spans: WordSpan[] } | null;
  /** The remainder of the answer after the quoted words. */
  restOfAnswer: string | null;
  /** True if words that the quotation does not label as another's are not the witness's. */
  hasOthersWords: boolean;
  /** True if the witness asked the words as a question, and the quotation has no question mark. */
  dropsQuestionMark: boolean;
}

/**
 * Returns the cited words, with the lines that a negation before them or a figure after them can be
 * on, and the first line of each question between two ranges, which an ellipsis can hide.
 */
function getCitedWords({ ranges, nearbyLines }: CitedLines): Word[] {
  const contentLines = nearbyLines.filter(({ tag }) => isContentRole(tag.role));
  const citedLines = new Set(
    ranges.flatMap((range) => {
      const { start, end } = findLineSpan(contentLines, range);
      return contentLines.slice(start, end);
    }),
  );
  const isCited = contentLines.map((line) => citedLines.has(line));
  const [firstIndex, lastIndex] = [isCited.indexOf(true), isCited.lastIndexOf(true)];
  const lines = contentLines.filter(
    ({ tag }, index) =>
      index >= firstIndex - 2 &&
      index <= lastIndex + 1 &&
      (isCited.slice(Math.max(0, index - 1), index + 3).includes(true) ||
        (tag.startsPassage && index > firstIndex && index < lastIndex)),
  );
  return splitIntoWords(lines, (line) => citedLines.has(line));
}

function getRestOfAnswer(lastWord: Word, lines: readonly TaggedLine[]): string | null {
  if (lastWord.line.tag.role !== 'answer') return null;
  const laterLines = lines.slice(lines.indexOf(lastWord.line) + 1);
  const passageEnd = laterLines.findIndex(({ tag }) => tag.startsPassage);
  const text = joinLines([
    { text: lastWord.line.text.slice(lastWord.endOffset).replace(/^[\s.,;:?!"”')-]+/, '') },
    ...laterLines
      .slice(0, passageEnd === -1 ? undefined : passageEnd)
      .filter(({ tag }) => tag.role === 'answer'),
  ]);
  const isTruncated = text.length > MAX_REST_LENGTH;
  return isTruncated ? `${text.slice(0, text.lastIndexOf(' ', MAX_REST_LENGTH))} …` : text || null;
}

function hasOthersWords(quotedWords: readonly Word[]): boolean {
  let isLabeled = false;
  const hasUnlabeledWords = quotedWords.some((word) => {
    if (word.startsTurn || word.isMark) isLabeled = word.isMark;
    return word.line.tag.role !== 'answer' && !isLabeled;
  });
  return hasUnlabeledWords || quotedWords.every(({ line }) => line.tag.role !== 'answer');
}

function locateWords(transcript: Transcript, words: readonly Word[]): QuotationCheck['location'] {
  const [first, last] = [words[0], words.at(-1)];
  return first && last
    ? { transcript, range: createLineRange(first.line, last.line), spans: getWordSpans(words) }
    : null;
}

type MatchDetails = Omit<QuotationCheck, keyof BriefQuotation | 'comparison' | 'dropsQuestionMark'>;

function describeMatch(
  { wordIndexes, alterations }: QuotationMatch,
  words: readonly Word[],
  { transcript, nearbyLines }: Omit<CitedLines, 'ranges'>,
): MatchDetails {
  const quotedWords = wordIndexes.map((index) => words[index] as Word);
  const hasFault = alterations.some(changesMeaning);
  return {
    status: hasFault ? 'differs' : alterations.length > 0 ? 'altered' : 'matches',
    alterations,
    location: locateWords(transcript, quotedWords),
    restOfAnswer: getRestOfAnswer(quotedWords.at(-1) as Word, nearbyLines),
    // A hearing is mostly argument, where counsel's words are what a brief means to quote.
    hasOthersWords: transcript.proceeding !== 'hearing' && hasOthersWords(quotedWords),
  };
}

/** Returns the faithful match among all of `nearbyLines`, if they have one. */
function findInLines(text: string, lines: Omit<CitedLines, 'ranges'>): MatchDetails | null {
  const words = splitIntoWords(lines.nearbyLines, () => true);
  const match = matchQuotation(parseQuotation(text, words), words);
  const details = match && describeMatch(match, words, lines);
  return details && details.status !== 'differs' ? { ...details, status: 'elsewhere' } : null;
}

/** Compares a quotation with the cited lines alone. */
export function checkInCitedLines(
  quotation: BriefQuotation,
  cited: CitedLines,
): QuotationCheck | null {
  const words = getCitedWords(cited);
  const segments = parseQuotation(quotation.text, words);
  if (segments.length === 0) return null;
  const match = matchQuotation(segments, words);
  if (match) {
    const { line, endOffset } = words[match.wordIndexes.at(-1) as number] as Word;
    const dropsQuestionMark =
      line.tag.role === 'answer' &&
      line.text[endOffset] === '?' &&
      !quotation.text.trimEnd().endsWith('?');
    return {
      ...quotation,
      comparison: null,
      dropsQuestionMark,
      ...describeMatch(match, words, cited),
    };
  }
  const { comparedWords, ...comparison } = compareQuotation(segments, words);
  // Below half of MIN_SIMILARITY the common words are coincidental, so none is shown as common.
  const isSimilar = comparison.similarity >= MIN_SIMILARITY / 2;
  return {
    ...quotation,
    status: 'differs',
    alterations: [],
    comparison: isSimilar
      ? comparison
      : {
          ...comparison,
          transcriptParts: [],
          briefParts: [{ text: quotation.text, isChanged: true }],
        },
    location: isSimilar ? locateWords(cited.transcript, comparedWords) : null,
    restOfAnswer: null,
    hasOthersWords: false,
    dropsQuestionMark: false,
  };
}

/** Returns the longest run of words with only spaces between them, and no bracket or ROW_END_HYPHEN. */
function getSearchWords(text: string): string[] {
  const runs = text
    .toLowerCase()
    .replace(/\S*(?:\[[^\]]*\]|\u2010)\S*/g, ',')
    .split(/[^\p{L}\d'’ ]+/u)
    .map((run) => run.split(' ').filter((word) => /^[\p{L}\d].*[\p{L}\d]$|^[ai]$/u.test(word)));
  return (maxBy(runs, (words) => words.join('').length) ?? []).slice(0, MAX_SEARCH_WORD_COUNT);
}

/** Looks for a quotation that differs from its cited lines near them, and then in the whole case. */
export async function findElsewhere(
  data: DataContext,
  check: QuotationCheck,
  cited: CitedLines,
  transcripts: readonly Transcript[],
  signal?: AbortSignal,
): Promise<QuotationCheck> {
  if (!check.comparison) return check;
  const termCount = parseQuotation(check.text, []).flat().length;
  const isMisquotation = check.comparison.similarity >= MIN_SIMILARITY && termCount > 1;
  const nearby = findInLines(check.text, cited);
  const nearbyRange = nearby?.location?.range;
  const overlapsCitation =
    nearbyRange && cited.ranges.some((range) => hasOverlap(range, nearbyRange));
  // `I did know` misquotes `I did not know`, even if the witness said it on the next page.
  if (isMisquotation && !overlapsCitation && termCount <= MAX_SEARCH_WORD_COUNT) return check;
  if (nearby) return { ...check, ...nearby, comparison: null };

  const searchWords = getSearchWords(check.text);
  if (isMisquotation || searchWords.length < MIN_SEARCH_WORD_COUNT) return check;
  const request = {
    query: searchWords.join(' '),
    isWholeWord: false,
    role: null,
    mode: 'literal',
  } as const;
  const citedPage = cited.ranges[0]?.start.page ?? 0;
  const otherTranscripts = transcripts.filter(({ id }) => id !== cited.transcript.id);
  for (const scope of [[cited.transcript], otherTranscripts]) {
    const { hits } = await searchTranscripts(data, scope, request, {
      signal,
      maxHitCount: MAX_SEARCH_HIT_COUNT,
    });
    const nearestHits = sortBy(hits, [({ range }) => Math.abs(range.start.page - citedPage)]);
    for (const { transcriptId, range } of nearestHits.slice(0, MAX_VERIFIED_HIT_COUNT)) {
      const [nearbyLines = []] = await getLinesOfRanges(data.database, transcriptId, [
        widenByOnePage(range),
      ]);
      const transcript = scope.find(({ id }) => id === transcriptId) as Transcript;
      const foundQuotation = findInLines(check.text, { transcript, nearbyLines });
      if (foundQuotation) return { ...check, ...foundQuotation, comparison: null };
    }
  }
  return check;
}

export function widenByOnePage({ start, end }: LineRange): LineRange {
  return { start: createPageRange(start.page - 1).start, end: createPageRange(end.page + 1).end };
}
