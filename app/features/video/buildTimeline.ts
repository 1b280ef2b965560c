import { findFirstIndex } from '@/data/core/findFirstIndex';
import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import { createYieldPoint } from '@/data/core/progress';
import type { LineTime, LineTimeKind, MediaFile } from '@/data/core/recording';
import { compareLinePositions } from '@/data/ranges/lineRange';
import { DURATION_TOLERANCE_MS } from './mediaFiles';
import { MS_PER_WORD, type Speech, type SpeechLine, type Stretch } from './speechLines';
import {
  findSpeechIndex,
  Timeline,
  type Moment,
  type StretchStatus,
  type SyncSource,
} from './Timeline';

/** A file of unknown length is taken to end this long after its last line starts. */
const FILE_TAIL_MS = 10_000;

interface Point extends Moment {
  /** The index of a speech line. */
  index: number;
}

function compareIndexes(first: Point, second: Point): number {
  return first.index - second.index;
}

function computeFileOffsets(files: readonly MediaFile[], lineTimes: readonly LineTime[]): number[] {
  const lastTimes = files.map(() => 0);
  for (const { fileIndex, timeMs } of lineTimes) {
    lastTimes[fileIndex] = Math.max(lastTimes[fileIndex] ?? 0, timeMs);
  }
  const offsets = [0];
  files.forEach(({ durationMs }, index) =>
    offsets.push((offsets[index] ?? 0) + (durationMs ?? (lastTimes[index] ?? 0) + FILE_TAIL_MS)),
  );
  return offsets;
}

/** Returns the number of words before each line, and then the total. */
function computeWordOffsets(lines: readonly SpeechLine[]): number[] {
  const offsets = [0];
  lines.forEach(({ wordCount }, index) => offsets.push((offsets[index] ?? 0) + wordCount));
  return offsets;
}

/** Estimates the start of line `index` by word count, between two points or outwards from one. */
function interpolateTime(
  wordOffsets: readonly number[],
  index: number,
  before: Point | undefined,
  after: Point | undefined,
): number {
  const origin = before ?? after ?? { index: 0, timeMs: 0 };
  const originOffset = wordOffsets[origin.index] as number;
  const wordCount = after ? (wordOffsets[after.index] as number) - originOffset : 0;
  const msPerWord =
    after && wordCount > 0 ? (after.timeMs - origin.timeMs) / wordCount : MS_PER_WORD;
  return Math.round(origin.timeMs + ((wordOffsets[index] as number) - originOffset) * msPerWord);
}

/** Adds to the sorted `points` those of the sorted `candidates` that keep the times in order. */
function mergePoints(points: readonly Point[], candidates: readonly Point[]): Point[] {
  const merged: Point[] = [];
  let pointIndex = 0;
  candidates.forEach((candidate, candidateIndex) => {
    while ((points[pointIndex]?.index ?? Infinity) <= candidate.index) {
      merged.push(points[pointIndex++] as Point);
    }
    const previous = merged[merged.length - 1];
    const minMs = previous?.timeMs ?? -Infinity;
    const maxMs = points[pointIndex]?.timeMs ?? Infinity;
    // Accepting one time that is far too late would reject all that follow it.
    const followingMs = candidates[candidateIndex + 1]?.timeMs ?? Infinity;
    const isOutlier = followingMs >= minMs && followingMs < candidate.timeMs;
    const isInOrder = minMs <= candidate.timeMs && candidate.timeMs <= maxMs;
    if (previous?.index !== candidate.index && isInOrder && !isOutlier) merged.push(candidate);
  });
  return merged.concat(points.slice(pointIndex));
}

function findPointIndex(points: readonly Point[], lineIndex: number): number {
  return findFirstIndex(points.length, (index) => (points[index] as Point).index >= lineIndex);
}

function listStamps({ lines, hasSeconds }: Speech, { startIndex, endIndex }: Stretch): Point[] {
  const precision = hasSeconds ? 'exact' : 'estimated';
  const stamps: Point[] = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const { stampMs } = lines[index] as SpeechLine;
    if (stampMs !== null) stamps.push({ index, timeMs: stampMs, precision });
  }
  return stamps;
}

/** Shifts each of a stretch's `stamps` as the last anchor before it does, or else the first. */
function alignStamps(
  stamps: readonly Point[],
  anchors: readonly Point[],
  wordOffsets: readonly number[],
): Point[] {
  const shifts = anchors.map(({ index, timeMs, precision }): Point => {
    const stampIndex = findPointIndex(stamps, index);
    const stamp = stamps[stampIndex];
    if (stamp?.index === index) return { index, timeMs: timeMs - stamp.timeMs, precision };
    const stampMs = interpolateTime(wordOffsets, index, stamps[stampIndex - 1], stamp);
    return { index, timeMs: timeMs - stampMs, precision: 'estimated' };
  });
  const exactShifts = shifts.filter(({ precision }) => precision === 'exact');
  const bestShifts = exactShifts.length > 0 ? exactShifts : shifts;
  return stamps.map(({ index, timeMs, precision }) => {
    const shift = bestShifts[Math.max(0, findPointIndex(bestShifts, index + 1) - 1)] as Point;
    const isRelative = precision === 'exact' && shift.precision !== 'exact';
    return { index, timeMs: timeMs + shift.timeMs, precision: isRelative ? 'relative' : precision };
  });
}

/** Time codes either run through all files, or restart with each one. None is past its video's end. */
function doTimeCodesFit(speech: Speech, fileOffsets: readonly number[]): boolean {
  const { stampKind, stretches } = speech;
  const fileCount = fileOffsets.length - 1;
  const isRunning = stretches.length === 1;
  if (stampKind !== 'timeCode') return false;
  if (fileCount === 0) return isRunning;
  if (!isRunning && stretches.length !== fileCount) return false;
  return stretches.every((stretch, index) => {
    const endMs = fileOffsets[isRunning ? fileCount : index + 1] as number;
    const lastStamp = listStamps(speech, stretch).at(-1) as Point;
    return (fileOffsets[index] as number) + lastStamp.timeMs <= endMs + DURATION_TOLERANCE_MS;
  });
}

interface StampTimes {
  aligned: Point[];
  /** The stamps of stretches without an anchor, laid directly after the stretch before. */
  provisional: Point[];
  stretches: StretchStatus[];
}

function computeStampTimes(
  speech: Speech,
  anchors: readonly Point[],
  wordOffsets: readonly number[],
  fileOffsets: readonly number[],
): StampTimes {
  const alignedLists: Point[][] = [];
  const provisionalLists: Point[][] = [];
  const stretches: StretchStatus[] = [];
  const fitsFiles = doTimeCodesFit(speech, fileOffsets);
  let lastPoint: Point | undefined;
  speech.stretches.forEach((stretch, stretchIndex) => {
    const stamps = listStamps(speech, stretch);
    const { index, timeMs } = stamps[0] as Point;
    const ownAnchors = anchors.slice(
      findPointIndex(anchors, stretch.startIndex),
      findPointIndex(anchors, stretch.endIndex),
    );
    if (fitsFiles && ownAnchors.length === 0) {
      const fileOffset = fileOffsets[stretchIndex] ?? 0;
      ownAnchors.push({ index, timeMs: fileOffset + timeMs, precision: 'exact' });
    }
    const isAligned = ownAnchors.length > 0;
    if (!isAligned) {
      const startMs = lastPoint ? interpolateTime(wordOffsets, index, lastPoint, undefined) : 0;
      ownAnchors.push({ index, timeMs: startMs, precision: 'estimated' });
    }
    const points = alignStamps(stamps, ownAnchors, wordOffsets);
    (isAligned ? alignedLists : provisionalLists).push(points);
    lastPoint = points.at(-1);
    if (fitsFiles) return;
    const { page, line } = speech.lines[index] as SpeechLine;
    stretches.push({ position: { page, line }, isAligned });
  });
  return { aligned: alignedLists.flat(), provisional: provisionalLists.flat(), stretches };
}

/** Words that the user cut from the start of a line must not become the end of the line before. */
function addPreviousEnd(start: Point, syncedPoints: readonly Point[]): Point {
  const synced = syncedPoints[findPointIndex(syncedPoints, start.index)];
  const previousEnd: Moment =
    synced?.index === start.index
      ? { timeMs: Math.min(synced.timeMs, start.timeMs), precision: synced.precision }
      : { timeMs: start.timeMs, precision: 'estimated' };
  return { ...start, previousEnd };
}

function getSource(
  speech: Speech,
  points: Record<LineTimeKind, Point[]>,
  stretchCount: number,
): SyncSource {
  if (points.syncFile.length > 0) return 'syncFile';
  if (speech.stampKind !== null) return stretchCount > 0 ? 'stamps' : 'timeCodes';
  return points.tap.length + points.start.length + points.estimate.length > 0 ? 'taps' : 'none';
}

/** Gives every line a time, from the best source that has one for it, or else by word count. */
export async function buildTimeline(
  speech: Speech,
  files: readonly MediaFile[],
  lineTimes: readonly LineTime[],
): Promise<Timeline> {
  const { lines } = speech;
  const yieldIfDue = createYieldPoint();
  const fileOffsets = computeFileOffsets(files, lineTimes);
  const wordOffsets = computeWordOffsets(lines);

  const stored: Record<LineTimeKind, Point[]> = {
    syncFile: [],
    tap: [],
    start: [],
    end: [],
    estimate: [],
  };
  await forEachInBatches(lineTimes, ROW_BATCH_SIZE, yieldIfDue, (lineTime) => {
    const index = findSpeechIndex(lines, lineTime);
    const line = lines[index];
    if (!line || compareLinePositions(line, lineTime) !== 0) return;
    const timeMs = (fileOffsets[lineTime.fileIndex] ?? 0) + lineTime.timeMs;
    const precision = lineTime.kind === 'estimate' ? 'estimated' : 'exact';
    stored[lineTime.kind].push({ index, timeMs, precision });
  });
  for (const points of Object.values(stored)) points.sort(compareIndexes);
  // A time that is repeated after spoken words is that of the first line of a passage.
  stored.syncFile = stored.syncFile.filter(({ index, timeMs }, pointIndex, points) => {
    const previous = points[pointIndex - 1];
    return previous?.timeMs !== timeMs || wordOffsets[previous.index] === wordOffsets[index];
  });
  await yieldIfDue();

  const anchors = mergePoints(mergePoints(stored.tap, stored.syncFile), stored.estimate);
  await yieldIfDue();
  const { aligned, provisional, stretches } = computeStampTimes(
    speech,
    anchors,
    wordOffsets,
    fileOffsets,
  );
  let points = stored.tap;
  for (const candidates of [stored.syncFile, aligned, stored.estimate, provisional]) {
    await yieldIfDue();
    points = mergePoints(points, candidates);
  }
  points = mergePoints(
    stored.start.map((start) => addPreviousEnd(start, points)),
    points,
  );

  const starts: Moment[] = [];
  let pointIndex = 0;
  await forEachInBatches(lines, ROW_BATCH_SIZE, yieldIfDue, (_line, index) => {
    if ((points[pointIndex]?.index ?? Infinity) < index) pointIndex += 1;
    const after = points[pointIndex];
    // The reporter's notes take no time, so they start with the line after them.
    if (after && wordOffsets[after.index] === wordOffsets[index]) {
      starts.push(after);
    } else {
      const timeMs = interpolateTime(wordOffsets, index, points[pointIndex - 1], after);
      starts.push({ timeMs, precision: 'estimated' });
    }
  });
  const endMsByIndex = new Map(stored.end.map(({ index, timeMs }) => [index, timeMs]));
  const source = getSource(speech, stored, stretches.length);
  return new Timeline(lines, starts, endMsByIndex, fileOffsets, source, stretches);
}
