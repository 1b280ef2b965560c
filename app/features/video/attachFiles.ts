import { partition, sumBy } from 'es-toolkit';
import { throwIfCancelled, UserFacingError } from '@/data/core/errors';
import { compareNames } from '@/data/core/names';
import type { ProgressOptions } from '@/data/core/progress';
import type { MediaExtension, MediaFile } from '@/data/core/recording';
import type { DataContext } from '@/data/dataContext';
import { formatFileSize } from '@/data/files/formatFileSize';
import { listMediaFiles, setMediaFiles } from '@/data/repositories/recordingRepository';
import type { DownloadBatch, SourceFile } from '@/features/storage/sourceFile';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import type { MediaServices } from '@/platform/media';
import {
  readSyncFile,
  storeSyncFile,
  type CheckedSyncFile,
  type SyncResult,
} from './importSyncFile';
import {
  detectMediaExtension,
  matchFiles,
  SIGNATURE_LENGTH,
  type MediaFileFields,
} from './mediaFiles';

/** Bytes that must remain free, so that the database and the system can still write. */
const RESERVED_SPACE = 200_000_000;
/** A sync file of 10,000 lines has about 2 MB. The limit bounds memory, since the file is read whole. */
const MAX_SYNC_FILE_SIZE = 30_000_000;
const SYNC_FILE_PATTERN = /\.dvt\s*$/i;
const OTHER_SYNC_FILE_PATTERN = /\.(mdb|cms|ptx|lef|xmef)\s*$/i;
const MPEG_FILE_PATTERN = /\.(?:mpe?g|mpv|m1v|m2v|vob)\s*$/i;
/** An MPEG pack header (00 00 01 BA) or sequence header (00 00 01 B3), as joined decimal bytes. */
const MPEG_SIGNATURE_PATTERN = /^0,0,1,(?:186|179),/;

export interface AttachResult {
  mediaFileCount: number;
  /** Null if none of the files was a sync file. */
  sync: SyncResult | null;
}

function createMpegError(name: string): UserFacingError {
  return new UserFacingError(`File ${name} is MPEG-1 or MPEG-2`, t('video.errors.mpeg', { name }));
}

function createUnplayableError(name: string): UserFacingError {
  return new UserFacingError(`Cannot play file ${name}`, t('video.errors.unplayable', { name }));
}

function assertSyncFileSize({ name, size }: Pick<SourceFile, 'name' | 'size'>): void {
  if ((size ?? 0) <= MAX_SYNC_FILE_SIZE) return;
  const limit = formatFileSize(MAX_SYNC_FILE_SIZE);
  throw new UserFacingError(
    `Sync file size ${size} exceeds ${MAX_SYNC_FILE_SIZE}`,
    t('video.errors.syncFileTooLarge', { name, limit }),
  );
}

/** Rejects `sources` by name and size, before any download starts. */
async function checkSources(data: DataContext, sources: readonly SourceFile[]): Promise<void> {
  for (const { name } of sources) {
    if (MPEG_FILE_PATTERN.test(name)) throw createMpegError(name);
    const format = OTHER_SYNC_FILE_PATTERN.exec(name)?.[1]?.toUpperCase();
    if (!format) continue;
    const message = t('video.errors.otherSyncFormat', { name, format });
    throw new UserFacingError(`Unsupported sync format ${format}`, message);
  }
  const syncSources = sources.filter(({ name }) => SYNC_FILE_PATTERN.test(name));
  if (syncSources.length > 1) {
    const message = `Expected 1 sync file in sources, found ${syncSources.length}`;
    throw new UserFacingError(message, t('video.errors.severalSyncFiles'));
  }
  syncSources.forEach(assertSyncFileSize);

  const copiedSize = sumBy(sources, ({ size, isCopied }) => (isCopied ? 0 : (size ?? 0)));
  const freeSize = await data.files.fileSystem.getFreeSpace();
  if (copiedSize === 0 || copiedSize + RESERVED_SPACE <= freeSize) return;
  throw new UserFacingError(
    `Files of ${copiedSize} bytes do not fit into ${freeSize} free bytes`,
    t('video.errors.noSpace', {
      neededSize: formatFileSize(copiedSize + RESERVED_SPACE),
      freeSize: formatFileSize(freeSize),
    }),
  );
}

async function readExtension(
  data: DataContext,
  { uri, name }: PickedFile,
): Promise<MediaExtension> {
  const reader = await data.files.fileSystem.openReader(uri);
  const firstBytes = await reader.read(SIGNATURE_LENGTH).finally(() => reader.close());
  if (MPEG_SIGNATURE_PATTERN.test(firstBytes.join())) throw createMpegError(name);
  const extension = detectMediaExtension(firstBytes);
  if (!extension) throw createUnplayableError(name);
  return extension;
}

/** Puts each of `newFiles` at the index of the missing file that it matches, or else at the end. */
function insertFiles(
  storedFiles: readonly MediaFile[],
  newFiles: readonly MediaFileFields[],
): MediaFileFields[] {
  const [missingFiles, presentFiles] = partition(storedFiles, ({ filePath }) => filePath === null);
  newFiles.forEach(({ name, size, durationMs }, index) => {
    const isDuplicate = [...presentFiles, ...newFiles.slice(0, index)].some(
      (other) => other.name === name && other.size === size && other.durationMs === durationMs,
    );
    if (!isDuplicate) return;
    throw new UserFacingError(
      `File ${name} of size ${size} is already attached`,
      t('video.errors.alreadyAttached', { name }),
    );
  });
  const matches = matchFiles(missingFiles, newFiles);
  return [
    ...storedFiles.map((file) => matches[missingFiles.indexOf(file)] ?? file),
    ...newFiles.filter((file) => !matches.includes(file)),
  ];
}

/**
 * Attaches media files in the order of their names, and at most one sync file. After a failure or
 * a cancellation nothing has changed and no file remains.
 */
export async function attachFiles(
  data: DataContext,
  { probeFile }: Pick<MediaServices, 'probeFile'>,
  transcriptId: string,
  sources: readonly SourceFile[],
  { signal, onProgress }: ProgressOptions = {},
): Promise<AttachResult> {
  const { database, files } = data;
  const batch: DownloadBatch = { reconnectOffers: new Map() };
  const [[syncSource], mediaSources] = partition(sources, ({ name }) =>
    SYNC_FILE_PATTERN.test(name),
  );
  const getWeight = ({ size }: SourceFile): number => size || 1;
  const totalWeight = sumBy(sources, getWeight);
  const temporaryUris: string[] = [];
  let completedWeight = 0;

  function startProgress(source: SourceFile): ProgressOptions {
    const startWeight = completedWeight;
    completedWeight += getWeight(source);
    return {
      signal,
      onProgress: (fraction) =>
        onProgress?.((startWeight + fraction * getWeight(source)) / totalWeight),
    };
  }

  async function fetchFile(source: SourceFile, options: ProgressOptions): Promise<PickedFile> {
    const file = await source.getLocalFile(options, batch);
    temporaryUris.push(file.uri);
    return file;
  }

  async function readSyncSource(source: SourceFile): Promise<CheckedSyncFile> {
    const file = await fetchFile(source, { signal });
    assertSyncFileSize(file);
    return readSyncFile(data, transcriptId, file, startProgress(source));
  }

  try {
    // The system's picker has made these copies already, so they must be deleted even if a check fails.
    for (const source of sources) if (source.isCopied) await fetchFile(source, {});
    await checkSources(data, sources);
    const syncFile = syncSource && (await readSyncSource(syncSource));
    return await files.writeWithRollback(async (createFilePath) => {
      const newFiles: MediaFileFields[] = [];
      for (const source of mediaSources.sort((a, b) => compareNames(a.name, b.name))) {
        const file = await fetchFile(source, startProgress(source));
        const filePath = createFilePath(await readExtension(data, file));
        await files.fileSystem.move(file.uri, files.getUri(filePath));
        const mediaInfo = await probeFile(files.getUri(filePath));
        if (!mediaInfo) throw createUnplayableError(file.name);
        newFiles.push({ name: file.name, size: file.size, filePath, ...mediaInfo });
        throwIfCancelled(signal);
      }
      return database.write(async (transaction) => {
        const storedFiles = await listMediaFiles(transaction, transcriptId);
        await setMediaFiles(transaction, transcriptId, insertFiles(storedFiles, newFiles));
        const sync = syncFile ? await storeSyncFile(transaction, transcriptId, syncFile) : null;
        return { mediaFileCount: newFiles.length, sync };
      });
    });
  } finally {
    for (const uri of temporaryUris) await files.discardFile(uri);
  }
}
