import { createYieldPoint, forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/progress';
import {
  packLineTimes,
  unpackLineTimes,
  type LineTime,
  type MediaFile,
  type PageTimes,
} from '@/data/core/recording';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';

/** Lists in playback order. */
export async function listMediaFiles(sql: SqlReader, transcriptId: string): Promise<MediaFile[]> {
  const rows = await sql.getAll<Omit<MediaFile, 'hasVideo'> & { hasVideo: number }>(
    `SELECT transcript_id AS transcriptId, file_index AS fileIndex, name, size,
       duration_ms AS durationMs, has_video AS hasVideo, file_path AS filePath
     FROM media_files WHERE transcript_id = ? ORDER BY file_index`,
    [transcriptId],
  );
  return rows.map((row) => ({ ...row, hasVideo: row.hasVideo === 1 }));
}

/** Lists the transcripts of a case that have a media file on this device. */
export async function listPlayableTranscriptIds(sql: SqlReader, caseId: string): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    `SELECT id FROM transcripts WHERE case_id = ?
       AND id IN (SELECT transcript_id FROM media_files WHERE file_path IS NOT NULL)`,
    [caseId],
  );
  return rows.map(({ id }) => id);
}

/** A file without a `filePath`, such as one from a package, is not on this device. */
export function insertMediaFiles(
  transaction: SqlTransaction,
  files: readonly (Omit<MediaFile, 'filePath'> & Partial<MediaFile>)[],
): Promise<void> {
  return insertRows(transaction, 'media_files', files, (file) => ({
    transcript_id: file.transcriptId,
    file_index: file.fileIndex,
    name: file.name,
    size: file.size,
    duration_ms: file.durationMs,
    has_video: Number(file.hasVideo),
    file_path: file.filePath,
  }));
}

/** Replaces the transcript's list. Each file's index in `files` becomes its `fileIndex`. */
export async function setMediaFiles(
  transaction: SqlTransaction,
  transcriptId: string,
  files: readonly Omit<MediaFile, 'transcriptId' | 'fileIndex'>[],
): Promise<void> {
  await transaction.run('DELETE FROM media_files WHERE transcript_id = ?', [transcriptId]);
  await insertMediaFiles(
    transaction,
    files.map((file, fileIndex) => ({ ...file, transcriptId, fileIndex })),
  );
}

export async function listMediaFilePaths(sql: SqlReader): Promise<string[]> {
  const rows = await sql.getAll<{ file_path: string }>(
    'SELECT file_path FROM media_files WHERE file_path IS NOT NULL',
  );
  return rows.map((row) => row.file_path);
}

/** Marks the files at `filePaths` as no longer on this device. */
export async function clearMediaFilePaths(
  transaction: SqlTransaction,
  filePaths: readonly string[],
): Promise<void> {
  await transaction.run(
    'UPDATE media_files SET file_path = NULL WHERE file_path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(filePaths)],
  );
}

export async function listPageTimes(sql: SqlReader, transcriptId: string): Promise<PageTimes[]> {
  const rows = await sql.getAll<{ page: number; times: string }>(
    'SELECT page, times FROM line_times WHERE transcript_id = ? ORDER BY page',
    [transcriptId],
  );
  const pages: PageTimes[] = [];
  await forEachInBatches(rows, PAGE_BATCH_SIZE, createYieldPoint(), ({ page, times }) =>
    pages.push({ transcriptId, page, times: JSON.parse(times) as PageTimes['times'] }),
  );
  return pages;
}

export async function listLineTimes(sql: SqlReader, transcriptId: string): Promise<LineTime[]> {
  return unpackLineTimes(await listPageTimes(sql, transcriptId));
}

export function insertPageTimes(
  transaction: SqlTransaction,
  pages: readonly PageTimes[],
): Promise<void> {
  return insertRows(transaction, 'line_times', pages, ({ transcriptId, page, times }) => ({
    transcript_id: transcriptId,
    page,
    times: JSON.stringify(times),
  }));
}

/** Replaces all line times of the transcript. */
export async function setLineTimes(
  transaction: SqlTransaction,
  transcriptId: string,
  lineTimes: readonly LineTime[],
): Promise<void> {
  await transaction.run('DELETE FROM line_times WHERE transcript_id = ?', [transcriptId]);
  await insertPageTimes(transaction, packLineTimes(transcriptId, lineTimes));
}
