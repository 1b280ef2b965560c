import { findFirstIndex } from '@/data/core/findFirstIndex';
import type { TextSpan } from '@/data/core/transcriptText';
import { BLOCK_MARKER } from './brief';
import { findMentions, type Mention } from './findMentions';

export interface QuotedSpan extends TextSpan {
  /** Without the enclosing quotation marks. */
  text: string;
  isBlock: boolean;
}

const MASK_CHARACTER = '\uE002';
const DEFINITION_OPENING = /[([](?:(?:hereinafter|hereafter|the|collectively|together),?\s+)*$/;
const DEFINED_NAME = /^[A-Z\d]\S*(?: (?:[A-Z\d&]\S*|of|the|and|dep\S*|transcript)){0,4}$/;
const PINPOINT_BEFORE_PARENTHESIS =
  /(?::\d+|\b(?:at|Dep\.|Tr\.) \d+|[Ii]d\.)[-–—\d:, ]*(?:, [A-Z][a-z.]+ \d+, \d{4})?(?: ?\([^()]*\))? ?\($/;
// Besides the marks, what ends a quotation whose closing mark is missing: a paragraph or a citation.
const QUOTATION_TOKEN = /["“”„‘’'\n]|\b(?:Depo?|Tr|Id)\.,? (?:at )?\d+:\d/g;
/** No citation's name is longer. */
const MAX_CITATION_NAME_LENGTH = 90;

/** Decides by the adjacent characters first, since word processors often curl a mark the wrong way. */
function isOpeningMark(text: string, index: number): boolean {
  const mark = text[index] as string;
  const followsGap = /^[\s([:—–\uE000-]?$/.test(text[index - 1] ?? '');
  const precedesGap = /^[\s),;\uE001]?$/.test(text[index + 1] ?? '');
  if (followsGap !== precedesGap && !/[—–-]/.test(text[index - 1] ?? ''))
    return followsGap && mark !== '’';
  return /[“„‘]/.test(mark) || (followsGap && /["']/.test(mark) && !precedesGap);
}

/** True if the paragraph at `offset` continues a quotation: it opens one again, or closes one first. */
function continuesQuotation(text: string, offset: number): boolean {
  const pattern = /["“”\n]/g;
  pattern.lastIndex = offset;
  const match = pattern.exec(text);
  if (!match || match[0] === '\n') return false;
  return match.index === offset || !isOpeningMark(text, match.index);
}

/** Returns the offset of the name of the citation that ends at `endOffset`, from `minOffset` on. */
function findCitationStart(text: string, minOffset: number, endOffset: number): number {
  const offset = Math.max(minOffset, endOffset - MAX_CITATION_NAME_LENGTH);
  const mention = [...findMentions(text.slice(offset, endOffset))].at(-1);
  return offset + text.slice(offset, offset + (mention?.startOffset ?? 0)).trimEnd().length;
}

/** Finds the outermost quotations in quotation marks. */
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

  for (const { 0: token, index } of `${text}\n`.matchAll(QUOTATION_TOKEN)) {
    const isSingleMark = "‘’'".includes(token);
    if (token === '\n' || token.length > 1) {
      // A single mark that never closes is an apostrophe, as in `'em`.
      if (depth === 0 || isSingle) depth = 0;
      else if (token !== '\n')
        closeQuotation(findCitationStart(text, startOffset + 1, index + token.length), 0);
      else if (!continuesQuotation(text, index + 1)) closeQuotation(index, 0);
    } else if (depth === 0 || (isSingle && !isSingleMark)) {
      const isDetached = token === '"' && text[index - 1] === ' ';
      if (!isDetached && !isOpeningMark(text, index)) continue;
      if (isSingleMark && /\d/.test(text[index + 1] ?? '')) continue;
      [depth, startOffset, isSingle] = [1, index, isSingleMark];
    } else if (isSingle) {
      if (!/[\p{L}\d]/u.test(text[index + 1] ?? '')) closeQuotation(index, 1);
    } else if (!isSingleMark && text[index - 1] !== '\n') {
      const isNested = isOpeningMark(text, index) && !/[—–-]/.test(text[index - 1] ?? '');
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

/** Unformatted paragraphs with more characters than this before a citation are not a quotation. */
export const MAX_PLAIN_BLOCK_LENGTH = 3000;
const QUESTION_OPENING = /^(?:Q[.:]?|Question:)\s/;
const TURN_OPENING = /^(?:A[.:\t]|Answer:|[A-Z][A-Z. ]+:|[.*…\s]+$|\[)/;
const LIST_OR_QUOTATION_OPENING = /^(?:["“•●▪-]|\(?\w[.)]\s)/;
const CITATION_LEAD = /^[\s(\uE000]*(?:(?:See|also|e\.g\.|Accord)[\s,]*)*$/;

/** Removes the spaces, parenthesis and `See` with which `text` leads to a citation. */
export function removeCitationLead(text: string): string {
  const [citationLead = ''] = /(?:[\s(\uE001]|\bSee\b)+$/.exec(text.slice(-40)) ?? [];
  return text.slice(0, text.length - citationLead.length);
}

/**
 * Finds block quotations: paragraphs that Word formats as one, a run of paragraphs from a `Q.` on,
 * and paragraphs between a colon and a citation. A block ends where a citation starts.
 */
export function findBlockQuotations(text: string, mentions: readonly Mention[]): QuotedSpan[] {
  const citingMentions = mentions.filter(
    ({ kind, pinpoints }) => pinpoints.length > 0 || kind === 'id',
  );
  const findNextMention = (offset: number): Mention | undefined =>
    citingMentions[
      findFirstIndex(
        citingMentions.length,
        (index) => (citingMentions[index] as Mention).startOffset >= offset,
      )
    ];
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
    const leadsToCitation = (): boolean => {
      if (hasCitation || citationOffset - offset > MAX_PLAIN_BLOCK_LENGTH) return false;
      const before = text.slice(paragraphEnd, citationOffset);
      return (
        !before.includes(':\n') && startsWithCitation(paragraphEnd + before.lastIndexOf('\n') + 1)
      );
    };
    const continuesBlock: boolean =
      (isOpen || followsColon) &&
      (TURN_OPENING.test(paragraph) ||
        (!LIST_OR_QUOTATION_OPENING.test(paragraph) &&
          !paragraph.endsWith(':') &&
          leadsToCitation()));
    const isBlock: boolean =
      !startsWithCitation(offset) &&
      (paragraph.startsWith(BLOCK_MARKER) || QUESTION_OPENING.test(paragraph) || continuesBlock);
    if (isBlock) {
      const startOffset = isOpen ? (blocks.pop() as TextSpan).startOffset : offset;
      const words = text.slice(offset, Math.min(paragraphEnd, citationOffset));
      blocks.push({ startOffset, endOffset: offset + removeCitationLead(words).length });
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

const SPEECH_VERB = String.raw`\b(?:testifie[ds]|sa(?:id|ys)|state[ds]|swore|explain(?:ed|s)|admit(?:ted|s)|concede[ds]|answer(?:ed|s)|replie[ds]|respond(?:ed|s)|put it)`;
/** `Doe testified as follows:` */
const QUOTATION_INTRODUCTION = new RegExp(String.raw`${SPEECH_VERB}(?: as follows)?,?$`);
/** `Doe admitted three things:`, `His testimony is clear:` */
const POSSIBLE_INTRODUCTION = new RegExp(
  String.raw`(?:${SPEECH_VERB}|\b(?:testimony|answer|words|exchange))\b[^.\n]*$`,
);
const MAX_INTRODUCTION_LENGTH = 80;
/** A question and its answer that do not start a paragraph. The lookbehind skips a middle initial. */
const INLINE_EXCHANGE = /(?<![\p{L}\d] ?)Q[.:]? \p{Lu}[^\n]{0,500}?[?.]\s+A[.:]? /u;
const NUMBERED_PARAGRAPH = /^(?:\S+ )?(?:No\. )?\(?\d+[.):]/;

export interface UnmarkedPassage {
  startOffset: number;
  /** True for one paragraph after a verb of speech and a colon. */
  isIntroduced: boolean;
}

/** Returns the offset of the last paragraph of `text` if the citation after `text` starts the next one. */
function findParagraphBeforeCitation(text: string): number | null {
  const passage = removeCitationLead(text);
  const offset = passage.lastIndexOf('\n') + 1;
  const paragraph = passage.slice(offset);
  const canBeBlock =
    offset > 0 &&
    /^\n\(?$/.test(text.slice(passage.length)) &&
    /[.?!]$/.test(paragraph) &&
    !paragraph.includes('“') &&
    !LIST_OR_QUOTATION_OPENING.test(paragraph) &&
    !NUMBERED_PARAGRAPH.test(paragraph);
  return canBeBlock ? offset : null;
}

/**
 * Finds the offset from which the rest of `span` of `maskedText` can be a quotation without marks:
 * after a colon, at a `Q.`, or at a paragraph whose citation starts the next one. A colon needs a
 * word about testimony before it, unless one whole paragraph follows.
 */
export function findUnmarkedPassage(maskedText: string, span: TextSpan): UnmarkedPassage | null {
  const text = maskedText.slice(span.startOffset, span.endOffset);
  for (const { 0: colon, index } of text.matchAll(/:\uE001?\s+/g)) {
    const passage = removeCitationLead(text.slice(index + colon.length));
    if (!/\p{L}/u.test(passage) || LIST_OR_QUOTATION_OPENING.test(passage)) continue;
    const colonOffset = span.startOffset + index;
    const before = maskedText.slice(
      Math.max(0, colonOffset - MAX_INTRODUCTION_LENGTH),
      colonOffset,
    );
    const isParagraph = colon.includes('\n') && !passage.includes('\n');
    if (!isParagraph && !POSSIBLE_INTRODUCTION.test(before)) continue;
    const isIntroduced = isParagraph && QUOTATION_INTRODUCTION.test(before);
    return { startOffset: colonOffset + colon.length, isIntroduced };
  }
  const offset = INLINE_EXCHANGE.exec(text)?.index ?? findParagraphBeforeCitation(text);
  return offset === null ? null : { startOffset: span.startOffset + offset, isIntroduced: false };
}
