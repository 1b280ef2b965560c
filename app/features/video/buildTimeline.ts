import { findFirstIndex } from '@/data/core/findFirstIndex';
import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import type { LineTime, LineTimeKind, MediaFile } from '@/data/core/recording';
import { compareLinePositions, findPositionIndex } from '@/data/ranges/lineRange';
import { DURATION_TOLERANCE_MS } from './mediaFiles';
import { MS_PER_WORD, type Speech, type SpeechLine, type Stretch } from './speechLines';
import {
  computeOffsets,
  Timeline,
  type StretchStatus,
  type SyncSource,
  type TimePoint,
} from './Timeline';

/** A file of unknown duration ends this long after its last line starts, which exceeds any line's duration. */
const FILE_TAIL_MS = 10_000;

interface LinePoint extends TimePoint {
  /** The index of a speech line. */
  index: number;
}

function computeFileOffsets(files: readonly MediaFile[], lineTimes: readonly LineTime[]): number[] {
  const lastTimes = files.map(() => 0);
  for (const { fileIndex, timeMs } of lineTimes) {
    lastTimes[fileIndex] = Math.max(lastTimes[fileIndex] ?? 0, timeMs);
  }
  return computeOffsets(
    files.map(({ durationMs }, index) => durationMs ?? (lastTimes[index] ?? 0) + FILE_TAIL_MS),
  );
}

/** Estimates the start of line `index` by word count, between two points or outwards from one. */
function interpolateTime(
  wordOffsets: readonly number[],
  index: number,
  before: LinePoint | undefined,
  after: LinePoint | undefined,
): number {
  const origin = before ?? after ?? { index: 0, timeMs: 0 };
  const originOffset = wordOffsets[origin.index] as number;
  const wordCount = after ? (wordOffsets[after.index] as number) - originOffset : 0;
  const msPerWord =
    after && wordCount > 0 ? (after.timeMs - origin.timeMs) / wordCount : MS_PER_WORD;
  return Math.round(origin.timeMs + ((wordOffsets[index] as number) - originOffset) * msPerWord);
}

/** Adds to the sorted `points` those of the sorted `candidates` that keep the times in order. */
function mergePoints(points: readonly LinePoint[], candidates: readonly LinePoint[]): LinePoint[] {
  const mergedPoints: LinePoint[] = [];
  let pointIndex = 0;
  candidates.forEach((candidate, candidateIndex) => {
    while ((points[pointIndex]?.index ?? Infinity) <= candidate.index) {
      mergedPoints.push(points[pointIndex++] as LinePoint);
    }
    const previous = mergedPoints[mergedPoints.length - 1];
    const minMs = previous?.timeMs ?? -Infinity;
    const maxMs = points[pointIndex]?.timeMs ?? Infinity;
    // A candidate later than its successor is an outlier: accepting it would reject the following ones.
    const followingMs = candidates[candidateIndex + 1]?.timeMs ?? Infinity;
    const isOutlier = followingMs >= minMs && followingMs < candidate.timeMs;
    const isInOrder = minMs <= candidate.timeMs && candidate.timeMs <= maxMs;
    if (previous?.index !== candidate.index && isInOrder && !isOutlier)
      mergedPoints.push(candidate);
  });
  return mergedPoints.concat(points.slice(pointIndex));
}

function findPointIndex(points: readonly LinePoint[], lineIndex: number): number {
  return findFirstIndex(points.length, (index) => (points[index] as LinePoint).index >= lineIndex);
}

function listStamps({ lines, hasSeconds }: Speech, { startIndex, endIndex }: Stretch): LinePoint[] {
  const precision = hasSeconds ? 'exact' : 'estimated';
  const stamps: LinePoint[] = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const { stampMs } = lines[index] as SpeechLine;
    if (stampMs !== null) stamps.push({ index, timeMs: stampMs, precision });
  }
  return stamps;
}

/** Adds to each of `stamps` the offset of the last of `anchors` before it, or else of the first anchor. */
function alignStamps(
  stamps: readonly LinePoint[],
  anchors: readonly LinePoint[],
  wordOffsets: readonly number[],
): LinePoint[] {
  const shifts = anchors.map(({ index, timeMs, precision }): LinePoint => {
    const stampIndex = findPointIndex(stamps, index);
    const stamp = stamps[stampIndex];
    if (stamp?.index === index) return { index, timeMs: timeMs - stamp.timeMs, precision };
    const stampMs = interpolateTime(wordOffsets, index, stamps[stampIndex - 1], stamp);
    return { index, timeMs: timeMs - stampMs, precision: 'estimated' };
  });
  const exactShifts = shifts.filter(({ precision }) => precision === 'exact');
  const bestShifts = exactShifts.length > 0 ? exactShifts : shifts;
  return stamps.map(({ index, timeMs, precision }) => {
    const shift = bestShifts[Math.max(0, findPointIndex(bestShifts, index + 1) - 1)] as LinePoint;
    const isRelative = precision === 'exact' && shift.precision !== 'exact';
    return { index, timeMs: timeMs + shift.timeMs, precision: isRelative ? 'relative' : precision };
  });
}

/** True if the time codes continue through all files or restart with each, and none exceeds its file. */
function doTimeCodesFit(speech: Speech, fileOffsets: readonly number[]): boolean {
  const { stampKind, stretches } = speech;
  const fileCount = fileOffsets.length - 1;
  const isContinuous = stretches.length === 1;
  if (stampKind !== 'timeCode') return false;
  if (fileCount === 0) return isContinuous;
  if (!isContinuous && stretches.length !== fileCount) return false;
  return stretches.every((stretch, index) => {
    const endMs = fileOffsets[isContinuous ? fileCount : index + 1] as number;
    const lastStamp = listStamps(speech, stretch).at(-1) as LinePoint;
    return (fileOffsets[index] as number) + lastStamp.timeMs <= endMs + DURATION_TOLERANCE_MS;
  });
}

interface StampTimes {
  aligned: LinePoint[];
  /** The stamps of stretches without an anchor, which start where the previous stretch ends. */
  provisional: LinePoint[];
  stretches: StretchStatus[];
}

function computeStampTimes(
  speech: Speech,
  anchors: readonly LinePoint[],
  wordOffsets: readonly number[],
  fileOffsets: readonly number[],
): StampTimes {
  const alignedLists: LinePoint[][] = [];
  const provisionalLists: LinePoint[][] = [];
  const stretches: StretchStatus[] = [];
  const fitsFiles = doTimeCodesFit(speech, fileOffsets);
  let lastPoint: LinePoint | undefined;
  speech.stretches.forEach((stretch, stretchIndex) => {
    const stamps = listStamps(speech, stretch);
    const { index, timeMs } = stamps[0] as LinePoint;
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
function addPreviousEnd(start: LinePoint, syncedPoints: readonly LinePoint[]): LinePoint {
  const syncedPoint = syncedPoints[findPointIndex(syncedPoints, start.index)];
  const previousEnd: TimePoint =
    syncedPoint?.index === start.index
      ? { timeMs: Math.min(syncedPoint.timeMs, start.timeMs), precision: syncedPoint.precision }
      : { timeMs: start.timeMs, precision: 'estimated' };
  return { ...start, previousEnd };
}

function getSource(
  speech: Speech,
  points: Record<LineTimeKind, LinePoint[]>,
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
  const wordOffsets = computeOffsets(lines.map(({ wordCount }) => wordCount));

  const storedPoints: Record<LineTimeKind, LinePoint[]> = {
    syncFile: [],
    tap: [],
    start: [],
    end: [],
    estimate: [],
  };
  await forEachInBatches(lineTimes, ROW_BATCH_SIZE, yieldIfDue, (lineTime) => {
    const index = findPositionIndex(lines, lineTime);
    const line = lines[index];
    if (!line || compareLinePositions(line, lineTime) !== 0) return;
    const timeMs = (fileOffsets[lineTime.fileIndex] ?? 0) + lineTime.timeMs;
    const precision = lineTime.kind === 'estimate' ? 'estimated' : 'exact';
    storedPoints[lineTime.kind].push({ index, timeMs, precision });
  });
  for (const points of Object.values(storedPoints)) points.sort((a, b) => a.index - b.index);
  // Some sync files give every line of a passage the time of its first line, which alone is exact.
  storedPoints.syncFile = storedPoints.syncFile.filter(({ index, timeMs }, pointIndex, points) => {
    const previous = points[pointIndex - 1];
    return previous?.timeMs !== timeMs || wordOffsets[previous.index] === wordOffsets[index];
  });
  await yieldIfDue();

  const anchors = mergePoints(
    mergePoints(storedPoints.tap, storedPoints.syncFile),
    storedPoints.estimate,
  );
  await yieldIfDue();
  const { aligned, provisional, stretches } = computeStampTimes(
    speech,
    anchors,
    wordOffsets,
    fileOffsets,
  );
  let points = storedPoints.tap;
  for (const candidates of [storedPoints.syncFile, aligned, storedPoints.estimate, provisional]) {
    await yieldIfDue();
    points = mergePoints(points, candidates);
  }
  points = mergePoints(
    storedPoints.start.map((start) => addPreviousEnd(start, points)),
    points,
  );

  const starts: TimePoint[] = [];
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
  const endMsByIndex = new Map(storedPoints.end.map(({ index, timeMs }) => [index, timeMs]));
  const source = getSource(speech, storedPoints, stretches.length);
  return new Timeline(lines, starts, endMsByIndex, fileOffsets, source, stretches);
}
