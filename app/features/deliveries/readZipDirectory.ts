import { PackageError } from '@/features/case-package/PackageError';

// Signatures and offsets are those of PKWARE's APPNOTE, sections 4.3.12 to 4.3.16 and 4.5.3.
const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const RECORD_SIGNATURE = 0x02014b50;
const RECORD_LENGTH = 46;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_FIELD_ID = 1;

export interface DeclaredEntry {
  size: number;
  crc32: number;
}

/**
 * Returns the size and CRC that a zip declares for each entry. jszip keeps both private, and checks
 * CRCs only by unpacking the whole archive without a size limit. `archive` is one that jszip loads.
 */
export function readZipDirectory(archive: Uint8Array): DeclaredEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const read16 = (offset: number): number => view.getUint16(offset, true);
  const read32 = (offset: number): number => view.getUint32(offset, true);
  const read64 = (offset: number): number => read32(offset) + read32(offset + 4) * 2 ** 32;

  function findFirstRecord(): number {
    let endOffset = archive.length - END_LENGTH;
    while (read32(endOffset) !== END_SIGNATURE) endOffset -= 1;
    const offset = read32(endOffset + 16);
    if (offset !== ZIP64_MARKER) return offset;
    return read64(read64(endOffset - ZIP64_LOCATOR_LENGTH + 8) + 48);
  }

  function readZip64Size(extraOffset: number): number {
    let offset = extraOffset;
    while (read16(offset) !== ZIP64_FIELD_ID) offset += 4 + read16(offset + 2);
    return read64(offset + 4);
  }

  try {
    const entries: DeclaredEntry[] = [];
    for (let offset = findFirstRecord(); read32(offset) === RECORD_SIGNATURE;) {
      const extraOffset = offset + RECORD_LENGTH + read16(offset + 28);
      const size = read32(offset + 24);
      entries.push({
        size: size === ZIP64_MARKER ? readZip64Size(extraOffset) : size,
        crc32: read32(offset + 16),
      });
      offset = extraOffset + read16(offset + 30) + read16(offset + 32);
    }
    return entries;
  } catch (cause) {
    throw new PackageError(
      'damaged',
      `A central directory offset exceeds archive.length ${archive.length}`,
      { cause },
    );
  }
}
