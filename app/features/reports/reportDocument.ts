import { format } from 'date-fns/format';
import type { ListingFormat, Scope } from '@/data/core/entities';
import type { Report, ReportDetails, Worksheet, WorksheetCell } from '@/data/core/report';
import type { WordContent } from '@/data/core/wordContent';
import type { Audience } from '@/features/outputs/audiences';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import type { PageSetup } from '@/platform/printer';
import type { DrawnPdf } from './pdf/DrawnPdf';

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
  /** Notes and flags. It is ignored for the audience `expert`, who receives neither. */
  includeNotes: boolean;
  /** Applies to Summary and Detailed. */
  groupBy: 'transcript' | 'issueCode';
  /** Applies to the annotated transcript. */
  isCondensed: boolean;
}

/** One row of a title block, such as `Scope: Whole case`. */
export interface ReportHeaderField {
  label: string;
  value: string;
}

/** The smallest part of a PDF that is printed in one call to the renderer. */
export interface PdfBlock {
  /** Estimated height in points. It decides how many blocks share a call, not where pages break. */
  height: number;
  renderHtml: () => string;
}

/** HTML that the platform's web renderer paginates. */
export interface PdfContent {
  format: 'pdf';
  pageSetup: PageSetup;
  css: string;
  blocks: PdfBlock[];
  /** By default each page ends with `Page 1 of 9`. */
  hasPageNumbers?: false;
}

/** Pages that the app draws itself, on which each line has the same position on every platform. */
export interface DrawnPdfContent {
  format: 'pdf';
  /** Whether each page ends with the case name and `Page 1 of 9`. */
  hasFooter: boolean;
  drawPages: (pdf: DrawnPdf, onProgress: (fraction: number) => void) => Promise<void>;
}

export type ReportContent =
  | PdfContent
  | DrawnPdfContent
  | { format: 'txt'; lines: string[] }
  | { format: 'xlsx'; worksheets: Worksheet[] }
  | { format: 'docx'; wordContent: WordContent };

/** A report that is ready to be written to a file. */
export interface ReportDocument {
  details: ReportDetails;
  content: ReportContent;
}

/** A report's file, temporary or saved, with what its preview needs. */
export interface ReportFile extends Omit<Report, 'filePath'> {
  uri: string;
  /** Null unless the format is a spreadsheet. */
  worksheets: Worksheet[] | null;
  /** Present if the format is Word. */
  wordContent?: WordContent;
}

/** Adds the date of preparation, with which every title block ends. */
export function appendDateField(
  details: ReportDetails,
  headerFields: readonly ReportHeaderField[],
): ReportHeaderField[] {
  const value = format(details.createdAt, 'MMMM d, yyyy');
  return [...headerFields, { label: t('reports.facts.date'), value }];
}

/** Returns the text that a spreadsheet program shows for the cell. */
export function formatCell(cell: WorksheetCell): string {
  return typeof cell === 'string' ? cell : formatCalendarDate(cell.date);
}
