import {
  addDesignation,
  addRestriction,
  buildPages,
  parseRange,
} from '../../../test/helpers/fixtures';
import { inspectPdf } from '../../../test/helpers/reportFiles';
import { createReportCase } from '../../../test/helpers/reportFixtures';
import { buildSlide } from './buildSlide';
import { generateReport } from './generateReport';

function createRequest(transcriptId, citation) {
  return { type: 'slide', transcriptId, range: parseRange(citation) };
}

async function printSlide({ data, printer, transcriptId }, citation) {
  return inspectPdf(
    (await generateReport(data, printer, createRequest(transcriptId, citation))).uri,
  );
}

test('a slide is one 16:9 page with the testimony and citation, and no note, code or page number', async () => {
  const textByPosition = {
    '2:1': '    Q.  Did you send',
    '2:2': 'the <notice>?',
    '2:3': '  A.  No.',
  };
  const reportCase = await createReportCase({ volume: 2, pages: buildPages({ textByPosition }) });
  const { data, transcriptId, issueCodeId } = reportCase;
  await addDesignation(data, transcriptId, issueCodeId, '2:1-2:3', { note: 'Private' });

  const pages = await printSlide(reportCase, '2:1-2:3');
  expect(pages).toMatchObject([{ width: 960, height: 540 }]);
  expect(pages[0].text).toMatch(
    /Q\. ?Did you send the <notice>\? A\. ?No\. Doe Dep\. vol\. 2, 2:1–3/,
  );
  expect(pages[0].text).not.toMatch(/Private|Damages|Page 1/);
});

test('two passages share one slide, each with its citation', async () => {
  const { data, printer, transcriptId } = await createReportCase();
  const secondPassage = createRequest(transcriptId, '3:1-3:10');
  const request = { ...createRequest(transcriptId, '1:1-1:2'), secondPassage };

  const pages = await inspectPdf((await generateReport(data, printer, request)).uri);

  expect(pages).toHaveLength(1);
  expect(pages[0].text).toMatch(/day 1, hour 2.*Doe Dep\. 1:1–2.*day 3, hour 10.*Doe Dep\. 3:1–10/);
});

test('a slide joins a word that wraps at its hyphen', async () => {
  const textByPosition = { '2:1': 'Q.  Did you sign the non-', '2:2': 'disclosure agreement?' };
  const { data, transcriptId } = await createReportCase({ pages: buildPages({ textByPosition }) });
  const { content } = await buildSlide(data, createRequest(transcriptId, '2:1-2:2'));
  expect(content.blocks[0].renderHtml()).toContain('the non-disclosure agreement?');
});

test('the longest range that is accepted still fits one page, below a long name', async () => {
  const reportCase = await createReportCase({ deponent: 'Wilhelmina '.repeat(9).trim() });
  const { data, transcriptId } = reportCase;
  const isAccepted = (line) =>
    buildSlide(data, createRequest(transcriptId, `1:1-1:${line}`)).then(Boolean, () => false);
  let lastLine = 25;
  while (!(await isAccepted(lastLine))) lastLine -= 1;

  const pages = await printSlide(reportCase, `1:1-1:${lastLine}`);
  expect(pages).toHaveLength(1);
  expect(pages[0].text).toContain(`hour ${lastLine}`);
});

test('two of the longest passages fit one page, with a long name and a legend', async () => {
  const deponent =
    'Acme Marine Sealing Systems International by Marguerite Whitlock-Featherstonehaugh';
  const { data, printer, transcriptId } = await createReportCase({ deponent, volume: 2 });
  await addRestriction(data, transcriptId, '1:1', 'attorneysEyesOnly');
  const createPairRequest = (line) => {
    const request = createRequest(transcriptId, `1:1-1:${line}`);
    return { ...request, secondPassage: request };
  };
  let lastLine = 25;
  while (!(await buildSlide(data, createPairRequest(lastLine)).catch(() => null))) lastLine -= 1;

  const file = await generateReport(data, printer, createPairRequest(lastLine));

  expect(await inspectPdf(file.uri)).toHaveLength(1);
});

test('a range that is too long is refused with its citation', async () => {
  const { data, transcriptId } = await createReportCase();
  await expect(buildSlide(data, createRequest(transcriptId, '1:1-3:25'))).rejects.toMatchObject({
    userMessage: expect.stringContaining('1:1–3:25 is too long'),
  });
});

test('a range of blank lines gives nothing to report', async () => {
  const pages = buildPages({ textByPosition: { '1:1': '' } });
  const { data, transcriptId } = await createReportCase({ pages });
  expect(await buildSlide(data, createRequest(transcriptId, '1:1'))).toBeNull();
});
