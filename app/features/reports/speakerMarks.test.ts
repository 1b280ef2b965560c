import { addDesignation, buildPages } from '../../../test/helpers/fixtures';
import { createReportCase } from '../../../test/helpers/reportFixtures';
import { PageCanvas } from './pdf/PageCanvas';

const PAGES = buildPages({
  textByPosition: { '1:2': 'A.  The form says', '1:3': 'WITNESS STATEMENT:  The valve was open.' },
});

afterEach(() => jest.restoreAllMocks());

test('a listing does not set a quoted label in bold', async () => {
  const { data, transcriptId, issueCodeId, printer, generate } = await createReportCase({
    pages: PAGES,
  });
  await addDesignation(data, transcriptId, issueCodeId, '1:2-1:3');
  await generate({ type: 'detailed', format: 'pdf' });
  expect(printer.renderedHtml.join().match(/<b>(?:A\.|WITNESS).*?<\/b>/g)).toEqual(['<b>A.</b>']);
});

test('an annotated transcript does not set a quoted label in bold', async () => {
  const drawText = jest.spyOn(PageCanvas.prototype, 'drawText');
  await (await createReportCase({ pages: PAGES })).generate({ type: 'annotated' });
  const texts = drawText.mock.calls.map(([text]) => text);
  expect(texts).toEqual(expect.arrayContaining(['A.', 'WITNESS STATEMENT:  The valve was open.']));
});
