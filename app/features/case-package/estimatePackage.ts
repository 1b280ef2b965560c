import { clamp, sumBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import type { CaseContents } from './caseContents';
import { PACKAGE_LIMITS } from './packageLimits';

export interface PackageEstimate {
  size: number;
  fileCount: number;
  /** The limit that the package would exceed. */
  exceededLimit: 'packageSize' | 'fileCount' | null;
  /** The limit that compression keeps the package within: `emailSize` if it can, or `packageSize`. */
  targetSize: number;
  /** The share of the text, from 0 to 1, that must be compressed for that. */
  compressedShare: number;
}

// Measured on court reporters' files, which compress to between 0.23 and 0.35 of their size.
const MIN_TEXT_COMPRESSION_RATIO = 0.23;
const MAX_TEXT_COMPRESSION_RATIO = 0.37;
// The size of one line in a pages entry, before compression.
const PAGE_BYTES_PER_LINE = 52;
// A designation, markup, outline item or citation in case.json and history.json. Its random ids compress least.
const BYTES_PER_RECORD = 650;
const COMPRESSED_BYTES_PER_RECORD = 110;
// An entry's local header and central directory record, each of which has its name.
const HEADER_BYTES_PER_FILE = 300;
// The share of the target size that is planned for, since an estimate can be low by 5% or so.
const TARGET_SIZE_SHARE = 0.92;

export function estimatePagesSize({ lineCount }: Pick<Transcript, 'lineCount'>): number {
  return lineCount * PAGE_BYTES_PER_LINE;
}

function countRecords(contents: CaseContents): number {
  const { transcripts, exhibits, designations, markups, outlineItems, outlineCitations } = contents;
  const lists = [transcripts, exhibits, designations, markups, outlineItems, outlineCitations];
  return sumBy(lists, ({ length }) => length);
}

/** Returns the size of case.json and history.json together, before compression. */
export function estimateRecordsSize(contents: CaseContents): number {
  return countRecords(contents) * BYTES_PER_RECORD;
}

/**
 * Exhibits count with their exact size. Without a JIT, compressing text takes over ten times as long
 * as storing it, so the estimate plans no more compression than the target size needs.
 */
export function estimatePackage(contents: CaseContents, isReview = false): PackageEstimate {
  const transcripts = isReview ? [] : contents.transcripts;
  const exhibits = isReview ? [] : contents.exhibits;
  const fileCount = 2 * transcripts.length + exhibits.length;
  const textSize = sumBy(transcripts, (item) => item.fileSize + estimatePagesSize(item));
  const recordsSize = estimateRecordsSize(contents);
  const fixedSize =
    sumBy(exhibits, ({ fileSize }) => fileSize) + (fileCount + 3) * HEADER_BYTES_PER_FILE;
  const getCompressedSize = (textRatio: number): number =>
    fixedSize + textSize * textRatio + countRecords(contents) * COMPRESSED_BYTES_PER_RECORD;
  const storedSize = fixedSize + textSize + recordsSize;
  const compressedSize = getCompressedSize(MAX_TEXT_COMPRESSION_RATIO);

  const { emailSize, packageSize } = PACKAGE_LIMITS;
  const canFitEmail = getCompressedSize(MIN_TEXT_COMPRESSION_RATIO) <= emailSize;
  const targetSize = canFitEmail ? Math.min(emailSize, packageSize) : packageSize;
  const size = clamp(targetSize * TARGET_SIZE_SHARE, compressedSize, storedSize);
  const compressedShare =
    size < storedSize ? (storedSize - size) / (storedSize - compressedSize) : 0;
  const exceededLimit =
    size > packageSize ? 'packageSize' : fileCount > PACKAGE_LIMITS.fileCount ? 'fileCount' : null;
  return { size: Math.ceil(size), fileCount, exceededLimit, targetSize, compressedShare };
}
