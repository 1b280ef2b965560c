import { createYieldPoint } from '@/data/core/progress';
import { applyTypedPageNumbers, assemblePages, listUncitedStretches } from './assemblePages';
import { assignPageNumbers } from './assignPageNumbers';
import { buildFragments, joinSheets } from './buildFragments';
import { extractCaption } from './caption/extractCaption';
import { decodeText } from './decodeText';
import { divideGaps } from './divideGaps';
import { findPageStructure } from './findPageStructure';
import { hasSpeech } from './findRunningRows';
import { addLegends } from './legends/findLegends';
import {
  UnknownPagesError,
  type ParseOptions,
  type ParseResult,
  type UncitedStretch,
} from './parseResult';
import type { PageFragment } from './parserTypes';
import { splitRows } from './splitRows';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** About 15,000 pages. A phone holds the bytes, the text and the rows in memory at once. */
const MAX_FILE_MEGABYTES = 25;
const MAX_FILE_SIZE = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Throws if the name or size alone rules the file out. Call it before reading the file. */
export function assertImportableFile({ name, size }: { name: string; size: number | null }): void {
  if (/\.(?:pdf|docx)$/i.test(name.trimEnd())) {
    throw new TranscriptRejectionError(
      'notTranscript',
      `name ${name} has an unsupported extension`,
    );
  }
  if (size !== null && size > MAX_FILE_SIZE) {
    throw new TranscriptRejectionError('tooLarge', `size ${size} exceeds ${MAX_FILE_SIZE} bytes`, {
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
  }
}

function createUnknownPagesError(
  fragments: readonly PageFragment[],
  stretches: readonly UncitedStretch[],
): TranscriptRejectionError {
  const stretch = stretches.find(({ testimonyLineCount }) => testimonyLineCount > 0);
  // A stamped filing in which nobody speaks is no transcript.
  return stretch && fragments.some(({ lines }) => hasSpeech(lines))
    ? new UnknownPagesError(stretch)
    : new TranscriptRejectionError(
        'onlyStamps',
        `None of ${fragments.length} fragments has a page number`,
      );
}

/** Parses a court reporter's text file, or throws a TranscriptRejectionError that names the cause. */
export async function parseTranscriptFile(
  fileName: string,
  bytes: Uint8Array,
  { signal, onProgress, convert, readingId, typedPageNumbers }: ParseOptions = {},
): Promise<ParseResult> {
  assertImportableFile({ name: fileName, size: bytes.length });
  const yieldIfDue = createYieldPoint(signal);

  const text = await decodeText(bytes, { convert, signal });
  const split = await splitRows(text, yieldIfDue);
  // The fractions are each stage's approximate share of the time.
  onProgress?.(0.3);
  const structure = await findPageStructure(split, readingId, yieldIfDue);
  onProgress?.(0.7);
  const sheetsByGap = await divideGaps(structure, yieldIfDue);
  const fragments = await buildFragments(structure, sheetsByGap, yieldIfDue);
  const establishedNumbers = await assignPageNumbers(fragments, structure, yieldIfDue);
  const pageNumbers = applyTypedPageNumbers(fragments, establishedNumbers, typedPageNumbers);
  const spans = assemblePages(fragments, pageNumbers, joinSheets(sheetsByGap.at(-1)));
  const uncitedStretches = listUncitedStretches(fragments, pageNumbers);
  if (spans.length === 0) throw createUnknownPagesError(fragments, uncitedStretches);
  const pages = await addLegends(spans, split, yieldIfDue);
  onProgress?.(1);
  return { caption: extractCaption(fragments), pages, uncitedStretches };
}
