import type { ParsedEntry } from './designationList';
import { parseEntries, type ParsedText } from './parseEntries';
import type { RangeColumn } from './tableLayout';

const EMPTY_CELL = /^(?:-*|none\.?|n\/?a)$/i;

function getCell(cells: readonly string[], cellIndex: number | undefined): string {
  const cell = cellIndex === undefined ? '' : (cells[cellIndex] ?? '');
  if (EMPTY_CELL.test(cell)) return '';
  // Spreadsheets write whole numbers as 12.0, and guard text with ' or ="…".
  return cell.replace(/^(?:'|=")(.*?)"?$/, '$1').replace(/^(\d+)[.,]0+$/, '$1');
}

/** Returns null for a cell that holds something other than one page number. */
function getPageCell(cells: readonly string[], cellIndex: number | undefined): string | null {
  const cell = getCell(cells, cellIndex).replace(/^(\d{1,3})[,. '](\d{3})$/, '$1$2');
  return /^\d*$/.test(cell) ? cell : null;
}

/** Returns the range in the usual notation, or null if a part of it is missing. */
function composeRangeText(
  cells: readonly string[],
  { cellIndexBySlot: slots }: RangeColumn,
): string | null {
  if (slots.startPage === undefined && slots.startLine === undefined) {
    const [start, end] = [getCell(cells, slots.start), getCell(cells, slots.end ?? slots.endLine)];
    if (start === '' || slots.endPage !== undefined) return null;
    if (end === '') return start;
    return /^\d+$/.test(end) ? `${start}-${end}` : `${start}\t${end}`;
  }
  // Under "Page, From, To" the start and the end are line numbers.
  const startPage = getPageCell(cells, slots.startPage);
  const startLine = getCell(cells, slots.startLine ?? slots.start);
  const endPage = getPageCell(cells, slots.endPage);
  const endLine = getCell(cells, slots.endLine ?? slots.end);
  if (!startPage || endPage === null || !/^\d/.test(startLine)) return null;
  if (endPage !== '' && endLine === '') return null;
  const start = `${startPage}:${startLine}`;
  if (endLine === '') return start;
  return endPage === '' ? `${start}-${endLine}` : `${start}-${endPage}:${endLine}`;
}

/** Reads the cells of a range column in one row. Returns null if they are all empty. */
export function readRangeColumn(cells: readonly string[], column: RangeColumn): ParsedText | null {
  const cellTexts = Object.values(column.cellIndexBySlot).map((index) => getCell(cells, index));
  if (cellTexts.every((text) => text === '')) return null;
  const rangeText = composeRangeText(cells, column);
  const parsedText = rangeText === null ? null : parseEntries(rangeText);
  const entries = [...(parsedText?.entries ?? [])];
  if (parsedText && entries.length > 0) return { label: parsedText.label, entries };

  const text = cellTexts.map((cellText) => cellText || '?').join(' | ');
  const unreadableEntry: ParsedEntry = { problem: 'unreadable', text, suggestions: [] };
  return { label: '', entries: [unreadableEntry] };
}
