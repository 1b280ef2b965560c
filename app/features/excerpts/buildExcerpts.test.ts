import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addRestriction,
  addTranscript,
  buildPages,
  parseRange,
} from '../../../test/helpers/fixtures';
import { inspectPdf, readPdfPages } from '../../../test/helpers/reportFiles';
import { createReportCase } from '../../../test/helpers/reportFixtures';
import { generateReport } from '@/features/reports/generateReport';
import { groupCitationsByWitness, listExcerptPages, loadExcerptSources } from './excerptSources';
import { findCaption, findCertificate } from './sheets';

const CAPTION = 'UNITED STATES DISTRICT COURT\nSMITH, Plaintiff, v. ACME';
const WITNESS_CERTIFICATE = 'CERTIFICATE OF DEPONENT\nI certify that I have read the transcript.';
const CERTIFICATE = 'REPORTER’S CERTIFICATE\nI, Pat Lee, CSR, hereby\ncertify this record.';
const HEADING = 'Deposition of J. Doe · Mar 3, 2026';

/** A deposition of pages 101 to 112, with an unnumbered cover and two certificates. */
async function createExcerptCase(textByPosition = {}) {
  const pages = buildPages({ pageCount: 12, firstPage: 101, textByPosition });
  pages[0].textBefore = CAPTION;
  pages[11].textAfter = `${WITNESS_CERTIFICATE}\n\n${CERTIFICATE}`;
  const { data, printer, caseId, transcriptId } = await createReportCase({ pages });
  const createCitation = (citation, fields) => ({
    transcriptId,
    range: parseRange(citation),
    ...fields,
  });
  const loadSources = (citations) => loadExcerptSources(data.database, caseId, citations);

  /** Accepts the proposed caption and certificate, as a user who changes nothing. */
  async function generateExcerpts(citations, { slipSheetTexts = {}, ...changes } = {}) {
    const { sources } = await loadSources(citations);
    const partsByTranscriptId = Object.fromEntries(
      sources.map(({ transcript: { id }, proposedParts }) => [
        id,
        { ...proposedParts, slipSheetText: slipSheetTexts[id] ?? '' },
      ]),
    );
    const request = {
      type: 'excerpts',
      caseId,
      citations,
      contextPageCount: 0,
      isHighlighted: true,
    };
    return generateReport(data, printer, { ...request, partsByTranscriptId, ...changes });
  }
  return {
    data,
    caseId,
    transcriptId,
    pages,
    createCitation,
    loadSources,
    generateExcerpts,
  };
}

const collapseSpaces = (text) => text.replace(/\s+/g, ' ').trim();

function formatExpectedPage({ page, lines }) {
  const rows = lines.map(({ line, text }) => `${line} ${text}`);
  return collapseSpaces(`${HEADING} Transcript page ${page} ${rows.join(' ')}`);
}

async function readBookmarks(data, uri) {
  const pdf = await PDFDocument.load(await data.files.fileSystem.readBytes(uri));
  const pageRefs = pdf.getPages().map(({ ref }) => ref);
  const lookUp = (dictionary, key) => dictionary.lookup(PDFName.of(key));
  const bookmarks = [];
  for (
    let item = lookUp(lookUp(pdf.catalog, 'Outlines'), 'First');
    item;
    item = lookUp(item, 'Next')
  ) {
    bookmarks.push([
      lookUp(item, 'Title').decodeText(),
      pageRefs.indexOf(lookUp(item, 'Dest').get(0)),
    ]);
  }
  return bookmarks;
}

test('the text is exactly the slip sheet, caption, cited pages with their neighbors, and certificate', async () => {
  const { transcriptId, pages, createCitation, generateExcerpts } = await createExcerptCase();
  const file = await generateExcerpts(
    [createCitation('108:24-109:2'), createCitation('103:5'), createCitation('103:5-103:9')],
    {
      contextPageCount: 1,
      slipSheetTexts: { [transcriptId]: 'Exhibit B' },
    },
  );
  expect(readPdfPages(file.uri)).toEqual([
    'Exhibit B',
    collapseSpaces(`${HEADING} Unnumbered page ${CAPTION}`),
    ...[102, 103, 104, 107, 108, 109, 110].map((page) => formatExpectedPage(pages[page - 101])),
    collapseSpaces(`${HEADING} Unnumbered page ${CERTIFICATE}`),
  ]);
});

test.each([
  [true, ['day 108, hour 25', 'day 109, hour 1']],
  [false, []],
])('only cited lines are yellow (isHighlighted: %s)', async (isHighlighted, expectedTexts) => {
  const { createCitation, generateExcerpts } = await createExcerptCase();
  const file = await generateExcerpts([createCitation('108:25-109:1')], { isHighlighted });
  expect(inspectPdf(file.uri).flatMap((page) => page.highlights)).toEqual(
    expectedTexts.map((text) => expect.stringContaining(text)),
  );
});

test('each page has a bookmark', async () => {
  const { data, transcriptId, createCitation, generateExcerpts } = await createExcerptCase();
  const file = await generateExcerpts([createCitation('105:1')], {
    slipSheetTexts: { [transcriptId]: 'Exhibit B' },
  });
  expect(await readBookmarks(data, file.uri)).toEqual([
    ['Exhibit B', 0],
    ['J. Doe – Caption page', 1],
    ['J. Doe – Page 105', 2],
    ['J. Doe – Reporter’s certificate', 3],
  ]);
});

test('a cited page that is also the caption is printed once', async () => {
  const { transcriptId, pages, createCitation, generateExcerpts } = await createExcerptCase();
  const parts = { slipSheetText: '', captionSheetIds: ['101'], certificateSheetIds: [] };
  const file = await generateExcerpts([createCitation('101:3')], {
    partsByTranscriptId: { [transcriptId]: parts },
  });
  expect(readPdfPages(file.uri)).toEqual([formatExpectedPage(pages[0])]);
});

test('exhibits are in letter order, and the volumes of one share a slip sheet', async () => {
  const { data, caseId, transcriptId, createCitation, generateExcerpts } =
    await createExcerptCase();
  const slipSheetTexts = { [transcriptId]: 'Exhibit AA' };
  for (const volume of [1, 2]) {
    const { id } = await addTranscript(data, caseId, { deponent: 'Z. Roe', volume });
    slipSheetTexts[id] = 'Exhibit C';
  }
  const citations = Object.keys(slipSheetTexts).map((id) =>
    createCitation(id === transcriptId ? '102:1' : '2:1', { transcriptId: id }),
  );
  const file = await generateExcerpts(citations, { slipSheetTexts });
  expect(file.subject).toBe('2 witnesses');
  expect((await readBookmarks(data, file.uri)).map(([title]) => title).slice(0, 4)).toEqual([
    'Exhibit C',
    'Z. Roe, Vol. 1 – Page 2',
    'Z. Roe, Vol. 2 – Page 2',
    'Exhibit AA',
  ]);
});

test('an erratum follows the page’s last line, so that the reporter’s lines are uninterrupted', async () => {
  const { data, transcriptId, pages, createCitation, generateExcerpts } = await createExcerptCase({
    '105:2': 'A.  Twelve.',
  });
  await addErratum(data, transcriptId, '105:2', 'Twelve', 'Two', null);
  const [, text] = readPdfPages((await generateExcerpts([createCitation('105:2')])).uri);
  expect(text).toBe(`${formatExpectedPage(pages[4])} [Erratum 105:2: “Twelve” should read “Two”]`);
});

test('a redacted excerpt keeps its certificate when another unnumbered sheet repeats restricted words', async () => {
  const { data, transcriptId, createCitation, generateExcerpts } = await createExcerptCase({
    '105:2': 'A.  Deponent.',
  });
  await addRestriction(data, transcriptId, '105:2', 'confidential');
  const text = readPdfPages(
    (await generateExcerpts([createCitation('105:2')], { isRedacted: true })).uri,
  ).join();
  expect(text).not.toContain('Deponent');
  expect(text).toContain('Pat Lee');
});

test('citations whose transcript or lines do not exist are counted and left out', async () => {
  const { createCitation, loadSources } = await createExcerptCase();
  const citations = [
    createCitation('105:1'),
    createCitation('500:1'),
    createCitation('105:1', { transcriptId: 'deleted' }),
  ];
  const { sources, missingCount } = await loadSources(citations);
  expect([sources[0].citations, missingCount]).toEqual([[citations[0]], 2]);
});

test('a sustained designation also removes the lines that it shares with another', async () => {
  const { data, caseId, transcriptId, createCitation, loadSources } = await createExcerptCase();
  const trialSet = { partyName: 'Acme', kind: 'affirmative' };
  const { id: setId } = await addIssueCode(data, caseId, { name: 'Their list', trialSet });
  await addDesignation(data, transcriptId, setId, '105:6-106:2', { ruling: 'sustained' });
  const { sources } = await loadSources([
    createCitation('105:1-105:9', { offer: { partyName: 'Acme', ruling: null } }),
    createCitation('105:6-106:2', { offer: { partyName: 'Acme', ruling: 'sustained' } }),
  ]);
  expect(sources[0].admittedCitations).toEqual([createCitation('105:1-105:5')]);
});

test('neighboring pages are counted across a gap in the page numbers', () => {
  const numbering = [1, 2, 3, 40, 41, 42].map((page) => ({ page, lineMask: 1 }));
  expect(listExcerptPages(numbering, [parseRange('40:1')], 1)).toEqual([3, 40, 41]);
});

test('a day in court is divided among the witnesses who were examined', () => {
  const examinations = ['Roe', 'Doe'].map((name, index) => ({
    witnessId: name,
    witnessName: name,
    range: parseRange(`${index + 2}:1-${index + 2}:25`),
  }));
  const transcript = { id: 'day', witnessId: null, deponent: 'Trial Day 1', examinations };
  const citations = range(1, 4).map((page) => ({ range: parseRange(`${page}:5`) }));
  expect(
    groupCitationsByWitness([{ transcript, citations }]).map(({ name, citations: [citation] }) => [
      name,
      citation.range.start.page,
    ]),
  ).toEqual([
    ['Doe', 3],
    ['Roe', 2],
    ['Trial Day 1', 1],
  ]);
});

test('a transcript that starts with testimony has no proposed caption', () => {
  expect(findCaption([{ text: 'Q.  Were you in court?' }, { text: 'the deposition' }])).toEqual([]);
});

test.each([
  [CERTIFICATE, true],
  [' 1  I, a notary public, do hereby\n 2  certify:', true],
  ['I FURTHER CERTIFY that I am not of counsel.', true],
  [WITNESS_CERTIFICATE, false],
  ['Q.  Did you certify the valve?', false],
])('whether %j is proposed as the certificate is %s', (text, isCertificate) => {
  expect(findCertificate([{ text }]).length > 0).toBe(isCertificate);
});
