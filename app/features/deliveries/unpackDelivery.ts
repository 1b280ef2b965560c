import { sumBy } from 'es-toolkit';
import type JSZip from 'jszip';
import { throwIfCancelled, UserFacingError } from '@/data/core/errors';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';
import { createEmptyChecksum, extendChecksum } from '@/features/case-package/checksums';
import { drainStream } from '@/features/case-package/drainStream';
import { listZipEntries, readZipFile } from '@/features/case-package/loadZip';
import { MANIFEST_FILE_NAME } from '@/features/case-package/manifestSchema';
import { PackageError } from '@/features/case-package/PackageError';
import { assertWithinLimit, PACKAGE_LIMITS } from '@/features/case-package/packageLimits';
import { assertExhibitSize, readFileHeader } from '@/features/exhibits/validateExhibitFile';
import {
  assertTranscriptCandidate,
  findUnsupportedFormat,
} from '@/features/transcript-import/readTranscriptFile';
import { t } from '@/i18n';
import type { en } from '@/i18n/locales/en';
import type { PickedFile } from '@/platform/fileSystem';
import {
  createEntryClassifier,
  isMetadataPath,
  splitPath,
  type EntryRole,
} from './classifyEntries';
import { readZipDirectory } from './readZipDirectory';

/** An entry of a reporter's zip. One that is not importable has neither `file` nor `error`. */
export interface DeliveredFile {
  /** Only displayed and compared. It is never used as a path in the file system. */
  path: string;
  role: EntryRole;
  file?: PickedFile;
  error?: UserFacingError;
}

const UNPACKED_ROLES: EntryRole[] = ['transcript', 'exhibit', 'otherPdf'];
// These documents are zip archives too. The transcript importer explains their refusal.
const OFFICE_EXTENSION_PATTERN = /\.(?:docx|xlsx|pptx|odt|pages|numbers)$/i;
// The first entry's header or, in an empty zip, the end record.
const ZIP_SIGNATURE_PATTERN = /^PK(?:\x03\x04|\x05\x06)/;
const MEGABYTE = 1_000_000;

function createDeliveryError(
  reason: keyof (typeof en)['fileImport']['delivery']['errors'],
  message: string,
): UserFacingError {
  const { packageSize, unpackedSize, fileCount } = PACKAGE_LIMITS;
  const replace = {
    megabytes: packageSize / MEGABYTE,
    unpackedMegabytes: unpackedSize / MEGABYTE,
    fileCount,
  };
  return new UserFacingError(message, t(`fileImport.delivery.errors.${reason}`, { replace }));
}

/** Replaces a PackageError of the shared zip reader, whose user message refers to a case package. */
function toDeliveryError(error: unknown): unknown {
  if (!(error instanceof PackageError)) return error;
  switch (error.reason) {
    case 'encrypted':
    case 'unsupportedZip':
    case 'packageSize':
    case 'unpackedSize':
    case 'fileCount':
      return createDeliveryError(error.reason, error.message);
    case 'entryCount':
      return createDeliveryError('fileCount', error.message);
    default:
      return createDeliveryError('damaged', error.message);
  }
}

/** Call it before downloading. A null `size` is unknown and passes. */
export function assertDeliverySize(size: number | null): void {
  if (size === null || size <= PACKAGE_LIMITS.packageSize) return;
  throw createDeliveryError(
    'packageSize',
    `Zip size ${size} exceeds ${PACKAGE_LIMITS.packageSize}`,
  );
}

/** Whether the file is a zip of other files, which is either a case package or a delivery. */
export async function isZipArchive(data: DataContext, file: PickedFile): Promise<boolean> {
  if (OFFICE_EXTENSION_PATTERN.test(file.name) || findUnsupportedFormat(file.name)) return false;
  return ZIP_SIGNATURE_PATTERN.test(await readFileHeader(data, file));
}

/** Android can withhold a shared file's name, and the name selects the size limit that applies. */
export function withZipExtension(file: PickedFile): PickedFile {
  return { ...file, name: file.name.replace(/(?:\.zip)?$/i, '.zip') };
}

function getEntryPath({ name }: JSZip.JSZipObject): string {
  // Windows PowerShell writes backslashes, and macOS decomposes accented letters.
  return name.replaceAll('\\', '/').replace(/^\/+/, '').normalize('NFC');
}

export function hasCaseManifest(entries: readonly JSZip.JSZipObject[]): boolean {
  return entries.some((entry) => splitPath(getEntryPath(entry)).name === MANIFEST_FILE_NAME);
}

/** Unpacks the entries of one zip, and never more bytes than its central directory declares. */
class EntryUnpacker {
  private readonly declaredChecksums: Set<string>;
  private readonly declaredSize: number;
  private unpackedSize = 0;

  constructor(
    private readonly data: DataContext,
    archive: Uint8Array,
    fileCount: number,
    private readonly options: ProgressOptions,
  ) {
    const declaredEntries = readZipDirectory(archive);
    this.declaredChecksums = new Set(declaredEntries.map(({ size, crc32 }) => `${size}/${crc32}`));
    this.declaredSize = sumBy(declaredEntries, ({ size }) => size);
    assertWithinLimit('unpackedSize', this.declaredSize);
    // jszip keeps only the last of the entries with one name.
    if (declaredEntries.filter(({ size }) => size > 0).length > fileCount) {
      throw createDeliveryError(
        'sameName',
        `The zip has duplicate names: ${declaredEntries.length} entries, fileCount ${fileCount}`,
      );
    }
  }

  /** Throws a PackageError if the whole zip is refused, and another error for this entry alone. */
  async unpackEntry(entry: JSZip.JSZipObject, name: string, role: EntryRole): Promise<PickedFile> {
    const { files } = this.data;
    const assertSize = (size: number): void =>
      role === 'transcript' ? assertTranscriptCandidate({ name, size }) : assertExhibitSize(size);
    assertSize(0);
    const uri = await files.createTemporaryUri('entry');
    let checksum = createEmptyChecksum(name);
    try {
      await writeFileInChunks(files.fileSystem, uri, (writeChunk) =>
        drainStream(entry.internalStream('uint8array'), {
          mapError: ({ message }) => createDeliveryError('damagedFile', message),
          onChunk: (bytes) => {
            this.countBytes(bytes.length);
            checksum = extendChecksum(checksum, bytes);
            assertSize(checksum.size);
            return writeChunk(bytes);
          },
        }),
      );
      if (!this.declaredChecksums.has(`${checksum.size}/${checksum.crc32}`)) {
        throw createDeliveryError('damagedFile', `Entry ${name} does not match its size and CRC`);
      }
      return { uri, name, size: checksum.size };
    } catch (error) {
      await files.discardFile(uri);
      throw error;
    }
  }

  private countBytes(byteCount: number): void {
    throwIfCancelled(this.options.signal);
    this.unpackedSize += byteCount;
    if (this.unpackedSize > this.declaredSize) {
      throw new PackageError(
        'damaged',
        `unpackedSize ${this.unpackedSize} exceeds declaredSize ${this.declaredSize}`,
      );
    }
    this.options.onProgress?.(this.unpackedSize / this.declaredSize);
  }
}

export async function discardDeliveredFiles(
  data: DataContext,
  files: readonly DeliveredFile[],
): Promise<void> {
  for (const { file } of files) if (file) await data.files.discardFile(file.uri);
}

/**
 * Writes the transcripts and PDFs of a reporter's zip to temporary files, under the limits of a case
 * package. A damaged or oversized entry does not stop the others. After a failure no copy remains.
 */
export async function unpackDelivery(
  data: DataContext,
  zipFile: PickedFile,
  options: ProgressOptions = {},
): Promise<DeliveredFile[]> {
  const deliveredFiles: DeliveredFile[] = [];
  const yieldIfDue = createYieldPoint(options.signal);
  try {
    const archive = await readZipFile(data.files.fileSystem, zipFile.uri, options.signal);
    const allEntries = (await listZipEntries(archive)).filter(({ dir }) => !dir);
    if (hasCaseManifest(allEntries)) {
      throw createDeliveryError('casePackage', `${zipFile.name} contains ${MANIFEST_FILE_NAME}`);
    }
    const unpacker = new EntryUnpacker(data, archive, allEntries.length, options);
    const entries = allEntries
      .map((entry) => ({ entry, path: getEntryPath(entry) }))
      .filter(({ path }) => !path.endsWith('/') && !isMetadataPath(path));
    if (entries.length === 0) throw createDeliveryError('empty', `${zipFile.name} has no files`);
    assertWithinLimit('fileCount', entries.length);

    const classifyEntry = createEntryClassifier(entries.map(({ path }) => path));
    for (const { entry, path } of entries) {
      await yieldIfDue();
      const deliveredFile: DeliveredFile = { path, role: classifyEntry(path) };
      deliveredFiles.push(deliveredFile);
      if (!UNPACKED_ROLES.includes(deliveredFile.role)) continue;
      try {
        deliveredFile.file = await unpacker.unpackEntry(
          entry,
          splitPath(path).name,
          deliveredFile.role,
        );
      } catch (error) {
        if (error instanceof PackageError || !(error instanceof UserFacingError)) throw error;
        deliveredFile.error = error;
      }
    }
    return deliveredFiles;
  } catch (error) {
    await discardDeliveredFiles(data, deliveredFiles);
    throw toDeliveryError(error);
  }
}
