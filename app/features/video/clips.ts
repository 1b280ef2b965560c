import { groupBy, uniq } from 'es-toolkit';
import type { Designation } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange, findOverlappingRange, type LineRange } from '@/data/ranges/lineRange';
import { mergeOverlaps, subtractRanges } from '@/data/ranges/rangeAlgebra';
import {
  listDesignationsOfCode,
  listSustainedDesignations,
} from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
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

interface OfferedRange extends Pick<Designation, 'range' | 'ruling'> {
  /** Null for a code that is not a trial set. */
  partyName: string | null;
}

interface WitnessTestimony {
  witnessName: string;
  ranges: LineRange[];
  rangesByParty: ReadonlyMap<string | null, LineRange[]>;
}

/** One transcript's testimony that may be played. All ranges are disjoint and in page order. */
export interface AdmittedTestimony {
  transcriptId: string;
  ranges: LineRange[];
  /** `ranges` by witness. In a day in court, lines outside an examination have the transcript's name. */
  witnesses: WitnessTestimony[];
  sustainedCount: number;
}

/**
 * Lists the sustained designations of all trial sets that overlap `offeredRanges`. A ruling applies
 * to its lines in every set, since the jury must not hear excluded testimony through another set.
 */
export async function listSustainedRanges(
  sql: SqlReader,
  transcriptId: string,
  offeredRanges: readonly { range: LineRange }[],
): Promise<LineRange[]> {
  const mergedRanges = mergeRanges(offeredRanges);
  return (await listSustainedDesignations(sql, transcriptId))
    .map(({ range }) => range)
    .filter((range) => findOverlappingRange(mergedRanges, range) !== null);
}

function mergeRanges(items: readonly { range: LineRange }[]): LineRange[] {
  return mergeOverlaps(items.map(({ range }) => range));
}

/** Merges overlaps and, unless `keepsSharedLines`, cuts a trial set's sustained lines. */
export async function admitTestimony(
  sql: SqlReader,
  transcriptId: string,
  offeredRanges: readonly OfferedRange[],
  { keepsSharedLines = false } = {},
): Promise<AdmittedTestimony> {
  const { deponent, examinations } = await getTranscript(sql, transcriptId);
  const numbering = await getNumbering(sql, transcriptId);
  const setRanges = offeredRanges.filter(({ partyName }) => partyName !== null);
  const sustainedRanges = await listSustainedRanges(sql, transcriptId, setRanges);
  const admitted = offeredRanges.filter(({ ruling }) => ruling !== 'sustained');
  const excludedRanges = keepsSharedLines ? [] : mergeOverlaps(sustainedRanges);
  const getRanges = (items: readonly OfferedRange[]): LineRange[] =>
    subtractRanges(mergeRanges(items), excludedRanges, numbering).remainingRanges;
  const ranges = getRanges(admitted);
  const partyEntries = uniq(admitted.map(({ partyName }) => partyName)).map(
    (name) => [name, getRanges(admitted.filter(({ partyName }) => partyName === name))] as const,
  );

  const namedExaminations = examinations.filter(({ witnessName }) => witnessName !== null);
  function getWitnessTestimony(witnessName: string | null): WitnessTestimony {
    const examinedRanges = mergeRanges(
      namedExaminations.filter((item) => witnessName === null || item.witnessName === witnessName),
    );
    function selectRanges(allRanges: LineRange[]): LineRange[] {
      const parts = subtractRanges(allRanges, examinedRanges, numbering);
      return witnessName === null ? parts.remainingRanges : parts.removedRanges;
    }
    return {
      witnessName: witnessName ?? deponent,
      ranges: selectRanges(ranges),
      rangesByParty: new Map(partyEntries.map(([name, all]) => [name, selectRanges(all)])),
    };
  }
  const witnesses = [...uniq(namedExaminations.map(({ witnessName }) => witnessName)), null]
    .map(getWitnessTestimony)
    .filter((witness) => namedExaminations.length === 0 || witness.ranges.length > 0);
  return { transcriptId, ranges, witnesses, sustainedCount: sustainedRanges.length };
}

/** Narrows the designations of some codes to those of one transcript, or to a single one. */
export interface DesignationFilter {
  transcriptId?: string;
  designationId?: string;
}

/** Returns the union of the designations of `issueCodeIds`, by transcript date. */
export async function loadAdmittedTestimony(
  sql: SqlReader,
  issueCodeIds: readonly string[],
  filter: DesignationFilter = {},
): Promise<AdmittedTestimony[]> {
  const yieldIfDue = createYieldPoint();
  const issueCodes = await Promise.all(issueCodeIds.map((id) => getIssueCode(sql, id)));
  const offeredLists = [];
  for (const { id, trialSet } of issueCodes) {
    const designations = (await listDesignationsOfCode(sql, id)).filter(
      (designation) => designation.id === (filter.designationId ?? designation.id),
    );
    offeredLists.push(
      designations.map(({ transcriptId, range, ruling }) => ({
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
  for (const { id } of await listTranscripts(sql, issueCodes[0]?.caseId ?? '')) {
    const offeredRanges = offeredByTranscriptId[id];
    if (!offeredRanges || id !== (filter.transcriptId ?? id)) continue;
    testimony.push(await admitTestimony(sql, id, offeredRanges));
    await yieldIfDue();
  }
  return testimony;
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
