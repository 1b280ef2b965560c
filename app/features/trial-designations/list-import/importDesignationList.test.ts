import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { addDesignation, parseRange } from '../../../../test/helpers/fixtures';
import { createTestData } from '../../../../test/helpers/testData';
import { addTrialCase } from '../../../../test/helpers/trialFixtures';
import { buildImportPreview } from './buildImportPreview';
import { checkRange } from './checkRange';
import { createDefaultChoices } from './importChoices';
import { importDesignationList, readListFile } from './importDesignationList';

async function setUpCase() {
  const data = await createTestData();
  const trialCase = await addTrialCase(data);
  const { doe, lindqvist } = trialCase;
  async function previewList(
    set,
    text,
    { transcripts = [doe, lindqvist], eligibleTranscripts = transcripts, ...changes } = {},
  ) {
    const list = await parseDesignationList(text, transcripts);
    const choices = { ...createDefaultChoices(list, set, eligibleTranscripts), ...changes };
    return buildImportPreview(data.database, set.id, list, choices);
  }
  const listSet = (set) => listDesignationsOfCode(data.database, set.id);
  return {
    ...trialCase,
    data,
    previewList,
    importList: async (set, text, changes) =>
      importDesignationList(data, set, await previewList(set, text, changes)),
    listSet,
    listCitations: async () =>
      (await listSet(trialCase.plaintiffSet)).map(({ range }) => formatCitation(range)),
    designate: (set, citation, fields) => addDesignation(data, doe.id, set.id, citation, fields),
  };
}

const listRows = (preview) => preview.sections.flatMap((section) => section.rows);
const listStatuses = (preview) => listRows(preview).map(({ status }) => status);

test('gives the row and cause of each entry that cannot be imported', async () => {
  const { plaintiffSet, previewList } = await setUpCase();
  const preview = await previewList(plaintiffSet, 'Doe\n9:5-8:1\n\n41:1-3\n7:20-26\n7;x');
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
  const preview = await previewList(plaintiffSet, 'Doe\n2:1-4\n3:1-9\n003:01 - 003:09\n3:3-4');

  await importDesignationList(data, plaintiffSet, preview);

  expect(listStatuses(preview)).toEqual(['existing', 'new', 'repeated', 'new']);
  expect(await listCitations()).toEqual(['2:1–2:4', '3:1–3:9', '3:3–3:4']);
});

test('imports corrections instead of their entries', async () => {
  const { data, doe, plaintiffSet, previewList, listCitations } = await setUpCase();
  await addDesignation(data, doe.id, plaintiffSet.id, '1:1');
  const rangesByEntry = { 0: [parseRange('8:1-9:5'), parseRange('10:1')], 1: [] };
  const preview = await previewList(plaintiffSet, 'Doe\n9:5-8:1\n3:1-9', { rangesByEntry });

  await importDesignationList(data, plaintiffSet, preview);

  expect(await listCitations()).toEqual(['1:1', '8:1–9:5', '10:1']);
});

test('undoes only the import', async () => {
  const { data, doe, plaintiffSet, previewList, listCitations } = await setUpCase();
  await addDesignation(data, doe.id, plaintiffSet.id, '1:1');
  const { undo } = await importDesignationList(
    data,
    plaintiffSet,
    await previewList(plaintiffSet, 'Doe\n3:1-9'),
  );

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
    const { doe, plaintiffSet, previewList } = await setUpCase();
    const preview = await previewList(plaintiffSet, text, { eligibleTranscripts: [doe] });
    expect(preview.unresolvedCount).toBe(expectedCount);
  },
);

test('imports a chart’s counter column into a counter set, linked to its designations', async () => {
  const { data, doe, plaintiffSet, counterSet, previewList } = await setUpCase();
  const designation = await addDesignation(data, doe.id, plaintiffSet.id, '2:1-2:4');
  const chart = 'Doe\nDesignation\tCounter-designation\n2:1-4\t2:5-8\n6:1-4\t6:5-8';

  await importDesignationList(data, counterSet, await previewList(counterSet, chart));

  expect(await listDesignationsOfCode(data.database, counterSet.id)).toMatchObject([
    { range: parseRange('2:5-2:8'), answeredIds: [designation.id] },
    { range: parseRange('6:5-6:8'), answeredIds: [] },
  ]);
});

describe('transcripts', () => {
  test.each(['Alvarez\n1:1', 'May 5, 2026\n1:1', '1:1-2 (Alvarez)', 'Who,Cite\nAlvarez,1:1'])(
    'does not assign the only transcript of a case to %j',
    async (text) => {
      const { doe, plaintiffSet, previewList } = await setUpCase();
      const preview = await previewList(plaintiffSet, text, { transcripts: [doe] });
      expect(listStatuses(preview)).toEqual(['needsTranscript']);
    },
  );

  test('imports a moved row into its own transcript', async () => {
    const { doe, lindqvist, plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, 'Doe\n1:1-2\n2:1-2', {
      transcriptIdByEntry: { 1: lindqvist.id },
    });
    expect(await listSet(plaintiffSet)).toMatchObject([
      { transcriptId: doe.id },
      { transcriptId: lindqvist.id },
    ]);
  });
});

describe('parties', () => {
  const CHART =
    'Witness,Party,Cite,Status\nDoe,Orca,1:1-2,WITHDRAWN\nDoe,Orca,2:1-2,\nDoe,Tern,3:1-2,';

  test('has no ready row until one of several parties is chosen', async () => {
    const { plaintiffSet, previewList } = await setUpCase();
    expect(listStatuses(await previewList(plaintiffSet, CHART))).toEqual([
      'problem',
      'needsParty',
      'needsParty',
    ]);
  });

  test('imports only the chosen party', async () => {
    const { plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, CHART, { parties: ['Tern'] });
    expect(await listSet(plaintiffSet)).toMatchObject([{ range: parseRange('3:1-3:2') }]);
  });

  test('preselects the party of the set', async () => {
    const { plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, CHART.replace('Tern', plaintiffSet.trialSet.partyName));
    expect(await listSet(plaintiffSet)).toMatchObject([{ range: parseRange('3:1-3:2') }]);
  });

  test('asks which of several OnCue highlighters to import', async () => {
    const { plaintiffSet, previewList } = await setUpCase();
    const text = '[Transcript=Doe]\n[hl=Affirmatives]\n1:1-2\n[hl=Counters]\n2:1-2';
    expect(listStatuses(await previewList(plaintiffSet, text))).toEqual([
      'needsParty',
      'needsParty',
    ]);
  });
});

describe('objections', () => {
  const CHART = 'Doe\nDesignation\tObjections\n1:1-2\t802; Vague\n2:1-2\tNone\n1:1-2\t403';

  test('puts those of every row on the designation', async () => {
    const { plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, CHART);
    expect((await listSet(plaintiffSet)).map(({ objections }) => objections)).toEqual([
      ['802', 'Vague', '403'],
      [],
    ]);
  });

  test('adds them to an existing designation', async () => {
    const { plaintiffSet, designate, importList, listSet } = await setUpCase();
    const { id } = await designate(plaintiffSet, '1:1-1:2', { note: 'Key', objections: ['Vague'] });
    await importList(plaintiffSet, CHART);
    expect((await listSet(plaintiffSet))[0]).toMatchObject({
      id,
      note: 'Key',
      objections: ['Vague', '802', '403'],
    });
  });

  test('removes them again on Undo', async () => {
    const { plaintiffSet, designate, importList, listSet } = await setUpCase();
    const designation = await designate(plaintiffSet, '1:1-1:2');
    await (await importList(plaintiffSet, CHART)).undo();
    expect(await listSet(plaintiffSet)).toEqual([designation]);
  });
});

describe('counter links', () => {
  const HEADER = 'Doe\nDesignation\tCounter-designation\n';

  test.each(['2:1-4; 3:1-4\t5:1-3', '2:1-4\t5:1-3\n3:1-4\t5:1-3'])(
    'links one counter to both designations of %j',
    async (rows) => {
      const { plaintiffSet, counterSet, designate, importList, listSet } = await setUpCase();
      const first = await designate(plaintiffSet, '2:1-2:4');
      const second = await designate(plaintiffSet, '3:1-3:4');
      await importList(counterSet, HEADER + rows);
      expect(await listSet(counterSet)).toMatchObject([{ answeredIds: [first.id, second.id] }]);
    },
  );

  test('links to the innermost designation that contains the listed range', async () => {
    const { plaintiffSet, counterSet, designate, importList, listSet } = await setUpCase();
    await designate(plaintiffSet, '1:1-4:1');
    const extended = await designate(plaintiffSet, '1:24-2:6');
    await importList(counterSet, `${HEADER}2:1-4\t5:1-3`);
    expect(await listSet(counterSet)).toMatchObject([{ answeredIds: [extended.id] }]);
  });

  test('links a counter that already exists', async () => {
    const { plaintiffSet, counterSet, designate, importList, listSet } = await setUpCase();
    const designation = await designate(plaintiffSet, '2:1-2:4');
    const { id } = await designate(counterSet, '5:1-5:3');
    await importList(counterSet, `${HEADER}2:1-4\t5:1-3`);
    expect(await listSet(counterSet)).toMatchObject([{ id, answeredIds: [designation.id] }]);
  });

  test('reports a range that two overlapping designations contain', async () => {
    const { plaintiffSet, counterSet, designate, previewList } = await setUpCase();
    await designate(plaintiffSet, '1:1-2:5');
    await designate(plaintiffSet, '2:1-3:1');
    expect(listRows(await previewList(counterSet, `${HEADER}2:1-4\t5:1-3`))).toMatchObject([
      { answered: [], unlinkedRanges: [parseRange('2:1-2:4')] },
    ]);
  });
});

describe('files', () => {
  async function pickFile(data, name, bytes) {
    const uri = await data.files.createTemporaryUri(name);
    await data.files.fileSystem.writeBytes(uri, bytes);
    return { uri, name, size: bytes.length };
  }

  test('reads the en dash of a Windows-1252 CSV after Convert', async () => {
    const { data, plaintiffSet, previewList } = await setUpCase();
    const file = await pickFile(data, 'list.csv', Buffer.from('Doe\r\n2:1\x963:4', 'latin1'));
    const preview = await previewList(
      plaintiffSet,
      await readListFile(data, file, async () => true),
    );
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

describe('a chart with objections to designations and to counters', () => {
  const CHART =
    'Witness,Designation,Objection,Counter-designation,Objection to counter\nDoe,2:1-4,402,3:1-5,802';
  const listLabels = ({ columns }) => columns.map(({ label }) => label).sort();

  test('offers an affirmative set only the objections to designations', async () => {
    const { plaintiffSet, previewList } = await setUpCase();
    expect(listLabels(await previewList(plaintiffSet, CHART))).toEqual([
      'Counter-designation',
      'Designation',
      'Objection',
    ]);
  });

  test('offers a counter set only the objections to counters', async () => {
    const { counterSet, previewList } = await setUpCase();
    expect(listLabels(await previewList(counterSet, CHART))).toEqual([
      'Counter-designation',
      'Designation',
      'Objection to counter',
    ]);
  });
});
