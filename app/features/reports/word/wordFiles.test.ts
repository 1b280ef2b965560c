import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addRestriction,
  addTranscript,
} from '../../../../test/helpers/fixtures';
import { addOutline, createPassage, readWordFile } from '../../../../test/helpers/outlineFixtures';
import { readPdfPages } from '../../../../test/helpers/reportFiles';
import { createTestData } from '../../../../test/helpers/testData';
import { createTestPrinter } from '../../../../test/helpers/testPrinter';
import { createCase } from '@/features/cases/caseActions';
import { createPrintableCopy } from '@/features/reports/exportReport';
import { generateReport } from '@/features/reports/generateReport';
import { openSavedReport, saveReport } from '@/features/reports/savedReports';
import { updateTranscriptDetails } from '@/features/transcripts/updateTranscriptDetails';
import { createDefaultRequest } from '@/features/trial-designations/exports/buildTrialExport';

const CITATION = 'Doe Dep. 1:1–2, Mar. 3, 2026';
const EXCHANGE = 'Q. What happened on day 1, hour 1?\nA. Nothing on day 1, hour 2.';

async function createFixture(text = 'Nothing happened.') {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const doe = await addTranscript(data, caseId);
  const { outline } = await addOutline(data, caseId, [
    '# Notice',
    { text, date: '2025-09', targets: [createPassage(doe, '1:1-1:2')] },
    '# Damages',
    { text: 'It cost money.', date: '2025-03-04' },
  ]);
  const request = {
    type: 'outline',
    caseId,
    outlineId: outline.id,
    layout: 'facts',
    order: 'user',
    includesQuotations: false,
  };
  async function readReport(changes) {
    const file = await generateReport(data, null, { ...request, ...changes });
    return readWordFile(await data.files.fileSystem.readBytes(file.uri));
  }
  return { data, caseId, doe, request, readReport };
}

test('facts use styles and automatic numbers, and mark a missing citation', async () => {
  const { readReport } = await createFixture();
  expect((await readReport()).paragraphs).toEqual([
    { style: 'Title', isNumbered: false, text: 'Facts' },
    { style: 'Subtitle', isNumbered: false, text: 'Smith v. Acme' },
    { style: 'Heading1', isNumbered: false, text: 'Notice' },
    { style: 'ListNumber', isNumbered: true, text: `Nothing happened. (${CITATION}.)` },
    { style: 'Heading1', isNumbered: false, text: 'Damages' },
    { style: 'ListNumber', isNumbered: true, text: 'It cost money. [Citation needed]' },
  ]);
});

test('a quotation has its legend, its erratum and its citation with the exhibit letter', async () => {
  const { data, doe, readReport } = await createFixture();
  await addRestriction(data, doe.id, '1:2');
  await addErratum(data, doe.id, '1:2', 'Nothing', 'Little');
  await updateTranscriptDetails(data, doe.id, { ...doe, briefExhibit: 'B' });

  const { paragraphs, header } = await readReport({ includesQuotations: true });

  expect(
    paragraphs.filter(({ style }) => style.startsWith('Quote')).map(({ text }) => text),
  ).toEqual([
    'CONFIDENTIAL',
    ...EXCHANGE.split('\n'),
    '[Erratum 1:2: “Nothing” should read “Little”]',
    `(Ex. B, ${CITATION}.)`,
  ]);
  expect(header).toMatch(/work product.*\n.*CONFIDENTIAL/);
});

test.each([
  ['facts', `CONFIDENTIAL: ${CITATION}`],
  ['cross', 'CONFIDENTIAL'],
  ['chronology', 'CONFIDENTIAL'],
])('%s without quotations states the legend of cited lines', async (layout, expectedText) => {
  const { data, doe, readReport } = await createFixture();
  await addRestriction(data, doe.id, '1:2');
  const { paragraphs } = await readReport({ layout });
  expect(paragraphs.map(({ text }) => text)).toContain(expectedText);
});

test.each(['facts', 'cross'])('each style that %s uses is defined once', async (layout) => {
  const { readReport } = await createFixture();
  const { paragraphs, styleIds } = await readReport({ layout, includesQuotations: true });
  expect(paragraphs.filter(({ style }) => !styleIds.includes(style))).toEqual([]);
  expect(new Set(styleIds).size).toBe(styleIds.length);
});

test('a cross-examination has a two-column table with a repeating header for each heading', async () => {
  const { readReport } = await createFixture();
  const { tables, headerRowCount } = await readReport({
    layout: 'cross',
    includesQuotations: true,
  });
  expect(tables).toEqual([
    [
      ['Question', 'Testimony'],
      ['Nothing happened.', `${CITATION}\n${EXCHANGE}`],
    ],
    [
      ['Question', 'Testimony'],
      ['It cost money.', ''],
    ],
  ]);
  expect(headerRowCount).toBe(2);
});

test('a chronology is one table in date order', async () => {
  const { readReport } = await createFixture();
  expect((await readReport({ layout: 'chronology', order: 'date' })).tables).toEqual([
    [
      ['Date', 'Event', 'Source'],
      ['Mar 4, 2025', 'It cost money.', ''],
      ['Sep 2025', 'Nothing happened.', CITATION],
    ],
  ]);
});

test.each([
  ['markup', '</w:t><b>A & B</b> "{{x}}" {items-0} $&', '</w:t><b>A & B</b> "{{x}}" {items-0} $&'],
  ['line breaks', 'One\r\nTwo\vThree', 'One\nTwo\nThree'],
  ['Unicode line breaks', 'One\u2028Two\u2029Three\u0085Four', 'One\nTwo\nThree\nFour'],
  ['control characters', 'A\u0001B\uffff 😀 é', 'AB 😀 é'],
  ['a field name', 'CURRENT', 'CURRENT'],
])('text with %s stays text', async (_name, text, expectedText) => {
  const { readReport } = await createFixture(text);
  expect((await readReport({ layout: 'cross' })).tables[0][1][0]).toBe(expectedText);
});

describe('an outline of several batches', () => {
  const TEXTS = Array.from({ length: 700 }, (_, index) => `Fact ${index} é`);

  async function readLongOutline(layout) {
    const { data, caseId, readReport } = await createFixture();
    const drafts = ['# A', ...TEXTS.slice(0, 150), '# B', ...TEXTS.slice(150), '# Empty'];
    const { outline } = await addOutline(data, caseId, drafts);
    return readReport({ outlineId: outline.id, layout });
  }

  test('has each fact once, in one numbered list', async () => {
    const { paragraphs, numberingIds } = await readLongOutline('facts');
    expect(paragraphs.filter(({ isNumbered }) => isNumbered).map(({ text }) => text)).toEqual(
      TEXTS.map((text) => `${text} [Citation needed]`),
    );
    expect(numberingIds).toHaveLength(1);
  });

  test('has one table with one header row for each section', async () => {
    const { tables } = await readLongOutline('cross');
    expect(tables.map((rows) => rows.map(([text]) => text))).toEqual([
      ['Question', ...TEXTS.slice(0, 150)],
      ['Question', ...TEXTS.slice(150)],
    ]);
  });
});

test('a digest lists page:line, issue and note in page order', async () => {
  const { data, caseId, doe, readReport } = await createFixture();
  const code = await addIssueCode(data, caseId);
  await addDesignation(data, doe.id, code.id, '2:1-2:4', { note: 'Admits the cost' });
  await addMarkup(data, doe.id, 'note', '1:7', 'Ask again');
  const options = {
    audience: 'team',
    scope: { kind: 'case' },
    issueCodeIds: [],
    includeNotes: true,
  };

  expect((await readReport({ type: 'digest', ...options })).tables).toEqual([
    [
      ['Deposition of J. Doe · Mar 3, 2026'],
      ['Page:Line', 'Issue', 'Note'],
      ['1:7', '', 'Ask again'],
      ['2:1–2:4', 'Damages', 'Admits the cost'],
    ],
  ]);
});

test('the designation chart is a table without the work product legend', async () => {
  const { data, caseId, doe, readReport } = await createFixture();
  const set = await addIssueCode(data, caseId, {
    trialSet: { partyName: 'Smith', kind: 'affirmative' },
  });
  await addDesignation(data, doe.id, set.id, '2:1-2:4', { objections: ['802 Hearsay'] });
  const request = {
    ...createDefaultRequest(caseId, [set.id]),
    format: 'docx',
    columns: ['objection'],
  };

  const { tables, header } = await readReport(request);

  expect(tables[0][2]).toEqual(['2:1–2:4', '802 Hearsay']);
  expect(header).toBe('');
});

test.each(['facts', 'cross'])('a saved Word file of %s can be printed', async (layout) => {
  const { data, request } = await createFixture();
  const printer = createTestPrinter(data.files.fileSystem);
  const file = await generateReport(data, printer, { ...request, layout });
  await saveReport(data, file);

  const uri = await createPrintableCopy(data, printer, await openSavedReport(data, file.id));

  expect(readPdfPages(uri).join(' ')).toMatch(/Notice.*1\. ?Nothing happened\..*Doe Dep\. 1:1–2/);
});
