import { buf as updateCrc32 } from 'crc-32';
import { z } from 'zod';
import { createYieldPoint } from '@/data/core/progress';

// jszip keeps an entry's size and CRC private, and verifies CRCs only for a whole archive without
// yielding. A package therefore lists its own, in a separate file so that case.json is covered too.

export const CHECKSUMS_FILE_NAME = 'checksums.json';

export const checksumSchema = z.object({
  name: z.string(),
  size: z.int().nonnegative(),
  crc32: z.uint32(),
});

export type Checksum = z.infer<typeof checksumSchema>;

// Without a JIT, the CRC of this many bytes takes about 5 ms.
const CHUNK_SIZE = 128 * 1024;

export function createEmptyChecksum(name: string): Checksum {
  return { name, size: 0, crc32: 0 };
}

export function extendChecksum({ name, size, crc32 }: Checksum, bytes: Uint8Array): Checksum {
  return { name, size: size + bytes.length, crc32: updateCrc32(bytes, crc32 | 0) >>> 0 };
}

export async function computeChecksum(
  name: string,
  content: Uint8Array,
  signal?: AbortSignal,
): Promise<Checksum> {
  const yieldIfDue = createYieldPoint(signal);
  let checksum = createEmptyChecksum(name);
  for (let offset = 0; offset < content.length; offset += CHUNK_SIZE) {
    checksum = extendChecksum(checksum, content.subarray(offset, offset + CHUNK_SIZE));
    await yieldIfDue();
  }
  return checksum;
}
