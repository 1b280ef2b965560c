import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
} from '../../../test/helpers/fixtures';
import { inspectPdf, readWorksheetRows, readText } from '../../../test/helpers/reportFiles';
import { createReportCase } from '../../../test/helpers/reportFixtures';

async function generateRows(generate, changes) {
  const [header, ...rows] = readWorksheetRows((await generate({ format: 'xlsx', ...changes })).uri);
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

/** Returns the HTML, lines or cells of a report. For a drawn PDF it returns the text of its pages. */
async function serializeReport({ build, generate }, changes) {
  const { content } = await build(changes);
  if (content.drawPages) return JSON.stringify(inspectPdf((await generate(changes)).uri));
  return content.format === 'pdf'
    ? content.blocks.map((block) => block.renderHtml()).join('')
    : JSON.stringify(content);
}

test('orders by date, page and line, and never interleaves transcripts of one date', async () => {
  const { data, caseId, transcriptId, issueCodeId, generate } = await createReportCase({
    volume: 2,
  });
  const firstVolume = await addTranscript(data, caseId, { volume: 1 });
  const earlier = await addTranscript(data, caseId, { deponent: 'Z. Roe', date: '2026-01-05' });
  for (const id of [transcriptId, firstVolume.id, earlier.id]) {
    await addDesignation(data, id, issueCodeId, '2:10');
    await addDesignation(data, id, issueCodeId, '2:9');
  }
  const rows = await generateRows(generate);
  expect(rows.map((row) => `${row.Deponent} ${row.Start}`)).toEqual([
    'Z. Roe 2:9',
    'Z. Roe 2:10',
    'J. Doe, Vol. 1 2:9',
    'J. Doe, Vol. 1 2:10',
    'J. Doe, Vol. 2 2:9',
    'J. Doe, Vol. 2 2:10',
  ]);
});

test('groups by issue code name, with standalone notes and flags last', async () => {
  const { data, caseId, transcriptId, issueCodeId, generate } = await createReportCase();
  const bias = await addIssueCode(data, caseId, { name: 'Bias' });
  await addMarkup(data, transcriptId, 'flag', '1:1');
  await addDesignation(data, transcriptId, issueCodeId, '1:5');
  await addDesignation(data, transcriptId, bias.id, '2:5');
  await addDesignation(data, transcriptId, issueCodeId, '3:5');
  const rows = await generateRows(generate, { groupBy: 'issueCode' });
  expect(rows.map((row) => row.Start)).toEqual(['2:5', '1:5', '3:5', '1:1']);
});

test('a witness scope excludes the other witnesses', async () => {
  const { data, caseId, transcriptId, issueCodeId, generate } = await createReportCase();
  const other = await addTranscript(data, caseId, { deponent: 'Z. Roe' });
  await addDesignation(data, transcriptId, issueCodeId, '1:1');
  await addDesignation(data, other.id, issueCodeId, '1:2');
  const rows = await generateRows(generate, {
    scope: { kind: 'witness', witnessId: other.witnessId },
  });
  expect(rows).toMatchObject([{ Deponent: 'Z. Roe', Start: '1:2' }]);
});

test('a Summary merges a standalone note and flag on the same lines', async () => {
  const { data, transcriptId, generate } = await createReportCase();
  await addMarkup(data, transcriptId, 'flag', '2:1-2:2');
  await addMarkup(data, transcriptId, 'note', '2:1-2:2', 'Check the date');
  expect(await generateRows(generate)).toMatchObject([
    { Start: '2:1', End: '2:2', 'Issue Code': '', Note: 'Check the date', Flagged: 'Yes' },
  ]);
});

test('a note or flag on part of a designation goes with it, under its own citation', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase();
  await addDesignation(data, transcriptId, issueCodeId, '1:20-2:5', { note: 'Key admission' });
  await addMarkup(data, transcriptId, 'note', '2:4-2:8', 'Check the date');
  await addMarkup(data, transcriptId, 'flag', '1:22');
  expect(await generateRows(generate)).toMatchObject([
    { Note: 'Key admission\nNote at 2:4–2:8: Check the date', Flagged: 'Yes (1:22)' },
  ]);
});

test('a Summary marks an excerpt that stops before the end of its range', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase();
  await addDesignation(data, transcriptId, issueCodeId, '1:1-1:2');
  await addDesignation(data, transcriptId, issueCodeId, '1:3-3:25');
  const [shortRow, longRow] = await generateRows(generate);
  expect(shortRow.Text).toBe('Q. What happened on day 1, hour 1? A. Nothing on day 1, hour 2.');
  expect(longRow.Text).toMatch(/^Q\. What happened on day 1, hour 3\?.* …$/);
});

test('a Detailed TXT quotes numbered lines across a page break, and states its tags', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase({ volume: 2 });
  await addDesignation(data, transcriptId, issueCodeId, '1:25-2:2', {
    note: 'Café',
    flagged: true,
  });
  await addMarkup(data, transcriptId, 'highlight', '2:1-2:2');
  await addMarkup(data, transcriptId, 'underline', '2:2-2:9');
  const text = readText((await generate({ type: 'detailed', includeMarkup: true })).uri);
  expect(text).toContain('[H]Highlighted testimony[/H]  [U]Underlined testimony[/U]');
  expect(text).toContain(
    [
      '1:25–2:2  |  Damages  |  Flagged  |  J. Doe, Vol. 2 · Mar 3, 2026',
      '     1:25  Q.  What happened on day 1, hour 25?',
      '      2:1  [H]A.  Nothing on day 2, hour 1.[/H]',
      '      2:2  [H][U]Q.  What happened on day 2, hour 2?[/U][/H]',
      '    Note: Café',
    ].join('\r\n'),
  );
});

test.each(['summary', 'detailed'])(
  'a %s report lists highlights and underlines that no designation contains',
  async (type) => {
    const { data, transcriptId, issueCodeId, generate } = await createReportCase();
    await addDesignation(data, transcriptId, issueCodeId, '1:1-1:4');
    await addMarkup(data, transcriptId, 'highlight', '1:2');
    await addMarkup(data, transcriptId, 'underline', '1:4-1:6');
    await addMarkup(data, transcriptId, 'highlight', '3:1');
    await addMarkup(data, transcriptId, 'flag', '3:1');
    expect(await generateRows(generate, { type, includeMarkup: true })).toMatchObject([
      { Start: '1:1', 'Issue Code': 'Damages' },
      { Start: '1:4', End: '1:6', 'Issue Code': '', Text: expect.stringContaining('[U]') },
      { Start: '3:1', Flagged: 'Yes', Text: expect.stringContaining('[H]') },
    ]);
  },
);

test('a spreadsheet without notes and flags has no columns for them', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase();
  await addDesignation(data, transcriptId, issueCodeId, '1:1', { flagged: true });
  const [row] = await generateRows(generate, { includeNotes: false });
  expect(Object.keys(row)).toEqual(['Deponent', 'Date', 'Start', 'End', 'Issue Code', 'Text']);
});

test('a filtered annotated transcript highlights only the designated lines', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase();
  await addDesignation(data, transcriptId, issueCodeId, '1:1-1:4');
  await addMarkup(data, transcriptId, 'highlight', '1:4-1:9');
  await addMarkup(data, transcriptId, 'highlight', '3:1');
  const file = await generate({
    type: 'annotated',
    includeMarkup: true,
    issueCodeIds: [issueCodeId],
  });
  const [, ...pages] = inspectPdf(file.uri);
  expect(pages.flatMap((page) => page.highlights)).toEqual([
    expect.stringContaining('day 1, hour 4'),
  ]);
});

test('each of two transcripts with equal details is named by its file number', async () => {
  const { data, caseId, transcriptId, issueCodeId, generate } = await createReportCase();
  const duplicate = await addTranscript(data, caseId);
  for (const id of [transcriptId, duplicate.id]) await addDesignation(data, id, issueCodeId, '1:1');
  const rows = await generateRows(generate);
  expect(rows.map((row) => row.Deponent)).toEqual(['J. Doe, File 1', 'J. Doe, File 2']);
});

const VARIANTS = [
  ...['summary', 'detailed'].flatMap((type) =>
    ['pdf', 'txt', 'xlsx'].map((format) => [type, format]),
  ),
  ['annotated', 'pdf'],
];

describe.each(VARIANTS)('a %s report as %s', (type, format) => {
  async function createMarkedCase() {
    const reportCase = await createReportCase();
    const { data, transcriptId, issueCodeId } = reportCase;
    await addDesignation(data, transcriptId, issueCodeId, '1:1-1:4', { note: 'secret one' });
    await addMarkup(data, transcriptId, 'note', '1:2', 'secret two');
    await addMarkup(data, transcriptId, 'note', '3:2', 'secret three');
    await addMarkup(data, transcriptId, 'highlight', '1:1');
    await addMarkup(data, transcriptId, 'underline', '1:2');
    const serialize = (changes) => serializeReport(reportCase, { type, format, ...changes });
    return { ...reportCase, serialize };
  }

  test('with notes switched on has the notes', async () => {
    const { serialize } = await createMarkedCase();
    expect(await serialize({ includeNotes: true })).toMatch(/secret one.*secret two/s);
  });

  test('with notes switched off has no note', async () => {
    const { serialize } = await createMarkedCase();
    expect(await serialize({ includeNotes: false })).not.toContain('secret');
  });

  async function createFlaggedCase() {
    const markedCase = await createMarkedCase();
    const { data, transcriptId, issueCodeId } = markedCase;
    await addDesignation(data, transcriptId, issueCodeId, '2:1', { flagged: true });
    await addMarkup(data, transcriptId, 'flag', '1:2');
    return markedCase;
  }

  test('with notes switched off has no flag', async () => {
    const { serialize } = await createFlaggedCase();
    expect(await serialize({ includeNotes: false })).not.toContain('Flagged');
  });

  test('with notes switched off is not work product', async () => {
    const { build } = await createFlaggedCase();
    expect((await build({ type, format, includeNotes: false })).details.hasWorkProduct).toBe(false);
  });

  test('with a trial set is work product although notes are switched off', async () => {
    const { data, caseId, transcriptId, build } = await createMarkedCase();
    const trialSet = { partyName: 'Acme', kind: 'affirmative' };
    const set = await addIssueCode(data, caseId, { name: 'Draft', trialSet });
    await addDesignation(data, transcriptId, set.id, '2:1');
    expect((await build({ type, format, includeNotes: false })).details.hasWorkProduct).toBe(true);
  });

  test('with a filter names its codes in the subject', async () => {
    const { issueCodeId, build } = await createMarkedCase();
    const { details } = await build({ type, format, issueCodeIds: [issueCodeId] });
    expect(details.subject).toBe('Whole case – Damages');
  });

  test('with markup switched on has highlights and underlines', async () => {
    const { serialize } = await createMarkedCase();
    expect(await serialize({ includeMarkup: true })).toMatch(
      type === 'annotated'
        ? /Underlined testimony.*"highlights":\["Q\./
        : /(<mark><b>|\[H\])Q\..*(<u><b>|\[U\])A\./s,
    );
  });

  test('with markup switched off has no highlight or underline', async () => {
    const { serialize } = await createMarkedCase();
    expect(await serialize({ includeMarkup: false })).not.toMatch(
      /<mark>|<u>|\[[HU]\]|Underlined|"highlights":\["/,
    );
  });

  test('with a filter has nothing of other codes, and no standalone note', async () => {
    const { data, caseId, transcriptId, issueCodeId, serialize } = await createMarkedCase();
    const bias = await addIssueCode(data, caseId, { name: 'Bias' });
    await addDesignation(data, transcriptId, bias.id, '2:1', { note: 'secret four' });
    const text = await serialize({ issueCodeIds: [issueCodeId] });
    expect(text).toContain('secret one');
    expect(text).not.toMatch(/Bias|secret three|secret four/);
  });

  test('is null when no designation matches the filter', async () => {
    const { data, caseId, build } = await createMarkedCase();
    const unusedCode = await addIssueCode(data, caseId, { name: 'Bias' });
    expect(await build({ type, format, issueCodeIds: [unusedCode.id] })).toBeNull();
  });
});
