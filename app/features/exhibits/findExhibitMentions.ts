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
  /** One span for each line that the mention covers. */
  spans: [MentionSpan, ...MentionSpan[]];
}

type TextMention = Omit<ExhibitMention, 'spans'> & { startOffset: number; endOffset: number };

const PRECEDING_WORD_PATTERN = /(?:^|\s)\(?([^\s(]+?)(?:['’]s)?\s+$/;
const DETERMINERS = new Set(['a', 'an', 'the', 'this', 'that', 'which', 'what', 'each', 'every']);
const LIST_SEPARATOR_PATTERN = /^(?:,?\s+(and|or|through|&)|,)\s+/i;
const LIST_ITEM_WINDOW = 200;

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
    if (isOrdinarySpeech(match, precedingWord)) return [];
    const { keyword, number, party, startOffset, endOffset } = match;
    const mention = { number, party, startOffset, endOffset, precedingWord };
    return /s\.?$/i.test(keyword) ? [mention, ...findListItems(text, mention)] : mention;
  });
}

/** Rules out `my ex 7 years ago`, `exhibit a tendency`, `exhibit two flaws` and `THE EXHIBIT I SAW`. */
function isOrdinarySpeech(
  { keyword, writtenNumber }: ReferenceMatch,
  precedingWord: string,
): boolean {
  if (/^exs?\.?$/.test(keyword)) return true;
  if (/\d/.test(writtenNumber)) return false;
  const isCapitalized = keyword.startsWith('E') && !/^[a-z]{1,2}$/.test(writtenNumber);
  return !isCapitalized || DETERMINERS.has(precedingWord);
}

/** Returns the `8` and the `9` of `Exhibits 7, 8 and 9`. */
function findListItems(text: string, firstItem: TextMention): TextMention[] {
  const items: TextMention[] = [];
  let offset = firstItem.endOffset;
  for (;;) {
    const followingText = text.slice(offset, offset + LIST_ITEM_WINDOW);
    const separator = LIST_SEPARATOR_PATTERN.exec(followingText);
    const item = separator && readLeadingNumber(followingText.slice(separator[0].length));
    if (!separator || !item) return items;
    const startOffset = offset + separator[0].length;
    offset = startOffset + item.length;
    items.push({ ...firstItem, number: item.number, startOffset, endOffset: offset });
    const isLastItem = separator[1] !== undefined;
    if (isLastItem) return items;
  }
}
