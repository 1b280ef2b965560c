import { UserFacingError } from '@/data/core/errors';
import type { MediaExtension, MediaFile } from '@/data/core/recording';
import type { DataContext } from '@/data/dataContext';
import {
  clearMediaFilePaths,
  listLineTimes,
  listMediaFiles,
  setLineTimes,
  setMediaFiles,
} from '@/data/repositories/recordingRepository';
import { t } from '@/i18n';
import { formatTime } from './runTimes';

/** Two encodings of one recording differ in length by a few frames, and stated lengths are rounded. */
export const DURATION_TOLERANCE_MS = 2000;

export const SIGNATURE_LENGTH = 16;

/** The containers that both platforms play, by the first SIGNATURE_LENGTH bytes of a file. */
const SIGNATURES: readonly [MediaExtension, RegExp][] = [
  ['mov', /^[^]{4}(?:ftypqt|moov|mdat|wide|free|skip)/],
  ['mp4', /^[^]{4}ftyp/],
  ['wav', /^RIFF[^]{4}WAVE/],
  ['flac', /^fLaC/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['mp3', /^(?:ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
];

/** Returns null for any other content, such as MPEG-1, whatever the file is named. */
export function detectMediaExtension(firstBytes: Uint8Array): MediaExtension | null {
  const signature = String.fromCharCode(...firstBytes);
  return SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0] ?? null;
}

/** An unknown duration equals any other. */
function hasEqualDuration(firstMs: number | null, secondMs: number | null): boolean {
  return (
    firstMs === null || secondMs === null || Math.abs(firstMs - secondMs) <= DURATION_TOLERANCE_MS
  );
}

export type MediaFileFields = Omit<MediaFile, 'transcriptId' | 'fileIndex'>;
type FileDescription = Pick<MediaFile, 'name' | 'durationMs'> & { size?: number | null };

/** A firm converts `Doe 1.mpg` to `Doe 1.mp4` without changing the sync file. */
function getBaseName({ name }: FileDescription): string {
  return name.replace(/\.\w+$/, '').toLowerCase();
}

/**
 * Returns, for each of `expectedFiles`, its match in `files`, or undefined. Files of equal duration
 * match by name, then by size, then in order. If an expected file has no match, it throws for a file
 * that matches nothing, or that matched only by order and has the duration of that expected file.
 */
export function matchFiles<File extends FileDescription>(
  expectedFiles: readonly FileDescription[],
  files: readonly File[],
): (File | undefined)[] {
  const matches = expectedFiles.map((): File | undefined => undefined);
  const listUnmatchedFiles = (): File[] => files.filter((file) => !matches.includes(file));
  function addMatches(isMatch: (file: File, expected: FileDescription) => boolean): void {
    expectedFiles.forEach((expected, index) => {
      matches[index] ??= listUnmatchedFiles().find(
        (file) => hasEqualDuration(file.durationMs, expected.durationMs) && isMatch(file, expected),
      );
    });
  }
  addMatches((file, expected) => getBaseName(file) === getBaseName(expected));
  addMatches((file, expected) => file.size === expected.size);
  const unidentifiedFiles = listUnmatchedFiles();
  addMatches(() => true);

  const missingFiles = expectedFiles.filter((_expected, index) => !matches[index]);
  for (const file of missingFiles.length > 0 ? unidentifiedFiles : []) {
    const { name, durationMs } = file;
    const matchedFile = expectedFiles[matches.indexOf(file)];
    if (!matchedFile) {
      throw new UserFacingError(
        `durationMs ${durationMs} of ${name} matches none of ${missingFiles.length} missing files`,
        t('video.errors.otherMedia', {
          name,
          length: formatTime(durationMs ?? 0),
          expectedLength: formatTime(missingFiles[0]?.durationMs ?? 0),
        }),
      );
    }
    const otherFile = missingFiles.find((other) => hasEqualDuration(other.durationMs, durationMs));
    if (otherFile) {
      throw new UserFacingError(
        `durationMs ${durationMs} of ${name} matches both ${matchedFile.name} and ${otherFile.name}`,
        t('video.errors.ambiguousMedia', { name, first: matchedFile.name, second: otherFile.name }),
      );
    }
  }
  return matches;
}

/** Deletes the stored file. Its record and line times remain, so that it can be attached again. */
export async function removeMediaFile(data: DataContext, { filePath }: MediaFile): Promise<void> {
  if (filePath === null) return;
  await data.database.write((transaction) => clearMediaFilePaths(transaction, [filePath]));
  await data.files.deleteFiles([filePath]);
}

/**
 * Keeps the files at `fileIndexes`, in that order, each with its line times. The others are deleted
 * with theirs.
 */
export async function arrangeMediaFiles(
  data: DataContext,
  transcriptId: string,
  fileIndexes: readonly number[],
): Promise<void> {
  const deletedPaths = await data.database.write(async (transaction) => {
    const files = await listMediaFiles(transaction, transcriptId);
    const lineTimes = (await listLineTimes(transaction, transcriptId))
      .map((time) => ({ ...time, fileIndex: fileIndexes.indexOf(time.fileIndex) }))
      .filter(({ fileIndex }) => fileIndex !== -1);
    await setMediaFiles(
      transaction,
      transcriptId,
      fileIndexes.flatMap((index) => files[index] ?? []),
    );
    await setLineTimes(transaction, transcriptId, lineTimes);
    return files.flatMap(({ fileIndex, filePath }) =>
      fileIndexes.includes(fileIndex) ? [] : (filePath ?? []),
    );
  });
  await data.files.deleteFiles(deletedPaths);
}
