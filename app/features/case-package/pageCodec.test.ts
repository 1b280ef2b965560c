import fc from 'fast-check';
import { buildPages, buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { renderTranscript } from '../../../test/helpers/parserLayouts';
import { createYieldPoint } from '@/data/core/progress';
import { createSourceCursor, decodePage, encodePage } from './pageCodec';

const createCursor = (source) => createSourceCursor(Buffer.from(source), createYieldPoint());

async function encodePages(pages, source) {
  const cursor = await createCursor(source);
  return pages.map((page) => encodePage(page, cursor));
}

async function decodeRows(rows, source) {
  const cursor = await createCursor(source);
  return rows.map((row) => decodePage(row, cursor, 'pages'));
}

const listLiteralTexts = (rows) => rows.flatMap((row) => JSON.parse(row).texts);

test('a line that is in the source file has no literal text', async () => {
  const pages = buildPages({ pageCount: 40 });
  const rows = await encodePages(pages, renderTranscript(pages));
  expect(listLiteralTexts(rows).join('')).toBe('');
});

test.each([
  ['an expanded tab', 'Q.\tWhen did you read it?', 'Q.    When did you read it?', 'Q.    '],
  [
    'a row break',
    'Exhibit 7\r\n   marked for the record',
    'Exhibit 7\nmarked for the record',
    'Exhibit 7\n',
  ],
  ['a character outside ASCII', 'I don’t recall the date.', 'I don’t recall the date.', 'I don’'],
])('a line with %s is literal up to that point', async (_, source, text, expectedText) => {
  const rows = await encodePages(buildPagesFromTexts([text]), source);
  expect(listLiteralTexts(rows)).toEqual([expectedText]);
});

test('lines are found after a long text without line numbers', async () => {
  const textBefore = 'A row of the index.\n'.repeat(2000);
  const [page] = buildPagesFromTexts(['Q.  When did you read it?']);
  const source = `${textBefore.replaceAll('\n', '\r\n\r\n     ')} 1  Q.  When did you read it?`;
  expect(listLiteralTexts(await encodePages([{ ...page, textBefore }], source))).toEqual(['']);
});

test('a page that is not in the source file has no spans', async () => {
  const [row] = await encodePages(buildPages({ pageCount: 1 }), 'Another text');
  expect(JSON.parse(row)).not.toHaveProperty('spans');
});

test('any lines are restored exactly, whatever the source file holds', async () => {
  const text = fc
    .array(fc.constantFrom('the witness said', ' ', '  ', '\n', '\t', 'é', '’', '😀', 'Yes.'))
    .map((parts) => parts.join(''));
  const line = fc.record({ text, sourceText: fc.option(text, { freq: 2 }) });
  const encoding = fc.constantFrom('utf8', 'latin1', 'utf16le');
  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { maxLength: 80, size: 'max' }),
      encoding,
      async (lines, name) => {
        const pages = buildPagesFromTexts(lines.map((item) => item.text));
        const source = Buffer.from(
          lines.map((item) => item.sourceText ?? item.text).join('\r\n'),
          name,
        );
        expect(await decodeRows(await encodePages(pages, source), source)).toEqual(pages);
      },
    ),
    { seed: 24, numRuns: 300 },
  );
});

test.each([
  ['ends past the source file', [2, 9]],
  ['moves backwards', [-1, 2]],
  ['has a fractional length', [0, 1.5]],
  ['lacks its length', [0]],
  ['covers a NUL', [3, 3]],
])('a span that %s is refused', async (_, spans) => {
  const row = JSON.stringify({ page: 1, lines: [1], texts: [''], spans });
  await expect(decodeRows([row], 'Yes.\0No.')).rejects.toMatchObject({ reason: 'invalidData' });
});
