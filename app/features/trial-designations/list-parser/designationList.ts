import type { LineRange } from '@/data/ranges/lineRange';

/** Why text could not be taken as a range without asking the user. */
export type ParseProblem =
  | 'unreadable'
  | 'spreadsheetValue'
  | 'qualifyingRemark'
  | 'followsText'
  | 'moreLines'
  | 'twoPositions'
  | 'partialRange';

export type ParsedEntry = { text: string } & (
  | {
      problem: null;
      /** As written: it can be reversed or lie outside the transcript. */
      range: LineRange;
      remark: string | null;
    }
  | {
      problem: ParseProblem;
      /** Possible readings, the most likely first. Each has one or more ranges. */
      suggestions: LineRange[][];
    }
);

/** What the other columns of its row say about an entry. */
export interface RowDetails {
  /** The designating party or OnCue highlighter. Empty for a blank cell, null without either. */
  party: string | null;
  /** The other cells with their headers, such as `Status: withdrawn`. */
  remarks: string[];
  /** By the key of the objection column. */
  objectionsByColumn: Record<string, string[]>;
}

export type ListEntry = ParsedEntry &
  RowDetails & {
    id: number;
    /** One-based, as a spreadsheet or a text editor numbers rows. */
    rowNumber: number;
    /** Greater than `rowNumber` for an entry that wraps. */
    lastRowNumber: number;
    /** Null outside a table with a header row. */
    columnKey: string | null;
    /** For an entry in a counter-designation column, the designations in the same chart row. */
    answeredRanges: LineRange[];
  };

/** The entries of one witness or volume. */
export interface ListSection {
  id: number;
  title: string | null;
  /** Set only when the heading identifies exactly one transcript. */
  matchedTranscriptId: string | null;
  /** True if a heading may name a witness, volume or date, whether or not the case has it. */
  mayNameTranscript: boolean;
  entries: ListEntry[];
}

export interface ListColumn {
  key: string;
  label: string;
  /**
   * `primary` is the first range column of a header that is not a counter-designation column. An
   * `unclearObjection` column can hold the objections to either of the two.
   */
  kind: 'primary' | 'counter' | 'other' | 'objection' | 'unclearObjection';
}

export interface TitleRow {
  rowNumber: number;
  text: string;
}

export interface DesignationList {
  sections: ListSection[];
  /** The columns that hold or object to at least one entry, with their entry counts. */
  columns: (ListColumn & { entryCount: number })[];
  /** Every non-blank row that gave no entry. */
  titleRows: TitleRow[];
}
