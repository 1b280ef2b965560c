import { generateReport } from '@/features/reports/generateReport';
import type { ReportRequest } from '@/features/reports/reportDocument';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, printer, compare }: ScenarioContext) {
  const { caseId, transcript } = await addSampleCase(data);
  // The bundled fonts lack Hebrew and emoji, and the accent is a combining mark.
  await data.database.write((transaction) =>
    transaction.run('UPDATE cases SET name = ?', ['Jose\u0301 v. כהן 😀']),
  );
  const request: ReportRequest = {
    caseId,
    type: 'annotated',
    audience: 'team',
    format: 'pdf',
    scope: { kind: 'transcript', transcriptId: transcript.id },
    issueCodeIds: [],
    includeMarkup: true,
    includeNotes: true,
    groupBy: 'transcript',
    isCondensed: false,
  };
  compare('full size', await generateReport(data, printer, request));
  compare('condensed', await generateReport(data, printer, { ...request, isCondensed: true }));
}
