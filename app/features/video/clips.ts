import { uniq } from 'es-toolkit';
import { createLineRange, type LineRange } from '@/data/ranges/lineRange';
import type { AdmittedTestimony } from '@/features/trial-designations/admittedTestimony';
import { DURATION_TOLERANCE_MS } from './mediaFiles';
import type { Recording, RecordingsById } from './recordings';
import {
  createRunTimeTable,
  getRunTime,
  sumRunTimes,
  type RunTime,
  type RunTimeTable,
  type RunTimeRow,
} from './runTimes';
import type { TimeSpan } from './Timeline';

export interface Citation {
  transcriptId: string;
  range: LineRange;
}

export interface Clip extends TimeSpan {
  recording: Recording;
  range: LineRange;
  runTime: RunTime;
  /** False unless the transcript is synced, and the files on this device have every line of the clip. */
  isPlayable: boolean;
}

/** Returns null if `range` has only blank lines. */
export function createClip(recording: Recording, range: LineRange): Clip | null {
  const { timeline, files } = recording;
  const span = timeline.getSpan(range);
  if (!span) return null;
  const startMs = Math.max(0, span.start.timeMs);
  const endMs = Math.min(timeline.durationMs, span.end.timeMs);
  const neededFiles = files.slice(
    timeline.locateTime(startMs).fileIndex,
    timeline.locateTime(endMs - 1).fileIndex + 1,
  );
  const lastLineMs = timeline.getSpan(createLineRange(span.speechRange.end))?.start.timeMs ?? 0;
  const startsBeforeVideo =
    span.start.precision === 'exact' && span.start.timeMs < -DURATION_TOLERANCE_MS;
  return {
    recording,
    range,
    speechRange: span.speechRange,
    start: { ...span.start, timeMs: startMs },
    end: { ...span.end, timeMs: endMs },
    runTime: getRunTime(timeline, range),
    isPlayable:
      timeline.source !== 'none' &&
      startMs < endMs &&
      !startsBeforeVideo &&
      lastLineMs < timeline.durationMs &&
      neededFiles.every(({ filePath }) => filePath !== null),
  };
}

export function createClips(recordings: RecordingsById, citations: readonly Citation[]): Clip[] {
  return citations.flatMap(({ transcriptId, range }) => {
    const recording = recordings.get(transcriptId);
    return (recording && createClip(recording, range)) ?? [];
  });
}

export function hasEstimatedEnd({ start, end }: Clip): boolean {
  return start.precision !== 'exact' || end.precision !== 'exact';
}

export function listCitations(testimony: readonly AdmittedTestimony[]): Citation[] {
  return testimony.flatMap(({ transcriptId, ranges }) =>
    ranges.map((range) => ({ transcriptId, range })),
  );
}

/** Lines that two parties designate count for each of them, and once in the total. */
export function computeRunTimes(
  testimony: readonly AdmittedTestimony[],
  recordings: RecordingsById,
): RunTimeTable {
  const partyNames = uniq(
    testimony
      .flatMap(({ witnesses }) => witnesses)
      .flatMap(({ rangesByParty }) => [...rangesByParty.keys()]),
  ).filter((name) => name !== null);
  const rows = testimony.flatMap(({ transcriptId, witnesses }): RunTimeRow[] => {
    const timeline = recordings.get(transcriptId)?.timeline;
    if (!timeline) return [];
    const sumRanges = (summedRanges: readonly LineRange[] = []): RunTime =>
      sumRunTimes(summedRanges.map((range) => getRunTime(timeline, range)));
    return witnesses.map(({ witnessName, ranges, rangesByParty }) => ({
      witnessName,
      total: sumRanges(ranges),
      partyTimes: partyNames.map((name) => sumRanges(rangesByParty.get(name))),
    }));
  });
  return createRunTimeTable(partyNames, rows);
}
