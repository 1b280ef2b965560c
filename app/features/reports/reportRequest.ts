import type { ListingFormat, Scope } from '@/data/core/entities';
import type { Audience } from '@/features/outputs/audiences';

/** The choices of the Reports form. */
export interface ReportRequest {
  caseId: string;
  type: 'summary' | 'detailed' | 'annotated' | 'digest';
  audience: Extract<Audience, 'team' | 'expert'>;
  /** An annotated transcript is always a PDF, and a digest a Word file. */
  format: ListingFormat;
  scope: Scope;
  /** Empty means every code. */
  issueCodeIds: string[];
  /** Limits a report for the team to one author's work. */
  authorKey?: string | null;
  /** The user's name, for a case with several authors. */
  ownName?: string | null;
  /** Highlights and underlines. */
  includeMarkup: boolean;
  /** Notes and flags. An expert receives neither, whatever this says. */
  includeNotes: boolean;
  /** Applies to Summary and Detailed. */
  groupBy: 'transcript' | 'issueCode';
  /** Applies to the annotated transcript. */
  isCondensed: boolean;
}
