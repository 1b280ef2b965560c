import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { YieldPoint } from '@/data/core/progress';

// A device's decoders are JavaScript, and take up to 20 ms for this many bytes.
const CHUNK_SIZE = 256 * 1024;

/** Passes `bytes` to `decodeChunk` in pieces. `stream` is false for the last, as TextDecoder expects. */
export async function decodeInChunks(
  bytes: Uint8Array,
  decodeChunk: (chunk: Uint8Array, options: { stream: boolean }) => string,
  yieldIfDue: YieldPoint,
): Promise<string> {
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const endOffset = offset + CHUNK_SIZE;
    parts.push(
      decodeChunk(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
    );
    await yieldIfDue();
  }
  return parts.join('');
}

/** Decodes `bytes` as `encoding`, unless a byte-order mark selects another. Invalid bytes become U+FFFD. */
export function decodeLegacyText(
  bytes: Uint8Array,
  encoding: string,
  yieldIfDue: YieldPoint,
): Promise<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  return decodeInChunks(bytes, (chunk, options) => decoder.decode(chunk, options), yieldIfDue);
}
