import { sumBy } from 'es-toolkit';
import type { CaseContents } from './caseContents';
import { PACKAGE_LIMITS } from './packageLimits';

export interface PackageEstimate {
  size: number;
  fileCount: number;
  /** The limit that the package would exceed. */
  exceededLimit: 'packageSize' | 'fileCount' | null;
}

// Measured on court reporters' files, which compress to between 0.23 and 0.35 of their size.
const TEXT_COMPRESSION_RATIO = 0.37;
// The size of one line in a pages entry, before compression.
const PAGE_BYTES_PER_LINE = 52;
// A designation or markup in case.json and history.json, most of which is its random ids.
const COMPRESSED_BYTES_PER_RECORD = 110;
// An entry's local header and central directory record, each of which has its name.
const HEADER_BYTES_PER_FILE = 300;

/** Exhibits count with their exact size. The estimate for compressed text errs on the high side. */
export function estimatePackage(contents: CaseContents, isReview = false): PackageEstimate {
  const { designations, markups } = contents;
  const transcripts = isReview ? [] : contents.transcripts;
  const exhibits = isReview ? [] : contents.exhibits;
  const fileCount = 2 * transcripts.length + exhibits.length;
  const textSize = sumBy(
    transcripts,
    ({ fileSize, lineCount }) => fileSize + lineCount * PAGE_BYTES_PER_LINE,
  );
  const size = Math.ceil(
    sumBy(exhibits, ({ fileSize }) => fileSize) +
      textSize * TEXT_COMPRESSION_RATIO +
      (designations.length + markups.length) * COMPRESSED_BYTES_PER_RECORD +
      (fileCount + 3) * HEADER_BYTES_PER_FILE,
  );
  if (size > PACKAGE_LIMITS.packageSize) return { size, fileCount, exceededLimit: 'packageSize' };
  const exceededLimit = fileCount > PACKAGE_LIMITS.fileCount ? 'fileCount' : null;
  return { size, fileCount, exceededLimit };
}
