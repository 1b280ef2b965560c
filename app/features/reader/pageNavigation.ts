import { sumBy } from 'es-toolkit';
import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { getLineKey } from './readerRows';

type Numbering = readonly PageNumbering[];

function getPositions(pageNumbering: PageNumbering): LinePosition[] {
  return getLineNumbers(pageNumbering).map((line) => ({ page: pageNumbering.page, line }));
}

export function getPageStart(numbering: Numbering, pageIndex: number): LinePosition {
  const pageNumbering = numbering[pageIndex];
  const [position] = pageNumbering ? getPositions(pageNumbering) : [];
  if (!position)
    throw new Error(`Invalid pageIndex ${pageIndex}: numbering has ${numbering.length} pages`);
  return position;
}

export function countLinesInRange(numbering: Numbering, range: LineRange): number {
  const pages = numbering.slice(
    findPageIndex(numbering, range.start.page),
    findPageIndex(numbering, range.end.page + 1),
  );
  return sumBy(pages, (pageNumbering) => {
    const isBoundary =
      pageNumbering.page === range.start.page || pageNumbering.page === range.end.page;
    return isBoundary
      ? getPositions(pageNumbering).filter((position) => containsPosition(range, position)).length
      : getLineNumbers(pageNumbering).length;
  });
}

/**
 * Returns the selection after a tap on `position`, on every screen that selects lines. The tap
 * moves the nearer end, and a tap on the only selected line clears the selection.
 */
export function extendSelection(
  numbering: Numbering,
  selection: LineRange | null,
  position: LinePosition,
): LineRange | null {
  if (!selection) return createLineRange(position);
  const { start, end } = selection;
  if (compareLinePositions(start, end) === 0 && containsPosition(selection, position)) return null;
  const keepingStart = createLineRange(start, position);
  const keepingEnd = createLineRange(position, end);
  return countLinesInRange(numbering, keepingStart) >= countLinesInRange(numbering, keepingEnd)
    ? keepingStart
    : keepingEnd;
}

/**
 * Returns the key of the row to put at the top so that `position` follows `contextLineCount` lines.
 * A position past the end gives the last line.
 */
export function getTopRowKey(
  numbering: Numbering,
  position: LinePosition,
  contextLineCount = 0,
): number {
  const pageIndex = Math.min(findPageIndex(numbering, position.page), numbering.length - 1);
  const positions = numbering
    .slice(Math.max(0, pageIndex - 1), pageIndex + 2)
    .flatMap(getPositions);
  const foundIndex = positions.findIndex((other) => getLineKey(other) >= getLineKey(position));
  const targetIndex = foundIndex === -1 ? positions.length - 1 : foundIndex;
  const topIndex = Math.max(0, targetIndex - contextLineCount);
  return getLineKey(positions[topIndex] ?? position);
}
