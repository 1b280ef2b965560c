import { readFileSync } from 'node:fs';
import {
  createCopy,
  createEmptyCopy,
  createLawyerCopy,
  findDoe,
  loadCopy,
  sendReview,
} from '../../../test/helpers/caseCopies';
import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { readPdfPages, readWorksheetRows } from '../../../test/helpers/reportFiles';
import { createTestPrinter } from '../../../test/helpers/testPrinter';
import { generateReport } from '@/features/reports/generateReport';

async function generateCaseReport({ data, caseId, author: ownName }, changes) {
  const { uri } = await generateReport(data, createTestPrinter(data.files.fileSystem), {
    caseId,
    ownName,
    type: 'summary',
    audience: 'team',
    format: 'txt',
    scope: { kind: 'case' },
    issueCodeIds: [],
    includeMarkup: true,
    includeNotes: true,
    groupBy: 'transcript',
    isCondensed: false,
    ...changes,
  });
  return uri;
}

/** Returns the report of a case in which an expert has added a designation with a note. */
async function readTextReport(changes) {
  const lawyer = await createLawyerCopy();
  const expert = await createCopy(lawyer, 'Ada Okafor', { audience: 'expert' });
  const notice = (await loadCopy(expert)).issueCodes.find(({ name }) => name === 'Notice');
  const note = 'The seals failed.';
  await addDesignation(expert.data, (await findDoe(expert)).id, notice.id, '3:20', { note });
  await sendReview(expert, lawyer);
  return readFileSync(new URL(await generateCaseReport(lawyer, changes)), 'utf8');
}

test('a report names the author of each note and designation', async () => {
  const text = await readTextReport();

  expect(text).toContain('PRIVATE note — Mara Reyes');
  expect(text).toContain('The seals failed. — Ada Okafor');
  expect(text).toContain('Designated by: Ada Okafor');
});

test('a report can be limited to one author', async () => {
  const text = await readTextReport({ authorKey: 'name ada okafor' });

  expect(text).toContain('The seals failed.');
  expect(text).not.toMatch(/PRIVATE|Mara/);
});

test('a report names nobody to an expert', async () => {
  expect(await readTextReport({ audience: 'expert', authorKey: 'name ada okafor' })).not.toMatch(
    /Ada|Mara/,
  );
});

describe('with one designation by each of two authors', () => {
  let lawyer;
  beforeEach(async () => {
    lawyer = await createEmptyCopy('Mara Reyes');
    const { data, caseId } = lawyer;
    const { id } = await addTranscript(data, caseId);
    await addDesignation(data, id, (await addIssueCode(data, caseId)).id, '2:3');
    const colleague = await createCopy(lawyer, 'Tom Okoro');
    const { transcripts, issueCodes } = await loadCopy(colleague);
    await addDesignation(colleague.data, transcripts[0].id, issueCodes[0].id, '3:20');
    await sendReview(colleague, lawyer);
  });

  test('a spreadsheet has an author column', async () => {
    const uri = await generateCaseReport(lawyer, { format: 'xlsx', includeNotes: false });

    expect(readWorksheetRows(uri).map((row) => row.at(-1))).toEqual([
      'Designated By',
      'Mara Reyes',
      'Tom Okoro',
    ]);
  });

  test('an annotated transcript names the author in each label', async () => {
    const uri = await generateCaseReport(lawyer, { type: 'annotated', format: 'pdf' });

    const pages = readPdfPages(uri);
    expect(pages.at(-2)).toContain('Damages (Mara Reyes)');
    expect(pages.at(-1)).toContain('Damages (Tom Okoro)');
  });
});
