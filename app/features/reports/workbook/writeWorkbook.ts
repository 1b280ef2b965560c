import { escape } from 'es-toolkit';
import JSZip from 'jszip';
import { utils, write, type WorkSheet } from 'xlsx';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { Worksheet } from '@/data/core/report';
import { drainStream } from '@/features/case-package/drainStream';
import { t } from '@/i18n';
import { addCellStyles } from './cellStyles';
import { SharedStrings, writeRows, type XmlBuffer } from './worksheetRows';

const MAX_WORKSHEET_NAME_LENGTH = 31;
// The share of the progress bar that writing the rows takes; zipping takes the rest.
const ROWS_FRACTION = 0.6;
const SHARED_STRINGS_START =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>' +
  '<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">';

interface WorkbookOptions extends ProgressOptions {
  /** Printed at the top of each page of each worksheet. */
  pageHeader?: string | null;
}

/** Returns a SheetJS worksheet with the size, the filter and the column widths, and one empty cell. */
function createEmptyWorksheet({ titleRows, columns }: Worksheet, rowCount: number): WorkSheet {
  const lastCell = { r: rowCount - 1, c: columns.length - 1 };
  // An array of rows is SheetJS's dense worksheet. Without a string, it would omit the string table.
  return Object.assign([[{ t: 's', v: '' }]], {
    '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
    '!autofilter': { ref: utils.encode_range({ r: titleRows.length, c: 0 }, lastCell) },
    '!cols': columns.map(({ width }) => ({ wch: width })),
  });
}

/** Excel limits a name's length and characters, and ignores letter case when comparing names. */
function createWorksheetName(requestedName: string, usedNames: readonly string[]): string {
  // SheetJS writes the name unescaped into the filter's range, so quotes and markup are also removed.
  const safeName =
    requestedName
      .replaceAll("'", '’')
      .replace(/[\s\\/?*[\]:<>&"]+/g, ' ')
      .trim() || t('reports.document.defaultSheetName');
  const usedKeys = new Set(usedNames.map((name) => name.toLowerCase()));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const prefix = safeName.slice(0, MAX_WORKSHEET_NAME_LENGTH - suffix.length);
    const name = prefix.replace(/[\ud800-\udbff]$/, '').trimEnd() + suffix;
    if (!usedKeys.has(name.toLowerCase())) return name;
  }
}

// This version of SheetJS names a filter's range by relative reference, which breaks sorting in Excel.
function makeFilterRangesAbsolute(workbookXml: string): string {
  return workbookXml.replace(/![A-Z]+\d+:[A-Z]+\d+(?=<\/definedName>)/g, (reference) =>
    reference.replace(/[A-Z]+|\d+/g, (part) => `$${part}`),
  );
}

// The schema puts headerFooter before ignoredErrors, which SheetJS writes last.
function insertPageHeader(worksheetXml: string, text: string): string {
  // In a header, `&C` centers, `&B` sets bold, and `&&` is an ampersand.
  const headerCode = `&C&B${text.replaceAll('&', '&&')}`;
  const headerXml = `<headerFooter><oddHeader>${escape(headerCode)}</oddHeader></headerFooter>`;
  return worksheetXml.replace(/<ignoredErrors>|<\/worksheet>/, (tag) => headerXml + tag);
}

function insertRows(worksheetXml: string, rowsXml: XmlBuffer): Uint8Array {
  const [prefix, suffix] = worksheetXml.split(/<sheetData>.*<\/sheetData>/);
  if (suffix === undefined) throw new Error('Expected a sheetData element in worksheetXml');
  return rowsXml.takeBytes(`${prefix}<sheetData>`, `</sheetData>${suffix}`);
}

async function rewritePart(
  archive: JSZip,
  path: string,
  rewrite: (xml: string) => string | Uint8Array,
): Promise<void> {
  const xml = await archive.file(path)?.async('string');
  if (xml === undefined) throw new Error(`Invalid workbook: part ${path} is missing`);
  archive.file(path, rewrite(xml), { createFolders: false });
}

/**
 * Writes an XLSX file with a filter row on each worksheet. No string becomes a number or a formula.
 * SheetJS makes the workbook without cells, because it would write them in one blocking call.
 */
export async function writeWorkbook(
  worksheets: readonly Worksheet[],
  writeChunk: (bytes: Uint8Array) => Promise<void>,
  { signal, onProgress, pageHeader = null }: WorkbookOptions = {},
): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  const workbook = utils.book_new();
  const sharedStrings = new SharedStrings();
  const rowsXmlList: XmlBuffer[] = [];
  for (const worksheet of worksheets) {
    const { xml, rowCount } = await writeRows(worksheet, sharedStrings, yieldIfDue);
    const name = createWorksheetName(worksheet.name, workbook.SheetNames);
    utils.book_append_sheet(workbook, createEmptyWorksheet(worksheet, rowCount), name);
    rowsXmlList.push(xml);
    onProgress?.((ROWS_FRACTION * rowsXmlList.length) / worksheets.length);
  }

  const buffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer;
  await yieldIfDue();
  const archive = await JSZip.loadAsync(buffer);
  await rewritePart(archive, 'xl/styles.xml', addCellStyles);
  await rewritePart(archive, 'xl/workbook.xml', makeFilterRangesAbsolute);
  await rewritePart(archive, 'xl/sharedStrings.xml', () =>
    sharedStrings.xml.takeBytes(SHARED_STRINGS_START, '</sst>'),
  );
  for (const [index, rowsXml] of rowsXmlList.entries()) {
    await rewritePart(archive, `xl/worksheets/sheet${index + 1}.xml`, (xml) =>
      insertRows(pageHeader === null ? xml : insertPageHeader(xml, pageHeader), rowsXml),
    );
    await yieldIfDue();
  }
  // SheetJS leaves the entries' dates invalid.
  archive.forEach((_, entry) => void (entry.date = new Date()));

  await drainStream(archive.generateInternalStream({ type: 'uint8array' }), {
    onChunk: async (bytes, { percent }) => {
      await writeChunk(bytes);
      onProgress?.(ROWS_FRACTION + ((1 - ROWS_FRACTION) * percent) / 100);
      await yieldIfDue();
    },
  });
}
