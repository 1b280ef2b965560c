import path from 'node:path';
import { fileURLToPath } from 'node:url';
import JSZip from 'jszip';
import { addDesignation } from '../../../test/helpers/fixtures';
import { readPdfPages, readText } from '../../../test/helpers/reportFiles';
import { createReportCase } from '../../../test/helpers/reportFixtures';
import { listReports } from '@/data/repositories/reportRepository';
import { renameCase } from '@/features/cases/caseActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { createExportCopy, createPrintableCopy } from './exportReport';
import { deleteReport, openSavedReport, renameReport, saveReport } from './savedReports';

async function createCaseWithReport(format, options) {
  const reportCase = await createReportCase(options);
  const { data, transcriptId, issueCodeId, generate } = reportCase;
  await addDesignation(data, transcriptId, issueCodeId, '1:3-1:4', { note: 'Café <meeting>' });
  const listStoredFiles = async () =>
    (await data.files.fileSystem.listFileNames(data.files.getUri(''))).filter((name) =>
      name.endsWith('.xlsx'),
    );
  return { ...reportCase, listStoredFiles, file: await generate({ format }) };
}

test('a saved report is unchanged after its case is renamed and its transcript deleted', async () => {
  const { data, caseId, transcriptId, file } = await createCaseWithReport('txt');
  const expectedText = readText(file.uri);
  await saveReport(data, file);
  await data.files.discardFile(file.uri);
  await renameCase(data, caseId, 'Renamed');
  await deleteTranscript(data, transcriptId);

  const savedFile = await openSavedReport(data, file.id);
  expect(savedFile).toEqual({ ...file, uri: savedFile.uri });
  expect(readText(savedFile.uri)).toBe(expectedText);
});

test('saving twice at once stores one row and one file', async () => {
  const { data, caseId, file, listStoredFiles } = await createCaseWithReport('xlsx');
  await Promise.all([saveReport(data, file), saveReport(data, file)]);
  const reports = await listReports(data.database, caseId);
  expect(await listStoredFiles()).toEqual(reports.map((report) => report.filePath));
  expect(reports).toHaveLength(1);
});

test('a failed save leaves no row and no stored file', async () => {
  const { data, caseId, file, listStoredFiles } = await createCaseWithReport('xlsx');
  await expect(saveReport(data, { ...file, caseId: 'deleted' })).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
  expect(await listReports(data.database, caseId)).toEqual([]);
  expect(await listStoredFiles()).toEqual([]);
});

test('deleteReport deletes the row and the file', async () => {
  const { data, caseId, file, listStoredFiles } = await createCaseWithReport('xlsx');
  await saveReport(data, file);
  await deleteReport(data, (await listReports(data.database, caseId))[0]);
  expect(await listReports(data.database, caseId)).toEqual([]);
  expect(await listStoredFiles()).toEqual([]);
});

test.each([
  [
    'A/B [2026]',
    /^A-B \(2026\) - Summary Report - Whole case - \d{4}-\d\d-\d\d \(with notes\)\.txt$/,
  ],
  ['山'.repeat(100), /^山+ - Summary Report - Whole case - \d{4}-\d\d-\d\d \(with notes\)\.txt$/],
])('the export of the case %s has a readable, safe name', async (caseName, expectedName) => {
  const { data, printer, file } = await createCaseWithReport('txt', { caseName });
  expect(path.basename(fileURLToPath(await createExportCopy(data, printer, file)))).toMatch(
    expectedName,
  );
});

test.each(['txt', 'xlsx'])('a saved %s report prints as a PDF', async (format) => {
  const { data, printer, file } = await createCaseWithReport(format);
  await saveReport(data, file);
  const uri = await createPrintableCopy(data, printer, await openSavedReport(data, file.id));
  const [text] = readPdfPages(uri);
  expect(text).toMatch(/1:3.*Damages.*Café <meeting>.*Page 1 of 1/);
});

test('a renamed report is exported under its new title, still with its suffix', async () => {
  const { data, printer, file } = await createCaseWithReport('txt');
  await saveReport(data, file);
  await renameReport(data, file.id, '  Notice   outline ');
  const uri = await createExportCopy(data, printer, await openSavedReport(data, file.id));
  expect(fileURLToPath(uri)).toMatch(/Acme - Notice outline - .* \(with notes\)\.txt$/);
});

test('an empty title is refused', async () => {
  const { data, file } = await createCaseWithReport('txt');
  await saveReport(data, file);
  await expect(renameReport(data, file.id, ' ')).rejects.toThrow('Invalid name');
});

test.each([
  ['txt', readText],
  ['pdf', (bytes) => readPdfPages(bytes)[0]],
  [
    'xlsx',
    async (bytes) =>
      (await JSZip.loadAsync(bytes)).file('xl/worksheets/sheet1.xml').async('string'),
  ],
])(
  'a private %s report that was saved without the legend has it when exported',
  async (format, readContent) => {
    const { data, printer, generate } = await createCaseWithReport(format);
    const file = await generate({ format, includeNotes: false });
    await saveReport(data, { ...file, hasWorkProduct: true, isLegendMissing: true });
    const uri = await createExportCopy(data, printer, await openSavedReport(data, file.id));
    expect(await readContent(await data.files.fileSystem.readBytes(uri))).toContain(
      'Attorney work product',
    );
  },
);
