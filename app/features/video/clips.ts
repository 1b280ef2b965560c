import { groupBy, partition, uniq } from 'es-toolkit';
import type { Designation, Transcript } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import type { LineRange } from '@/data/ranges/lineRange';
import { mergeOverlaps, subtractRanges } from '@/data/ranges/rangeAlgebra';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import type { Recording, RecordingsById } from './recordings';
import {
  createRunTimeTable,
  getRunTime,
  sumRunTimes,
  type RunTime,
  type RunTimeTable,
  type TranscriptRunTime,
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
  /** False unless the transcript is synced, and every file that the clip needs is on this device. */
  isPlayable: boolean;
}

/** Returns null if nothing is written on the lines of `range`. */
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

export interface OfferedRange extends Pick<Designation, 'range' | 'ruling'> {
  /** Null for a code that is not a trial set. */
  partyName: string | null;
}

/** One transcript's testimony that may be played. All ranges are disjoint and in page order. */
export interface AdmittedTestimony {
  transcript: Pick<Transcript, 'id' | 'deponent'>;
  ranges: LineRange[];
  rangesByParty: ReadonlyMap<string | null, LineRange[]>;
  sustainedCount: number;
}

/** Merges overlaps and, unless `keepsSharedLines`, cuts every line with a sustained objection. */
export async function admitTestimony(
  sql: SqlReader,
  transcript: AdmittedTestimony['transcript'],
  offeredRanges: readonly OfferedRange[],
  { keepsSharedLines = false } = {},
): Promise<AdmittedTestimony> {
  const [sustained, admitted] = partition(offeredRanges, ({ ruling }) => ruling === 'sustained');
  const mergeRanges = (items: readonly OfferedRange[]): LineRange[] =>
    mergeOverlaps(items.map(({ range }) => range));
  const excludedRanges = keepsSharedLines ? [] : mergeRanges(sustained);
  const numbering = await getNumbering(sql, transcript.id);
  const getRanges = (items: readonly OfferedRange[]): LineRange[] =>
    subtractRanges(mergeRanges(items), excludedRanges, numbering).remainingRanges;
  const partyNames = uniq(admitted.map(({ partyName }) => partyName));
  return {
    transcript,
    ranges: getRanges(admitted),
    rangesByParty: new Map(
      partyNames.map((name) => [
        name,
        getRanges(admitted.filter(({ partyName }) => partyName === name)),
      ]),
    ),
    sustainedCount: sustained.length,
  };
}

/** Returns what the codes designate together, by transcript date, in all transcripts or in one. */
export async function loadAdmittedTestimony(
  sql: SqlReader,
  issueCodeIds: readonly string[],
  transcriptId: string | null = null,
): Promise<AdmittedTestimony[]> {
  const yieldIfDue = createYieldPoint();
  const issueCodes = await Promise.all(issueCodeIds.map((id) => getIssueCode(sql, id)));
  const offeredLists = [];
  for (const { id, trialSet } of issueCodes) {
    offeredLists.push(
      (await listDesignationsOfCode(sql, id)).map(({ transcriptId, range, ruling }) => ({
        transcriptId,
        range,
        // A code that was once a trial set leaves rulings on ordinary designations.
        ruling: trialSet && ruling,
        partyName: trialSet?.partyName ?? null,
      })),
    );
    await yieldIfDue();
  }
  const offeredByTranscriptId = groupBy(offeredLists.flat(), (item) => item.transcriptId);
  const testimony: AdmittedTestimony[] = [];
  for (const { id, deponent } of await listTranscripts(sql, issueCodes[0]?.caseId ?? '')) {
    const offeredRanges = offeredByTranscriptId[id];
    if (!offeredRanges || id !== (transcriptId ?? id)) continue;
    testimony.push(await admitTestimony(sql, { id, deponent }, offeredRanges));
    await yieldIfDue();
  }
  return testimony;
}

export function listCitations(testimony: readonly AdmittedTestimony[]): Citation[] {
  return testimony.flatMap(({ transcript, ranges }) =>
    ranges.map((range) => ({ transcriptId: transcript.id, range })),
  );
}

/** Lines that two parties designate count for each of them, and once in the total. */
export function computeRunTimes(
  testimony: readonly AdmittedTestimony[],
  recordings: RecordingsById,
): RunTimeTable {
  const partyNames = uniq(
    testimony.flatMap(({ rangesByParty }) => [...rangesByParty.keys()]),
  ).filter((name) => name !== null);
  const rows = testimony.flatMap(({ transcript, ranges, rangesByParty }): TranscriptRunTime[] => {
    const timeline = recordings.get(transcript.id)?.timeline;
    if (!timeline) return [];
    const sumRanges = (summedRanges: readonly LineRange[] = []): RunTime =>
      sumRunTimes(summedRanges.map((range) => getRunTime(timeline, range)));
    return [
      {
        witnessName: transcript.deponent,
        total: sumRanges(ranges),
        partyTimes: partyNames.map((name) => sumRanges(rangesByParty.get(name))),
      },
    ];
  });
  return createRunTimeTable(partyNames, rows);
}
