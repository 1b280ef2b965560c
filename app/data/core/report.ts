import type { ReportFormat, Scope } from './entities';

export type ReportType =
  | 'summary'
  | 'detailed'
  | 'annotated'
  | 'slide'
  | 'searchResults'
  | 'designationChart'
  | 'markedTranscript'
  | 'rangeList';

/** What a report covers, with the names that applied when it was generated. */
export interface ReportDetails {
  caseId: string;
  caseName: string;
  type: ReportType;
  scope: Scope;
  /** The issue code filter. Empty means every code. */
  issueCodeIds: string[];
  includeMarkup: boolean;
  /** True if the content has a note, a flag or a trial set, and so is labeled as private. */
  hasWorkProduct: boolean;
  /** Such as `Summary Report`. The user can rename a saved report. */
  title: string;
  /** Tells the report from others of its type in lists and file names: a witness or a query. */
  subject: string;
  createdAt: string;
}

/** A saved report. Later changes to the case do not alter it. */
export interface Report extends ReportDetails {
  id: string;
  format: ReportFormat;
  /** Null unless the format is PDF. */
  pageCount: number | null;
  /** True for a private report from schema version 1, whose file has no work product legend. */
  isLegendMissing: boolean;
  filePath: string;
}

/** A string is always stored as text. `date` is a calendar date, `YYYY-MM-DD`. */
export type WorksheetCell = string | { date: string };

export interface Worksheet {
  name: string;
  /** Lines above the header row. */
  titleRows: string[];
  /** `width` is in characters. */
  columns: { header: string; width: number }[];
  rows: WorksheetCell[][];
}
