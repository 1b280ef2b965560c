import type { LineRange } from '@/data/ranges/lineRange';

/** Why text could not be taken as a range without asking the user. */
export type ParseProblem =
  | 'unreadable'
  | 'spreadsheetValue'
  | 'qualifyingRemark'
  | 'followsText'
  | 'moreLines'
  | 'twoPositions';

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

export type ListEntry = ParsedEntry & {
  id: number;
  /** One-based, as a spreadsheet or a text editor numbers rows. */
  rowNumber: number;
  /** Null outside a table with a header row. */
  columnKey: string | null;
  /** For an entry in a counter-designation column, the designation in the same chart row. */
  answeredRange: LineRange | null;
};

/** The entries of one witness or volume. */
export interface ListSection {
  id: number;
  title: string | null;
  /** Set only when the heading identifies exactly one transcript. */
  matchedTranscriptId: string | null;
  /** True if the heading claims to name a witness, whether or not the case has that witness. */
  namesWitness: boolean;
  entries: ListEntry[];
}

export interface ListColumn {
  key: string;
  label: string;
  /** `primary` is the first range column of a header that is not a counter-designation column. */
  kind: 'primary' | 'counter' | 'other';
}

export interface TitleRow {
  rowNumber: number;
  text: string;
}

export interface DesignationList {
  sections: ListSection[];
  /** The columns that hold at least one entry, with their entry counts. */
  columns: (ListColumn & { entryCount: number })[];
  /** Every non-blank row that gave no entry. */
  titleRows: TitleRow[];
}
