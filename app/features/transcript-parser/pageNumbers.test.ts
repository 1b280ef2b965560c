import { buildPages } from '../../../test/helpers/fixtures';
import {
  listLines,
  parseText,
  renderPleadingPage,
  renderTranscript,
} from '../../../test/helpers/parserLayouts';
import { UnknownPagesError } from './parseResult';

function buildPage(page, firstLine = 1, lastLine = 25) {
  const [built] = buildPages({ pageCount: 1, firstPage: page });
  return { ...built, lines: built.lines.slice(firstLine - 1, lastLine) };
}
const renderLines = (page) => renderTranscript([page], { pagesWithoutNumber: [page.page] });
const renderWithMargins = (pageNumbers, getHeader, getFooter = () => '') =>
  pageNumbers
    .map((page, index) => {
      const lines = renderLines(buildPage(page));
      return `${getHeader(page, index + 1)}\n${lines}${getFooter(page, index + 1)}\n`;
    })
    .join('');
const listPages = (pageNumbers) => listLines(pageNumbers.map((page) => buildPage(page)));
const parseLines = async (text, options) =>
  listLines((await parseText(text, 'doe.txt', options)).pages);

describe('an excerpt that resumes in the middle of a page', () => {
  const [before, resumed, after] = [buildPage(2, 1, 12), buildPage(40, 20), buildPage(41)];
  const text = renderTranscript([buildPage(1), before, resumed, after], {
    pagesWithoutNumber: [40],
  });

  test('leaves the resumed lines uncited', async () => {
    expect(await parseLines(text)).toEqual(listLines([buildPage(1), before, after]));
  });

  test('shows them with their line numbers before the next page', async () => {
    const { pages } = await parseText(text);
    expect(pages[2].textBefore).toMatch(/^20 {2}A\. .*hour 20\.\n21 [^]*\n25 .*hour 25\?$/);
  });

  test('reports their count and the pages that they could be on', async () => {
    expect((await parseText(text)).uncitedStretches).toMatchObject([
      { testimonyLineCount: 6, previousPage: 2, nextPage: 41, possiblePages: { min: 2, max: 40 } },
    ]);
  });

  test.each([40, 2])('cites them on the typed page %i', async (page) => {
    const [{ id }] = (await parseText(text)).uncitedStretches;
    expect(await parseLines(text, { typedPageNumbers: { [id]: page } })).toEqual(
      listLines([buildPage(1), before, { ...resumed, page }, after]),
    );
  });

  test.each([1, 41, 2.5])('refuses the typed page %d', async (page) => {
    const [{ id }] = (await parseText(text)).uncitedStretches;
    await expect(parseLines(text, { typedPageNumbers: { [id]: page } })).rejects.toMatchObject({
      reason: 'typedPageNumberInvalid',
    });
  });
});

describe('a page without a number', () => {
  test.each([
    ['between pages that leave several', [1, 2, 7, 20, 21], 7],
    ['after the last number', [1, 2, 3, 4], 4],
    ['before a first number that does not count back to 1', [509, 510, 511], 509],
  ])('is uncited %s', async (_, pageNumbers, unnumberedPage) => {
    const pages = pageNumbers.map((page) => buildPage(page));
    expect(
      await parseLines(renderTranscript(pages, { pagesWithoutNumber: [unnumberedPage] })),
    ).toEqual(listPages(pageNumbers.filter((page) => page !== unnumberedPage)));
  });

  test('is cited after a gap in the line numbers if the next page leaves no other number', async () => {
    const pages = [buildPage(2, 1, 12), buildPage(2, 20), buildPage(3)];
    const text =
      renderTranscript([pages[0]]) + renderLines(pages[1]) + renderTranscript([pages[2]]);
    expect(await parseLines(text)).toEqual(listLines(pages));
  });

  test.each([
    ['a mark of omission', `0002\n${renderLines(buildPage(2, 1, 12))}  * * *\n`, 13],
    ['the number of the page that was cut', `0002\n${renderLines(buildPage(2))}0003\n`, 20],
  ])('is uncited after %s', async (_, textBefore, firstLine) => {
    const text =
      textBefore + renderLines(buildPage(40, firstLine)) + renderTranscript([buildPage(41)]);
    expect((await parseText(text)).uncitedStretches).toMatchObject([
      { testimonyLineCount: 26 - firstLine, previousPage: 2, nextPage: 41 },
    ]);
  });

  test('typed numbers of two stretches must rise', async () => {
    const pages = [buildPage(1), buildPage(5, 4, 9), buildPage(8, 2, 6), buildPage(20)];
    const text = renderTranscript(pages, { pagesWithoutNumber: [5, 8] });
    const [first, second] = (await parseText(text)).uncitedStretches;
    await expect(
      parseLines(text, { typedPageNumbers: { [first.id]: 8, [second.id]: 5 } }),
    ).rejects.toMatchObject({ reason: 'typedPageNumberInvalid' });
  });
});

test.each(['45A', '45-A', 'Page 45a', '45.1', '45(a)'])('page %s is not page 46', async (label) => {
  const text = renderWithMargins([44, 45, 46, 47], (page) =>
    (page === 46 ? label : String(page)).padStart(60),
  );
  expect(await parseLines(text)).toEqual(listPages([44, 45, 47]));
});

describe('pages i and ii', () => {
  const cover = renderPleadingPage(['DEPOSITION OF', 'JORDAN DOE'], 25);
  const front = `${'i'.padStart(40)}\n${cover}${'ii'.padStart(40)}\n${renderPleadingPage(['INDEX'], 25)}`;
  const text = front + renderWithMargins([1, 2], (page) => `${page}`.padStart(40));

  test('are uncited', async () => {
    expect(await parseLines(text)).toEqual(listPages([1, 2]));
  });

  test('supply the caption', async () => {
    expect((await parseText(text)).caption.deponent).toBe('Jordan Doe');
  });
});

test("a cover sheet's line 28 is not the page number before page 29", async () => {
  const cover = renderPleadingPage(['DECLARATION OF ANA REYES']);
  const text =
    cover +
    renderWithMargins(
      [29, 30, 31, 32],
      () => '',
      (page) => `${page}`,
    );
  const { pages } = await parseText(text, 'doe.txt', { readingId: 'below-0' });
  expect(pages.map(({ page }) => page)).toEqual([29, 30, 31, 32]);
});

test('a filing with its own page numbers neither shifts nor blocks the transcript', async () => {
  const cover = `0001\n${renderPleadingPage(['NOTICE OF LODGING'])}`;
  const certificate = `0002\n${renderPleadingPage(['CERTIFICATE OF SERVICE'])}`;
  const text = cover + renderTranscript([1, 2, 3].map((page) => buildPage(page))) + certificate;
  expect(await parseLines(text)).toEqual(listPages([1, 2, 3]));
});

test.each([
  ['3-1201', (page) => `3-${page}`],
  ['III - 1201', (page) => `III - ${page}`],
  ['1,201', (page) => page.toLocaleString('en-US')],
  ['1 201', (page) => `1 ${page - 1000}`],
  ['[Page 1201]', (page) => `[Page ${page}]`],
  ['Page 1,201', (page) => `Page ${page.toLocaleString('en-US')}`],
  ['Doe - direct  3-1201', (page) => `Doe - direct      3-${page}`],
])('%s is page 1201', async (_, formatPage) => {
  const text = renderWithMargins(
    [1201, 1202, 1203],
    (page) => `\f${formatPage(page).padStart(60)}`,
  );
  expect(await parseLines(text)).toEqual(listPages([1201, 1202, 1203]));
});

describe.each([
  ['Page 1 of 3', (_, sheet) => `Page ${sheet} of 3`],
  ['Exhibit 4, Page 1', (_, sheet) => `Exhibit 4, Page ${sheet}`],
  ['ACME 000101', (_, sheet) => `ACME 00010${sheet}`],
  ['000101', (_, sheet) => `00010${sheet}`.padStart(60)],
  ['ACME 4411', (_, sheet) => `ACME 441${sheet}`],
  ['JA 51', (_, sheet) => `JA 5${sheet}`.padStart(40)],
  ['A-201', (_, sheet) => `A-20${sheet}`.padStart(40)],
  ['Ex. 4 at 1', (_, sheet) => `Ex. 4 at ${sheet}`],
  ['EXHIBIT A  1', (_, sheet) => `EXHIBIT A      ${sheet}`],
  ['PageID #: 4501', (_, sheet) => `PageID #: 450${sheet}`],
  ['Bates No. 301', (_, sheet) => `Bates No. 30${sheet}`],
  ['Sheet 1', (_, sheet) => `Sheet ${sheet}`],
  ['P.001', (_, sheet) => `03/04/2026 FAX 555-0100   P.00${sheet}`],
  ['CT 301', (_, sheet) => `CT 30${sheet}`.padStart(60)],
])('the stamp %s', (_, formatStamp) => {
  test('is not the page number', async () => {
    const text = renderWithMargins(
      [12, 40, 97],
      (page) => `Doe - direct      ${page}`,
      formatStamp,
    );
    expect(await parseLines(text)).toEqual(listPages([12, 40, 97]));
  });

  test('keeps sheets without page numbers from being counted', async () => {
    await expect(
      parseText(renderWithMargins([12, 13, 14], () => '\f', formatStamp)),
    ).rejects.toMatchObject({ reason: 'onlyStamps' });
  });
});

describe('a file whose only numbers are stamps', () => {
  async function parseWithFirstPage(pageNumbers, firstPage) {
    const text = renderWithMargins(pageNumbers, (page) => `\fA-${page + 300}`);
    const { stretch } = await parseText(text).catch((error) => error);
    return parseLines(text, { typedPageNumbers: { [stretch.id]: firstPage } });
  }

  test('is numbered from the typed page', async () => {
    expect(await parseWithFirstPage([12, 13, 14], 12)).toEqual(listPages([12, 13, 14]));
  });

  test('is not numbered past a jump in the stamps', async () => {
    expect(await parseWithFirstPage([12, 13, 14, 40, 41], 12)).toEqual(listPages([12, 13]));
  });
});

describe.each([
  ['Acme 1', (sheet) => `Acme ${sheet}`.padStart(60)],
  ['Tab No. 1', (sheet) => `Tab No. ${sheet}`.padStart(60)],
  ['doe.txt Page 1', (sheet) => `doe.txt      Page ${sheet}`],
])('%s as the only number', (_, formatStamp) => {
  const text = renderWithMargins([12, 13, 14], (_page, sheet) => `\f${formatStamp(sheet)}`);

  test('is not taken as the page number', async () => {
    await expect(parseText(text)).rejects.toBeInstanceOf(UnknownPagesError);
  });

  test('leaves the pages to be numbered from the typed one', async () => {
    const { stretch } = await parseText(text).catch((error) => error);
    const typedPageNumbers = { [stretch.id]: 12 };
    expect(await parseLines(text, { typedPageNumbers })).toEqual(listPages([12, 13, 14]));
  });
});

describe('a period in a page number', () => {
  const renderWithPeriods = (pageNumbers) =>
    renderWithMargins(pageNumbers, (page) => `\f${page.toLocaleString('de-DE').padStart(60)}`);

  test('is a question: 2.201 is page 2201, or page 201 of volume 2', async () => {
    const { readings } = await parseText(renderWithPeriods([2201, 2202])).catch((error) => error);
    expect(readings.map(({ page }) => page)).toEqual([2201, 201]);
  });

  test('separates the volume in the reading that the user chooses', async () => {
    const text = renderWithPeriods([2201, 2202]);
    const { readings } = await parseText(text).catch((error) => error);
    const { pages } = await parseText(text, 'doe.txt', { readingId: readings[1].id });
    expect(pages.map(({ page }) => page)).toEqual([201, 202]);
  });

  test('separates thousands where the numbers pass 2.000', async () => {
    const pageNumbers = [1999, 2000, 2001];
    expect(await parseLines(renderWithPeriods(pageNumbers))).toEqual(listPages(pageNumbers));
  });
});

describe('a certificate', () => {
  const texts = ["REPORTER'S CERTIFICATE", 'I hereby certify that this is a true record.'];
  const buildCertificate = (page) => ({
    ...buildPage(page),
    lines: buildPage(page).lines.map((line, index) => ({ ...line, text: texts[index] ?? '' })),
  });

  test('does not take the number of a page that was cut there', async () => {
    const pages = [buildPage(11), buildCertificate(12), buildPage(40), buildPage(41)];
    expect(await parseLines(renderTranscript(pages))).toEqual(listPages([11, 40, 41]));
  });

  test('does not take the only number between its neighbors', async () => {
    const pages = [buildPage(11), buildCertificate(12), buildPage(13), buildPage(14)];
    const text = renderTranscript(pages, { pagesWithoutNumber: [12] });
    expect(await parseLines(text)).toEqual(listPages([11, 13, 14]));
  });

  test('at the end of the file does not take the number of a page that was cut there', async () => {
    const pages = [buildPage(11), buildPage(12), buildCertificate(13)];
    expect(await parseLines(renderTranscript(pages))).toEqual(listPages([11, 12]));
  });

  test.each(['(Deposition concluded.)', ''])(
    'keeps the next number after the last line %j',
    async (text) => {
      const pages = [buildPage(11), buildPage(12), buildCertificate(13)];
      pages[1].lines[24].text = text;
      expect(await parseLines(renderTranscript(pages))).toEqual(listLines(pages));
    },
  );

  test('keeps its own number after the testimony', async () => {
    const pages = [buildPage(11), buildPage(12), buildCertificate(210)];
    expect(await parseLines(renderTranscript(pages))).toEqual(listLines(pages));
  });
});

describe('two readings', () => {
  const cutPages = [buildPage(92, 9), buildPage(93), buildPage(94), buildPage(95, 1, 13)];
  const cutText = renderTranscript(cutPages, {
    pageNumberStyle: 'rightAligned',
    pagesWithoutNumber: [92],
  });

  test('a file that is cut at both ends gives one line with each citation', async () => {
    await expect(parseText(cutText)).rejects.toMatchObject({
      sampleText: 'Q. What happened on day 93, hour 1?',
      readings: [
        { page: 93, line: 1 },
        { page: 94, line: 1 },
      ],
    });
  });

  test('a file that is cut after a number at the top of a page is a question', async () => {
    const text = renderWithMargins(
      [7, 8, 9],
      () => '',
      (page) => `\n\n\n${`${page + 1}`.padStart(60)}`,
    );
    await expect(parseText(text)).rejects.toMatchObject({ reason: 'ambiguousReading' });
  });

  test('the sample line is not a short answer, which could stand at both citations', async () => {
    const text = cutText.replace(/Q\. +What happened on day 93, hour 1\?/, 'A. Yes.');
    await expect(parseText(text)).rejects.toMatchObject({
      sampleText: 'Q. What happened on day 93, hour 3?',
    });
  });

  test('the sample line is on a page that has a printed number in both readings', async () => {
    const pages = [buildPage(40), buildPage(41), buildPage(42, 1, 13)];
    const shortPage = `${'8'.padStart(60)}\n${[1, 2, 3].map((line) => ` ${line}  A. No.\n`).join('')}`;
    const text =
      renderLines(buildPage(7, 9)) +
      shortPage +
      renderTranscript(pages, { pageNumberStyle: 'rightAligned', pagesWithoutNumber: [40] });
    await expect(parseText(text)).rejects.toMatchObject({ readings: [{ page: 41 }, { page: 42 }] });
  });

  test('the chosen reading numbers the pages', async () => {
    const { readings } = await parseText(cutText).catch((error) => error);
    expect(await parseLines(cutText, { readingId: readings[0].id })).toEqual(
      listLines(cutPages.slice(1)),
    );
  });

  test.each([
    ['another form', (_, sheet) => String(sheet).padStart(36)],
    ['the same form', (_, sheet) => String(sheet).padStart(70)],
  ])('a second series in %s is a question', async (_, getFooter) => {
    const getHeader = (page) => `\f${String(page).padStart(70)}`;
    const error = await parseText(renderWithMargins([12, 13, 40, 41], getHeader, getFooter)).catch(
      (rejection) => rejection,
    );
    expect(error.readings).toHaveLength(2);
  });

  test('the same number above and below a page is no question', async () => {
    const text = renderWithMargins(
      [7, 8, 9],
      (page) => `Page ${page}`,
      (page) => `${page}`.padStart(36),
    );
    expect(await parseLines(text)).toEqual(listPages([7, 8, 9]));
  });
});

describe('an exhibit index with its own numbers', () => {
  const formatEntry = (exhibit, indent) =>
    `${' '.repeat(indent)}${String(exhibit).padStart(2)}     Letter . . . . . ${exhibit + 10}\n`;
  const listEntries = (count, indent) =>
    Array.from({ length: count }, (_, index) => formatEntry(index + 1, indent));

  test.each([5, 22])(
    'of %i entries between numbered lines leaves the lines as they are',
    async (count) => {
      const entries = listEntries(count, 8);
      const index = renderPleadingPage(['E X H I B I T S'], 25).replace(
        /^ ?(\d+) +\n/gm,
        (row, line) => row + (entries[line - 3] ?? ''),
      );
      const { pages } = await parseText(
        `${renderTranscript([buildPage(1)])}0002\n${index}${renderTranscript([buildPage(3)])}`,
      );
      expect(pages.map(({ page, lines }) => [page, lines.length])).toEqual([
        [1, 25],
        [2, 25],
        [3, 25],
      ]);
    },
  );

  test.each([0, 8])(
    'of 45 entries without line numbers, indented by %i, is uncited',
    async (indent) => {
      const index = `0003\nINDEX OF EXHIBITS\n${listEntries(45, indent).join('')}`;
      const [before, after] = [
        [buildPage(1), buildPage(2)],
        [buildPage(4), buildPage(5)],
      ];
      expect(await parseLines(renderTranscript(before) + index + renderTranscript(after))).toEqual(
        listPages([1, 2, 4, 5]),
      );
    },
  );
});
