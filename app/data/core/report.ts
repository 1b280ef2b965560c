import type { LineRange } from '@/data/ranges/lineRange';
import type { ReportFormat, Scope } from './entities';
import type { RestrictionLevel } from './transcriptText';

export type ReportType =
  | 'summary'
  | 'detailed'
  | 'annotated'
  | 'digest'
  | 'outline'
  | 'slide'
  | 'excerpts'
  | 'searchResults'
  | 'citeCheck'
  | 'designationChart'
  | 'markedTranscript'
  | 'rangeList';

/** The lines of one transcript that a report quotes. */
export interface QuotedTranscript {
  transcriptId: string;
  /** The version of the text that `ranges` refer to. */
  textVersion: number;
  ranges: LineRange[];
  /** The corrections that the report prints. */
  errataTexts: string[];
}

/** What a report quotes, which is checked against the case's restrictions each time it is shared. */
export interface QuotedTestimony {
  /** Without redacted lines. */
  transcripts: QuotedTranscript[];
  /** The strictest level among the quoted lines. Every page of the report states it. */
  level: RestrictionLevel | null;
  restrictedLineCount: number;
  isRedacted: boolean;
  /** Set only on an exported copy of a report that lacks errata recorded after it was made. */
  hasLaterErrata?: boolean;
}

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
  /** Distinguishes the report from others of its type in lists and file names: a witness or a query. */
  subject: string;
  /** Set by buildOutput. Absent from a report that was saved with schema version 1. */
  quotedTestimony?: QuotedTestimony;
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
