import type { YieldPoint } from './progress';

// A batch of the largest rows or pages that the parser accepts takes a few milliseconds.
export const ROW_BATCH_SIZE = 512;
export const PAGE_BATCH_SIZE = 4;

/** Calls `visit` for every item. It awaits `yieldIfDue` once per batch, since each await allocates. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  yieldIfDue: YieldPoint,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    const endIndex = Math.min(items.length, startIndex + batchSize);
    for (let index = startIndex; index < endIndex; index += 1) visit(items[index] as Item, index);
    await yieldIfDue();
  }
}
