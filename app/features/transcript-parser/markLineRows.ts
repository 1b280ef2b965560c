import { ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import { isSpeechRow } from './findRunningRows';
import type { LinePrefix, PrefixedRow, Row } from './parserTypes';

// A sequence's score is the sum of its rows' points, less a cost for each step that is not to the
// next line number in the same column. Each cost is set relative to TEXT_POINTS.
const TEXT_POINTS = 100;
/** Less than any irregular step costs: a bare number is a line only as part of a run. */
const EMPTY_LINE_POINTS = 55;
/** Low, because a bare number above STANDARD_LINE_COUNT is more often a page number than a line. */
const EXTRA_EMPTY_LINE_POINTS = 10;
/** `2 Harbor Square` has one space where most layouts have several. It only breaks ties. */
const NARROW_GAP_COST = 1;
/**
 * A row in another column costs this twice, for the shift and the return. That is more than
 * EMPTY_LINE_POINTS and less than TEXT_POINTS, so a shifted row is a line only if it has text.
 */
const COLUMN_SHIFT_COST = 45;
/** A shift that a time stamp or a joined page number causes. It only breaks ties. */
const EXPLAINED_SHIFT_COST = 2;
/** Between EMPTY_LINE_POINTS and TEXT_POINTS: only a line with text can follow missing numbers alone. */
const SKIPPED_NUMBERS_COST = 70;
/** A new page after a row that could be a page number. Below TEXT_POINTS, so one line can be a page. */
const MARKED_PAGE_BREAK_COST = 60;
/** Above TEXT_POINTS, and below the cost of reading the page's first line as its page number. */
const UNMARKED_PAGE_BREAK_COST = 110;
/**
 * A page break where an excerpt joins two pages without a page number. It is below TEXT_POINTS, so
 * that a single line after the splice is not appended to the line above.
 */
const SPLICE_COST = 90;
/** A page that starts above MAX_LINE_NUMBER. It takes three lines of text to exceed this. */
const IMPOSSIBLE_PAGE_BREAK_COST = 250;

/** The line count of a page in the federal format, which most reporters use. */
const STANDARD_LINE_COUNT = 25;
/** Line numbers in one column end up to 2 characters apart: 1 for a second digit, 1 for padding. */
const MAX_COLUMN_DRIFT = 2;

/** The best sequence of lines that ends at `row`. */
interface Sequence {
  row: PrefixedRow;
  rowIndex: number;
  points: number;
  previous: Sequence | null;
}

/**
 * Decides which of the rows that begin with a number are numbered lines: those of the sequence with
 * the most points in the whole file (the Viterbi algorithm). An address or a page number is left out
 * because including it adds two irregular steps.
 */
export async function markLineRows(rows: readonly Row[], yieldIfDue: YieldPoint): Promise<void> {
  const bestByLineNumber: (Sequence | undefined)[] = [];
  let bestSequence = null as Sequence | null;
  let lastMarkerIndex = -1;

  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    if (rowIndex % ROW_BATCH_SIZE === 0) await yieldIfDue();
    const row = rows[rowIndex] as Row;
    row.isLine = false;
    if (!row.prefix) {
      if (row.startsSheet || hasNumberAtEitherEnd(row.text)) lastMarkerIndex = rowIndex;
      continue;
    }
    const prefixedRow = row as PrefixedRow;
    const { line, endOffset } = row.prefix;
    const bestPrefix: LinePrefix | undefined = bestSequence?.row.prefix;
    if (bestSequence && bestPrefix?.line === line - 1 && bestPrefix.endOffset === endOffset) {
      // The next number in the same column costs nothing, so no other sequence can do better.
      const points: number = bestSequence.points + getRowPoints(prefixedRow);
      bestSequence = bestByLineNumber[line] = {
        row: prefixedRow,
        rowIndex,
        points,
        previous: bestSequence,
      };
    } else {
      if (row.startsSheet) lastMarkerIndex = rowIndex;
      const sequence = extendSequence(
        prefixedRow,
        rowIndex,
        bestSequence,
        bestByLineNumber,
        lastMarkerIndex,
      );
      const alternative = bestByLineNumber[line];
      if (
        !alternative ||
        (line > 1 ? sequence.points > alternative.points : isBetterFirstLine(sequence, alternative))
      ) {
        bestByLineNumber[line] = sequence;
      }
      if (sequence.points > (bestSequence?.points ?? 0)) bestSequence = sequence;
    }
    lastMarkerIndex = rowIndex;
  }

  for (let sequence = bestSequence; sequence; sequence = sequence.previous) {
    sequence.row.isLine = true;
    if (sequence.rowIndex % ROW_BATCH_SIZE === 0) await yieldIfDue();
  }
}

function hasNumberAtEitherEnd(text: string): boolean {
  return /\d/.test(text.trimStart().charAt(0) + text.slice(-1));
}

function extendSequence(
  row: PrefixedRow,
  rowIndex: number,
  best: Sequence | null,
  bestByLineNumber: readonly (Sequence | undefined)[],
  lastMarkerIndex: number,
): Sequence {
  const { prefix } = row;
  let previous = best;
  let points = (best?.points ?? 0) - getPageBreakCost(row, best, lastMarkerIndex);
  // Past line 25 nothing may be skipped: `28 Harbor Square` under the last line is an address.
  const lowestLine = prefix.line > STANDARD_LINE_COUNT ? prefix.line - 1 : 1;
  for (let line = prefix.line - 1; line >= lowestLine; line -= 1) {
    const candidate = bestByLineNumber[line];
    if (!candidate || candidate.points <= points) continue;
    const stepCost = line === prefix.line - 1 ? 0 : SKIPPED_NUMBERS_COST;
    const candidatePoints =
      candidate.points - stepCost - getShiftCost(candidate.row.prefix, prefix);
    if (candidatePoints <= points) continue;
    previous = candidate;
    points = candidatePoints;
  }
  return { row, rowIndex, points: points + getRowPoints(row), previous };
}

function getRowPoints(row: PrefixedRow): number {
  const { text, prefix } = row;
  if (text.length === prefix.endOffset)
    return prefix.line > STANDARD_LINE_COUNT ? EXTRA_EMPTY_LINE_POINTS : EMPTY_LINE_POINTS;
  return isGapNarrow(row) ? TEXT_POINTS - NARROW_GAP_COST : TEXT_POINTS;
}

function getPageBreakCost(
  row: PrefixedRow,
  best: Sequence | null,
  lastMarkerIndex: number,
): number {
  const { prefix } = row;
  if (prefix.page !== null) return 0;
  if (prefix.line > MAX_LINE_NUMBER) return IMPOSSIBLE_PAGE_BREAK_COST;
  if (prefix.line > STANDARD_LINE_COUNT) {
    return isSplice(row, best) ? SPLICE_COST : UNMARKED_PAGE_BREAK_COST;
  }
  if (best === null) return MARKED_PAGE_BREAK_COST;
  let breakCost = MARKED_PAGE_BREAK_COST;
  if (lastMarkerIndex <= best.rowIndex) {
    breakCost = isSplice(row, best) ? SPLICE_COST : UNMARKED_PAGE_BREAK_COST;
  }
  return prefix.line === 1 ? breakCost : breakCost + getShiftCost(best.row.prefix, prefix);
}

/**
 * True if `row` is speech, or has the column and spacing of the line above, which an address lacks.
 */
function isSplice(row: PrefixedRow, best: Sequence | null): boolean {
  const hasSameLayout =
    best !== null &&
    !isColumnShifted(best.row.prefix, row.prefix) &&
    (!isGapNarrow(row) || isGapNarrow(best.row));
  return hasSameLayout || isSpeechRow(row);
}

function isGapNarrow({ text, prefix }: PrefixedRow): boolean {
  return text[prefix.endOffset] === ' ' && text[prefix.endOffset + 1] !== ' ';
}

function getShiftCost(first: LinePrefix, second: LinePrefix): number {
  if (isColumnShifted(first, second)) return COLUMN_SHIFT_COST;
  return Math.abs(first.endOffset - second.endOffset) > MAX_COLUMN_DRIFT ? EXPLAINED_SHIFT_COST : 0;
}

/**
 * True if the line numbers are in different columns. False if either row has a time stamp or a
 * joined page number, which displaces its line number.
 */
export function isColumnShifted(first: LinePrefix, second: LinePrefix): boolean {
  if ((first.timestamp ?? second.timestamp ?? first.page ?? second.page) !== null) return false;
  return Math.abs(first.endOffset - second.endOffset) > MAX_COLUMN_DRIFT;
}

// Of two rows numbered 1 with no line between them, the earlier is the page number, whatever its text.
function isBetterFirstLine(sequence: Sequence, alternative: Sequence): boolean {
  const { prefix } = sequence.row;
  if (sequence.previous !== alternative.previous) return sequence.points > alternative.points;
  return (
    !alternative.previous ||
    getShiftCost(alternative.previous.row.prefix, prefix) <=
      getShiftCost(alternative.previous.row.prefix, alternative.row.prefix)
  );
}
