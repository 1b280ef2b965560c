import type { OutlineItem } from '@/data/core/outline';

/** The last two parameters of moveItems. */
export interface Move {
  itemIds: string[];
  nextItemId: string | null;
}

type Items = readonly Pick<OutlineItem, 'id' | 'kind'>[];

/** Moves the row at `index` to the gap before `gapIndex`. Returns null if nothing would change. */
export function planRowMove(items: Items, index: number, gapIndex: number): Move | null {
  const item = items[index];
  if (!item || gapIndex < 0 || gapIndex > items.length) return null;
  if (gapIndex === index || gapIndex === index + 1) return null;
  return { itemIds: [item.id], nextItemId: items[gapIndex]?.id ?? null };
}

/** Moves the item at `index` so that it gets `number`, which counts items from 1. */
export function planNumberMove(items: Items, index: number, number: number): Move | null {
  const target = items.filter(({ kind }) => kind === 'item')[number - 1];
  const targetIndex = target ? items.indexOf(target) : index;
  return planRowMove(items, index, targetIndex > index ? targetIndex + 1 : targetIndex);
}

/** Swaps the heading at `index` and its items with the previous or the next section. */
export function planSectionMove(items: Items, index: number, direction: -1 | 1): Move | null {
  const boundaries = items.flatMap(({ kind }, rowIndex) => (kind === 'heading' ? rowIndex : []));
  boundaries.push(items.length);
  const sectionIndex = boundaries.indexOf(index);
  const gapIndex = boundaries[direction < 0 ? sectionIndex - 1 : sectionIndex + 2];
  if (gapIndex === undefined) return null;
  return {
    itemIds: items.slice(index, boundaries[sectionIndex + 1]).map(({ id }) => id),
    nextItemId: items[gapIndex]?.id ?? null,
  };
}
