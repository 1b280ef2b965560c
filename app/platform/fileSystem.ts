import type { DownloadOptions } from './storageSource';

export interface FileReader {
  /** Returns up to `length` bytes from the current offset; an empty array at the end of the file. */
  read(length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** File access by URI. Directory URIs end with a slash. */
export interface FileSystem {
  /** Private to the app and included in device backups. */
  readonly dataDirectoryUri: string;
  /** Private to the app, and left out of device backups and transfers. */
  readonly mediaDirectoryUri: string;
  /** Private to the app; the system may purge it. */
  readonly temporaryDirectoryUri: string;
  /** Creates missing parents too, and does nothing if the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Creates `mediaDirectoryUri` if it is absent, and excludes it from backups. */
  createMediaDirectory(): Promise<void>;
  /** Returns the number of bytes that can still be written. */
  getFreeSpace(): Promise<number>;
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Throws if the file does not exist. */
  getSize(uri: string): Promise<number>;
  /** On Android this needs twice the file's size in Java heap: for a large file use `openReader`. */
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates the file. */
  openWriter(uri: string): Promise<FileWriter>;
  copy(sourceUri: string, targetUri: string): Promise<void>;
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Empties the temporary directory and the caches of the file picker and the printer. */
  clearTemporaryFiles(): Promise<void>;
}

/** A temporary copy of a user's file. Its receiver moves or deletes it. */
export interface PickedFile {
  uri: string;
  name: string;
  size: number;
}

/** A file that the user selected in the system picker. Each one is copied, or fails, separately. */
export interface SelectedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  size: number | null;
  /** True if the picker has made the copy already, so that it takes no more space. */
  isCopied?: boolean;
  /** Resolves with a temporary copy. `options` can cancel the copy and receive its progress. */
  getLocalFile(options?: DownloadOptions): Promise<PickedFile>;
}
