import { addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createCase } from '@/features/cases/caseActions';
import { updateTranscriptDetails } from './updateTranscriptDetails';

/** Renames the deponent of the first transcript and returns all deponents in import order. */
async function renameFirstDeponent(deponents, newDeponent) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const ids = [];
  for (const deponent of deponents) ids.push((await addTranscript(data, caseId, { deponent })).id);
  await updateTranscriptDetails(data, ids[0], {
    deponent: newDeponent,
    date: '2026-03-03',
    volume: null,
    proceeding: 'deposition',
  });
  const transcripts = await listTranscripts(data.database, caseId);
  return ids.map((id) => transcripts.find((transcript) => transcript.id === id).deponent);
}

test('a change of letter case applies to all transcripts of the witness', async () => {
  expect(await renameFirstDeponent(['J. DOE', 'J. DOE', 'A. ROE'], 'J. Doe')).toEqual([
    'J. Doe',
    'J. Doe',
    'A. ROE',
  ]);
});

test('a change to another witness moves one transcript and takes that spelling', async () => {
  expect(await renameFirstDeponent(['J. Doe', 'J. Doe', 'A. Roe'], 'a.roe')).toEqual([
    'A. Roe',
    'J. Doe',
    'A. Roe',
  ]);
});
