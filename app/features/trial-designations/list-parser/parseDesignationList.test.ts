import { range } from 'es-toolkit';
import fc from 'fast-check';
import { formatCitation } from '@/data/ranges/lineRange';
import { MAX_ENTRY_COUNT, parseDesignationList } from './parseDesignationList';

const TRANSCRIPTS = [
  { id: 'doe1', deponent: 'Jordan Doe', date: '2026-03-03', volume: 1 },
  { id: 'doe2', deponent: 'Jordan Doe', date: '2026-03-04', volume: 2 },
  { id: 'nils', deponent: 'Nils Lindqvist', date: '2026-03-18', volume: null },
  { id: 'smith', deponent: 'Tomas Smith', date: '2026-05-06', volume: null },
];

const parseList = (text) => parseDesignationList(text, TRANSCRIPTS);

/** `12:4–13:2` for a range; `problem` or `problem: first suggestion` for a problem. */
function describeEntry(entry) {
  if (entry.problem === null) return formatCitation(entry.range);
  const suggestion = entry.suggestions[0]?.map(formatCitation).join(' ');
  return suggestion ? `${entry.problem}: ${suggestion}` : entry.problem;
}

async function readEntries(text) {
  const { sections } = await parseList(text);
  return sections.flatMap((section) => section.entries.map(describeEntry));
}

async function readSections(text) {
  const { sections } = await parseList(text);
  return sections.map((section) => [
    section.matchedTranscriptId,
    ...section.entries.map(describeEntry),
  ]);
}

async function readColumns(text) {
  const { sections, columns } = await parseList(text);
  const entries = sections.flatMap((section) => section.entries);
  const rangeColumns = columns.filter(({ kind }) => kind !== 'objection');
  return rangeColumns.map(({ key, kind }) => [
    kind,
    ...entries.filter((entry) => entry.columnKey === key).map(describeEntry),
  ]);
}

describe('range notation', () => {
  test.each([
    ['12:4-13:2', '12:4–13:2'],
    ['12:4–13:2', '12:4–13:2'],
    ['12:4\u00a0—\u00a013:2', '12:4–13:2'],
    ['12:4\uFFFD13:2', '12:4–13:2'],
    ['12:4-9', '12:4–12:9'],
    ['12:4', '12:4'],
    ['12.0,4.0,13.0,2.0', '12:4–13:2'],
    ['012:04 - 013:02', '12:4–13:2'],
    ['00012:17 - 00013:16', '12:17–13:16'],
    ['(42:16-20)', '42:16–42:20'],
    ['42.16-20', '42:16–42:20'],
    ['42.1-43.2', '42:1–43:2'],
    ['42:16 thru 42:20', '42:16–42:20'],
    ['42:16 to 43:2', '42:16–43:2'],
    ['Page 10:07-09', '10:7–10:9'],
    ['Page 10 Line 15 - Page 10 Line 18', '10:15–10:18'],
    ['p. 10, ll. 15-18', '10:15–10:18'],
    ['From page 10, line 15 to line 18', '10:15–10:18'],
    ['12\t4\t13\t2', '12:4–13:2'],
    ['12,4,13,2', '12:4–13:2'],
    ['12;4;13;2', '12:4–13:2'],
    ['"12","4","13","2"', '12:4–13:2'],
    ['12   4   13   2', '12:4–13:2'],
    ['12,4,13,2,802', '12:4–13:2'],
    ['12:4\t13:2', '12:4–13:2'],
    ['12:4\t-\t13:2', '12:4–13:2'],
    ['3. 12:4-13:2', '12:4–13:2'],
    ['3\t12:4-13:2', '12:4–13:2'],
    ['• 12:4-13:2.', '12:4–13:2'],
    ['13:2-12:4', '13:2–12:4'],
  ])('reads %j as %s', async (text, expectedCitation) => {
    expect(await readEntries(text)).toEqual([expectedCitation]);
  });

  test.each(['; ', ';', ', ', ',', ' ', ' and ', '\n', '\r\n', '\r', '\n\n', ';\n'])(
    'splits ranges at %j',
    async (separator) => {
      const text = ['12:4-9', '13:1', '14:2-15:3'].join(separator);
      expect(await readEntries(text)).toEqual(['12:4–12:9', '13:1', '14:2–15:3']);
    },
  );

  test('numbers rows as the source does, blank rows included', async () => {
    const { sections } = await parseList('Title\n\n12:4\n\n13:1; 13:2');
    expect(sections[0].entries.map((entry) => entry.rowNumber)).toEqual([3, 5, 5]);
  });
});

describe('text with more than one reading', () => {
  test.each([
    ['12-15', ['unreadable']],
    ['12;4-13:2', ['unreadable']],
    ['l2:4-13:2', ['unreadable']],
    ['12:4-13:2a', ['unreadable']],
    ['1:12:4-13:2', ['unreadable']],
    ['12:4-', ['unreadable']],
    ['12:4 to end', ['unreadable']],
    ['Page 12', ['unreadable']],
    ['12 4 13', ['unreadable']],
    ['1 12 4 13 2', ['unreadable']],
    ['Entire deposition', ['unreadable']],
    ['12:4-9; 13:1-5x; 14:1', ['12:4–12:9', 'unreadable', '14:1']],
    ['12-15; 14:1-3', ['unreadable', '14:1–14:3']],
    ['12:4-9, 12-15, 20; 13:1', ['moreLines: 12:4–12:9 12:12–12:15 12:20', '13:1']],
    ['12:4,13:2', ['twoPositions: 12:4–13:2']],
    ['12:4-9 (withdrawn)', ['qualifyingRemark: 12:4–12:9']],
    ['Withdrawn: 12:4-9', ['qualifyingRemark: 12:4–12:9']],
    ['12:4 et seq.', ['qualifyingRemark: 12:4']],
    ['12:4-9 (starting at "Did")', ['qualifyingRemark: 12:4–12:9']],
    ['12:4-13:2 except 12:10-12', ['qualifyingRemark: 12:4–13:2', 'followsText: 12:10–12:12']],
    ['12:4-9\t802\t14:1-5', ['12:4–12:9', 'followsText: 14:1–14:5']],
    ['12:4-9\t14:1-5', ['12:4–12:9', 'followsText: 14:1–14:5']],
    ['12:4-9,,14:1-5', ['12:4–12:9', 'followsText: 14:1–14:5']],
    [
      '1:1-2      2:1-4\n           3:1-4',
      ['1:1–1:2', 'followsText: 2:1–2:4', 'followsText: 3:1–3:4'],
    ],
    ['1:1-2\t2:1-4\n\t3:1-4', ['1:1–1:2', 'followsText: 2:1–2:4', 'followsText: 3:1–3:4']],
    ['12:4 … 13:2', ['twoPositions: 12:4–13:2']],
    ['12:4-9*', ['qualifyingRemark: 12:4–12:9']],
    ['1,204:4-1,205:2', ['unreadable: 1204:4–1205:2']],
    ['Version 2.5', ['qualifyingRemark: 2:5']],
    ['Exported 2026-03-03 10:15', ['qualifyingRemark: 10:15']],
    ['42:16:00', ['spreadsheetValue: 42:16']],
    ['1:02 PM', ['spreadsheetValue: 13:2']],
    ['12:04:00\t13:02:00', ['spreadsheetValue: 12:4–13:2']],
    ['0.502777778', ['spreadsheetValue: 12:4']],
    ['42.1', ['spreadsheetValue: 42:1']],
    ['9-Apr', ['spreadsheetValue']],
    ['1/1/1900 18:16', ['spreadsheetValue']],
    ['#VALUE!', ['spreadsheetValue']],
    ['12:4\n4/9/2026', ['12:4', 'spreadsheetValue']],
  ])('reports %j', async (text, expectedEntries) => {
    expect(await readEntries(text)).toEqual(expectedEntries);
  });

  test('keeps a remark that does not limit its range', async () => {
    const { sections } = await parseList('12:4-9 (video); 13:1-5 FRE 402, 403');
    expect(sections[0].entries).toMatchObject([
      { problem: null, remark: '(video)' },
      { problem: null, remark: 'FRE 402, 403' },
    ]);
  });

  test('reads the rows after an unbalanced quote', async () => {
    expect(await readEntries('12:4-9\t"Did you\n13:1-5\tyes')).toEqual(['12:4–12:9', '13:1–13:5']);
  });
});

describe('title rows', () => {
  test.each([
    'Case No. 2:24-cv-01234-ABC',
    'Case 1:23-cv-00456 Document 45 Filed 03/09/26 Page 2 of 5 PageID #: 310',
    'Served 3.9.2026',
    'Dated: 2026-03-09',
    'Taken March 3, 2026 at 9:15 a.m.',
    'Pursuant to Fed. R. Civ. P. 26(a)(3) and L.R. 16-2.7',
    'Exhibit 4 to the Joint Pretrial Order',
    'Rule 30(b)(6) designations',
    'Page/Line',
  ])('takes no range from %j', async (title) => {
    const list = await parseList(`${title}\n12:4-9`);
    expect(list.sections.flatMap(({ entries }) => entries.map(describeEntry))).toEqual([
      '12:4–12:9',
    ]);
    expect(list.titleRows).toEqual([{ rowNumber: 1, text: title }]);
  });

  test('reports every row that has a digit as an entry or a title', async () => {
    const token = fc.constantFrom(
      ...'12 4 : - . , ; \t " ( ) Doe to Page Line / 2026'.split(' '),
      ' ',
    );
    const row = fc
      .array(token, { maxLength: 10 })
      .map((tokens) => tokens.join('').replaceAll('"', ''));
    await fc.assert(
      fc.asyncProperty(fc.array(row, { maxLength: 6 }), async (rows) => {
        const { sections, titleRows } = await parseList(rows.join('\n'));
        const reportedRows = [...sections.flatMap(({ entries }) => entries), ...titleRows];
        const rowNumbers = new Set(
          reportedRows.flatMap(({ rowNumber, lastRowNumber = rowNumber }) =>
            range(rowNumber, lastRowNumber + 1),
          ),
        );
        expect(rows.filter((text, index) => /\d/.test(text) && !rowNumbers.has(index + 1))).toEqual(
          [],
        );
      }),
      { seed: 9, numRuns: 500 },
    );
  });
});

describe('sections', () => {
  test.each([
    ['Deposition of Nils Lindqvist', 'nils'],
    ['LINDQVIST, NILS (3/18/2026)', 'nils'],
    ['2. Mr. Lindqvist', 'nils'],
    ["Lindqvist's deposition", 'nils'],
    ['J. Doe, Vol. II', 'doe2'],
    ['Jordan Doe\nTaken March 3, 2026\nPage/Line', 'doe1'],
    ['[ID=DOE_2 Jordan Doe, Vol. 2]\n[Transcript=Doe, Jordan 2026-03-04]', 'doe2'],
    ["Smith v. Acme\nPlaintiff's Designations\nNils Lindqvist", 'nils'],
    ['Jordan Doe', null],
    ['Lindqvist, Day 2', null],
    ['Lindqvist 2', null],
    ['Jane Doe, Vol. 1', null],
    ['Nils Lindqvist, April 1, 2026', null],
    ['Smith v. Acme', null],
    ["Plaintiff Tomas Smith's Designations", null],
    ['Tomas Smith\nNone\nMaria Alvarez', null],
  ])('matches the heading %j to %s', async (heading, expectedId) => {
    expect(await readSections(`${heading}\n12:4`)).toEqual([[expectedId, '12:4']]);
  });

  test.each([
    ['an unknown witness', 'Maria Alvarez', null],
    ['counter-designations', 'Counter-Designations', null],
    ['the next volume', 'Volume 2', 'doe2'],
  ])('starts a section for %s', async (_, heading, expectedId) => {
    expect(await readSections(`Doe Vol. 1\n1:1\n${heading}\n2:2`)).toEqual([
      ['doe1', '1:1'],
      [expectedId, '2:2'],
    ]);
  });

  test.each([
    'Lindqvist\n1:1\nMaria Alvarez (pp. 1-200)\n2:2',
    'Lindqvist\nDesignation\tObjection\n1:1\t\nMaria Alvarez\tCFO\n2:2\t',
    'Lindqvist\nDesignation\tObjection\n1:1\t\n\tMaria Alvarez\n2:2\t',
  ])('ends a section at the unusual heading in %j', async (text) => {
    expect((await readSections(text))[0]).toEqual(['nils', '1:1']);
  });

  test('continues a section across a page footer', async () => {
    expect(await readSections('Lindqvist\n1:1\nPage 1 of 2\n(continued)\n2:2')).toEqual([
      ['nils', '1:1', '2:2'],
    ]);
  });

  test.each([
    'Lindqvist 1:1-2\nSmith: 2:2-3\nLindqvist 3:3-4',
    '1:1-2\tLindqvist\n2:2-3\tSmith\n3:3-4\tLindqvist',
    'Witness,Designation\nLindqvist,1:1-2\nSmith,2:2-3\nLindqvist,3:3-4',
    'Designation;Deponent\n1:1-2;Lindqvist\n3:3-4;\n2:2-3;Smith',
    'Designation,Objection\nLindqvist,\n1:1-2,\n3:3-4,802\nTomas Smith,5/6/2026\n2:2-3,',
  ])('groups the witnesses of %j', async (text) => {
    expect(await readSections(text)).toEqual([
      ['nils', '1:1–1:2', '3:3–3:4'],
      ['smith', '2:2–2:3'],
    ]);
  });

  test('reads the volume and date of citations copied from a brief', async () => {
    const text = 'Doe Dep. vol. 2, 5:3–9\nDoe Dep. 12:4–13:2, Mar. 3, 2026';
    expect(await readSections(text)).toEqual([
      ['doe2', '5:3–5:9'],
      ['doe1', '12:4–13:2'],
    ]);
  });

  test('does not choose between transcripts of 3/4 and 4/3', async () => {
    const transcripts = [...TRANSCRIPTS, { ...TRANSCRIPTS[0], id: 'doe3', date: '2026-04-03' }];
    const { sections } = await parseDesignationList('Jordan Doe 3/4/2026\n12:4-9', transcripts);
    expect(sections).toMatchObject([{ matchedTranscriptId: null }]);
  });

  test('reads witness and volume columns', async () => {
    const text = 'Witness,Vol.,Range\n"Doe, Jordan",1,1:1\n,2,2:2\nSmith,,3:3';
    expect(await readSections(text)).toEqual([
      ['doe1', '1:1'],
      ['doe2', '2:2'],
      ['smith', '3:3'],
    ]);
  });
});

describe('tables', () => {
  test.each([
    'Start Page,Start Line,End Page,End Line\n12,4,13,2',
    'Start Page, Start Line, End Page, End Line\n12, 4, 13, 2',
    'PageFrom;PageTo;LineFrom;LineTo\n12;13;4;2',
    'No.\tPage\tLine\tPage\tLine\n1\t12.0\t4.0\t13.0\t2.0',
    'From,,To,\nPage,Line,Page,Line\n12,4,13,2',
    'Begin,End,Objection\n12:04,13:02,"402, 403"',
    '| Page/Line | Page/Line |\n|---|---|\n| 12:4 | 13:2 |',
    'Designation No.,Designation\n7,"=""12:4-13:2"""',
  ])('reads 12:4–13:2 from %j', async (text) => {
    expect(await readEntries(text)).toEqual(['12:4–13:2']);
  });

  test.each([
    'Page,Lines\n"1,204",4-9',
    'Page;From;To\n1\u00a0204;4;9',
    'Page,Line,Page,Line\n1204,4,,9',
  ])('reads one page with two lines from %j', async (text) => {
    expect(await readEntries(text)).toEqual(['1204:4–1204:9']);
  });

  test.each([
    ['Page,Line,Page,Line\n12,4,13,', 'unreadable'],
    ['Page,Line,Page,Line\n1.2E+1,4,13,2', 'unreadable'],
    ['Start,End\n,13:2', 'unreadable'],
    ['Designation,Objection\nTBD,802', 'unreadable'],
    ['Page,Lines\n12,9-Apr', 'spreadsheetValue'],
    ['Page,Lines\n12,4/9/2026', 'unreadable'],
    ['Start,End\n42:16:00,43:02:00', 'spreadsheetValue: 42:16–43:2'],
    ['Start,End\n42.1,43.15', 'spreadsheetValue: 42:1–43:15'],
  ])('reports the row of %j', async (text, expectedEntry) => {
    expect(await readEntries(text)).toEqual([expectedEntry]);
  });

  const CHART = [
    'Designation,Objection,Response,Counter-designation,Objection to counter,Ruling',
    '12:4-9,"402, 403, 602, 802",,14:1-5,611,',
    '20:1-5,"106;\nsee 21:1-3",Not hearsay,None,,Overruled',
  ].join('\n');

  const TOTALED_TABLE = 'Witness,Page,Line,Page,Line\nNils Lindqvist,12,4,13,2\nTotal,12,4,13,2';

  test('reads no range from a total row', async () => {
    expect(await readSections(TOTALED_TABLE)).toEqual([['nils', '12:4–13:2']]);
  });

  test('lists a total row as a title', async () => {
    expect((await parseList(TOTALED_TABLE)).titleRows.at(-1).rowNumber).toBe(3);
  });

  test('reads a volume that a spreadsheet wrote as 2.0', async () => {
    const text = 'Witness,Volume,Designation\nJordan Doe,2.0,12:4-13:2';
    expect(await readSections(text)).toEqual([['doe2', '12:4–13:2']]);
  });

  test('reads each column of a chart separately', async () => {
    expect(await readColumns(CHART)).toEqual([
      ['primary', '12:4–12:9', '20:1–20:5'],
      ['counter', '14:1–14:5'],
      ['other', '21:1–21:3'],
    ]);
  });

  test('gives a counter-designation the range that it answers', async () => {
    const { sections } = await parseList(CHART);
    expect(sections[0].entries[1].answeredRanges.map(formatCitation)).toEqual(['12:4–12:9']);
  });

  test('names column groups from the merged header cells above them', async () => {
    const text = [
      'Designations,,,,Counter-Designations,,,',
      'Page,Line,Page,Line,Page,Line,Page,Line',
      '12,4,13,2,14,1,14,5',
    ].join('\n');
    expect(await readColumns(text)).toEqual([
      ['primary', '12:4–13:2'],
      ['counter', '14:1–14:5'],
    ]);
  });
});

describe('limits', () => {
  test('refuses a list over the size limit', async () => {
    await expect(parseList('x'.repeat(2 ** 20 + 1))).rejects.toMatchObject({
      userMessage: expect.stringContaining('1 MB'),
    });
  });

  test('refuses too many entries', async () => {
    await expect(parseList('1:1-2\n'.repeat(MAX_ENTRY_COUNT + 1))).rejects.toMatchObject({
      userMessage: expect.stringContaining('20,000'),
    });
  });
});
