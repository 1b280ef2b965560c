import type { LineRange } from '@/data/ranges/lineRange';
import { findDates } from '@/features/citations/findDates';
import { findTypedRanges, type RangeMatch } from '@/features/citations/findRanges';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import type { ParsedEntry, ParseProblem } from './designationList';
import { detectSpreadsheetValue, mayHaveLostTrailingZero } from './spreadsheetValues';

interface ParsedText {
  /** Words before the first range, such as a witness's name. The whole text if it has no entry. */
  label: string;
  /** Lazy, since one row can hold thousands of ranges. */
  entries: Iterable<ParsedEntry>;
}

const SEPARATORS_ONLY = /^(?:[\s,;|&()[\]."'=•]|\band\b)*$/i;
const LIST_NUMBER = /^[\s"]*(?:\(?(?:\d{1,5}|[a-z])[.)]\s|#?\d{1,5}"?[\t,;| ](?=\D|$)|[-•*·]\s?)/i;
const MORE_LINES = /^(?: ?(?:,|&|, and|and) ?\d\d?(?: ?- ?\d\d?)?(?![\d:]|\.\d))+/i;
const SHORT_PARENTHETICAL = /^ ?\([^()]{1,80}\)/;
const OPEN_END = /^\s?(?:-+\s?(?:$|[;,?\d]|end\b)|(?:to|thru|through)\b|:)/i;
const BROKEN_ENTRY = /^\s?[;,\n]\s?\d+ ?[:;.-] ?\d/;
const THOUSANDS_SEPARATOR = /(?<![\d:.])(\d),(\d{3}:)/g;
/** Words and footnote marks that can limit or cancel the range that they accompany. */
const QUALIFIER =
  /\b(?:except|exclud|omit|withdr[ae]w|strik|stricken|struck|delet|remov|dropped|cancel|supersed|cut\b|skip|partial|minus|without|only\b|not\b|begin|start|end(?:s|ing)?\b|stop|until|through|thru|et seq|ff\b|counter|[ap]\.?m\b)|[*†‡]/i;
const WHOLE_TRANSCRIPT =
  /^\W*(?:all|(?:the )?(?:entire|whole|full)\b.{0,30}|in (?:its )?entirety)\W*$/i;

/** The preview shows an entry's text in two lines, which must also hold its range. */
const MAX_SHOWN_LABEL_LENGTH = 80;

function trimSeparators(text: string): string {
  return text.replace(/^[\s,;|"'=.)\]]+/, '').replace(/(?<![\s,;|"'=([])[\s,;|"'=([]+$/, '');
}

function createProblem(
  problem: ParseProblem,
  text: string,
  suggestions: LineRange[][] = [],
): ParsedEntry {
  return { problem, text: trimSeparators(text), suggestions };
}

/** True for text that is more likely a mistyped range than a title. */
function resemblesRange(maskedText: string): boolean {
  if (!/\d/.test(maskedText)) return WHOLE_TRANSCRIPT.test(maskedText);
  if (/\d ?[:;] ?\w|\w:\d|(?<!\d)\d{1,3}(?: ?- ?|[\t,] ?)\d{1,3}(?!\d)/.test(maskedText))
    return true;
  return !/\p{L}{2}/u.test(maskedText.replace(/\b(?:pages?|pgs?|pp|lines?|ln|ll|to|thru)\b/gi, ''));
}

/** True if `maskedRemark` may limit or cancel the range that it accompanies. */
export function isQualifying(maskedRemark: string): boolean {
  // Three-digit numbers are rules of evidence, which cannot be line numbers.
  const remark = maskedRemark.replace(/(?<![\d:.-])\d{3}(?![\d:-]|\.\d)(?:\(\w\))*/g, '');
  return QUALIFIER.test(remark) || /\d/.test(remark);
}

function addMoreLines(range: LineRange, moreLinesText: string): LineRange[] {
  const { page } = range.end;
  const moreRanges = [...moreLinesText.matchAll(/(\d+)(?: ?- ?(\d+))?/g)].map((match) => ({
    start: { page, line: Number(match[1]) },
    end: { page, line: Number(match[2] ?? match[1]) },
  }));
  return [range, ...moreRanges];
}

interface Source {
  text: string;
  maskedText: string;
}

/** Reads one range with the text that follows it, up to `tailEndOffset`. */
function readMatch(source: Source, match: RangeMatch, tailEndOffset: number): ParsedEntry[] {
  const { range } = match;
  const sourceText = source.text.slice(match.startOffset, match.endOffset);
  // A start and an end from two columns are shown with a dash between them.
  const rangeText = sourceText.replace(/(?<=\d)\s(?=\d+[:.]\d)/, '-');
  const tail = source.text.slice(match.endOffset, tailEndOffset);
  const maskedTail = source.maskedText.slice(match.endOffset, tailEndOffset);
  const entry: ParsedEntry = { problem: null, text: rangeText, range, remark: null };

  if (sourceText.split(/\s/).some(mayHaveLostTrailingZero)) {
    return [createProblem('spreadsheetValue', rangeText + tail, [[range]])];
  }
  if (SEPARATORS_ONLY.test(tail)) return [entry];
  if (match.isSinglePosition && OPEN_END.test(maskedTail)) {
    return [createProblem('unreadable', rangeText + tail)];
  }
  const moreLinesText = MORE_LINES.exec(maskedTail)?.[0];
  if (moreLinesText && SEPARATORS_ONLY.test(maskedTail.slice(moreLinesText.length))) {
    return [createProblem('moreLines', rangeText + tail, [addMoreLines(range, moreLinesText)])];
  }
  if (BROKEN_ENTRY.test(maskedTail)) return [entry, createProblem('unreadable', tail)];
  if (isQualifying(maskedTail)) {
    return [createProblem('qualifyingRemark', rangeText + tail, [[range]])];
  }
  return [{ ...entry, remark: trimSeparators(tail) }];
}

/** False if the next range is in another column or inside a remark. */
function continuesList(maskedGap: string): boolean {
  if (/\t|[,;|]"{0,2}[,;|]/.test(maskedGap)) return false;
  const gap = maskedGap.replace(MORE_LINES, '').replace(SHORT_PARENTHETICAL, '');
  return SEPARATORS_ONLY.test(gap) || BROKEN_ENTRY.test(gap);
}

/** Converts a valid `entry` to a `problem` that suggests its range. */
export function requireConfirmation(
  entry: ParsedEntry,
  problem: ParseProblem,
  text = entry.text,
): ParsedEntry {
  return entry.problem === null ? createProblem(problem, text, [[entry.range]]) : entry;
}

/** Reads two single positions as one range if whitespace separates them, or else as a problem. */
function readPositionPair(source: Source, matches: RangeMatch[]): ParsedEntry[] | null {
  const [first, second, third] = matches;
  if (!first?.isSinglePosition || !second?.isSinglePosition) return null;
  const gap = source.maskedText.slice(first.endOffset, second.startOffset);
  if (third && gap !== '\t') return null;
  const pair = {
    range: { start: first.range.start, end: second.range.end },
    startOffset: first.startOffset,
    endOffset: second.endOffset,
    isSinglePosition: false,
  };
  if (/^[ \t]$/.test(gap)) return readMatch(source, pair, third?.startOffset ?? source.text.length);
  if (/; |&|\band\b/i.test(gap)) return null;
  const readings = [[pair.range], [first.range, second.range]];
  return [createProblem('twoPositions', source.text.slice(first.startOffset), readings)];
}

function* readMatches(
  source: Source,
  matchIterator: Iterator<RangeMatch>,
  first: RangeMatch,
): Generator<ParsedEntry> {
  const readNextMatch = (): RangeMatch[] => {
    const result = matchIterator.next();
    return result.done ? [] : [result.value];
  };
  const queue = [first, ...readNextMatch(), ...readNextMatch()];
  const pairEntries = readPositionPair(source, queue);
  if (pairEntries) {
    yield* pairEntries;
    queue.splice(0, 2);
    queue.push(...readNextMatch());
  }
  let isInList = !pairEntries;
  for (let match = queue.shift(); match; match = queue.shift()) {
    const tailEndOffset = queue[0]?.startOffset ?? source.text.length;
    for (const entry of readMatch(source, match, tailEndOffset)) {
      yield isInList ? entry : requireConfirmation(entry, 'followsText');
    }
    isInList &&= continuesList(source.maskedText.slice(match.endOffset, tailEndOffset));
    queue.push(...readNextMatch());
  }
}

/** `Version 2.1` and `Taken 3/3/2026 9:15` match the position syntax, but are not citations. */
function isPositionInProse(label: string, match: RangeMatch, rangeText: string): boolean {
  if (!match.isSinglePosition || !/[\p{L}\d]/u.test(label)) return false;
  if (/\b(?:depo?|tr)\b/i.test(label)) return false;
  // A label of more than three words is a sentence, not a name.
  return /^\d+\.\d+$/.test(rangeText) || findDates(label).length > 0 || label.split(' ').length > 3;
}

function* qualifyEntries(entries: Iterable<ParsedEntry>, label: string): Generator<ParsedEntry> {
  for (const entry of entries) {
    yield requireConfirmation(
      entry,
      'qualifyingRemark',
      `${label.slice(-MAX_SHOWN_LABEL_LENGTH)} ${entry.text}`,
    );
  }
}

function* prependEntry(entry: ParsedEntry, entries: Iterable<ParsedEntry>): Generator<ParsedEntry> {
  yield entry;
  yield* entries;
}

/** Reports `text` as a problem, and suggests the ranges of `restoredText`. */
function suggestRestoredText(
  problem: ParseProblem,
  text: string,
  restoredText: string,
): ParsedEntry {
  const entries = restoredText === '' ? [] : [...parseEntries(restoredText).entries];
  const ranges = entries.flatMap((entry) =>
    entry.problem === null ? [entry.range] : (entry.suggestions[0] ?? []),
  );
  const isComplete = ranges.length > 0 && ranges.length === entries.length;
  return createProblem(problem, text, isComplete ? [ranges] : []);
}

/**
 * Reads the ranges of one row or cell. Every digit of `text` becomes part of a range, of a problem
 * entry, or of a masked number such as a date. Ambiguous text gives a problem entry.
 */
export function parseEntries(text: string, maskedText?: string): ParsedText {
  const spreadsheetValue = detectSpreadsheetValue(text);
  if (spreadsheetValue) {
    return {
      label: '',
      entries: [suggestRestoredText('spreadsheetValue', text, spreadsheetValue.restoredText)],
    };
  }
  // 1,204:4 is page 1204, or page 204 after a row number.
  if (/(?<![\d:.-])\d,\d{3}:/.test(text)) {
    const restoredText = text.replace(THOUSANDS_SEPARATOR, '$1$2');
    return { label: '', entries: [suggestRestoredText('unreadable', text, restoredText)] };
  }

  const source = { text, maskedText: maskedText ?? maskOtherNumbers(text) };
  const matchIterator = findTypedRanges(source.maskedText);
  const firstResult = matchIterator.next();
  if (firstResult.done) {
    const numberLength = /^\d{1,3}[.)]\s(?=\p{L})/u.exec(text)?.[0].length ?? 0;
    return resemblesRange(source.maskedText.slice(numberLength))
      ? { label: '', entries: [createProblem('unreadable', text)] }
      : { label: trimSeparators(text), entries: [] };
  }

  const first = firstResult.value;
  const entries = readMatches(source, matchIterator, first);
  if (first.startOffset === 0) return { label: '', entries };

  const labelOffset = LIST_NUMBER.exec(source.maskedText.slice(0, first.startOffset))?.[0].length;
  const label = trimSeparators(text.slice(labelOffset ?? 0, first.startOffset));
  const maskedLabel = source.maskedText.slice(labelOffset ?? 0, first.startOffset);
  if (/\d/.test(maskedLabel) && resemblesRange(maskedLabel)) {
    return { label: '', entries: prependEntry(createProblem('unreadable', label), entries) };
  }
  const rangeText = text.slice(first.startOffset, first.endOffset);
  const isQualified = QUALIFIER.test(maskedLabel) || isPositionInProse(label, first, rangeText);
  return { label, entries: isQualified ? qualifyEntries(entries, label) : entries };
}
