import { sumBy } from 'es-toolkit';
import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { TIME_PATTERN } from './parseLinePrefix';
import type { LineRows, PageRows } from './parserTypes';
import { Tally } from './Tally';

/** A time at one end of a row's text. */
interface TimeMatch {
  timestamp: string;
  /** The time with its digits masked, which tells `10:28:30` from `10:28 AM`. */
  shape: string;
  startOffset: number;
  endOffset: number;
  /** More than one space parts it from the text. */
  isSetOff: boolean;
}

interface TimestampColumn {
  shape: string;
  /** The offset at which most stamps start. */
  startOffset: number;
  /** Text extracted from a PDF, and stamps at a fixed distance from the text, are not aligned. */
  isAligned: boolean;
  /** So many lines end with such a time that it needs no wide gap to be a stamp. */
  isOnMostLines: boolean;
}

/** Where a file's time stamps stand, other than before the line number. */
export interface TimestampLayout {
  afterNumber: TimestampColumn | null;
  rightMargin: TimestampColumn | null;
}

const LEADING_TIME = new RegExp(
  String.raw`^([ \t]{0,12})[[(]?(${TIME_PATTERN})[\])]?(?=(\s\s|\t|$)|\s)`,
);
const TRAILING_TIME = new RegExp(String.raw`(\s\s|\t|\s)[[(]?(${TIME_PATTERN})[\])]?$`);
const MAX_TAIL_LENGTH = 20;
const ONLY_SPEAKER_MARK = /^\s*(?:[QA][.:]?|[A-Z. ]{3,30}:)$/;
/** A caption or an index has a few times set off like stamps, but seldom with seconds. */
const MIN_SHARE_WITHOUT_SECONDS = 0.03;
const MIN_ALIGNED_SHARE = 0.95;

/** A time is a stamp only if the file has a column of such times. Any other time was spoken. */
export async function detectTimestamps(
  pages: readonly PageRows[],
  yieldIfDue: YieldPoint,
): Promise<TimestampLayout> {
  const leading = createEvidence();
  const trailing = createEvidence();
  let lineCount = 0;
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page) => {
    lineCount += page.length;
    for (let index = 0; index < page.length; index += 1) {
      const { row } = page[index] as LineRows;
      if (!row.text.includes(':', row.prefix.endOffset)) continue;
      const trailingMatch = matchTrailingTime(row.text, row.prefix.endOffset);
      if (trailingMatch) addEvidence(trailing, trailingMatch);
      else addEvidence(leading, matchLeadingTime(row.text, row.prefix.endOffset));
    }
  });
  return {
    afterNumber: findColumn(leading, lineCount),
    rightMargin: findColumn(trailing, lineCount),
  };
}

/** Parts a row's text, which starts at `textOffset`, from its stamp. The text keeps its indentation. */
export function extractTimestamp(
  rowText: string,
  textOffset: number,
  { afterNumber, rightMargin }: TimestampLayout,
): { text: string; timestamp: string | null } {
  if ((afterNumber ?? rightMargin) !== null && rowText.includes(':', textOffset)) {
    const trailing = rightMargin && matchTrailingTime(rowText, textOffset);
    if (trailing && isInColumn(trailing, rightMargin)) {
      return {
        text: rowText.slice(textOffset, trailing.startOffset).trimEnd(),
        timestamp: trailing.timestamp,
      };
    }
    const leading = afterNumber && matchLeadingTime(rowText, textOffset);
    if (leading && leading.shape === afterNumber.shape) {
      const padding = ' '.repeat(leading.endOffset - textOffset);
      return {
        text: (padding + rowText.slice(leading.endOffset)).trimEnd(),
        timestamp: leading.timestamp,
      };
    }
  }
  return { text: rowText.slice(textOffset), timestamp: null };
}

function isInColumn(match: TimeMatch, column: TimestampColumn): boolean {
  if (match.shape !== column.shape) return false;
  // A full line pushes its stamp to the right, and line numbers of one digit can pull it to the left.
  const distance = match.startOffset - column.startOffset;
  return column.isAligned
    ? distance >= -1
    : match.isSetOff || column.isOnMostLines || distance === 0;
}

function matchLeadingTime(rowText: string, textOffset: number): TimeMatch | null {
  const match = LEADING_TIME.exec(rowText.slice(textOffset));
  if (!match) return null;
  const [matchedText, indentation = '', timestamp = '', wideGap] = match;
  const startOffset = textOffset + indentation.length;
  return {
    timestamp,
    shape: getShape(timestamp),
    startOffset,
    endOffset: textOffset + matchedText.length,
    isSetOff: wideGap !== undefined,
  };
}

function matchTrailingTime(rowText: string, textOffset: number): TimeMatch | null {
  const tailOffset = Math.max(textOffset, rowText.length - MAX_TAIL_LENGTH);
  const match = TRAILING_TIME.exec(rowText.slice(tailOffset));
  if (!match) return null;
  const [, gap = '', timestamp = ''] = match;
  const startOffset = tailOffset + match.index + gap.length;
  // `A.   10:28:30` is an answer, and a time directly after the line number is not at the right margin.
  const textBefore = rowText.slice(textOffset, startOffset);
  if (
    textBefore.length < 30 &&
    (textBefore.trim() === ''
      ? textBefore.length < 5
      : ONLY_SPEAKER_MARK.test(textBefore.trimEnd()))
  )
    return null;
  return {
    timestamp,
    shape: getShape(timestamp),
    startOffset,
    endOffset: rowText.length,
    isSetOff: gap !== ' ',
  };
}

function getShape(timestamp: string): string {
  return timestamp.replace(/\d+/g, '0').replace(/[ap]/i, 'a');
}

function hasSeconds(shape: string): boolean {
  return shape.startsWith('0:0:0');
}

interface Evidence {
  shapes: Tally<string>;
  startOffsets: Tally<number>;
  /** Also of the times that are not set off. */
  allShapes: Tally<string>;
}

function createEvidence(): Evidence {
  return { shapes: new Tally(), startOffsets: new Tally(), allShapes: new Tally() };
}

function addEvidence(evidence: Evidence, match: TimeMatch | null): void {
  if (match) evidence.allShapes.add(match.shape);
  if (!match?.isSetOff) return;
  evidence.shapes.add(match.shape);
  evidence.startOffsets.add(match.startOffset);
}

function findColumn(
  { shapes, startOffsets, allShapes }: Evidence,
  lineCount: number,
): TimestampColumn | null {
  const shape = shapes.getMode() ?? allShapes.getMode();
  if (shape === undefined) return null;
  const startOffset = startOffsets.getMode() ?? 0;
  const isOnMostLines = allShapes.getCount(shape) > lineCount / 2;
  const count = shapes.getCount(shape);
  if (
    !isOnMostLines &&
    count < (hasSeconds(shape) ? 2 : Math.max(4, lineCount * MIN_SHARE_WITHOUT_SECONDS))
  )
    return null;
  const alignedCount = sumBy([...startOffsets.counts], ([offset, offsetCount]) =>
    offset >= startOffset - 1 ? offsetCount : 0,
  );
  const isAligned =
    startOffsets.getCount(startOffset) > count / 2 && alignedCount >= count * MIN_ALIGNED_SHARE;
  return { shape, startOffset, isAligned, isOnMostLines };
}
