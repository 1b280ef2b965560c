import { delay, sumBy } from 'es-toolkit';
import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import { createYieldPoint, type ProgressOptions, type YieldPoint } from '@/data/core/progress';
import type { Worksheet, WorksheetCell } from '@/data/core/report';
import { t } from '@/i18n';
import { NUMBER_FORMATS } from './cellStyles';
import { completeWorkbook } from './completeWorkbook';

const MAX_WORKSHEET_NAME_LENGTH = 31;
const MILLISECONDS_PER_DAY = 86_400_000;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
// The share of the progress bar that filling the cells takes; serializing takes the rest.
const FILL_FRACTION = 0.3;

// A cell holds 32,767 UTF-16 code units. This leaves room for the continuation mark.
const MAX_PART_LENGTH = 32_000;

function findSplitOffset(text: string): number {
  const lineEndOffset = text.lastIndexOf('\n', MAX_PART_LENGTH - 1) + 1;
  if (lineEndOffset > 0) return lineEndOffset;
  const isWithinSurrogatePair = (text.codePointAt(MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
  return MAX_PART_LENGTH - Number(isWithinSurrogatePair);
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (remainder.length > MAX_PART_LENGTH) {
    const offset = findSplitOffset(remainder);
    parts.push(remainder.slice(0, offset));
    remainder = remainder.slice(offset);
  }
  return [...parts, remainder].map((part, index) =>
    index === 0 ? part : `${t('reports.document.cellContinued')}\n${part}`,
  );
}

function isTooLong(cell: WorksheetCell): cell is string {
  return typeof cell === 'string' && cell.length > MAX_PART_LENGTH;
}

/**
 * Continues text past the cell limit in further rows. They repeat the other cells, so that sorting
 * and filtering keep the rows together.
 */
function splitLongCells(row: WorksheetCell[]): WorksheetCell[][] {
  if (!row.some(isTooLong)) return [row];
  const partsByColumn = row.map((cell) => (isTooLong(cell) ? splitText(cell) : null));
  const rowCount = Math.max(...partsByColumn.map((parts) => parts?.length ?? 1));
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    row.map((cell, columnIndex) => {
      const parts = partsByColumn[columnIndex];
      return parts ? (parts[rowIndex] ?? '') : cell;
    }),
  );
}

interface WorkbookOptions extends ProgressOptions {
  /** Printed at the top of each page of each worksheet. */
  pageHeader?: string | null;
}

/** Writes an XLSX file with a filter row on each worksheet. No string becomes a number or a formula. */
export async function writeWorkbook(
  worksheets: readonly Worksheet[],
  { signal, onProgress, pageHeader = null }: WorkbookOptions = {},
): Promise<Uint8Array> {
  const yieldIfDue = createYieldPoint(signal);
  const totalRowCount = sumBy(worksheets, (worksheet) => worksheet.rows.length);
  const workbook = utils.book_new();
  let filledRowCount = 0;
  for (const worksheet of worksheets) {
    const cells = await createDenseCells(worksheet, yieldIfDue);
    utils.book_append_sheet(
      workbook,
      cells,
      createWorksheetName(worksheet.name, workbook.SheetNames),
    );
    filledRowCount += worksheet.rows.length;
    onProgress?.((FILL_FRACTION * filledRowCount) / Math.max(1, totalRowCount));
  }
  // The next call blocks, so the progress so far is drawn first.
  await delay(0);
  // Numbers and Quick Look on iOS need the shared string table.
  const buffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer;
  await yieldIfDue();
  return completeWorkbook(new Uint8Array(buffer), pageHeader);
}

async function createDenseCells(
  { titleRows, columns, rows }: Worksheet,
  yieldIfDue: YieldPoint,
): Promise<WorkSheet> {
  const cellRows: CellObject[][] = [
    ...titleRows.map((title): CellObject[] => [{ t: 's', v: title, z: NUMBER_FORMATS.title }]),
    columns.map(({ header }) => ({ t: 's', v: header, z: NUMBER_FORMATS.header })),
  ];
  for (const row of rows) {
    for (const part of splitLongCells(row.map(escapeCell))) cellRows.push(part.map(createCell));
    await yieldIfDue();
  }
  const lastCell = { r: cellRows.length - 1, c: columns.length - 1 };
  // An array of rows is SheetJS's dense worksheet.
  return Object.assign(cellRows, {
    '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
    '!autofilter': { ref: utils.encode_range({ r: titleRows.length, c: 0 }, lastCell) },
    '!cols': columns.map(({ width }) => ({ wch: width })),
  });
}

// Spreadsheet programs read `_x0041_` as the character with that code, and SheetJS leaves it as is.
function escapeCell(cell: WorksheetCell): WorksheetCell {
  return typeof cell === 'string' ? cell.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_') : cell;
}

function createCell(cell: WorksheetCell): CellObject {
  if (typeof cell === 'string') return { t: 's', v: cell, z: NUMBER_FORMATS.text };
  // Date.parse reads `YYYY-MM-DD` as UTC, so the serial number is whole in every time zone.
  const serialDate = (Date.parse(cell.date) - SERIAL_DATE_EPOCH) / MILLISECONDS_PER_DAY;
  return { t: 'n', v: serialDate, z: NUMBER_FORMATS.date };
}

/** Excel limits a name's length and characters, and ignores letter case when comparing names. */
function createWorksheetName(requestedName: string, usedNames: readonly string[]): string {
  // SheetJS writes the name unescaped into the filter's range, so quotes and markup go too.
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
