import { sumBy } from 'es-toolkit';
import JSZip from 'jszip';
import { CHECKSUMS_FILE_NAME, type Checksum } from './checksums';
import { drainStream } from './drainStream';
import { assertWithinLimit } from './packageLimits';

export interface ZipSource {
  name: string;
  /** The estimated number of bytes that compressing the entry saves. With 0 it is always stored. */
  savedSize: number;
  /** Called just before the entry is written, so that only one entry is in memory at a time. */
  readContent: () => Promise<Uint8Array>;
}

const FASTEST_COMPRESSION_LEVEL = 1;
// Levels above 3 save a few percent on testimony and take much longer without a JIT.
const FULL_COMPRESSION_LEVEL = 3;
// Level 1 output is about 10% larger, which above this `compressedShare` could exceed the target size.
const MAX_SHARE_AT_FASTEST_LEVEL = 0.75;

// The record that follows a streamed entry's content: PKWARE's APPNOTE, section 4.3.9.
const DESCRIPTOR_SIGNATURE = 0x08074b50;
const DESCRIPTOR_LENGTH = 16;

/** Reads the size and CRC that jszip computed for an entry, which saves a second pass over it. */
function readDataDescriptor(name: string, bytes: Uint8Array): Checksum {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length !== DESCRIPTOR_LENGTH || view.getUint32(0, true) !== DESCRIPTOR_SIGNATURE) {
    throw new Error(`The last chunk of entry ${name} is not a data descriptor`);
  }
  return { name, size: view.getUint32(12, true), crc32: view.getUint32(4, true) };
}

/**
 * Passes a zip archive of `sources` and their checksums to `onChunk` in pieces, with the completed
 * fraction of the entries. It compresses the first entries, until they make up `compressedShare`
 * (0 to 1) of the total `savedSize`, and stores the others.
 */
export async function writeZip(
  sources: readonly ZipSource[],
  compressedShare: number,
  onChunk: (bytes: Uint8Array, fraction: number) => Promise<void>,
): Promise<void> {
  const checksums: Checksum[] = [];
  const checksumsSource: ZipSource = {
    name: CHECKSUMS_FILE_NAME,
    savedSize: 1,
    readContent: async () => new TextEncoder().encode(JSON.stringify(checksums, null, 2)),
  };
  const entries = [...sources, checksumsSource];
  const zip = new JSZip();
  const contentLoaders = new Map<string, () => Promise<void>>();
  const level =
    compressedShare <= MAX_SHARE_AT_FASTEST_LEVEL
      ? FASTEST_COMPRESSION_LEVEL
      : FULL_COMPRESSION_LEVEL;
  let sizeToSave = compressedShare * sumBy(entries, ({ savedSize }) => savedSize);
  for (const { name, savedSize, readContent } of entries) {
    const content = new Promise<Uint8Array>((resolve) => {
      contentLoaders.set(name, async () => resolve(await readContent()));
    });
    zip.file(name, content, {
      compression: savedSize > 0 && sizeToSave > 0 ? 'DEFLATE' : 'STORE',
      compressionOptions: { level },
      createFolders: false,
    });
    sizeToSave -= savedSize;
  }
  // With streamFiles, jszip emits an entry's header before it waits for the content.
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
  // The stream releases an entry's content when it is written; `zip` would retain it.
  for (const { name } of entries) zip.remove(name);

  let previous: { name: string | null; bytes: Uint8Array } | undefined;
  let unpackedSize = 0;
  await drainStream(stream, {
    onChunk: async (bytes, { currentFile: name, percent }) => {
      await onChunk(bytes, percent / 100);
      if (name !== null && name !== previous?.name) {
        if (previous?.name) {
          const checksum = readDataDescriptor(previous.name, previous.bytes);
          checksums.push(checksum);
          unpackedSize += checksum.size;
          assertWithinLimit('unpackedSize', unpackedSize);
        }
        await contentLoaders.get(name)?.();
        contentLoaders.delete(name);
      }
      previous = { name, bytes };
    },
  });
}
