import type { WorksheetCell } from '@/data/core/report';
import { t } from '@/i18n';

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
export function splitLongCells(row: WorksheetCell[]): WorksheetCell[][] {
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
