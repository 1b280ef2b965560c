import { clamp, sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { CaseContents, WithFileSize } from './caseContents';
import { PACKAGE_LIMITS } from './packageLimits';

export interface PackageEstimate {
  size: number;
  fileCount: number;
  /** The limit that the package would exceed. */
  exceededLimit: 'packageSize' | 'fileCount' | null;
  /** The limit that compression keeps the package within: `emailSize` if it can, or `packageSize`. */
  targetSize: number;
  /** The share, from 0 to 1, of the bytes that compression can save which `targetSize` requires. */
  compressedShare: number;
}

// Measured on court reporters' files, which compress to between 0.23 and 0.35 of their size.
const MIN_SOURCE_COMPRESSION_RATIO = 0.23;
const MAX_SOURCE_COMPRESSION_RATIO = 0.37;
// A line in a pages entry takes 12 bytes, and 26 with a time stamp. Too low an estimate would make
// export start again, so these are the highest values measured.
const BYTES_PER_LINE = 26;
const COMPRESSED_BYTES_PER_LINE = 6;
// A designation, markup, outline item or citation in case.json and history.json. Its random ids compress least.
const BYTES_PER_RECORD = 650;
const COMPRESSED_BYTES_PER_RECORD = 110;
// An entry's local header and central directory record, each of which has its name.
const HEADER_BYTES_PER_FILE = 300;
// The share of the space for text that is planned for. The rest is for notes, which are not counted.
const PLANNED_TEXT_SHARE = 0.98;

function countRecords(contents: CaseContents): number {
  const { transcripts, exhibits, designations, markups, outlineItems, outlineCitations } = contents;
  const lists = [transcripts, exhibits, designations, markups, outlineItems, outlineCitations];
  return sumBy(lists, ({ length }) => length);
}

/** Returns the bytes that compression saves in case.json and history.json together. */
export function estimateRecordsSaving(contents: CaseContents): number {
  return countRecords(contents) * (BYTES_PER_RECORD - COMPRESSED_BYTES_PER_RECORD);
}

/** Returns the bytes that compression saves in a transcript's pages entry. */
export function estimatePagesSaving({ lineCount }: Transcript): number {
  return lineCount * (BYTES_PER_LINE - COMPRESSED_BYTES_PER_LINE);
}

/** Returns the bytes that compression saves in the reporter's file. */
export function estimateSourceSaving({ fileSize }: WithFileSize<Transcript>): number {
  return fileSize * (1 - MAX_SOURCE_COMPRESSION_RATIO);
}

/**
 * Exhibits count with their exact size. Without a JIT, compressing text takes over ten times as long
 * as storing it, so the estimate plans no more compression than the target size needs.
 */
export function estimatePackage(contents: CaseContents, isReview = false): PackageEstimate {
  const transcripts = isReview ? [] : contents.transcripts;
  const exhibits = isReview ? [] : contents.exhibits;
  const fileCount = 2 * transcripts.length + exhibits.length;
  const sourceSize = sumBy(transcripts, ({ fileSize }) => fileSize);
  const lineCount = sumBy(transcripts, (transcript) => transcript.lineCount);
  const recordCount = countRecords(contents);
  const fixedSize =
    sumBy(exhibits, ({ fileSize }) => fileSize) + (fileCount + 3) * HEADER_BYTES_PER_FILE;
  const getCompressedSize = (sourceRatio: number): number =>
    fixedSize +
    sourceSize * sourceRatio +
    lineCount * COMPRESSED_BYTES_PER_LINE +
    recordCount * COMPRESSED_BYTES_PER_RECORD;
  const storedSize =
    fixedSize + sourceSize + lineCount * BYTES_PER_LINE + recordCount * BYTES_PER_RECORD;
  const compressedSize = getCompressedSize(MAX_SOURCE_COMPRESSION_RATIO);

  const { emailSize, packageSize } = PACKAGE_LIMITS;
  const canFitEmail = getCompressedSize(MIN_SOURCE_COMPRESSION_RATIO) <= emailSize;
  const targetSize = canFitEmail ? Math.min(emailSize, packageSize) : packageSize;
  const plannedSize = fixedSize + (targetSize - fixedSize) * PLANNED_TEXT_SHARE;
  const size = clamp(plannedSize, compressedSize, storedSize);
  const compressedShare =
    size < storedSize ? (storedSize - size) / (storedSize - compressedSize) : 0;
  const exceededLimit =
    size > packageSize ? 'packageSize' : fileCount > PACKAGE_LIMITS.fileCount ? 'fileCount' : null;
  return { size: Math.ceil(size), fileCount, exceededLimit, targetSize, compressedShare };
}
