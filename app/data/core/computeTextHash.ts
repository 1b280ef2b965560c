import { str as updateCrc32 } from 'crc-32';
import { forEachInBatches, PAGE_BATCH_SIZE } from './forEachInBatches';
import { createYieldPoint } from './progress';
import type { TranscriptPage } from './transcriptText';

/**
 * Identifies a version of a transcript by the text, page and line number of each numbered line, so
 * a range means the same in two versions with equal hashes. It is equal on every device. A CRC-32
 * with the length is enough to tell the few versions of one transcript apart, and is fast on Hermes.
 */
export async function computeTextHash(
  pages: readonly TranscriptPage[],
  signal?: AbortSignal,
): Promise<string> {
  let checksum = 0;
  let length = 0;
  await forEachInBatches(pages, PAGE_BATCH_SIZE, createYieldPoint(signal), ({ page, lines }) => {
    const content = lines.map(({ line, text }) => `${page}:${line} ${text}\f`).join('');
    checksum = updateCrc32(content, checksum);
    length += content.length;
  });
  return `${length}-${(checksum >>> 0).toString(16)}`;
}
