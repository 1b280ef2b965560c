import { UserFacingError } from '@/data/core/errors';
import {
  createYieldPoint,
  forEachInBatches,
  ROW_BATCH_SIZE,
  type ProgressOptions,
} from '@/data/core/progress';
import type { LineTime, MediaFile } from '@/data/core/recording';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlTransaction } from '@/data/database/Database';
import { readFileInChunks } from '@/data/files/readFileInChunks';
import { compareLinePositions, formatLinePosition } from '@/data/ranges/lineRange';
import { findPageIndex } from '@/data/ranges/pageNumbering';
import {
  listLineTimes,
  listMediaFiles,
  setLineTimes,
  setMediaFiles,
} from '@/data/repositories/recordingRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { splitWords } from '@/features/transcript-replace/WordSequence';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { DURATION_TOLERANCE_MS, matchFiles, type MediaFileFields } from './mediaFiles';
import { parseSyncFile, type SyncLine, type SyncStream } from './parseSyncFile';
import { computeOffsets } from './Timeline';

/** Corrections change a few lines in a hundred. Another draft or witness changes most of them. */
const MIN_MATCHING_RATIO = 0.9;
// Comparing one line takes about 0.2 ms without a JIT.
const LINE_BATCH_SIZE = ROW_BATCH_SIZE / 8;

export interface CheckedSyncFile {
  streams: SyncStream[];
  timedLines: SyncLine[];
  skippedLineCount: number;
}

export interface SyncResult {
  timedLineCount: number;
  /** Lines whose words differ from the transcript's. They get no time from the file. */
  skippedLineCount: number;
}

function hasEqualWords(syncText: string, printedText: string): boolean {
  // The unnumbered rows below a printed line are separate lines of the sync file.
  const [printedRow = ''] = printedText.split('\n');
  if (syncText === printedRow.trim()) return true;
  // Firms differ in whether `Q.` and `A.` are part of a line's text.
  const removeMark = (text: string): string => text.replace(/^\s*[QA](?:[.:]|\s\s)/, '');
  const joinWords = (text: string): string => splitWords(removeMark(text.normalize())).join('');
  return joinWords(syncText) === joinWords(printedRow);
}

/** Returns the timed lines whose words are the transcript's. Throws if too few lines are. */
async function matchLines(
  lines: readonly SyncLine[],
  pages: readonly TranscriptPage[],
  signal: AbortSignal | undefined,
): Promise<{ timedLines: SyncLine[]; skippedLineCount: number }> {
  const timedLines: SyncLine[] = [];
  const differingLines: SyncLine[] = [];
  let comparedCount = 0;
  await forEachInBatches(lines, LINE_BATCH_SIZE, createYieldPoint(signal), (line, index) => {
    const previous = lines[index - 1];
    if (line.text === '' || (previous && compareLinePositions(previous, line) === 0)) return;
    const page = pages[findPageIndex(pages, line.page)];
    // A cover page has no citation in the transcript, and no time in the sync file.
    if (page?.page !== line.page && !line.time) return;
    const printedLine =
      page?.page === line.page && page.lines.find((other) => other.line === line.line);
    comparedCount += 1;
    if (!printedLine || !hasEqualWords(line.text, printedLine.text)) differingLines.push(line);
    else if (line.time) timedLines.push(line);
  });
  const skippedLines = differingLines.filter(({ time }) => time);
  const timedCount = timedLines.length + skippedLines.length;
  const [example] = skippedLines.length > 0 ? skippedLines : differingLines;
  // A file can have few timed lines, and then most of those must match as well.
  const maxRatio = 1 - MIN_MATCHING_RATIO;
  if (
    example &&
    (differingLines.length > comparedCount * maxRatio || skippedLines.length > timedCount / 2)
  ) {
    throw new UserFacingError(
      `${differingLines.length} of ${comparedCount} lines differ from the transcript`,
      t('video.errors.otherTranscript', { position: formatLinePosition(example) }),
    );
  }
  if (timedLines.length === 0) {
    throw new UserFacingError(
      `Expected a Line with both Text and TimeMs, found none in ${lines.length} lines`,
      t('video.errors.noTimes'),
    );
  }
  return { timedLines, skippedLineCount: skippedLines.length };
}

/** Returns the transcript's files in the order of `streams`, with a record for each that is missing. */
function matchStreams(
  streams: readonly SyncStream[],
  storedFiles: readonly MediaFile[],
): MediaFileFields[] {
  // A record without a size came from an earlier sync file, which this one replaces.
  const attachedFiles = storedFiles.filter(({ size }) => size !== null);
  const matches = matchFiles(streams, attachedFiles);
  const files = streams.map(({ name, durationMs }, index): MediaFileFields => {
    const fileName = name || t('video.unnamedFile', { number: index + 1 });
    return (
      matches[index] ?? { name: fileName, size: null, durationMs, hasVideo: true, filePath: null }
    );
  });
  return [...files, ...attachedFiles.filter((file) => !matches.includes(file))];
}

/** OpenDVT does not state whether times restart with each file, so this throws unless exactly one reading fits. */
function convertTimes(
  timedLines: readonly SyncLine[],
  files: readonly MediaFileFields[],
): LineTime[] {
  const lineTimes = timedLines.flatMap(({ page, line, time }): LineTime[] =>
    time
      ? [{ page, line, kind: 'syncFile', fileIndex: time.streamIndex, timeMs: time.timeMs }]
      : [],
  );
  const fitsFile = ({ fileIndex, timeMs }: LineTime): boolean =>
    timeMs >= -DURATION_TOLERANCE_MS &&
    timeMs <= (files[fileIndex]?.durationMs ?? Infinity) + DURATION_TOLERANCE_MS;
  const fitsRestarting = lineTimes.every(fitsFile);
  const hasRestart = lineTimes.some(({ fileIndex, timeMs }, index) => {
    const previous = lineTimes[index - 1];
    return previous && fileIndex > previous.fileIndex && timeMs < previous.timeMs;
  });
  const isOneFile = lineTimes.every(({ fileIndex }) => fileIndex === 0);
  if (fitsRestarting && (hasRestart || isOneFile)) return lineTimes;

  const durations = files.map(({ durationMs }) => durationMs);
  if (!hasRestart && !isOneFile && durations.includes(null)) {
    throw new UserFacingError(
      `Expected DurationMs for each Stream, found ${JSON.stringify(durations)}`,
      t('video.errors.mediaFirst'),
    );
  }
  const offsets = computeOffsets(durations.map((durationMs) => durationMs ?? 0));
  const continuousTimes = lineTimes.map((time) => ({
    ...time,
    timeMs: time.timeMs - (offsets[time.fileIndex] ?? 0),
  }));
  if (fitsRestarting === continuousTimes.every(fitsFile)) {
    throw new UserFacingError(
      `Expected TimeMs to be either per Stream or continuous, but ${fitsRestarting ? 'both fit' : 'neither fits'} durations ${JSON.stringify(durations)}`,
      t('video.errors.timesDoNotFit'),
    );
  }
  if (fitsRestarting) return lineTimes;
  return continuousTimes.map((time) => ({ ...time, timeMs: Math.max(0, time.timeMs) }));
}

/** Reads a `.dvt` file and checks it against the transcript's text. It changes nothing. */
export async function readSyncFile(
  data: DataContext,
  transcriptId: string,
  file: PickedFile,
  options: ProgressOptions = {},
): Promise<CheckedSyncFile> {
  const bytes = await readFileInChunks(data.files.fileSystem, file.uri, options.signal);
  const { lines, streams } = await parseSyncFile(bytes, options);
  const pages = await getPages(data.database, transcriptId);
  return { streams, ...(await matchLines(lines, pages, options.signal)) };
}

/**
 * Replaces the times of any earlier sync file, and the user's taps. The user's start and end
 * corrections stay with the files to which they refer.
 */
export async function storeSyncFile(
  transaction: SqlTransaction,
  transcriptId: string,
  { streams, timedLines, skippedLineCount }: CheckedSyncFile,
): Promise<SyncResult> {
  const storedFiles = await listMediaFiles(transaction, transcriptId);
  const files = matchStreams(streams, storedFiles);
  const corrections = (await listLineTimes(transaction, transcriptId)).flatMap((time) => {
    if (time.kind !== 'start' && time.kind !== 'end') return [];
    const fileIndex = files.indexOf(storedFiles[time.fileIndex] as MediaFile);
    return fileIndex === -1 ? [] : { ...time, fileIndex };
  });
  await setMediaFiles(transaction, transcriptId, files);
  await setLineTimes(transaction, transcriptId, [
    ...convertTimes(timedLines, files),
    ...corrections,
  ]);
  return { timedLineCount: timedLines.length, skippedLineCount };
}
