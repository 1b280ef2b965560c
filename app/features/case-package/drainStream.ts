import type JSZip from 'jszip';

export type ChunkHandler = (bytes: Uint8Array) => Promise<void>;

interface StreamHandlers {
  onChunk: (bytes: Uint8Array, metadata: JSZip.JSZipMetadata) => Promise<void>;
  /** Translates an error of the stream itself. Errors of `onChunk` pass through unchanged. */
  mapError?: (error: Error) => Error;
}

/**
 * Runs a jszip stream to its end, pausing it while `onChunk` runs. jszip schedules its work with
 * setImmediate, a microtask in React Native, so an unpaused stream blocks touch and rendering.
 */
export async function drainStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  { onChunk, mapError = (error) => error }: StreamHandlers,
): Promise<void> {
  // One step of the stream can emit several chunks after the pause.
  const pendingChunks: [Uint8Array, JSZip.JSZipMetadata][] = [];
  const outcome: { hasEnded?: true; error?: Error } = {};
  let notify = (): void => undefined;
  stream
    .on('data', (bytes, metadata) => {
      pendingChunks.push([bytes, metadata]);
      stream.pause();
      notify();
    })
    .on('error', (error) => {
      outcome.error = error;
      notify();
    })
    .on('end', () => {
      outcome.hasEnded = true;
      notify();
    });

  while (!outcome.hasEnded) {
    await new Promise<void>((resolve) => {
      notify = resolve;
      stream.resume();
    });
    for (const [bytes, metadata] of pendingChunks.splice(0)) await onChunk(bytes, metadata);
    if (outcome.error) throw mapError(outcome.error);
  }
}
