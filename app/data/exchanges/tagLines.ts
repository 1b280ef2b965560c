import { createYieldPoint } from '@/data/core/progress';
import type { TranscriptLine, TranscriptPage } from '@/data/core/transcriptText';
import { countHeaderLines } from './countHeaderLines';
import { findExchanges, isPrompt } from './findExchanges';
import { endsSentence, findTurns, isIndented, type TextTurn } from './findTurns';
import { encodeLineTag } from './lineTags';

/**
 * The version of what is derived from a transcript's text: line tags and the search
 * index. Raise it when their rules change, and start-up derives them again for stored transcripts.
 */
export const ANALYSIS_VERSION = 4;

export interface TaggedPage extends TranscriptPage {
  /** One character for each of `lines`, which `getLineTag` decodes. */
  lineTags: string;
}

/** Text without indentation is cut at the first sentence that ends a line after about a page. */
const MAX_PARAGRAPH_LINE_COUNT = 25;
/** A line under this share of the next one's length was not wrapped: its paragraph ended. */
const SHORT_LINE_RATIO = 0.6;
const TURNS_PER_YIELD = 200;

const NO_FLAGS = { startsTurn: false, startsPassage: false, isPrompt: false };
const BLANK_TAG = encodeLineTag({ role: 'blank', ...NO_FLAGS });
const HEADER_TAG = encodeLineTag({ role: 'header', ...NO_FLAGS });

/** `lineCount` is the length so far of the paragraph that the line at `index` would continue. */
function startsParagraph(texts: readonly string[], index: number, lineCount: number): boolean {
  const previousText = texts[index - 1] as string;
  return (
    endsSentence(previousText) &&
    (isIndented(texts, index) ||
      lineCount >= MAX_PARAGRAPH_LINE_COUNT ||
      previousText.length < (texts[index] as string).length * SHORT_LINE_RATIO)
  );
}

/** Returns one character, an encoded tag, for each of `texts`, the lines that are neither blank nor headers. */
async function tagTexts(texts: readonly string[]): Promise<string> {
  const yieldIfDue = createYieldPoint();
  const turns = await findTurns(texts, yieldIfDue);
  const exchanges = await findExchanges(texts, turns, yieldIfDue);
  const tags: string[] = [];
  let exchangeIndex = 0;
  for (let turnIndex = 0; turnIndex < turns.length; turnIndex += 1) {
    const turn = turns[turnIndex] as TextTurn;
    if (turnIndex > (exchanges[exchangeIndex]?.lastIndex ?? Infinity)) exchangeIndex += 1;
    const questionIndex = exchanges[exchangeIndex]?.firstIndex ?? Infinity;
    const continuesExchange = turnIndex > questionIndex;
    const hasParagraphs = turnIndex < questionIndex && turn.role !== 'note';
    const tag = {
      role: turn.role,
      startsTurn: true,
      startsPassage: !continuesExchange,
      isPrompt: continuesExchange && isPrompt(texts, turn),
    };
    tags.push(encodeLineTag(tag));
    tag.startsTurn = false;
    tag.startsPassage = false;
    const continuationTag = encodeLineTag(tag);
    if (turnIndex % TURNS_PER_YIELD === 0) await yieldIfDue();
    if (!hasParagraphs) {
      tags.push(continuationTag.repeat(turn.endIndex - turn.startIndex - 1));
      continue;
    }
    let paragraphIndex = turn.startIndex;
    for (let index = turn.startIndex + 1; index < turn.endIndex; index += 1) {
      tag.startsPassage = startsParagraph(texts, index, index - paragraphIndex);
      if (tag.startsPassage) paragraphIndex = index;
      tags.push(tag.startsPassage ? encodeLineTag(tag) : continuationTag);
    }
  }
  return tags.join('');
}

/**
 * Decides for every line of a whole transcript who speaks, and where turns and passages start.
 * Search, selection, quotations and the completeness check all read these tags.
 */
export async function tagLines(pages: readonly TranscriptPage[]): Promise<TaggedPage[]> {
  const yieldIfDue = createYieldPoint();
  const headerCounts = countHeaderLines(pages);
  const texts: string[] = [];
  // For each page, the indexes of its blank lines, and the end of its other lines in `texts`.
  const layouts: { blankIndexes: number[]; endIndex: number }[] = [];
  for (const [pageIndex, { lines }] of pages.entries()) {
    const blankIndexes: number[] = [];
    for (let index = headerCounts[pageIndex] as number; index < lines.length; index += 1) {
      const { text } = lines[index] as TranscriptLine;
      if (text.trim() === '') blankIndexes.push(index);
      else texts.push(text);
    }
    layouts.push({ blankIndexes, endIndex: texts.length });
    await yieldIfDue();
  }
  const textTags = await tagTexts(texts);
  return layouts.map(({ blankIndexes, endIndex }, pageIndex) => {
    let lineTags =
      HEADER_TAG.repeat(headerCounts[pageIndex] as number) +
      textTags.slice(layouts[pageIndex - 1]?.endIndex, endIndex);
    for (const index of blankIndexes) {
      lineTags = lineTags.slice(0, index) + BLANK_TAG + lineTags.slice(index);
    }
    return { ...(pages[pageIndex] as TranscriptPage), lineTags };
  });
}
