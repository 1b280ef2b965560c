import { findFirstIndex } from '@/data/core/findFirstIndex';
import type { TextSpan } from '@/data/core/transcriptText';
import { BLOCK_MARKER } from './brief';
import type { Mention } from './findMentions';

export interface QuotedSpan extends TextSpan {
  /** Without the enclosing quotation marks. */
  text: string;
  isBlock: boolean;
}

const MASK_CHARACTER = '\uE002';
const DEFINITION_OPENING = /[([](?:(?:hereinafter|hereafter|the|collectively|together),?\s+)*$/;
const DEFINED_NAME = /^[A-Z\d]\S*(?: \S+){0,4}$/;
const PINPOINT_BEFORE_PARENTHESIS =
  /(?::\d+|\b(?:at|Dep\.|Tr\.) \d+|[Ii]d\.)[-–—\d:, ]*(?:, [A-Z][a-z.]+ \d+, \d{4})?(?: ?\([^()]*\))? ?\($/;
const QUOTATION_MARK = /["“”„‘’'\n]/g;

function isOpeningMark(text: string, index: number): boolean {
  const isAfterGap = /^[\s([—–\uE000-]?$/.test(text[index - 1] ?? '');
  return /[“„‘]/.test(text[index] as string) || (isAfterGap && /\S/.test(text[index + 1] ?? ''));
}

/** Finds the outermost quotations in quotation marks. One left open ends with its paragraph. */
export function findInlineQuotations(text: string): QuotedSpan[] {
  const spans: QuotedSpan[] = [];
  let [depth, startOffset, isSingle] = [0, 0, false];

  function closeQuotation(endIndex: number, markLength: number): void {
    depth = 0;
    const quotedText = text.slice(startOffset + 1, endIndex);
    const before = text.slice(Math.max(0, startOffset - 50), startOffset);
    // `("Doe Dep.")` defines a name, but a parenthesis after a pinpoint quotes the cited lines.
    const isDefinition =
      /[)\]]/.test(text[endIndex + 1] ?? '') &&
      DEFINED_NAME.test(quotedText) &&
      DEFINITION_OPENING.test(before) &&
      !PINPOINT_BEFORE_PARENTHESIS.test(before);
    if (isDefinition || !/[\p{L}\d]/u.test(quotedText)) return;
    spans.push({ startOffset, endOffset: endIndex + markLength, text: quotedText, isBlock: false });
  }

  for (const { 0: mark, index } of `${text}\n`.matchAll(QUOTATION_MARK)) {
    const isSingleMark = "‘’'".includes(mark);
    if (mark === '\n') {
      // A single mark that never closes is an apostrophe, as in `'90s`.
      if (depth > 0 && !isSingle) closeQuotation(index, 0);
      depth = 0;
    } else if (depth === 0 || (isSingle && !isSingleMark)) {
      if (mark === '’' || mark === '”' || !isOpeningMark(text, index)) continue;
      if (isSingleMark && /\d/.test(text[index + 1] ?? '')) continue;
      [depth, startOffset, isSingle] = [1, index, isSingleMark];
    } else if (isSingle) {
      if (!/[\p{L}\d]/u.test(text[index + 1] ?? '')) closeQuotation(index, 1);
    } else if (!isSingleMark) {
      const isNested =
        mark !== '”' && isOpeningMark(text, index) && !/[—–-]/.test(text[index - 1] ?? '');
      depth += isNested ? 1 : -1;
      if (depth === 0) closeQuotation(index, 1);
    }
  }
  return spans;
}

/** Hides the words of quotations, which can look like citations, and keeps their last punctuation. */
export function maskQuotations(text: string, spans: readonly QuotedSpan[]): string {
  let maskedText = '';
  for (const span of spans) {
    const ending = /[.?!]["”’']*$/.exec(text.slice(span.endOffset - 4, span.endOffset))?.[0] ?? '';
    maskedText += `${text.slice(maskedText.length, span.startOffset)}“`;
    maskedText = maskedText.padEnd(span.endOffset - ending.length, MASK_CHARACTER) + ending;
  }
  return maskedText + text.slice(maskedText.length);
}

const CITATION_LEAD = /^[\s(\uE000]*(?:(?:See|also|e\.g\.|Accord)[\s,]*)*$/;

/**
 * Finds block quotations: paragraphs that Word formats as one, a run of paragraphs from a `Q.` on,
 * and a paragraph between a colon and a citation. A block ends where a citation starts.
 */
export function findBlockQuotations(text: string, mentions: readonly Mention[]): QuotedSpan[] {
  const cited = mentions.filter(({ kind, pinpoints }) => pinpoints.length > 0 || kind === 'id');
  const findNextMention = (offset: number): Mention | undefined =>
    cited[findFirstIndex(cited.length, (index) => (cited[index] as Mention).startOffset >= offset)];
  const startsWithCitation = (offset: number): boolean => {
    const citationOffset = findNextMention(offset)?.startOffset ?? Infinity;
    return citationOffset - offset < 20 && CITATION_LEAD.test(text.slice(offset, citationOffset));
  };

  const blocks: TextSpan[] = [];
  let [offset, isOpen, followsColon] = [0, false, false];
  for (const paragraph of text.split('\n')) {
    const paragraphEnd = offset + paragraph.length;
    const citationOffset = findNextMention(offset)?.startOffset ?? Infinity;
    const hasCitation = citationOffset < paragraphEnd;
    const isBlock: boolean =
      !startsWithCitation(offset) &&
      (paragraph.startsWith(BLOCK_MARKER) ||
        /^Q[.:]?\s/.test(paragraph) ||
        ((isOpen || followsColon) &&
          /^(?:A[.:]|A\t|[A-Z][A-Z. ]+:|[.*…\s]+$|\[)/.test(paragraph)) ||
        (followsColon &&
          !hasCitation &&
          !/["“]/.test(paragraph[0] ?? '') &&
          startsWithCitation(paragraphEnd + 1)));
    if (isBlock) {
      const startOffset = isOpen ? (blocks.pop() as TextSpan).startOffset : offset;
      const words = text.slice(offset, Math.min(paragraphEnd, citationOffset));
      const endOffset = offset + words.replace(/(?:[\s(\uE001]|\bSee\b)+$/, '').length;
      blocks.push({ startOffset, endOffset });
    }
    isOpen = isBlock && !hasCitation && !paragraph.endsWith('\uE001');
    followsColon = /:\uE001?$/.test(paragraph);
    offset = paragraphEnd + 1;
  }
  return blocks.map((block) => ({
    ...block,
    text: text.slice(block.startOffset, block.endOffset).replaceAll(BLOCK_MARKER, ''),
    isBlock: true,
  }));
}
