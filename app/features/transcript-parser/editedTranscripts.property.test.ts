// Edits transcripts as paralegals and filing systems do. Each line states its own citation.
import fc from 'fast-check';
import {
  getPageNumberSide,
  layoutArbitrary,
  parseText,
  renderPleadingPage,
  renderTranscript,
} from '../../../test/helpers/parserLayouts';
import { AmbiguousReadingError } from './parseResult';
import { TranscriptRejectionError } from './TranscriptRejectionError';

const SEED = 20260306;
const FILE_COUNT = 500;
const PAGE_COUNT = 14;
const LINE_COUNT = 25;
const STATED_CITATION = /stated (\d+)x(\d+)/g;

const STAMPS = [
  null,
  null,
  (sheet) => `Exhibit 4, Page ${sheet} of 20`,
  (sheet) => `Page ${sheet} of 20`.padStart(70),
  (sheet) => `ACME${String(4100 + sheet).padStart(6, '0')}`.padStart(70),
  (sheet) => `CONFIDENTIAL     ACME ${String(4100 + sheet).padStart(6, '0')}`,
  (sheet) => `App. ${300 + sheet}`.padStart(40),
];
const FRONT_PAGES = [
  '',
  '',
  'EXHIBIT A\n\n',
  renderPleadingPage(['SUPERIOR COURT', '', 'DECLARATION OF ANA REYES', 'I attach excerpts.']),
  'ERRATA SHEET\nPage  Line  Change\n1     4     "red" to "read"\n2     9     add "not"\n\n',
];
const BACK_PAGES = ['', '', renderPleadingPage(['CERTIFICATE OF SERVICE', 'I mailed this paper.'])];

const editArbitrary = fc.record({
  firstPage: fc.constantFrom(1, 1, 23, 509, 998),
  // The number of lines that are cut from each end. 0 keeps the end whole, with its margin rows.
  startCutCount: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 60 })),
  endCutCount: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 60 })),
  // A multiple of LINE_COUNT would leave no gap in the line numbers, and so no evidence.
  splices: fc.array(
    fc.record({
      keptCount: fc.integer({ min: 1, max: 45 }),
      removedCount: fc.integer({ min: 1, max: 60 }).filter((count) => count % LINE_COUNT !== 0),
    }),
    { maxLength: 2 },
  ),
  formatStamp: fc.constantFrom(...STAMPS),
  frontPage: fc.constantFrom(...FRONT_PAGES),
  backPage: fc.constantFrom(...BACK_PAGES),
});

function buildStatingPages(firstPage) {
  return Array.from({ length: PAGE_COUNT }, (_, pageIndex) => ({
    page: firstPage + pageIndex,
    lines: Array.from({ length: LINE_COUNT }, (_, lineIndex) => ({
      line: lineIndex + 1,
      text: `${['Q.  Is', 'it', 'A.  Yes,'][lineIndex % 3]} stated ${firstPage + pageIndex}x${lineIndex + 1} here`,
    })),
  }));
}

function renderEditedTranscript(layout, edit) {
  const plainLayout = { ...layout, lineEnd: '\n', hasByteOrderMark: false, hasControlZ: false };
  const rows = renderTranscript(buildStatingPages(edit.firstPage), plainLayout).split('\n');
  const lineRowIndexes = [...rows.keys()].filter((index) => rows[index].includes('stated'));
  const lastLineIndex = lineRowIndexes.length - 1 - edit.endCutCount;
  const keptRows = [];
  let startIndex = edit.startCutCount === 0 ? 0 : lineRowIndexes[edit.startCutCount];
  let lineIndex = edit.startCutCount + 2 * LINE_COUNT;
  for (const { keptCount, removedCount } of edit.splices) {
    if (lineIndex + keptCount + removedCount >= lastLineIndex) break;
    keptRows.push(...rows.slice(startIndex, lineRowIndexes[lineIndex + keptCount - 1] + 1));
    lineIndex += keptCount + removedCount;
    startIndex = lineRowIndexes[lineIndex];
  }
  const endIndex = edit.endCutCount === 0 ? rows.length : lineRowIndexes[lastLineIndex] + 1;
  keptRows.push(...rows.slice(startIndex, endIndex));

  let sheet = 0;
  const stampedRows = keptRows.flatMap((row) =>
    edit.formatStamp && row.includes(`x${LINE_COUNT} `) ? [row, edit.formatStamp(++sheet)] : [row],
  );
  return `${edit.frontPage}${stampedRows.join('\n')}\n${edit.backPage}`;
}

function findWrongCitations({ pages }) {
  return pages.flatMap(({ page, lines }) =>
    lines.flatMap(({ line, text }) =>
      [...text.matchAll(STATED_CITATION)]
        .filter(([, statedPage, statedLine]) => `${statedPage}:${statedLine}` !== `${page}:${line}`)
        .map(([statement]) => `${statement} is cited as ${page}:${line}`),
    ),
  );
}

/** Parses `text`, and answers a question as a user who can see the sample line's true citation. */
async function importText(text) {
  try {
    return { parsed: await parseText(text), wasAsked: false };
  } catch (error) {
    if (!(error instanceof TranscriptRejectionError)) throw error;
    if (!(error instanceof AmbiguousReadingError)) return { parsed: null, wasAsked: false };
    const reading = error.readings.find(({ page, line }) =>
      error.sampleText.includes(`stated ${page}x${line} `),
    );
    const parsed = reading && (await parseText(text, 'doe.txt', { readingId: reading.id }));
    return { parsed, wasAsked: true };
  }
}

let outcomes;
beforeAll(async () => {
  outcomes = [];
  const samples = fc.sample(fc.tuple(layoutArbitrary, editArbitrary), {
    seed: SEED,
    numRuns: FILE_COUNT,
  });
  for (const [layout, edit] of samples) {
    const text = renderEditedTranscript(layout, edit);
    outcomes.push({ layout, edit, text, ...(await importText(text)) });
  }
});

test('no line of an edited transcript changes its citation', () => {
  const failures = outcomes.flatMap(({ layout, edit, parsed }) => {
    const [wrongCitation] = parsed ? findWrongCitations(parsed) : [];
    return wrongCitation ? [JSON.stringify({ wrongCitation, layout, edit })] : [];
  });
  expect(failures).toEqual([]);
});

test('every line of an imported file stays visible, with or without a citation', () => {
  const countStatements = (text) => text.match(STATED_CITATION).length;
  const imported = outcomes.filter(({ parsed }) => parsed);
  expect(imported.map(({ parsed }) => countStatements(JSON.stringify(parsed.pages)))).toEqual(
    imported.map(({ text }) => countStatements(text)),
  );
});

test('at least 95% of edited transcripts import', () => {
  expect(outcomes.filter(({ parsed }) => parsed).length).toBeGreaterThanOrEqual(FILE_COUNT * 0.95);
});

test('at least 95% of those with a whole end or a sheet mark import without a question', () => {
  const decidable = outcomes.filter(({ layout, edit }) => {
    const side = getPageNumberSide(layout);
    const hasTextAfterEnd = layout.hasCertificate || layout.hasWordIndex;
    const hasWholeEnd =
      side === 'below' ? !edit.endCutCount && !hasTextAfterEnd : !edit.startCutCount;
    return hasWholeEnd || layout.hasFormFeeds || layout.hasFilingStamp;
  });
  const importedCount = decidable.filter(({ parsed, wasAsked }) => parsed && !wasAsked).length;
  expect(importedCount).toBeGreaterThanOrEqual(decidable.length * 0.95);
});
