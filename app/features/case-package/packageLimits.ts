import { PackageError } from './PackageError';

// Decimal, as the system's file pickers show a package's size.
const MEGABYTE = 1_000_000;

/** Export and import check the same limits, so that every exported package can be imported. */
export const PACKAGE_LIMITS = {
  packageSize: 400 * MEGABYTE,
  /** Only a target for compression. Mail servers commonly accept 25 MB, and base64 adds 37%. */
  emailSize: 18 * MEGABYTE,
  unpackedSize: 2000 * MEGABYTE,
  /** For every text entry, since it is decoded in memory. */
  jsonSize: 64 * MEGABYTE,
  /** Exhibits, and two files for each transcript. */
  fileCount: 10_000,
  /** Finder and Explorer add entries for directories and metadata, which `fileCount` leaves out. */
  entryCount: 25_000,
};

export function assertWithinLimit(
  limitName: Exclude<keyof typeof PACKAGE_LIMITS, 'emailSize'>,
  value: number,
): void {
  const limit = PACKAGE_LIMITS[limitName];
  if (value <= limit) return;
  throw new PackageError(limitName, `Package ${limitName} ${value} exceeds the limit ${limit}`, {
    limit: limitName.endsWith('Size') ? limit / MEGABYTE : limit,
  });
}
