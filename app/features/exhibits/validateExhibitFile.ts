import { UserFacingError } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';

const MAX_EXHIBIT_MEGABYTES = 500;
const MAX_EXHIBIT_BYTES = MAX_EXHIBIT_MEGABYTES * 1024 * 1024;
// PDF readers accept the header anywhere in the first 1,024 bytes.
const HEADER_LENGTH = 1024;

/** Throws if `size`, in bytes, exceeds the limit. A null `size` is unknown and passes. */
export function assertExhibitSize(size: number | null): void {
  if (size === null || size <= MAX_EXHIBIT_BYTES) return;
  throw new UserFacingError(
    `Exhibit too large: size ${size} exceeds ${MAX_EXHIBIT_BYTES} bytes`,
    t('exhibits.errors.tooLarge', { megabytes: MAX_EXHIBIT_MEGABYTES }),
  );
}

/** Returns the first bytes of a file, one character for each byte. */
export function toFileHeader(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
}

export async function readFileHeader(data: DataContext, file: PickedFile): Promise<string> {
  const reader = await data.files.fileSystem.openReader(file.uri);
  const bytes = await reader.read(HEADER_LENGTH).finally(() => reader.close());
  return toFileHeader(bytes);
}

export function isPdfHeader(header: string): boolean {
  return /%PDF-\d/.test(header);
}

/** Throws unless `file` is within the size limit and has a PDF header. Its name is ignored. */
export async function validateExhibitFile(data: DataContext, file: PickedFile): Promise<void> {
  assertExhibitSize(await data.files.fileSystem.getSize(file.uri));
  const header = await readFileHeader(data, file);
  if (isPdfHeader(header)) return;
  throw new UserFacingError(
    `Invalid exhibit: no PDF header in the first ${header.length} bytes`,
    t(header.length === 0 ? 'exhibits.errors.empty' : 'exhibits.errors.notPdf'),
  );
}
