import type { ParsedEntry } from './designationList';
import { parseEntries } from './parseEntries';
import type { SectionBuilder } from './SectionBuilder';
import type { RangeColumn } from './tableLayout';
import { splitByWitness } from './witnessLabels';

const EMPTY_CELL = /^(?:-*|none\.?|n\/?a)$/i;

/** Returns the cell's value, which is empty for `-`, `None` and `N/A`. */
export function getCell(cells: readonly string[], cellIndex: number | undefined): string {
  const cell = cellIndex === undefined ? '' : (cells[cellIndex] ?? '');
  // Most cells need none of the replacements below.
  if (!/^[-n'=]|[.,]0+$/i.test(cell)) return cell;
  if (EMPTY_CELL.test(cell)) return '';
  // Spreadsheets write whole numbers as 12.0, and mark text with ' or ="…".
  return cell.replace(/^(?:'|=")(.*?)"?$/, '$1').replace(/^(\d+)[.,]0+$/, '$1');
}

/** Returns null for a cell that holds something other than one page number. */
function getPageCell(cells: readonly string[], cellIndex: number | undefined): string | null {
  const cell = getCell(cells, cellIndex).replace(/^(\d{1,3})[,. '](\d{3})$/, '$1$2');
  return /^\d*$/.test(cell) ? cell : null;
}

/** Returns the range as `page:line-page:line`, or null if a part of it is missing. */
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

/** Cells with equally many lines hold one range on each line. Returns null if the counts differ. */
function composeRangeTexts(cells: readonly string[], column: RangeColumn): string | null {
  const { cellIndexes } = column;
  const lineCounts = cellIndexes.map((index) => getCell(cells, index).split('\n').length);
  const lineCount = Math.max(...lineCounts);
  if (cellIndexes.length === 1 || lineCount === 1) return composeRangeText(cells, column);
  if (lineCounts.some((count) => count !== lineCount)) return null;
  const linesByCell = cells.map((cell) => cell.split('\n'));
  const rangeTexts = Array.from({ length: lineCount }, (_, lineIndex) =>
    composeRangeText(
      linesByCell.map((lines) => lines[lineIndex]?.trim() ?? ''),
      column,
    ),
  );
  return rangeTexts.includes(null) ? null : rangeTexts.join('; ').replaceAll('\t', '-');
}

/** Reads the cells of a range column in one row, with one result for each witness that they name. */
export function readRangeColumn(
  cells: readonly string[],
  column: RangeColumn,
  sections: SectionBuilder,
): { label: string; trailingLabel: string | null; entries: ParsedEntry[] }[] {
  const cellTexts = column.cellIndexes.map((index) => getCell(cells, index));
  if (cellTexts.every((text) => text === '')) return [];
  const parts = splitByWitness(composeRangeTexts(cells, column) ?? '', sections).map(
    ({ text, trailingLabel, maskedText }) => {
      const { label, entries } = parseEntries(text, maskedText);
      return { label, trailingLabel, entries: [...entries] };
    },
  );
  if (parts.some(({ entries }) => entries.length > 0)) return parts;

  const text = cellTexts.map((cellText) => cellText || '?').join(' | ');
  const entries: ParsedEntry[] = [{ problem: 'unreadable', text, suggestions: [] }];
  return [{ label: '', trailingLabel: null, entries }];
}
