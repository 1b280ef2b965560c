import { createYieldPoint } from '@/data/core/progress';
import type { MediaFile } from '@/data/core/recording';
import type { SqlReader } from '@/data/database/Database';
import { listLineTimes, listMediaFiles } from '@/data/repositories/recordingRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { buildTimeline } from './buildTimeline';
import { analyzeSpeech } from './speechLines';
import type { Timeline } from './Timeline';

/** A transcript's media and times. Without media, its timeline still gives run times. */
export interface Recording {
  transcriptId: string;
  files: MediaFile[];
  timeline: Timeline;
}

export async function loadRecording(sql: SqlReader, transcriptId: string): Promise<Recording> {
  const speech = await analyzeSpeech(await getPages(sql, transcriptId));
  const files = await listMediaFiles(sql, transcriptId);
  const timeline = await buildTimeline(speech, files, await listLineTimes(sql, transcriptId));
  return { transcriptId, files, timeline };
}

export type RecordingsById = ReadonlyMap<string, Recording>;

export async function loadRecordings(
  sql: SqlReader,
  transcriptIds: readonly string[],
): Promise<RecordingsById> {
  const recordings = new Map<string, Recording>();
  const yieldIfDue = createYieldPoint();
  for (const id of transcriptIds) {
    recordings.set(id, await loadRecording(sql, id));
    await yieldIfDue();
  }
  return recordings;
}

export function hasStoredMedia(files: readonly MediaFile[]): boolean {
  return files.some(({ filePath }) => filePath !== null);
}
