import { createYieldPoint } from '@/data/core/progress';
import { countLines, type TranscriptPage } from '@/data/core/transcriptText';
import type { ManifestTranscript } from './manifestSchema';
import { PackageError } from './PackageError';
import { decodePage } from './pageCodec';

/** Decodes a transcript's pages entry, and checks it against the transcript's record. */
export async function decodeTranscriptPages(
  text: string,
  { pagesEntry, pageCount, lineCount }: ManifestTranscript,
  signal?: AbortSignal,
): Promise<TranscriptPage[]> {
  const yieldIfDue = createYieldPoint(signal);
  const pages: TranscriptPage[] = [];
  for (const row of text.trimEnd().split('\n')) {
    const location = `${pagesEntry} › ${pages.length}`;
    const page = decodePage(row, location);
    if (page.page <= (pages.at(-1)?.page ?? -1)) {
      throw new PackageError('invalidData', `Page ${page.page} is out of order`, { location });
    }
    pages.push(page);
    await yieldIfDue();
  }
  if (pages.length !== pageCount || countLines(pages) !== lineCount) {
    const message = `${pagesEntry} does not have pageCount ${pageCount} and lineCount ${lineCount}`;
    throw new PackageError('invalidData', message, { location: pagesEntry });
  }
  return pages;
}
