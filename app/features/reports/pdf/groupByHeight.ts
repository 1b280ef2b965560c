/** Splits `items` into runs of at most `maxHeight`. An item taller than that has a run to itself. */
export function groupByHeight<Item>(
  items: readonly Item[],
  maxHeight: number,
  getHeight: (item: Item) => number,
): Item[][] {
  const groups: Item[][] = [];
  let groupHeight = Infinity;
  for (const item of items) {
    const height = getHeight(item);
    if (groupHeight + height > maxHeight) {
      groups.push([]);
      groupHeight = 0;
    }
    groups.at(-1)?.push(item);
    groupHeight += height;
  }
  return groups;
}
