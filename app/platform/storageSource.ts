export interface RemoteEntry {
  /** Unique within its directory. Only the source that listed the entry can interpret it. */
  id: string;
  name: string;
  kind: 'directory' | 'file';
  size: number | null;
  /** Milliseconds since the epoch. */
  modifiedTime: number | null;
}

/** `error` means that the storage could not be used for a reason other than the sign-in. */
export type AuthState = 'connected' | 'expired' | 'error';

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Read-only access to one account. Methods throw StorageError or CancellationError. */
export interface StorageSource {
  /** Lists every entry of a directory, in no particular order. `directoryId` null is the root. */
  listDirectory(directoryId: string | null, signal?: AbortSignal): Promise<RemoteEntry[]>;
  /** Creates `targetUri`. After a failure, no file remains there. */
  downloadFile(file: RemoteEntry, targetUri: string, options?: DownloadOptions): Promise<void>;
  /** Asks the storage whether it accepts the sign-in. `onFailure` receives the cause if not. */
  getAuthState(onFailure?: (error: unknown) => void): Promise<AuthState>;
}
