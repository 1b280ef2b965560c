import {
  compareLinePositions,
  compareLineRanges,
  hasOverlap,
  type LinePosition,
  type LineRange,
} from './lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from './pageNumbering';

/** Returns disjoint ranges in page order that cover the same lines. Adjacent ranges stay apart. */
export function mergeOverlaps(ranges: readonly LineRange[]): LineRange[] {
  const mergedRanges: LineRange[] = [];
  for (const { start, end } of [...ranges].sort(compareLineRanges)) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || compareLinePositions(start, lastRange.end) > 0) {
      mergedRanges.push({ start, end });
    } else if (compareLinePositions(end, lastRange.end) > 0) {
      lastRange.end = end;
    }
  }
  return mergedRanges;
}

export function mergeItemRanges(items: readonly { range: LineRange }[]): LineRange[] {
  return mergeOverlaps(items.map(({ range }) => range));
}

/** Returns the transcript's next (`step` 1) or previous (`step` -1) line, across page gaps. */
function getAdjacentPosition(
  numbering: readonly PageNumbering[],
  position: LinePosition,
  step: 1 | -1,
): LinePosition {
  const pageIndex = findPageIndex(numbering, position.page);
  for (const pageNumbering of [numbering[pageIndex], numbering[pageIndex + step]]) {
    if (!pageNumbering) continue;
    const { page } = pageNumbering;
    const lines = getLineNumbers(pageNumbering).filter(
      (line) => compareLinePositions({ page, line }, position) * step > 0,
    );
    const line = lines.at(step === 1 ? 0 : -1);
    if (line !== undefined) return { page, line };
  }
  throw new Error(`No adjacent line: step ${step}, position ${position.page}:${position.line}`);
}

/** Splits `ranges` into the lines outside and inside `excludedRanges`. Both come from `mergeOverlaps`. */
export function subtractRanges(
  ranges: readonly LineRange[],
  excludedRanges: readonly LineRange[],
  numbering: readonly PageNumbering[],
): { remainingRanges: LineRange[]; removedRanges: LineRange[] } {
  const remainingRanges: LineRange[] = [];
  const removedRanges: LineRange[] = [];
  let excludedIndex = 0;
  for (const range of ranges) {
    let start: LinePosition | null = range.start;
    for (
      let excludedRange = excludedRanges[excludedIndex];
      excludedRange && start;
      excludedRange = excludedRanges[excludedIndex]
    ) {
      if (compareLinePositions(excludedRange.start, range.end) > 0) break;
      if (compareLinePositions(excludedRange.end, start) < 0) {
        excludedIndex += 1;
        continue;
      }
      if (compareLinePositions(start, excludedRange.start) < 0) {
        remainingRanges.push({
          start,
          end: getAdjacentPosition(numbering, excludedRange.start, -1),
        });
        start = excludedRange.start;
      }
      const reachesEnd = compareLinePositions(excludedRange.end, range.end) >= 0;
      removedRanges.push({ start, end: reachesEnd ? range.end : excludedRange.end });
      start = reachesEnd ? null : getAdjacentPosition(numbering, excludedRange.end, 1);
    }
    if (start) remainingRanges.push({ start, end: range.end });
  }
  return { remainingRanges, removedRanges };
}

/**
 * Distributes margin bars over as few lanes as possible: each item takes the first lane that is free
 * along its whole range. `items` must be in order of their start.
 */
export function groupIntoLanes<Item extends { range: LineRange }>(
  items: readonly Item[],
): Item[][] {
  const lanes: Item[][] = [];
  for (const item of items) {
    const freeLane = lanes.find(
      (lane) => compareLinePositions((lane.at(-1) as Item).range.end, item.range.start) < 0,
    );
    if (freeLane) freeLane.push(item);
    else lanes.push([item]);
  }
  return lanes;
}

/** Returns a function that finds the items overlapping a range, without visiting all of them. */
export function createRangeIndex<Item extends { range: LineRange }>(
  items: readonly Item[],
): (range: LineRange) => Item[] {
  const itemsByPage = new Map<number, Item[]>();
  for (const item of items) {
    for (let page = item.range.start.page; page <= item.range.end.page; page += 1) {
      const pageItems = itemsByPage.get(page) ?? [];
      pageItems.push(item);
      itemsByPage.set(page, pageItems);
    }
  }
  return (range) => {
    const overlappingItems = new Set<Item>();
    for (let page = range.start.page; page <= range.end.page; page += 1) {
      for (const item of itemsByPage.get(page) ?? []) {
        if (hasOverlap(item.range, range)) overlappingItems.add(item);
      }
    }
    return [...overlappingItems];
  };
}
