import { format } from 'date-fns/format';
import { chunk, escape } from 'es-toolkit';
import type { ReportFormat } from '@/data/core/entities';
import type { ProgressOptions } from '@/data/core/progress';
import type { QuotedTestimony } from '@/data/core/report';
import type { DataContext } from '@/data/dataContext';
import { formatOutputFileName, formatOutputLegend } from '@/features/outputs/outputNames';
import { reviewDisclosure } from '@/features/outputs/reviewDisclosure';
import type { Printer } from '@/platform/printer';
import { writeDocument } from './generateReport';
import { MONOSPACE_FONT, PORTRAIT_PAGE } from './pdf/htmlDocument';
import { layOutTables } from './pdf/layOutTables';
import { addLegendToPdf } from './pdf/pageStamp';
import { printPdf } from './pdf/printPdf';
import type { PdfContent, ReportContent, ReportFile } from './reportDocument';
import { readTextLines } from './textFile';
import { layOutWordContent } from './word/layOutWordContent';

export const REPORT_MIME_TYPES: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  txt: 'text/plain',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const LINE_HEIGHT = 12;
// About four pages, so that no block exceeds a print batch.
const LINES_PER_BLOCK = 200;

/** Lays out a TXT report for printing. */
function layOutTextLines(lines: readonly string[]): PdfContent {
  return {
    format: 'pdf',
    pageSetup: PORTRAIT_PAGE,
    css: `.multiline{font:9pt/${LINE_HEIGHT}pt ${MONOSPACE_FONT}}`,
    blocks: chunk(lines, LINES_PER_BLOCK).map((blockLines) => ({
      height: blockLines.length * LINE_HEIGHT,
      renderHtml: () => `<div class="multiline">${escape(blockLines.join('\n'))}\n</div>`,
    })),
  };
}

function createExportUri(
  data: DataContext,
  file: ReportFile,
  extension: ReportFormat,
): Promise<string> {
  const { caseName, title, subject, createdAt, hasWorkProduct } = file;
  const names = [caseName, title, subject, format(createdAt, 'yyyy-MM-dd')];
  return data.files.createTemporaryUri(formatOutputFileName(names, hasWorkProduct, extension));
}

/** Adds to a report's legend the restrictions and errata that were recorded after it was made. */
async function updateLegend({ database }: DataContext, file: ReportFile): Promise<ReportFile> {
  const { restricted, laterErratumCount } = await reviewDisclosure(database, file);
  const quotedTestimony: QuotedTestimony = {
    transcripts: [],
    isRedacted: false,
    ...file.quotedTestimony,
    level: restricted?.level ?? null,
    restrictedLineCount: restricted?.lineCount ?? 0,
    hasLaterErrata: laterErratumCount > 0,
  };
  const updatedFile = { ...file, quotedTestimony };
  const isChanged = formatOutputLegend(updatedFile) !== formatOutputLegend(file);
  return isChanged ? { ...updatedFile, isLegendMissing: true } : file;
}

/** Returns the content of a file that is not a PDF. */
async function readContent(
  data: DataContext,
  { uri, worksheets, wordContent }: ReportFile,
  signal?: AbortSignal,
): Promise<Exclude<ReportContent, { format: 'pdf' }>> {
  if (worksheets) return { format: 'xlsx', worksheets };
  if (wordContent) return { format: 'docx', wordContent };
  return { format: 'txt', lines: await readTextLines(data, uri, signal) };
}

async function layOutForPrinting(
  data: DataContext,
  file: ReportFile,
  signal?: AbortSignal,
): Promise<PdfContent> {
  const content = await readContent(data, file, signal);
  if (content.format === 'xlsx') return layOutTables(file, [], content.worksheets, signal);
  if (content.format === 'docx') return layOutWordContent(file, content.wordContent, signal);
  return layOutTextLines(content.lines);
}

async function copyWithLegend(
  data: DataContext,
  printer: Printer,
  file: ReportFile,
  uri: string,
): Promise<void> {
  const { fileSystem } = data.files;
  if (file.format === 'pdf') {
    const bytes = await fileSystem.readBytes(file.uri);
    return fileSystem.writeBytes(uri, await addLegendToPdf(bytes, formatOutputLegend(file) ?? ''));
  }
  const content = await readContent(data, file);
  await writeDocument(data, printer, { details: file, content }, uri, {});
}

/**
 * Copies a report to a temporary file with a readable name. The share sheet and Android's print
 * service read it after they return, so it stays until the next launch.
 */
export async function createExportCopy(
  data: DataContext,
  printer: Printer,
  storedFile: ReportFile,
): Promise<string> {
  const file = await updateLegend(data, storedFile);
  const uri = await createExportUri(data, file, file.format);
  if (file.isLegendMissing) await copyWithLegend(data, printer, file, uri);
  else await data.files.fileSystem.copy(file.uri, uri);
  return uri;
}

/** As createExportCopy, but the system prints only PDFs, so text and cells are laid out first. */
export async function createPrintableCopy(
  data: DataContext,
  printer: Printer,
  file: ReportFile,
  options: ProgressOptions = {},
): Promise<string> {
  if (file.format === 'pdf') return createExportCopy(data, printer, file);
  const content = await layOutForPrinting(data, file, options.signal);
  const details = await updateLegend(data, file);
  const { bytes } = await printPdf(data.files, printer, details, content, options);
  const uri = await createExportUri(data, file, 'pdf');
  await data.files.fileSystem.writeBytes(uri, bytes);
  return uri;
}
