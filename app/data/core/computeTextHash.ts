import type { DataServices } from '@/platform/services';
import { createYieldPoint, forEachInBatches, PAGE_BATCH_SIZE } from './progress';
import type { TranscriptPage } from './transcriptText';

type Hasher = Pick<DataServices, 'computeSha256'>;

async function hashPages(
  { computeSha256 }: Hasher,
  pages: readonly TranscriptPage[],
  formatPage: (page: TranscriptPage) => string,
  signal?: AbortSignal,
): Promise<string> {
  const parts: string[] = [];
  await forEachInBatches(pages, PAGE_BATCH_SIZE, createYieldPoint(signal), (page) =>
    parts.push(formatPage(page)),
  );
  return computeSha256(parts.join(''));
}

/**
 * Identifies a version of a transcript by the text, page and line number of each numbered line, so
 * a range has the same text in two versions with equal hashes. The hash is device-independent.
 */
export function computeTextHash(
  hasher: Hasher,
  pages: readonly TranscriptPage[],
  signal?: AbortSignal,
): Promise<string> {
  const formatPage = ({ page, lines }: TranscriptPage): string =>
    lines.map(({ line, text }) => `${page}:${line} ${text}\n`).join('');
  return hashPages(hasher, pages, formatPage, signal);
}

/** As computeTextHash without the numbers, so it is equal for a text that is numbered differently. */
export function computeWordHash(
  hasher: Hasher,
  pages: readonly TranscriptPage[],
  signal?: AbortSignal,
): Promise<string> {
  const formatPage = ({ lines }: TranscriptPage): string =>
    lines.map(({ text }) => `${text}\n`).join('');
  return hashPages(hasher, pages, formatPage, signal);
}
