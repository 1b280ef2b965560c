import type { ReportFormat, Scope } from '@/data/core/entities';

/** The choices of the Reports form. */
export interface ReportRequest {
  caseId: string;
  type: 'summary' | 'detailed' | 'annotated';
  /** An annotated transcript is always a PDF. */
  format: ReportFormat;
  scope: Scope;
  /** Empty means every code. */
  issueCodeIds: string[];
  /** Highlights and underlines. */
  includeMarkup: boolean;
  includeNotes: boolean;
  /** Applies to Summary and Detailed. */
  groupBy: 'transcript' | 'issueCode';
  /** Applies to the annotated transcript. */
  isCondensed: boolean;
}
