import { hasOverlap, type LineRange } from './lineRange';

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
