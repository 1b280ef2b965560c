import type { ComponentType } from 'react';
import type { FileSystem, PickedFile, SelectedFile } from './fileSystem';
import type { MediaServices } from './media';
import type { Printer } from './printer';
import type { SqlDatabase } from './sqlDatabase';
import type { StorageServices } from './storageServices';

export interface PdfViewerProps {
  uri: string;
  /** Read only on mount: remount the viewer to try another password. */
  password?: string;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  onError: (reason: 'passwordProtected' | 'damaged') => void;
}

export interface DatePickerProps {
  /** Calendar date, `YYYY-MM-DD`. */
  value: string | null;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  /** Called when a picker that closes itself, such as Android's dialog, has closed. */
  onDismiss: () => void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** What the database and the file store need. It has no UI, so scripts can supply it too. */
export interface DataServices {
  /** Opens a new connection to the app's one database file. */
  openDatabaseConnection(): Promise<SqlDatabase>;
  fileSystem: FileSystem;
  generateId(): string;
  /** Returns the SHA-256 of `text` in UTF-8, as lowercase hexadecimal digits. */
  computeSha256(text: string): Promise<string>;
}

/** Everything that differs between a device, a test and the browser preview. */
export interface AppServices extends DataServices {
  appVersion: string;
  keyValueStore: KeyValueStore;
  /** Opens the system picker for one file. Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system picker for several files. Returns an empty array if the user cancels. */
  pickFiles(): Promise<SelectedFile[]>;
  /** Reports files sent with "Open in Pageline". Returns the unsubscribe function. */
  subscribeToIncomingFiles(
    onFile: (file: PickedFile) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  copyText(text: string): Promise<void>;
  setScreenAwake(isAwake: boolean): Promise<void>;
  media: MediaServices;
  printer: Printer;
  storage: StorageServices;
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
