import type { FileSystem } from '../../platform/fileSystem';
import type { ChunkHandler } from './drainStream';

/** Creates a file, and closes it once `writeContent` has finished or failed. */
export async function writeFileInChunks(
  fileSystem: FileSystem,
  uri: string,
  writeContent: (writeChunk: ChunkHandler) => Promise<void>,
): Promise<void> {
  const writer = await fileSystem.openWriter(uri);
  try {
    await writeContent((bytes) => writer.write(bytes));
  } finally {
    await writer.close();
  }
}
