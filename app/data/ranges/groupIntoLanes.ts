import { compareLinePositions, type LineRange } from './lineRange';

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
