import { addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import { createCase } from '@/features/cases/caseActions';
import { formatTranscriptLabel, formatTranscriptTitle } from './transcriptLabels';

let data, caseId, duplicate;
beforeEach(async () => {
  data = await createTestData();
  await addTranscript(data, (await createCase(data, 'Other case')).id);
  caseId = (await createCase(data, 'Smith v. Acme')).id;
  await addTranscript(data, caseId);
  await addTranscript(data, caseId, { volume: 2 });
  duplicate = await addTranscript(data, caseId);
});

test('transcripts of a case with the same details are numbered in import order', async () => {
  expect((await listTranscripts(data.database, caseId)).map(formatTranscriptLabel)).toEqual([
    'J. Doe · Mar 3, 2026 · File 1',
    'J. Doe · Mar 3, 2026 · File 2',
    'J. Doe · Mar 3, 2026 · Vol. 2',
  ]);
});

test('the title of a duplicate, which dialogs and reports print, has its number', () => {
  expect(formatTranscriptTitle(duplicate)).toBe('Deposition of J. Doe, File 2');
});

test('a duplicate has its number when it is read alone', async () => {
  expect(await getTranscript(data.database, duplicate.id)).toMatchObject({ duplicateNumber: 2 });
});

test('a duplicate has its number in a scope without the other', async () => {
  const scope = { kind: 'transcript', transcriptId: duplicate.id };
  expect(await listTranscripts(data.database, caseId, scope)).toMatchObject([
    { duplicateNumber: 2 },
  ]);
});
