import { createCase } from '@/features/cases/caseActions';
import { buildOutput } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import { addIssueCode, addTranscript } from './fixtures';
import { createTestData } from './testData';
import { createTestPrinter } from './testPrinter';

/** A case with one transcript and the code "Damages". `generate` takes changes to a Summary TXT. */
export async function createReportCase({ caseName = 'Smith v. Acme', ...transcriptOptions } = {}) {
  const data = await createTestData();
  const printer = createTestPrinter(data.files.fileSystem);
  const { id: caseId } = await createCase(data, caseName);
  const { id: transcriptId } = await addTranscript(data, caseId, transcriptOptions);
  const { id: issueCodeId } = await addIssueCode(data, caseId);
  const createRequest = (changes) => ({
    caseId,
    type: 'summary',
    audience: 'team',
    format: 'txt',
    scope: { kind: 'case' },
    issueCodeIds: [],
    includeMarkup: false,
    includeNotes: true,
    groupBy: 'transcript',
    isCondensed: false,
    ...changes,
  });
  const build = (changes, options) => buildOutput(data, createRequest(changes), options);
  const generate = (changes, options) =>
    generateReport(data, printer, createRequest(changes), options);
  return { data, printer, caseId, transcriptId, issueCodeId, build, generate };
}
