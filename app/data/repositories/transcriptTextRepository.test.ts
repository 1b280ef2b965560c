import { readFileSync } from 'node:fs';
import { createNodeDataServices, getDatabasePath } from '../../../dev/node/nodeDataServices';
import {
  addTranscript,
  buildPages,
  buildPagesFromTexts,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createTemporaryDirectory, createTestData } from '../../../test/helpers/testData';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createCase, deleteCase } from '@/features/cases/caseActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { getLinesOfRanges, getPages } from './transcriptTextRepository';

async function storePages(pages) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id } = await addTranscript(data, caseId, { pages });
  return { sql: data.database, transcriptId: id };
}

test('returns pages as they were stored', async () => {
  const pages = [
    {
      page: 509,
      lines: [
        { line: 2, text: '    Q.  Is this “the café”?\nBY MR. REYES:', timestamp: '10:28:30' },
        { line: 3, text: '', timestamp: null },
        { line: 30, text: 'A.\tYes. ', timestamp: '10:28:41' },
      ],
      textBefore: 'COVER',
      textAfter: 'CERTIFICATE',
    },
  ];
  const { sql, transcriptId } = await storePages(pages);
  expect(await getPages(sql, transcriptId)).toMatchObject(pages);
});

test('refuses line numbers that are not ascending', async () => {
  const [page] = buildPages({ pageCount: 1 });
  page.lines.reverse();
  await expect(storePages([page])).rejects.toThrow('Invalid page 1');
});

test('returns the lines of ranges in the order given', async () => {
  const { sql, transcriptId } = await storePages(buildPages({ pageCount: 9 }));
  const ranges = ['8:2', '1:25-2:1', '2:1', '40:1'].map(parseRange);
  const linesOfRanges = await getLinesOfRanges(sql, transcriptId, ranges);
  expect(linesOfRanges.map((lines) => lines.map(formatLinePosition))).toEqual([
    ['8:2'],
    ['1:25', '2:1'],
    ['2:1'],
    [],
  ]);
});

test('leaves no word or trigram of a deleted case in the database file', async () => {
  const directory = createTemporaryDirectory();
  const data = await createTestData(createNodeDataServices(directory));
  const keptCase = await createCase(data, 'Kept');
  const deletedCase = await createCase(data, 'Deleted');
  const addText = (caseId, word, index) => {
    const texts = Array.from({ length: 25 * (1 + ((index * 7) % 13)) }, (_, lineIndex) =>
      `${word}${lineIndex} `.repeat(1 + ((index * lineIndex) % (1 + (index % 6)))),
    );
    return addTranscript(data, caseId, { pages: buildPagesFromTexts(texts) });
  };
  // Interleaved imports and deletions make SQLite move rows between pages that both cases share.
  for (let index = 0; index < 30; index += 1) {
    const transcripts = [
      await addText(deletedCase.id, 'жуть', index),
      await addText(keptCase.id, 'ordinary', index + 3),
    ];
    if (index % 3 === 0) await deleteTranscript(data, transcripts[index % 2].id);
  }
  const containsTrigram = () => readFileSync(getDatabasePath(directory)).includes('жут');
  await data.database.truncateLog();
  expect(containsTrigram()).toBe(true);

  await deleteCase(data, deletedCase.id);

  expect(containsTrigram()).toBe(false);
});
