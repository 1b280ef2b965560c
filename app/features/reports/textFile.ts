import { chunk } from 'es-toolkit';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';

// Both bound the work between two yields. On Hermes, TextDecoder is implemented in JavaScript.
const BYTES_PER_READ = 32 * 1024;
const LINES_PER_WRITE = 2000;

/** Reads the lines of a TXT report, each of which ends in CRLF. */
export async function readTextLines(
  data: DataContext,
  uri: string,
  signal?: AbortSignal,
): Promise<string[]> {
  const yieldIfDue = createYieldPoint(signal);
  const decoder = new TextDecoder();
  const lines: string[] = [];
  let incompleteLine = '';
  const reader = await data.files.fileSystem.openReader(uri);
  try {
    for (;;) {
      const bytes = await reader.read(BYTES_PER_READ);
      if (bytes.length === 0) return lines;
      const parts = (incompleteLine + decoder.decode(bytes, { stream: true })).split('\r\n');
      incompleteLine = parts.pop() ?? '';
      for (const line of parts) lines.push(line);
      await yieldIfDue();
    }
  } finally {
    await reader.close();
  }
}

/** Ends each line in CRLF, since trial presentation tools and most law offices run on Windows. */
export async function writeTextLines(
  data: DataContext,
  uri: string,
  lines: readonly string[],
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  const encoder = new TextEncoder();
  const batches = chunk(lines, LINES_PER_WRITE);
  await writeFileInChunks(data.files.fileSystem, uri, async (writeChunk) => {
    for (const [batchIndex, batch] of batches.entries()) {
      await writeChunk(encoder.encode(`${batch.join('\r\n')}\r\n`));
      onProgress?.((batchIndex + 1) / batches.length);
      await yieldIfDue();
    }
  });
}
