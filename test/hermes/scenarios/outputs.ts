import { loadCaseContents } from '@/features/case-package/caseContents';
import { selectContents } from '@/features/case-package/selectContents';
import { formatOutputFileName } from '@/features/outputs/outputNames';
import { createExportCopy, createPrintableCopy } from '@/features/reports/exportReport';
import { generateReport } from '@/features/reports/generateReport';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase, createReportRequest } from '../sampleCase';

export async function runScenario({ data, printer, compare }: ScenarioContext) {
  compare('file name', formatOutputFileName(['山田 v. 😀'.repeat(30), 'Doe'], true, 'zip'));

  const { caseId, transcript } = await addSampleCase(data);
  const contents = await loadCaseContents(data, caseId);
  compare('expert package', selectContents(contents, { audience: 'expert', transcriptId: null }));

  const request = createReportRequest(transcript, 'detailed', 'xlsx');
  const issueCodeIds = contents.issueCodes.map(({ id }) => id);
  compare(
    'filtered report for an expert',
    await generateReport(data, printer, { ...request, audience: 'expert', issueCodeIds }),
  );

  const workbook = (await generateReport(data, printer, request))!;
  const uri = await createPrintableCopy(data, printer, workbook);
  compare('paginated tables', uri);
  const version1Pdf = { ...workbook, uri, format: 'pdf' as const, isLegendMissing: true };
  compare('PDF with an added legend', await createExportCopy(data, printer, version1Pdf));
}
