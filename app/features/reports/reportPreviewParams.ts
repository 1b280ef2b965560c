import type { Scope } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import type { Report } from '@/data/core/report';
import type { SearchHit } from '@/features/search/findHits';
import type { ReportFile } from './reportDocument';

export interface SearchReportRequest {
  caseId: string;
  query: string;
  scope: Scope;
  /** The options that narrowed the search, in the user's words, such as `Whole word`. */
  optionLabels: readonly string[];
  /** True if the search stopped at its cap, which the report then states. */
  isCapped: boolean;
  hits: readonly SearchHit[];
}

export type ReportPreviewParams =
  | { kind: 'slide'; transcriptId: string; range: LineRange }
  | ({ kind: 'searchResults' } & SearchReportRequest)
  | { kind: 'saved'; report: Report }
  /** A file from `generateReport`, or null if there was nothing to report. */
  | { kind: 'generated'; file: ReportFile | null };
