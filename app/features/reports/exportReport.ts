import { format } from 'date-fns/format';
import { takeWhile } from 'es-toolkit';
import type { ReportFormat } from '@/data/core/entities';
import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { Printer } from '@/platform/printer';
import { layOutTables } from './pdf/layOutTables';
import { layOutTextLines } from './pdf/layOutTextLines';
import { printPdf } from './pdf/printPdf';
import { readTextLines } from './readTextLines';
import type { ReportFile } from './reportDocument';

export const REPORT_MIME_TYPES: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  txt: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Names are shortened so that the file name's own limit does not cut off the title and date.
const MAX_NAME_BYTES = 75;

function shortenName(name: string): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return takeWhile([...name], (character) => {
    byteCount += encoder.encode(character).length;
    return byteCount <= MAX_NAME_BYTES;
  }).join('');
}

function formatFileName(file: ReportFile, extension: ReportFormat): string {
  const { caseName, title, subject, createdAt } = file;
  const parts = [
    shortenName(caseName),
    title,
    shortenName(subject),
    format(createdAt, 'yyyy-MM-dd'),
  ];
  return `${parts.join(' - ')}.${extension}`;
}

/**
 * Copies a report to a temporary file with a readable name. The share sheet and Android's print
 * service read it after they return, so it stays until the next launch.
 */
export async function createExportCopy(data: DataContext, file: ReportFile): Promise<string> {
  const uri = await data.files.createTemporaryUri(formatFileName(file, file.format));
  await data.files.fileSystem.copy(file.uri, uri);
  return uri;
}

/** As createExportCopy, but the system prints only PDFs, so text and cells are laid out first. */
export async function createPrintableCopy(
  data: DataContext,
  printer: Printer,
  file: ReportFile,
  options: ProgressOptions = {},
): Promise<string> {
  if (file.format === 'pdf') return createExportCopy(data, file);
  const content = file.worksheets
    ? await layOutTables(file, [], file.worksheets, options.signal)
    : layOutTextLines(await readTextLines(data, file.uri, options.signal));
  const { bytes } = await printPdf(data.files, printer, file, content, options);
  const uri = await data.files.createTemporaryUri(formatFileName(file, 'pdf'));
  await data.files.fileSystem.writeBytes(uri, bytes);
  return uri;
}
