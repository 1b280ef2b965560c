import type { Scope } from '../../data/core/entities';
import type { LinePosition, LineRange } from '../../data/core/lineRange';
import type { ReportFile } from './reportDocument';

/** Matched characters of one line: offsets into its text, with `endOffset` exclusive. */
export interface ReportSpan extends LinePosition {
  startOffset: number;
  endOffset: number;
}

export interface ReportHit {
  transcriptId: string;
  range: LineRange;
  spans: readonly ReportSpan[];
}

export interface SearchReportRequest {
  caseId: string;
  query: string;
  scope: Scope;
  /** The options that narrowed the search, in the user's words, such as `Whole word`. */
  optionLabels: readonly string[];
  /** True if the search stopped at its cap, which the report then states. */
  isCapped: boolean;
  hits: readonly ReportHit[];
}

export type ReportPreviewParams =
  | { kind: 'slide'; transcriptId: string; range: LineRange }
  | ({ kind: 'searchResults' } & SearchReportRequest)
  | { kind: 'saved'; reportId: string }
  /** A file from `generateReport`, or null if there was nothing to report. */
  | { kind: 'generated'; file: ReportFile | null };
