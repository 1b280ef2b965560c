import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';

// Hermes decodes text in JavaScript, a byte at a time.
const BYTES_PER_READ = 32 * 1024;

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
