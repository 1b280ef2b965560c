import { throwIfCancelled } from './errors';

/** Options of every long operation. */
export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type YieldPoint = () => Promise<void>;

// Short enough that a tap gets a prompt response, and long enough that timers add little overhead.
const TIME_SLICE_MS = 25;

/**
 * Returns a function for a long loop to await between steps. It throws on cancellation, and yields
 * to touch handling and rendering once a time slice is used up. It uses setTimeout because
 * setImmediate is a microtask in React Native.
 */
export function createYieldPoint(signal?: AbortSignal): YieldPoint {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    throwIfCancelled(signal);
  };
}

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
