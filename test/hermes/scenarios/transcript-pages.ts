import { generateReport } from '@/features/reports/generateReport';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase, createReportRequest } from '../sampleCase';

export async function runScenario({ data, printer, compare }: ScenarioContext) {
  const { transcript } = await addSampleCase(data);
  // The bundled fonts lack Hebrew and emoji, and the accent is a combining mark.
  await data.database.write((transaction) =>
    transaction.run('UPDATE cases SET name = ?', ['Jose\u0301 v. כהן 😀']),
  );
  const request = createReportRequest(transcript, 'annotated', 'pdf');
  compare('full size', await generateReport(data, printer, request));
  compare('condensed', await generateReport(data, printer, { ...request, isCondensed: true }));
}
