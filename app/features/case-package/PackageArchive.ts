import type JSZip from 'jszip';
import { createEmptyChecksum, extendChecksum, type Checksum } from './checksums';
import { drainStream, type ChunkHandler } from './drainStream';
import { MANIFEST_FILE_NAME } from './manifestSchema';
import { PackageError } from './PackageError';
import { assertWithinLimit } from './packageLimits';

declare module 'jszip' {
  interface JSZipObject {
    /** Part of jszip's documented API, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Keys entries by their name relative to case.json, which can lie in an enclosing directory. */
function indexEntries(entries: readonly JSZip.JSZipObject[]): Map<string, JSZip.JSZipObject> {
  // Windows PowerShell writes backslashes. Finder's metadata, `__MACOSX/._case.json`, never matches.
  const paths = entries.map((entry) => ({ entry, path: `/${entry.name.replaceAll('\\', '/')}` }));
  const manifestPaths = paths.filter(({ path }) => path.endsWith(`/${MANIFEST_FILE_NAME}`));
  const [manifest, otherManifest] = manifestPaths;
  if (!manifest)
    throw new PackageError('notPackage', `No case.json among ${entries.length} entries`);
  if (otherManifest) {
    throw new PackageError(
      'severalCases',
      `Expected 1 case.json in the archive, found ${manifestPaths.length}`,
    );
  }
  const rootPath = manifest.path.slice(0, -MANIFEST_FILE_NAME.length);
  return new Map(
    paths
      .filter(({ path }) => path.startsWith(rootPath))
      .map(({ entry, path }) => [path.slice(rootPath.length), entry]),
  );
}

function createDamageError(name: string, problem: string, cause?: Error): PackageError {
  return new PackageError('damagedFile', `Entry ${name} ${problem}`, { name, cause });
}

function assertMatch(actual: Checksum | undefined, expected: Checksum): void {
  if (actual?.size === expected.size && actual.crc32 === expected.crc32) return;
  const problem = `has size ${actual?.size} and crc32 ${actual?.crc32}`;
  throw createDamageError(
    expected.name,
    `${problem}, expected ${expected.size} and ${expected.crc32}`,
  );
}

/** The entries of a package. An entry's name is only ever a key here, never a file path. */
export class PackageArchive {
  private readonly entryByName: Map<string, JSZip.JSZipObject>;
  private checksumByName = new Map<string, Checksum>();
  private readonly uncheckedReads = new Map<string, Checksum>();

  constructor(entries: readonly JSZip.JSZipObject[]) {
    this.entryByName = indexEntries(entries);
  }

  /** After this call, reading an entry that is in `checksums` verifies it. */
  setChecksums(checksums: readonly Checksum[]): void {
    this.checksumByName = new Map(checksums.map((checksum) => [checksum.name, checksum]));
  }

  hasChecksum(name: string): boolean {
    return this.checksumByName.has(name);
  }

  /** Throws if the entry or its checksum is missing. */
  getChecksum(name: string): Checksum {
    this.getEntry(name);
    const checksum = this.checksumByName.get(name);
    if (!checksum) throw createDamageError(name, 'has no checksum');
    return checksum;
  }

  /** Returns the declared size. */
  getSize(name: string): number {
    return this.getChecksum(name).size;
  }

  /** Verifies an entry that was read before `setChecksums`. */
  verifyReadEntry(name: string): void {
    assertMatch(this.uncheckedReads.get(name), this.getChecksum(name));
  }

  /** Throws as soon as an entry exceeds its declared size, which enforces the `unpackedSize` limit. */
  async streamBytes(name: string, onChunk: ChunkHandler): Promise<void> {
    const expectedChecksum = this.checksumByName.get(name);
    let actualChecksum = createEmptyChecksum(name);
    await drainStream(this.getEntry(name).internalStream('uint8array'), {
      mapError: (error) => createDamageError(name, 'cannot be unpacked', error),
      onChunk: (bytes) => {
        actualChecksum = extendChecksum(actualChecksum, bytes);
        if (!expectedChecksum || actualChecksum.size <= expectedChecksum.size)
          return onChunk(bytes);
        throw createDamageError(name, `exceeds its declared size ${expectedChecksum.size}`);
      },
    });
    if (expectedChecksum) assertMatch(actualChecksum, expectedChecksum);
    else this.uncheckedReads.set(name, actualChecksum);
  }

  /** Decodes in chunks, with `onChunk` awaited after each: the device's TextDecoder is JavaScript. */
  async readText(name: string, onChunk: ChunkHandler): Promise<string> {
    const decoder = new TextDecoder();
    const parts: string[] = [];
    let size = 0;
    await this.streamBytes(name, (bytes) => {
      size += bytes.length;
      assertWithinLimit('jsonSize', size);
      parts.push(decoder.decode(bytes, { stream: true }));
      return onChunk(bytes);
    });
    return parts.join('') + decoder.decode();
  }

  private getEntry(name: string): JSZip.JSZipObject {
    const entry = this.entryByName.get(name);
    if (!entry) throw new PackageError('missingFile', `Entry not found: ${name}`, { name });
    return entry;
  }
}
