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
