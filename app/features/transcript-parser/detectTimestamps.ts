import { sumBy } from 'es-toolkit';
import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { TIME_PATTERN } from './parseLinePrefix';
import type { LineRows, PageRows } from './parserTypes';
import { ValueCounter } from './ValueCounter';

/** A time at one end of a row's text. */
interface TimeMatch {
  timestamp: string;
  /** The time with its digits masked, which distinguishes `10:28:30` from `10:28 AM`. */
  format: string;
  startOffset: number;
  endOffset: number;
  /** More than one space separates it from the text. */
  hasWideGap: boolean;
}

interface TimestampColumn {
  format: string;
  /** The offset at which most stamps start. */
  startOffset: number;
  /** Text extracted from a PDF, and stamps at a fixed distance from the text, are not aligned. */
  isAligned: boolean;
  /** So many lines end with such a time that it needs no wide gap to be a stamp. */
  isOnMostLines: boolean;
}

/** The columns of a file's time stamps, other than before the line number. */
export interface TimestampLayout {
  afterNumber: TimestampColumn | null;
  rightMargin: TimestampColumn | null;
}

const LEADING_TIME = new RegExp(
  String.raw`^([ \t]{0,12})[[(]?(${TIME_PATTERN})[\])]?(?=(\s\s|\t|$)|\s)`,
);
const TRAILING_TIME = new RegExp(String.raw`(\s\s|\t|\s)[[(]?(${TIME_PATTERN})[\])]?$`);
/** Holds the longest time, `[10:28:30.120 a.m.]`, and the gap before it. */
const MAX_SUFFIX_LENGTH = 22;
const ONLY_SPEAKER_MARK = /^\s*(?:[QA][.:]?|[A-Z. ]{3,30}:)$/;
// A caption or an index has up to 3 times after a wide gap, but seldom with seconds. Stamps without
// seconds change about once a minute, so they are on at least one line of each page, or 4% of lines.
const MIN_SHARE_WITHOUT_SECONDS = 0.03;
const MIN_COUNT_WITHOUT_SECONDS = 4;
/** A single time with seconds can be testimony, so a column needs two. */
const MIN_COUNT_WITH_SECONDS = 2;
/** Allows for a few spoken times to the left of the column. */
const MIN_ALIGNED_SHARE = 0.95;
/** No stamp at the right margin starts within this many columns of the line number. */
const MIN_RIGHT_MARGIN_OFFSET = 30;
/** A time with less indentation on an empty line is a stamp after the line number. */
const MIN_EMPTY_LINE_INDENTATION = 5;

/** A time is a stamp only if the file has a column of such times. Any other time was spoken. */
export async function detectTimestamps(
  pages: readonly PageRows[],
  yieldIfDue: YieldPoint,
): Promise<TimestampLayout> {
  const leadingCounts = createTimeCounts();
  const trailingCounts = createTimeCounts();
  let lineCount = 0;
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page) => {
    lineCount += page.length;
    for (let index = 0; index < page.length; index += 1) {
      const { row } = page[index] as LineRows;
      if (!row.text.includes(':', row.prefix.endOffset)) continue;
      const trailingMatch = matchTrailingTime(row.text, row.prefix.endOffset);
      if (trailingMatch) countTime(trailingCounts, trailingMatch);
      else countTime(leadingCounts, matchLeadingTime(row.text, row.prefix.endOffset));
    }
  });
  return {
    afterNumber: findColumn(leadingCounts, lineCount),
    rightMargin: findColumn(trailingCounts, lineCount),
  };
}

/** Splits `rowText`, from `textOffset` on, into text and time stamp. The text keeps its indentation. */
export function extractTimestamp(
  rowText: string,
  textOffset: number,
  { afterNumber, rightMargin }: TimestampLayout,
): { text: string; timestamp: string | null } {
  if ((afterNumber ?? rightMargin) !== null && rowText.includes(':', textOffset)) {
    const trailingTime = rightMargin && matchTrailingTime(rowText, textOffset);
    if (trailingTime && isInColumn(trailingTime, rightMargin)) {
      return {
        text: rowText.slice(textOffset, trailingTime.startOffset).trimEnd(),
        timestamp: trailingTime.timestamp,
      };
    }
    const leadingMatch = afterNumber && matchLeadingTime(rowText, textOffset);
    if (leadingMatch && hasColumnFormat(leadingMatch, afterNumber)) {
      const padding = ' '.repeat(leadingMatch.endOffset - textOffset);
      return {
        text: (padding + rowText.slice(leadingMatch.endOffset)).trimEnd(),
        timestamp: leadingMatch.timestamp,
      };
    }
  }
  return { text: rowText.slice(textOffset), timestamp: null };
}

/** A column of times with a.m. and p.m., in any spelling, also accepts `noon` in their position. */
function hasColumnFormat({ format }: TimeMatch, column: TimestampColumn): boolean {
  return (
    format === column.format ||
    (/noon$/i.test(format) &&
      format.replace(/ ?noon$/i, '') === /^(.*0) ?a/.exec(column.format)?.[1])
  );
}

function isInColumn(match: TimeMatch, column: TimestampColumn): boolean {
  if (!hasColumnFormat(match, column)) return false;
  // The offset is higher after a full line, and can be 1 lower after a line number of one digit.
  const distance = match.startOffset - column.startOffset;
  return column.isAligned
    ? distance >= -1
    : match.hasWideGap || column.isOnMostLines || distance === 0;
}

function matchLeadingTime(rowText: string, textOffset: number): TimeMatch | null {
  const match = LEADING_TIME.exec(rowText.slice(textOffset));
  if (!match) return null;
  const [matchedText, indentation = '', timestamp = '', wideGap] = match;
  const startOffset = textOffset + indentation.length;
  return {
    timestamp,
    format: getTimeFormat(timestamp),
    startOffset,
    endOffset: textOffset + matchedText.length,
    hasWideGap: wideGap !== undefined,
  };
}

function matchTrailingTime(rowText: string, textOffset: number): TimeMatch | null {
  const suffixOffset = Math.max(textOffset, rowText.length - MAX_SUFFIX_LENGTH);
  const match = TRAILING_TIME.exec(rowText.slice(suffixOffset));
  if (!match) return null;
  const [, gap = '', timestamp = ''] = match;
  const startOffset = suffixOffset + match.index + gap.length;
  // `A.   10:28:30` is an answer, and a time directly after the line number is not at the right margin.
  const textBefore = rowText.slice(textOffset, startOffset);
  if (
    textBefore.length < MIN_RIGHT_MARGIN_OFFSET &&
    (textBefore.trim() === ''
      ? textBefore.length < MIN_EMPTY_LINE_INDENTATION
      : ONLY_SPEAKER_MARK.test(textBefore.trimEnd()))
  )
    return null;
  return {
    timestamp,
    format: getTimeFormat(timestamp),
    startOffset,
    endOffset: rowText.length,
    hasWideGap: gap !== ' ',
  };
}

function getTimeFormat(timestamp: string): string {
  return timestamp.replace(/\d+/g, '0').replace(/[ap]/i, 'a');
}

function hasSeconds(format: string): boolean {
  return format.startsWith('0:0:0');
}

interface TimeCounts {
  formats: ValueCounter<string>;
  startOffsets: ValueCounter<number>;
  /** Also counts the times without a wide gap. */
  allFormats: ValueCounter<string>;
}

function createTimeCounts(): TimeCounts {
  return {
    formats: new ValueCounter(),
    startOffsets: new ValueCounter(),
    allFormats: new ValueCounter(),
  };
}

function countTime(counts: TimeCounts, match: TimeMatch | null): void {
  if (match) counts.allFormats.add(match.format);
  if (!match?.hasWideGap) return;
  counts.formats.add(match.format);
  counts.startOffsets.add(match.startOffset);
}

function findColumn(
  { formats, startOffsets, allFormats }: TimeCounts,
  lineCount: number,
): TimestampColumn | null {
  const format = formats.getMode() ?? allFormats.getMode();
  if (format === undefined) return null;
  const startOffset = startOffsets.getMode() ?? 0;
  const isOnMostLines = allFormats.getCount(format) > lineCount / 2;
  const stampCount = formats.getCount(format);
  const minCount = hasSeconds(format)
    ? MIN_COUNT_WITH_SECONDS
    : Math.max(MIN_COUNT_WITHOUT_SECONDS, lineCount * MIN_SHARE_WITHOUT_SECONDS);
  if (!isOnMostLines && stampCount < minCount) return null;
  const alignedCount = sumBy([...startOffsets.counts], ([offset, offsetCount]) =>
    offset >= startOffset - 1 ? offsetCount : 0,
  );
  const isAligned =
    startOffsets.getCount(startOffset) > stampCount / 2 &&
    alignedCount >= stampCount * MIN_ALIGNED_SHARE;
  return { format, startOffset, isAligned, isOnMostLines };
}
