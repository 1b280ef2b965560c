import type { ProgressOptions } from '@/data/core/progress';
import type { PickedFile } from '@/platform/fileSystem';

/** The state shared by the downloads that one user action starts, such as Add Files or Retry All. */
export interface DownloadBatch {
  /** The pending or declined offer to reconnect, by connection id. */
  reconnectOffers: Map<string, Promise<boolean>>;
  /** Called after a new sign-in to `connectionId`. */
  onReconnect?: (connectionId: string) => void;
}

/** A file that the user chose for import, on this device or in remote storage. */
export interface SourceFile {
  name: string;
  /** Null when the remote storage does not report it. */
  size: number | null;
  /** True if the temporary copy exists already. */
  isCopied?: boolean;
  /** Absent for a file on this device. */
  connectionId?: string;
  /**
   * Resolves with a temporary copy, which the caller moves or deletes. A remote file is downloaded
   * on each call, so a failed call can be repeated. Throws UserFacingError or CancellationError.
   */
  getLocalFile(options: ProgressOptions, batch: DownloadBatch): Promise<PickedFile>;
}

export function toSourceFile(pickedFile: PickedFile): SourceFile {
  return { name: pickedFile.name, size: pickedFile.size, getLocalFile: async () => pickedFile };
}
