import { format } from 'date-fns/format';
import type { Report, ReportDetails, Worksheet } from '@/data/core/report';
import type { WordContent } from '@/data/core/wordContent';
import { t } from '@/i18n';
import type { PageSetup } from '@/platform/printer';
import type { DrawnPdf } from './pdf/DrawnPdf';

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
