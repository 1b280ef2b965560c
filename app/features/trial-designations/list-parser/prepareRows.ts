import {
  compareLinePositions,
  containsPosition,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { findTypedRanges } from '@/features/citations/findRanges';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import { isQualifying } from './parseEntries';
import { normalizeListText } from './splitRows';

export interface ListRow {
  /** One-based, as a spreadsheet or a text editor numbers rows. */
  rowNumber: number;
  /** Greater than `rowNumber` if later rows were joined to it. */
  lastRowNumber: number;
  cells: string[];
  /** The `cells` joined by tabs, and trimmed. */
  text: string;
  /** True if the row starts with an empty cell or a wide indentation. */
  skipsFirstColumn: boolean;
  /** True for printed testimony and the like, which holds neither ranges nor headings. */
  isIgnored: boolean;
  /** True between two lines of printed testimony, or directly after one. */
  followsTestimony: boolean;
}

const EMPTY_FIRST_COLUMN = /^(?:[\t,;]| {8})/;
// Matches `0:09` and `01:02:07`, with any clip id after them (`V1.2`). It does not match `01:02:00`,
// which is how a spreadsheet writes the position 1:2.
const DURATIONS =
  /(?<=[^\s-]\s)\(?(?:running )?(?:00?:\d\d(?::\d\d)?|0\d:\d\d:(?!00)\d\d)(?:[.:]\d+)?\)?(?![\d:-])(?:\s(?:\d\d:\d\d:\d\d|\p{L}[\w.-]*\d\S*))*/giu;
const CLIP_COUNT = /\s\d+ clips?$/i;
const SEGMENT_COUNT = /\b\d+ segments? \(running/i;
// The label above the testimony, and the exhibits that a clip shows beside it.
const REPORT_LABEL = /^(?:annotation:$|(?:link|clear) ?>)/i;
const NUMBERED_LINE = /^(?:(\d{1,6}): ?)?(\d{1,3})(?:\s(?!-|(?:to|thru|through) \d)(.*))?$/i;
const TURN_OPENING = /^(?:[QA](?:[.:]|\s\p{Lu})|(?:BY|MR|MRS|MS|THE)\b[^:]*:)/u;
// After the row's first number: a position, or a cell that has only a position or a number.
const SECOND_NUMBER = /^\d+ \d+:\d+\b|\t\d+:\d+-|\t\d[\d,.]*(?::\d+)?(?:\t|$)/;
// A question mark or a lowercase word distinguishes a question from the heading `Q. Doe`.
const UNNUMBERED_QUESTION = /^Q[.:]? (?:.*\?|.* \p{Ll})/u;
const TRAILING_CONNECTOR = /\d,? ?(?::|lines?|(?:-|to|thru|through)(?: ?page)?)$/i;
const LEADING_CONNECTOR = /^(?:[-:]|to\b|thru\b|through\b)/i;
const WRAPPED_REMARK = /^(?:\(|except|exclud|omit|but\b|minus)/;
// A remark that ends in a preposition or a signal: `4:2-9 Cumulative of`.
const OPEN_REMARK = /\d:\d.*\p{L}.* (?:of|to|at|with|without|from|see|also)$|\d:\d.* see$/iu;
const CONNECTOR_ONLY = /^(?:-+|to|thru|through)$/i;
/** Longer than the longest notation, `Page 1204 Line 15 through Page 1205 Line 18`. */
const MAX_RANGE_LENGTH = 60;
/** Each join copies the text, so an unlimited chain of joins would take quadratic time. */
const MAX_JOINED_LENGTH = 5000;

/** Yields each non-blank row with the text of the next one. */
function* createRows(rawRows: readonly string[][]): Generator<[ListRow, string]> {
  let previousRow: ListRow | undefined;
  for (let rowIndex = 0; rowIndex < rawRows.length; rowIndex += 1) {
    const rawCells = rawRows[rowIndex] as string[];
    const cells = rawCells.map(normalizeListText);
    const text = cells.join('\t').trim();
    if (text === '') continue;
    if (previousRow) yield [previousRow, text];
    previousRow = {
      rowNumber: rowIndex + 1,
      lastRowNumber: rowIndex + 1,
      cells,
      text,
      skipsFirstColumn: EMPTY_FIRST_COLUMN.test(rawCells.join('\t')),
      isIgnored: false,
      followsTestimony: false,
    };
  }
  if (previousRow) yield [previousRow, ''];
}

/** Removes the running times that a designation report prints after each range. */
export function removeDurations(text: string): string {
  if (!/0\d?:\d\d/.test(text)) return text;
  return text.replace(DURATIONS, '').trim().replace(CLIP_COUNT, '');
}

/** Returns the position in `range` that `text` starts with, if it comes after `previous`. */
function findLaterPosition(
  text: string,
  range: LineRange,
  previous: LinePosition,
): LinePosition | null {
  const [, page, lineText] = NUMBERED_LINE.exec(text) ?? [];
  if (lineText === undefined) return null;
  const line = Number(lineText);
  const impliedPage = line > previous.line ? previous.page : previous.page + 1;
  const position = { page: Number(page ?? impliedPage), line };
  const isLater = compareLinePositions(previous, position) < 0 && containsPosition(range, position);
  return isLater ? position : null;
}

function isConsecutive(previous: LinePosition, { page, line }: LinePosition): boolean {
  return page === previous.page
    ? line === previous.line + 1
    : page === previous.page + 1 && line === 1;
}

/** Returns the start of `range` if `text` is its first printed line. `nextText` is the next row's. */
function findFirstPrintedPosition(
  text: string,
  nextText: string,
  range: LineRange,
): LinePosition | null {
  const [, page, lineText, words = ''] = NUMBERED_LINE.exec(text) ?? [];
  const position = { page: Number(page ?? range.start.page), line: Number(lineText) };
  if (lineText === undefined || compareLinePositions(position, range.start) !== 0) return null;
  // A number without a page can also be that of a heading: `2 Jordan Doe`.
  if (!page) return /^[QA]\b|^\p{Ll}|[.?:,]/u.test(words) ? position : null;
  if (!/\p{L}/u.test(words)) return null;
  // A position with words can also be a designation with a remark: `4:2 hearsay`.
  const nextPosition = findLaterPosition(nextText, range, position);
  const isTestimony =
    TURN_OPENING.test(words) ||
    compareLinePositions(range.start, range.end) === 0 ||
    (nextPosition !== null && isConsecutive(position, nextPosition) && !hasOwnRange(nextText));
  return isTestimony ? position : null;
}

/** Returns the position of `row` if it is a printed line of `range` after `previous`. */
function findNextPrintedPosition(
  row: ListRow,
  range: LineRange,
  previous: LinePosition,
): LinePosition | null {
  const position = findLaterPosition(row.text, range, previous);
  if (!position || row.followsTestimony || isConsecutive(previous, position)) return position;
  // The row above is a page footer, or the heading of another witness's designations.
  return TURN_OPENING.test(NUMBERED_LINE.exec(row.text)?.[3] ?? '') ? position : null;
}

/** True for a chart's row, such as `2 | 5:1-9` or `4:2 | 4:12 | Acme`, which also starts with a number. */
function hasOwnRange(text: string): boolean {
  if (SECOND_NUMBER.test(text)) return true;
  return [...findTypedRanges(text)].some(({ isSinglePosition }) => !isSinglePosition);
}

/** Marks the testimony that a report prints under each range, and the names of its clips. */
function* markReportRows(rows: Iterable<[ListRow, string]>): Generator<ListRow> {
  let previousRow: ListRow | undefined;
  let range: LineRange | undefined;
  let position: LinePosition | null = null;
  let followsTestimony = false;
  let expectsAnswer = false;
  const labelRows: ListRow[] = [];
  for (const [row, nextText] of rows) {
    const { text } = row;
    if (REPORT_LABEL.test(text)) {
      row.isIgnored = true;
      labelRows.push(row);
      continue;
    }
    if (previousRow && !previousRow.isIgnored) {
      // Most rows after a range are ranges too, and then that range need not be parsed here.
      const mayBeTestimony = NUMBERED_LINE.test(text) && !hasOwnRange(text);
      const [match] = mayBeTestimony ? findTypedRanges(maskOtherNumbers(previousRow.text)) : [];
      // Printed lines continue after a page footer, but they start only directly under their range.
      if (match || position === null) [range, position] = [match?.range, null];
    }
    row.followsTestimony = followsTestimony;
    let printedPosition: LinePosition | null = null;
    // Printed testimony can contain a range, but not in a row of several columns.
    if (range && !(row.cells.length > 2 && hasOwnRange(text))) {
      printedPosition = position
        ? findNextPrintedPosition(row, range, position)
        : findFirstPrintedPosition(text, nextText, range);
    }
    position = printedPosition ?? position;
    const isQuestion = UNNUMBERED_QUESTION.test(text);
    // Without a question before it, `A. Doe` is a heading.
    const isAnswer: boolean = expectsAnswer && /^A[.:]? /.test(text);
    expectsAnswer = isQuestion || (expectsAnswer && !isAnswer && !/\d:\d/.test(text));
    followsTestimony = printedPosition !== null || isQuestion || isAnswer;
    const hasSegmentCount = SEGMENT_COUNT.test(text);
    row.isIgnored = followsTestimony || hasSegmentCount;
    // TrialDirector prints a clip's opening words above its name and segment count.
    if (previousRow && hasSegmentCount && /(?:\.\.\.|\?)$/.test(previousRow.text)) {
      previousRow.isIgnored = true;
    }
    if (previousRow) yield previousRow;
    if (labelRows.length > 0) yield* labelRows.splice(0);
    previousRow = row;
  }
  if (previousRow) yield previousRow;
  yield* labelRows;
}

/** Returns the two texts as one if a range, or a remark that limits it, wraps into `nextText`. */
function joinWrappedRange(text: string, nextText: string): string | null {
  // No range wraps between two digits. Most rows return here, before the slower tests.
  if (/\d$/.test(text.slice(-1)) && /^\d/.test(nextText)) return null;
  const tail = text.slice(-MAX_RANGE_LENGTH);
  if (
    /\d:\d/.test(tail) &&
    WRAPPED_REMARK.test(nextText) &&
    isQualifying(nextText.replace(/\d/g, ''))
  ) {
    return `${text} ${nextText}`;
  }
  if (OPEN_REMARK.test(tail) && /^\d+:\d/.test(nextText)) return `${text} ${nextText}`;
  // After a row that starts with a dash, a dash is the next bullet.
  const isWrapped =
    TRAILING_CONNECTOR.test(tail) || (LEADING_CONNECTOR.test(nextText) && !text.startsWith('-'));
  if (!isWrapped || /^\d+[.)]? (?!line|to|thr)\p{L}/iu.test(nextText)) return null;
  if (CONNECTOR_ONLY.test(nextText)) return /\d$/.test(tail) ? `${text} ${nextText}` : null;
  const spansRows = [...findTypedRanges(`${tail} ${nextText.slice(0, MAX_RANGE_LENGTH)}`)].some(
    ({ startOffset, endOffset }) => startOffset < tail.length && endOffset > tail.length,
  );
  return spansRows ? `${text} ${nextText}` : null;
}

function parseSinglePosition(text: string): LinePosition | null {
  if (text.length > MAX_RANGE_LENGTH || text.includes('-')) return null;
  const [match] = findTypedRanges(text);
  const isWholeText = match?.startOffset === 0 && match.endOffset === text.length;
  return isWholeText && match.isSinglePosition ? match.range.start : null;
}

/** A table copied from a PDF has one cell in each row, so two positions may be a start and an end. */
function joinPositionPair(text: string, nextText: string): string | null {
  const first = parseSinglePosition(text);
  const second = first && parseSinglePosition(nextText);
  return second && compareLinePositions(first, second) <= 0 ? `${text}, ${nextText}` : null;
}

/** Merges each row of one cell into the previous one for which `join` returns a text. */
function* joinRows(
  rows: Iterable<ListRow>,
  join: (text: string, nextText: string) => string | null,
): Generator<ListRow> {
  const isText = (row: ListRow): boolean =>
    !row.isIgnored && row.cells.length === 1 && row.text.length < MAX_JOINED_LENGTH;
  let previousRow: ListRow | undefined;
  for (const row of rows) {
    const text: string | null =
      previousRow && isText(previousRow) && isText(row) ? join(previousRow.text, row.text) : null;
    if (previousRow && text !== null) {
      previousRow = { ...previousRow, lastRowNumber: row.lastRowNumber, cells: [text], text };
      continue;
    }
    if (previousRow) yield previousRow;
    previousRow = row;
  }
  if (previousRow) yield previousRow;
}

/** Normalizes the non-blank rows, marks printed testimony, and joins the rows of one range. */
export function prepareRows(rawRows: readonly string[][]): Generator<ListRow> {
  const rows = markReportRows(createRows(rawRows));
  return joinRows(joinRows(rows, joinWrappedRange), joinPositionPair);
}
