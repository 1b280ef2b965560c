import type { TranscriptLine } from '@/data/core/transcriptText';

/** What stands before the text of a row that could be a numbered line. */
export interface LinePrefix {
  line: number;
  /** The page of the joined form, `00012:01`. */
  page: number | null;
  timestamp: string | null;
  /** Offset in the row at which the line number ends. */
  endOffset: number;
}

/** A non-blank row of the file. A "row" is physical; a "line" has a printed line number. */
export interface Row {
  /** Without trailing whitespace. */
  text: string;
  /** Position in the file, from 1, blank rows included. */
  rowNumber: number;
  blankRowsBefore: number;
  /** A form feed or a court's filing stamp precedes the row. */
  startsSheet: boolean;
  /** Set if the row begins like a numbered line. It can still be an address or a page number. */
  prefix: LinePrefix | null;
  /** Set by markLineRows: the prefix is a line number. */
  isLine: boolean;
  /** The row begins with the number of an entry in a list, such as an exhibit index. */
  isListEntry?: true;
  /** Caches of `readPrintedNumbers` and `getSignature`, which several stages call for one row. */
  printedNumbers?: readonly PrintedNumber[];
  signature?: string;
}

export interface PrefixedRow extends Row {
  prefix: LinePrefix;
}

export interface LineRows {
  row: PrefixedRow;
  /** The unnumbered rows that belong to the line. */
  continuationRows: readonly Row[];
}

export type PageRows = [LineRows, ...LineRows[]];

export interface PageLayout {
  pages: PageRows[];
  /**
   * `gaps[i]` holds the rows between the last line of page `i - 1` and the first line of page `i`:
   * footers, page numbers, headers and pages without line numbers. One more gap follows the last page.
   */
  gaps: Row[][];
}

/** A layout with the facts about the whole file from which its page numbers are read. */
export interface LayoutContext extends PageLayout {
  runningRows: ReadonlySet<Row>;
  hasFilingStamps: boolean;
  /** The number with which most pages end. */
  usualLineCount: number;
  /** The row number at which a removed word index ended, or 0. */
  wordIndexEndRowNumber: number;
}

/** Lines with consecutive numbers. After a gap in the line numbers, the page can be another one. */
export interface PageFragment {
  lines: TranscriptLine[];
  printedPage: number | null;
  /** What is printed in place of a page number, such as `ii` or `45A`. */
  printedLabel: string | null;
  /** In a file without page numbers: the stamps show that pages can be missing before this one. */
  followsStampJump: boolean;
  /** The last line's number minus the number with which most pages end. Negative if it ends early. */
  extraLineCount: number;
  /** The text and the count of the sheets without line numbers that precede the fragment. */
  textBefore: string | null;
  precedingSheetCount: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

/** Where a number stands on its row. */
export type PageNumberForm =
  | 'joined' // 00012:01
  | 'labelled' // Page 12
  | 'margin' // alone, at the left margin
  | 'centered' // alone
  | 'rightAligned' // alone
  | 'rowEnd' // Doe - direct      12
  | 'rowStart' // 12 HARBOR REPORTING
  | 'rowMiddle' // JORDAN DOE      12      03/03/2026
  | 'firstLineEnd'; // at the right margin of line 1

/** A number that could be a page number. */
export interface PrintedNumber {
  row: Row;
  value: number;
  form: PageNumberForm;
  /** The `3-` of `3-1201`, or an empty string. */
  volumePrefix: string;
  isZeroPadded: boolean;
}
