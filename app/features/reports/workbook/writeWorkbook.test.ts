import { XMLParser } from 'fast-xml-parser';
import JSZip from 'jszip';
import { readWorksheetRows, readWorkbook } from '../../../../test/helpers/reportFiles';
import { writeWorkbook } from './writeWorkbook';

function createSheet(rows, fields = {}) {
  const columns = rows[0].map((_, index) => ({ header: `Column ${index}`, width: 20 + index }));
  return { name: 'Report', titleRows: [], columns, rows, ...fields };
}

async function writeBytes(worksheets) {
  const chunks = [];
  await writeWorkbook(worksheets, async (bytes) => void chunks.push(bytes));
  return Buffer.concat(chunks);
}

async function writeAndReadSheet(worksheet) {
  return readWorkbook(await writeBytes([worksheet])).Sheets.Report;
}

test.each(['5:3', '=SUM(A1)', '+1', '007', '3/4', '<b>&amp;</b>', '山田 é', '  indented'])(
  'the string %j stays text',
  async (text) => {
    const { A2: cell } = await writeAndReadSheet(createSheet([[text]]));
    expect(cell).toMatchObject({ t: 's', v: text, z: '@' });
    expect(cell.f).toBeUndefined();
  },
);

test('text that looks like a character escape is itself escaped', async () => {
  const archive = await JSZip.loadAsync(await writeBytes([createSheet([['a_x0041_b']])]));
  expect(await archive.file('xl/sharedStrings.xml').async('string')).toContain('a_x005F_x0041_b');
});

test('control characters and line breaks survive', async () => {
  const text = 'one\u0001two\nthree\r';
  expect((await writeAndReadSheet(createSheet([[text]]))).A2.v).toBe(text);
});

test('rows that span several batches keep their order and their repeated values', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [`${index} é😀`, `code ${index % 3}`]);
  expect(readWorksheetRows(await writeBytes([createSheet(rows)])).slice(1)).toEqual(rows);
});

test('a date is a whole serial number with a date format', async () => {
  const { A2: cell } = await writeAndReadSheet(createSheet([[{ date: '2026-03-03' }]]));
  expect(cell).toMatchObject({ t: 'n', v: 46084, w: 'Mar 3, 2026' });
});

test('the filter starts at the header row, and columns have their widths', async () => {
  const worksheet = await writeAndReadSheet(
    createSheet([['a', 'b']], { titleRows: ['Case', 'Witness'] }),
  );
  expect(worksheet['!autofilter']).toEqual({ ref: 'A3:B4' });
  expect(worksheet['!cols'].map(({ wch }) => Math.round(wch))).toEqual([20, 21]);
});

test('the name of the filter range is an absolute reference', async () => {
  const { Workbook } = readWorkbook(await writeBytes([createSheet([['a', 'b']])]));
  expect(Workbook.Names).toMatchObject([{ Ref: "'Report'!$A$1:$B$2" }]);
});

test('the header is bold and cells wrap', async () => {
  const bytes = await writeBytes([createSheet([['text']])]);
  const archive = await JSZip.loadAsync(bytes);
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const parsePart = async (path) => parser.parse(await archive.file(path).async('string'), true);
  const { styleSheet } = await parsePart('xl/styles.xml');
  const { worksheet } = await parsePart('xl/worksheets/sheet1.xml');
  const [headerStyle, cellStyle] = worksheet.sheetData.row.map(
    ({ c }) => styleSheet.cellXfs.xf[c.s],
  );
  expect(styleSheet.fonts.font[headerStyle.fontId]).toHaveProperty('b');
  expect(styleSheet.fonts.font[cellStyle.fontId]).not.toHaveProperty('b');
  expect(cellStyle.alignment).toMatchObject({ wrapText: '1', vertical: 'top' });
});

test.each([
  ['lines', Array.from({ length: 3000 }, (_, index) => `${index} of the testimony`).join('\n')],
  ['surrogate pairs', `x${'😀'.repeat(20_000)}`],
])('%s past the cell limit continue in further rows', async (_, text) => {
  const [, ...rows] = readWorksheetRows(await writeBytes([createSheet([['5:3', text]])]));
  expect(rows.length).toBeGreaterThan(1);
  expect(rows.every(([citation]) => citation === '5:3')).toBe(true);
  expect(rows.map(([, part]) => part.replace('[continued]\n', '')).join('')).toBe(text);
});

test('worksheet names become valid and unique', async () => {
  const names = ['A/B [2026]', 'a b 2026', "O'Neil", 'x'.repeat(40), 'x'.repeat(41), '?'];
  const bytes = await writeBytes(names.map((name) => createSheet([['text']], { name })));
  expect(readWorkbook(bytes).SheetNames).toEqual([
    'A B 2026',
    'a b 2026 (2)',
    'O’Neil',
    'x'.repeat(31),
    `${'x'.repeat(27)} (2)`,
    'Sheet',
  ]);
});
