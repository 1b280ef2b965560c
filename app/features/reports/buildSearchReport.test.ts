import { addMarkup, buildPages } from '../../../test/helpers/fixtures';
import { inspectPdf } from '../../../test/helpers/reportFiles';
import { createReportCase } from '../../../test/helpers/reportFixtures';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { buildSearchReport } from './buildSearchReport';
import { generateReport } from './generateReport';

async function createSearchedCase() {
  const textByPosition = { '1:25': 'Q.  Did Acme send written', '2:1': 'notice in April?' };
  const reportCase = await createReportCase({ pages: buildPages({ textByPosition }) });
  const { data, caseId, transcriptId } = reportCase;
  const query = 'written notice';
  const result = await searchTranscripts(data, [{ id: transcriptId, caseId }], {
    query,
    isWholeWord: true,
    role: null,
  });
  const request = {
    ...result,
    type: 'searchResults',
    format: 'txt',
    caseId,
    query,
    scope: { kind: 'case' },
    optionLabels: ['Whole word'],
  };
  return { ...reportCase, request };
}

test('a hit is quoted with two lines on each side, and without annotations', async () => {
  const { data, transcriptId, request } = await createSearchedCase();
  await addMarkup(data, transcriptId, 'note', '1:25', 'Private');
  const { lines } = (await buildSearchReport(data, request, {})).content;
  expect(lines).toContain('Search:       “written notice” · Whole word');
  expect(lines.slice(-7)).toEqual([
    '1:25–2:1  |  J. Doe · Mar 3, 2026',
    '     1:23  Q.  What happened on day 1, hour 23?',
    '     1:24  A.  Nothing on day 1, hour 24.',
    '     1:25  Q.  Did Acme send [H]written[/H]',
    '      2:1  [H]notice[/H] in April?',
    '      2:2  Q.  What happened on day 2, hour 2?',
    '      2:3  A.  Nothing on day 2, hour 3.',
  ]);
});

test('the PDF highlights the matching words', async () => {
  const { data, printer, request } = await createSearchedCase();
  const file = await generateReport(data, printer, { ...request, format: 'pdf' });
  expect(printer.renderedHtml[0].match(/<mark>.*?<\/mark>/g)).toEqual([
    '<mark>written</mark>',
    '<mark>notice</mark>',
  ]);
  expect(inspectPdf(file.uri)[0].highlights).toHaveLength(2);
});

test('a capped search says that matches are missing', async () => {
  const { data, request } = await createSearchedCase();
  const { content } = await buildSearchReport(data, { ...request, isCapped: true }, {});
  expect(content.lines.join('\n')).toContain('Later matches are not included.');
});

test('the spreadsheet has no columns for annotations, which the report does not read', async () => {
  const { data, request } = await createSearchedCase();
  const { content } = await buildSearchReport(data, { ...request, format: 'xlsx' }, {});
  const headers = content.worksheets[0].columns.map(({ header }) => header);
  expect(headers).toEqual(['Deponent', 'Date', 'Start', 'End', 'Text']);
});
