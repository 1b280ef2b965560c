import type { FileSystem } from '@/platform/fileSystem';

/** Creates a file, and closes it once `writeContent` has finished or failed. */
export async function writeFileInChunks(
  fileSystem: FileSystem,
  uri: string,
  writeContent: (writeChunk: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
): Promise<void> {
  const writer = await fileSystem.openWriter(uri);
  try {
    await writeContent((bytes) => writer.write(bytes));
  } finally {
    await writer.close();
  }
}
