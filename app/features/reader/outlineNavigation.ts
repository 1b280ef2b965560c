import { sumBy } from 'es-toolkit';
import { containsPosition, type LinePosition, type LineRange } from '../../data/core/lineRange';
import { findPageIndex, getLineNumbers, type PageOutline } from '../../data/core/outline';
import { getLineKey, getPageHeaderKey } from './readerRows';

type Outline = readonly PageOutline[];

function getPositions(pageOutline: PageOutline): LinePosition[] {
  return getLineNumbers(pageOutline).map((line) => ({ page: pageOutline.page, line }));
}

export function getPageStart(outline: Outline, pageIndex: number): LinePosition {
  const pageOutline = outline[pageIndex];
  const [position] = pageOutline ? getPositions(pageOutline) : [];
  if (!position)
    throw new Error(`Invalid pageIndex ${pageIndex}: outline has ${outline.length} pages`);
  return position;
}

export function countLinesInRange(outline: Outline, range: LineRange): number {
  const pages = outline.slice(
    findPageIndex(outline, range.start.page),
    findPageIndex(outline, range.end.page + 1),
  );
  return sumBy(pages, (pageOutline) => {
    const isBoundary = pageOutline.page === range.start.page || pageOutline.page === range.end.page;
    return isBoundary
      ? getPositions(pageOutline).filter((position) => containsPosition(range, position)).length
      : getLineNumbers(pageOutline).length;
  });
}

/**
 * Returns the key of the row to put at the top so that `position` follows `contextLineCount` lines.
 * The first line of a page comes with its header. A position past the end gives the last line.
 */
export function getTopRowKey(
  outline: Outline,
  position: LinePosition,
  contextLineCount = 0,
): number {
  const pageIndex = Math.min(findPageIndex(outline, position.page), outline.length - 1);
  const positions = outline.slice(Math.max(0, pageIndex - 1), pageIndex + 2).flatMap(getPositions);
  const foundIndex = positions.findIndex((other) => getLineKey(other) >= getLineKey(position));
  const targetIndex = foundIndex === -1 ? positions.length - 1 : foundIndex;
  const topIndex = Math.max(0, targetIndex - contextLineCount);
  const topPosition = positions[topIndex] ?? position;
  const isFirstOnPage = positions[topIndex - 1]?.page !== topPosition.page;
  return isFirstOnPage ? getPageHeaderKey(topPosition.page) : getLineKey(topPosition);
}
