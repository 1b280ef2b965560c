import JSZip from 'jszip';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import { readFileInChunks } from '@/data/files/readFileInChunks';
import type { FileSystem } from '@/platform/fileSystem';
import { PackageError } from './PackageError';
import { assertWithinLimit } from './packageLimits';

declare module 'jszip' {
  interface JSZipLoadOptions {
    /** Added by the patch in `patches/`. It is awaited between the three passes over the entries. */
    yieldIfDue?: YieldPoint;
  }
}

const ZIP_SIGNATURE = 'PK';

// jszip tells its failures apart only in the message text.
const REASON_PATTERNS = [
  ['encrypted', /Encrypted zip/],
  ['unsupportedZip', /compression .* unknown|Multi-volumes/],
  ['truncated', /can't find end of central directory|missing \d+ bytes/],
] as const;

/** Reads a zip file into one buffer. */
export async function readZipFile(
  fileSystem: FileSystem,
  uri: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  assertWithinLimit('packageSize', await fileSystem.getSize(uri));
  const reader = await fileSystem.openReader(uri);
  const signature = await reader.read(ZIP_SIGNATURE.length).finally(() => reader.close());
  if (String.fromCharCode(...signature) !== ZIP_SIGNATURE) {
    throw new PackageError('notPackage', `Not a zip file: signature is [${signature.join()}]`);
  }
  return readFileInChunks(fileSystem, uri, signal);
}

/** Returns the entries of a zip without unpacking any. */
export async function listZipEntries(archive: Uint8Array): Promise<JSZip.JSZipObject[]> {
  // jszip's own decoder, which devices use, drops the characters that follow an invalid byte.
  const decoder = new TextDecoder();
  const decodeFileName = (bytes: unknown): string => decoder.decode(bytes as Uint8Array);
  const options = { decodeFileName, yieldIfDue: createYieldPoint() };
  const zip = await JSZip.loadAsync(archive, options).catch((cause: Error) => {
    const [reason] = REASON_PATTERNS.find(([, pattern]) => pattern.test(cause.message)) ?? [];
    throw new PackageError(reason ?? 'damaged', `Cannot load zip: ${cause.message}`, { cause });
  });
  const entries = Object.values(zip.files);
  assertWithinLimit('entryCount', entries.length);
  return entries;
}

export async function loadZip(
  fileSystem: FileSystem,
  uri: string,
  signal?: AbortSignal,
): Promise<JSZip.JSZipObject[]> {
  return listZipEntries(await readZipFile(fileSystem, uri, signal));
}
