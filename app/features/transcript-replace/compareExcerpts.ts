import { range as listIndexes, sum, uniq } from 'es-toolkit';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { createLineRange, type LineRange } from '@/data/ranges/lineRange';
import type { Alignment } from './Alignment';
import { diffRegion, getNewSpan, getOldSpan, type Edit } from './findEdits';
import { splitTokens, type Span, type WordSequence } from './WordSequence';

export interface ExcerptPart {
  text: string;
  /** The other version does not have these words. */
  isChanged: boolean;
  /** The words are outside the range, in a turn that it touches. */
  isContext: boolean;
  /** The text starts a turn, or is an ellipsis, which can stand for several turns. */
  startsParagraph: boolean;
}

export interface ExcerptComparison {
  oldParts: ExcerptPart[];
  newParts: ExcerptPart[];
  /** The number of differences after the first MAX_SHOWN_EDIT_COUNT. */
  omittedEditCount: number;
}

/** A long range shows this many lines at each end, besides the lines around its differences. */
const END_LINE_COUNT = 4;
/** Keeps the row of a range that spans many pages short enough to render at once. */
const MAX_SHOWN_EDIT_COUNT = 40;
const ELLIPSIS = '[…]';

function getTurnSpan(words: WordSequence, range: LineRange): Span {
  const span = words.getWordSpan(range);
  return span.start === span.end ? span : words.getTurnSpan(span);
}

/** Lists the lines at both ends of `range`, and those around both ends of each changed span. */
function listShownLineIndexes(
  words: WordSequence,
  range: LineRange,
  changedSpans: readonly Span[],
): number[] {
  const { start, end } = words.getLineSpan(range);
  const turnLines = words.getLineSpan(words.getLineRange(getTurnSpan(words, range)));
  const changedIndexes = changedSpans.flatMap((span) => {
    const lines = words.getLineSpan(words.getLineRange(span));
    const endIndexes = [lines.start, lines.end - 1];
    const nearbyIndexes = endIndexes
      .flatMap((index) => [index - 1, index, index + 1])
      .filter((index) => index >= turnLines.start && index < turnLines.end);
    return span.start === span.end ? nearbyIndexes : [...endIndexes, ...nearbyIndexes];
  });
  return uniq([
    ...listIndexes(start, Math.min(end, start + END_LINE_COUNT)),
    ...listIndexes(Math.max(start, end - END_LINE_COUNT), end),
    ...changedIndexes,
  ]).sort((first, second) => first - second);
}

/** Splits a line at its spaces, and gives each piece the span of the words that it holds. */
function splitLine(words: WordSequence, line: PositionedLine): (Span & { text: string })[] {
  const { start, end } = words.getWordSpan(createLineRange(line));
  const texts = start === end ? [] : (line.text.match(/\S+/g) ?? []);
  const wordCounts = texts.map((text) => splitTokens(text).length);
  // The first piece also holds a turn's marker, so its count is what the other pieces leave.
  wordCounts[0] = end - start - sum(wordCounts.slice(1));
  let offset = start;
  return texts.map((text, index) => {
    const pieceStart = offset;
    offset += wordCounts[index] as number;
    return { text, start: pieceStart, end: offset };
  });
}

/** Returns the text of `range`, shortened if it is long, with `changedSpans` marked. */
export function createExcerpt(
  words: WordSequence,
  range: LineRange,
  changedSpans: readonly Span[] = [],
): ExcerptPart[] {
  const rangeLines = words.getLineSpan(range);
  const parts: ExcerptPart[] = [];
  function appendPart(part: ExcerptPart): void {
    const { text, isChanged, isContext, startsParagraph } = part;
    const lastPart = parts.at(-1);
    if (!startsParagraph && lastPart?.isChanged === isChanged && lastPart.isContext === isContext) {
      lastPart.text += ` ${text}`;
    } else {
      parts.push(part);
    }
  }

  const lineIndexes = listShownLineIndexes(words, range, changedSpans);
  lineIndexes.forEach((lineIndex, index) => {
    const isContext = lineIndex < rangeLines.start || lineIndex >= rangeLines.end;
    if (index > 0 && lineIndexes[index - 1] !== lineIndex - 1) {
      appendPart({ text: ELLIPSIS, isChanged: false, isContext: true, startsParagraph: true });
    }
    for (const { text, start, end } of splitLine(words, words.lines[lineIndex] as PositionedLine)) {
      const isChanged = changedSpans.some(
        (span) => Math.max(span.start, start) < Math.min(span.end, end),
      );
      // A piece without words, such as `--`, has the `start` of the next word.
      const startsParagraph = start < end && words.isTurnBoundary(start);
      appendPart({ text, isChanged, isContext, startsParagraph });
    }
  });
  return parts;
}

function findTurnEdits(alignment: Alignment, oldRange: LineRange, newRange: LineRange): Edit[] {
  const { oldWords, newWords } = alignment;
  const { start: oldStart, end: oldEnd } = getTurnSpan(oldWords, oldRange);
  const { start: newStart, end: newEnd } = getTurnSpan(newWords, newRange);
  // The user can choose lines that the alignment did not pair, so short turns are diffed again.
  const edits =
    diffRegion(oldWords.wordIds, newWords.wordIds, { oldStart, oldEnd, newStart, newEnd }) ??
    alignment.edits.filter(
      (edit) =>
        (edit.oldStart < oldEnd && edit.oldEnd > oldStart) ||
        (edit.newStart < newEnd && edit.newEnd > newStart),
    );
  const continuation = alignment.findAddedContinuation(oldWords.getWordSpan(oldRange));
  // The continuation's old span is made empty, because the words that it replaced are the next turn's.
  return continuation?.newStart === newEnd ? [...edits, { ...continuation, oldEnd }] : edits;
}

/** Returns both ranges' texts with the differences of the whole turns that they touch. */
export function compareExcerpts(
  alignment: Alignment,
  oldRange: LineRange,
  newRange: LineRange | null,
): ExcerptComparison {
  const edits = newRange ? findTurnEdits(alignment, oldRange, newRange) : [];
  const shownEdits = edits.slice(0, MAX_SHOWN_EDIT_COUNT);
  return {
    oldParts: createExcerpt(alignment.oldWords, oldRange, shownEdits.map(getOldSpan)),
    newParts: newRange
      ? createExcerpt(alignment.newWords, newRange, shownEdits.map(getNewSpan))
      : [],
    omittedEditCount: edits.length - shownEdits.length,
  };
}
