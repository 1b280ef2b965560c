import { buildPages, buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { listLines, parseText, renderTranscript } from '../../../test/helpers/parserLayouts';
import { CancellationError } from '@/data/core/errors';
import { decodeText, previewConversion } from './decodeText';
import { assertImportableFile, parseTranscriptFile } from './parseTranscriptFile';

const NOT_A_TRANSCRIPT = 'Not a court-reporter transcript (TXT with page/line numbers required)';
const PAGES = buildPages({ pageCount: 4 });

const getPageNumbers = ({ pages }) => pages.map(({ page }) => page);
const getLine = ({ pages }, page, line) =>
  pages
    .find((candidate) => candidate.page === page)
    .lines.find((candidate) => candidate.line === line);
const renumberPages = (pageNumbers) =>
  pageNumbers.map((page) => buildPages({ pageCount: 1, firstPage: page })[0]);
const parseWithText = (textByPosition, layout = {}) =>
  parseText(renderTranscript(buildPages({ textByPosition }), layout));

describe('page numbers', () => {
  test.each([
    ['rightAligned', [1]],
    ['belowRightAligned', [3]],
    ['startingFooter', [1, 2]],
    ['zeroPadded', [3]],
  ])('a missing number is inferred: %s, pages %j', async (pageNumberStyle, pagesWithoutNumber) => {
    const parsed = await parseText(
      renderTranscript(PAGES, { pageNumberStyle, pagesWithoutNumber }),
    );
    expect(listLines(parsed.pages)).toEqual(listLines(PAGES));
  });

  test('cover pages can be followed by a much later page', async () => {
    const parsed = await parseText(renderTranscript(renumberPages([1, 2, 3, 2101, 2102])));
    expect(getPageNumbers(parsed)).toEqual([1, 2, 3, 2101, 2102]);
  });

  test('an excerpt needs no two consecutive pages', async () => {
    const parsed = await parseText(
      renderTranscript(renumberPages([12, 40, 97]), { pageNumberStyle: 'inHeader' }),
    );
    expect(getPageNumbers(parsed)).toEqual([12, 40, 97]);
  });

  test('partial pages stay apart when their line numbers keep rising', async () => {
    const pages = renumberPages([5, 9, 10]);
    pages[0].lines = pages[0].lines.slice(0, 10);
    pages[1].lines = pages[1].lines.slice(10);
    const parsed = await parseText(renderTranscript(pages));
    expect(listLines(parsed.pages)).toEqual(listLines(pages));
  });

  test('a bare 26 after line 25 is the page number and no line', async () => {
    const pages = buildPages({ pageCount: 4, firstPage: 24 });
    const parsed = await parseText(renderTranscript(pages, { pageNumberStyle: 'unpadded' }));
    expect(listLines(parsed.pages)).toEqual(listLines(pages));
  });

  test('a page number at the end of line 1 is read and removed', async () => {
    const pages = buildPages({ firstPage: 509 });
    const text = renderTranscript(pages).replace(/^0(\d+)\n(.*)/gm, '$2          $1');
    expect(listLines((await parseText(text)).pages)).toEqual(listLines(pages));
  });

  test('a title page with line numbers before page 1 stays visible without a citation', async () => {
    const titlePage = buildPagesFromTexts(
      ['CERTIFIED COPY', '', 'Smith v. Acme', '', 'Exhibits bound apart'],
      0,
    );
    const { pages } = await parseText(
      renderTranscript([...titlePage, ...PAGES], { pagesWithoutNumber: [0] }),
    );
    expect(listLines(pages)).toEqual(listLines(PAGES));
    expect(pages[0].textBefore).toBe(
      ' 1  CERTIFIED COPY\n 3  Smith v. Acme\n 5  Exhibits bound apart',
    );
  });

  test.each([
    (sheet) =>
      `Case: 1:26-cv-00123 Document #: 9 Filed: 10/09/26 Page ${sheet} of 4 PageID #:\n${700 + sheet}`,
    (sheet) => `Case 26-10001 Doc 9 Filed 10/09/26 Desc Main\n     Document     Page ${sheet} of 4`,
    (sheet) => `26-10001-abc Doc 9 Filed 10/09/26 Main Document Pg ${sheet} of 4`,
  ])('filing stamp %# gives no page number', async (formatStamp) => {
    const pages = buildPages({ pageCount: 4, firstPage: 126 });
    const text = pages
      .map(
        (page, index) =>
          `${formatStamp(index + 1)}\n${renderTranscript([page], { pageNumberStyle: 'rightAligned' })}`,
      )
      .join('');
    expect(listLines((await parseText(text)).pages)).toEqual(listLines(pages));
  });

  test('form feeds alone number the sheets from 1', async () => {
    const text = renderTranscript(PAGES, {
      hasFormFeeds: true,
      hasCover: true,
      pagesWithoutNumber: [1, 2, 3, 4],
    });
    expect(getPageNumbers(await parseText(text))).toEqual([2, 3, 4, 5]);
  });
});

describe('text', () => {
  test('indentation is kept relative to the text margin', async () => {
    const parsed = await parseWithText({ '2:3': '     Q.  Indented?' }, { numberIndent: 9 });
    expect(getLine(parsed, 2, 3).text).toBe('     Q.  Indented?');
    expect(getLine(parsed, 2, 5).text).toBe('A.  Nothing on day 2, hour 5.');
  });

  test.each(['left', 'right'])(
    'a time stamp on the %s is kept apart from the text',
    async (timestamps) => {
      const parsed = await parseWithText({ '2:4': 'A.  At 11:20:05' }, { timestamps });
      expect(getLine(parsed, 2, 4)).toEqual({
        line: 4,
        text: 'A.  At 11:20:05',
        timestamp: '10:02:08',
      });
    },
  );

  test('a time stamp after the line number is kept apart from the text', async () => {
    const parsed = await parseText(renderTranscript(PAGES, { separator: '  09:15:00  ' }));
    expect(listLines(parsed.pages)).toEqual(listLines(PAGES));
    expect(getLine(parsed, 1, 1).timestamp).toBe('09:15:00');
  });

  test('a time that ends most lines is a stamp even after one space', async () => {
    const parsed = await parseText(renderTranscript(PAGES).replace(/[.?]$/gm, '$& 01:16'));
    expect(listLines(parsed.pages)).toEqual(listLines(PAGES));
  });

  test('answers that are only a time stay text', async () => {
    const parsed = await parseWithText({ '1:2': 'A.   10:28:30', '1:4': 'A.   10:29:00' });
    expect(getLine(parsed, 1, 2)).toMatchObject({ text: 'A.   10:28:30', timestamp: null });
  });

  test('a speaker row after the last line of every page is no footer', async () => {
    const lastLine = '(Recess.)\nBY MR. REYES:';
    const parsed = await parseWithText({ '1:25': lastLine, '2:25': lastLine, '3:25': lastLine });
    expect(getLine(parsed, 2, 25).text).toBe(lastLine);
  });

  test('middle dots that stand for spaces are spaces', async () => {
    const parsed = await parseText(
      renderTranscript(PAGES).replaceAll('   ', '· ·').replace(/^ /gm, '·'),
    );
    expect(listLines(parsed.pages)).toEqual(listLines(PAGES));
  });

  test.each([
    ['a color code', '\x1b[32m'],
    ['a 24-bit color code', '\x1b[1;38;2;255;128;64m'],
    ['a color code and an erase code', '\x1b[01;31m\x1b[K'],
    ['a character set code', '\x1b(B\x1b[m'],
    ['a printer reset', '\x1bE'],
    ['a printer font code', '\x1b(s0p10h12V'],
    ['a direction mark', '\u200e'],
    ['a word joiner', '\u2060'],
  ])('a line keeps its number after %s', async (_, prefix) => {
    const parsed = await parseText(renderTranscript(PAGES).replace('\n16 ', `\n${prefix}16 `));
    expect(listLines(parsed.pages)).toEqual(listLines(PAGES));
  });

  test('two lines on one row are split', async () => {
    const parsed = await parseText(renderTranscript(PAGES).replace('\n16 ', ' 16 '));
    expect(listLines(parsed.pages)).toEqual(listLines(PAGES));
  });

  test('pages without line numbers stay visible, outside any line', async () => {
    const text = renderTranscript(PAGES, {
      hasCover: true,
      hasCertificate: true,
      footerRowCount: 2,
    });
    const { pages } = await parseText(text);
    expect(listLines(pages)).toEqual(listLines(PAGES));
    expect(pages[0].textBefore).toBe(
      'SUPERIOR COURT OF HARBOR COUNTY\nSmith v. Acme\nCertified copy',
    );
    expect(pages[3].textAfter).toBe(
      'CERTIFICATE\nI certify that this is\na true record.\nAda Quill',
    );
  });

  test.each([
    ['its own number', [1, 2, 4, 5], '0003\n'],
    ['no number', [1, 2, 3, 4], '\n'],
  ])(
    'an errata sheet with %s does not renumber the adjacent pages',
    async (_, pageNumbers, heading) => {
      const pages = renumberPages(pageNumbers);
      const errata =
        'ERRATA SHEET\n2:4  change "red" to "read"\n2:9  change "or" to "oar"\nSigned by the witness';
      const parsed = await parseText(
        `${renderTranscript(pages.slice(0, 2))}${heading}${errata}\n${renderTranscript(pages.slice(2))}`,
      );
      expect(listLines(parsed.pages)).toEqual(listLines(pages));
      expect(parsed.pages[2].textBefore).toBe(errata);
    },
  );

  test('an errata sheet and a certificate before the word index stay visible', async () => {
    const errata = 'ERRATA\n2:4  red  read\n2:9  or  oar\n3:1  its  it is\nSigned at 10:30';
    const text = renderTranscript(PAGES, { hasCertificate: true, hasWordIndex: true });
    const { pages } = await parseText(text.replace('CERTIFICATE', `${errata}\nCERTIFICATE`));
    expect(pages[3].textAfter).toBe(
      `${errata}\nCERTIFICATE\nI certify that this is\na true record.\nAda Quill`,
    );
  });

  test('a spoken time that starts a sentence stays text beside a column of stamps', async () => {
    const parsed = await parseWithText(
      { '2:3': 'A.  It was late in the morning, I think.  11:20:05' },
      { timestamps: 'right', timestampInterval: 2 },
    );
    expect(getLine(parsed, 2, 3)).toMatchObject({
      text: expect.stringMatching(/11:20:05$/),
      timestamp: null,
    });
  });

  test('the word index is left out', async () => {
    const { pages } = await parseText(renderTranscript(PAGES, { hasWordIndex: true }));
    expect(listLines(pages)).toEqual(listLines(PAGES));
    expect(pages[3].textAfter).toBeNull();
  });
});

describe('the 80% rule', () => {
  function renderWithUnnumberedRows(rowCount) {
    const texts = Array(100).fill('Text');
    texts[3] += '\nunnumbered'.repeat(rowCount);
    return renderTranscript(buildPagesFromTexts(texts), {
      headerRowCount: 2,
      footerRowCount: 5,
      hasWordIndex: true,
    });
  }

  test('counts neither page numbers, headers, footers nor the word index', async () => {
    expect((await parseText(renderWithUnnumberedRows(25))).pages).toHaveLength(4);
  });

  test('rejects one unnumbered row more', async () => {
    await expect(parseText(renderWithUnnumberedRows(26))).rejects.toMatchObject({
      userMessage: NOT_A_TRANSCRIPT,
    });
  });
});

describe('rejections', () => {
  const transcript = renderTranscript(PAGES);
  const numberRows = (count, getText) =>
    Array.from({ length: count }, (_, index) => getText(index + 1)).join('\n');
  const repeatPages = (body) => [1, 2, 3].map((page) => `Page ${page}\n${body}`).join('\n');

  test.each([
    ['a .pdf name', 'doe.PDF', transcript],
    ['a .docx name', 'doe.Docx', transcript],
    ['PDF content', 'doe.txt', `%PDF-1.7\n${transcript}`],
    ['DOCX content', 'doe.txt', 'PK\x03\x04\x14\0\0\0'],
    ['an empty file', 'doe.txt', ''],
    ['pages without line numbers', 'doe.txt', repeatPages('THE CLERK:  All rise.\nBe seated.')],
    [
      'line numbers in their own block',
      'doe.txt',
      repeatPages(
        `${numberRows(25, String)}\n${numberRows(25, (line) => `word ${'x'.repeat(line)}`)}`,
      ),
    ],
    ['one huge row', 'doe.txt', '1 '.repeat(500_000)],
  ])('%s gets the TXT-required message', async (_, fileName, text) => {
    await expect(parseText(text, fileName)).rejects.toMatchObject({
      userMessage: NOT_A_TRANSCRIPT,
    });
  });

  test.each(['doe.asc', 'doe.V1', 'doe', 'doe.pdf.txt'])(
    'content decides for %s',
    async (fileName) => {
      expect((await parseText(transcript, fileName)).pages).toHaveLength(4);
    },
  );

  test.each([
    ['two volumes', transcript + transcript, /go from 4 back to 1/],
    ['a repeated page', renderTranscript(renumberPages([1, 2, 2, 3])), /Two pages are numbered 2/],
    [
      'two columns',
      repeatPages(
        numberRows(25, (line) => `${`${line}  left column`.padEnd(50)}${line}  right column`),
      ),
      /two columns/,
    ],
    [
      'a bill',
      repeatPages(numberRows(32, (line) => `${line}  the law is amended`)),
      /^Not a court-reporter transcript .* more than 30 numbered lines/,
    ],
    [
      'a program listing',
      numberRows(400, (line) => `${line}  total += step;`),
      /^Not a court-reporter transcript/,
    ],
    [
      'no page numbers',
      renderTranscript(PAGES, { pagesWithoutNumber: [1, 2, 3, 4] }),
      /its pages are not/,
    ],
    [
      'filing stamps as the only numbers',
      renderTranscript(PAGES, {
        hasFormFeeds: true,
        hasFilingStamp: true,
        pagesWithoutNumber: [1, 2, 3, 4],
      }),
      /only stamps/,
    ],
    [
      'swapped lines',
      transcript.replace(/^(11 .*)\n(12 .*)/m, '$2\n$1'),
      /out of order at row 1[23]/,
    ],
    [
      'other characters before a line number',
      transcript.replace('\n16 ', '\n[32m16 '),
      /out of order at row 17/,
    ],
    [
      'page numbers among the lines',
      renderTranscript(buildPages({ pageCount: 6 }), { pageNumberStyle: 'labelled' }).replace(
        /^( +Page [34])\n(.*)/gm,
        '$2\n$1',
      ),
      /which number belongs to which page/,
    ],
    [
      'run-together lines of which one has lost its number',
      transcript.replace(/\n11 (.*)\n12 (.*)\n13 (.*)\n14 /, ' 11 $1 $2 13 $3 14 '),
      /page that starts at row 2 .* run together/,
    ],
    [
      'replacement characters',
      transcript.replace('Nothing', 'Mu\ufffdoz'),
      /characters in this file were lost/,
    ],
  ])('%s: the message names the cause', async (_, text, expectedMessage) => {
    await expect(parseText(text)).rejects.toMatchObject({
      userMessage: expect.stringMatching(expectedMessage),
    });
  });

  test.each([
    ['Latin-1', Buffer.from(transcript.replace('Nothing', 'Muñoz'), 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${transcript}`, 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from(transcript, 'utf16le')],
  ])('%s gets the encoding message', async (_, bytes) => {
    await expect(parseTranscriptFile('doe.txt', bytes)).rejects.toMatchObject({
      userMessage: expect.stringContaining('not ASCII or UTF-8'),
    });
  });

  test.each([
    ['Windows-1252', Buffer.from(transcript.replace('Nothing', 'Mu\xf1oz\x92s'), 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${transcript.replace('Nothing', 'Muñoz’s')}`, 'utf16le')],
  ])('%s is read with convert', async (_, bytes) => {
    const parsed = await parseTranscriptFile('doe.txt', bytes, { convert: true });
    expect(listLines(parsed.pages)).toEqual(
      listLines((await parseText(transcript.replace('Nothing', 'Muñoz’s'))).pages),
    );
  });

  test('UTF-8 characters that span the chunks of a large file are decoded', async () => {
    const text = '’'.repeat(800_000);
    expect((await decodeText(Buffer.from(`\ufeff${text}`))) === text).toBe(true);
  });

  test.each(['\n', '\r', '\r\n'])(
    'the conversion preview counts each row that ends in %j once',
    async (rowBreak) => {
      const bytes = Buffer.from(
        ` 1  Q.  R\xe9sum\xe9 or r\xe9sum\xe9?${rowBreak}`.repeat(20_000),
        'latin1',
      );
      expect((await previewConversion(bytes)).affectedRowCount).toBe(20_000);
    },
  );

  test('the conversion preview lists the rows with characters outside ASCII', async () => {
    expect(
      await previewConversion(Buffer.from(' 1  Q.  R\xe9sum\xe9?\r\n 2  A.  No.', 'latin1')),
    ).toEqual({
      affectedRowCount: 1,
      sampleRows: ['1 Q. Résumé?'],
    });
  });

  test('a size of 25 MB is accepted', () => {
    expect(() => assertImportableFile({ name: 'doe.txt', size: 25 * 2 ** 20 })).not.toThrow();
  });

  test('a size over 25 MB is rejected before the file is read', () => {
    expect(() => assertImportableFile({ name: 'doe.txt', size: 25 * 2 ** 20 + 1 })).toThrow(
      expect.objectContaining({ reason: 'tooLarge' }),
    );
  });
});

test('parsing can be cancelled', async () => {
  const controller = new AbortController();
  const parsing = parseTranscriptFile('doe.txt', Buffer.from(renderTranscript(PAGES)), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(parsing).rejects.toBeInstanceOf(CancellationError);
});
