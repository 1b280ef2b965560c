import { UserFacingError } from '@/data/core/errors';
import { requireName } from '@/data/core/names';
import type { ProgressOptions } from '@/data/core/progress';
import type { Report } from '@/data/core/report';
import type { DataContext } from '@/data/dataContext';
import {
  deleteReportRow,
  findReport,
  getReportWordContent,
  getReportWorksheets,
  insertReport,
  updateReportTitle,
} from '@/data/repositories/reportRepository';
import type { DocumentRequest } from '@/features/outputs/outputs';
import { t } from '@/i18n';
import type { Printer } from '@/platform/printer';
import { generateReport } from './generateReport';
import type { ReportFile } from './reportDocument';

const MAX_TITLE_LENGTH = 100;

/** Stores a copy of a generated report in its case. Saving the same report again does nothing. */
export function saveReport(data: DataContext, file: ReportFile): Promise<void> {
  const { uri, worksheets, wordContent, ...fields } = file;
  return data.files.writeWithRollback(async (createFilePath) => {
    const filePath = createFilePath(file.format);
    await data.files.fileSystem.copy(uri, data.files.getUri(filePath));
    const isInserted = await data.database.write(async (transaction) => {
      if (await findReport(transaction, file.id)) return false;
      await insertReport(transaction, { ...fields, filePath }, worksheets, wordContent);
      return true;
    });
    if (!isInserted) await data.files.deleteFiles([filePath]);
  });
}

/** Saves a report for each of `requests`. All are generated first, so a cancellation saves none. */
export async function saveReports(
  data: DataContext,
  printer: Printer,
  requests: readonly DocumentRequest[],
  { signal, onProgress }: ProgressOptions = {},
): Promise<void> {
  const files: ReportFile[] = [];
  try {
    for (const [index, request] of requests.entries()) {
      const file = await generateReport(data, printer, request, {
        signal,
        onProgress: (fraction) => onProgress?.((index + fraction) / requests.length),
      });
      if (file) files.push(file);
    }
    for (const file of files) await saveReport(data, file);
  } finally {
    for (const { uri } of files) await data.files.discardFile(uri);
  }
}

export async function openSavedReport(data: DataContext, reportId: string): Promise<ReportFile> {
  const report = await findReport(data.database, reportId);
  if (!report) {
    throw new UserFacingError(
      `Report not found: reportId ${reportId}`,
      t('reports.errors.deleted'),
    );
  }
  const { filePath, ...fields } = report;
  const worksheets = await getReportWorksheets(data.database, reportId);
  const wordContent = await getReportWordContent(data.database, reportId);
  return { ...fields, worksheets, wordContent, uri: data.files.getUri(filePath) };
}

/** Changes the title in the Saved list and in exported file names. The stored file is unchanged. */
export async function renameReport(
  data: DataContext,
  reportId: string,
  typedTitle: string,
): Promise<void> {
  const title = requireName(typedTitle, MAX_TITLE_LENGTH);
  await data.database.write((transaction) => updateReportTitle(transaction, reportId, title));
}

export async function deleteReport(data: DataContext, report: Report): Promise<void> {
  await data.database.write((transaction) => deleteReportRow(transaction, report.id));
  await data.files.deleteFiles([report.filePath]);
}
