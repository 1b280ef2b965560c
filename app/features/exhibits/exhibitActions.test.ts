import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addTranscript, buildPages } from '../../../test/helpers/fixtures';
import { addExhibit, createPickedFile, PDF_CONTENT } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { createCase } from '@/features/cases/caseActions';
import { deleteExhibit, importExhibit } from './exhibitActions';
import { listExhibitMentions } from './listExhibitMentions';

let data;
let caseId;

beforeEach(async () => {
  data = await createTestData();
  caseId = (await createCase(data, 'Smith v. Acme')).id;
});

function listStoredFiles() {
  return data.files.fileSystem.listFileNames(data.files.getUri(''));
}

function importFile(file, fields = {}) {
  return importExhibit(data, { caseId, transcriptId: null, label: 'Exhibit 1', file, ...fields });
}

test('a PDF is stored without being read whole', async () => {
  const readBytes = jest.spyOn(data.files.fileSystem, 'readBytes');
  await importFile(await createPickedFile(data, 'scan.pdf', PDF_CONTENT));
  expect(readBytes).not.toHaveBeenCalled();
});

test('a PDF is accepted by its content, whatever its extension', async () => {
  const exhibit = await importFile(await createPickedFile(data, 'scan.dat', PDF_CONTENT));
  const bytes = await data.files.fileSystem.readBytes(data.files.getUri(exhibit.filePath));
  expect(new TextDecoder().decode(bytes)).toBe(PDF_CONTENT);
});

test.each([
  ['plain text', /not a PDF/],
  ['', /empty/],
])('a .pdf file with the content %j is rejected', async (content, expectedMessage) => {
  await expect(importFile(await createPickedFile(data, 'a.pdf', content))).rejects.toMatchObject({
    userMessage: expect.stringMatching(expectedMessage),
  });
  expect(await listStoredFiles()).toEqual([]);
});

test('a file over 500 MB is rejected, whatever size was reported', async () => {
  const file = await createPickedFile(data, 'large.pdf', PDF_CONTENT);
  truncateSync(fileURLToPath(file.uri), 500 * 1024 * 1024 + 1);
  await expect(importFile(file)).rejects.toMatchObject({
    userMessage: expect.stringContaining('500 MB'),
  });
});

describe('an import whose database write failed', () => {
  let file;
  beforeEach(async () => {
    file = await createPickedFile(data, 'a.pdf', PDF_CONTENT);
    await expect(importFile(file, { transcriptId: 'missing' })).rejects.toMatchObject({
      message: expect.stringContaining('FOREIGN KEY'),
    });
  });

  test('leaves no stored file', async () => {
    expect(await listStoredFiles()).toEqual([]);
  });

  test('can be retried', async () => {
    const exhibit = await importFile(file);
    expect(await listStoredFiles()).toEqual([exhibit.filePath]);
  });
});

test('labels sort as 1, 2, 10', async () => {
  for (const label of ['Exhibit 10', 'Exhibit 2', 'Exhibit 1'])
    await addExhibit(data, caseId, label);
  const exhibits = await listExhibits(data.database, caseId);
  expect(exhibits.map(({ label }) => label)).toEqual(['Exhibit 1', 'Exhibit 2', 'Exhibit 10']);
});

test('deleteExhibit deletes the row and the file', async () => {
  await deleteExhibit(data, await addExhibit(data, caseId, 'Exhibit 1'));
  expect(await listExhibits(data.database, caseId)).toEqual([]);
  expect(await listStoredFiles()).toEqual([]);
});

test('listExhibitMentions finds a mention on every page break exactly once', async () => {
  const pageNumbers = Array.from({ length: 99 }, (_, index) => index + 1);
  const textByPosition = Object.fromEntries(
    pageNumbers.flatMap((page) => [
      [`${page}:25`, 'Q.  Turn to Exhibit'],
      [`${page + 1}:1`, `${page}, please.`],
    ]),
  );
  const pages = buildPages({ pageCount: 100, textByPosition });
  const transcript = await addTranscript(data, caseId, { pages });
  const mentions = await listExhibitMentions(data.database, transcript.id);
  expect(mentions.map(({ number }) => Number(number))).toEqual(pageNumbers);
});
