import { createYieldPoint } from '@/data/core/progress';
import type { FileSystem } from '@/platform/fileSystem';

// A native read blocks the JavaScript thread, for a few milliseconds at this size.
const CHUNK_SIZE = 1024 * 1024;

/**
 * Reads a file of any size into one buffer. `readBytes` passes the whole file through Android's
 * Java heap, and fails from about 100 MB.
 */
export async function readFileInChunks(
  fileSystem: FileSystem,
  uri: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const content = new Uint8Array(await fileSystem.getSize(uri));
  const yieldIfDue = createYieldPoint(signal);
  const reader = await fileSystem.openReader(uri);
  try {
    for (let offset = 0; offset < content.length;) {
      const chunk = await reader.read(CHUNK_SIZE);
      if (chunk.length === 0) {
        throw new Error(`File ended at offset ${offset} of ${content.length} bytes: uri ${uri}`);
      }
      content.set(chunk, offset);
      offset += chunk.length;
      await yieldIfDue();
    }
    return content;
  } finally {
    await reader.close();
  }
}
