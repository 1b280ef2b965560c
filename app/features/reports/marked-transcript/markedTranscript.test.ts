import fc from 'fast-check';
import { range } from 'es-toolkit';
import { addDesignation, addIssueCode, buildPages } from '../../../../test/helpers/fixtures';
import { inspectPdf, readPdfPages } from '../../../../test/helpers/reportFiles';
import { createReportCase } from '../../../../test/helpers/reportFixtures';
import { splitUnnumberedText } from './markedTranscript';
import { fitRows } from './panelRows';

async function generateAnnotated(textByPosition, changes = {}) {
  const { printer, generate } = await createReportCase({ pages: buildPages({ textByPosition }) });
  const { uri } = await generate({ type: 'annotated', ...changes });
  return { printer, pages: inspectPdf(uri).slice(1) };
}

test.each([
  [false, 3],
  [true, 1],
])('a crowded page is still one panel (condensed: %s)', async (isCondensed, expectedPageCount) => {
  const rows = range(120).map((index) => `row ${index}`);
  const { pages } = await generateAnnotated({ '2:3': rows.join('\n') }, { isCondensed });
  expect(pages).toHaveLength(expectedPageCount);
  expect(pages.map(({ text }) => text).join()).toContain(rows.join(' '));
});

test('text that looks like HTML or PDF syntax is printed as it is', async () => {
  const text = String.raw`<img src=x> ) Tj ET \( /Font & office`;
  const { pages } = await generateAnnotated({ '1:2': text });
  expect(pages[0].text).toContain(text);
});

test('tabs, hard spaces, soft hyphens and decomposed accents need no web renderer', async () => {
  const { printer, pages } = await generateAnnotated({
    '1:1': 'Jose\u0301\tMr.\u00a0Lee co\u00adop',
  });
  expect(pages[0].text).toContain('José Mr. Lee co-op');
  expect(printer.renderedHtml).toEqual([]);
});

test('text that the fonts lack is embedded on its own page only', async () => {
  const { pages } = await generateAnnotated({
    '1:1': 'Mr. Գևորգ <b> came',
    '2:1': 'Ms. ნინო left',
  });
  const pattern = /M[rs]\..*?(?:came|left)|[\u0530-\u10ff]+/g;
  expect(pages.map(({ text }) => text.replaceAll(' ', '').match(pattern))).toEqual([
    ['Mr.Գևորգ<b>came'],
    ['Ms.ნინოleft'],
    null,
  ]);
});

test('a run that the fonts lack is printed once, with its markup escaped', async () => {
  const { printer } = await generateAnnotated({ '1:1': 'ნ <> ო', '2:1': 'ნ <> ო' });
  expect(printer.renderedHtml.join().match(/ნ.*?ო/g)).toEqual(['ნ &lt;&gt; ო']);
});

test('a legend of many issue codes continues on a second page', async () => {
  const { data, caseId, transcriptId, generate } = await createReportCase();
  const names = range(40).map((index) => `Code${index}z`);
  for (const name of names) {
    await addDesignation(
      data,
      transcriptId,
      (await addIssueCode(data, caseId, { name })).id,
      '3:1',
    );
  }
  const coverPages = readPdfPages((await generate({ type: 'annotated' })).uri).slice(0, 2);
  expect(
    coverPages
      .join()
      .match(/Code\d+z(?= 1 designation)/g)
      .sort(),
  ).toEqual(names.sort());
});

test('fitted rows stay within their area and keep every character', () => {
  const measureText = (text) => 0.6 * text.length;
  const texts = fc.array(fc.stringMatching(/^[a-c \n]{0,400}$/, { size: 'max' }), {
    maxLength: 30,
  });
  fc.assert(
    fc.property(texts, (lineTexts) => {
      const lines = lineTexts.map((text) => ({ text, position: null, kind: 'numbered' }));
      const { rows, fontSize, rowHeight } = fitRows(lines, measureText, 10, {
        width: 200,
        height: 300,
      });
      const joinCharacters = (items) => items.map(({ text }) => text.replace(/\s/g, '')).join('');
      expect(rows.length * rowHeight).toBeLessThanOrEqual(300);
      expect(rows.filter(({ text }) => measureText(text) * fontSize > 200.001)).toEqual([]);
      expect(joinCharacters(rows)).toBe(joinCharacters(lines));
    }),
    { seed: 3, numRuns: 40 },
  );
});

test.each([
  [
    'a certificate heading',
    'Signed.\n\n  REPORTER’S CERTIFICATE\n\nI certify.',
    ['Signed.', '  REPORTER’S CERTIFICATE\n\nI certify.'],
  ],
  ['a line 1', ' 1  Cover\n 2  Court\n\n 1  Index', [' 1  Cover\n 2  Court', ' 1  Index']],
])('unnumbered text starts a sheet at %s', (_, text, expectedSheets) => {
  expect(splitUnnumberedText(text)).toEqual(expectedSheets);
});
