import type { LinePosition } from '@/data/ranges/lineRange';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { TextSpan } from '@/data/core/transcriptText';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { STOP_WORDS } from '@/features/search/stopWords';
import {
  findReferences,
  getQualifierText,
  readLeadingNumber,
  type ExhibitReference,
  type ReferenceMatch,
} from './exhibitReference';

export type MentionSpan = LinePosition & TextSpan;

export interface ExhibitMention extends ExhibitReference {
  /** In lower case. It can name a witness, as in `Doe Exhibit 7`. */
  precedingWord: string;
  /** Whether `precedingWord` reads as the exhibit's owner, as in `Acme's Exhibit 7`. */
  isQualified: boolean;
  /** One span for each line that the mention covers. */
  spans: [MentionSpan, ...MentionSpan[]];
}

type TextMention = Omit<ExhibitMention, 'spans'> & { startOffset: number; endOffset: number };

const PRECEDING_WORD_PATTERN = /(?:^|\s)\(?([^\s(]+?)(?:['’]s)?\s+$/;
const POSSESSIVE_PATTERN =
  /\b(?!(?:it|that|he|she|here|there|what|where|who|how|let)['’])\w+(?:['’]s|s['’])\s+$/i;
/** A capitalized word inside a sentence, which is a name even if it is also a common word. */
const PROPER_NOUN_PATTERN = /[a-z,]\s+[A-Z][a-z]+\s+$/;
/** Any other word before a period ends a sentence. */
const COMPANY_SUFFIX_PATTERN = /\b(?:co|corp|inc|ltd|l\.?l\.?[cp])\.\s+$/i;
const LAST_WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}&'’-]+(?=\s+$)/u;
const CONTRACTION_ENDING_PATTERN = /n['’]t$|['’][a-z]+$/;
/** Words that introduce an exhibit in testimony. Any other capitalized word can be its owner. */
const INTRODUCTORY_WORDS = new Set([
  ...STOP_WORDS,
  ...`actually admit admitted admitting after again against alright although back because before
  beside besides between both bring call called check compare comparing concerning consider display
  down either examine finally find first get give given hand handed handing identified identify
  including introduce jury last let like look looking mark marked marking maybe mean mentioned move
  neither next no nor not now offer offered offering oh once only open over perhaps please plus
  previously publish pull put read reading receive received recall recognize reference referencing
  regarding remember review reviewed reviewing right saw say see seen show showed showing shown
  since sorry specifically still sure take thereupon through today try under unless unlike until
  use using well whereas whereupon whether while will within without witness yeah yes yet`.split(
    /\s+/,
  ),
]);
const DETERMINERS = new Set(['a', 'an', 'the', 'this', 'that', 'which', 'what', 'each', 'every']);
const LIST_SEPARATOR_PATTERN = /^(?:,?\s+(and|or|through|&)|,)\s+/i;
// Long enough for a separator, a line's indentation and one exhibit number.
const MAX_LIST_ITEM_LENGTH = 200;

/**
 * Finds the exhibit mentions in consecutive lines. A mention can wrap over a line or a page, so
 * include the neighbors of the lines of interest.
 */
export function findExhibitMentions(lines: readonly PositionedLine[]): ExhibitMention[] {
  const mentions = findMentionsInText(lines.map(({ text }) => text).join('\n'));
  let lineIndex = 0;
  let lineStartOffset = 0;
  return mentions.flatMap(({ startOffset, endOffset, ...fields }) => {
    while (lineStartOffset + (lines[lineIndex]?.text.length ?? Infinity) < startOffset) {
      lineStartOffset += (lines[lineIndex]?.text.length ?? 0) + 1;
      lineIndex += 1;
    }
    const [firstSpan, ...otherSpans] = createSpans(
      lines,
      lineIndex,
      startOffset - lineStartOffset,
      endOffset - lineStartOffset,
    );
    return firstSpan ? { ...fields, spans: [firstSpan, ...otherSpans] } : [];
  });
}

/** Offsets count from the line at `firstIndex`. Returns no spans if the speaker changes within. */
function createSpans(
  lines: readonly PositionedLine[],
  firstIndex: number,
  startOffset: number,
  endOffset: number,
): MentionSpan[] {
  const spans: MentionSpan[] = [];
  let remainingLength = endOffset;
  for (let index = firstIndex; remainingLength > 0; index += 1) {
    const positionedLine = lines[index];
    if (!positionedLine) break;
    const { page, line, text } = positionedLine;
    // `marked as Exhibit⏎A.  Yes` does not mention Exhibit A.
    if (index > firstIndex && findSpeakerMark(text)) return [];
    const spanStart = index === firstIndex ? startOffset : text.search(/\S/);
    const spanEnd = text.slice(0, remainingLength).trimEnd().length;
    if (spanStart >= 0) spans.push({ page, line, startOffset: spanStart, endOffset: spanEnd });
    remainingLength -= text.length + 1;
  }
  return spans;
}

function findMentionsInText(text: string): TextMention[] {
  return findReferences(text).flatMap((match) => {
    const qualifierText = getQualifierText(text, match.startOffset);
    const precedingWord = PRECEDING_WORD_PATTERN.exec(qualifierText)?.[1]?.toLowerCase() ?? '';
    if (isFalsePositive(match, precedingWord)) return [];
    const { keyword, number, party, startOffset, endOffset } = match;
    const isQualified = party === null && endsWithOwnerName(qualifierText);
    const mention = { number, party, startOffset, endOffset, precedingWord, isQualified };
    const startsList = keyword === '' || /s\.?$/i.test(keyword);
    return [mention, ...findListItems(text, mention, startsList)];
  });
}

/** Whether the last word of `qualifierText` can be the name of an exhibit's owner. */
function endsWithOwnerName(qualifierText: string): boolean {
  const namePatterns = [POSSESSIVE_PATTERN, PROPER_NOUN_PATTERN, COMPANY_SUFFIX_PATTERN];
  if (namePatterns.some((pattern) => pattern.test(qualifierText))) return true;
  // At the start of a sentence, or in all capitals, only INTRODUCTORY_WORDS tells `See` from `Acme`.
  const word = LAST_WORD_PATTERN.exec(qualifierText)?.[0] ?? '';
  const lowerCaseWord = word.toLowerCase();
  return (
    word !== lowerCaseWord &&
    !INTRODUCTORY_WORDS.has(lowerCaseWord.replace(CONTRACTION_ENDING_PATTERN, ''))
  );
}

/** Rules out `my ex 7 years ago`, `exhibit a tendency`, `exhibit two flaws` and `THE EXHIBIT I SAW`. */
function isFalsePositive(
  { keyword, writtenNumber }: ReferenceMatch,
  precedingWord: string,
): boolean {
  if (/^exs?\.?$/.test(keyword)) return true;
  if (keyword === '' || /\d/.test(writtenNumber)) return false;
  const isCapitalized = keyword.startsWith('E') && !/^[a-z]{1,2}$/.test(writtenNumber);
  return !isCapitalized || DETERMINERS.has(precedingWord);
}

/** Reads the `B` after `14A` as `14B`. It must be a later letter, and `I` must follow `H`. */
function readLetterItem(
  text: string,
  previousNumber: string,
): { number: string; length: number } | null {
  const letter = /^[A-Z](?![\w'’-])/.exec(text)?.[0];
  const [, digits, previousLetter] = /^(.*\d|)([A-Z])$/.exec(previousNumber) ?? [];
  if (!letter || !previousLetter || letter <= previousLetter) return null;
  return letter === 'I' && previousLetter !== 'H' ? null : { number: digits + letter, length: 1 };
}

/** Returns the `8` and `9` of `Exhibits 7, 8 and 9`. Without `acceptsNumbers`, only letters follow. */
function findListItems(
  text: string,
  firstItem: TextMention,
  acceptsNumbers: boolean,
): TextMention[] {
  const items: TextMention[] = [];
  let offset = firstItem.endOffset;
  for (;;) {
    const followingText = text.slice(offset, offset + MAX_LIST_ITEM_LENGTH);
    const separator = LIST_SEPARATOR_PATTERN.exec(followingText);
    if (!separator) return items;
    const itemText = followingText.slice(separator[0].length);
    const item =
      readLetterItem(itemText, (items.at(-1) ?? firstItem).number) ??
      (acceptsNumbers && readLeadingNumber(itemText));
    if (!item) return items;
    const startOffset = offset + separator[0].length;
    offset = startOffset + item.length;
    items.push({ ...firstItem, number: item.number, startOffset, endOffset: offset });
    const isLastItem = separator[1] !== undefined;
    if (isLastItem) return items;
  }
}
