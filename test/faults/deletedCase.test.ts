import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { insertMarkups, updateMarkup } from '@/data/repositories/markupRepository';
import { createCase, deleteCase } from '@/features/cases/caseActions';
import { createNodeDataServices } from '../../dev/node/nodeDataServices';
import { replaceText } from '../helpers/caseCopies';
import { exportPackage } from '../helpers/casePackages';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
  buildPages,
  buildPagesFromTexts,
  parseRange,
} from '../helpers/fixtures';
import { addExhibit, PDF_CONTENT } from '../helpers/importFiles';
import { createTemporaryDirectory, createTestData } from '../helpers/testData';

// SECRET_PATTERN also matches substrings of it, since the index stores trigrams.
const SECRET_WORD = 'zqxjwvk';
const SECRET_PATTERN = /zqxj|qxjw|xjwv|jwvk|0zqx|0qxj|0xjw/i;

function listFilesWithSecret(rootDirectory) {
  return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => SECRET_PATTERN.test(filePath + readFileSync(filePath, 'latin1')));
}

test('notes that were edited among those of another case leave no fragment', async () => {
  const rootDirectory = createTemporaryDirectory();
  const data = await createTestData(createNodeDataServices(rootDirectory));
  const transcript = await addTranscript(data, (await createCase(data, 'Deleted case')).id);
  const otherTranscript = await addTranscript(data, (await createCase(data, 'Other case')).id);
  const noteArbitrary = fc.record({
    isSecret: fc.boolean(),
    length: fc.integer({ min: 1, max: 30 }),
    editedIndex: fc.nat(),
  });
  const notes = fc.sample(noteArbitrary, { seed: 1, numRuns: 3000, unbiased: true });
  const getText = (index, length) =>
    (notes[index].isSecret ? SECRET_WORD : 'public').repeat(length);
  // Growing rows make SQLite rebalance pages, which leaves copies that secure_delete does not clear.
  await data.database.write(async (transaction) => {
    for (const [index, { isSecret, length, editedIndex }] of notes.entries()) {
      const transcriptId = (isSecret ? transcript : otherTranscript).id;
      const note = {
        id: `${index}`,
        transcriptId,
        kind: 'note',
        range: parseRange('1:1'),
        createdAt: '',
      };
      await insertMarkups(transaction, [{ ...note, text: getText(index, length) }]);
      const earlierIndex = editedIndex % (index + 1);
      await updateMarkup(transaction, `${earlierIndex}`, {
        text: getText(earlierIndex, 2 * length),
      });
    }
  });

  await deleteCase(data, transcript.caseId);

  expect(listFilesWithSecret(rootDirectory)).toEqual([]);
});

test('a deleted case leaves none of its text in the database, its log, the files or the caches', async () => {
  const rootDirectory = createTemporaryDirectory();
  const data = await createTestData(createNodeDataServices(rootDirectory));
  const { id: caseId } = await createCase(data, `Case ${SECRET_WORD}`);
  const { id: otherCaseId } = await createCase(data, 'Other case');
  const issueCode = await addIssueCode(data, caseId, {
    name: SECRET_WORD,
    description: SECRET_WORD,
  });
  const pages = buildPagesFromTexts(
    Array.from({ length: 1000 }, (_, index) => `A.  It was ${SECRET_WORD} ${index}.`),
  );
  // Alternating the cases makes their rows share database pages.
  for (let index = 0; index < 4; index += 1) {
    const transcript = await addTranscript(data, caseId, { deponent: SECRET_WORD, pages });
    await addDesignation(data, transcript.id, issueCode.id, '1:1', { note: SECRET_WORD });
    await addMarkup(data, transcript.id, 'note', '1:2', SECRET_WORD.repeat(2000));
    await addMarkup(data, (await addTranscript(data, otherCaseId)).id, 'note', '1:2', 'Other note');
  }
  const replacedTranscript = await addTranscript(data, caseId, { pages });
  await replaceText({ data }, replacedTranscript.id, buildPages());
  await addExhibit(data, caseId, SECRET_WORD, null, PDF_CONTENT + SECRET_WORD);
  await exportPackage(data, caseId);
  expect(listFilesWithSecret(rootDirectory).length).toBeGreaterThan(5);

  await deleteCase(data, caseId);

  expect(listFilesWithSecret(rootDirectory)).toEqual([]);
});
