import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
} from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { createCase } from '@/features/cases/caseActions';
import { getLinkReference } from '@/features/exhibits/exhibitLinks';
import { deleteTranscript } from './deleteTranscript';

test('deleting a transcript deletes its markup, designations, own codes and file', async () => {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id } = await addTranscript(data, caseId);
  const remainingTranscript = await addTranscript(data, caseId);
  const caseCode = await addIssueCode(data, caseId, { name: 'Case-wide' });
  await addIssueCode(data, caseId, { name: 'Scoped', transcriptId: id });
  await addDesignation(data, id, caseCode.id, '1:1-1:4');
  await addMarkup(data, id, 'note', '2:2', 'Private');

  await deleteTranscript(data, id);

  expect(await data.database.getAll('SELECT name FROM issue_codes')).toEqual([
    { name: 'Case-wide' },
  ]);
  expect(await data.database.getAll('SELECT * FROM designations')).toEqual([]);
  expect(await data.database.getAll('SELECT * FROM markups')).toEqual([]);
  expect(await data.files.fileSystem.listFileNames(data.files.getUri(''))).toEqual([
    remainingTranscript.filePath,
  ]);
});

test('its exhibits stay in the case under the witness’s name and no longer link', async () => {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id } = await addTranscript(data, caseId, { deponent: 'Jordan Doe' });
  await addExhibit(data, caseId, 'Exhibit 7', id);
  await addExhibit(data, caseId, '8', id);
  await addExhibit(data, caseId, 'Exhibit 9');

  await deleteTranscript(data, id);

  const exhibits = await listExhibits(data.database, caseId);
  expect(exhibits.map((exhibit) => [exhibit.label, getLinkReference(exhibit)?.number])).toEqual([
    ['Exhibit 9', '9'],
    ['From Jordan Doe: 8', undefined],
    ['From Jordan Doe: Exhibit 7', undefined],
  ]);
});
