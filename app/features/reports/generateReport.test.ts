import { range } from 'es-toolkit';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  buildPages,
  parseRange,
} from '../../../test/helpers/fixtures';
import { inspectPdf } from '../../../test/helpers/reportFiles';
import { createReportCase } from '../../../test/helpers/reportFixtures';
import { listTemporaryFiles } from '../../../test/helpers/testData';
import { CancellationError } from '@/data/core/errors';
import { updateTranscript } from '@/data/repositories/transcriptRepository';
import { createDesignations } from '@/features/annotations/designationActions';
import { PageCanvas } from './pdf/PageCanvas';

const listWords = (prefix, count) => range(count).map((index) => `${prefix}${index}z`);

test('a long listing is printed in batches, with the case name and number on every page', async () => {
  const { data, printer, transcriptId, issueCodeId, generate } = await createReportCase({
    caseName: 'Müller v. Иванов <A/B>',
    pages: buildPages({ pageCount: 240 }),
  });
  for (const page of range(1, 241)) {
    await addDesignation(data, transcriptId, issueCodeId, `${page}:1-${page}:25`);
  }
  const pages = inspectPdf((await generate({ type: 'detailed', format: 'pdf' })).uri);
  expect(printer.renderedHtml.length).toBeGreaterThan(1);
  pages.forEach(({ text }, index) =>
    expect(text).toMatch(new RegExp(`Иванов <A/B> ?Page ${index + 1} of ${pages.length}$`)),
  );
});

test('an annotated transcript is drawn without the web renderer, one PDF page for each transcript page', async () => {
  const caseName = 'Müller v. Иванов <A/B>';
  const { printer, generate } = await createReportCase({
    caseName,
    pages: buildPages({ pageCount: 103, firstPage: 509 }),
  });
  const file = await generate({ type: 'annotated' });

  const pages = inspectPdf(file.uri);
  expect(printer.renderedHtml).toEqual([]);
  expect([file.pageCount, pages.length]).toEqual([104, 104]);
  pages.forEach(({ text, width, height }, index) => {
    expect([width, height]).toEqual([612, 792]);
    expect(text).toMatch(new RegExp(`${caseName} ?Page ${index + 1} of 104$`));
    if (index > 0) expect(text).toContain(`Transcript page ${508 + index}`);
  });
});

test('the progress of an annotated transcript increases to 1', async () => {
  const { generate } = await createReportCase();
  const fractions = [];
  await generate({ type: 'annotated' }, { onProgress: (value) => fractions.push(value) });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('a citation is on the same page as its first lines', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase({
    pages: buildPages({ pageCount: 40 }),
  });
  const citations = range(1, 41).map((page) => `${page}:1–${page}:${3 + ((page * 7) % 23)}`);
  await createDesignations(
    data,
    citations.map((citation) => ({ transcriptId, issueCodeId, range: parseRange(citation) })),
  );
  const pages = inspectPdf((await generate({ type: 'detailed', format: 'pdf' })).uri);
  expect(pages.length).toBeGreaterThan(10);
  citations.forEach((citation, index) => {
    const page = pages.find(({ text }) => new RegExp(`\\b${citation}\\b`).test(text));
    expect(page.text).toContain(`day ${index + 1}, hour 3`);
  });
});

test.each([
  ['Detailed report', { type: 'detailed' }],
  ['full-size transcript', { type: 'annotated' }],
  ['condensed transcript', { type: 'annotated', isCondensed: true }],
])('a %s loses no text to long lines, tall pages or long notes', async (_, changes) => {
  const [lineWords, rowWords, noteWords] = ['line', 'row', 'note'].map((name) =>
    listWords(name, 700),
  );
  const pages = buildPages({
    textByPosition: { '1:2': lineWords.join(' '), '2:3': rowWords.slice(0, 90).join('\n') },
  });
  pages[2].lines.push(
    ...range(26, 31).map((line) => ({ line, text: `last${line}z`, timestamp: null })),
  );
  const { data, transcriptId, issueCodeId, generate } = await createReportCase({ pages });
  await addDesignation(data, transcriptId, issueCodeId, '1:1-3:30', { note: noteWords.join(' ') });
  for (const line of range(1, 26)) {
    await addMarkup(data, transcriptId, 'note', `3:${line}`, `mark${line}z ${'W'.repeat(90)}`);
  }

  const pdfPages = inspectPdf((await generate({ format: 'pdf', ...changes })).uri);
  const printedWords = new Set(pdfPages.flatMap(({ text }) => text.match(/[a-z]+\d+z/g) ?? []));
  const expectedWords = [
    ...lineWords,
    ...rowWords.slice(0, 90),
    ...noteWords,
    ...range(26, 31).map((line) => `last${line}z`),
    ...range(1, 26).map((line) => `mark${line}z`),
  ];
  expect(expectedWords.filter((word) => !printedWords.has(word))).toEqual([]);
  expect(Math.max(...pdfPages.map((page) => page.textRight))).toBeLessThan(612 - 36);
});

test('a condensed transcript has four pages on each PDF page, and names a bar on each of its pages', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase({
    pages: buildPages({ pageCount: 5 }),
  });
  await addDesignation(data, transcriptId, issueCodeId, '4:20-5:2');
  const [cover, ...pdfPages] = inspectPdf(
    (await generate({ type: 'annotated', isCondensed: true })).uri,
  );
  expect(cover.text).toMatch(/Legend ?Damages 1 designation/);
  expect(pdfPages.map(({ text }) => text.match(/(?<=Transcript page )\d/g))).toEqual([
    ['1', '2', '3', '4'],
    ['5'],
  ]);
  expect(pdfPages[1].text).toContain('Damages 4:20–5:2 (continued)');
});

test.each(['summary', 'detailed'])('a %s PDF escapes what users wrote', async (type) => {
  const markup = '<img src=x>';
  const { data, caseId, transcriptId, build } = await createReportCase({
    caseName: markup,
    deponent: markup,
    pages: buildPages({ textByPosition: { '1:1': `Q.  ${markup}` } }),
  });
  const issueCode = await addIssueCode(data, caseId, { name: markup });
  await addDesignation(data, transcriptId, issueCode.id, '1:1', { note: markup });
  const { content } = await build({ type, format: 'pdf', issueCodeIds: [issueCode.id] });
  const html = content.blocks.map((block) => block.renderHtml()).join('');
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('an annotated transcript past the page limit is refused before printing', async () => {
  const { data, printer, transcriptId, generate } = await createReportCase();
  await data.database.write((transaction) =>
    updateTranscript(transaction, transcriptId, { pageCount: 10_001 }),
  );
  await expect(generate({ type: 'annotated' })).rejects.toMatchObject({
    userMessage: expect.stringContaining('more than 10,000 pages'),
  });
  expect(printer.renderedHtml).toEqual([]);
});

test('cancelling does not wait for a renderer that never responds', async () => {
  // The bundled fonts lack Hebrew, so the case name goes to the renderer.
  const { data, printer, generate } = await createReportCase({ caseName: 'כהן v. Acme' });
  const controller = new AbortController();
  printer.printToFile = () => new Promise(() => setTimeout(() => controller.abort()));
  await expect(generate({ type: 'annotated' }, { signal: controller.signal })).rejects.toThrow(
    CancellationError,
  );
  expect(listTemporaryFiles(data)).toEqual([]);
});

test.each(['txt', 'xlsx'])(
  'cancelling while a %s file is written leaves no file',
  async (format) => {
    const { data, transcriptId, issueCodeId, generate } = await createReportCase();
    await addDesignation(data, transcriptId, issueCodeId, '1:1');
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.2 && controller.abort();
    await expect(generate({ format }, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancellationError,
    );
    expect(listTemporaryFiles(data)).toEqual([]);
  },
);

test('a write that fails halfway leaves no file', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase();
  await addDesignation(data, transcriptId, issueCodeId, '1:1');
  const { fileSystem } = data.files;
  const { writeBytes } = fileSystem;
  fileSystem.writeBytes = async (uri, bytes) => {
    await writeBytes(uri, bytes.subarray(0, 10));
    throw new Error('ENOSPC');
  };
  await expect(generate({ type: 'annotated' })).rejects.toThrow('ENOSPC');
  expect(listTemporaryFiles(data)).toEqual([]);
});

test('a spreadsheet whose stream fails leaves no file', async () => {
  const { data, transcriptId, issueCodeId, generate } = await createReportCase();
  await addDesignation(data, transcriptId, issueCodeId, '1:1');
  const { openWriter } = data.files.fileSystem;
  data.files.fileSystem.openWriter = async (uri) => ({
    ...(await openWriter(uri)),
    write: () => Promise.reject(new Error('ENOSPC')),
  });
  await expect(generate({ format: 'xlsx' })).rejects.toThrow('ENOSPC');
  expect(listTemporaryFiles(data)).toEqual([]);
});

describe('a speaker label that the witness quotes', () => {
  const pages = buildPages({
    textByPosition: {
      '1:2': 'A.  The form says',
      '1:3': 'WITNESS STATEMENT:  The valve was open.',
    },
  });

  afterEach(() => jest.restoreAllMocks());

  test('is not bold in a listing', async () => {
    const { data, transcriptId, issueCodeId, printer, generate } = await createReportCase({
      pages,
    });
    await addDesignation(data, transcriptId, issueCodeId, '1:2-1:3');
    await generate({ type: 'detailed', format: 'pdf' });
    expect(printer.renderedHtml.join().match(/<b>(?:A\.|WITNESS).*?<\/b>/g)).toEqual(['<b>A.</b>']);
  });

  test('is not bold in an annotated transcript', async () => {
    const drawText = jest.spyOn(PageCanvas.prototype, 'drawText');
    await (await createReportCase({ pages })).generate({ type: 'annotated' });
    const texts = drawText.mock.calls.map(([text]) => text);
    expect(texts).toEqual(
      expect.arrayContaining(['A.', 'WITNESS STATEMENT:  The valve was open.']),
    );
  });
});
