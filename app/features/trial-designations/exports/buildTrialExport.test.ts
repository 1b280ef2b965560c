import fc from 'fast-check';
import Papa from 'papaparse';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
  buildPages,
} from '../../../../test/helpers/fixtures';
import {
  readPdfPages,
  inspectPdf,
  readWorksheetRows,
  readText,
} from '../../../../test/helpers/reportFiles';
import { createTestData } from '../../../../test/helpers/testData';
import { createTestPrinter } from '../../../../test/helpers/testPrinter';
import { addTrialCase } from '../../../../test/helpers/trialFixtures';
import { containsPosition, createLineRange, formatCitation } from '@/data/ranges/lineRange';
import { createDesignations, deleteDesignations } from '@/features/annotations/designationActions';
import { buildOutput } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { createDefaultRequest } from './buildTrialExport';
import { RANGE_LIST_FORMATS } from './rangeList';

async function setUpCase() {
  const data = await createTestData();
  const trialCase = await addTrialCase(data, { pages: buildPages({ pageCount: 12 }) });
  const { caseId, doe, plaintiffSet, counterSet } = trialCase;
  const printer = createTestPrinter(data.files.fileSystem);
  const createRequest = (changes) => ({
    ...createDefaultRequest(caseId, [plaintiffSet.id, counterSet.id]),
    ...changes,
  });
  const buildDocument = (changes) => buildOutput(data, createRequest(changes));
  return {
    ...trialCase,
    data,
    printer,
    buildDocument,
    generateFile: (changes) => generateReport(data, printer, createRequest(changes)),
    designate: (citation, fields) =>
      addDesignation(data, doe.id, plaintiffSet.id, citation, fields),
    addCounter: (citation, fields) => addDesignation(data, doe.id, counterSet.id, citation, fields),
    async buildTable(changes) {
      const [worksheet] = (await buildDocument(changes)).content.worksheets;
      return [worksheet.columns.map(({ header }) => header), ...worksheet.rows];
    },
    buildLines: async (changes) =>
      (await buildDocument({ type: 'rangeList', ...changes })).content.lines,
  };
}

describe('chart', () => {
  test('shows only the range and party of what a counter answers in an unchecked set', async () => {
    const { counterSet, designate, addCounter, buildTable } = await setUpCase();
    const first = await designate('2:1-2:4', { objections: ['Draft objection'] });
    const second = await designate('3:1');
    await designate('4:1');
    await addCounter('9:1-9:2', { answeredIds: [first.id, second.id] });

    expect((await buildTable({ setIds: [counterSet.id] })).slice(1)).toEqual([
      ['2:1–2:4 (Smith Marine designations)', '', '', '9:1–9:2', '', ''],
      ['3:1 (Smith Marine designations)', '', '', '9:1–9:2', '', ''],
    ]);
  });

  test('shows the counter that a counter answers', async () => {
    const { addCounter, buildTable } = await setUpCase();
    const { id } = await addCounter('2:1-2:4');
    await addCounter('9:1-9:2', { answeredIds: [id] });
    expect((await buildTable()).at(-1)[0]).toMatch(/^2:1–2:4 \(.* counter-designations\)$/);
  });

  test('puts each counter beside its designation, and an unlinked one in page order', async () => {
    const { designate, addCounter, buildTable } = await setUpCase();
    const { id } = await designate('2:1-2:4', {
      objections: ['402 Relevance', 'Asked and answered'],
      response: 'Goes to notice.',
      ruling: 'overruled',
    });
    await designate('5:1');
    await addCounter('9:1-9:2', { answeredIds: [id], objections: ['802 Hearsay'] });
    await addCounter('2:5-2:8', { answeredIds: [id] });
    await addCounter('3:1-3:2');

    expect(await buildTable()).toEqual([
      [
        'Designation',
        'Objection',
        'Response',
        'Counter-designation',
        'Objection to counter',
        'Ruling',
      ],
      [
        '2:1–2:4',
        '402 Relevance; Asked and answered',
        'Goes to notice.',
        '2:5–2:8',
        '',
        'Overruled',
      ],
      ['2:1–2:4', '', '', '9:1–9:2', '802 Hearsay', ''],
      ['', '', '', '3:1–3:2', '', ''],
      ['5:1', '', '', '', '', ''],
    ]);
  });

  test('omits unchecked sets and columns', async () => {
    const { designate, addCounter, buildTable, plaintiffSet } = await setUpCase();
    const { id } = await designate('2:1-2:4', { objections: ['611 Form'], response: 'Draft' });
    await addCounter('2:5-2:8', { answeredIds: [id] });

    expect(
      await buildTable({ setIds: [plaintiffSet.id], columns: ['objection', 'counter'] }),
    ).toEqual([
      ['Designation', 'Objection', 'Counter-designation'],
      ['2:1–2:4', '611 Form', ''],
    ]);
  });

  test('adds columns for several parties and for a ruling on a counter', async () => {
    const { data, caseId, doe, designate, addCounter, buildTable, plaintiffSet, counterSet } =
      await setUpCase();
    const trialSet = { partyName: 'Acme', kind: 'affirmative' };
    const defenseSet = await addIssueCode(data, caseId, { trialSet });
    await addDesignation(data, doe.id, defenseSet.id, '1:1');
    const { id } = await designate('2:1');
    await addCounter('2:2', { answeredIds: [id], ruling: 'sustained' });

    const setIds = [plaintiffSet.id, counterSet.id, defenseSet.id];
    expect(await buildTable({ setIds, columns: ['counter', 'ruling'] })).toEqual([
      ['Party', 'Designation', 'Counter-designation', 'Ruling', 'Ruling on counter'],
      ['Acme', '1:1', '', '', ''],
      ['Smith Marine', '2:1', '2:2', '', 'Sustained'],
    ]);
  });

  test('imports back, saved as CSV, to its designations and counters', async () => {
    const { doe, lindqvist, designate, addCounter, generateFile } = await setUpCase();
    const { id } = await designate('2:1-3:4', { objections: ['402 Relevance', '403 Prejudice'] });
    await addCounter('3:5-3:8', { answeredIds: [id] });
    const csv = Papa.unparse(readWorksheetRows((await generateFile()).uri));

    const { sections, columns } = await parseDesignationList(csv, [doe, lindqvist]);

    expect(sections.map((section) => section.matchedTranscriptId)).toEqual([doe.id]);
    expect(sections[0].entries.map(({ range }) => formatCitation(range))).toEqual([
      '2:1–3:4',
      '3:5–3:8',
    ]);
    expect(columns.map(({ kind }) => kind)).toEqual(['primary', 'counter']);
  });

  test('is empty when the checked sets have no designation', async () => {
    const { designate, buildDocument, counterSet } = await setUpCase();
    await designate('2:1');
    expect(await buildDocument({ setIds: [counterSet.id] })).toBeNull();
  });
});

describe('marked transcript', () => {
  test('prints the designated pages with the party and the checked margin text', async () => {
    const { designate, addCounter, generateFile } = await setUpCase();
    const { id } = await designate('2:24-3:2', {
      objections: ['802 Hearsay'],
      response: 'Draft reply',
    });
    await addCounter('9:1-9:2', { answeredIds: [id] });

    const file = await generateFile({ type: 'markedTranscript', columns: ['objection'] });

    const [cover, ...pages] = readPdfPages(file.uri);
    expect(cover).toContain('Acme counter-designations');
    expect(pages.map((text) => /day (\d+), hour 1\b/.exec(text)[1])).toEqual(['2', '3', '9']);
    expect(pages[0]).toMatch(/Smith Marine.*Objection: 802 Hearsay/);
    expect(pages[0]).not.toContain('Draft reply');
    expect(pages[2]).toContain('Counter to 2:24–3:2');
  });
});

describe('range lists', () => {
  test.each([
    ['plain', ['Jordan Doe · Mar 3, 2026', '2:1 - 3:9', '7:4 - 7:4']],
    [
      'onCue',
      [
        '[ID=DOE_20260303 Jordan Doe]',
        '[Transcript=Doe, Jordan 2026-03-03]',
        '2:1 - 3:9',
        '7:4 - 7:4',
      ],
    ],
    ['trialDirector', ['00002:01 - 00003:09', '00007:04 - 00007:04']],
  ])('writes the %s format with overlaps merged across sets', async (listFormat, expectedLines) => {
    const { designate, addCounter, buildLines } = await setUpCase();
    await designate('7:4');
    await designate('2:1-3:2');
    await addCounter('3:1-3:9');
    expect(await buildLines({ listFormat })).toEqual(expectedLines);
  });

  test.each([
    [false, ['2:1 - 2:25', '3:6 - 3:20', '6:11 - 6:15']],
    [true, ['2:1 - 3:20', '6:5 - 6:15']],
  ])(
    'leaves out sustained designations and says so (keepsSharedLines %s)',
    async (keepsSharedLines, expectedLines) => {
      const { designate, buildLines } = await setUpCase();
      await designate('2:1-3:20', { ruling: 'overruled' });
      await designate('3:1-3:5', { ruling: 'sustained' });
      await designate('6:1-6:10', { ruling: 'sustained' });
      await designate('6:5-6:15', { ruling: 'reserved' });

      expect((await buildLines({ keepsSharedLines })).slice(1)).toEqual([
        ...expectedLines,
        '',
        'Leaves out 2 designations with a sustained objection.',
      ]);
    },
  );

  test('cuts lines that are sustained in a set which is not exported', async () => {
    const { plaintiffSet, designate, addCounter, buildLines } = await setUpCase();
    await designate('2:1-2:20');
    await addCounter('2:5-2:6', { ruling: 'sustained' });
    await addCounter('9:1', { ruling: 'sustained' });
    expect((await buildLines({ setIds: [plaintiffSet.id] })).slice(1)).toEqual([
      '2:1 - 2:4',
      '2:7 - 2:20',
      '',
      'Leaves out 1 designation with a sustained objection.',
    ]);
  });

  test('refuses a TrialDirector list of two transcripts', async () => {
    const { data, lindqvist, plaintiffSet, designate, buildLines } = await setUpCase();
    await designate('2:1');
    await addDesignation(data, lindqvist.id, plaintiffSet.id, '2:1');
    await expect(buildLines({ listFormat: 'trialDirector' })).rejects.toMatchObject({
      userMessage: expect.stringContaining('covers one transcript'),
    });
  });

  test.each(RANGE_LIST_FORMATS)('a %s list imports back to the same lines', async (listFormat) => {
    const { data, doe, lindqvist, plaintiffSet, generateFile } = await setUpCase();
    const transcripts = listFormat === 'trialDirector' ? [doe] : [doe, lindqvist];
    const positions = buildPages({ pageCount: 12 }).flatMap(({ page, lines }) =>
      lines.map(({ line }) => ({ page, line })),
    );
    const draft = fc.record({
      transcriptId: fc.constantFrom(...transcripts.map(({ id }) => id)),
      issueCodeId: fc.constant(plaintiffSet.id),
      range: fc
        .tuple(fc.nat(positions.length - 41), fc.nat(40))
        .map(([index, length]) => createLineRange(positions[index], positions[index + length])),
      ruling: fc.constantFrom(null, null, 'overruled', 'sustained'),
    });
    const listLines = (items) =>
      transcripts.map(({ id }) =>
        positions.filter((position) =>
          items.some(
            ({ transcriptId, range }) => transcriptId === id && containsPosition(range, position),
          ),
        ),
      );

    await fc.assert(
      fc.asyncProperty(fc.array(draft, { minLength: 1, maxLength: 15 }), async (drafts) => {
        const designations = await createDesignations(data, drafts);
        const file = await generateFile({ type: 'rangeList', listFormat });
        await deleteDesignations(
          data,
          designations.map(({ id }) => id),
        );

        const { sections } = await parseDesignationList(
          file ? readText(file.uri) : '',
          transcripts,
        );
        const importedEntries = sections.flatMap(({ entries, matchedTranscriptId, title }) =>
          entries.map(({ range }) => ({
            range,
            transcriptId: title ? matchedTranscriptId : doe.id,
          })),
        );
        const excludedLines = listLines(
          designations.filter(({ ruling }) => ruling === 'sustained'),
        );
        expect(listLines(importedEntries)).toEqual(
          listLines(designations).map((lines, index) =>
            lines.filter((line) => !excludedLines[index].includes(line)),
          ),
        );
      }),
      { seed: 9, numRuns: 20 },
    );
  });
});

const READERS = { pdf: inspectPdf, txt: readText, xlsx: readWorksheetRows };

test.each([
  { type: 'designationChart' },
  { type: 'markedTranscript' },
  { type: 'rangeList', listFormat: 'plain' },
  { type: 'rangeList', listFormat: 'onCue' },
])('%j names which of two transcripts with equal details it means', async (changes) => {
  const { data, caseId, plaintiffSet, generateFile } = await setUpCase();
  const duplicate = await addTranscript(data, caseId, { deponent: 'Jordan Doe' });
  await addDesignation(data, duplicate.id, plaintiffSet.id, '1:1');
  const file = await generateFile(changes);
  expect(file.subject).toBe('Jordan Doe, File 2');
  expect(JSON.stringify(READERS[file.format](file.uri))).toContain('File 2');
});

describe('private text', () => {
  test.each([
    { type: 'designationChart', format: 'xlsx' },
    { type: 'designationChart', format: 'pdf' },
    { type: 'markedTranscript', hasDesignatedPagesOnly: false },
    ...RANGE_LIST_FORMATS.map((listFormat) => ({ type: 'rangeList', listFormat })),
  ])('does not reach or alter %j', async (changes) => {
    const { data, caseId, doe, generateFile } = await setUpCase();
    const trialSet = { partyName: 'Smith Marine', kind: 'affirmative' };
    const record = { objections: ['802 Hearsay'], response: 'Party admission.' };
    /** Returns the title, subject and content of the exported file. */
    async function readExport(setIds) {
      const { uri, format, title, subject } = await generateFile({ ...changes, setIds });
      return JSON.stringify([title, subject, READERS[format](uri)]);
    }
    const plainSet = await addIssueCode(data, caseId, { name: 'Plain', trialSet });
    await addDesignation(data, doe.id, plainSet.id, '2:1-2:4', record);
    const expectedExport = await readExport([plainSet.id]);

    const privateSet = await addIssueCode(data, caseId, {
      name: 'SECRET name',
      description: 'SECRET description',
      trialSet,
    });
    const ordinaryCode = await addIssueCode(data, caseId, { name: 'SECRET code' });
    const { id } = await addDesignation(data, doe.id, privateSet.id, '2:1-2:4', {
      ...record,
      note: 'SECRET note',
      flagged: true,
    });
    await addDesignation(data, doe.id, ordinaryCode.id, '2:3-2:9', {
      objections: ['SECRET objection'],
      answeredIds: [id],
    });
    for (const kind of ['highlight', 'underline', 'flag', 'note']) {
      await addMarkup(data, doe.id, kind, '2:2', `SECRET ${kind}`);
    }
    const actualExport = await readExport([privateSet.id, ordinaryCode.id]);

    expect(actualExport).toMatch(/2:0?1/);
    expect(actualExport).not.toContain('SECRET');
    expect(actualExport).toBe(expectedExport);
  });
});

describe('OnCue transcript IDs', () => {
  async function setUpTwoVolumes() {
    const { data, caseId, plaintiffSet, buildLines } = await setUpCase();
    const ids = [];
    for (const volume of [1, 2]) {
      const { id } = await addTranscript(data, caseId, {
        deponent: 'Ada Okafor',
        date: '2026-05-04',
        volume,
      });
      await addDesignation(data, id, plaintiffSet.id, '1:1');
      ids.push(id);
    }
    const listIdRows = async (onCueIds = {}) =>
      (await buildLines({ listFormat: 'onCue', onCueIds })).filter((line) =>
        line.startsWith('[Transcript'),
      );
    return { ids, listIdRows };
  }

  test('differ between two volumes of one day', async () => {
    const { listIdRows } = await setUpTwoVolumes();
    expect(await listIdRows()).toEqual([
      '[Transcript=Okafor, Ada 2026-05-04 Vol. 1]',
      '[Transcript=Okafor, Ada 2026-05-04 Vol. 2]',
    ]);
  });

  test('can be typed', async () => {
    const { ids, listIdRows } = await setUpTwoVolumes();
    expect((await listIdRows({ [ids[1]]: ' OKAFOR_PM\n' }))[1]).toBe('[Transcript=OKAFOR_PM]');
  });

  test.each([
    ['okafor, ada 2026-05-04 vol. 1', 'Give each its own'],
    ['A] [hl=2', 'without square brackets'],
  ])('cannot be %j', async (id, expectedText) => {
    const { ids, listIdRows } = await setUpTwoVolumes();
    await expect(listIdRows({ [ids[1]]: id })).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });
});
