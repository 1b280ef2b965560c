import { addDesignation, parseRange } from '../../../../test/helpers/fixtures';
import { createTestData } from '../../../../test/helpers/testData';
import { addTrialCase } from '../../../../test/helpers/trialFixtures';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { buildImportPreview } from './buildImportPreview';
import { checkRange } from './checkRange';
import { createDefaultChoices } from './importChoices';
import { importDesignationList, readListFile } from './importDesignationList';

async function setUpCase() {
  const data = await createTestData();
  const trialCase = await addTrialCase(data);
  const { doe, lindqvist, plaintiffSet } = trialCase;
  async function previewList(
    text,
    { set = plaintiffSet, transcripts = [doe, lindqvist], ...changes } = {},
  ) {
    const list = await parseDesignationList(text, [doe, lindqvist]);
    const choices = { ...createDefaultChoices(list, set, transcripts), ...changes };
    return buildImportPreview(data.database, set.id, list, choices);
  }
  const listCitations = async (set = plaintiffSet) =>
    (await listDesignationsOfCode(data.database, set.id)).map(({ range }) => formatCitation(range));
  return { data, previewList, listCitations, ...trialCase };
}

const listRows = (preview) => preview.sections.flatMap((section) => section.rows);

test('gives the row and cause of each entry that cannot be imported', async () => {
  const { previewList } = await setUpCase();
  const preview = await previewList('Doe\n9:5-8:1\n\n41:1-3\n7:20-26\n7;x');
  expect(listRows(preview).map((row) => [row.entry.rowNumber, row.message])).toEqual([
    [2, 'The end of the range comes before its start.'],
    [4, 'There is no page 41. This transcript runs from page 1 to 40.'],
    [5, 'Page 7 has no line 26.'],
    [6, 'This can’t be read as page and line numbers.'],
  ]);
});

test('suggests the full page number for an abbreviated end page', () => {
  const numbering = [13, 112, 113].map((page) => ({ page, lineMask: 0b1111 }));
  const { suggestions } = checkRange(parseRange('112:4-13:2'), numbering);
  expect(formatCitation(suggestions[0][0])).toBe('112:4–113:2');
});

test('adds neither a repeat nor a range that the code already has, and keeps nested ranges', async () => {
  const { data, doe, plaintiffSet, previewList, listCitations } = await setUpCase();
  await addDesignation(data, doe.id, plaintiffSet.id, '2:1-2:4');
  const preview = await previewList('Doe\n2:1-4\n3:1-9\n003:01 - 003:09\n3:3-4');

  await importDesignationList(data, plaintiffSet, preview);

  expect(listRows(preview).map((row) => row.status)).toEqual([
    'existing',
    'new',
    'repeated',
    'new',
  ]);
  expect(await listCitations()).toEqual(['2:1–2:4', '3:1–3:9', '3:3–3:4']);
});

test('imports corrections instead of their entries', async () => {
  const { data, doe, plaintiffSet, previewList, listCitations } = await setUpCase();
  await addDesignation(data, doe.id, plaintiffSet.id, '1:1');
  const rangesByEntry = { 0: [parseRange('8:1-9:5'), parseRange('10:1')], 1: [] };
  const preview = await previewList('Doe\n9:5-8:1\n3:1-9', { rangesByEntry });

  await importDesignationList(data, plaintiffSet, preview);

  expect(await listCitations()).toEqual(['1:1', '8:1–9:5', '10:1']);
});

test('undoes only the import', async () => {
  const { data, doe, plaintiffSet, previewList, listCitations } = await setUpCase();
  await addDesignation(data, doe.id, plaintiffSet.id, '1:1');
  const { undo } = await importDesignationList(data, plaintiffSet, await previewList('Doe\n3:1-9'));

  await undo();

  expect(await listCitations()).toEqual(['1:1']);
});

test.each([
  ['a list without a heading', '1:1', 0],
  ['another witness of the case', 'Lindqvist\n1:1', 1],
  ['an unknown witness', 'Deposition of Maria Alvarez\n1:1', 1],
])(
  'assigns the only eligible transcript unless the heading disagrees: %s',
  async (_, text, expectedCount) => {
    const { doe, previewList } = await setUpCase();
    const preview = await previewList(text, { transcripts: [doe] });
    expect(preview.unresolvedCount).toBe(expectedCount);
  },
);

test('imports a chart’s counter column into a counter set, linked to its designations', async () => {
  const { data, doe, plaintiffSet, counterSet, previewList } = await setUpCase();
  const designation = await addDesignation(data, doe.id, plaintiffSet.id, '2:1-2:4');
  const chart = 'Doe\nDesignation\tCounter-designation\n2:1-4\t2:5-8\n6:1-4\t6:5-8';

  await importDesignationList(data, counterSet, await previewList(chart, { set: counterSet }));

  expect(await listDesignationsOfCode(data.database, counterSet.id)).toMatchObject([
    { range: parseRange('2:5-2:8'), answeredIds: [designation.id] },
    { range: parseRange('6:5-6:8'), answeredIds: [] },
  ]);
});

describe('files', () => {
  async function pickFile(data, name, bytes) {
    const uri = await data.files.createTemporaryUri(name);
    await data.files.fileSystem.writeBytes(uri, bytes);
    return { uri, name, size: bytes.length };
  }

  test('reads the en dash of a Windows-1252 CSV after Convert', async () => {
    const { data, previewList } = await setUpCase();
    const file = await pickFile(data, 'list.csv', Buffer.from('Doe\r\n2:1\x963:4', 'latin1'));
    const preview = await previewList(await readListFile(data, file, async () => true));
    expect(listRows(preview)).toMatchObject([{ status: 'new', range: parseRange('2:1-3:4') }]);
  });

  test.each([
    ['list.xlsx', Buffer.from('PK'), 'Choose a TXT or CSV file'],
    ['list.txt', Buffer.from('2:1-4', 'utf16le'), 'isn’t plain text'],
  ])('refuses %s with the next step', async (name, bytes, expectedText) => {
    const data = await createTestData();
    await expect(readListFile(data, await pickFile(data, name, bytes))).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });
});
