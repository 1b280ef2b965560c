import JSZip from 'jszip';
import { drainStream } from './drainStream';

export interface ZipSource {
  name: string;
  isCompressed: boolean;
  /** Called just before the entry is written, so that only one entry is in memory at a time. */
  readContent: () => Promise<Uint8Array>;
}

// Higher levels save a few percent on testimony and take much longer without a JIT.
const COMPRESSION_LEVEL = 3;

/** Passes a zip archive to `onChunk` in pieces, with the completed fraction of the entries. */
export async function writeZip(
  sources: readonly ZipSource[],
  onChunk: (bytes: Uint8Array, fraction: number) => Promise<void>,
): Promise<void> {
  const zip = new JSZip();
  const contentLoaders = new Map<string | null, () => Promise<void>>();
  for (const { name, isCompressed, readContent } of sources) {
    const content = new Promise<Uint8Array>((resolve) => {
      contentLoaders.set(name, async () => resolve(await readContent()));
    });
    zip.file(name, content, {
      compression: isCompressed ? 'DEFLATE' : 'STORE',
      compressionOptions: { level: COMPRESSION_LEVEL },
      createFolders: false,
    });
  }
  // With streamFiles, jszip emits an entry's header before it waits for the content.
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
  // The stream releases an entry's content when it is written; `zip` would retain it.
  for (const { name } of sources) zip.remove(name);

  await drainStream(stream, {
    onChunk: async (bytes, { currentFile, percent }) => {
      await onChunk(bytes, percent / 100);
      const loadContent = contentLoaders.get(currentFile);
      contentLoaders.delete(currentFile);
      await loadContent?.();
    },
  });
}
