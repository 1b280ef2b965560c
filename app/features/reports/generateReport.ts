import { throwIfCancelled } from '@/data/core/errors';
import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';
import { formatOutputLegend } from '@/features/outputs/outputNames';
import { buildOutput, type DocumentRequest } from '@/features/outputs/outputs';
import type { Printer } from '@/platform/printer';
import { drawPdf, printPdf } from './pdf/printPdf';
import type { ReportDocument, ReportFile } from './reportDocument';
import { writeTextLines } from './textFile';
import { writeWordFile } from './word/writeWordFile';
import { writeWorkbook } from './workbook/writeWorkbook';

// The share of the progress bar that reading and laying out the report takes.
const BUILD_FRACTION = 0.15;

/**
 * Builds a report and writes it to a temporary file, which the caller discards. Returns null if
 * there is nothing to report. A failure or a cancellation leaves no file.
 */
export async function generateReport(
  data: DataContext,
  printer: Printer,
  request: DocumentRequest,
  { signal, onProgress }: ProgressOptions = {},
): Promise<ReportFile | null> {
  const reportDocument = await buildOutput(data, request, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction * BUILD_FRACTION),
  });
  if (!reportDocument) return null;

  const { details, content } = reportDocument;
  // The PDF viewer mishandles percent-encoded names, so only an exported copy has a readable name.
  const uri = await data.files.createTemporaryUri(`report.${content.format}`);
  try {
    const pageCount = await writeDocument(data, printer, reportDocument, uri, {
      signal,
      onProgress: (fraction) => onProgress?.(BUILD_FRACTION + fraction * (1 - BUILD_FRACTION)),
    });
    throwIfCancelled(signal);
    onProgress?.(1);
    const worksheets = content.format === 'xlsx' ? content.worksheets : null;
    return {
      ...details,
      id: data.generateId(),
      format: content.format,
      pageCount,
      isLegendMissing: false,
      worksheets,
      wordContent: content.format === 'docx' ? content.wordContent : undefined,
      uri,
    };
  } catch (error) {
    await data.files.discardFile(uri);
    throw error;
  }
}

/**
 * Writes `content` to `uri`, with the legends of `details`. Returns the
 * page count of a PDF, and null for the other formats.
 */
export async function writeDocument(
  data: DataContext,
  printer: Printer,
  { details, content }: ReportDocument,
  uri: string,
  options: ProgressOptions,
): Promise<number | null> {
  const { fileSystem } = data.files;
  const legend = formatOutputLegend(details);
  switch (content.format) {
    case 'pdf': {
      const { bytes, pageCount } =
        'drawPages' in content
          ? await drawPdf(data.files, printer, details, content, options)
          : await printPdf(data.files, printer, details, content, options);
      await fileSystem.writeBytes(uri, bytes);
      return pageCount;
    }
    case 'xlsx':
      await writeFileInChunks(fileSystem, uri, (writeChunk) =>
        writeWorkbook(content.worksheets, writeChunk, { ...options, pageHeader: legend }),
      );
      return null;
    case 'docx':
      await fileSystem.writeBytes(uri, await writeWordFile(details, content.wordContent, options));
      return null;
    case 'txt': {
      const lines = legend ? [legend, '', ...content.lines, '', legend] : content.lines;
      await writeTextLines(data, uri, lines, options);
      return null;
    }
  }
}
