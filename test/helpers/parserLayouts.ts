// Renders fictional transcripts in the layouts that reporting programs write.
import fc from 'fast-check';
import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';

export function parseText(text, fileName = 'doe.txt', options = {}) {
  return parseTranscriptFile(fileName, new TextEncoder().encode(text), options);
}

/** Lists `page:line text` with whitespace collapsed within each row. */
export function listLines(pages) {
  return pages.flatMap(({ page, lines }) =>
    lines.map(({ line, text }) => {
      const rows = text.split('\n').map((row) => row.replace(/\s+/g, ' ').trim());
      return `${page}:${line} ${rows.join('\n')}`;
    }),
  );
}

const PAGE_NUMBER_STYLES = {
  zeroPadded: { side: 'above', format: (page) => String(page).padStart(4, '0') },
  unpadded: { side: 'above', format: (page) => String(page) },
  rightAligned: { side: 'above', format: (page) => String(page).padStart(70) },
  labelled: { side: 'above', format: (page) => `Page ${page}`.padStart(70) },
  labelledInCapitals: { side: 'above', format: (page) => `PAGE ${page}` },
  abbreviated: { side: 'above', format: (page) => `p. ${page}`.padStart(70) },
  inHeader: { side: 'above', format: (page) => `      Doe - direct${String(page).padStart(40)}` },
  joined: { side: 'joined' },
  belowRightAligned: { side: 'below', format: (page) => String(page).padStart(70) },
  belowCentred: { side: 'below', format: (page) => String(page).padStart(36) },
  belowAtMargin: { side: 'below', format: (page) => String(page) },
  startingFooter: { side: 'below', format: (page) => `${page} HARBOR REPORTING  555-0100` },
};

export function getPageNumberSide({ pageNumberStyle }) {
  return PAGE_NUMBER_STYLES[pageNumberStyle].side;
}

/** Renders a page of pleading paper with `texts` on its first lines, and no page number. */
export function renderPleadingPage(texts, lineCount = 28) {
  const renderRow = (_, index) => `${String(index + 1).padStart(2)}   ${texts[index] ?? ''}\n`;
  return Array.from({ length: lineCount }, renderRow).join('');
}

const HEADER_ROWS = ['        JORDAN DOE - March 3, 2026', '        CONFIDENTIAL'];
const FOOTER_ROWS = [
  '              Pier Reporting Company',
  '17 Battery Street, Suite 400',
  '              Seattle, WA 98101',
  '              (206) 555-0142',
  '              www.example.com',
];
const COVER_ROWS = ['SUPERIOR COURT OF HARBOR COUNTY', 'Smith v. Acme', 'Certified copy'];
const CERTIFICATE_ROWS = ['CERTIFICATE', 'I certify that this is', 'a true record.', 'Ada Quill'];
const WORD_INDEX_ROWS = [
  'WORD INDEX',
  '1 3:4 5:6          about 4:2,9        pump 2:1 2:14',
  '2 7:19             after 6:11         said 3:3',
  '3 2:2,8            bolt 5:5 5:7       seal 4:20',
  '10 4:4             called 3:18        test 6:1,2',
  '  5:12 6:3         crew 2:22          valve 3:9',
  '11 6:16            day 4:13           week 5:21',
  '12 3:7             gauge 2:6          yard 6:24',
  '  7:4              deck 2:19          weld 6:2',
  'able 2:3           hull 3:15          year 4:8',
];

const DEFAULT_LAYOUT = {
  pageNumberStyle: 'zeroPadded',
  hasFormFeeds: false,
  isDoubleSpaced: false,
  numberIndent: 0,
  separator: '   ',
  timestamps: 'none',
  timestampInterval: 1,
  headerRowCount: 0,
  footerRowCount: 0,
  hasFilingStamp: false,
  hasCover: false,
  hasCertificate: false,
  hasWordIndex: false,
  pagesWithoutNumber: [],
  lineEnd: '\n',
  hasByteOrderMark: false,
  hasControlZ: false,
  hasNoBreakSpaces: false,
};

function renderLine(page, { line, text }, isFirstLine, layout) {
  const [firstRow, ...continuationRows] = text.split('\n');
  const isStamped = line % layout.timestampInterval === 0;
  const timestamp = `10:${String(page % 60).padStart(2, '0')}:${String(line * 2).padStart(2, '0')}`;
  let prefix = ' '.repeat(layout.numberIndent) + String(line).padStart(2);
  if (layout.pageNumberStyle === 'joined') {
    const pagePrefix = isFirstLine ? `${String(page).padStart(5, '0')}:` : ' '.repeat(6);
    prefix = pagePrefix + String(line).padStart(2, '0');
  } else if (layout.timestamps === 'left') {
    prefix = `${isStamped ? timestamp : ' '.repeat(8)}  ${String(line).padStart(2)}`;
  }
  const row = prefix + layout.separator + firstRow;
  return [
    layout.timestamps === 'right' && isStamped ? `${row.padEnd(78)}  ${timestamp}` : row,
    ...continuationRows.map((continuation) => ' '.repeat(prefix.length + 3) + continuation),
    ...(layout.isDoubleSpaced && continuationRows.length === 0 ? [''] : []),
  ];
}

export function renderTranscript(pages, layoutOptions = {}) {
  const layout = { ...DEFAULT_LAYOUT, ...layoutOptions };
  const { side, format } = PAGE_NUMBER_STYLES[layout.pageNumberStyle];
  const sheets = pages.map(({ page, lines }, pageIndex) => {
    const getNumberRows = (expectedSide) =>
      side === expectedSide && !layout.pagesWithoutNumber.includes(page) ? [format(page)] : [];
    const filingStamp = `Case 2:26-cv-00123 Document 9 Filed 10/09/26 Page ${pageIndex + 2} of 99 PageID #: ${700 + pageIndex}`;
    return [
      ...(layout.hasFilingStamp ? [filingStamp] : []),
      ...HEADER_ROWS.slice(0, layout.headerRowCount),
      ...getNumberRows('above'),
      ...lines.flatMap((line, lineIndex) => renderLine(page, line, lineIndex === 0, layout)),
      ...getNumberRows('below'),
      ...FOOTER_ROWS.slice(0, layout.footerRowCount),
    ];
  });
  if (layout.hasCover) sheets.unshift([...COVER_ROWS, '']);
  if (layout.hasCertificate) sheets.push(['', '', ...CERTIFICATE_ROWS]);
  if (layout.hasWordIndex) sheets.push(['', '', ...WORD_INDEX_ROWS]);

  const text = sheets
    .map((rows) => rows.join(layout.lineEnd) + layout.lineEnd)
    .join(layout.hasFormFeeds ? '\f' : '');
  return (
    (layout.hasByteOrderMark ? '\ufeff' : '') +
    (layout.hasNoBreakSpaces ? text.replaceAll('  ', '\u00a0 ') : text) +
    (layout.hasControlZ ? '\x1a' : '')
  );
}

export const layoutArbitrary = fc.record({
  pageNumberStyle: fc.constantFrom(...Object.keys(PAGE_NUMBER_STYLES)),
  hasFormFeeds: fc.boolean(),
  isDoubleSpaced: fc.boolean(),
  numberIndent: fc.constantFrom(0, 0, 1, 6, 13),
  separator: fc.constantFrom(' ', '  ', '     ', '\t'),
  timestamps: fc.constantFrom('none', 'left', 'right'),
  timestampInterval: fc.constantFrom(1, 2, 5),
  headerRowCount: fc.integer({ min: 0, max: HEADER_ROWS.length }),
  footerRowCount: fc.integer({ min: 0, max: FOOTER_ROWS.length }),
  hasFilingStamp: fc.boolean(),
  hasCover: fc.boolean(),
  hasCertificate: fc.boolean(),
  hasWordIndex: fc.boolean(),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  hasByteOrderMark: fc.boolean(),
  hasControlZ: fc.boolean(),
  hasNoBreakSpaces: fc.boolean(),
});

// Many of these resemble a line number, a page number or a time stamp.
const LINE_TEXTS = [
  '     Q.   When did you first inspect the pump?',
  '     A.   Yes.',
  '     Q    Did Señora Muñoz call you at 10:30',
  '     A    No.',
  '          MR. REYES:  Objection to form.',
  '          THE WITNESS:  I LEFT AT 11:20:05',
  '12 gaskets arrived, and we returned',
  'the log says, on Page 7',
  'it was either 14 or 15',
  '10:45 or so, before the crew came in.',
  '2019',
  '',
  '          (Exhibit 4 was marked.)\nBY MR. REYES:',
  '          Reyes & Park LLP\n2    Harbor Square',
];

function getLineText(page, line, textIndex) {
  const text = LINE_TEXTS[textIndex];
  // The address row `2 Harbor Square` is ambiguous with line 2 near a page's top, and with a footer
  // near its bottom.
  const isAmbiguous = text?.includes('Harbor') ? line < 4 || line > 15 : line === 1 && text === '';
  return text === undefined || isAmbiguous
    ? `valve ${page} leaked at seal ${textIndex} again`
    : text;
}

const pageShapeArbitrary = fc.record({
  textIndexes: fc.array(fc.nat(LINE_TEXTS.length * 3), { minLength: 28, maxLength: 28 }),
  pageStep: fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 2098),
});

/** Transcripts that start anywhere, can skip pages, and can start and end with a partial page. */
export const pagesArbitrary = fc
  .record({
    shapes: fc.array(pageShapeArbitrary, { minLength: 4, maxLength: 9 }),
    firstPage: fc.constantFrom(1, 1, 1, 19, 23, 97, 509, 998),
    lineCount: fc.constantFrom(21, 22, 24, 25, 25, 25, 28),
    firstLine: fc.constantFrom(1, 1, 1, 9, 19),
    lastLine: fc.constantFrom(28, 28, 16, 3, 2),
  })
  .map(({ shapes, firstPage, lineCount, firstLine, lastLine }) => {
    let page = firstPage;
    return shapes.map(({ textIndexes, pageStep }, pageIndex) => {
      // The first three pages are consecutive, as a volume's opening pages are.
      if (pageIndex > 0) page += pageIndex < 3 ? 1 : pageStep;
      const lines = textIndexes.slice(0, lineCount).map((textIndex, lineIndex) => ({
        line: lineIndex + 1,
        text: getLineText(page, lineIndex + 1, textIndex),
      }));
      const startIndex = pageIndex === 0 ? firstLine - 1 : 0;
      return {
        page,
        lines: lines.slice(startIndex, pageIndex === shapes.length - 1 ? lastLine : undefined),
      };
    });
  });
