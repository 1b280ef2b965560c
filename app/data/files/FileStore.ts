import { MEDIA_EXTENSIONS } from '@/data/core/recording';
import type { FileSystem } from '@/platform/fileSystem';
import { sanitizeFileName } from './sanitizeFileName';

/**
 * The app's files. A stored file has a UUID name, and rows hold it as a relative `filePath`,
 * because the iOS container moves between app updates. A file is written before the row that names
 * it and deleted after that row, so an interruption can only leave an orphan for start-up to remove.
 */
export class FileStore {
  private readonly directoryUri: string;

  constructor(
    readonly fileSystem: FileSystem,
    private readonly generateId: () => string,
  ) {
    this.directoryUri = `${fileSystem.dataDirectoryUri}files/`;
  }

  async createDirectory(): Promise<void> {
    await this.fileSystem.createDirectory(this.directoryUri);
    await this.fileSystem.createMediaDirectory();
  }

  /** Media, which is too large for a backup, has a directory of its own. */
  getUri(filePath: string): string {
    const isMedia = MEDIA_EXTENSIONS.some((extension) => filePath.endsWith(`.${extension}`));
    return (isMedia ? this.fileSystem.mediaDirectoryUri : this.directoryUri) + filePath;
  }

  listMediaFilePaths(): Promise<string[]> {
    return this.fileSystem.listFileNames(this.fileSystem.mediaDirectoryUri);
  }

  /**
   * Runs `action`, which writes files at paths from `createFilePath` and then commits the rows that
   * name them. If it throws, those files are deleted.
   */
  async writeWithRollback<Result>(
    action: (createFilePath: (extension: string) => string) => Promise<Result>,
  ): Promise<Result> {
    const filePaths: string[] = [];
    try {
      return await action((extension) => {
        const filePath = `${this.generateId()}.${extension}`;
        filePaths.push(filePath);
        return filePath;
      });
    } catch (error) {
      await this.deleteFiles(filePaths);
      throw error;
    }
  }

  /** Never throws: no row refers to `filePaths`, so `deleteOrphans` retries at start-up. */
  async deleteFiles(filePaths: readonly string[]): Promise<void> {
    for (const filePath of filePaths) await this.discardFile(this.getUri(filePath));
  }

  /** Deletes a temporary file. Never throws: start-up removes a file that remains. */
  discardFile(uri: string): Promise<void> {
    return this.fileSystem.deleteFile(uri).catch(() => undefined);
  }

  async deleteOrphans(referencedFilePaths: readonly string[]): Promise<void> {
    const referencedPathSet = new Set(referencedFilePaths);
    const filePaths = [
      ...(await this.fileSystem.listFileNames(this.directoryUri)),
      ...(await this.listMediaFilePaths()),
    ];
    await this.deleteFiles(filePaths.filter((filePath) => !referencedPathSet.has(filePath)));
  }

  /** Returns an unused URI in the temporary directory whose last segment is a safe `fileName`. */
  async createTemporaryUri(fileName: string): Promise<string> {
    const directoryUri = `${this.fileSystem.temporaryDirectoryUri}${this.generateId()}/`;
    await this.fileSystem.createDirectory(directoryUri);
    return directoryUri + encodeURIComponent(sanitizeFileName(fileName));
  }
}
