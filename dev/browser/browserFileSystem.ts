import { del, delMany, get, keys, set, type UseStore } from 'idb-keyval';
import type { FileSystem } from '@/platform/fileSystem';

export interface BrowserFileSystem extends FileSystem {
  readBlob(uri: string): Promise<Blob>;
  /** Stores `blob` as a temporary file and returns its URI. */
  createTemporaryFile(blob: Blob): Promise<string>;
}

const TEMPORARY_DIRECTORY_URI = 'preview:///temporary/';

/** Keeps each file as a Blob in IndexedDB under its URI. Directories are only URI prefixes. */
export function createBrowserFileSystem(store: UseStore): BrowserFileSystem {
  async function readBlob(uri: string): Promise<Blob> {
    const blob = await get<Blob>(uri, store);
    if (!blob) throw new Error(`File not found: uri ${uri}`);
    return blob;
  }
  const listUris = async (prefix: string): Promise<string[]> =>
    (await keys<string>(store)).filter((uri) => uri.startsWith(prefix));
  const copyFile = async (sourceUri: string, targetUri: string): Promise<void> =>
    set(targetUri, await readBlob(sourceUri), store);

  return {
    dataDirectoryUri: 'preview:///data/',
    mediaDirectoryUri: 'preview:///media/',
    temporaryDirectoryUri: TEMPORARY_DIRECTORY_URI,
    readBlob,
    async createTemporaryFile(blob) {
      const uri = TEMPORARY_DIRECTORY_URI + crypto.randomUUID();
      await set(uri, blob, store);
      return uri;
    },
    createDirectory: async () => undefined,
    createMediaDirectory: async () => undefined,
    async getFreeSpace() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    listFileNames: async (directoryUri) =>
      (await listUris(directoryUri)).map((uri) => uri.slice(directoryUri.length)),
    getSize: async (uri) => (await readBlob(uri)).size,
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    writeBytes: (uri, bytes) => set(uri, new Blob([bytes.slice()]), store),
    async openReader(uri) {
      const blob = await readBlob(uri);
      let offset = 0;
      return {
        async read(length) {
          const part = blob.slice(offset, offset + length);
          offset += part.size;
          return new Uint8Array(await part.arrayBuffer());
        },
        close: async () => undefined,
      };
    },
    async openWriter(uri) {
      const parts: BlobPart[] = [];
      return {
        write: async (bytes) => void parts.push(bytes.slice()),
        close: () => set(uri, new Blob(parts), store),
      };
    },
    copy: copyFile,
    move: (sourceUri, targetUri) =>
      copyFile(sourceUri, targetUri).then(() => del(sourceUri, store)),
    deleteFile: (uri) => del(uri, store),
    clearTemporaryFiles: async () => delMany(await listUris(TEMPORARY_DIRECTORY_URI), store),
  };
}
