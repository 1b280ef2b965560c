import type { ProgressOptions } from '@/data/core/progress';
import type { PickedFile } from '@/platform/fileSystem';

/** A file that the user chose for import, on this device or in remote storage. */
export interface SourceFile {
  name: string;
  /** Null when the remote storage does not report it. */
  size: number | null;
  /**
   * Resolves with a temporary copy, which the caller moves or deletes. A remote file is downloaded
   * on each call, so a failed call can be repeated. Throws UserFacingError or CancellationError.
   */
  getLocalFile(options: ProgressOptions): Promise<PickedFile>;
}

export function toSourceFile(pickedFile: PickedFile): SourceFile {
  return { name: pickedFile.name, size: pickedFile.size, getLocalFile: async () => pickedFile };
}
