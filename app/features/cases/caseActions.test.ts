import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
} from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { listCases } from '@/data/repositories/caseRepository';
import { createCase, deleteCase, renameCase } from './caseActions';

test('createCase collapses whitespace in the name', async () => {
  const data = await createTestData();
  await createCase(data, '  Smith  v. Acme ');
  expect(await listCases(data.database)).toMatchObject([
    { name: 'Smith v. Acme', transcriptCount: 0 },
  ]);
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(101), 'Use at most 100 characters.'],
])('renameCase rejects the name %j', async (name, userMessage) => {
  const data = await createTestData();
  const { id } = await createCase(data, 'Smith v. Acme');
  await expect(renameCase(data, id, name)).rejects.toMatchObject({ userMessage });
});

test('deleteCase deletes the rows and files of that case only', async () => {
  const data = await createTestData();
  const deletedCase = await createCase(data, 'Deleted');
  const transcript = await addTranscript(data, deletedCase.id);
  const issueCode = await addIssueCode(data, deletedCase.id);
  await addDesignation(data, transcript.id, issueCode.id, '1:1-1:4');
  await addMarkup(data, transcript.id, 'note', '2:2', 'Private');
  const remainingTranscript = await addTranscript(data, (await createCase(data, 'Remaining')).id);

  await deleteCase(data, deletedCase.id);

  for (const table of ['designations', 'markups', 'issue_codes']) {
    expect(await data.database.getAll(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect(await listCases(data.database)).toMatchObject([{ name: 'Remaining', transcriptCount: 1 }]);
  expect(await data.files.fileSystem.listFileNames(data.files.getUri(''))).toEqual([
    remainingTranscript.filePath,
  ]);
});
