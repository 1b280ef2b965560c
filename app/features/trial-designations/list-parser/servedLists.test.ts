import { formatCitation } from '@/data/ranges/lineRange';
import { parseDesignationList } from './parseDesignationList';

// The case has no transcript of Nils Lindqvist.
const TRANSCRIPTS = [
  { id: 'Okafor', deponent: 'Ada Okafor', date: '2026-03-03', volume: null },
  { id: 'Brandt', deponent: 'Emil Brandt', date: '2026-03-10', volume: null },
  { id: 'Doe1', deponent: 'Jordan A. Doe', date: '2026-04-20', volume: 1 },
  { id: 'Doe2', deponent: 'Jordan A. Doe', date: '2026-04-21', volume: 2 },
  { id: 'Ruiz', deponent: 'Pia de la Ruiz', date: '1998-08-27', volume: null },
];

async function listEntries(text, transcripts = TRANSCRIPTS) {
  const { sections } = await parseDesignationList(text, transcripts);
  return sections
    .flatMap(({ matchedTranscriptId, entries }) =>
      entries.map((entry) => ({ ...entry, transcriptId: matchedTranscriptId ?? '?' })),
    )
    .sort((first, second) => first.id - second.id);
}

/** `Okafor 4:2–4:9, ? 5:1, Brandt unreadable`, where `?` is a transcript that the user chooses. */
async function describeList(text, transcripts) {
  return (await listEntries(text, transcripts))
    .map((entry) => `${entry.transcriptId} ${entry.problem ?? formatCitation(entry.range)}`)
    .join(', ');
}

describe('a row that could name another witness', () => {
  test.each([
    'Lindqvist',
    'lindqvist',
    "Lindqvist's Designations",
    'Lindqvist Deposition of March 3, 2026',
    'Lindqvist - Testimony for Trial',
    'Ada Okafor and Nils Lindqvist',
    'Nils Lindqvist (replacing Ada Okafor)',
    'Ada Okafor Jr.',
    'Ada Okafor (withdrawn)',
    'Designated by Emil Brandt',
    'Dr. Page',
    'Witness 2',
    'Lay',
    'Total Logistics 30(b)(6)',
    'Deposition #2',
    'Next witness:',
    '王伟',
    'Ada Okafor\nEmil Brandt',
    'Volume 2\nEmil Brandt',
    'Jordan Doe, Vol. 1 and Vol. 2',
    'Jordan Doe, Vols. I & II',
    'Jordan Doe, April 20 and 21, 2026',
    'Jordan B. Doe, Vol. 1',
    '[ID=V2 Brandt rebuttal]',
    '!(Lindqvist, Nils (Vol. 01) - 03/03/2026)',
  ])('leaves the ranges under %j without a transcript', async (heading) => {
    expect(await describeList(`Okafor\n4:2-9\n${heading}\n5:1-3`)).toBe(
      'Okafor 4:2–4:9, ? 5:1–5:3',
    );
  });

  test.each([
    'Lindqvist (pp. 1-200)',
    'LINDQVIST 2-3',
    'Lindqvist (video only) 6:1-4',
    'Lindqvist 6:1-4',
    '6:1-4 (Lindqvist)',
    '6:1-4\tN. Lindqvist',
    '6:1-4 Hearsay (Lindqvist Dep.)',
    '6:1-4 (see Brandt)',
    '6:1-4, 7:1-2 (Brandt)',
    '6:1-4 (Vol. 2)',
  ])('leaves %j and the next row without a transcript', async (row) => {
    const entries = await listEntries(`Okafor\n4:2-9\n${row}\n5:1-3`);
    expect(entries.filter(({ transcriptId }) => transcriptId !== '?')).toMatchObject([
      { transcriptId: 'Okafor', rowNumber: 2 },
    ]);
  });

  test.each([
    'Lindqvist Designations\tObjections',
    'Lindqvist\tPage/Line\tObjections',
    'Lindqvist\tCFO\t',
    'Lindqvist\t\tby video',
    '2\tNils Lindqvist\t',
    '\t\tNils Lindqvist',
  ])('ends the section of a table at %j', async (row) => {
    const entries = await listEntries(
      `Okafor\nNo.\tDesignation\tObjection\n1\t4:2-9\t802\n${row}\n5:1-3\t5:1-3\t`,
    );
    expect(entries.filter(({ transcriptId }) => transcriptId !== '?')).toMatchObject([
      { transcriptId: 'Okafor', rowNumber: 3 },
    ]);
  });

  test('ends a section at a witness whose surname also names a column', async () => {
    const transcripts = [...TRANSCRIPTS, { id: 'Page', deponent: 'Lou Page', date: '2026-05-05' }];
    expect(await describeList('Okafor\n4:2-9\nPage\n5:1-3\nLou Page\n6:1-2', transcripts)).toBe(
      'Okafor 4:2–4:9, ? 5:1–5:3, Page 6:1–6:2',
    );
  });

  test('creates a section for each witness that has the same subheading', async () => {
    const text = 'Okafor\nDirect\n4:2-9\nBrandt\nDirect\n6:1-5';
    expect((await parseDesignationList(text, TRANSCRIPTS)).sections).toHaveLength(2);
  });
});

describe('a list whose witnesses are certain', () => {
  test.each([
    'Okafor Designations\tObjections\n4:2-9\t802\n\nBrandt Designations\tObjections\n6:1-5\t',
    'Ada Okafor, March 3, 2026\nNo.\tTestimony\tObjection\tRuling\n1\t4:2-4:9\tHearsay\tSustained\nEmil Brandt, March 10, 2026\nNo.\tTestimony\tObjection\tRuling\n1\t6:1-5\tRelevance\tOverruled',
    "Okafor\nAcme's Designations\tBeta's Objections\n4:2-9\tCumulative of Brandt\nBrandt\nAcme's Designations\tBeta's Objections\n6:1-5\t",
    'Okafor,Page,Line,Page,Line\n,4,2,4,9\nBrandt,Page,Line,Page,Line\n,6,1,6,5',
    'Witness Full Name,Start,End\nAda Okafor,4:2,4:9\nEmil Brandt,6:1,6:5',
    'Witness, Designating Party, Start, End\nOkafor, Acme, 4:2, 4:9\nBrandt, Acme, 6:1, 6:5',
    'Who,Start,End\nAda Okafor,4:2,4:9\nEmil Brandt,6:1,6:5',
    'Start,End,Speaker,Topic\n4:2,4:9,Okafor,Gate Log\n6:1,6:5,Brandt,Damages',
    ',Start,End\nOkafor,4:2,4:9\nBrandt,6:1,6:5',
    'Last Name,First Name,Depo Date,Cite\nOkafor,Ada,3/3/26,4:2-9\nBrandt,Emil,10-Mar-26,6:1-5',
    'Designation,Objection\nOkafor Dep. 4:2-9,\n6:1-5 (Brandt Dep.),802',
    'Okafor Dep. 4:2-9; Brandt Dep. 6:1-5',
    'Okafor\n4:2-9; Brandt 6:1-5',
    'Okafor: 4:2-9. Brandt: 6:1-5.',
    'Okafor at 4:2-9 and Brandt at 6:1-5',
    '4:2-9 (Okafor), 6:1-5 (Brandt)',
    'A. Ada M. Okafor (Acme Corp.)\n4:2-9 Hearsay, LF\nB. Emil Brandt, Chief Financial Officer\n6:1-5 (spec)',
    'Okafor\nClip 1: 4:2-9\nBrandt (by video)\nPage/Line\nId. at 6:1-5',
    '[ID=V1 Okafor Clips]\n[Transcript=Okafor, Ada 2026-03-03]\n[hl=2]\n4:2 - 4:9\n[ID=V2 Okafor rebuttal]\n[transcript=Brandt, Emil 2026-03-10]\n[hl=Pl Aff Designations]\n6:1 - 6:5',
    '!(Okafor, Ada (Vol. 01) - 03/03/2026)\nC(Brandt 001)\nD(Meets Brandt at 9:30)\n00004:02 - 00004:09\n\n!(Brandt, Emil (Vol. 1) 3/10/2026)\nC()\nD()\n00006:01 - 00006:05',
  ])('assigns both witnesses of %j', async (text) => {
    expect(await describeList(text)).toBe('Okafor 4:2–4:9, Brandt 6:1–6:5');
  });

  test('gives the rows after a heading with a range to its witness', async () => {
    expect(await describeList('Okafor\n4:2-9\nEmil Brandt (video only) 5:10-12\n6:1-5')).toBe(
      'Okafor 4:2–4:9, Brandt qualifyingRemark, Brandt 6:1–6:5',
    );
  });

  test('reads a two-digit year of the last century', async () => {
    expect(await describeList('de la Ruiz, 8/27/98\n4:2-9')).toBe('Ruiz 4:2–4:9');
  });

  test('takes the volume from an OnCue list name', async () => {
    expect(await describeList('[ID=V1 Jordan Doe, Vol. 2]\n[Transcript=Doe, Jordan]\n4:2-9')).toBe(
      'Doe2 4:2–4:9',
    );
  });
});

describe('a range that wraps', () => {
  test.each(['Cumulative of', 'Hearsay as to', 'Incomplete without', 'Hearsay; see'])(
    'requires a check for the range under the remark %j',
    async (remark) => {
      expect(await describeList(`Okafor\n4:2-9 ${remark}\n7:3-5\n8:1-3`)).toMatch(
        /, Okafor followsText, Okafor 8:1–8:3$/,
      );
    },
  );

  test.each([
    '4:2-\n5:9',
    '4:2\n-5:9',
    '4:2 –\n\n5:9',
    '4:2\n-\n5:9',
    '4:2\nto\n5:9',
    '4:2-5:\n9',
    '4:\n2-5:9',
    '4:2-5\n:9',
    'Page 4 Line 2 to\nPage 5 Line 9',
    'Page 4 Line 2 to Page 5 Line\n9',
    'Designation,Objection\n"4:2-\n5:9",802',
  ])('is joined in %j', async (text) => {
    expect(await describeList(`Okafor\n${text}`)).toBe('Okafor 4:2–5:9');
  });

  test.each([
    'Start\nEnd\n4:2\n4:9\n5:4\n6:9',
    '4:2\n4:9\n5:4',
    '4:2-\nPage 1 of 2\n5:9',
    '4:2\t-\n5:9',
    'Designation\tObjection\n4:2-\t802\n5:9\t',
    'Designation,Objection\n"4:2\n5:9",802',
    'Start,End\n"4:2\n5:4",4:9',
    '4:2-5:9\nexcept 4:5-6',
    '4:2-5:9\n(withdrawn)',
  ])('has no ready part in %j', async (text) => {
    const entries = await listEntries(`Okafor\n${text}`);
    expect(entries.map(({ problem }) => problem !== null)).toEqual(entries.map(() => true));
    expect(entries.length).toBeGreaterThan(0);
  });

  test('is suggested for a start and an end on two rows', async () => {
    const entries = await listEntries('Okafor\nStart\nEnd\n4:2\n4:9\n5:4\n6:9');
    expect(entries.map(({ suggestions }) => formatCitation(suggestions[0][0]))).toEqual([
      '4:2–4:9',
      '5:4–6:9',
    ]);
  });

  test('is not made of two bullets', async () => {
    expect(await describeList('Okafor\n- 4:2\n- 5:9')).toBe('Okafor 4:2, Okafor 5:9');
  });

  test('pairs the lines of a start cell and an end cell', async () => {
    expect(await describeList('Okafor\nStart,End\n"4:2\n5:4","4:9\n6:9"')).toBe(
      'Okafor 4:2–4:9, Okafor 5:4–6:9',
    );
  });
});

describe('a report that prints the testimony', () => {
  test.each([
    [
      'page and line numbers',
      `                    Okafor
DESIGNATION      SOURCE                     DURATION    ID
  4:24 - 5:01    Okafor, Ada 2026-03-03     00:00:09    OKAFOR.1
                 4:24    Q. Who signed at 9:30?
                 4:25    A. It was
                 5:01       Emil Brandt
  6:01 - 6:02    Brandt, Emil 2026-03-10    00:00:04    OKAFOR.2
                 6:01    Q. Did you read it?
                 6:02    A. Once.`,
    ],
    [
      'line numbers',
      `Okafor, Ada (Vol. 01) - 03/03/2026    1 CLIP  (RUNNING 00:00:09.000)
Who signed at ...
AO-01      1 SEGMENT  (RUNNING 00:00:09.000)
1.  PAGE 4:24 TO 5:01  (RUNNING 00:00:09.000)
      24   Q. Who signed at 9:30?
      25   A. It was
00005:01      Emil Brandt.
Brandt, Emil (Vol. 01) - 03/10/2026    1 CLIP  (RUNNING 00:00:04.000)
1.  PAGE 6:01 TO 6:02  (RUNNING 00:00:04.000)
      01   Q. Did you read it?
      02   A. Once.`,
    ],
    [
      'labels and exhibit links',
      'Okafor\nPg: 4 Ln: 24 - Pg: 5 Ln: 1\nAnnotation:\n4:24 Q. Who?\nLink > P12.1\n25 A. It was\nPage 1 of 2\n5: 1 Emil Brandt.\nBrandt\nPg: 6 Ln: 1 - 2\nAnnotation:\n6: 1 Q. When?\n2 A. Once.',
    ],
    [
      'no numbers',
      'Okafor\n4:24-5:1\nQ. Who signed at 9:30?\nA. Emil Brandt.\nEmil Brandt\n6:1-2\nQ. Did you read it?\nA. Once.',
    ],
    [
      'a testimony column',
      'Witness,Cite,Testimony\nOkafor,4:24-5:1,"Q. Who? A. Not Emil Brandt."\nBrandt,6:1-2,Only once.',
    ],
  ])('gives only its ranges with %s', async (_, text) => {
    expect(await describeList(text)).toBe('Okafor 4:24–5:1, Brandt 6:1–6:2');
  });

  test.each([
    'Start,End,Party\n2:2,2:9,Acme\n2:2,2:12,Beta',
    'No.,Designation,Objection\n1,2:2-9,\n2,2:2-12,Hearsay',
    'No.,Witness,Start,End\n1,Okafor,2:2,2:9\n2,Okafor,2:2,2:12',
    'Page,Line,Page,Line,Objection\n2,2,2,9,\n2,2,2,12,"Hearsay, vague"',
    'No.,Date,Page,Line,Page,Line\n1,3.3.2026,2,2,2,9\n2,3.3.2026,2,2,2,12',
    'No.,Cite,Notes\n1,2:2-9,\n2,,"see below, too"\n3,2:2-12,',
    '1 2:2-9\n2 2:2 to 2:12',
  ])('does not take a row for testimony because of its first number in %j', async (text) => {
    expect(await describeList(`Okafor\n${text}`)).toBe('Okafor 2:2–2:9, Okafor 2:2–2:12');
  });

  test('does not take a numbered row with one position for testimony', async () => {
    expect(await describeList('Okafor\n1 2:2-9\n2 7:2 hearsay')).toBe('Okafor 2:2–2:9, Okafor 7:2');
  });

  test.each([
    ['4:2 hearsay', 'Okafor 4:2'],
    ['4:2\tHearsay, foundation.', 'Okafor 4:2'],
    ['4:2 hearsay\n4:5 foundation', 'Okafor 4:2, Okafor 4:5'],
    ['4:2 hearsay\n4:3-5', 'Okafor 4:2, Okafor 4:3–4:5'],
  ])('does not take %j under a range with the same start for testimony', async (rows, expected) => {
    expect(await describeList(`Okafor\n4:2-9\n${rows}`)).toBe(`Okafor 4:2–4:9, ${expected}`);
  });

  test.each([
    '4:2 and then it was signed by\n\n4:3 Emil Brandt',
    '4:2 THE WITNESS: It was\n4:4 Emil Brandt',
    '4:2 Q. Who?\nPage 1 of 2\n4:4 A. Emil Brandt',
  ])('reads %j as testimony', async (rows) => {
    expect(await describeList(`Okafor\n4:2-4\n${rows}\n6:1-2`)).toBe(
      'Okafor 4:2–4:4, Okafor 6:1–6:2',
    );
  });

  test('reads the ranges of the next witness after testimony that is printed in part', async () => {
    expect(await describeList('Okafor\n4:2-6:9\n4:2 Q. Who?\nBrandt\n5:3 hearsay\n5:7')).toBe(
      'Okafor 4:2–6:9, Brandt 5:3, Brandt 5:7',
    );
  });

  test('does not take the range of the next witness for testimony', async () => {
    expect(await describeList('Okafor\n4:2-9\n4:5\nBrandt\n4:2 hearsay')).toBe(
      'Okafor 4:2–4:9, Okafor 4:5, Brandt 4:2',
    );
  });

  test('takes no witness from the answer to a wrapped question', async () => {
    const text = 'Okafor\n4:2-4\nQ. Who signed the\nlog?\nA. Emil Brandt.\n6:1-2';
    expect(await describeList(text)).toBe('Okafor 4:2–4:4, ? 6:1–6:2');
  });

  test('does not take a heading with the initial Q or A for testimony', async () => {
    const text = 'Brandt\n4:2-4\nQ. Who signed?\nA. I did.\nA. Okafor\n5:1-2\nQ. Lindqvist\n6:1-2';
    expect(await describeList(text)).toBe('Brandt 4:2–4:4, Okafor 5:1–5:2, ? 6:1–6:2');
  });

  test('takes no witness from a wrapped answer', async () => {
    const text = 'Okafor\n4:2-4\nQ. Who signed the log?\nA. It was\nEmil Brandt.\n6:1-2';
    expect(await describeList(text)).toBe('Okafor 4:2–4:4, ? 6:1–6:2');
  });
});

describe('the other columns of a table', () => {
  test.each([
    ['Status', 'WITHDRAWN'],
    ['Status', 'Pending'],
    ['Notes', 'except lines 7-8'],
    ['Withdrawn?', 'X'],
    ['Play', 'No'],
    ['Response', 'Designation withdrawn'],
    ['', 'struck'],
  ])('require a check for %j: %j', async (header, cell) => {
    expect(await listEntries(`Start,End,${header}\n4:2,4:9,${cell}`)).toMatchObject([
      { problem: 'qualifyingRemark', remarks: [expect.stringContaining(cell)] },
    ]);
  });

  test.each([
    ['Status', 'Active'],
    ['Topic', 'Gate log'],
    ['Withdrawn?', 'No'],
    ['Response', 'Not hearsay'],
    ['Ruling', 'Objection withdrawn'],
  ])('show %j: %j beside a ready range', async (header, cell) => {
    expect(await listEntries(`Start,End,${header}\n4:2,4:9,${cell}`)).toMatchObject([
      { problem: null, remarks: [`${header}: ${cell}`] },
    ]);
  });

  test('give the designating and the countering party', async () => {
    const text = 'Party,Designation,Countering party,Counter\nAcme,4:2-9,Beta,5:1-3';
    expect(await listEntries(text)).toMatchObject([{ party: 'Acme' }, { party: 'Beta' }]);
  });

  test.each([
    'Designation,Objection,Counter,Objection\n4:2-9,802; 403,5:1-3,611',
    'Designation,Objection to counter,Counter,Objections to designation\n4:2-9,611,5:1-3,802; 403',
    "Acme's Designations,Beta's Counters,Acme's Objections,Beta's Objections\n4:2-9,5:1-3,611,802; 403",
  ])('give each range its own objections in %j', async (text) => {
    const entries = await listEntries(text);
    expect(entries.map((entry) => Object.values(entry.objectionsByColumn).flat())).toEqual([
      ['802', '403'],
      ['611'],
    ]);
  });

  test('mark one objection column after the counter column as unclear', async () => {
    const text = 'Designation,Counter,Objections\n4:2-9,5:1-3,802';
    expect((await parseDesignationList(text, TRANSCRIPTS)).columns).toContainEqual(
      expect.objectContaining({ label: 'Objections', kind: 'unclearObjection' }),
    );
  });

  test.each([
    'Designation,Counter\n4:2-9; 4:12-15,5:1-3',
    'Counter-designation,In response to\n5:1-3,4:2-9; 4:12-15',
  ])('give a counter every range that it answers in %j', async (text) => {
    const counter = (await listEntries(text)).at(-1);
    expect(counter.answeredRanges.map(formatCitation)).toEqual(['4:2–4:9', '4:12–4:15']);
  });
});

describe('a name that the case lacks, under a matched heading', () => {
  test.each([
    '6:1-4 lindqvist',
    '6:1-4 (nils lindqvist)',
    '6:1-4\tlindqvist',
    '6:1-4 (NL)',
    '6:1-4 NG',
    '6:1-4 - wu',
    '6:1-4 Hearsay, per lindqvist',
    '6:1-4 (gate log)',
    '6:1-4 (N.L.)',
    "6:1-4 (Lindqvist's)",
    '6:1-4 (王)',
    '6:1-4 (this is Brandt talking about gate logs and night shifts)',
  ])('leaves %j and the next row without a transcript', async (row) => {
    expect(await describeList(`Okafor\n4:2-9\n${row}\n5:1-3`)).toBe(
      'Okafor 4:2–4:9, ? 6:1–6:4, ? 5:1–5:3',
    );
  });

  test.each([
    ['Who', 'Lindqvist'],
    ['Speaker', 'nils lindqvist'],
    ['Notes', 'NL'],
    ['Notes', 'from the Lindqvist transcript rather than hers so please check'],
    ['Testimony of', 'Lindqvist'],
    ['Testifying party', 'Lindqvist'],
    ['Description', 'Nils Lindqvist'],
  ])('ends the section in the column %j with %j', async (header, cell) => {
    const text = `Okafor\nStart,End,${header}\n4:2,4:9,\n6:1,6:4,${cell}\n5:1,5:3,`;
    expect(await describeList(text)).toBe('Okafor 4:2–4:9, ? 6:1–6:4, ? 5:1–5:3');
  });

  test('is assumed for an objection code that is also the initials of a witness', async () => {
    const transcripts = [...TRANSCRIPTS, { id: 'Foss', deponent: 'Lars Foss', date: '2026-05-05' }];
    expect(await describeList('Okafor\n4:2-9 (LF)', transcripts)).toBe('? 4:2–4:9');
  });

  test.each([
    'Okafor\n4:2-9 LF, PK, spec',
    'Okafor\nTotal running time\n4:2-9 lay opinion',
    'Okafor\n4:2-9 (Okafor explains how the night foreman kept the gate log)',
    'Okafor\nStart,End,Topic\n4:2,4:9,Gate Log',
    'Okafor\nStart,End,Objection\n4:2,4:9,NL',
    'Witness,Start,End,Notes\nOkafor,4:2,4:9,Gate Log',
    'Okafor\nStartPage,StartLine,EndPage,EndLine\n4,2,4,9',
    'Okafor\nbeg_pg,beg_ln,last_pg,last_ln\n4,2,4,9',
  ])('is not found in %j', async (text) => {
    expect(await describeList(text)).toBe('Okafor 4:2–4:9');
  });
});

describe('a suffix of a position', () => {
  test.each([
    ['1:02 PM', 'spreadsheetValue'],
    ['12:04 am', 'spreadsheetValue'],
    ['1:02 PM - 1:09 PM', 'spreadsheetValue'],
    ['12:4 et seq.', 'qualifyingRemark'],
    ['12:4 ff.', 'qualifyingRemark'],
  ])('keeps the section at %j', async (row, problem) => {
    expect(await describeList(`Okafor\n4:2-9\n${row}\n5:1-3`)).toBe(
      `Okafor 4:2–4:9, Okafor ${problem}, Okafor 5:1–5:3`,
    );
  });

  test('keeps the section of a table whose cells became times', async () => {
    expect(await describeList('Okafor\nStart\tEnd\n1:02 PM\t1:09 PM\n25:1\t25:3')).toBe(
      'Okafor spreadsheetValue, Okafor 25:1–25:3',
    );
  });

  test('ends the section if it is also the initials of a witness', async () => {
    const miller = { id: 'Miller', deponent: 'Paul Miller', date: '2026-05-04', volume: null };
    expect(await describeList('Okafor\n1:12 PM\n5:1-3', [...TRANSCRIPTS, miller])).toBe(
      '? spreadsheetValue, ? 5:1–5:3',
    );
  });
});

describe('a witness in a column for objections, parties or topics', () => {
  const createChart = (header, ...cells) =>
    [`Cite\t${header}`, ...cells.map((cell, index) => `${index + 1}:1\t${cell}`)].join('\n');

  test.each([
    ['Objection', 'Brandt'],
    ['Objection', 'Dr. Emil Brandt Dep.'],
    ['Objection', 'Deposition of Nils Lindqvist'],
    ['Party', 'Emil Brandt'],
    ['Topic', 'Brandt (March 10, 2026)'],
    ['Response', 'BRANDT'],
    ['Testimony', 'Brandt'],
  ])('ends the section if the %s cell is only the name %j', async (header, cell) => {
    expect(await describeList(`Okafor\n${createChart(header, '', cell, '')}`)).toBe(
      'Okafor 1:1, ? 2:1, ? 3:1',
    );
  });

  test.each([
    ['Objection', 'Cumulative of Brandt'],
    ['Objection', 'Hearsay (Brandt)'],
    ['Objection', 'Contradicts Brandt Dep.'],
    ['Objection', 'Cumulative of testimony of Emil Brandt'],
    ['Topic', 'Meeting with Brandt'],
    ['Topic', 'Testimony about Emil Brandt'],
    ['Party', 'Ada Okafor'],
    ['Party', 'Plaintiff Brandt'],
    ['Designating party', 'Emil Brandt'],
    ['Objected by', 'Brandt'],
  ])('keeps the section if the %s cell is %j', async (header, cell) => {
    expect(await describeList(`Okafor\n${createChart(header, cell)}`)).toBe('Okafor 1:1');
  });

  test.each(['Party', 'Topic', 'Objection'])(
    'in %s is ignored beside a witness column',
    async (header) => {
      expect(await describeList(`Witness,Cite,${header}\nOkafor,1:1,Brandt`)).toBe('Okafor 1:1');
    },
  );

  test('is not assigned in a list without a heading', async () => {
    expect(await describeList(createChart('Topic', 'Brandt'))).toBe('? 1:1');
  });

  test('makes an unknown name in the same column a possible witness', async () => {
    expect(await describeList(`Okafor\n${createChart('Party', 'Okafor', 'Lindqvist')}`)).toBe(
      'Okafor 1:1, ? 2:1',
    );
  });

  test('gives one section for each name under each heading', async () => {
    const chart = createChart('Party', 'Brandt', 'Acme', 'Brandt', 'Acme');
    const { sections } = await parseDesignationList(
      `Okafor\n${chart}\nde la Ruiz\n${chart}`,
      TRANSCRIPTS,
    );
    expect(sections.map(({ title, entries }) => [title, entries.length])).toEqual([
      ['Okafor · Brandt', 2],
      ['Okafor', 2],
      ['de la Ruiz · Brandt', 2],
      ['de la Ruiz', 2],
    ]);
  });
});

describe.each([
  ['beside a range', (comment) => `Okafor\n4:2-9 (${comment})`],
  ['in a Notes column', (comment) => `Okafor\nCite\tNotes\n4:2-9\t${comment}`],
])('a long comment %s', (_position, createList) => {
  const FILLER = 'how the night foreman kept the gate log ';

  test.each([
    `Lindqvist explains ${FILLER}`,
    `here Nils Lindqvist covers ${FILLER}`,
    `covers ${FILLER}according to Dr. Lindqvist`,
    `covers ${FILLER.repeat(6)}per brandt`,
    `covers ${FILLER.repeat(6)}per Lindqvist`,
    `covers ${FILLER}but is this Brandt?`,
    'Lindqvist?',
  ])('ends the section if it may name another witness: %j', async (comment) => {
    expect(await describeList(createList(comment))).toBe('? 4:2–4:9');
  });

  test.each([
    `Covers ${FILLER.repeat(6)}`,
    `Okafor explains ${FILLER}`,
    `Shows Plaintiff ${FILLER}under Rule 406`,
    'Did you keep the gate log?',
    'Q. When?',
  ])('keeps the section if it names no other person: %j', async (comment) => {
    expect(await describeList(createList(comment))).toBe('Okafor 4:2–4:9');
  });
});
