import type { LinePosition } from '@/data/ranges/lineRange';
import { findSpeakerMark } from '@/data/core/speakers';
import type { TextSpan } from '@/data/core/transcriptText';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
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
// A capital letter marks a name only in mixed case and after the start of a sentence.
const PROPER_NOUN_PATTERN = /[a-z,]\s+[A-Z][a-z]+\s+$/;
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
    const isQualified =
      party === null &&
      (POSSESSIVE_PATTERN.test(qualifierText) || PROPER_NOUN_PATTERN.test(qualifierText));
    const mention = { number, party, startOffset, endOffset, precedingWord, isQualified };
    const startsList = keyword === '' || /s\.?$/i.test(keyword);
    return [mention, ...findListItems(text, mention, startsList)];
  });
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
