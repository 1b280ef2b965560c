import { buildPages } from '../../../../test/helpers/fixtures';
import { listLines, parseText, renderTranscript } from '../../../../test/helpers/parserLayouts';
import { recoverLegends } from './recoverLegends';

const EYES_ONLY = "HIGHLY CONFIDENTIAL - ATTORNEYS' EYES ONLY";
const PAGES = buildPages({ pageCount: 6 });
const COVER = 'SUPERIOR COURT\nSmith v. Acme     )   CONFIDENTIAL\nDEPOSITION OF JORDAN DOE\n\n';

const renderPages = (textByPosition = {}, layout = {}) =>
  renderTranscript(buildPages({ pageCount: 6, textByPosition }), layout);
const getMarkedPages = (pages) => pages.filter(({ legend }) => legend).map(({ page }) => page);
const removeLegends = (pages) => pages.map(({ legend: _, ...page }) => page);
const TEXT_WITH_FORM_FEEDS = renderPages({}, { hasFormFeeds: true });

describe.each([
  [
    'a header after a form feed',
    TEXT_WITH_FORM_FEEDS.replace(/\f(?=000[345])/g, `\f${EYES_ONLY}\n`),
    [3, 4, 5],
  ],
  [
    'a footer before a form feed',
    TEXT_WITH_FORM_FEEDS.replace('\f0004', 'Confidential\n\f0004'),
    [3],
  ],
  [
    'a header below the page number',
    renderPages().replace('0003\n', '0003\nDOE - CONFIDENTIAL\n'),
    [3],
  ],
  ['a legend between two pages', renderPages().replace('0003\n', 'CONFIDENTIAL\n0003\n'), [2, 3]],
  ['a legend on line 1', renderPages({ '4:1': `*** ${EYES_ONLY} ***` }), [4]],
  ['a legend on the cover alone', COVER + renderPages(), [1, 2, 3, 4, 5, 6]],
  [
    'BEGIN and END',
    renderPages({ '2:9': 'BEGIN CONFIDENTIAL PORTION', '4:3': 'END CONFIDENTIAL PORTION' }),
    [2, 3, 4],
  ],
  ['BEGIN without END', renderPages({ '5:9': '(Confidential portion begins.)' }), [5, 6]],
  ['END without BEGIN', renderPages({ '2:9': '(End of confidential portion.)' }), [1, 2]],
  [
    'notes that wrap',
    renderPages({
      '3:8': '(Whereupon, the following testimony was',
      '3:9': 'designated Confidential.)',
      '4:2': '(Non-confidential testimony resumes.)',
    }),
    [3, 4],
  ],
  [
    'a cover that refers to portions',
    COVER.replace('CONFIDENTIAL', 'CONTAINS CONFIDENTIAL PORTIONS') +
      renderPages({ '4:1': 'CONFIDENTIAL' }),
    [1, 4],
  ],
  [
    'testimony about confidentiality',
    renderPages({
      '2:1': 'Q.  Is it stamped CONFIDENTIAL?',
      '2:2': 'CONFIDENTIAL.',
      '2:3': "MR. REYES:  It is Attorneys' Eyes Only",
      '2:4': 'confidential',
      '2:5': '(Exhibit 4, Confidential, begins at tab 2.)',
    }),
    [],
  ],
  ['a NON-CONFIDENTIAL header', renderPages().replaceAll('\n000', '\nNON-CONFIDENTIAL\n000'), []],
])('%s', (_, text, expectedPages) => {
  test(`marks pages [${expectedPages}]`, async () => {
    expect(getMarkedPages((await parseText(text)).pages)).toEqual(expectedPages);
  });

  test('is recovered for stored pages', async () => {
    const { pages } = await parseText(text);
    expect(await recoverLegends(removeLegends(pages), Buffer.from(text))).toEqual(pages);
  });
});

test('a legend on one page is no part of the line above it', async () => {
  const { pages } = await parseText(renderPages().replace('0003\n', 'CONFIDENTIAL\n0003\n'));
  expect(listLines(pages)).toEqual(listLines(PAGES));
});

test('a page keeps the words and the level of its highest legend', async () => {
  const { pages } = await parseText(COVER + renderPages({ '4:1': EYES_ONLY }));
  expect([pages[2].legend, pages[3].legend]).toEqual([
    { text: 'CONFIDENTIAL', level: 'confidential' },
    { text: EYES_ONLY, level: 'attorneysEyesOnly' },
  ]);
});

test('uncited lines after a marked page mark the page that shows them', async () => {
  const [first, second, third, fourth] = [2, 3, 40, 41].map(
    (firstPage) => buildPages({ pageCount: 1, firstPage })[0],
  );
  second.lines.length = 12;
  third.lines.splice(0, 19);
  const text = renderTranscript([first, second, third, fourth], { pagesWithoutNumber: [40] });
  const { pages } = await parseText(text.replace('0003\n', '0003\nCONFIDENTIAL\n'));
  expect(getMarkedPages(pages)).toEqual([3, 41]);
});

test('recovery follows the text of pages that were stored under other numbers', async () => {
  const storedPages = PAGES.map((page) => ({ ...page, page: page.page + 100 }));
  const text = TEXT_WITH_FORM_FEEDS.replace('\f0004', '\fCONFIDENTIAL\n0004');
  expect(getMarkedPages(await recoverLegends(storedPages, Buffer.from(text)))).toEqual([104]);
});

describe('a file whose page numbers restart', () => {
  const text = TEXT_WITH_FORM_FEEDS.replace('\f0004', '\fCONFIDENTIAL\n0002');

  test('is rejected by the parser', async () => {
    await expect(parseText(text)).rejects.toMatchObject({ reason: 'pageNumbersRestart' });
  });

  test('still has its legends recovered', async () => {
    expect(getMarkedPages(await recoverLegends(PAGES, Buffer.from(text)))).toEqual([4]);
  });
});
