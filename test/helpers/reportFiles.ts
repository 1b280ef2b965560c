import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { read, utils } from 'xlsx';

// Each reader takes a file URI or the file's bytes.
function readBytes(source) {
  return typeof source === 'string' ? readFileSync(fileURLToPath(source)) : Buffer.from(source);
}

/** Returns each page's `width`, `height`, `text`, `highlights` (text on yellow) and `textRight`. */
export function inspectPdf(source) {
  const output = execFileSync(process.execPath, [path.join(__dirname, 'inspectPdf.mjs')], {
    input: readBytes(source),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}

/** Returns the text of each page, with its whitespace collapsed. */
export function readPdfPages(source) {
  return inspectPdf(source).map((page) => page.text);
}

/** Returns the SheetJS workbook, with number formats and column widths. */
export function readWorkbook(source) {
  return read(readBytes(source), { type: 'buffer', cellNF: true, cellStyles: true });
}

/** Returns the rows of a sheet as a spreadsheet program displays them. */
export function readWorksheetRows(source, worksheetIndex = 0) {
  const { Sheets, SheetNames } = readWorkbook(source);
  return utils.sheet_to_json(Sheets[SheetNames[worksheetIndex]], {
    header: 1,
    raw: false,
    defval: '',
  });
}

export function readText(source) {
  return readBytes(source).toString('utf8');
}
