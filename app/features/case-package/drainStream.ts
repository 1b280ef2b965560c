import type JSZip from 'jszip';
import { createYieldPoint } from '@/data/core/progress';

export type ChunkHandler = (bytes: Uint8Array) => Promise<void>;

type ZipStream = JSZip.JSZipStreamHelper<Uint8Array>;

interface StreamHandlers {
  onChunk: (bytes: Uint8Array, metadata: JSZip.JSZipMetadata) => Promise<void>;
  /** Translates an error of the stream itself. Errors of `onChunk` pass through unchanged. */
  mapError?: (error: Error) => Error;
}

/** Lets a stream process 16 KB of input. jszip resumes in one callback and works in the next. */
function runStep(stream: ZipStream): Promise<void> {
  // eslint-disable-next-line no-restricted-globals -- The pause must join jszip's own queue.
  const enqueue = setImmediate;
  return new Promise((resolve) => {
    stream.resume();
    enqueue(() =>
      enqueue(() => {
        stream.pause();
        resolve();
      }),
    );
  });
}

/**
 * Runs a jszip stream to its end in steps. jszip schedules its work with setImmediate, a microtask
 * in React Native, so a running stream blocks touch and rendering. Pausing on each chunk of output
 * is not enough: compression reads over 100 KB between two of them.
 */
export async function drainStream(
  stream: ZipStream,
  { onChunk, mapError = (error) => error }: StreamHandlers,
): Promise<void> {
  const pendingChunks: [Uint8Array, JSZip.JSZipMetadata][] = [];
  const outcome: { hasEnded?: true; error?: Error } = {};
  stream
    .on('data', (bytes, metadata) => pendingChunks.push([bytes, metadata]))
    .on('error', (error) => (outcome.error = error))
    .on('end', () => (outcome.hasEnded = true));

  const yieldIfDue = createYieldPoint();
  while (!outcome.hasEnded && !outcome.error) {
    await runStep(stream);
    for (const [bytes, metadata] of pendingChunks.splice(0)) await onChunk(bytes, metadata);
    await yieldIfDue();
  }
  if (outcome.error) throw mapError(outcome.error);
}
