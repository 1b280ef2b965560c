import { formatCitation } from '@/data/ranges/lineRange';
import { listCases } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { createTestData } from '../../test/helpers/testData';
import { findQuotedRange } from './findQuotedRange';
import { loadSampleCase } from './loadSampleCase';

const EXPECTED_CASES = [{ name: 'Smith v. Acme', transcriptCount: 4 }];

async function loadTranscripts(data) {
  await loadSampleCase(data);
  const [{ id }] = await listCases(data.database);
  return listTranscripts(data.database, id);
}

test('loads three depositions, one of 40 pages with a reading position, and a trial day', async () => {
  expect(await loadTranscripts(await createTestData())).toMatchObject([
    { deponent: 'Jordan Doe', pageCount: 40, lastPosition: { page: 22, line: 1 } },
    { deponent: 'Nils Lindqvist', pageCount: 8 },
    { deponent: 'Priya Raman', pageCount: 8 },
    {
      deponent: 'Trial, day 2',
      examinations: [
        ...Array(3).fill({ witnessName: 'Jordan Doe' }),
        ...Array(2).fill({ witnessName: 'Omar Teague' }),
      ],
    },
  ]);
});

test('the citations in the notes and the browser tests refer to their testimony', async () => {
  const data = await createTestData();
  const [doe, lindqvist] = await loadTranscripts(data);
  const findCitation = async ({ id }, quotation) =>
    formatCitation(findQuotedRange(await getPages(data.database, id), quotation));

  expect(await findCitation(doe, 'written notice at any time')).toBe('30:25–31:1');
  expect(await findCitation(doe, 'Exhibit 7. Do you recognize it?')).toBe('21:24');
  expect(await findCitation(doe, 'Exhibit 7? At what pressure')).toBe('22:21–22:22');
  expect(await findCitation(lindqvist, 'Jordan told me written notice')).toBe('41:9');
});

test('replaces the incomplete case of an interrupted load', async () => {
  const data = await createTestData();
  jest.spyOn(data.files.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(loadSampleCase(data)).rejects.toThrow('Interrupted');

  await loadSampleCase(data);

  expect(await listCases(data.database)).toMatchObject(EXPECTED_CASES);
});

test('adds nothing on a second call', async () => {
  const data = await createTestData();

  await loadSampleCase(data);
  await loadSampleCase(data);

  expect(await listCases(data.database)).toMatchObject(EXPECTED_CASES);
});
