import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PDFDocument } from '@cantoo/pdf-lib';
import JSZip from 'jszip';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addRestriction,
  addTranscript,
  buildPages,
  parseRange,
} from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { addOutline } from '../../../test/helpers/outlineFixtures';
import { readPdfPages, readText } from '../../../test/helpers/reportFiles';
import { createTestData } from '../../../test/helpers/testData';
import { createTestPrinter } from '../../../test/helpers/testPrinter';
import { insertFolderItems, insertFolders } from '@/data/repositories/folderRepository';
import { updateTranscript } from '@/data/repositories/transcriptRepository';
import { loadCaseForExport } from '@/features/merging/packageHistory';
import { createCase } from '@/features/cases/caseActions';
import { parseBriefText } from '@/features/cite-check/brief';
import { checkCitations, findTestimonyCitations } from '@/features/cite-check/checkBrief';
import { createExportCopy } from '@/features/reports/exportReport';
import { generateReport } from '@/features/reports/generateReport';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { createDefaultRequest } from '@/features/trial-designations/exports/buildTrialExport';
import { buildOutput, OUTPUTS } from './outputs';

// The pattern that identifies each private field in a file, and who besides the team may receive it.
// It is not derived from audiences.ts, so that a wrong allowlist fails the test.
const MARKERS = {
  sourceFileName: { pattern: /zfilename/i, audiences: [] },
  readingPosition: { pattern: /"lastPosition":\{/, audiences: [] },
  readingTime: { pattern: /2031-01-02/, audiences: [] },
  folderName: { pattern: /zfolder/i, audiences: [] },
  codeDescription: { pattern: /zcodedescription/i, audiences: [] },
  designationNote: { pattern: /zdesignationnote/i, audiences: [] },
  designationFlag: { pattern: /Flagged(?!")|"flagged":true/, audiences: [] },
  standaloneNote: { pattern: /zstandalonenote/i, audiences: [] },
  standaloneFlag: { pattern: /\b3:17\b|"kind":"flag"/, audiences: [] },
  highlightText: { pattern: /zhighlighttext/i, audiences: [] },
  formerObjection: { pattern: /zformerobjection/i, audiences: [] },
  formerResponse: { pattern: /zformerresponse/i, audiences: [] },
  setName: { pattern: /zsetname/i, audiences: [] },
  setDescription: { pattern: /zsetdescription/i, audiences: [] },
  setNote: { pattern: /zsetnote/i, audiences: [] },
  unservedSet: { pattern: /zunserved/i, audiences: [] },
  outlineTitle: { pattern: /zoutlinetitle/i, audiences: [] },
  outlineText: { pattern: /zoutlinetext/i, audiences: [] },
  codeName: { pattern: /zcodename/i, audiences: ['expert'] },
  exhibitLabel: { pattern: /zexhibit/i, audiences: ['expert'] },
  highlight: { pattern: /<mark>|Highlighted|\[H\]|"highlight"/, audiences: ['expert'] },
  underline: { pattern: /<u>|Underlined|\[U\]|"underline"/, audiences: ['expert'] },
  setRange: { pattern: /2:21|"page":2,"line":21/, audiences: ['court'] },
  partyName: { pattern: /zparty/i, audiences: ['court'] },
  objection: { pattern: /zobjection/i, audiences: ['court'] },
  response: { pattern: /zresponse/i, audiences: ['court'] },
  ruling: { pattern: /overruled/i, audiences: ['court'] },
};

const VARIANTS = Object.entries(OUTPUTS).flatMap(([type, { formats, audiences }]) =>
  formats.flatMap((format) =>
    audiences.map((audience) => ({ type, format, audience, isFiltered: false })),
  ),
);

// Every output that quotes testimony has one of these exchanges.
const MARKED_LINES = {
  '1:1': 'Q.  Was it zoriginal?',
  '1:2': 'A.  The zsecret failed.',
  '2:21': 'Q.  Was it zoriginal again?',
  '2:22': 'A.  The zsecret failed again.',
};

/** Restricts each marked answer, corrects each marked line, and repeats `zsecret` in typed text. */
async function restrictMarkedCase(data, { transcriptId, codeIds, setId }) {
  for (const [citation, text] of Object.entries(MARKED_LINES)) {
    if (text.includes('zsecret')) {
      await addRestriction(data, transcriptId, citation, 'attorneysEyesOnly');
      await addErratum(data, transcriptId, citation, 'zsecret', 'zsecretfix', 'zsecretreason');
    } else {
      await addErratum(data, transcriptId, citation, 'zoriginal', 'zcorrected', 'See zsecret');
    }
  }
  await addMarkup(data, transcriptId, 'note', '1:4', 'Compare "The zsecret failed"');
  await addMarkup(data, transcriptId, 'note', '1:2', 'zsecretparaphrase');
  const texts = { objections: ['Misstates zsecret'], response: 'He said zsecret' };
  await addDesignation(data, transcriptId, setId, '3:1', texts);
  await data.database.write((transaction) =>
    transaction.run("UPDATE issue_codes SET name = 'On zsecret' WHERE id = ?", [codeIds[0]]),
  );
}

async function addMarkedCase(data) {
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id: transcriptId } = await addTranscript(data, caseId, {
    sourceFileName: 'zfilename.txt',
    pages: buildPages({ textByPosition: MARKED_LINES }),
  });
  const addCode = (fields) => addIssueCode(data, caseId, fields);
  const code = await addCode({ name: 'zcodename', description: 'zcodedescription' });
  const set = await addCode({
    name: 'zsetname',
    description: 'zsetdescription',
    trialSet: { partyName: 'zparty', kind: 'affirmative' },
  });
  const unservedSet = await addCode({
    name: 'zunserved name',
    trialSet: { partyName: 'zunserved party', kind: 'counter' },
  });
  await addDesignation(data, transcriptId, code.id, '1:1-1:4', {
    note: 'zdesignationnote',
    flagged: true,
    objections: ['zformerobjection'],
    response: 'zformerresponse',
  });
  await addDesignation(data, transcriptId, set.id, '2:21-2:22', {
    note: 'zsetnote',
    flagged: true,
    objections: ['zobjection'],
    response: 'zresponse',
    ruling: 'overruled',
  });
  await addDesignation(data, transcriptId, unservedSet.id, '2:23');
  await addMarkup(data, transcriptId, 'highlight', '1:1', 'zhighlighttext');
  await addMarkup(data, transcriptId, 'underline', '1:2');
  await addMarkup(data, transcriptId, 'note', '1:3', 'zstandalonenote');
  await addMarkup(data, transcriptId, 'flag', '3:17');
  await addExhibit(data, caseId, 'zexhibit', transcriptId);
  await data.database.write(async (transaction) => {
    const folderId = data.generateId();
    await insertFolders(transaction, [
      { id: folderId, caseId, name: 'zfolder', parentId: null, sortOrder: 0 },
    ]);
    await insertFolderItems(transaction, [{ folderId, transcriptId }]);
    await updateTranscript(transaction, transcriptId, {
      lastPosition: { page: 3, line: 5 },
      lastReadAt: '2031-01-02T03:04:05.000Z',
    });
  });
  return { caseId, transcriptId, codeIds: [code.id, set.id, unservedSet.id], setId: set.id };
}

/** One request with the fields of every output, each set to disclose as much as it can. */
async function createRequest(data, variant) {
  const markedCase = await addMarkedCase(data);
  if (variant.isRestricted) await restrictMarkedCase(data, markedCase);
  const { caseId, transcriptId, codeIds, setId } = markedCase;
  const brief = parseBriefText(
    `On zstandalonenote: "The ${variant.isRestricted ? 'zsecret' : 'seal'} held." Doe Dep. 1:1-4.`,
  );
  const { outline } = await addOutline(
    data,
    caseId,
    [
      '# zoutlinetext',
      {
        text: variant.isRestricted ? 'zsecretparaphrase' : 'zoutlinetext',
        targets: [{ transcriptId, range: parseRange('1:1-1:4') }],
      },
    ],
    { title: variant.isRestricted ? 'On zsecret' : 'zoutlinetitle' },
  );
  const search = { query: 'day 1, hour 3', isWholeWord: false, role: null };
  return {
    ...createDefaultRequest(caseId, [codeIds[0], setId]),
    ...(await searchTranscripts(data, [{ id: transcriptId, caseId }], search)),
    query: variant.isRestricted ? `${search.query} zsecret` : search.query,
    optionLabels: [],
    outlineId: outline.id,
    layout: 'facts',
    order: 'user',
    includesQuotations: true,
    briefName: 'Opposition',
    findings: await checkCitations(data, caseId, await findTestimonyCitations(brief), {}),
    hasDesignatedPagesOnly: false,
    issueCodeIds: variant.isFiltered ? codeIds : [],
    includeMarkup: true,
    includeNotes: true,
    groupBy: 'issueCode',
    isCondensed: false,
    transcriptId: variant.type === 'casePackage' && !variant.isFiltered ? null : transcriptId,
    range: parseRange('1:1-1:4'),
    citations: [{ transcriptId, range: parseRange('1:1-1:4') }],
    contextPageCount: 10,
    isHighlighted: true,
    partsByTranscriptId: {
      [transcriptId]: {
        slipSheetText: variant.isRestricted ? 'Exhibit zsecret' : 'Exhibit B',
        captionSheetIds: ['1'],
        certificateSheetIds: ['3'],
      },
    },
    author: 'Mara Reyes',
    caseContents: await loadCaseForExport(data, caseId),
    ...variant,
  };
}

/** Returns the text of each page of a PDF, each entry of a zip or workbook, or a text file. */
async function readParts(bytes, format) {
  if (format === 'txt') return [readText(bytes)];
  if (format === 'pdf') return readPdfPages(bytes);
  const entries = Object.values((await JSZip.loadAsync(bytes)).files);
  return Promise.all(entries.map(async (entry) => `${entry.name}\n${await entry.async('string')}`));
}

async function readPdfMetadata(bytes) {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  // The title, bookmarks and annotations are all strings in a dictionary.
  return pdf.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => object.values?.() ?? [])
    .flatMap((value) => (value.asBytes && value.asString ? (value.decodeText?.() ?? []) : []));
}

/** Makes the file that the share sheet would receive, and lists the markers anywhere in it. */
async function shareOutput(variant) {
  const data = await createTestData();
  const printer = createTestPrinter(data.files.fileSystem);
  const request = await createRequest(data, variant);
  const uri =
    variant.format === 'zip'
      ? (await buildOutput(data, request)).uri
      : await createExportCopy(data, printer, await generateReport(data, printer, request));
  const fileName = path.basename(fileURLToPath(uri));
  const bytes = await data.files.fileSystem.readBytes(uri);
  const parts = await readParts(bytes, variant.format);
  const metadata = variant.format === 'pdf' ? await readPdfMetadata(bytes) : [];
  const text = [fileName, ...parts, ...metadata, ...printer.renderedHtml].join('\n');
  const markerNames = Object.keys(MARKERS).filter((name) => MARKERS[name].pattern.test(text));
  return { fileName, parts, text, markerNames };
}

/** A package has no pages. Of a workbook's parts, only the worksheets are printed. */
function selectPages(parts, format) {
  // Word repeats its one header on every page.
  if (format === 'docx') return parts.filter((part) => part.startsWith('word/header'));
  return parts.filter(
    (part) => format !== 'zip' && (format !== 'xlsx' || /^xl\/worksheets\//.test(part)),
  );
}

test('every marker is found in the package for the team', async () => {
  const output = await shareOutput({ type: 'casePackage', format: 'zip', audience: 'team' });
  expect(output.markerNames).toEqual(Object.keys(MARKERS));
});

// A filter that names every code also offers each name to the title block and the file name.
test.each(
  VARIANTS.filter(({ audience }) => audience !== 'team').flatMap((variant) =>
    variant.audience === 'expert' ? [variant, { ...variant, isFiltered: true }] : variant,
  ),
)('$type as $format for $audience has no private marker (filter: $isFiltered)', async (variant) => {
  const { fileName, text, markerNames } = await shareOutput(variant);
  const isLeak = (name) => !MARKERS[name].audiences.includes(variant.audience);
  expect(fileName.endsWith(`.${variant.format}`)).toBe(true);
  expect(markerNames.filter(isLeak)).toEqual([]);
  expect(text).not.toMatch(/with notes|work product/);
});

test.each(VARIANTS.filter(({ audience }) => audience === 'team'))(
  '$type as $format for the team is labeled exactly if it has a private marker',
  async (variant) => {
    const { fileName, parts, markerNames } = await shareOutput(variant);
    const isPrivate = markerNames.some((name) => !MARKERS[name].audiences.includes('expert'));
    const pages = selectPages(parts, variant.format);
    expect(fileName.endsWith(` (with notes).${variant.format}`)).toBe(isPrivate);
    expect(pages.map((page) => page.includes('Attorney work product'))).toEqual(
      pages.map(() => isPrivate),
    );
  },
);

const DOCUMENT_VARIANTS = VARIANTS.filter(({ format }) => format !== 'zip');

test.each(DOCUMENT_VARIANTS)(
  '$type as $format for $audience has the legend and the correction exactly if it quotes testimony',
  async (variant) => {
    const { parts, text } = await shareOutput({ ...variant, isRestricted: true });
    const quotesTestimony = /Was it/.test(text);
    const pages = selectPages(parts, variant.format);
    expect(pages.map((page) => page.includes('EYES ONLY'))).toEqual(
      pages.map(() => quotesTestimony),
    );
    expect(parts.join().includes('zcorrected')).toBe(quotesTestimony);
  },
);

test.each(
  DOCUMENT_VARIANTS.filter(({ format }) => format === 'pdf' || format === 'docx').map(
    (variant) => ({
      ...variant,
      isFiltered: variant.audience !== 'court',
    }),
  ),
)('$type as redacted $format for $audience has no restricted word', async (variant) => {
  const { text } = await shareOutput({ ...variant, isRestricted: true, isRedacted: true });
  expect(text.match(/.{0,40}zsecret.{0,40}/gi)).toBeNull();
  expect(text.includes('zcorrected')).toBe(/Was it/.test(text));
});

test.each(OUTPUTS.casePackage.audiences)(
  'a package for %s has the restrictions and errata',
  async (audience) => {
    const variant = { type: 'casePackage', format: 'zip', audience, isRestricted: true };
    const { text } = await shareOutput(variant);
    expect(text).toMatch(/"level":"attorneysEyesOnly"[^]*"correctedText":"zcorrected"/);
  },
);
