import { isEqual, partition } from 'es-toolkit';
import type { LineTime } from '@/data/core/recording';
import type { DataContext } from '@/data/dataContext';
import { compareLinePositions, type LinePosition } from '@/data/ranges/lineRange';
import { listLineTimes, setLineTimes } from '@/data/repositories/recordingRepository';
import type { Recording } from './recordings';

interface TimeMark {
  position: LinePosition;
  kind: 'tap' | 'start' | 'end';
  /** On the recording's timeline. */
  timeMs: number;
}

export interface LineTimeChange {
  /** How many of the user's times for other lines contradicted a new one, and were deleted. */
  conflictCount: number;
  undo: () => Promise<void>;
}

function isUserTime({ kind }: LineTime): boolean {
  return kind === 'tap' || kind === 'start' || kind === 'end';
}

/** A `tap` replaces all user times of its line. A `start` or `end` keeps the `tap`, which aligns stamps. */
function isReplacedBy(stored: LineTime, added: LineTime): boolean {
  if (!isUserTime(stored) || compareLinePositions(stored, added) !== 0) return false;
  return stored.kind === added.kind || added.kind === 'tap';
}

/** True if the two times are in the opposite order to their lines. */
function isInConflict(stored: LineTime, added: LineTime): boolean {
  if (!isUserTime(stored) || added.kind === 'end') return false;
  // The end of a line can overlap the start of the next, as when two people speak at once.
  if (stored.kind === 'end' && compareLinePositions(stored, added) < 0) return false;
  const timeOrder = stored.fileIndex - added.fileIndex || stored.timeMs - added.timeMs;
  return compareLinePositions(stored, added) * timeOrder < 0;
}

async function changeLineTimes(
  { database }: DataContext,
  transcriptId: string,
  isRemoved: (lineTime: LineTime) => boolean,
  addedTimes: readonly LineTime[],
): Promise<LineTime[]> {
  return database.write(async (transaction) => {
    const [removed, kept] = partition(await listLineTimes(transaction, transcriptId), isRemoved);
    await setLineTimes(transaction, transcriptId, [...kept, ...addedTimes]);
    return removed;
  });
}

/** Stores the user's times. It deletes each earlier user time that contradicts one of `marks`. */
export async function markLineTimes(
  data: DataContext,
  { transcriptId, timeline }: Recording,
  marks: readonly TimeMark[],
): Promise<LineTimeChange> {
  const addedTimes = marks.map(({ position: { page, line }, kind, timeMs }): LineTime => {
    return { page, line, kind, ...timeline.locateTime(Math.min(timeMs, timeline.durationMs)) };
  });
  const isReplaced = (stored: LineTime): boolean =>
    addedTimes.some((added) => isReplacedBy(stored, added));
  const removedTimes = await changeLineTimes(
    data,
    transcriptId,
    (stored) => isReplaced(stored) || addedTimes.some((added) => isInConflict(stored, added)),
    addedTimes,
  );
  const isAdded = (stored: LineTime): boolean => addedTimes.some((added) => isEqual(stored, added));
  return {
    conflictCount: removedTimes.filter((stored) => !isReplaced(stored)).length,
    undo: async () => void (await changeLineTimes(data, transcriptId, isAdded, removedTimes)),
  };
}

/** Deletes the sync file's times and the user's. The transcript's own stamps remain. */
export async function clearLineTimes(data: DataContext, transcriptId: string): Promise<void> {
  await changeLineTimes(data, transcriptId, () => true, []);
}
