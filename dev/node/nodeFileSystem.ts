import * as fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileReader, FileSystem, FileWriter } from '@/platform/fileSystem';

// A Buffer made by Node is not an instance of the Uint8Array of Jest's sandbox.
function toPlainBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

async function openReader(uri: string): Promise<FileReader> {
  const handle = await fs.open(fileURLToPath(uri), 'r');
  return {
    read: async (length) => {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await handle.read(bytes, 0, length);
      return bytes.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

async function openWriter(uri: string): Promise<FileWriter> {
  const handle = await fs.open(fileURLToPath(uri), 'wx');
  return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const temporaryDirectory = path.join(rootDirectory, 'temporary');
  const mediaDirectory = path.join(rootDirectory, 'media');
  return {
    mediaDirectoryUri: `${pathToFileURL(mediaDirectory).href}/`,
    createMediaDirectory: async () => void (await fs.mkdir(mediaDirectory, { recursive: true })),
    async getFreeSpace() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    dataDirectoryUri: `${pathToFileURL(path.join(rootDirectory, 'data')).href}/`,
    temporaryDirectoryUri: `${pathToFileURL(temporaryDirectory).href}/`,
    createDirectory: async (uri) => void (await fs.mkdir(fileURLToPath(uri), { recursive: true })),
    listFileNames: (directoryUri) => fs.readdir(fileURLToPath(directoryUri)),
    getSize: async (uri) => (await fs.stat(fileURLToPath(uri))).size,
    readBytes: async (uri) => toPlainBytes(await fs.readFile(fileURLToPath(uri))),
    writeBytes: (uri, bytes) => fs.writeFile(fileURLToPath(uri), bytes),
    openReader,
    openWriter,
    copy: (sourceUri, targetUri) => fs.copyFile(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    move: (sourceUri, targetUri) => fs.rename(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    deleteFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    clearTemporaryFiles: () => fs.rm(temporaryDirectory, { recursive: true, force: true }),
  };
}
