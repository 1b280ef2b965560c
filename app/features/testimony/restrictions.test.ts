import { formatQuotation } from '@/features/citations/formatCopiedText';
import {
  exportPackageBytes,
  importPackageBytes,
  readComparableCase,
} from '../../../test/helpers/casePackages';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addRestriction,
  addTranscript,
  buildPages,
  buildTranscriptText,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createPickedFile } from '../../../test/helpers/importFiles';
import { readPdfPages, readWorksheetRows, readText } from '../../../test/helpers/reportFiles';
import { createTestData } from '../../../test/helpers/testData';
import { createTestPrinter } from '../../../test/helpers/testPrinter';
import { formatCitation } from '@/data/ranges/lineRange';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import { listRestrictions } from '@/data/repositories/restrictionRepository';
import { createCase } from '@/features/cases/caseActions';
import { reviewDisclosure } from '@/features/outputs/reviewDisclosure';
import { createExportCopy, createPrintableCopy } from '@/features/reports/exportReport';
import { generateReport } from '@/features/reports/generateReport';
import { openSavedReport, saveReport } from '@/features/reports/savedReports';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement } from '@/features/transcript-replace/planReplacement';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { parseRestrictedRanges } from './parseRestrictedRanges';
import { loadTestimonyStatus } from './TestimonyStatus';

const PRINTED_LEGEND = { level: 'attorneysEyesOnly', text: 'OUTSIDE COUNSEL ONLY' };
const PAGES = buildPages({ textByPosition: { '1:2': 'A.  We add zirconia on day 3.' } });
const PAGES_WITH_LEGEND = PAGES.map((page) =>
  page.page === 2 ? { ...page, legend: PRINTED_LEGEND } : page,
);

/** A case with designations at 1:1–1:4 and 3:1–3:2, and a function that generates its report. */
async function createCodedCase(pages = PAGES) {
  const data = await createTestData();
  const printer = createTestPrinter(data.files.fileSystem);
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const transcript = await addTranscript(data, caseId, { pages });
  const code = await addIssueCode(data, caseId);
  await addDesignation(data, transcript.id, code.id, '1:1-1:4');
  await addDesignation(data, transcript.id, code.id, '3:1-3:2');
  const generateFile = (fields) =>
    generateReport(data, printer, {
      caseId,
      type: 'detailed',
      audience: 'expert',
      format: 'txt',
      scope: { kind: 'case' },
      issueCodeIds: [],
      includeMarkup: false,
      includeNotes: true,
      groupBy: 'transcript',
      ...fields,
    });
  return { data, printer, caseId, transcript, generateFile };
}

async function saveAndOpen(data, file) {
  await saveReport(data, file);
  return openSavedReport(data, file.id);
}

async function replaceText(data, transcript, pages) {
  const bytes = new TextEncoder().encode(buildTranscriptText(pages));
  const file = await createPickedFile(data, 'final.txt', bytes);
  await applyReplacement(data, await planReplacement(data, transcript.id, file), new Map());
}

const renumberPages = (pages) => pages.map((page) => ({ ...page, page: page.page + 4 }));

describe('parseRestrictedRanges', () => {
  const numbering = buildPages({ pageCount: 20 }).map(createPageNumbering);
  const parseCitations = (text) =>
    parseRestrictedRanges(text, 'confidential', numbering).map(formatCitation);

  test.each([
    ['12:4-13:2; 14:1–9\n15:3', ['12:4–13:2', '14:1–14:9', '15:3']],
    ['1. Page 12, lines 4-9\r\n2. 13:1 through 13:5 - Confidential', ['12:4–12:9', '13:1–13:5']],
    ['• 2:1-3, and pages 5-6, 9 and 11', ['2:1–2:3', '5:1–6:25', '9:1–9:25', '11:1–11:25']],
  ])('reads %j', (text, expectedCitations) => {
    expect(parseCitations(text)).toEqual(expectedCitations);
  });

  test.each([
    '12:4-9, 15-17',
    'Roe 12:4-9',
    '12:4-9 AEO',
    '12:4-30:1',
    'pages 19-21',
    '13:2-12:4',
    '12:4 -\n\n\n13:2',
    'all',
  ])('refuses %j', (text) => expect(() => parseCitations(text)).toThrow());
});

test.each([
  ['1:3', null],
  ['1:1-1:3', 'CONFIDENTIAL'],
  ['1:1-2:1', 'OUTSIDE COUNSEL ONLY'],
])('the legend of %s is %s', async (citation, expectedText) => {
  const { data, transcript } = await createCodedCase(PAGES_WITH_LEGEND);
  await addRestriction(data, transcript.id, '1:2');
  const status = await loadTestimonyStatus(data.database, transcript.id);
  expect(status.getLegend(parseRange(citation))?.text ?? null).toBe(expectedText);
});

test('a range is not restricted twice at one level', async () => {
  const { data, transcript } = await createCodedCase();
  await addRestriction(data, transcript.id, '1:2');
  expect(await addRestriction(data, transcript.id, '1:2')).toBeUndefined();
});

test('copied text starts with the legend', async () => {
  const { data, transcript } = await createCodedCase(PAGES_WITH_LEGEND);
  expect(await formatQuotation(data, transcript, parseRange('2:1'))).toMatch(
    /^OUTSIDE COUNSEL ONLY\n/,
  );
});

test('only a spreadsheet row that quotes restricted lines has the legend', async () => {
  const { data, transcript, generateFile } = await createCodedCase();
  await addRestriction(data, transcript.id, '1:2');
  const rows = readWorksheetRows((await generateFile({ format: 'xlsx' })).uri);
  expect(rows.map((row) => row.at(-1))).toEqual(['Confidentiality', 'CONFIDENTIAL', '']);
});

describe('a redacted PDF', () => {
  test('keeps the unrestricted lines and a note that repeats no restricted word', async () => {
    const { data, transcript, generateFile } = await createCodedCase();
    await addRestriction(data, transcript.id, '1:2');
    await addMarkup(data, transcript.id, 'note', '3:1', 'Ask what happened');
    const file = await generateFile({ format: 'pdf', audience: 'team', isRedacted: true });
    expect(readPdfPages(file.uri).join(' ')).toMatch(
      /hour 1\? 1:2 \[Redacted\] 1:3 Q.*Ask what happened/,
    );
    expect((await reviewDisclosure(data.database, file)).restricted).toBeNull();
  });

  test('lists no search hit on a restricted line', async () => {
    const { data, transcript, generateFile } = await createCodedCase();
    await addRestriction(data, transcript.id, '1:2');
    const search = { query: 'zirconia', isWholeWord: false, role: null };
    const result = await searchTranscripts(data, [transcript], search);
    const request = {
      ...result,
      ...search,
      type: 'searchResults',
      optionLabels: [],
      format: 'pdf',
    };
    expect(result.hits).toHaveLength(1);
    expect(await generateFile({ ...request, isRedacted: true })).toBeNull();
  });

  test('has no word of an erratum that spans a restricted and an unrestricted line', async () => {
    const { data, transcript, generateFile } = await createCodedCase();
    await addRestriction(data, transcript.id, '1:2');
    await addErratum(
      data,
      transcript.id,
      '1:1-1:2',
      'hour 1? A. We add zirconia',
      'We add alumina',
    );
    const text = readPdfPages((await generateFile({ format: 'pdf', isRedacted: true })).uri).join();
    expect(text).toContain('Erratum 1:1–1:2');
    expect(text).not.toMatch(/zirconia|alumina/);
  });
});

describe('a saved report', () => {
  test.each(['pdf', 'txt', 'xlsx'])(
    'as %s is printed with a later restriction’s legend',
    async (format) => {
      const { data, printer, transcript, generateFile } = await createCodedCase();
      const file = await saveAndOpen(data, await generateFile({ format }));
      await addRestriction(data, transcript.id, '1:3-2:5');
      for (const page of readPdfPages(await createPrintableCopy(data, printer, file))) {
        expect(page).toContain('designated CONFIDENTIAL');
      }
    },
  );

  test('is shared with a statement that it lacks a later erratum', async () => {
    const { data, printer, transcript, generateFile } = await createCodedCase();
    const file = await saveAndOpen(data, await generateFile());
    await addErratum(data, transcript.id, '1:2', 'zirconia', 'alumina');
    expect(readText(await createExportCopy(data, printer, file))).toMatch(
      /^Later errata not shown/,
    );
  });

  test('counts only the restricted lines and the missing errata that it quotes', async () => {
    const { data, transcript, generateFile } = await createCodedCase();
    await addErratum(data, transcript.id, '1:2', 'zirconia', 'alumina');
    const file = await saveAndOpen(data, await generateFile());
    await addRestriction(data, transcript.id, '1:3-2:5');
    await addErratum(data, transcript.id, '2:1', 'Nothing', 'Little');
    expect(await reviewDisclosure(data.database, file)).toEqual({
      restricted: { level: 'confidential', lineCount: 2 },
      laterErratumCount: 0,
      isEstimate: false,
    });
  });

  test('is checked against the whole transcript after Replace', async () => {
    const { data, transcript, generateFile } = await createCodedCase();
    const file = await saveAndOpen(data, await generateFile());
    await replaceText(data, transcript, renumberPages(PAGES));
    await addRestriction(data, transcript.id, '5:2');
    expect(await reviewDisclosure(data.database, file)).toMatchObject({
      restricted: { lineCount: 1 },
      isEstimate: true,
    });
  });

  test('stays restricted after its transcript is deleted', async () => {
    const { data, transcript, generateFile } = await createCodedCase();
    await addRestriction(data, transcript.id, null);
    const file = await saveAndOpen(data, await generateFile());
    await deleteTranscript(data, transcript.id);
    expect((await reviewDisclosure(data.database, file)).restricted?.lineCount).toBe(6);
  });
});

test('restrictions follow their text through Replace', async () => {
  const { data, transcript } = await createCodedCase();
  await addRestriction(data, transcript.id, null);
  await addRestriction(data, transcript.id, '1:1-1:4', 'attorneysEyesOnly');
  await replaceText(data, transcript, renumberPages(PAGES));
  expect(await listRestrictions(data.database, transcript.id)).toMatchObject([
    { range: null },
    { range: parseRange('5:1-5:4') },
  ]);
});

test('a printed legend that the new version lacks becomes a restriction', async () => {
  const { data, transcript } = await createCodedCase(PAGES_WITH_LEGEND);
  await replaceText(data, transcript, renumberPages(PAGES));
  expect(await listRestrictions(data.database, transcript.id)).toMatchObject([
    { level: 'attorneysEyesOnly', range: parseRange('6:1-6:25') },
  ]);
});

test('a dropped legend is kept on the lines that no other restriction covers', async () => {
  const { data, transcript } = await createCodedCase(PAGES_WITH_LEGEND);
  await addRestriction(data, transcript.id, '2:4-2:5', 'attorneysEyesOnly');
  await replaceText(data, transcript, renumberPages(PAGES));
  const restrictions = await listRestrictions(data.database, transcript.id);
  expect(restrictions.map(({ range }) => formatCitation(range)).sort()).toEqual([
    '6:1–6:3',
    '6:4–6:5',
    '6:6–6:25',
  ]);
});

test('restrictions survive a package for an expert', async () => {
  const { data, caseId, transcript } = await createCodedCase();
  await addRestriction(data, transcript.id, null);
  await addRestriction(data, transcript.id, '1:2', 'attorneysEyesOnly');
  const imported = await importPackageBytes(
    data,
    await exportPackageBytes(data, caseId, { audience: 'expert' }),
  );
  expect((await readComparableCase(data, imported.id)).restrictions).toMatchObject([
    { level: 'attorneysEyesOnly', start_line: 2 },
    { level: 'confidential', start_line: null },
  ]);
});
